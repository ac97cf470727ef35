import { createNoise2D } from 'simplex-noise';
import { clamp } from '@/domain/geo/geo';
import { seededRandom } from '../../random';
import {
  blurred,
  CELL_M,
  CELLS,
  cellsAround,
  fieldOf,
  SIDE,
  spacedOut,
  spread,
  xyOf,
  type Field,
  type Spread,
} from './grid';

const SEA_BED_M = -200;
const RELIEF_M = 2250;
// The whole island is arched by this much, which gains height without steeper slopes.
const ARCH_M = 1500;
const CELL_KM2 = (CELL_M / 1000) ** 2;

export interface Landform {
  height: Field;
  /** How water leaves each cell. */
  drainage: Spread;
  /** The square kilometres that drain through each cell. */
  catchment: Field;
  lakes: number[];
  /** Above 0 in a lake. */
  wetness: Field;
  /** Highest first. */
  peaks: number[];
}

const noise = createNoise2D(seededRandom(3));

/** From about -1 to 1, in patches of this size with ragged edges. */
export const patches = (metres: number): Field => {
  const scale = CELL_M / metres;
  return fieldOf(
    (_, x, y) =>
      0.75 * noise(x * scale + metres, y * scale) +
      0.3 * noise(x * scale * 2.7, y * scale * 2.7 + metres),
  );
};

function catchmentOf({ from, order }: Spread): Field {
  const catchment = fieldOf(() => CELL_KM2);
  for (let i = order.length - 1; i >= 0; i--) {
    const cell = order[i]!;
    if (from[cell]! >= 0) catchment[from[cell]!]! += catchment[cell]!;
  }
  return catchment;
}

/**
 * The ground rises from a rim under the sea, gently where much water runs and steeply where little does.
 * A few rounds of that deepen the valleys, and leave sharp ridges where two slopes meet.
 */
function erode(): Pick<Landform, 'height' | 'drainage' | 'catchment'> {
  const [broad, middling, fine] = [patches(10_000), patches(1700), patches(480)];
  const inward = fieldOf(
    (cell, x, y) => 0.88 + 0.1 * broad[cell]! - Math.hypot(x - SIDE / 2, y - SIDE / 2) / (SIDE / 2),
  );
  const rim = CELLS.filter((cell) => inward[cell]! <= 0);
  const uplift = inward.map(
    (share, cell) => clamp(share * 2.6, 0.02, 1) * (1 + 0.3 * broad[cell]!),
  );
  const rise = (slope: Field): Spread =>
    spread(rim, (from, to, metres) => (metres * (slope[from]! + slope[to]!)) / 2);
  let drainage = rise(
    broad.map((value, cell) => 0.05 + Math.abs(value) + 0.2 * (1 + middling[cell]!) ** 2),
  );
  for (let round = 0; round < 3; round++) {
    // Blurring widens the valleys' floors.
    const water = blurred(blurred(catchmentOf(drainage)));
    drainage = rise(
      water.map(
        (km2, cell) =>
          uplift[cell]! *
          Math.min(0.8, 0.34 / km2 ** 0.55) *
          Math.exp(0.6 * middling[cell]! + 0.65 * fine[cell]!),
      ),
    );
  }
  const risen = blurred(Float32Array.from(drainage.cost));
  const scale = RELIEF_M / risen.reduce((a, b) => Math.max(a, b));
  return {
    height: risen.map(
      (metres, cell) => SEA_BED_M + scale * metres + ARCH_M * clamp(inward[cell]!, 0, 0.7),
    ),
    drainage,
    catchment: catchmentOf(drainage),
  };
}

/** Levels a basin around each lake, and returns where the water stands. */
function sinkLakes(height: Field, lakes: number[]): Field {
  const wetness = fieldOf(() => -1);
  lakes.forEach((lake, index) => {
    const [radius, level] = [2.2 + (index % 4) * 0.8, height[lake]!];
    for (const [cell, away] of cellsAround(lake, 16)) {
      const [x, y] = xyOf(cell);
      // The shore keeps to the valley, and so is no circle.
      const out =
        away / radius + Math.max(0, height[cell]! - level) / 170 + 0.25 * noise(x / 5, y / 5) - 1.3;
      wetness[cell] = Math.max(wetness[cell]!, -out);
      height[cell] = level + (height[cell]! - level) * clamp(out / 1.5, 0, 1);
    }
  });
  return wetness;
}

export function shapeLand(): Landform {
  const { height, drainage, catchment } = erode();
  const highestFirst = CELLS.filter((cell) => height[cell]! > 1100).sort(
    (a, b) => height[b]! - height[a]!,
  );
  const lakes = spacedOut(
    highestFirst.filter((cell) => catchment[cell]! > 0.9 && height[cell]! > 1400),
    2600,
  );
  const wetness = sinkLakes(height, lakes);
  const isTop = (cell: number, reach: number): boolean => {
    for (const [other] of cellsAround(cell, reach))
      if (height[other]! > height[cell]!) return false;
    return wetness[cell]! <= -1;
  };
  const peaks = highestFirst.filter((cell) => isTop(cell, 1) && isTop(cell, 4));
  return { height, drainage, catchment, lakes, wetness, peaks };
}
