// The phone's map and its offline packs must name the very same sources. docs/offline.md says why these.

/** The one vector source of Mapbox's Outdoors style, whose style pack holds its TileJSON and fonts. */
export const BASE_MAP_URL =
  'mapbox://mapbox.mapbox-streets-v8,mapbox.mapbox-terrain-v2,mapbox.mapbox-bathymetry-v2';

export const TERRAIN_URL = 'mapbox://mapbox.mapbox-terrain-dem-v1';

/** Closer than this, the map enlarges the tiles of this zoom. */
export const TOP_ZOOM = 14;
