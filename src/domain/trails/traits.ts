export const WAY_WORDS = {
  path: 'Path',
  footway: 'Footway',
  steps: 'Steps',
  bridleway: 'Bridleway',
  ferrata: 'Via ferrata',
  cycleway: 'Cycleway',
  track: 'Track',
  service: 'Service road',
  lane: 'Road closed to cars',
  road: 'Road',
} as const;

export type WayKind = keyof typeof WAY_WORDS;

/** The bits of `flags`. They are stored, so a bit never changes its meaning. */
export const CAUTION = {
  closed: 1,
  ferrata: 2,
  faint: 4,
  bikeRun: 8,
  closedAtTimes: 16,
  permit: 32,
  military: 64,
  aided: 128,
  climbing: 256,
  hazard: 512,
  abandoned: 1024,
  ford: 2048,
  glacier: 4096,
  informal: 8192,
} as const;

/** More bits of `flags`, which matter to a route but warn of nothing. */
export const USE = {
  /** Walkers may go only in the order of its points. */
  forwardOnly: 1 << 20,
  backwardOnly: 1 << 21,
  /** A tunnel or a bridge, whose height is not the terrain's. */
  offTerrain: 1 << 22,
  /** Its tags let the public drive on it. */
  carsAllowed: 1 << 23,
  /** Its tags, or a barrier's, keep the public's cars out. */
  carsBarred: 1 << 24,
} as const;

export const ANY_CAUTION = (1 << 20) - 1;

export type CautionName = keyof typeof CAUTION;

/** What OpenStreetMap says about walking a way. */
export interface WayTraits {
  kind: WayKind;
  /** An index into `GRADES`: 1 to 6 are T1 to T6. */
  grade: number | null;
  flags: number;
  /** The mapped wording of cautions, one `name=wording` to a line. */
  notes: string | null;
}

export const GRADES = [
  ['strolling', 'Easy stroll'],
  ['hiking', 'Easy hike (T1)'],
  ['mountain_hiking', 'Mountain hike (T2)'],
  ['demanding_mountain_hiking', 'Demanding mountain hike (T3)'],
  ['alpine_hiking', 'Alpine route (T4)'],
  ['demanding_alpine_hiking', 'Demanding alpine route (T5)'],
  ['difficult_alpine_hiking', 'Difficult alpine route (T6)'],
] as const;
const DEMANDING = 3;
const ALPINE = 4;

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
// These make a way no harder, but it must not look like an easy, open one.
const READ_FIRST = CAUTION.closedAtTimes | CAUTION.permit | CAUTION.military | CAUTION.hazard;
const MAX_WORDINGS = 3;

export type TrailLine =
  'closed' | 'bikeRun' | 'alpine' | 'faint' | 'demanding' | 'caution' | 'ungraded' | 'walk';

export function lineOf({ grade, flags }: Pick<WayTraits, 'grade' | 'flags'>): TrailLine {
  if (flags & CAUTION.closed) return 'closed';
  if (flags & CAUTION.bikeRun) return 'bikeRun';
  if (flags & (CAUTION.ferrata | CAUTION.climbing) || (grade ?? 0) >= ALPINE) return 'alpine';
  if (flags & (CAUTION.faint | CAUTION.abandoned)) return 'faint';
  if (flags & CAUTION.aided || grade === DEMANDING) return 'demanding';
  if (flags & READ_FIRST) return 'caution';
  return grade === null ? 'ungraded' : 'walk';
}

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

export function describeWays(ways: Omit<WayTraits, 'kind'>[]): TrailDescription {
  let hardest = -1;
  let hasUngraded = false;
  let onSome = 0;
  let onAll = ~0;
  const notes = new Set<string>();
  for (const way of ways) {
    if (way.grade === null) hasUngraded = true;
    else if (way.grade > hardest) hardest = way.grade;
    onSome |= way.flags;
    onAll &= way.flags;
    way.notes?.split('\n').forEach((note) => notes.add(note));
  }
  const words = GRADES[hardest]?.[1];
  // Ungraded ground may be harder than the rest, so easy grades do not speak for it.
  const isUnsure = !words || (hasUngraded && hardest < DEMANDING);
  const tell = (name: CautionName): string =>
    CAUTION_WORDS[name] +
    ((onAll | AT_A_SPOT) & CAUTION[name] ? '' : ' in part') +
    wordingOf(name, notes);
  return {
    difficulty: words ? `${words}${isUnsure ? ' where mapped' : ''}` : 'Difficulty not mapped',
    cautions: onSome ? CAUTION_NAMES.filter((name) => onSome & CAUTION[name]).map(tell) : [],
    line: lineOf({ grade: isUnsure ? null : hardest, flags: onSome }),
  };
}
