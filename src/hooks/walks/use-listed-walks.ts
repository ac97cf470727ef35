import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { positionKey } from '@/domain/geo/geo';
import type { Peak } from '@/domain/peaks/peaks';
import type { WalkFilter } from '@/domain/walks/filter';
import { subjectOf, type Walk } from '@/domain/walks/walk';
import { readBestWalks } from '@/lib/walks/read-best-walks';
import { useGatherHeights, useWithHeights } from './use-heights';

const NONE: Walk[] = [];

export interface ListedWalks {
  /** By the peak's key: its best walk within the grade limit, or else its best of all. */
  byPeak: ReadonlyMap<string, Walk>;
  /** Until then, a peak without a walk may yet get one. */
  isReady: boolean;
}

export function useListedWalks(peaks: Peak[], { grade, hours }: WalkFilter): ListedWalks {
  // The same whatever their order, which each position fix may change.
  const whichPeaks = useMemo(
    () => peaks.reduce((sum, peak) => (sum + positionKey(peak)) % 2 ** 52, peaks.length),
    [peaks],
  );
  const {
    data = NONE,
    isPlaceholderData,
    isPending,
  } = useQuery({
    queryKey: ['cache', 'best-walks', whichPeaks, grade],
    queryFn: ({ signal }) =>
      readBestWalks(
        peaks.map((peak) => subjectOf('peak', peak)),
        grade,
        signal,
      ),
    placeholderData: keepPreviousData,
    structuralSharing: false,
  });
  // It takes the map thousands of calls, so only a limit of hours asks for it.
  useGatherHeights(hours === null ? NONE : data, false);
  const { walks, isRead } = useWithHeights(data);
  return {
    byPeak: useMemo(() => new Map(walks.map((walk) => [walk.subject.key, walk])), [walks]),
    isReady: !isPending && !isPlaceholderData && isRead,
  };
}
