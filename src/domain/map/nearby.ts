import type { LatLon } from '../geo/geo';
import { holdsCell, type CellRange } from '../geo/grid';
import { NearestPoint } from '../geo/nearest';
import { tryLines, type PackedLines } from '../trails/lines';
import type { Trail } from '../trails/trails';

const SCRAP_M = 100;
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

const isScrap = ({ item }: MeasuredTrail): number => Number(item.lengthM < SCRAP_M);

/** The trails that enter the range, nearest first and scraps last. */
export function listTrails(trails: NearTrail[], range: CellRange, origin: LatLon): MeasuredTrail[] {
  const isInRange = (cell: number): boolean => holdsCell(range, cell);
  return trails
    .filter(({ cells }) => cells.some(isInRange))
    .map((trail) => measureTrail(origin, trail))
    .sort((a, b) => isScrap(a) - isScrap(b) || byMetres(a, b));
}
