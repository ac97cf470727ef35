import { degreeSize, distanceM, type LatLon, type Points } from '../geo/geo';
import { groupBy } from '../group-by';
import { mapInSlices } from '../slices';
import type { CachedWay } from './trails';

/** Ends of one name that are this near are taken to meet, as across a road or an unmapped plank. */
const GAP_M = 10;

/** Two points get one key only if they are equal, or 0.42° of longitude and 1 cm of latitude apart. */
export const pointKey = (points: Points, at: number): number =>
  points[at + 1]! * (1e7 * 2 ** 22) + points[at]! * 1e7;

const endsOf = ({ points }: CachedWay): number[] => [0, points.length - 2];

/** Sets of indices that can be united. */
function createSets(count: number): { rootOf: (i: number) => number; unite: Unite } {
  const parents = Array.from({ length: count }, (_, index) => index);
  const rootOf = (index: number): number => {
    while (parents[index] !== index) index = parents[index] = parents[parents[index]!]!;
    return index;
  };
  return { rootOf, unite: (a, b) => void (parents[rootOf(a)] = rootOf(b)) };
}
type Unite = (a: number, b: number) => void;

// Tiles are a gap high, and at least a gap wide up to 84° of latitude.
const TILE_LAT = GAP_M / degreeSize(0).north;
const TILE_LON = 10 * TILE_LAT;
const TILES_PER_ROW = 2 ** 20;
const TILES_AROUND = [-1, 0, 1].flatMap((row) =>
  [-1, 0, 1].map((column) => row * TILES_PER_ROW + column),
);

async function uniteAcrossGaps(ways: CachedWay[], unite: Unite): Promise<void> {
  const tiles = new Map<number, (LatLon & { index: number })[]>();
  await mapInSlices(ways, (way, index) => {
    for (const at of endsOf(way)) {
      const end = { index, lon: way.points[at]!, lat: way.points[at + 1]! };
      const tile = Math.floor(end.lat / TILE_LAT) * TILES_PER_ROW + Math.floor(end.lon / TILE_LON);
      for (let i = 0; i < TILES_AROUND.length; i++) {
        tiles.get(tile + TILES_AROUND[i]!)?.forEach((other) => {
          if (distanceM(end, other) <= GAP_M) unite(index, other.index);
        });
      }
      if (!tiles.get(tile)?.push(end)) tiles.set(tile, [end]);
    }
  });
}

async function joinNamesakes(
  ways: CachedWay[],
  stepsByEnd: Map<number, CachedWay[]>,
): Promise<CachedWay[][]> {
  const { rootOf, unite } = createSets(ways.length);
  const isOneTrail = (): boolean => ways.every((_, index) => rootOf(index) === rootOf(0));
  const wayAt = new Map<number, number>();
  const uniteAtShared = (which: 'ends' | 'points'): Promise<unknown> =>
    mapInSlices(ways, ({ points }, index) => {
      const step = which === 'ends' ? Math.max(2, points.length - 2) : 2;
      for (let i = 0, end = points.length; i < end; i += step) {
        const key = pointKey(points, i);
        const other = wayAt.get(key);
        if (other === undefined) wayAt.set(key, index);
        else unite(index, other);
      }
    });
  // Most trails are ways laid end to end, and then their other points need no look.
  await uniteAtShared('ends');
  if (isOneTrail()) return [ways];
  await uniteAtShared('points');
  const touched = new Set<CachedWay>();
  await mapInSlices(ways, (way) => {
    for (const at of endsOf(way)) {
      stepsByEnd.get(pointKey(way.points, at))?.forEach((steps) => touched.add(steps));
    }
  });
  const links: { steps: CachedWay; from: number; to: number }[] = [];
  for (const steps of touched) {
    const [from, to] = endsOf(steps).map((at) => wayAt.get(pointKey(steps.points, at)));
    if (from !== undefined && to !== undefined && rootOf(from) !== rootOf(to)) {
      links.push({ steps, from, to });
    }
  }
  links.forEach(({ from, to }) => unite(from, to));
  if (!isOneTrail()) await uniteAcrossGaps(ways, unite);
  const groups = groupBy(ways, (_, index) => rootOf(index));
  links.forEach(({ steps, from }) => groups.get(rootOf(from))!.push(steps));
  return [...groups.values()];
}

/**
 * The ways of each named trail: those of one name that share a point, end a few metres apart, or
 * are linked by unnamed steps, which then belong to the trail. A trail's first way has its lowest id.
 */
export async function joinWays(named: CachedWay[], steps: CachedWay[]): Promise<CachedWay[][]> {
  const stepsByEnd = new Map<number, CachedWay[]>();
  for (const way of steps) {
    for (const at of endsOf(way)) {
      const key = pointKey(way.points, at);
      if (!stepsByEnd.get(key)?.push(way)) stepsByEnd.set(key, [way]);
    }
  }
  const trails: CachedWay[][] = [];
  for (const ways of groupBy(named, (way) => way.name).values()) {
    if (ways.length === 1) trails.push(ways);
    else {
      ways.sort((a, b) => a.osmId - b.osmId);
      for (const trail of await joinNamesakes(ways, stepsByEnd)) trails.push(trail);
    }
  }
  return trails;
}
