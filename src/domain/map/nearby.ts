import { unsearchedGround } from '../geo/coverage';
import { boxAround, clamp, distanceM, type LatLon } from '../geo/geo';
import { boxOf, overlaps, rangeAround, type CellRange } from '../geo/grid';
import { NearestPoint } from '../geo/nearest';
import { tryLines, type PackedLines } from '../trails/lines';
import type { Trail } from '../trails/trails';

/** How far from their origin the lists go. */
export const LIST_REACH_M = 50_000;
/** How far the origin may move before the lists are read again. */
export const ORIGIN_DRIFT_M = 500;
export const PASSES_WITHIN_M = 250;

export interface Measured<T> {
  item: T;
  metres: number;
}

export interface MeasuredTrail extends Measured<Trail> {
  /** The nearest point of its line. */
  place: LatLon;
}

export const byMetres = (a: Measured<unknown>, b: Measured<unknown>): number => a.metres - b.metres;

/** A trail's lines in one cell, at medium detail. */
export interface TrailPart {
  cell: number;
  lines: PackedLines;
}

/** A trail with those of its lines that can be nearest to the place that it was read for. */
export interface NearTrail {
  trail: Trail;
  /** All the cells that it runs through. */
  cells: number[];
  /** Nearest first. */
  parts: TrailPart[];
}

export function nearestOfParts(origin: LatLon, parts: TrailPart[]): Omit<MeasuredTrail, 'item'> {
  const nearest = new NearestPoint(origin);
  for (const { cell, lines } of parts) {
    if (!nearest.isNearerThan(nearest.gapTo(cell))) tryLines(nearest, lines);
  }
  return nearest.found();
}

export const measureTrail = (origin: LatLon, { trail, parts }: NearTrail): MeasuredTrail => ({
  item: trail,
  ...nearestOfParts(origin, parts),
});

/** Enough to list the nearest from anywhere within a drift of where it was read for. */
export interface Surroundings<T> {
  items: T[];
  /** Nothing is missing up to this far from the origin. */
  reachM: number;
}

export const measurePoint = <T extends LatLon>(origin: LatLon, item: T): Measured<T> => ({
  item,
  metres: distanceM(origin, item),
});

export const nearestFirst = <T, M extends Measured<unknown>>(
  { items, reachM }: Surroundings<T>,
  origin: LatLon,
  measure: (origin: LatLon, item: T) => M,
): M[] =>
  items
    .map((item) => measure(origin, item))
    .filter(({ metres }) => metres <= reachM)
    .sort(byMetres);

/** The rectangles that no area covers, for lists whose origin is near the anchor. */
export function unsearchedAround(anchor: LatLon, areas: CellRange[]): CellRange[] {
  const near = rangeAround(boxAround(anchor, LIST_REACH_M + ORIGIN_DRIFT_M));
  return unsearchedGround(areas.filter((area) => overlaps(area, near)));
}

export function distanceToRangesM(origin: LatLon, ranges: CellRange[]): number {
  return ranges.reduce((least, range) => {
    const { south, west, north, east } = boxOf(range);
    const nearest = { lat: clamp(origin.lat, south, north), lon: clamp(origin.lon, west, east) };
    return Math.min(least, distanceM(origin, nearest));
  }, Infinity);
}
