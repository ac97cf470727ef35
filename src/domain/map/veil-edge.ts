import type { Position } from 'geojson';
import { boxOf, COLUMNS, ROWS, type CellRange } from '../geo/grid';
import { groupBy } from '../group-by';

type Side = [along: number, from: number, to: number];

/** What is left of these sides when every stretch that two of them share is taken away. */
function unshared(sides: Side[], worldsEnd: number): Side[] {
  const inside = sides.filter(([along]) => along > 0 && along < worldsEnd);
  return [...groupBy(inside, ([along]) => along)].flatMap(([along, inLine]) => {
    const ends = inLine.flatMap(([, from, to]) => [from, to]).sort((a, b) => a - b);
    return ends.flatMap((from, i): Side[] =>
      i % 2 === 0 && from < ends[i + 1]! ? [[along, from, ends[i + 1]!]] : [],
    );
  });
}

/** The lines between searched ground and the gaps, which must not overlap. */
export function edgeOf(gaps: CellRange[]): Position[][] {
  const northward = unshared(
    gaps.flatMap(({ left, right, bottom, top }): Side[] => [
      [left, bottom, top],
      [right, bottom, top],
    ]),
    COLUMNS,
  ).map(([column, bottom, top]) => ({ left: column, right: column, bottom, top }));
  const eastward = unshared(
    gaps.flatMap(({ left, right, bottom, top }): Side[] => [
      [bottom, left, right],
      [top, left, right],
    ]),
    ROWS,
  ).map(([row, left, right]) => ({ bottom: row, top: row, left, right }));
  return [...northward, ...eastward].map(boxOf).map(({ west, south, east, north }) => [
    [west, south],
    [east, north],
  ]);
}
