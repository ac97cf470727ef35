import FlatQueue from 'flatqueue';
import type { Position } from 'geojson';
import { degreeSize, type LatLon } from '@/domain/geo/geo';

/** In mid-Atlantic, where nobody will take the island for a real one. */
export const OPENING: LatLon = { lat: 45, lon: -30 };

export const SIDE = 480;
export const CELL_M = 80;

/** A number for each cell, row by row from the south-west. */
export type Field = Float32Array;

export const xyOf = (cell: number): [number, number] => [cell % SIDE, Math.floor(cell / SIDE)];

export const fieldOf = (valueAt: (cell: number, x: number, y: number) => number): Field =>
  new Float32Array(SIDE * SIDE).map((_, cell) =>
    valueAt(cell, cell % SIDE, Math.floor(cell / SIDE)),
  );

export const CELLS = Array.from({ length: SIDE * SIDE }, (_, cell) => cell);

export function metresApart(a: number, b: number): number {
  const [[ax, ay], [bx, by]] = [xyOf(a), xyOf(b)];
  return Math.hypot(ax - bx, ay - by) * CELL_M;
}

// The cell at the opening, from where the view is up a valley to the highest peaks.
const [CENTRE_X, CENTRE_Y] = [226, 212];
const degree = degreeSize(OPENING.lat);

export const placeAt = ([x, y]: Position): LatLon => ({
  lat: Number((OPENING.lat + ((y! - CENTRE_Y) * CELL_M) / degree.north).toFixed(7)),
  lon: Number((OPENING.lon + ((x! - CENTRE_X) * CELL_M) / degree.east).toFixed(7)),
});

export const xyAt = ({ lat, lon }: LatLon): [number, number] => [
  CENTRE_X + ((lon - OPENING.lon) * degree.east) / CELL_M,
  CENTRE_Y + ((lat - OPENING.lat) * degree.north) / CELL_M,
];

export function* cellsAround(
  centre: number,
  reach: number,
): Generator<[cell: number, away: number]> {
  for (let y = -reach; y <= reach; y++) {
    for (let x = -reach; x <= reach; x++) yield [centre + y * SIDE + x, Math.hypot(x, y)];
  }
}

export const blurred = (field: Field): Field =>
  field.map(
    (own, cell) =>
      (4 * own +
        (field[cell - 1] ?? own) +
        (field[cell + 1] ?? own) +
        (field[cell - SIDE] ?? own) +
        (field[cell + SIDE] ?? own)) /
      8,
  );

/** Takes cells in their order, leaving out any that is too near one already taken. */
export function spacedOut(cells: number[], apartM: number): number[] {
  const taken: number[] = [];
  for (const cell of cells) {
    if (taken.every((other) => metresApart(cell, other) >= apartM)) taken.push(cell);
  }
  return taken;
}

/** A line through cells with its corners cut, and its ends kept. */
export function curveThrough(cells: number[]): Position[] {
  const cut = (line: Position[]): Position[] => [
    line[0]!,
    ...line
      .slice(1)
      .flatMap(([x, y], i) =>
        [0.25, 0.75].map((share) => [
          line[i]![0]! + share * (x! - line[i]![0]!),
          line[i]![1]! + share * (y! - line[i]![1]!),
        ]),
      ),
    line.at(-1)!,
  ];
  return cut(cells.map(xyOf));
}

/** The cheapest way to each cell from any of the starts. */
export interface Spread {
  cost: Float64Array;
  /** The cell before, or -1 at a start. */
  from: Int32Array;
  /** The cells reached, cheapest first. */
  order: number[];
}

// With a knight's moves too, lines and slopes do not show the grid.
const MOVES = [-2, -1, 0, 1, 2].flatMap((x) =>
  [-2, -1, 0, 1, 2]
    .filter((y) => x % 2 !== 0 || y % 2 !== 0)
    .map((y) => ({ offset: y * SIDE + x, metres: Math.hypot(x, y) * CELL_M })),
);

/** Dijkstra's search, which stops once it has reached `goal`. */
export function spread(
  starts: number[],
  costOf: (from: number, to: number, metres: number) => number,
  goal = -1,
): Spread {
  const cost = new Float64Array(SIDE * SIDE).fill(Infinity);
  const from = new Int32Array(SIDE * SIDE).fill(-1);
  const isSettled = new Uint8Array(SIDE * SIDE);
  const order: number[] = [];
  const queue = new FlatQueue<number>();
  for (const start of starts) queue.push(start, (cost[start] = 0));
  for (let cell = queue.pop(); cell !== undefined && cell !== goal; cell = queue.pop()) {
    if (isSettled[cell]) continue;
    isSettled[cell] = 1;
    order.push(cell);
    for (const { offset, metres } of MOVES) {
      const next = cell + offset;
      if (isSettled[next] !== 0) continue;
      const total = cost[cell]! + costOf(cell, next, metres);
      if (total >= cost[next]!) continue;
      from[next] = cell;
      queue.push(next, (cost[next] = total));
    }
  }
  return { cost, from, order };
}

/** The cells from this one back toward a start, as far as the first that is `taken`. They are then taken too. */
export function traceBack({ from }: Spread, cell: number, taken = new Set<number>()): number[] {
  const line = [cell];
  for (let at = cell; !taken.has(at) && from[at]! >= 0; at = from[at]!) line.push(from[at]!);
  for (const passed of line) taken.add(passed);
  return line;
}
