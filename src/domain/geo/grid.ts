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

/** Meant for ranges that overlap. */
export const sharedRange = (a: CellRange, b: CellRange): CellRange => ({
  bottom: Math.max(a.bottom, b.bottom),
  left: Math.max(a.left, b.left),
  top: Math.min(a.top, b.top),
  right: Math.min(a.right, b.right),
});

export const rangeOfBoth = (a: CellRange, b: CellRange): CellRange => ({
  bottom: Math.min(a.bottom, b.bottom),
  left: Math.min(a.left, b.left),
  top: Math.max(a.top, b.top),
  right: Math.max(a.right, b.right),
});

/** By one cell on each side. */
export const widenRange = ({ bottom, left, top, right }: CellRange): CellRange => ({
  bottom: bottom - 1,
  left: left - 1,
  top: top + 1,
  right: right + 1,
});

export function rangeOfCells(cells: number[]): CellRange {
  const range = { bottom: ROWS, left: COLUMNS, top: 0, right: 0 };
  for (const cell of cells) {
    const column = cell % COLUMNS;
    const row = (cell - column) / COLUMNS;
    if (row < range.bottom) range.bottom = row;
    if (row >= range.top) range.top = row + 1;
    if (column < range.left) range.left = column;
    if (column >= range.right) range.right = column + 1;
  }
  return range;
}

/** A block of size × size cells goes by the number of its south-west cell. */
export const blockOf = (cell: number, size: number): number =>
  cell - (cell % size) - (Math.floor(cell / COLUMNS) % size) * COLUMNS;

export const CELL_DEGREES = 1 / CELLS_PER_DEGREE;

export const middleOfCell = (cell: number): LatLon => ({
  lat: latOf(Math.floor(cell / COLUMNS) + 0.5),
  lon: lonOf((cell % COLUMNS) + 0.5),
});

/** The first cell of each row of a range; a row's cells are consecutive numbers. */
export const rowStarts = ({ bottom, top, left }: CellRange): number[] =>
  Array.from({ length: top - bottom }, (_, i) => (bottom + i) * COLUMNS + left);

export function cellsIn(range: CellRange): number[] {
  const cells: number[] = [];
  for (let row = range.bottom; row < range.top; row++) {
    for (let column = range.left; column < range.right; column++)
      cells.push(row * COLUMNS + column);
  }
  return cells;
}

export const cellsNear = (place: LatLon, reachM: number): number[] =>
  cellsIn(rangeAround(boxAround(place, reachM)));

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

/** A line's way through one cell. */
interface Piece {
  cell: number;
  points: Points;
}

/** Cuts a line at the cells' edges, also where a long step has no point in a cell. */
export function cutAtCells(points: Points): Piece[] {
  const pieces: Piece[] = [];
  let row = rowOf(points[1]!);
  let column = columnOf(points[0]!);
  let entry: number[] = [];
  let from = 0;
  const finish = (to: number, exit: number[]): void => {
    const piece = new Float64Array(entry.length + to - from + exit.length);
    piece.set(entry);
    piece.set(points.subarray(from, to), entry.length);
    piece.set(exit, piece.length - exit.length);
    pieces.push({ cell: row * COLUMNS + column, points: piece });
    entry = exit;
    from = to;
  };

  for (let i = leavesCellAt(points, 2, row, column); i < points.length;) {
    const lon = points[i - 2]!;
    const lat = points[i - 1]!;
    const east = points[i]! - lon;
    const north = points[i + 1]! - lat;
    const toRow = rowOf(points[i + 1]!);
    const toColumn = columnOf(points[i]!);
    const steps = Math.abs(toRow - row) + Math.abs(toColumn - column);
    if (steps > LONGEST_STEP_CELLS) finish(i, []);
    for (let step = 0; step < steps && steps <= LONGEST_STEP_CELLS; step++) {
      // The share of the step at which it meets the next edge of each kind.
      const atRow = row === toRow ? Infinity : (latOf(north > 0 ? row + 1 : row) - lat) / north;
      const atColumn =
        column === toColumn ? Infinity : (lonOf(east > 0 ? column + 1 : column) - lon) / east;
      const share = Math.min(atRow, atColumn);
      finish(i, [lon + share * east, lat + share * north]);
      if (atRow < atColumn) row += Math.sign(north);
      else column += Math.sign(east);
    }
    row = toRow;
    column = toColumn;
    i = leavesCellAt(points, i + 2, row, column);
  }
  if (pieces.length === 0) return [{ cell: row * COLUMNS + column, points }];
  finish(points.length, []);
  return pieces;
}

export const cellsOf = (pieces: { cell: number }[]): number[] =>
  pieces.length === 1 ? [pieces[0]!.cell] : [...new Set(pieces.map(({ cell }) => cell))];

/** The index of the first point from `from` on that is not well inside a cell. */
function leavesCellAt(points: Points, from: number, row: number, column: number): number {
  const south = latOf(row);
  const west = lonOf(column);
  const north = south + CELL_DEGREES - 1e-7;
  const east = west + CELL_DEGREES - 1e-7;
  let i = from;
  for (const end = points.length; i < end; i += 2) {
    const lon = points[i]!;
    const lat = points[i + 1]!;
    if (lat < south || lat > north || lon < west || lon > east) break;
  }
  return i;
}
