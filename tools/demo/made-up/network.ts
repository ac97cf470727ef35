import { CELLS, fieldOf, metresApart, spacedOut, spread, traceBack, type Spread } from './grid';
import { patches, type Landform } from './landform';

/** Cells in order. Paths may run together for a stretch. */
export type Line = number[];

export interface Network {
  roads: Line[];
  /** At the head of each road. */
  carParks: number[];
  villages: number[];
  /** From one car park over a pass to another. */
  crossings: { pass: number; line: Line }[];
  huts: number[];
  /** From a hut or a peak down to a car park. */
  descents: Line[];
  /** From peak to peak. */
  ridges: Line[];
}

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

/** Between each two car parks whose valleys touch, the easiest walk. */
function crossingsOf({ height }: Landform, walk: Spread): Network['crossings'] {
  const start = new Int32Array(walk.from.length);
  for (const cell of walk.order)
    start[cell] = walk.from[cell]! < 0 ? cell : start[walk.from[cell]!]!;
  const easiest = new Map<string, number>();
  for (const cell of walk.order) {
    const pair = [start[cell]!, start[cell + 1] ?? 0];
    if (pair[0] === pair[1] || height[cell]! < 5) continue;
    const key = String(pair.sort());
    if (!easiest.has(key)) easiest.set(key, cell);
  }
  return [...easiest.values()]
    .map((cell) => [...traceBack(walk, cell).reverse(), ...traceBack(walk, cell + 1)])
    .map((line) => ({ line, pass: line.reduce((a, b) => (height[a]! > height[b]! ? a : b)) }))
    .filter(({ pass }) => height[pass]! > 1200);
}

export function layNetwork(land: Landform): Network {
  const { height, catchment, lakes, peaks } = land;
  const highestFirst = (cells: number[]): number[] => cells.sort((a, b) => height[b]! - height[a]!);
  const isOnFloor = (cell: number): boolean => catchment[cell + 1]! > 5 && catchment[cell]! < 0.5;
  const floors = highestFirst(CELLS.filter((cell) => isOnFloor(cell) && height[cell]! > 350));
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

  const onFoot = travelling(land, 0.2);
  const walk = spread(carParks, onFoot);
  // A hut stands on the shore that a walker reaches first.
  const huts = lakes.map((lake) =>
    traceBack(walk, lake).find((cell) => land.wetness[cell]! < -0.4)!,
  );
  const climbed = peaks.filter((_, rank) => rank < 12 || rank % 2 === 0);
  const descents = [...huts, ...climbed].map((cell) => traceBack(walk, cell));
  const ridges = climbed.slice(0, 30).flatMap((peak, rank) => {
    const next = climbed.slice(rank + 1).find((other) => metresApart(peak, other) < 2000);
    return next === undefined ? [] : [traceBack(spread([peak], onFoot, next), next)];
  });
  return { roads, carParks, villages, crossings: crossingsOf(land, walk), huts, descents, ridges };
}
