import { create } from 'zustand';
import { coverageOf } from '@/domain/geo/coverage';
import type { CellRange } from '@/domain/geo/grid';
import { fetchArea } from '@/lib/area-cache/fetch-area';
import { readSearchedAreas } from '@/lib/area-cache/searched-areas';
import { OVERPASS_URL } from '@/lib/build-settings';
import { demo } from '@/lib/demo/demo';
import { SearchFailure } from '@/lib/overpass/failure';
import { overpassAt } from '@/lib/overpass/request';
import { explain } from '@/lib/problems';
import { useConnectivity } from '@/store/connectivity';
import { reread } from '../query-client';

const REST_MS = 30_000;
const DOUBLE_TAP_MS = 400;

interface AreaSearch {
  running: AbortController | null;
  /** How the last press ended, when it did not end in new data. */
  outcome: { box: CellRange; cause: string } | { box: CellRange; searchedAt: number } | null;
  restSeconds: number;
}

export const useAreaSearch = create<AreaSearch>(() => ({
  running: null,
  outcome: null,
  restSeconds: 0,
}));

let startedAt = 0;

/** Counts down by the clock, since timers stop while the app is in the background. */
function restUntil(end: number): void {
  const left = Math.min(REST_MS, end - Date.now());
  useAreaSearch.setState({ restSeconds: Math.max(0, Math.ceil(left / 1000)) });
  if (left > 0) setTimeout(restUntil, 1000, Date.now() + left);
}

async function search(
  box: CellRange,
  refresh: boolean,
  signal: AbortSignal,
): Promise<AreaSearch['outcome']> {
  const { toFetch, oldest } = coverageOf(box, await readSearchedAreas(), Date.now());
  const range = refresh ? box : toFetch;
  if (!range) return { box, searchedAt: oldest! };
  if (useConnectivity.getState().disconnected) throw new SearchFailure('offline');
  await fetchArea(overpassAt(demo?.overpassUrl ?? OVERPASS_URL), range, signal);
  await reread('cache');
  return null;
}

/** The only path to Overpass. It runs one search at a time, and only for a press. */
export async function searchArea(box: CellRange, { refresh = false } = {}): Promise<void> {
  const state = useAreaSearch.getState();
  if (state.running || state.restSeconds > 0) return;
  startedAt = Date.now();
  const running = new AbortController();
  useAreaSearch.setState({ running, outcome: null });
  const outcome = await search(box, refresh, running.signal).catch((error: unknown) => {
    if (error instanceof SearchFailure && error.reason === 'rateLimited') {
      restUntil(Date.now() + REST_MS);
    }
    return { box, cause: explain(error) };
  });
  if (!running.signal.aborted) useAreaSearch.setState({ running: null, outcome });
}

/** "Cancel search" takes the place of "Search this area", where a double tap's second half lands. */
export function cancelSearch(): void {
  if (Date.now() - startedAt > DOUBLE_TAP_MS) dropSearch();
}

/** Stops a running search, and puts away the last one's message. */
export function dropSearch(): void {
  useAreaSearch.getState().running?.abort();
  useAreaSearch.setState({ running: null, outcome: null });
}
