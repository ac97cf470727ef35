import { distanceM } from '../geo/geo';
import { passingsNear } from '../geo/line';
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
  /** When a walk was last followed, walked on or closed. */
  activeAt: number;
  /** The last few walks to peaks, there and back, for the ascent form to offer. */
  outings: { peakKey: string; distanceM: number; gainM: number | null; isFromHere: boolean }[];
}

export const NO_DAY: WalkingDay = {
  followed: null,
  resume: null,
  start: null,
  activeAt: 0,
  outings: [],
};
export const DAY_START_KEY = 'day-start';

const SAME_DAY = { metres: 30_000, ms: 12 * 3600 * 1000 };
const BY_THE_WALK_M = 500;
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
  { start, followed, activeAt }: WalkingDay,
  walk: Walk,
  now: number,
): Subject | null {
  const here = walk.line[0]!;
  if (walk.startKind !== 'here' || !start || distanceM(start, here) > SAME_DAY.metres) return null;
  // After a night one goes on from a hut by the last walk, or has come by car to somewhere else.
  const isByLastWalk = followed && passingsNear(followed.line, here, BY_THE_WALK_M).length > 0;
  return isByLastWalk || now - activeAt < SAME_DAY.ms ? start : null;
}

export const following = (day: WalkingDay, walk: Walk, now: number): WalkingDay => ({
  ...withWalk(day, walk),
  resume: null,
  start: startOfDayFor(day, walk, now) ?? startOf(walk),
  activeAt: now,
});
