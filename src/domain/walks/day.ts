import { distanceM } from '../geo/geo';
import { figuresOf } from './profile';
import type { Subject, Walk } from './walk';

/** What is kept of a day on the hill. */
export interface WalkingDay {
  /** A copy, so that nothing that happens to the cache takes it from someone who is walking it. */
  followed: Walk | null;
  /** Roughly where on it they were, or null if they have not come to it yet. */
  resume: { atM: number; isReturning: boolean } | null;
  /** Where the day's first walk began, which is most often the car. */
  start: Subject | null;
  /** When the last walk was closed. The start outlives it for the rest of the day. */
  closedAt: number | null;
  /** The last few walks to peaks, there and back, for the ascent form to offer. */
  outings: { peakKey: string; distanceM: number; gainM: number | null; isFromHere: boolean }[];
}

export const NO_DAY: WalkingDay = {
  followed: null,
  resume: null,
  start: null,
  closedAt: null,
  outings: [],
};
export const DAY_START_KEY = 'day-start';

const SAME_DAY = { metres: 30_000, ms: 12 * 3600 * 1000 };
const MOST_OUTINGS = 8;

function startOf({ line, startKind }: Walk): Subject {
  const isByCar = startKind !== 'here' && startKind !== 'path';
  const { lat, lon } = line[0]!;
  const [kind, name] = isByCar
    ? (['parking', 'The car'] as const)
    : (['trailhead', 'The start'] as const);
  return { kind, key: DAY_START_KEY, name, lat, lon, elevationM: null };
}

/** The same walk again, as when its heights have come. */
export function withWalk(day: WalkingDay, walk: Walk): WalkingDay {
  const { subject, startKind, lengthM } = walk;
  const isFromHere = startKind === 'here';
  const earlier = day.outings.find(({ peakKey }) => peakKey === subject.key);
  // A new way from halfway up is only the rest of the outing.
  if (subject.kind !== 'peak' || (isFromHere && earlier?.isFromHere === false)) {
    return { ...day, followed: walk };
  }
  const { climb } = figuresOf(walk);
  const gainM = climb && climb.upM + climb.downM;
  const outing = { peakKey: subject.key, distanceM: 2 * lengthM, gainM, isFromHere };
  const others = day.outings.filter((each) => each !== earlier);
  return { ...day, followed: walk, outings: [outing, ...others].slice(0, MOST_OUTINGS) };
}

/** The start that a walk would keep. One from here goes on with the day; any other begins a new one. */
export function startOfDayFor(
  { start, closedAt }: WalkingDay,
  walk: Walk,
  now: number,
): Subject | null {
  const goesOn =
    walk.startKind === 'here' &&
    start !== null &&
    distanceM(start, walk.line[0]!) < SAME_DAY.metres &&
    now - (closedAt ?? now) < SAME_DAY.ms;
  return goesOn ? start : null;
}

export const following = (day: WalkingDay, walk: Walk, now: number): WalkingDay => ({
  ...withWalk(day, walk),
  resume: null,
  start: startOfDayFor(day, walk, now) ?? startOf(walk),
  closedAt: null,
});
