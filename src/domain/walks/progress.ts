import { distanceM, headingTo } from '../geo/geo';
import { nearestPassing, passingsNear, pointAt, type Milestone } from '../geo/line';
import type { Fix } from '../map/fix';
import { warningFor } from './verdict';
import type { Walk } from './walk';

// A path's mapping and a fix under cliffs are each good to some tens of metres. The two distances
// differ, so that someone who walks along the edge is not told of it at every step.
const OFF_BEYOND_M = 110;
const BACK_WITHIN_M = 70;
const MAPPING_ERROR_M = 60;
const FIX_ERROR_M = 25;
// Moving this far along the line is as unlikely as a fix that is off by its usual error.
const STRIDE_M = { onward: 25, back: 10 };
// A pocketed phone sends no fixes, so enough of them in one place outweigh any leap.
const LEAP_COST = 12;
const TURNED_AFTER_M = 120;
const ARRIVED_M = 40;

/** Where someone is on a walk, from all their good fixes so far. */
export interface Progress {
  /** Null until they first come to it. While they are off it, where they left it. */
  atM: number | null;
  /** How far away the walk lies and in which direction, unless they are on it. */
  off: { metres: number; heading: number } | null;
  /** The last fix was off the walk by no more than its own error. */
  isUncertain: boolean;
  isReturning: boolean;
  /** The farthest that they have come in their present direction. */
  farthestM: number;
  /** Each place along the line where they may be, and how unlikely it is (a Viterbi search). */
  candidates: { atM: number; cost: number }[];
}

export const progressFrom = (resume: { atM: number; isReturning: boolean } | null): Progress => ({
  atM: resume?.atM ?? null,
  off: null,
  isUncertain: false,
  isReturning: resume?.isReturning ?? false,
  farthestM: resume?.atM ?? 0,
  candidates: [{ atM: resume?.atM ?? 0, cost: 0 }],
});

function bearingOf(line: Milestone[], fix: Fix): NonNullable<Progress['off']> {
  for (let reachM = 2 * OFF_BEYOND_M; ; reachM *= 2) {
    const nearest = nearestPassing(passingsNear(line, fix, reachM));
    if (!nearest) continue;
    const place = pointAt(line, nearest.atM);
    return { metres: distanceM(fix, place), heading: headingTo(fix, place) };
  }
}

/** Takes in a fix that is fresh and not rough. */
export function advance(before: Progress, { line, lengthM }: Walk, fix: Fix): Progress {
  const passings = passingsNear(line, fix, OFF_BEYOND_M);
  const wasOn = before.atM !== null && !before.off;
  if ((nearestPassing(passings)?.offM ?? Infinity) > (wasOn ? OFF_BEYOND_M : BACK_WITHIN_M)) {
    const off = bearingOf(line, fix);
    const isUncertain = wasOn && off.metres < (fix.accuracyM ?? 0) + MAPPING_ERROR_M;
    return { ...before, off: isUncertain ? null : off, isUncertain };
  }
  const candidates = passings.map(({ atM, offM }) => {
    let cost = LEAP_COST;
    for (const earlier of before.candidates) {
      const onwardM = before.isReturning ? earlier.atM - atM : atM - earlier.atM;
      cost = Math.min(
        cost,
        earlier.cost + Math.max(onwardM / STRIDE_M.onward, -onwardM / STRIDE_M.back),
      );
    }
    return { atM, cost: cost + (offM / FIX_ERROR_M) ** 2 };
  });
  const { atM, cost } = candidates.reduce((best, each) => (each.cost < best.cost ? each : best));
  const lostM = (before.farthestM - atM) * (before.isReturning ? -1 : 1);
  const turns = lostM > TURNED_AFTER_M;
  return {
    atM,
    off: null,
    isUncertain: false,
    isReturning: atM > lengthM - ARRIVED_M || before.isReturning !== turns,
    farthestM: turns || lostM < 0 ? atM : before.farthestM,
    candidates: candidates
      .map((each) => ({ atM: each.atM, cost: each.cost - cost }))
      .filter((each) => each.cost < LEAP_COST),
  };
}

export function endReached({ lengthM }: Walk, atM: number): 'start' | 'end' | null {
  if (atM > lengthM - ARRIVED_M) return 'end';
  return atM < ARRIVED_M ? 'start' : null;
}

/** The next thing to beware of, in the direction of travel. At 0 m, one is on it. */
export function nextWarning(
  { legs, line }: Walk,
  atM: number,
  isReturning: boolean,
): { words: string; inM: number } | null {
  for (const { traits, lengthM, to } of isReturning ? [...legs].reverse() : legs) {
    const endM = line[to]!.atM - atM;
    const [nearM, farM] = isReturning ? [-endM, lengthM - endM] : [endM - lengthM, endM];
    const words = farM >= 0 && warningFor(traits);
    if (words) return { words, inM: Math.max(0, nearM) };
  }
  return null;
}
