import { unsearchedCells, type SearchedArea } from '@/domain/geo/coverage';
import type { LatLon } from '@/domain/geo/geo';
import { cellsIn, rangeAround, type CellRange } from '@/domain/geo/grid';
import { giveWay } from '@/domain/slices';
import { boxAroundAll } from '@/domain/trails/ways-up/line';
import type { Work } from '@/domain/trails/ways-up/network';

/**
 * How far around a peak the cache is read, one after another while its paths lead further. The
 * first, snapped to cells, is the 18 × 18 km that a search for ways up asks for.
 */
export const REACHES_M = [8000, 14_000, 24_000] as const;

export const rangeNear = (places: LatLon[], reachM: number): CellRange =>
  rangeAround(boxAroundAll(places, reachM));

/** The cells of a range in which the cache holds every path. */
export function closeCells(range: CellRange, areas: SearchedArea[]): Set<number> {
  const all = cellsIn(range);
  const cells = new Set(all);
  for (const cell of unsearchedCells(all, areas, 'close')) cells.delete(cell);
  return cells;
}

// Half a frame, since it runs while the hiker scrolls the list or moves the map.
const SLICE_MS = 8;

/** Runs long work in slices of time, until it is done or no longer wanted. */
export async function finish<T>(work: Work<T>, signal?: AbortSignal): Promise<T> {
  for (let step = work.next(); ; step = work.next()) {
    if (step.done) return step.value;
    await giveWay(SLICE_MS);
    if (signal?.aborted) throw new Error('No longer wanted');
  }
}
