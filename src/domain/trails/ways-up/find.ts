import { distanceM, type LatLon } from '../../geo/geo';
import { distanceToLineM } from '../../geo/nearest';
import { effortOf, SEVERITIES } from './effort';
import { endsUpTo, findEnds, PEAK_REACH_M, type End } from './ends';
import {
  buildNetwork,
  eachPointNear,
  placeOf,
  type MappedGround,
  type Network,
  type Work,
} from './network';
import { spread, stopsBack, type Tree } from './spread';
import { findStarts, type Start } from './starts';
import { wayUpOf, type WayUp } from './way-up';

const MOST_WAYS = 3;
const STARTS_APART_M = 1500;
const WORST_TO_BEST = 2;
// Beside a walk of minutes, twice as far would rule out every other side of a hill.
const LEAST_LEEWAY = 2000;
// A way that passes a start after this long is only that start's way with a walk before it.
const SAME_START_COST = 800;
const NEAREST_PATH_M = 1000;

export interface WaysUpFound {
  /** Best first. */
  ways: WayUp[];
  /** Whether any path, open or not, comes to the peak. */
  hasPath: boolean;
  /** How near an open path comes, if none reaches the peak but one is close by. */
  nearestM: number | null;
  /** Where a path from the peak first leaves the known ground, and whether it could be the best. */
  exit: { place: LatLon; mayBeBest: boolean } | null;
}

interface Search {
  tree: Tree;
  /** With the cost of the whole way, cheapest first. */
  reached: { start: Start; total: number }[];
  exit: number | null;
}

const limitFor = (best: number): number => Math.max(best * WORST_TO_BEST, best + LEAST_LEEWAY);

function* searchDown(
  network: Network,
  starts: Map<number, Start>,
  ends: End[],
  severity: number,
  isKnown: (place: LatLon) => boolean,
): Work<Search> {
  const reached: Search['reached'] = [];
  let limit = Infinity;
  let exit: number | null = null;
  const tree = yield* spread(network, ends, severity, (point, { cost }) => {
    if (exit === null && !isKnown(placeOf(network, point))) exit = point;
    const start = starts.get(point);
    if (start) {
      const total = cost[point]! + start.cost;
      reached.push({ start, total });
      limit = Math.min(limit, limitFor(total));
    }
    return cost[point]! <= limit;
  });
  const within = reached.filter(({ total }) => total <= limit);
  return { tree, reached: within.sort((a, b) => a.total - b.total), exit };
}

/** The best starts that are truly different, each with its stops up to the peak. */
function* pickStarts(
  network: Network,
  starts: Map<number, Start>,
  { tree, reached }: Search,
): Work<{ start: Start; stops: number[] }[]> {
  const picked: { start: Start; stops: number[]; place: LatLon }[] = [];
  for (const { start } of reached) {
    const place = placeOf(network, start.point);
    if (picked.some((other) => distanceM(other.place, place) < STARTS_APART_M)) continue;
    const stops = stopsBack(tree, start.point);
    const clearOfStart = tree.cost[start.point]! - SAME_START_COST;
    const passesAnother = stops.some((stop) => tree.cost[stop]! < clearOfStart && starts.has(stop));
    if (!passesAnother && picked.push({ start, stops, place }) === MOST_WAYS) break;
    yield;
  }
  return picked;
}

/** Two starts by one village cannot both go by its name. */
function namedApart(way: WayUp, better: WayUp[]): WayUp {
  const { landmark } = way;
  const isTaken = better.some(
    (other) => other.landmark?.isNamesake && other.landmark.name === landmark?.name,
  );
  return landmark && isTaken ? { ...way, landmark: { ...landmark, isNamesake: false } } : way;
}

function withoutEnds(network: Network, ground: MappedGround, peak: LatLon): WaysUpFound {
  let nearestM = Infinity;
  eachPointNear(network, peak, NEAREST_PATH_M, (_, metres) => {
    nearestM = Math.min(nearestM, metres);
  });
  return {
    ways: [],
    hasPath: ground.ways.some(
      (way) => effortOf(way) === Infinity && distanceToLineM(peak, way.points) <= PEAK_REACH_M,
    ),
    nearestM: nearestM === Infinity ? null : nearestM,
    exit: null,
  };
}

/** Searches down from a peak. `isKnown` tells where the ground holds every path that is mapped. */
export function* findWaysUp(
  ground: MappedGround,
  peak: LatLon,
  isKnown: (place: LatLon) => boolean,
): Work<WaysUpFound> {
  const network = yield* buildNetwork(ground.ways);
  const ends = findEnds(network, peak);
  if (ends.length === 0) return withoutEnds(network, ground, peak);
  const starts = yield* findStarts(network, ground);
  const ways: WayUp[] = [];
  let exit: WaysUpFound['exit'] = null;
  for (const severity of SEVERITIES) {
    const open = endsUpTo(network, ends, severity);
    const search = yield* searchDown(network, starts, open, severity, isKnown);
    if (search.exit !== null) {
      const mayBeBest = search.tree.cost[search.exit]! < (search.reached[0]?.total ?? Infinity);
      exit ??= { place: placeOf(network, search.exit), mayBeBest };
    }
    for (const { start, stops } of yield* pickStarts(network, starts, search)) {
      const end = open.find(({ point }) => point === stops[stops.length - 1])!;
      ways.push(namedApart(wayUpOf(network, ground, start, { stops, end, ends }), ways));
      yield;
    }
    if (ways.length > 0) break;
  }
  return { ways, hasPath: true, nearestM: null, exit };
}
