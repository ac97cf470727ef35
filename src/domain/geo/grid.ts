import { boxAround, clamp, type Box, type LatLon, type Points } from './geo';

const CELLS_PER_DEGREE = 50;
export const ROWS = 180 * CELLS_PER_DEGREE;
export const COLUMNS = 360 * CELLS_PER_DEGREE;

/** Cells of 0.02°, counted from 90° S and 180° W. `top` and `right` are exclusive. */
export interface CellRange {
  bottom: number;
  left: number;
  top: number;
  right: number;
}

// Rounding to OpenStreetMap's 7 decimals first keeps 42.58 out of the cell below it.
const inCells = (degrees: number): number => Math.round(degrees * 1e7) / (1e7 / CELLS_PER_DEGREE);
const rowOf = (lat: number): number => clamp(Math.floor(inCells(lat)) + ROWS / 2, 0, ROWS - 1);
const columnOf = (lon: number): number =>
  clamp(Math.floor(inCells(lon)) + COLUMNS / 2, 0, COLUMNS - 1);
const latOf = (row: number): number => (row - ROWS / 2) / CELLS_PER_DEGREE;
const lonOf = (column: number): number => (column - COLUMNS / 2) / CELLS_PER_DEGREE;

export const cellAt = (lat: number, lon: number): number => rowOf(lat) * COLUMNS + columnOf(lon);

/** The cells that a box touches, clipped to the earth. Never empty. */
export function rangeAround(box: Box): CellRange {
  const bottom = rowOf(box.south);
  const left = columnOf(box.west);
  return {
    bottom,
    left,
    top: clamp(Math.ceil(inCells(box.north)) + ROWS / 2, bottom + 1, ROWS),
    right: clamp(Math.ceil(inCells(box.east)) + COLUMNS / 2, left + 1, COLUMNS),
  };
}

export const boxOf = (range: CellRange): Box => ({
  south: latOf(range.bottom),
  west: lonOf(range.left),
  north: latOf(range.top),
  east: lonOf(range.right),
});

export function holdsCell(range: CellRange, cell: number): boolean {
  const column = cell % COLUMNS;
  return (
    column >= range.left &&
    column < range.right &&
    cell >= range.bottom * COLUMNS &&
    cell < range.top * COLUMNS
  );
}

export const holdsRange = (outer: CellRange, inner: CellRange): boolean =>
  outer.bottom <= inner.bottom &&
  outer.top >= inner.top &&
  outer.left <= inner.left &&
  outer.right >= inner.right;

export const overlaps = (a: CellRange, b: CellRange): boolean =>
  a.bottom < b.top && b.bottom < a.top && a.left < b.right && b.left < a.right;

/** The first cell of each row of a range; a row's cells are consecutive numbers. */
export const rowStarts = ({ bottom, top, left }: CellRange): number[] =>
  Array.from({ length: top - bottom }, (_, i) => (bottom + i) * COLUMNS + left);

export function cellsNear(place: LatLon, reachM: number): number[] {
  const range = rangeAround(boxAround(place, reachM));
  return rowStarts(range).flatMap((start) =>
    Array.from({ length: range.right - range.left }, (_, i) => start + i),
  );
}

/** The cells and their eight neighbours. */
export const withNeighbours = (cells: number[]): number[] => [
  ...new Set(
    cells.flatMap((cell) =>
      [cell - COLUMNS, cell, cell + COLUMNS].flatMap((middle) => [middle - 1, middle, middle + 1]),
    ),
  ),
];

// A step of more than a degree is a mapping mistake, not a stretch of path.
const LONGEST_STEP_CELLS = CELLS_PER_DEGREE;

/** The cells that a line runs through, also where a long step has no point in one. */
export function cellsAlong(points: Points): number[] {
  const cells = new Set<number>();
  const size = 1 / CELLS_PER_DEGREE;
  let south = NaN;
  let west = NaN;
  let north = NaN;
  let east = NaN;
  for (let i = 0, end = points.length; i < end; i += 2) {
    const lon = points[i]!;
    const lat = points[i + 1]!;
    if (lat > south && lat < north && lon > west && lon < east) continue;
    const row = rowOf(lat);
    const column = columnOf(lon);
    south = latOf(row);
    west = lonOf(column);
    north = latOf(row + 1);
    east = lonOf(column + 1);
    cells.add(row * COLUMNS + column);
    if (i === 0) continue;
    const backLon = points[i - 2]! - lon;
    const backLat = points[i - 1]! - lat;
    const stepCells = Math.max(Math.abs(backLon), Math.abs(backLat)) / size;
    const samples = stepCells > LONGEST_STEP_CELLS ? 0 : Math.ceil(stepCells * 8);
    for (let s = 1; s < samples; s++) {
      cells.add(cellAt(lat + (backLat * s) / samples, lon + (backLon * s) / samples));
    }
  }
  return [...cells];
}
