import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { boxOf } from '@/domain/geo/grid';
import type { CacheWindow } from '@/domain/map/windows';
import { peaksInBox } from '@/domain/peaks/pairing';
import type { Peak } from '@/domain/peaks/peaks';
import { readPeaks } from '@/lib/area-cache/read-peaks';
import { useSavedSummits } from '../journal/use-summits';

export const NOTHING: never[] = [];

export interface Read<T> {
  /** While a window is being read, this is the last one's. */
  data: T | undefined;
  /** Until then, having nothing does not mean that there is nothing. */
  isRead: boolean;
}

/** Reads a window on the cache. With no window there is nothing to read. */
export function useWindow<Window, T>(
  what: string,
  window: Window | null | undefined | false,
  read: (window: Window, signal: AbortSignal) => Promise<T>,
): Read<T> {
  const { data, isSuccess, isPlaceholderData, isFetching } = useQuery({
    queryKey: ['cache', what, window],
    queryFn: window ? ({ signal }) => read(window, signal) : skipToken,
    placeholderData: keepPreviousData,
    // Comparing two windows would cost more than it saves.
    structuralSharing: false,
    // A window can hold megabytes, and one that was panned away from is seldom asked for again.
    gcTime: 0,
    meta: { isForTheView: true },
  });
  if (!window) return { data: undefined, isRead: true };
  return { data, isRead: isSuccess && !isPlaceholderData && !isFetching };
}

export function usePeaksIn(window: CacheWindow | undefined): Read<Peak[]> & { data: Peak[] } {
  const cached = useWindow('peaks', window, readPeaks);
  const saved = useSavedSummits();
  const data = useMemo(
    () =>
      window ? peaksInBox(boxOf(window), cached.data ?? NOTHING, saved.data ?? NOTHING) : NOTHING,
    [window, cached.data, saved.data],
  );
  return { data, isRead: cached.isRead && saved.isSuccess };
}
