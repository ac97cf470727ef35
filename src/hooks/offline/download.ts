import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { create } from 'zustand';
import type { CellRange } from '@/domain/geo/grid';
import type { Camera } from '@/domain/map/camera';
import type { SavedArea } from '@/domain/offline/saved-area';
import { NOTHING_FOUND, titleOfArea } from '@/domain/offline/words';
import { readIsEmpty } from '@/lib/area-cache/is-empty';
import { ask } from '@/lib/device/ask';
import { watchChangeToMobileData } from '@/lib/device/connection';
import { deleteSavedArea, deleteSavedAreas } from '@/lib/offline-maps/changes';
import { downloadArea, type DownloadOptions, type Progress } from '@/lib/offline-maps/download';
import { CAUSES } from '@/lib/offline-maps/failure';
import type { Proposal } from '@/lib/offline-maps/proposal';
import { readAreaStates } from '@/lib/offline-maps/saved-areas';
import { overpass } from '@/lib/overpass/overpass';
import { explain, Problem } from '@/lib/problems';
import { useConnectivity } from '@/store/connectivity';
import { showToast } from '@/store/toast';
import { refreshAfterSearch } from '../after-search';
import { expireMaps, recheckSavedAreas } from './upkeep';

interface Downloads {
  /** Waiting for "Download", with where the map was before it drew back to show the outline. */
  proposal: (Proposal & { cameFrom: Camera }) | null;
  running: { areaId: string; stop: AbortController; ended: Promise<void> } | null;
  progress: Progress | null;
  /** What the last download did not get, and why. */
  failure: { areaId: string; cause: string; doubtedPieces: CellRange[] } | null;
  /** The area that the Map tab outlines and describes in full. */
  shownId: string | null;
  /** Areas whose reminder was put away until the next start. */
  dismissedIds: string[];
}

export const useDownloads = create<Downloads>(() => ({
  proposal: null,
  running: null,
  progress: null,
  failure: null,
  shownId: null,
  dismissedIds: [],
}));

function forgetPastOutage(): void {
  const wasOutage = useDownloads.getState().failure?.cause === CAUSES.connectionLost;
  if (wasOutage && !useConnectivity.getState().disconnected)
    useDownloads.setState({ failure: null });
}
useConnectivity.subscribe(forgetPastOutage);

const HOW_TO_ACCEPT = 'To accept the change, choose “Load it anyway” in Settings.';

const GO_ON_WITH_MOBILE_DATA = {
  title: 'Go on with mobile data?',
  message: 'You have left Wi-Fi, so the download has paused.',
  confirm: 'Go on',
  cancel: 'Not now',
};

/** The hiker may be on another screen by now, or may have put the phone down. */
async function announce(asked: SavedArea, cause: string): Promise<unknown> {
  const state = (await readAreaStates()).find(({ area }) => area.id === asked.id);
  if (!state) return ask({ title: 'The area was not saved', message: cause });
  const name = titleOfArea(state.area);
  if (!state.isReady) return ask({ title: `${name} is not ready`, message: cause });
  if (cause) return ask({ title: `${name} was not fully updated`, message: cause });
  if (await readIsEmpty(asked.range)) {
    return ask({ title: 'Only the map was saved', message: NOTHING_FOUND });
  }
  return showToast(`${name} is ready offline.`);
}

async function run(
  area: SavedArea,
  options: DownloadOptions,
  stop: AbortController,
): Promise<void> {
  const causes = new Set<string>();
  const doubtedPieces: CellRange[] = [];
  let interruption: 'offline' | 'mobileData' | undefined;
  const interrupt = (reason: typeof interruption): void => {
    if (!stop.signal.aborted) interruption = reason;
    stop.abort();
  };
  const watchers = [
    useConnectivity.subscribe(({ disconnected }) => disconnected && interrupt('offline')),
    watchChangeToMobileData(() => interrupt('mobileData')),
  ];
  // A locked phone stops the download. A browser may refuse to stay awake.
  const awake = activateKeepAwakeAsync(area.id).catch(() => undefined);
  await downloadArea(area, {
    ...options,
    overpass,
    signal: stop.signal,
    onProgress: (progress) => useDownloads.setState({ progress }),
    onPaths: refreshAfterSearch,
    onNoted: expireMaps,
    onFailure(cause, doubtedPiece) {
      causes.add(cause);
      if (doubtedPiece) doubtedPieces.push(doubtedPiece);
    },
  }).catch((error: unknown) => causes.add(explain(error)));
  awake.then(() => deactivateKeepAwake(area.id)).catch(() => undefined);
  watchers.forEach((stopWatching) => stopWatching());
  await recheckSavedAreas();

  const ofStop = interruption === 'offline' ? CAUSES.connectionLost : '';
  const cause = stop.signal.aborted ? ofStop : [...causes].join(' ');
  const failure = cause ? { areaId: area.id, cause, doubtedPieces } : null;
  useDownloads.setState({ running: null, progress: null, failure });
  forgetPastOutage();
  if (interruption === 'mobileData') {
    void ask(GO_ON_WITH_MOBILE_DATA).then((isWanted) => isWanted && launch(area, options));
  } else if (cause || !stop.signal.aborted) {
    // If the areas cannot be read, the sheet and Settings say so.
    announce(area, doubtedPieces.length > 0 ? `${cause} ${HOW_TO_ACCEPT}` : cause).catch(
      () => undefined,
    );
  }
}

function launch(area: SavedArea, options: DownloadOptions): void {
  if (useDownloads.getState().running) return;
  const stop = new AbortController();
  const running = { areaId: area.id, stop, ended: run(area, options, stop) };
  useDownloads.setState({ running, failure: null, dismissedIds: [] });
}

/** One download at a time, and only for a press. It goes on whichever screen is open. */
export function startDownload(area: SavedArea, options: DownloadOptions = {}): void {
  if (useConnectivity.getState().disconnected) throw new Problem(CAUSES.offline);
  launch(area, options);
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
