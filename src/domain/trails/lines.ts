import type { Feature, FeatureCollection, Position } from 'geojson';
import type { Points } from '../geo/geo';
import { CELL_DEGREES, cutAtCells } from '../geo/grid';
import type { NearestPoint } from '../geo/nearest';
import { simplify } from '../geo/simplify';
import { LINE_MARKS, lineOf, markOf, TRAIL_LINES } from './trail-line';
import { WAY_CLASSES, wayClassOf, type CachedWay } from './trails';

export type Detail = 'full' | 'medium' | 'coarse';

const WHOLE_PER_DEGREE = 1e6;
/** Simplified lines are in whole hundred-thousandths of a degree, which is 1.1 m or less. */
export const SIMPLE_PER_DEGREE = 1e5;
// In those units.
const MEDIUM_TOLERANCE = 4;
const COARSE_TOLERANCE = 18;
// A decimal less makes the largest views a tenth smaller.
const COARSE_UNIT = 10;

/** Simplified lines one after another, each as its style, how many numbers follow, and lon, lat, lon, … */
export type PackedLines = ArrayLike<number>;

/** The properties of each style, by its stored number. */
const STYLES = LINE_MARKS.flatMap((mark) =>
  TRAIL_LINES.flatMap((line) => WAY_CLASSES.map((wayClass) => ({ line, mark, wayClass }))),
);

export function styleOf(way: CachedWay): number {
  const mark = LINE_MARKS.indexOf(markOf(way.traits));
  const line = TRAIL_LINES.indexOf(lineOf(way.traits));
  return (
    (mark * TRAIL_LINES.length + line) * WAY_CLASSES.length + WAY_CLASSES.indexOf(wayClassOf(way))
  );
}

/** An index into `WAY_CLASSES`. */
export const wayClassIn = (style: number): number => style % WAY_CLASSES.length;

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
    const medium = simplify(points, 0, SIMPLE_PER_DEGREE, MEDIUM_TOLERANCE);
    const coarse = simplify(medium, 2, 1, COARSE_TOLERANCE);
    for (let i = 2; i < coarse.length; i++) {
      coarse[i] = Math.round(coarse[i]! / COARSE_UNIT) * COARSE_UNIT;
    }
    medium[0] = coarse[0] = style;
    medium[1] = medium.length - 2;
    coarse[1] = coarse.length - 2;
    return { cell, medium, coarse };
  });
  return { way, pieces };
}

const CELL_SIDE = CELL_DEGREES * SIMPLE_PER_DEGREE + 1;

/** Whether each line has a known style, ends within a cell's side of its start, and leads to the next. */
export function areWellFormed(lines: PackedLines): boolean {
  const styles = STYLES.length;
  for (let at = 0, end = lines.length; at < end;) {
    const from = at + 2;
    const count = lines[at + 1]!;
    if (lines[at]! >>> 0 >= styles || count < 2 || count % 2 === 1) return false;
    at = from + count;
    const north = lines[at - 1]! - lines[from + 1]!;
    if (!(north <= CELL_SIDE && north >= -CELL_SIDE)) return false;
  }
  return true;
}

export function tryLines(nearest: NearestPoint, lines: PackedLines): void {
  for (let at = 0, end = lines.length; at < end;) {
    const from = at + 2;
    at = from + lines[at + 1]!;
    nearest.tryLine(lines, from, at, SIMPLE_PER_DEGREE);
  }
}

export function unpack(lines: PackedLines, each: (style: number, line: Position[]) => void): void {
  const perDegree = SIMPLE_PER_DEGREE;
  for (let at = 0, end = lines.length; at < end;) {
    const style = lines[at++]!;
    const count = lines[at++]! / 2;
    const line = new Array<Position>(count);
    for (let i = 0; i < count; i++) {
      line[i] = [lines[at++]! / perDegree, lines[at++]! / perDegree];
    }
    each(style, line);
  }
}

/** Gathers lines into one feature for each style. */
export class LineDrawing {
  private readonly byStyle: (Position[][] | undefined)[] = [];

  addPacked(lines: PackedLines): void {
    unpack(lines, (style, line) => this.add(style, line));
  }

  addWhole(style: number, points: Points): void {
    const perDegree = WHOLE_PER_DEGREE;
    const line = new Array<Position>(points.length / 2);
    for (let i = 0, at = 0; at < points.length; i++) {
      line[i] = [
        Math.round(points[at++]! * perDegree) / perDegree,
        Math.round(points[at++]! * perDegree) / perDegree,
      ];
    }
    this.add(style, line);
  }

  private add(style: number, line: Position[]): void {
    if (line.length > 1) (this.byStyle[style] ??= []).push(line);
  }

  features(): FeatureCollection {
    const features = this.byStyle.flatMap((coordinates = [], style): Feature => ({
      type: 'Feature',
      geometry: { type: 'MultiLineString', coordinates },
      properties: STYLES[style]!,
    }));
    return { type: 'FeatureCollection', features };
  }
}
