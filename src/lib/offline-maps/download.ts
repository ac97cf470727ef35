import { randomUUID } from 'expo-crypto';
import { cellsIn, holdsRange, type CellRange } from '@/domain/geo/grid';
import { MOST_HALVINGS, piecesToFetch } from '@/domain/offline/pieces';
import { DAY_MS, type AreaState, type SavedArea } from '@/domain/offline/saved-area';
import { DoubtedReply } from '../area-cache/check-reply';
import { fetchArea } from '../area-cache/fetch-area';
import { readSearchedAreas } from '../area-cache/searched-areas';
import { correctedNow } from '../device/clock';
import { SearchFailure } from '../overpass/failure';
import type { OverpassSource } from '../overpass/request';
import { changeSavedArea, deleteSavedArea } from './changes';
import { CAUSES, mapFailure, pieceFailure } from './failure';
import { mapStore } from './map-store';
import { readAreaStates, readNameFor } from './saved-areas';

export type Progress =
  { part: 'paths'; done: number; total: number } | { part: 'map'; share: number };

export interface DownloadOptions {
  /** Fetch a new map and newer paths although the area has them. */
  isUpdate?: boolean;
  /** Fetch just these, and store them although they lack much of what is saved. */
  acceptedPieces?: CellRange[];
}

export interface Job extends DownloadOptions {
  overpass: OverpassSource;
  signal: AbortSignal;
  onProgress: (progress: Progress) => void;
  /** Called when a piece is in the area cache. */
  onPaths: () => Promise<unknown>;
  /** Called when the area's record has changed. */
  onNoted: () => Promise<unknown>;
  /** Told what did not arrive and why, a sentence at a time. The download goes on. */
  onFailure: (cause: string, doubtedPiece?: CellRange) => void;
}

const readState = async ({ id }: SavedArea): Promise<AreaState> =>
  (await readAreaStates()).find(({ area }) => area.id === id)!;

async function fetchMap(area: SavedArea, job: Job): Promise<void> {
  const { signal } = job;
  const onProgress = (share: number): void => job.onProgress({ part: 'map', share });
  onProgress(0);
  const startedAt = correctedNow();
  // A map is as old as its oldest tile, so going on with an old attempt would cost it days.
  const isResumed = area.nextMap && Math.abs(startedAt - area.nextMap.startedAt) < DAY_MS;
  const fresh = { id: randomUUID(), startedAt, phoneTimeAtStart: Date.now() };
  const { nextMap } = await changeSavedArea(area, () => (isResumed ? {} : { nextMap: fresh }));
  const hasEarlierMap = (await readAreaStates()).some(({ map }) => map === 'whole');
  await mapStore.download(nextMap!.id, area.range, { signal, onProgress, hasEarlierMap });
  await changeSavedArea(area, (stored) => ({ map: stored.nextMap ?? stored.map, nextMap: null }));
  await job.onNoted();
}

async function fetchPaths(area: SavedArea, job: Job, whileResting: () => unknown): Promise<void> {
  const pieces =
    job.acceptedPieces ?? piecesToFetch(area, await readSearchedAreas(), Date.now(), job.isUpdate);
  const acceptsLoss = job.acceptedPieces !== undefined;
  let [missed, wantsHalving, mayHaveQueued] = [0, false, false];
  for (const [done, piece] of pieces.entries()) {
    job.onProgress({ part: 'paths', done, total: pieces.length });
    try {
      await fetchArea(job.overpass, piece, 'close', job.signal, { acceptsLoss });
      const name = await readNameFor(area.range);
      await changeSavedArea(area, (stored) => ({ name: name ?? stored.name }));
      await job.onPaths();
      mayHaveQueued = true;
    } catch (error) {
      if (job.signal.aborted || !(error instanceof SearchFailure)) throw error;
      if (error.reason === 'outOfSpace') throw error;
      // Right after another request, one can spend most of its time waiting for a slot.
      const isHeavy = error.isTooHeavy && !(error.reason === 'slow' && mayHaveQueued);
      const canHalve = area.halvings < MOST_HALVINGS && cellsIn(piece).length > 1;
      const heavyCause = canHalve ? CAUSES.tooHeavy : CAUSES.stillTooHeavy;
      if (error instanceof DoubtedReply) job.onFailure(error.message, piece);
      else job.onFailure(isHeavy ? heavyCause : pieceFailure(error));
      missed++;
      if (isHeavy && canHalve) wantsHalving = true;
      mayHaveQueued = false;
      await whileResting();
    }
  }
  if (missed > 0) job.onFailure(CAUSES.missed(missed, pieces.length));
  const halvings = missed === 0 ? 0 : area.halvings + Number(wantsHalving);
  await changeSavedArea(area, () => ({ halvings }));
}

/** An area of which nothing came is dropped, and one that is ready replaces those that it covers. */
async function removeNeedlessAreas(asked: SavedArea): Promise<void> {
  const { area, paths, bytes, isReady } = await readState(asked);
  if (!area.map && bytes === 0 && paths === 'none') return deleteSavedArea(area.id);
  for (const { area: other } of isReady ? await readAreaStates() : []) {
    const isOlder = other.id !== area.id && (other.map?.startedAt ?? 0) <= area.map!.startedAt;
    if (isOlder && holdsRange(area.range, other.range)) await deleteSavedArea(other.id);
  }
}

/**
 * Fetches all that it can of what the area lacks. Missing paths come first, since they matter most
 * if the signal goes, but the map never waits for an Overpass server that has begun to fail.
 */
export async function downloadArea(asked: SavedArea, job: Job): Promise<void> {
  const { area, map, paths } = await readState(await changeSavedArea(asked, () => ({})));
  await job.onNoted();
  let needsMap = map !== 'whole' || job.isUpdate;
  async function fetchMapOnce(): Promise<void> {
    if (!needsMap) return;
    needsMap = false;
    await fetchMap(area, job).catch((error: unknown) => {
      if (job.signal.aborted) throw error;
      job.onFailure(mapFailure(error).message);
    });
  }
  try {
    if (paths === 'whole') await fetchMapOnce();
    await fetchPaths(area, job, fetchMapOnce);
    await fetchMapOnce();
  } finally {
    await removeNeedlessAreas(area);
    await job.onNoted();
  }
}
