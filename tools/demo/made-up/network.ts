import {
  CELLS,
  cellsAround,
  fieldOf,
  metresApart,
  spacedOut,
  spread,
  traceBack,
  type Spread,
} from './grid';
import { patches, type Landform } from './landform';

/** Cells in order. Paths may run together for a stretch. */
export type Line = number[];

export interface Network {
  roads: Line[];
  /** At the head of each road. */
  carParks: number[];
  villages: number[];
  /** From one car park over a pass to another, highest first. */
  crossings: { pass: number; line: Line }[];
  huts: number[];
  /** From a hut or a peak down to a car park. */
  descents: Line[];
  /** From peak to peak. */
  ridges: Line[];
}

/** In cells. */
const JOINING_REACH = 3;
const LOWEST_PASS_M = 1600;
const PASS_RISE_M = 250;

type Cost = (from: number, to: number, metres: number) => number;

/** Steepness past the easy gradient costs so much that a line takes to hairpins. */
function travelling({ height, wetness, catchment }: Landform, easyGradient: number): Cost {
  const rough = patches(330);
  const going = fieldOf((cell) =>
    wetness[cell]! > -0.25 || height[cell]! < 5
      ? 200
      : 1 + 0.45 * rough[cell]! + (catchment[cell]! > 0.5 ? 3 : 0),
  );
  return (from, to, metres) => {
    const strain = (height[to]! - height[from]!) / metres / easyGradient;
    return metres * ((going[from]! + going[to]!) / 2 + strain * strain);
  };
}

/** The car park from which each cell is reached. */
function startsOf({ from, order }: Spread): Int32Array {
  const start = new Int32Array(from.length);
  for (const cell of order) start[cell] = from[cell]! < 0 ? cell : start[from[cell]!]!;
  return start;
}

/** Finds ways down to a car park. One that comes near an earlier way joins it, as walkers would. */
function descending(walk: Spread, start: Int32Array): (cell: number) => Line {
  const trodden = new Set<number>();
  return (top) => {
    for (const cell of traceBack(walk, top)) {
      if (trodden.has(cell)) break;
      const near = [...cellsAround(cell, JOINING_REACH)].find(
        ([other]) =>
          trodden.has(other) &&
          start[other] === start[cell] &&
          walk.cost[other]! < walk.cost[cell]!,
      );
      if (!near) continue;
      walk.from[cell] = near[0];
      break;
    }
    const line = traceBack(walk, top);
    for (const cell of line) trodden.add(cell);
    return line;
  };
}

/** For each two car parks whose ground touches, the cell where that is easiest to reach. Its eastern neighbour is the other's. */
function meetings({ order }: Spread, start: Int32Array): number[] {
  const easiest = new Map<string, number>();
  for (const cell of order) {
    const pair = [start[cell]!, start[cell + 1]!];
    if (pair[0] !== pair[1] && !easiest.has(String(pair.sort()))) easiest.set(String(pair), cell);
  }
  return [...easiest.values()];
}

export function layNetwork(land: Landform): Network {
  const { height, catchment, lakes, peaks } = land;
  const highestFirst = (cells: number[]): number[] => cells.sort((a, b) => height[b]! - height[a]!);
  const isOnFloor = (cell: number): boolean => catchment[cell + 1]! > 5 && catchment[cell]! < 0.5;
  const floors = highestFirst(CELLS.filter((cell) => isOnFloor(cell) && height[cell]! > 700));
  const carParks = spacedOut(floors, 4200);

  const drive = spread(
    CELLS.filter((cell) => height[cell]! > 5 && height[cell]! < 8),
    travelling(land, 0.1),
  );
  const paved = new Set<number>();
  const roads = carParks
    .map((cell) => traceBack(drive, cell, paved))
    .filter((line) => line.length > 1);
  const villages = spacedOut(
    highestFirst([...paved]).filter((cell) =>
      carParks.every((park) => metresApart(cell, park) > 700),
    ),
    4500,
  );

  const onFoot = travelling(land, 0.24);
  const walk = spread(carParks, onFoot);
  const start = startsOf(walk);
  const descend = descending(walk, start);
  const crossings = meetings(walk, start)
    .filter((cell) => height[cell]! > LOWEST_PASS_M)
    .map((cell) => [...descend(cell).reverse(), ...descend(cell + 1)])
    .map((line) => ({ line, pass: highestFirst([...line])[0]! }))
    .filter(({ line, pass }) =>
      [line[0]!, line.at(-1)!].every((end) => height[pass]! > height[end]! + PASS_RISE_M),
    );
  crossings.sort((a, b) => height[b.pass]! - height[a.pass]!);
  // A hut stands on the shore that a walker reaches first.
  const huts = lakes.map((lake) =>
    traceBack(walk, lake).find((cell) => land.wetness[cell]! < -0.4)!,
  );
  const climbed = peaks.filter((_, rank) => rank < 12 || rank % 2 === 0);
  const descents = [...huts, ...climbed].map(descend);
  const ridges = climbed.slice(0, 30).flatMap((peak, rank) => {
    const next = climbed.slice(rank + 1).find((other) => metresApart(peak, other) < 2000);
    return next === undefined ? [] : [traceBack(spread([peak], onFoot, next), next)];
  });
  return { roads, carParks, villages, crossings, huts, descents, ridges };
}
