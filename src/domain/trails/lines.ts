import type { Feature, FeatureCollection, Position } from 'geojson';
import type { Box, Points } from '../geo/geo';
import { cutAtCells } from '../geo/grid';
import type { NearestPoint } from '../geo/nearest';
import { weighPoints } from '../geo/simplify';
import { lineOf, type TrailLine } from './traits';
import { STANDINGS, standingOf, type CachedWay } from './trails';

/** How far a line may stray, and in what parts of a degree its points are written. */
const DETAILS = {
  full: { toleranceM: 0, perDegree: 1e6 },
  medium: { toleranceM: 4, perDegree: 1e5 },
  coarse: { toleranceM: 18, perDegree: 1e4 },
};
export type Detail = keyof typeof DETAILS;

/** Lines one after another, each as its style, how many numbers follow, and lon, lat, lon, … */
export type PackedLines = ArrayLike<number>;

// Stored, so a line's number never changes.
const LINE_NUMBERS: Record<TrailLine, number> = {
  walk: 0,
  ungraded: 1,
  demanding: 2,
  faint: 3,
  alpine: 4,
  bikeRun: 5,
  closed: 6,
};
const LINES = Object.keys(LINE_NUMBERS) as TrailLine[];

export const styleOf = (way: CachedWay): number =>
  LINE_NUMBERS[lineOf(way.traits)] * STANDINGS.length + STANDINGS.indexOf(standingOf(way));

/** An index into `STANDINGS`. */
export const standingIn = (style: number): number => style % STANDINGS.length;

const { round } = Math;

function pack(style: number, points: Points, detail: Detail, weights?: Float32Array): number[] {
  const { toleranceM, perDegree } = DETAILS[detail];
  const line = [style, 0];
  for (let i = 0, end = points.length; i < end; i += 2) {
    if (weights && weights[i]! < toleranceM) continue;
    line.push(round(points[i]! * perDegree), round(points[i + 1]! * perDegree));
  }
  line[1] = line.length - 2;
  return line;
}

export const packWhole = (style: number, points: Points): number[] => pack(style, points, 'full');

interface SimplePiece {
  cell: number;
  medium: number[];
  coarse: number[];
}

/** A way cut at the cells' edges, and simplified. */
export interface CutWay {
  way: CachedWay;
  pieces: SimplePiece[];
}

export function cutWay(way: CachedWay): CutWay {
  const style = styleOf(way);
  const pieces = cutAtCells(way.points).map(({ cell, points }) => {
    const weights = weighPoints(points, DETAILS.medium.toleranceM);
    return {
      cell,
      medium: pack(style, points, 'medium', weights),
      coarse: pack(style, points, 'coarse', weights),
    };
  });
  return { way, pieces };
}

export const cellsOf = ({ pieces }: CutWay): number[] =>
  pieces.length === 1 ? [pieces[0]!.cell] : [...new Set(pieces.map(({ cell }) => cell))];

/** Makes a box hold one line at medium detail. */
export function widenToLine(box: Box, line: number[]): void {
  const { perDegree } = DETAILS.medium;
  for (let i = 2, end = line.length; i < end; i += 2) {
    const lon = line[i]! / perDegree;
    const lat = line[i + 1]! / perDegree;
    if (lon < box.west) box.west = lon;
    if (lon > box.east) box.east = lon;
    if (lat < box.south) box.south = lat;
    if (lat > box.north) box.north = lat;
  }
}

export function tryLines(nearest: NearestPoint, lines: PackedLines, detail: Detail): void {
  const { perDegree } = DETAILS[detail];
  for (let at = 0, end = lines.length; at < end;) {
    const from = at + 2;
    at = from + lines[at + 1]!;
    nearest.tryLine(lines, from, at, perDegree);
  }
}

/** Gathers lines into one feature for each style. */
export class LineDrawing {
  private readonly byStyle: (Position[][] | undefined)[] = [];

  add(lines: PackedLines, detail: Detail): this {
    const { perDegree } = DETAILS[detail];
    for (let at = 0, end = lines.length; at < end;) {
      const style = lines[at++]!;
      const count = lines[at++]! / 2;
      const line = new Array<Position>(count);
      for (let i = 0; i < count; i++)
        line[i] = [lines[at++]! / perDegree, lines[at++]! / perDegree];
      if (count > 1) (this.byStyle[style] ??= []).push(line);
    }
    return this;
  }

  features(): FeatureCollection {
    const features = this.byStyle.flatMap((coordinates = [], style): Feature => ({
      type: 'Feature',
      geometry: { type: 'MultiLineString', coordinates },
      properties: {
        line: LINES[Math.floor(style / STANDINGS.length)],
        standing: STANDINGS[standingIn(style)],
      },
    }));
    return { type: 'FeatureCollection', features };
  }
}
