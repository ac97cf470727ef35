import { keepPreviousData, skipToken, useIsFetching, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { CacheWindow } from '@/domain/map/windows';
import type { SearchedArea } from '@/domain/geo/coverage';
import { boxOf } from '@/domain/geo/grid';
import { peaksInBox, type Peak } from '@/domain/peaks/peaks';
import type { Trail } from '@/domain/trails/trails';
import { readPeaks } from '@/lib/area-cache/read-peaks';
import { readTrails } from '@/lib/area-cache/read-ways';
import { readSearchedAreas } from '@/lib/area-cache/searched-areas';
import { useSavedSummits } from '../journal/use-summits';

export const NOTHING: never[] = [];

// The last window stays on screen while the next is read. Comparing the two would cost more than it saves.
export const KEEP_SHOWING = {
  placeholderData: keepPreviousData,
  structuralSharing: false,
} as const;

export function usePeaksIn(window: CacheWindow | null | undefined): Peak[] {
  const { data: cached = NOTHING } = useQuery({
    queryKey: ['cache', 'peaks', window],
    queryFn: window ? () => readPeaks(window) : skipToken,
    ...KEEP_SHOWING,
  });
  const { data: saved = NOTHING } = useSavedSummits();
  return useMemo(
    () => (window ? peaksInBox(boxOf(window), cached, saved) : NOTHING),
    [window, cached, saved],
  );
}

export function useTrailsIn(window: CacheWindow | null | undefined): Trail[] {
  const { data } = useQuery({
    queryKey: ['cache', 'trails', window],
    queryFn: window ? () => readTrails(window) : skipToken,
    ...KEEP_SHOWING,
  });
  return (window && data) || NOTHING;
}

export const useIsReadingWindows = (): boolean =>
  useIsFetching({ queryKey: ['cache', 'peaks'] }) +
    useIsFetching({ queryKey: ['cache', 'trails'] }) >
  0;

const searchedAreas = { queryKey: ['cache', 'areas'], queryFn: readSearchedAreas };

export const useSearchedAreas = (): SearchedArea[] | undefined => useQuery(searchedAreas).data;

/** Why the journal or the cache cannot be read, if so. */
export function useStorageError(): Error | null {
  const cacheError = useQuery(searchedAreas).error;
  return useSavedSummits().error ?? cacheError;
}
