import { LngLat, type Map as MapLibre } from 'maplibre-gl';
import { LEAST_TERRAIN_ZOOM } from '@/domain/walks/profile';
import type { HeightsAt } from '@/lib/walks/heights';

// Past the terrain's own top zoom, so that the finest loaded tile answers.
const FINEST_ZOOM = 16;

/**
 * `queryTerrainElevation` gives 0 where no tile is loaded, and falls back on any coarse one in
 * silence. So this takes its steps, and looks at the tile that would answer.
 */
export const heightsOn =
  (map: MapLibre): HeightsAt =>
  async (places) =>
    places.map(({ lon, lat }) => {
      const terrain = map.terrain as MapLibre['terrain'] | null;
      if (!terrain) return null;
      const place = new LngLat(lon, lat);
      const { tileID } = terrain._getOverscaledTileIDFromLngLatZoom(place, FINEST_ZOOM);
      const tile = terrain.tileManager.getSourceTile(tileID, true);
      const isFine = tile?.dem && tile.tileID.canonical.z >= LEAST_TERRAIN_ZOOM;
      return isFine ? terrain.getElevationForLngLatZoom(place, FINEST_ZOOM) : null;
    });
