import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Peak } from '@/domain/peaks/peaks';
import { positionKey } from '@/domain/geo/geo';
import type { WayUpOutline } from '@/domain/trails/ways-up/way-up';
import { learnBestWays, type BestWays } from '@/lib/ways-up/read-best-ways';

// The map and the list read first, and a further pan in this time drops the work unbegun.
const AFTER_PAN_MS = 350;
const NO_WAYS = new Map<string, WayUpOutline>();

export interface ListedWays {
  /** By the peak's key. Only peaks on closely searched ground have one. */
  ways: ReadonlyMap<string, WayUpOutline>;
  /** Until then, a peak without a way may yet get one. */
  isReady: boolean;
}

/** The best way up each listed peak. A peak is worked out once, until the cache changes. */
export function useBestWays(peaks: Peak[]): ListedWays {
  // The same whatever their order, which each position fix may change.
  const whichPeaks = useMemo(
    () => peaks.reduce((sum, peak) => (sum + positionKey(peak)) % 2 ** 52, peaks.length),
    [peaks],
  );
  const { data, isPlaceholderData, isPending } = useQuery({
    queryKey: ['cache', 'best-ways', whichPeaks],
    queryFn: async ({ client, signal }) => {
      await new Promise((resume) => setTimeout(resume, AFTER_PAN_MS));
      if (signal.aborted) return NO_WAYS;
      const known = await client.fetchQuery({
        queryKey: ['cache', 'best-ways'],
        queryFn: (): BestWays => new Map(),
      });
      await learnBestWays(peaks, known, signal);
      return new Map(
        peaks.flatMap((peak) => {
          const way = known.get(positionKey(peak));
          return way ? [[peak.key, way] as const] : [];
        }),
      );
    },
    placeholderData: keepPreviousData,
  });
  return { ways: data ?? NO_WAYS, isReady: !isPending && !isPlaceholderData };
}
