import type { ReactNode } from 'react';
import { leavesSearchedGround } from '@/domain/geo/coverage';
import type { LatLon } from '@/domain/geo/geo';
import { cellsNear } from '@/domain/geo/grid';
import { PASSES_WITHIN_M } from '@/domain/map/nearby';
import { trailRow } from '@/domain/map/rows';
import { useSearchedAreas } from '@/hooks/use-searched-areas';
import { useTrailsPassing } from '@/hooks/discover/use-selection';
import { NearbySection } from './NearbySection';

export function TrailsNearby({ place }: { place: LatLon }): ReactNode {
  const { data: areas = [] } = useSearchedAreas();
  const cells = cellsNear(place, PASSES_WITHIN_M);
  const whenNone = leavesSearchedGround(cells, areas, 'wide')
    ? 'This area is not searched yet, so its trails are unknown'
    : leavesSearchedGround(cells, areas, 'close')
      ? 'No named trail nearby; unnamed paths may exist'
      : 'No named trail or marked route nearby';
  return (
    <NearbySection
      title="Trails nearby"
      found={useTrailsPassing(place)}
      toRow={trailRow}
      whenNone={whenNone}
    />
  );
}
