import type { Box } from '../geo/geo';
import { mapInSlices } from '../slices';
import { widenToLine, type CutWay } from './lines';
import type { CachedWay } from './trails';

export type StoredTraits = [grade: number | null, flags: number, notes: string | null];

/** All that is kept of a trail's ways, so that lists and cards need not read them. */
export interface TrailSums {
  lengthM: number;
  bounds: Box;
  /** Each combination once. */
  traits: StoredTraits[];
  /** Its simplified lines, by cell. */
  lines: Map<number, { medium: number[]; coarse: number[] }>;
}

export async function sumUp(
  ways: CachedWay[],
  cut: (way: CachedWay) => CutWay,
): Promise<TrailSums> {
  const bounds = { south: Infinity, west: Infinity, north: -Infinity, east: -Infinity };
  const traits = new Map<string, StoredTraits>();
  const lines: TrailSums['lines'] = new Map();
  let lengthM = 0;
  await mapInSlices(ways, (way) => {
    const { grade, flags, notes } = way.traits;
    traits.set(`${grade} ${flags} ${notes}`, [grade, flags, notes]);
    lengthM += way.lengthM;
    for (const { cell, medium, coarse } of cut(way).pieces) {
      widenToLine(bounds, medium);
      const part = lines.get(cell);
      if (part) {
        part.medium.push(...medium);
        part.coarse.push(...coarse);
      } else lines.set(cell, { medium: medium.slice(), coarse: coarse.slice() });
    }
  });
  return { lengthM, bounds, traits: [...traits.values()], lines };
}
