import { DIFFICULTIES, difficultyOf, type Difficulty } from '../trails/difficulty';
import { LINE_OF_DIFFICULTY, type TrailLine } from '../trails/trail-line';
import { CAUTION, USE, type CautionName, type WayTraits } from '../trails/traits';
import type { Leg, Walk } from './walk';

/** "Up to T1" to "up to T4". */
export const GRADE_LIMITS = [1, 2, 3, 4] as const;
export type GradeLimit = (typeof GRADE_LIMITS)[number];

/** What a way asks of a walker, beyond the four grade limits. */
export const LEVEL = { noLimit: 5, T5: 6, technical: 7, closed: 8 } as const;

const T3 = 3;
const PASSES_NO_LIMIT = CAUTION.military | CAUTION.abandoned | CAUTION.hazard;

const rankOf = (difficulty: Difficulty): number =>
  (DIFFICULTIES as readonly string[]).indexOf(difficulty) + 1;

/** The lowest grade limit or `LEVEL` that allows a way. Routing and verdicts share it. */
export function levelOf(traits: Omit<WayTraits, 'notes'>): number {
  const { flags } = traits;
  if (flags & (CAUTION.closed | CAUTION.bikeRun)) return LEVEL.closed;
  const rank = rankOf(difficultyOf(traits));
  if (rank >= 5) return rank === 5 ? LEVEL.T5 : LEVEL.technical;
  if (flags & PASSES_NO_LIMIT) return LEVEL.noLimit;
  // Ladders and ropes make a path demanding, whatever its grade says.
  return flags & CAUTION.aided && rank < T3 ? T3 : rank;
}

export const DIFFICULTY_WORDS: Record<Difficulty, [label: string, meaning: string]> = {
  unknown: ['Difficulty unknown', 'the map gives no grade'],
  T1: ['T1', 'an easy hike'],
  T2: ['T2', 'a mountain hike, steep in places'],
  T3: ['T3', 'a demanding mountain hike, exposed in places'],
  T4: ['T4', 'an alpine route, where hands are needed'],
  T5: ['T5', 'a demanding alpine route, with exposed scrambling'],
  T6: ['T6', 'a difficult alpine route, with climbing'],
  ferrata: ['Via ferrata', 'a cabled climb, which needs a harness and a helmet'],
  climbing: ['Climbing', 'rock that is climbed with hands and feet'],
  glacier: ['Glacier', 'ice and crevasses, which need a rope and crampons'],
};

/** Most serious first, which is the order they are told in. The others are difficulties. */
const CAUTION_WORDS: Record<Exclude<CautionName, Difficulty>, string> = {
  closed: 'Closed to walkers',
  military: 'Military ground',
  bikeRun: 'One-way bike run',
  hazard: 'Hazard',
  abandoned: 'Abandoned',
  aided: 'Ladders or ropes',
  closedAtTimes: 'Closed at times',
  permit: 'Permit needed',
  informal: 'Unofficial path',
  faint: 'Hard to follow',
  ford: 'Stream crossing',
  gap: 'Gap in the mapped path',
};
type Caution = keyof typeof CAUTION_WORDS;
const CAUTIONS = Object.keys(CAUTION_WORDS) as Caution[];
// These lie at one spot, so "in part" would say nothing.
const AT_A_SPOT = CAUTION.aided | CAUTION.hazard | CAUTION.ford | CAUTION.gap;
const ON_THE_BADGE = CAUTION.closed | CAUTION.bikeRun | CAUTION.aided | PASSES_NO_LIMIT;
const MOST_NOTES = 3;

const cautionsIn = (flags: number): Caution[] =>
  flags === 0 ? [] : CAUTIONS.filter((name) => flags & CAUTION[name]);

export interface Verdict {
  /** It sets the colour. */
  difficulty: Difficulty;
  /** "T2", "T3 or harder", "Via ferrata" or "Difficulty unknown". */
  label: string;
  /** The worst caution, where the label alone would look too harmless. */
  alert: string | null;
  /** The label in plain words, with what is mapped of an unknown walk. */
  meaning: string;
  /** Each of its difficulties from T5 up, the worst first. */
  severe: string[];
  cautions: string[];
  ungradedM: number;
  isKnown: boolean;
  level: number;
}

type Part = Omit<Leg, 'to'>;

/** What mappers wrote about a caution, such as ": Dec–Apr". */
function notesOn(name: CautionName, parts: Part[]): string {
  const notes = [...new Set(parts.flatMap(({ traits }) => traits.notes?.split('\n') ?? []))]
    .filter((note) => note.startsWith(`${name}=`))
    .map((note) => note.slice(name.length + 1));
  if (notes.length > MOST_NOTES) notes.splice(MOST_NOTES, Infinity, 'and more');
  return notes.length > 0 ? `: ${notes.join('; ')}` : '';
}

function cautionsOf(parts: Part[], flags: number): string[] {
  const climbingGrades = (['ferrata', 'climbing'] as const)
    .filter((name) => flags & CAUTION[name] && notesOn(name, parts))
    .map((name) => DIFFICULTY_WORDS[name][0] + notesOn(name, parts));
  const others = cautionsIn(flags).map((name) => {
    const isAllAlong = parts.every(({ traits }) => traits.flags & CAUTION[name]);
    const extent = isAllAlong || AT_A_SPOT & CAUTION[name] ? '' : ' in part';
    return CAUTION_WORDS[name] + extent + notesOn(name, parts);
  });
  return [...climbingGrades, ...others];
}

export const LAST_STRETCH_M = 1000;
const MOST_UNGRADED_M = 200;

/** `lastM` is how much of the end may hold no more than `MOST_UNGRADED_M` without a grade. */
function judge(parts: Part[], lastM: number, reachesItsEnd = true): Verdict {
  const met = new Set<Difficulty>();
  let [lengthM, ungradedM, ungradedAtEndM, flags, level] = [0, 0, 0, 0, 0];
  for (let i = parts.length - 1; i >= 0; i--) {
    const { traits, lengthM: metres } = parts[i]!;
    const difficulty = difficultyOf(traits);
    met.add(difficulty);
    flags |= traits.flags;
    level = Math.max(level, levelOf(traits));
    if (difficulty === 'unknown') {
      ungradedM += metres;
      ungradedAtEndM += Math.max(0, Math.min(metres, lastM - lengthM));
    }
    lengthM += metres;
  }
  const known = DIFFICULTIES.filter((each) => met.has(each)).reverse();
  const hardest = known[0] ?? 'unknown';
  const rank = rankOf(hardest);
  const isKnown =
    rank > 0 && reachesItsEnd && ungradedAtEndM <= MOST_UNGRADED_M && ungradedM <= lengthM / 2;
  // Ungraded ground may be harder than the rest, so easy grades do not speak for it.
  const difficulty = isKnown || rank >= T3 ? hardest : 'unknown';
  const isOpenEnded = !isKnown && rank >= T3 && rank <= 5;
  const [name, words] = DIFFICULTY_WORDS[hardest];
  const [worst] = cautionsIn(flags & ON_THE_BADGE);
  return {
    difficulty,
    label: DIFFICULTY_WORDS[difficulty][0] + (isOpenEnded ? ' or harder' : ''),
    alert: worst ? CAUTION_WORDS[worst] : null,
    meaning: `${isKnown || rank === 0 ? name : `${name} where graded`}: ${words}`,
    severe: known.filter((each) => rankOf(each) >= 5).map((each) => DIFFICULTY_WORDS[each][0]),
    cautions: cautionsOf(parts, flags),
    ungradedM,
    isKnown,
    level,
  };
}

/** For a trail or a path. It is walked either way, so all of it is judged as strictly as a top. */
export const verdictOfParts = (parts: Part[]): Verdict => judge(parts, Infinity);

// Within this, a path's end and the peak differ by no more than the map's own error.
export const AT_THE_TOP_M = 15;
// Farther than this, what lies between may be a summit tower.
const UNKNOWN_TOP_M = 30;

/** How hard a walk is, right to the top, and what to beware of. */
export function verdictOf({ subject, legs, shortM, nearerPath, isUnchecked }: Walk): Verdict {
  const missesTop = subject.kind === 'peak' && shortM > UNKNOWN_TOP_M;
  const isTopClosed = nearerPath !== null && levelOf(nearerPath) === LEVEL.closed;
  const top = missesTop && nearerPath && !isTopClosed ? [{ traits: nearerPath, lengthM: 0 }] : [];
  const verdict =
    subject.kind === 'trail'
      ? verdictOfParts(legs)
      : judge([...legs, ...top], LAST_STRETCH_M, !missesTop);
  const has = (bit: number): boolean => legs.some(({ traits }) => traits.flags & bit);
  if (has(USE.backwardOnly)) verdict.cautions.unshift('Goes against a one-way path');
  else if (has(USE.forwardOnly)) verdict.cautions.push('One-way in part, so no way back');
  if (isUnchecked) verdict.cautions.push('Gates and crossings are not checked');
  if (!isTopClosed) return verdict;
  const alert = subject.kind === 'peak' ? 'The top is closed' : 'The last part is closed';
  return { ...verdict, alert, level: LEVEL.closed };
}

export const passesLimit = ({ isKnown, level }: Verdict, limit: GradeLimit): boolean =>
  isKnown && level <= limit;

/** Nothing that is mapped of it is over the limit, but too much is not mapped. */
export const mayPassLimit = ({ isKnown, level }: Verdict, limit: GradeLimit): boolean =>
  !isKnown && level <= limit;

/** The line that the map's key gives to the worst of it. */
export const lineOfVerdict = ({ difficulty, level }: Verdict): TrailLine =>
  level === LEVEL.closed ? 'closed' : LINE_OF_DIFFICULTY[difficulty];

/** What someone who is walking should be told of before they come to a leg. */
export function warningFor(traits: WayTraits): string | null {
  const difficulty = difficultyOf(traits);
  if (rankOf(difficulty) > T3) return DIFFICULTY_WORDS[difficulty][0];
  const [worst] = cautionsIn(traits.flags);
  return worst ? CAUTION_WORDS[worst] : null;
}
