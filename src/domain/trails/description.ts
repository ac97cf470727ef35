import { ROADS } from './difficulty';
import { lineOf, type TrailLine } from './trail-line';
import { CAUTION, GRADES, type CautionName, type WayTraits } from './traits';

const EASY = 1;
const DEMANDING = 3;

/** Most serious first, which is the order they are told in. */
const CAUTION_WORDS: Record<CautionName, string> = {
  closed: 'Closed to walkers',
  glacier: 'Glacier',
  military: 'Military ground',
  closedAtTimes: 'Closed at times',
  permit: 'Permit needed',
  bikeRun: 'One-way bike run',
  ferrata: 'Via ferrata',
  climbing: 'Climbing',
  aided: 'Ladders or ropes',
  hazard: 'Hazard',
  abandoned: 'Abandoned',
  informal: 'Unofficial path',
  faint: 'Hard to follow',
  ford: 'Ford',
};
const CAUTION_NAMES = Object.keys(CAUTION_WORDS) as CautionName[];
// These lie at one spot, so "in part" would say nothing.
const AT_A_SPOT = CAUTION.aided | CAUTION.hazard | CAUTION.ford;
const MAX_WORDINGS = 3;

export interface TrailDescription {
  difficulty: string;
  cautions: string[];
  /** The line of its most serious way. */
  line: TrailLine;
}

function wordingOf(name: CautionName, notes: Set<string>): string {
  const own = [...notes].filter((note) => note.startsWith(`${name}=`));
  const shown = own.slice(0, MAX_WORDINGS).map((note) => note.slice(name.length + 1));
  if (own.length > MAX_WORDINGS) shown.push('and more');
  return shown.length > 0 ? `: ${shown.join('; ')}` : '';
}

export function describeWays(ways: WayTraits[]): TrailDescription {
  let hardest = -1;
  let hasUngraded = false;
  let onSome = 0;
  let onAll = ~0;
  const notes = new Set<string>();
  for (const way of ways) {
    const grade = way.grade ?? (ROADS.has(way.kind) ? EASY : null);
    if (grade === null) hasUngraded = true;
    else if (grade > hardest) hardest = grade;
    onSome |= way.flags;
    onAll &= way.flags;
    way.notes?.split('\n').forEach((note) => notes.add(note));
  }
  const words = GRADES[hardest]?.[1];
  // Ungraded ground may be harder than the rest, so easy grades do not speak for it.
  const isUnsure = !words || (hasUngraded && hardest < DEMANDING);
  const kind = ways.every((way) => ROADS.has(way.kind)) ? 'track' : 'path';
  const tell = (name: CautionName): string =>
    CAUTION_WORDS[name] +
    ((onAll | AT_A_SPOT) & CAUTION[name] ? '' : ' in part') +
    wordingOf(name, notes);
  return {
    difficulty: words ? `${words}${isUnsure ? ' where mapped' : ''}` : 'Difficulty not mapped',
    cautions: onSome ? CAUTION_NAMES.filter((name) => onSome & CAUTION[name]).map(tell) : [],
    line: lineOf({ kind, grade: isUnsure ? null : hardest, flags: onSome }),
  };
}
