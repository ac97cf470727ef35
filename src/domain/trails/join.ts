import { createDisjointSets, type DisjointSets } from '../disjoint-sets';
import { degreeSize, distanceM, type LatLon, type Points } from '../geo/geo';
import { groupBy } from '../group-by';
import { foldName } from '../names/names';
import { mapInSlices } from '../slices';
import type { CachedWay } from './trails';

/** Ways of one name are taken to meet across a gap this wide: a road, a square or an unnamed bridge. */
const GAP_M = 50;

/** Two points get one key only if they are equal, or 0.42° of longitude and 1 cm of latitude apart. */
export const pointKey = (points: ArrayLike<number>, at: number): number =>
  points[at + 1]! * (1e7 * 2 ** 22) + points[at]! * 1e7;

const endsOf = ({ points }: CachedWay): number[] => [0, points.length - 2];

// Tiles are a gap high, and at least a gap wide up to 80° of latitude.
const TILE_LAT = GAP_M / degreeSize(0).north;
const TILE_LON = 6 * TILE_LAT;
const TILES_PER_ROW = 2 ** 20;
const TILES_AROUND = [-1, 0, 1].flatMap((row) =>
  [-1, 0, 1].map((column) => row * TILES_PER_ROW + column),
);

const tileAt = (points: Points, at: number): number =>
  Math.floor(points[at + 1]! / TILE_LAT) * TILES_PER_ROW + Math.floor(points[at]! / TILE_LON);

/** Unites each way with those that end near one of its points. */
async function uniteAcrossGaps(ways: CachedWay[], { rootOf, unite }: DisjointSets): Promise<void> {
  const endsNear = new Map<number, (LatLon & { index: number })[]>();
  await mapInSlices(ways, (way, index) => {
    for (const at of endsOf(way)) {
      const end = { index, lon: way.points[at]!, lat: way.points[at + 1]! };
      for (const step of TILES_AROUND) {
        const tile = tileAt(way.points, at) + step;
        if (!endsNear.get(tile)?.push(end)) endsNear.set(tile, [end]);
      }
    }
  });
  await mapInSlices(ways, ({ points }, index) => {
    for (let at = 0; at < points.length; at += 2) {
      const lat = points[at + 1]!;
      endsNear.get(tileAt(points, at))?.forEach((end) => {
        if (Math.abs(end.lat - lat) > TILE_LAT || rootOf(end.index) === rootOf(index)) return;
        if (distanceM(end, { lon: points[at]!, lat }) <= GAP_M) unite(index, end.index);
      });
    }
  });
}

async function joinNamesakes(
  ways: CachedWay[],
  stepsByEnd: Map<number, CachedWay[]>,
): Promise<CachedWay[][]> {
  const { rootOf, unite } = createDisjointSets(ways.length);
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
  if (!isOneTrail()) await uniteAcrossGaps(ways, { rootOf, unite });
  const groups = groupBy(ways, (_, index) => rootOf(index));
  links.forEach(({ steps, from }) => groups.get(rootOf(from))!.push(steps));
  return [...groups.values()];
}

/** Mappers spell one name with and without its accents, capitals and hyphens. */
async function groupByName(ways: CachedWay[]): Promise<CachedWay[][]> {
  const groups = new Map<string, CachedWay[]>();
  await mapInSlices([...groupBy(ways, (way) => way.name!)], ([name, namesakes]) => {
    const key = foldName(name) || name;
    groups.set(key, groups.get(key)?.concat(namesakes) ?? namesakes);
  });
  return [...groups.values()];
}

/**
 * The ways of each named trail: those of one name that share a point, nearly touch, or are
 * linked by unnamed steps, which then belong to the trail. A trail's first way has its lowest id.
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
  for (const ways of await groupByName(named)) {
    if (ways.length === 1) trails.push(ways);
    else {
      ways.sort((a, b) => a.osmId - b.osmId);
      for (const trail of await joinNamesakes(ways, stepsByEnd)) trails.push(trail);
    }
  }
  return trails;
}
