import { positionKey, type LatLon } from '@/domain/geo/geo';
import { pointAt } from '@/domain/geo/line';
import { mapInSlices } from '@/domain/slices';
import {
  placesToLookUp,
  placesToMeasure,
  withHeights,
  type HeightOf,
} from '@/domain/walks/profile';
import type { Walk } from '@/domain/walks/walk';
import { readHeights, storeHeights } from '../area-cache/heights';

/** Null for a place that is out of view or not loaded. */
export type HeightsAt = (places: LatLon[]) => Promise<(number | null)[]>;

// Terrain of the detail that is asked for differs by less from one zoom to the next.
const COARSE_M = 75;

// On a full disk they serve until the app ends.
const unstored = new Map<number, number>();
const listeners = new Set<() => void>();

export function onNewHeights(listener: () => void): void {
  listeners.add(listener);
}

async function heightsOf(places: LatLon[]): Promise<HeightOf> {
  const stored = await readHeights(places.map(positionKey));
  return (place) => unstored.get(positionKey(place)) ?? stored.get(positionKey(place));
}

/** Some walks with the profiles that the kept heights give them. */
export async function readWithHeights(walks: Walk[]): Promise<Walk[]> {
  // Most of a list's walks were never measured, which their ends alone tell.
  const ends = walks.map(({ line, lengthM }) => pointAt(line, lengthM));
  const heightOfEnd = await heightsOf(ends);
  const measured = new Set(walks.filter((_, i) => heightOfEnd(ends[i]!) !== undefined));
  const heightOf = await heightsOf((await mapInSlices([...measured], placesToLookUp)).flat());
  return mapInSlices(walks, (walk) => (measured.has(walk) ? withHeights(walk, heightOf) : walk));
}

/**
 * Asks the map for the heights of some walks and keeps its answers. A known height stays, so that
 * figures do not shift with the zoom, unless `mayCorrect` and the map now tells quite another:
 * then it had only coarse terrain the first time.
 */
export async function gatherHeights(
  walks: Walk[],
  heightsAt: HeightsAt,
  mayCorrect: boolean,
): Promise<void> {
  let hasLearnt = false;
  for (const walk of walks) {
    const samples = placesToMeasure(walk);
    const known = await heightsOf(samples);
    const asked = samples.filter((sample) => mayCorrect || known(sample) === undefined);
    const answers = (await heightsAt(asked)).flatMap((metres, i) =>
      metres === null ? [] : { key: positionKey(asked[i]!), metres, before: known(asked[i]!) },
    );
    const wasCoarse = answers.some(
      ({ metres, before = metres }) => Math.abs(metres - before) > COARSE_M,
    );
    const learnt = answers
      .filter(({ before }) => wasCoarse || before === undefined)
      .map(({ key, metres }): [number, number] => [key, metres]);
    if (learnt.length === 0) continue;
    await storeHeights(learnt).catch(() => learnt.forEach((height) => unstored.set(...height)));
    hasLearnt = true;
  }
  if (hasLearnt) listeners.forEach((listener) => listener());
}
