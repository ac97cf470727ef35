import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { positionKey } from '@/domain/geo/geo';
import type { Peak } from '@/domain/peaks/peaks';
import type { WalkFilter } from '@/domain/walks/filter';
import { subjectOf, type Subject, type Walk } from '@/domain/walks/walk';
import { readBestWalks } from '@/lib/walks/read-best-walks';
import { afterTheViewIsRead, queryClient } from '../query-client';
import { useGatherHeights, useWithHeights } from './use-heights';

const NONE: Walk[] = [];

export interface ListedWalks {
  /** By the peak's key: its best walk within the grade limit, or else its best of all. */
  byPeak: ReadonlyMap<string, Walk>;
  /** Until then, a peak without a walk may yet get one. */
  isReady: boolean;
}

interface BestWalks {
  peaks: Peak[];
  walks: Walk[];
}

/** Peaks that the last answer covers are not worked out again, unless the cache has changed since. */
async function findBestWalks(
  peaks: Peak[],
  grade: WalkFilter['grade'],
  signal: AbortSignal,
): Promise<BestWalks> {
  await afterTheViewIsRead();
  const last = queryClient
    .getQueriesData<BestWalks>({ queryKey: ['cache', 'best-walks', grade], stale: false })
    .pop()?.[1];
  const idOf = (peak: Peak | Subject): string => `${peak.key} ${positionKey(peak)}`;
  const [known, wanted] = [new Set(last?.peaks.map(idOf)), new Set(peaks.map(idOf))];
  const fresh = peaks
    .filter((peak) => !known.has(idOf(peak)))
    .map((peak) => subjectOf('peak', peak));
  const kept = last?.walks.filter(({ subject }) => wanted.has(idOf(subject))) ?? [];
  return { peaks, walks: [...kept, ...(await readBestWalks(fresh, grade, signal))] };
}

export function useListedWalks(peaks: Peak[], { grade, hours }: WalkFilter): ListedWalks {
  // The same whatever their order, which each position fix may change.
  const whichPeaks = useMemo(
    () => peaks.reduce((sum, peak) => (sum + positionKey(peak)) % 2 ** 52, peaks.length),
    [peaks],
  );
  const {
    data: found,
    isPlaceholderData,
    isPending,
  } = useQuery({
    queryKey: ['cache', 'best-walks', grade, whichPeaks],
    queryFn: ({ signal }) => findBestWalks(peaks, grade, signal),
    placeholderData: keepPreviousData,
    structuralSharing: false,
  });
  const data = found?.walks ?? NONE;
  // It takes the map thousands of calls, so only a limit of hours asks for it.
  useGatherHeights(hours === null ? NONE : data, false);
  const { walks, isRead } = useWithHeights(data);
  return {
    byPeak: useMemo(() => new Map(walks.map((walk) => [walk.subject.key, walk])), [walks]),
    isReady: !isPending && !isPlaceholderData && isRead,
  };
}
