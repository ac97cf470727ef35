import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { keyOfWalk, type Walk } from '@/domain/walks/walk';
import { gatherHeights, onNewHeights, readWithHeights } from '@/lib/walks/heights';
import { useIsOffline } from '@/store/connectivity';
import { useTerrain } from '@/store/terrain';
import { reread } from '../query-client';

onNewHeights(() => void reread('cache', 'heights'));

/** Some walks with the profiles that are known. `isRead` is false until those have been looked for. */
export function useWithHeights(walks: Walk[]): { walks: Walk[]; isRead: boolean } {
  // A list's walk has no names, and so no village to measure.
  const keys = useMemo(
    () => walks.map((walk) => [keyOfWalk(walk), walk.startLandmark?.name]).join(),
    [walks],
  );
  const { data } = useQuery({
    queryKey: ['cache', 'heights', keys],
    queryFn: () => readWithHeights(walks),
    enabled: walks.length > 0,
    structuralSharing: false,
  });
  const measured = useMemo(
    () =>
      data?.map(({ profile, startLandmark }, i) =>
        profile ? { ...walks[i]!, profile, startLandmark } : walks[i]!,
      ),
    [data, walks],
  );
  return { walks: measured ?? walks, isRead: data !== undefined || walks.length === 0 };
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
