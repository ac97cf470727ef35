import { byHeight } from '../peaks/elevation';
import { boxHolds, distanceM, type LatLon } from '../geo/geo';
import { boxOf, cellsNear, holdsCell, type CellRange } from '../geo/grid';
import { groupBy } from '../group-by';
import type { Peak } from '../peaks/peaks';
import { distanceToTrailM, placeOfTrail, type Trail } from '../trails/trails';

const FAR_FROM_USER_M = 50_000;
const SCRAP_M = 100;
export const PASSES_WITHIN_M = 250;

/** Where distances and directions are measured from. */
export interface Origin extends LatLon {
  isUser: boolean;
}

export function originFor(centre: LatLon, user: LatLon | null): Origin {
  const isUser = user !== null && distanceM(user, centre) <= FAR_FROM_USER_M;
  const { lat, lon } = isUser ? user : centre;
  return { lat, lon, isUser };
}

export interface Measured<T> {
  item: T;
  metres: number;
}

const nearestFirst = <T>(items: T[], measure: (item: T) => number): Measured<T>[] =>
  items.map((item) => ({ item, metres: measure(item) })).sort((a, b) => a.metres - b.metres);

const itemOf = <T>({ item }: Measured<T>): T => item;

export interface PeakListing {
  order: 'nearest' | 'highest';
  unclimbedOnly: boolean;
}

export function listPeaks(
  peaks: Peak[],
  range: CellRange,
  origin: LatLon,
  { order, unclimbedOnly }: PeakListing,
): Peak[] {
  const box = boxOf(range);
  const wanted = peaks.filter(
    (peak) => boxHolds(box, peak) && !(unclimbedOnly && peak.ascentCount > 0),
  );
  const listed = nearestFirst(wanted, (peak) => distanceM(origin, peak)).map(itemOf);
  return order === 'highest' ? listed.sort(byHeight) : listed;
}

export function listTrails(trails: Trail[], range: CellRange, origin: LatLon): Trail[] {
  const inRange = (cell: number): boolean => holdsCell(range, cell);
  const wanted = trails.filter((trail) => trail.ways.some((way) => way.cells.some(inRange)));
  return nearestFirst(wanted, (trail) => roughDistanceM(origin, trail))
    .map(itemOf)
    .sort((a, b) => Number(a.lengthM < SCRAP_M) - Number(b.lengthM < SCRAP_M));
}

export const roughDistanceM = (origin: LatLon, trail: Trail): number =>
  distanceM(origin, placeOfTrail(trail, origin));

const passing = ({ metres }: Measured<unknown>): boolean => metres <= PASSES_WITHIN_M;

export const trailsPassing = (peak: LatLon, trails: Trail[]): Measured<Trail>[] =>
  nearestFirst(trails, (trail) => distanceToTrailM(peak, trail)).filter(passing);

export function peaksPassed(trail: Trail, peaks: Peak[]): Measured<Peak>[] {
  // Only the ways in a peak's own cells are measured, so that a very long trail stays quick.
  const visits = trail.ways.flatMap((way) => way.cells.map((cell) => ({ cell, way })));
  const byCell = groupBy(visits, ({ cell }) => cell);
  return nearestFirst(peaks, (peak) => {
    const near = cellsNear(peak, PASSES_WITHIN_M).flatMap((cell) => byCell.get(cell) ?? []);
    return distanceToTrailM(peak, { ...trail, ways: near.map(({ way }) => way) });
  }).filter(passing);
}
