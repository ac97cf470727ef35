import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { boundsOf } from '@/domain/geo/geo';
import type { Peak } from '@/domain/peaks/peaks';
import type { Profile } from '@/domain/trails/ways-up/profile';
import { keyOfWay, type WayUp } from '@/domain/trails/ways-up/way-up';
import { readWaysUp, type WaysUpAnswer } from '@/lib/ways-up/read-ways-up';
import { showBox } from '@/store/map-session';
import { useTerrain } from '@/store/terrain';
import { offerWays, useWaysDrawn } from '@/store/way-up';
import { useProfiles } from './use-profiles';

export interface OfferedWay {
  way: WayUp;
  /** Undefined until the kept heights have been read. */
  profile: Profile | null | undefined;
  isChosen: boolean;
  /** It was chosen earlier, and the cache no longer gives it. */
  isStale: boolean;
}

export const showWays = (ways: WayUp[]): void =>
  showBox(boundsOf(ways.flatMap(({ line }) => line)));

/** What a peak's card tells. While it is mounted the ways are drawn, and their heights gathered. */
export function useWaysUp(peak: Peak): { query: UseQueryResult<WaysUpAnswer>; rows: OfferedWay[] } {
  const { key, lat, lon, elevationM } = peak;
  const query = useQuery({
    queryKey: ['cache', 'ways-up', lat, lon],
    queryFn: ({ signal }) => readWaysUp({ lat, lon }, signal),
    structuralSharing: false,
  });
  const answer = query.data;
  const chosen = useWaysDrawn((drawn) =>
    drawn.chosen?.peak.key === key ? drawn.chosen.way : null,
  );
  const isChosen = (way: WayUp): boolean => chosen !== null && keyOfWay(way) === keyOfWay(chosen);
  const stale = answer && chosen && !answer.found?.ways.some(isChosen) ? chosen : null;
  const ways = useMemo(
    () => [...(stale ? [stale] : []), ...(answer?.found?.ways ?? [])],
    [stale, answer],
  );
  const profiles = useProfiles(ways, elevationM, true);

  useEffect(() => {
    offerWays(ways);
    return () => offerWays([]);
  }, [ways]);

  // The map knows heights only for ground in view.
  const hasMap = useTerrain(({ heightsAt }) => heightsAt !== null);
  const lacksHeights = hasMap && (profiles?.includes(null) ?? false);
  const bringIntoView = useEffectEvent(() => !chosen && showWays(ways));
  useEffect(() => {
    if (lacksHeights) bringIntoView();
  }, [lacksHeights, key]);

  const rows = ways.map((way, i) => ({
    way,
    profile: profiles?.[i],
    isChosen: isChosen(way),
    isStale: way === stale,
  }));
  return { query, rows };
}
