import { randomUUID } from 'expo-crypto';
import { piecesToFetch } from '@/domain/offline/pieces';
import { hasExpired, type SavedArea } from '@/domain/offline/saved-area';
import { fetchArea } from '../area-cache/fetch-area';
import { readSearchedAreas } from '../area-cache/searched-areas';
import { SearchFailure } from '../overpass/failure';
import type { OverpassSource } from '../overpass/request';
import { Problem } from '../problems';
import { CAUSES, mapFailure } from './failure';
import { mapStore } from './map-store';
import { writeSavedArea } from './records';
import { readNameFor } from './saved-areas';

export type Progress =
  { part: 'paths'; done: number; total: number } | { part: 'map'; share: number };

export interface Job {
  overpass: OverpassSource;
  signal: AbortSignal;
  /** Fetch a new map and newer paths although the area has them. */
  isUpdate: boolean;
  onProgress: (progress: Progress) => void;
  /** Called when a piece is in the area cache. */
  onPaths: () => Promise<unknown>;
  /** Called when the area's record has changed. */
  onNoted: () => Promise<unknown>;
}

async function fetchPaths(area: SavedArea, isUpdate: boolean, job: Job): Promise<void> {
  const pieces = piecesToFetch(area, await readSearchedAreas(), Date.now(), isUpdate);
  try {
    for (const [done, piece] of pieces.entries()) {
      job.onProgress({ part: 'paths', done, total: pieces.length });
      await fetchArea(job.overpass, piece, 'close', job.signal);
      await job.onPaths();
    }
  } catch (error) {
    if (job.signal.aborted || !(error instanceof SearchFailure)) throw error;
    // A search's own words would advise zooming in.
    if (error.reason === 'busy') throw new Problem(CAUSES.busy);
    if (!error.isTooHeavy) throw error;
    await writeSavedArea({ ...area, halvings: area.halvings + 1 });
    throw new Problem(CAUSES.tooHeavy);
  }
}

/** Fetches whatever the area lacks: paths first, since they matter most if the signal goes. */
export async function downloadArea(saved: SavedArea, job: Job): Promise<void> {
  let area = saved;
  async function note(change: Partial<SavedArea>): Promise<void> {
    area = { ...area, ...change };
    await writeSavedArea(area);
    await job.onNoted();
  }

  const now = Date.now();
  const { map, nextMap } = area;
  const hasMap = !!map && !hasExpired(map, now) && !!(await mapStore.list()).get(map.id)?.isWhole;
  const begun = nextMap && !hasExpired(nextMap, now) ? nextMap : null;
  const pack = begun ?? (hasMap && !job.isUpdate ? null : { id: randomUUID(), startedAt: now });
  await note({ nextMap: pack });

  await fetchPaths(area, hasMap && pack !== null, job);
  await note({ name: (await readNameFor(area.range)) ?? area.name, halvings: 0 });
  if (!pack || job.signal.aborted) return;

  const onProgress = (share: number): void => job.onProgress({ part: 'map', share });
  onProgress(0);
  await mapStore
    .download(pack.id, area.range, { signal: job.signal, onProgress })
    .catch((error) => {
      throw mapFailure(error);
    });
  await note({ map: pack, nextMap: null });
}
