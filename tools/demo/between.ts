/** The value between a grid's points, by bilinear interpolation. */
export function between(at: (column: number, row: number) => number, x: number, y: number): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const across = x - column;
  const upper = at(column, row) * (1 - across) + at(column + 1, row) * across;
  const lower = at(column, row + 1) * (1 - across) + at(column + 1, row + 1) * across;
  return upper + (lower - upper) * (y - row);
}
