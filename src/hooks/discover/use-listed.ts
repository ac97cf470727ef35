import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { LatLon } from '@/domain/geo/geo';
import { nameQuery } from '@/domain/names/name-search';
import {
  listPeaks,
  listTrails,
  originFor,
  type Origin,
  type PeakListing,
} from '@/domain/map/nearby';
import type { Peak } from '@/domain/peaks/peaks';
import type { Trail } from '@/domain/trails/trails';
import { findPeaks, findTrails, type Matches } from '@/lib/area-cache/find-by-name';
import type { ListFrame } from '@/store/viewport';
import { useSavedSummits } from '../journal/use-summits';
import {
  KEEP_SHOWING,
  NOTHING,
  useIsReadingWindows,
  usePeaksIn,
  useTrailsIn,
} from './use-cache-window';

export interface Listed {
  origin: Origin;
  /** The rows are matches for a name, from anywhere on earth. */
  isByName: boolean;
  /** Until then, having no rows does not mean that there are none. */
  isReady: boolean;
  peaks: Matches<Peak>;
  trails: Matches<Trail>;
  /** The search box has peaks, whatever the filter. */
  hasPeaks: boolean;
}

const NO_MATCHES = { items: NOTHING, hasMore: false };
const EVERY_PEAK: PeakListing = { order: 'nearest', unclimbedOnly: false };

/** The sheet's rows: what is in the search box or, once a name is typed, what matches it. */
export function useListed(
  frame: ListFrame,
  user: LatLon | null,
  text: string,
  listing: PeakListing,
): Listed {
  const origin = useMemo(() => originFor(frame.view, user), [frame.view, user]);
  const inWindow = usePeaksIn(frame.peaks);
  const joined = useTrailsIn(frame.trails);
  const isReading = useIsReadingWindows();
  const peaks = useMemo(
    () => listPeaks(inWindow, frame.listed, origin, listing),
    [inWindow, frame.listed, origin, listing],
  );
  const trails = useMemo(
    () => listTrails(joined, frame.listed, origin),
    [joined, frame.listed, origin],
  );

  const { data: saved = NOTHING, dataUpdatedAt: savedAt } = useSavedSummits();
  const query = nameQuery(text);
  const { data: found } = useQuery({
    queryKey: ['cache', 'names', query, origin, savedAt],
    queryFn: query
      ? async ({ signal }) => {
          const foundPeaks = await findPeaks(query, origin, saved);
          // The next letter has been typed: its search should not queue behind this one.
          if (signal.aborted) return null;
          return { peaks: foundPeaks, trails: await findTrails(query, origin) };
        }
      : skipToken,
    ...KEEP_SHOWING,
  });

  const hasPeaks =
    peaks.length > 0 || listPeaks(inWindow, frame.listed, origin, EVERY_PEAK).length > 0;
  if (text.trim() !== '') {
    const matches = (query && found) || { peaks: NO_MATCHES, trails: NO_MATCHES };
    return { origin, isByName: true, isReady: !query || Boolean(found), hasPeaks, ...matches };
  }
  return {
    origin,
    isByName: false,
    isReady: !isReading,
    hasPeaks,
    peaks: { items: peaks, hasMore: false },
    trails: { items: trails, hasMore: false },
  };
}
