import { useMemo } from 'react';
import type { Frame } from '@/domain/map/frame';
import { distanceToRangesM, unsearchedAround } from '@/domain/map/nearby';
import type { SheetTab } from '@/domain/map/rows';
import { useSearchedAreas } from '../use-searched-areas';

/** How far from its origin a list can be trusted to lack nothing. */
export function useSearchedEdgeM({ anchor, origin }: Frame, tab: SheetTab): number {
  const { data: areas } = useSearchedAreas();
  const gaps = useMemo(() => {
    // Shelters and water come with the same searches as gates and fords.
    const counted = areas?.filter((area) => tab !== 'places' || area.hasObstacles);
    return counted ? unsearchedAround(anchor, counted) : [];
  }, [anchor, areas, tab]);
  return distanceToRangesM(origin, gaps);
}
