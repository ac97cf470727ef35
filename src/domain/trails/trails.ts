import { distanceToLineM, RADIANS, wrapLon, type LatLon, type Points } from '../geo/geo';
import { groupBy } from '../group-by';
import type { WayTraits } from './traits';

export interface CachedWay extends WayTraits {
  osmId: number;
  name: string;
  points: Points;
  lengthM: number;
  cells: number[];
}

/** The ways of one name that share a point. */
export interface Trail {
  /** The lowest id among its ways. */
  id: number;
  name: string;
  ways: CachedWay[];
  lengthM: number;
}

// Two points get one key only if they are equal, or 0.42° of longitude and 1 cm of latitude apart.
const LAT_WEIGHT = 1e7 * 2 ** 22;

function connectedGroups(ways: CachedWay[]): CachedWay[][] {
  if (ways.length === 1) return [ways];
  const parents = ways.map((_, index) => index);
  const rootOf = (index: number): number => {
    while (parents[index] !== index) index = parents[index] = parents[parents[index]!]!;
    return index;
  };
  const wayAt = new Map<number, number>();
  ways.forEach(({ points }, index) => {
    for (let i = 0, end = points.length; i < end; i += 2) {
      const key = points[i + 1]! * LAT_WEIGHT + points[i]! * 1e7;
      const other = wayAt.get(key);
      if (other === undefined) wayAt.set(key, index);
      else parents[rootOf(index)] = rootOf(other);
    }
  });
  return [...groupBy(ways, (_, index) => rootOf(index)).values()];
}

export function joinWays(ways: CachedWay[]): Trail[] {
  const byId = [...ways].sort((a, b) => a.osmId - b.osmId);
  return [...groupBy(byId, (way) => way.name).values()].flatMap(connectedGroups).map((group) => ({
    id: group[0]!.osmId,
    name: group[0]!.name,
    ways: group,
    lengthM: group.reduce((sum, way) => sum + way.lengthM, 0),
  }));
}

export const cellsOfTrail = (trail: Trail): number[] => [
  ...new Set(trail.ways.flatMap((way) => way.cells)),
];

export const distanceToTrailM = (place: LatLon, trail: Trail): number =>
  trail.ways.reduce((least, way) => Math.min(least, distanceToLineM(place, way.points)), Infinity);

/** The nearest of its ways' starts, middles and ends: enough to order a list and say where it is. */
export function placeOfTrail({ ways }: Trail, origin: LatLon): LatLon {
  // A flat map is enough to tell which point is nearest, at a fraction of a great circle's cost.
  const squeeze = Math.cos(origin.lat * RADIANS);
  let nearest = origin;
  let least = Infinity;
  for (const { points } of ways) {
    for (const at of [0, 2 * Math.floor(points.length / 4), points.length - 2]) {
      const east = wrapLon(points[at]! - origin.lon) * squeeze;
      const north = points[at + 1]! - origin.lat;
      const squared = east * east + north * north;
      if (squared >= least) continue;
      nearest = { lon: points[at]!, lat: points[at + 1]! };
      least = squared;
    }
  }
  return nearest;
}
