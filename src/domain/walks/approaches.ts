import { boundsOf, boxAround, distanceM, type LatLon } from '../geo/geo';
import { NearestPoint } from '../geo/nearest';
import { CAUTION, USE, type WayTraits } from '../trails/traits';
import { eachPointNear, placeOf, type Network } from './network';
import { LEVEL } from './verdict';

/** A path that comes this near has reached a peak or a place. */
export const GOAL_REACH_M = 100;
// A long straight step may pass a place with both of its points well away.
const LONG_STEP_M = 250;
// Nearer by less than this is no nearer, so a stub of a harder path is not walked for it.
const MAP_ERROR_M = 10;
// Dearer than the worst path, so that a walk stops short only where the paths do.
const PATHLESS_EFFORT = 25;

/** Where a walk may begin or end: at a point, or at `foot`, on the step from it `toward` the next. */
export interface Approach {
  point: number;
  cost: number;
  foot?: LatLon;
  toward?: number;
  /** From there to the place. */
  gapM: number;
}

export interface Approaches {
  open: Approach[];
  /** The path that comes nearest of all, closed or not. */
  nearest: { traits: WayTraits; gapM: number } | null;
}

/** For each point near a place, the nearest that one gets without passing another point. */
function candidatesNear(
  network: Network,
  place: LatLon,
  reachM: number,
  role: 'start' | 'end',
): Map<number, Approach> {
  const { points, ways, wayOf } = network;
  const around = new Map<number, number>();
  eachPointNear(network, place, reachM, (point, metres) => around.set(point, metres));
  const isOnAPoint = [...around.values()].some((metres) => metres <= MAP_ERROR_M);
  if (!isOnAPoint) {
    eachPointNear(network, place, reachM + LONG_STEP_M, (point, metres) =>
      around.set(point, metres),
    );
    const { south, west, north, east } = boxAround(place, reachM);
    for (const point of network.sparsePoints) {
      if (wayOf[point + 1] !== wayOf[point]) continue;
      const step = boundsOf([placeOf(network, point), placeOf(network, point + 1)]);
      if (step.south > north || step.north < south || step.west > east || step.east < west)
        continue;
      for (const end of [point, point + 1])
        around.set(end, distanceM(placeOf(network, end), place));
    }
  }
  const candidates = new Map<number, Approach>();
  around.forEach((gapM, point) => {
    let best: Approach = { point, cost: 0, gapM };
    for (let toward = point - 1; !isOnAPoint && toward <= point + 1; toward += 2) {
      const wrongWay = toward > point === (role === 'end') ? USE.backwardOnly : USE.forwardOnly;
      if (wayOf[toward] !== wayOf[point] || ways[wayOf[point]!]!.traits.flags & wrongWay) continue;
      const onStep = new NearestPoint(place);
      const first = 2 * Math.min(point, toward);
      onStep.tryLine(points, first, first + 4);
      const { place: foot, metres } = onStep.found();
      if (metres < Math.min(best.gapM, around.get(toward) ?? Infinity) - 1) {
        best = { point, cost: 0, foot, toward, gapM: metres };
      }
    }
    if (best.gapM <= reachM) candidates.set(point, best);
  });
  return candidates;
}

/**
 * Where walks to or from a place may end. Of paths that join near it only the nearest point counts,
 * so a walk cannot stop below a hard last step to earn an easier grade.
 */
export function findApproaches(
  network: Network,
  place: LatLon,
  reachM = GOAL_REACH_M,
  role: 'start' | 'end' = 'end',
): Approaches {
  const { ways, wayOf, nextAtSpot, level, obstacleLevel, effort, isStop } = network;
  const isClosed = ({ point }: Approach): boolean =>
    level[wayOf[point]!] === LEVEL.closed || obstacleLevel[point] === LEVEL.closed;
  const waiting = candidatesNear(network, place, reachM, role);
  const nearestFirst = [...waiting.values()].sort((a, b) => a.gapM - b.gapM);
  const open: Approach[] = [];
  for (const first of nearestFirst) {
    for (const joined = [first.point]; joined.length > 0;) {
      const each = waiting.get(joined.pop()!);
      if (!each || isClosed(each)) continue;
      const { point, foot, gapM } = each;
      waiting.delete(point);
      joined.push(nextAtSpot[point]!);
      if (wayOf[point - 1] === wayOf[point]) joined.push(point - 1);
      if (wayOf[point + 1] === wayOf[point]) joined.push(point + 1);
      if (gapM > first.gapM + MAP_ERROR_M) continue;
      const toFoot = foot ? distanceM(placeOf(network, point), foot) * effort[wayOf[point]!]! : 0;
      isStop[point] = 1;
      open.push({ ...each, cost: toFoot + first.gapM * PATHLESS_EFFORT + 2 * (gapM - first.gapM) });
    }
  }
  const [nearest] = nearestFirst;
  if (!nearest) return { open, nearest: null };
  const { traits } = ways[wayOf[nearest.point]!]!;
  // An open path behind a locked gate is as good as closed.
  const isLocked = nearestFirst.some(({ point }) => obstacleLevel[point] === LEVEL.closed);
  const flags = traits.flags | (isLocked ? CAUTION.closed : 0);
  return { open, nearest: { traits: { ...traits, flags }, gapM: nearest.gapM } };
}

/** Those whose last step a search up to a level may take. */
export const approachesUpTo = (network: Network, all: Approach[], level: number): Approach[] =>
  all.filter(({ point, foot }) => !foot || network.level[network.wayOf[point]!]! <= level);
