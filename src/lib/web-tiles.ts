import { BASE_MAP_URL, TOP_ZOOM } from '@/domain/offline/mapbox-sources';
import { MAPBOX_TOKEN } from './build-settings';
import { demo } from './demo/demo';
import type { WebTiles } from './demo/types';

const fromMapbox = (url: string, format: string): WebTiles['base'] => ({
  tiles: `${url.replace('mapbox://', 'https://api.mapbox.com/v4/')}/{z}/{x}/{y}.${format}?access_token=${MAPBOX_TOKEN}`,
  maxzoom: TOP_ZOOM,
});

const MAPBOX: WebTiles = {
  base: fromMapbox(BASE_MAP_URL, 'vector.pbf'),
  // The phone's terrain tiles are served to Mapbox's own SDKs only.
  terrain: { ...fromMapbox('mapbox://mapbox.terrain-rgb', 'pngraw'), encoding: 'mapbox' },
  credit: '© Mapbox',
};

/** The tiles of a browser's map. With neither the demo nor a token, it has bare ground. */
export const webTiles = demo?.tiles ?? (MAPBOX_TOKEN ? MAPBOX : null);
