import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { keyOfWalk, type Walk } from '@/domain/walks/walk';
import { gatherHeights, onNewHeights, readWithHeights } from '@/lib/walks/heights';
import { useIsOffline } from '@/store/connectivity';
import { useTerrain } from '@/store/terrain';
import { reread } from '../query-client';

onNewHeights(() => void reread('cache', 'heights'));

// A list's walk has no names, and so no village to measure.
const idOf = (walk: Walk): string => `${keyOfWalk(walk)} ${walk.startLandmark?.name}`;

/** Some walks with the profiles that are known. `isRead` is false until those have been looked for. */
export function useWithHeights(walks: Walk[]): { walks: Walk[]; isRead: boolean } {
  const { data, isSuccess, isPlaceholderData } = useQuery({
    queryKey: ['cache', 'heights', useMemo(() => walks.map(idOf).join(), [walks])],
    queryFn: async () => new Map((await readWithHeights(walks)).map((walk) => [idOf(walk), walk])),
    enabled: walks.length > 0,
    // Rows that stay in a list keep their times while new ones are read.
    placeholderData: keepPreviousData,
    structuralSharing: false,
  });
  const measured = useMemo(
    () =>
      walks.map((walk) => {
        const { profile, startLandmark } = data?.get(idOf(walk)) ?? walk;
        return profile ? { ...walk, profile, startLandmark } : walk;
      }),
    [data, walks],
  );
  return { walks: measured, isRead: walks.length === 0 || (isSuccess && !isPlaceholderData) };
}

/**
 * Asks the map for the heights of some walks whenever it may know more. With `mayCorrect`, heights
 * that came from coarse terrain are replaced, unless tiles are missing now as well.
 */
export function useGatherHeights(walks: Walk[], mayCorrect: boolean): void {
  const { heightsAt, revision } = useTerrain();
  const corrects = !useIsOffline() && mayCorrect;
  useEffect(() => {
    // A cache that cannot be read is reported by the queries.
    if (heightsAt) gatherHeights(walks, heightsAt, corrects).catch(() => undefined);
  }, [walks, heightsAt, revision, corrects]);
}
