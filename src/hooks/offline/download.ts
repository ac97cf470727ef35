import { create } from 'zustand';
import type { Camera } from '@/domain/map/camera';
import type { SavedArea } from '@/domain/offline/saved-area';
import { downloadArea, type Progress } from '@/lib/offline-maps/download';
import { CAUSES } from '@/lib/offline-maps/failure';
import { mapStore } from '@/lib/offline-maps/map-store';
import type { Proposal } from '@/lib/offline-maps/proposal';
import { deleteSavedArea, deleteSavedAreas } from '@/lib/offline-maps/saved-areas';
import { overpass } from '@/lib/overpass/overpass';
import { explain, Problem } from '@/lib/problems';
import { useConnectivity } from '@/store/connectivity';
import { showToast } from '@/store/toast';
import { refreshAfterSearch } from '../after-search';
import { queryClient, reread } from '../query-client';

interface Running {
  areaId: string;
  stop: AbortController;
  ended: Promise<void>;
}

interface Downloads {
  /** Waiting for "Download", with where the map was before it drew back to show the outline. */
  proposal: (Proposal & { cameFrom: Camera }) | null;
  running: Running | null;
  progress: Progress | null;
  /** Why the last download ended early. */
  failure: { areaId: string; cause: string } | null;
  /** The area that the Map tab outlines and describes. */
  shownId: string | null;
}

export const useDownloads = create<Downloads>(() => ({
  proposal: null,
  running: null,
  progress: null,
  failure: null,
  shownId: null,
}));

export const SAVED_AREAS = ['saved-areas'];

export const recheckSavedAreas = (): Promise<unknown> =>
  Promise.all([queryClient.invalidateQueries({ queryKey: SAVED_AREAS }), reread('storage')]);

mapStore.onLoss(() => void recheckSavedAreas());

async function run(area: SavedArea, isUpdate: boolean, stop: AbortController): Promise<void> {
  let cause: string | null = null;
  const stopWatching = useConnectivity.subscribe(({ disconnected }) => {
    if (!disconnected || stop.signal.aborted) return;
    cause = CAUSES.offline;
    stop.abort();
  });
  try {
    if (useConnectivity.getState().disconnected) throw new Problem(CAUSES.offline);
    await downloadArea(area, {
      overpass,
      isUpdate,
      signal: stop.signal,
      onProgress: (progress) => useDownloads.setState({ progress }),
      onPaths: refreshAfterSearch,
      onNoted: recheckSavedAreas,
    });
    // The hiker may be on another screen by now.
    if (!stop.signal.aborted) showToast('The download has finished.');
  } catch (error) {
    if (!stop.signal.aborted) cause = explain(error);
  }
  stopWatching();
  await recheckSavedAreas();
  const failure = cause === null ? null : { areaId: area.id, cause };
  useDownloads.setState({ running: null, progress: null, failure });
}

/** One download at a time, and only for a press. It goes on whichever screen is open. */
export function startDownload(area: SavedArea, { isUpdate = false } = {}): void {
  if (useDownloads.getState().running) return;
  const stop = new AbortController();
  const running = { areaId: area.id, stop, ended: run(area, isUpdate, stop) };
  useDownloads.setState({ running, proposal: null, failure: null, shownId: area.id });
}

/** What has arrived stays, for a later "Resume". */
export async function stopDownload(): Promise<void> {
  const { running } = useDownloads.getState();
  running?.stop.abort();
  await running?.ended;
}

export async function eraseSavedArea(id: string): Promise<void> {
  if (useDownloads.getState().running?.areaId === id) await stopDownload();
  await deleteSavedArea(id).finally(recheckSavedAreas);
}

export async function eraseSavedAreas(): Promise<void> {
  await stopDownload();
  useDownloads.setState(useDownloads.getInitialState());
  await deleteSavedAreas();
}
