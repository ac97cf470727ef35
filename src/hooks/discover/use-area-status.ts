import { useMemo } from 'react';
import { isTooWideToSearch, searchBox, type MapView } from '@/domain/map/camera';
import { coverageOf, type Coverage } from '@/domain/geo/coverage';
import { overlaps } from '@/domain/geo/grid';
import { useConnectivity } from '@/store/connectivity';
import { takeMap } from '@/store/viewport';
import { useNow } from '../use-clock';
import { cancelSearch, dropSearch, searchArea, useAreaSearch } from './area-search';
import { useSearchedAreas } from './use-cache-window';

export interface AreaStatus {
  now: number;
  /** Null until the cache has been read. */
  coverage: Coverage | null;
  isTooWide: boolean;
  isOffline: boolean;
  isSearching: boolean;
  /** Seconds until the server may be asked again. */
  restSeconds: number;
  /** Why the last search failed, wherever it was. */
  failureCause: string | null;
  hasFailedHere: boolean;
  /** Set when the last press found the ground already covered. */
  alreadySearchedAt: number | null;
  search: () => void;
  refresh: () => void;
  cancel: () => void;
  dismiss: () => void;
}

/** What is known about the search box, and what can be done about it. */
export function useAreaStatus(view: MapView): AreaStatus {
  const now = useNow();
  const areas = useSearchedAreas();
  const { running, outcome, restSeconds } = useAreaSearch();
  const isOffline = useConnectivity(({ disconnected, tiles }) => disconnected || tiles.failing);
  const box = useMemo(() => searchBox(view), [view]);
  const coverage = useMemo(() => (areas ? coverageOf(box, areas, now) : null), [box, areas, now]);
  const start = (refresh: boolean): void => {
    takeMap();
    void searchArea(box, { refresh });
  };
  const here = outcome && overlaps(outcome.box, box) ? outcome : null;
  return {
    now,
    coverage,
    isTooWide: isTooWideToSearch(view),
    isOffline,
    isSearching: running !== null,
    restSeconds,
    failureCause: outcome && 'cause' in outcome ? outcome.cause : null,
    hasFailedHere: here !== null && 'cause' in here,
    alreadySearchedAt: here && 'searchedAt' in here && !coverage?.toFetch ? here.searchedAt : null,
    search: () => start(false),
    refresh: () => start(true),
    cancel: cancelSearch,
    dismiss: dropSearch,
  };
}
