import { create, useStore } from 'zustand';
import { coverageOf, searchKindFor, type SearchKind } from '@/domain/geo/coverage';
import { overlaps, type CellRange } from '@/domain/geo/grid';
import { DoubtedReply } from '@/lib/area-cache/check-reply';
import { fetchArea } from '@/lib/area-cache/fetch-area';
import { readSearchedAreas } from '@/lib/area-cache/searched-areas';
import { SearchFailure } from '@/lib/overpass/failure';
import { overpass } from '@/lib/overpass/overpass';
import { overpassRest } from '@/lib/overpass/rate-limit';
import { explain } from '@/lib/problems';
import { useConnectivity } from '@/store/connectivity';
import { dispatch } from '@/store/map-session';
import { refreshAfterSearch } from '../after-search';

interface SearchOptions {
  kind: SearchKind;
  refresh?: boolean;
  acceptsLoss?: boolean;
}

export interface FailedSearch {
  box: CellRange;
  cause: string;
  /** A close search was too big or slow, where the wide one may do. */
  offersWide: boolean;
  /** Where the reply was doubted, the search that takes it all the same. */
  toAccept: SearchOptions | null;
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
  { kind, refresh, acceptsLoss }: SearchOptions,
  signal: AbortSignal,
): Promise<void> {
  const range = refresh
    ? box
    : coverageOf(box, await readSearchedAreas(), Date.now(), kind).toFetch;
  if (!range) return;
  if (useConnectivity.getState().disconnected) throw new SearchFailure('offline');
  await fetchArea(overpass, range, kind, signal, { acceptsLoss });
  await refreshAfterSearch();
}

/** Runs one search at a time, and only for a press. */
export async function searchArea(
  box: CellRange,
  { kind = searchKindFor(box), ...options }: Partial<SearchOptions> = {},
): Promise<void> {
  if (useAreaSearch.getState().running || overpassRest.getState().seconds > 0) return;
  dispatch({ type: 'stayed' });
  const stop = new AbortController();
  useAreaSearch.setState({ running: { box, stop }, failure: null });
  const failure = await search(box, { ...options, kind }, stop.signal).then(
    () => null,
    (error: unknown): FailedSearch => ({
      box,
      cause: explain(error),
      offersWide: kind === 'close' && error instanceof SearchFailure && error.isTooHeavy,
      toAccept: error instanceof DoubtedReply ? { ...options, kind, acceptsLoss: true } : null,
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
