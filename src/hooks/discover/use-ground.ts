import { useMemo } from 'react';
import { coverageOf } from '@/domain/geo/coverage';
import type { Frame } from '@/domain/map/frame';
import type { Ground } from '@/domain/map/ground-words';
import { useOfflineCover } from '../offline/use-saved-areas';
import { useSearchedAreas } from '../use-searched-areas';

/** What is known of a frame's search box. Null until the cache has been read. */
export function useGround({ box, kind }: Frame, now: number): Ground | null {
  const { data: areas, isError } = useSearchedAreas();
  const isReadyOffline = useOfflineCover(box) === 'ready';
  return useMemo(
    () =>
      areas && !isError
        ? {
            searched: coverageOf(box, areas, now, 'wide'),
            closelySearched: coverageOf(box, areas, now, 'close'),
            kind,
            isReadyOffline,
          }
        : null,
    [box, kind, areas, isError, now, isReadyOffline],
  );
}
