import { useMemo } from 'react';
import { coverageOf } from '@/domain/geo/coverage';
import { holdsRange } from '@/domain/geo/grid';
import type { Frame } from '@/domain/map/frame';
import { allInSight, type Ground } from '@/domain/map/ground-words';
import { offlineCoverOf } from '@/domain/offline/saved-area';
import { useIsEmpty, useRangeInSight, useSavedAreas } from '../offline/use-saved-areas';
import { useSearchedAreas } from '../use-searched-areas';

/** What is known of the part of the map that is in sight. Null until the cache has been read. */
export function useGround({ kind, view }: Frame, now: number): Ground | null {
  const { data: areas, isError } = useSearchedAreas();
  const { states } = useSavedAreas();
  const range = useRangeInSight();
  const isEmpty = useIsEmpty(states?.find(({ area }) => holdsRange(area.range, range))?.area.range);
  return useMemo(
    () =>
      areas && !isError
        ? {
            searched: coverageOf(range, areas, now, 'wide'),
            closelySearched: coverageOf(range, areas, now, 'close'),
            kind,
            readyOffline: offlineCoverOf(allInSight(view), states ?? []),
            lacksFarEdges: coverageOf(allInSight(view), areas, now, 'close').extent !== 'whole',
            isEmpty,
          }
        : null,
    [range, view, kind, areas, isError, now, states, isEmpty],
  );
}
