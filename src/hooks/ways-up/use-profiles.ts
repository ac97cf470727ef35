import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import type { Profile } from '@/domain/trails/ways-up/profile';
import { keyOfWay, type WayUp } from '@/domain/trails/ways-up/way-up';
import { readProfiles } from '@/lib/ways-up/heights';
import { useConnectivity } from '@/store/connectivity';
import { useTerrain } from '@/store/terrain';

/**
 * Each way's profile, null while a height is missing. The map is asked again whenever it may know
 * more: until all are known or, with `keepChecking`, for as long as this is mounted.
 */
export function useProfiles(
  ways: WayUp[],
  peakM: number | null,
  keepChecking: boolean,
): (Profile | null)[] | undefined {
  const { data, refetch } = useQuery({
    queryKey: ['cache', 'profiles', ways.map(keyOfWay), peakM],
    queryFn: () => {
      const { heightsAt } = useTerrain.getState();
      const { disconnected, tiles } = useConnectivity.getState();
      const mayCorrect = keepChecking && !disconnected && !tiles.failing;
      return readProfiles(ways, peakM, heightsAt && { heightsAt, mayCorrect });
    },
    enabled: ways.length > 0,
  });
  const revision = useTerrain((terrain) => terrain.revision);
  const askAgain = useEffectEvent(() => {
    if (data && (keepChecking || data.includes(null))) void refetch();
  });
  // The first answer counts as a change too, since the map may have moved on while it was read.
  const hasAnswer = data !== undefined;
  useEffect(() => askAgain(), [revision, hasAnswer]);
  return data;
}
