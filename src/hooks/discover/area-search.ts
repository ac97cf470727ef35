import { create, useStore } from 'zustand';
import { coverageOf, searchKindFor, type SearchKind } from '@/domain/geo/coverage';
import { overlaps, type CellRange } from '@/domain/geo/grid';
import { fetchArea } from '@/lib/area-cache/fetch-area';
import { readSearchedAreas } from '@/lib/area-cache/searched-areas';
import { SearchFailure } from '@/lib/overpass/failure';
import { overpass } from '@/lib/overpass/overpass';
import { overpassRest } from '@/lib/overpass/rate-limit';
import { explain } from '@/lib/problems';
import { useConnectivity } from '@/store/connectivity';
import { dispatch } from '@/store/map-session';
import { refreshAfterSearch } from '../after-search';

export interface FailedSearch {
  box: CellRange;
  cause: string;
  /** A close search was too big or slow, where the wide one may do. */
  offersWide: boolean;
  /** It is over as soon as there is a connection again. */
  isOutage: boolean;
}

interface AreaSearch {
  running: { box: CellRange; stop: AbortController } | null;
  failure: FailedSearch | null;
}

export const useAreaSearch = create<AreaSearch>(() => ({ running: null, failure: null }));

useConnectivity.subscribe(({ disconnected }, before) => {
  const { failure } = useAreaSearch.getState();
  if (before.disconnected && !disconnected && failure?.isOutage) dismissFailure();
});

/** Seconds until the server may be asked again. */
export const useRestSeconds = (): number => useStore(overpassRest, (rest) => rest.seconds);

/** A failure belongs to its ground, and does not follow the user to other ground. */
export const useFailureAt = (box: CellRange): FailedSearch | null =>
  useAreaSearch(({ failure }) => (failure && overlaps(failure.box, box) ? failure : null));

async function search(
  box: CellRange,
  kind: SearchKind,
  refresh: boolean,
  signal: AbortSignal,
): Promise<void> {
  const range = refresh
    ? box
    : coverageOf(box, await readSearchedAreas(), Date.now(), kind).toFetch;
  if (!range) return;
  if (useConnectivity.getState().disconnected) throw new SearchFailure('offline');
  await fetchArea(overpass, range, kind, signal);
  await refreshAfterSearch();
}

/** Runs one search at a time, and only for a press. */
export async function searchArea(
  box: CellRange,
  { kind = searchKindFor(box), refresh = false }: { kind?: SearchKind; refresh?: boolean } = {},
): Promise<void> {
  if (useAreaSearch.getState().running || overpassRest.getState().seconds > 0) return;
  dispatch({ type: 'stayed' });
  const stop = new AbortController();
  useAreaSearch.setState({ running: { box, stop }, failure: null });
  const failure = await search(box, kind, refresh, stop.signal).then(
    () => null,
    (error: unknown): FailedSearch => ({
      box,
      cause: explain(error),
      offersWide: kind === 'close' && error instanceof SearchFailure && error.isTooHeavy,
      isOutage: useConnectivity.getState().disconnected,
    }),
  );
  if (!stop.signal.aborted) useAreaSearch.setState({ running: null, failure });
}

export const dismissFailure = (): void => useAreaSearch.setState({ failure: null });

/** Stops a running search, and puts away the last one's message. */
export function dropSearch(): void {
  useAreaSearch.getState().running?.stop.abort();
  useAreaSearch.setState({ running: null, failure: null });
}
