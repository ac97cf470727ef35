import type Mapbox from '@rnmapbox/maps';
import { LEAST_TERRAIN_ZOOM } from '@/domain/walks/profile';
import type { HeightsAt } from '@/lib/walks/heights';

/** Mapbox answers for ground in view, at the detail of its zoom. Both systems reject where it has none. */
export const heightsOn =
  (map: Mapbox.MapView): HeightsAt =>
  async (places) => {
    const zoom = await map.getZoom().catch(() => 0);
    if (zoom < LEAST_TERRAIN_ZOOM) return places.map(() => null);
    return Promise.all(
      places.map(({ lon, lat }) => map.queryTerrainElevation([lon, lat]).catch(() => null)),
    );
  };
