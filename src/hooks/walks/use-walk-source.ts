import type { FeatureCollection } from 'geojson';
import { useEffect, useMemo } from 'react';
import type { Selection } from '@/domain/map/selection';
import { withWalk } from '@/domain/walks/day';
import { walkFeatures } from '@/domain/walks/features';
import { changeDay, useWalkingDay } from '@/store/followed-walk';
import { useGatherHeights, useWithHeights } from './use-heights';
import { useOfferedWalks } from './use-offered-walks';

/** The walks that the map draws. A followed one that has no profile yet gets it from that map. */
export function useWalkSource(selection: Selection | null): FeatureCollection {
  const followed = useWalkingDay((day) => day.followed);
  const lacking = useMemo(() => (followed && !followed.profile ? [followed] : []), [followed]);
  useGatherHeights(lacking, false);
  const [measured] = useWithHeights(lacking).walks;
  useEffect(() => {
    if (measured?.profile) changeDay((day) => withWalk(day, measured)).catch(() => undefined);
  }, [measured]);

  const { walks } = useOfferedWalks(selection);
  return useMemo(() => walkFeatures(walks, followed), [walks, followed]);
}
