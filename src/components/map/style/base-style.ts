import { palettes, type Scheme } from '@/theme/tokens';
import type { Layer } from './overlays';

/** Mapbox serves the glyphs, and does not have the app's fonts. */
export const MAPBOX_FONT = ['DIN Pro Medium', 'Arial Unicode MS Regular'];

export const TERRAIN_URL = 'mapbox://mapbox.mapbox-terrain-dem-v1';

/** A map's children appear only once its style's own sources have loaded, so this has none. */
export const BARE_STYLE = {
  version: 8,
  glyphs: 'mapbox://fonts/mapbox/{fontstack}/{range}.pbf',
  sources: {},
  layers: [
    { id: 'paper', type: 'background', paint: { 'background-color': palettes.light.ground } },
  ],
};

export interface TileLayers {
  id: string;
  url: string;
  layers: Layer[];
}

const ROADS = ['motorway', 'trunk', 'primary', 'secondary', 'tertiary', 'street', 'street_limited'];

/** The phone's base map: `land` lies under the hillshade, and `streets` over it. */
export function baseMap(scheme: Scheme): { land: TileLayers; streets: TileLayers } {
  const colours = palettes[scheme];
  return {
    land: {
      id: 'land',
      url: 'mapbox://mapbox.mapbox-terrain-v2',
      layers: [
        {
          id: 'woods',
          type: 'fill',
          'source-layer': 'landcover',
          filter: ['==', ['get', 'class'], 'wood'],
          paint: { 'fill-color': colours.wood, 'fill-opacity': 0.6, 'fill-antialias': false },
        },
        // Unlabelled, since their heights come in metres only.
        {
          id: 'contours',
          type: 'line',
          'source-layer': 'contour',
          paint: {
            'line-color': colours.contour,
            'line-opacity': scheme === 'dark' ? 0.25 : 0.8,
            'line-width': ['match', ['get', 'index'], [5, 10], 1, 0.5],
          },
        },
      ],
    },
    streets: {
      id: 'streets',
      url: 'mapbox://mapbox.mapbox-streets-v8',
      layers: [
        {
          id: 'lakes',
          type: 'fill',
          'source-layer': 'water',
          paint: { 'fill-color': colours.water },
        },
        {
          id: 'streams',
          type: 'line',
          'source-layer': 'waterway',
          paint: { 'line-color': colours.water, 'line-width': 1.2 },
        },
        {
          id: 'roads',
          type: 'line',
          'source-layer': 'road',
          filter: ['match', ['get', 'class'], ROADS, true, false],
          paint: {
            'line-color': colours.edge,
            'line-width': ['interpolate', ['linear'], ['zoom'], 8, 0.5, 15, 2.5],
          },
        },
        // Overpass brings only the named paths.
        {
          id: 'all-paths',
          type: 'line',
          'source-layer': 'road',
          filter: ['match', ['get', 'class'], ['path', 'track', 'service'], true, false],
          paint: { 'line-color': colours.muted, 'line-opacity': 0.5, 'line-dasharray': [3, 2] },
        },
        {
          id: 'towns',
          type: 'symbol',
          'source-layer': 'place_label',
          filter: ['==', ['get', 'class'], 'settlement'],
          layout: {
            'text-field': ['get', 'name'],
            'text-font': MAPBOX_FONT,
            'text-size': 11,
            'text-transform': 'uppercase',
            'text-letter-spacing': 0.08,
            'text-padding': 12,
            'symbol-sort-key': ['get', 'symbolrank'],
          },
          paint: {
            'text-color': colours.muted,
            'text-halo-color': colours.ground,
            'text-halo-width': 1.2,
          },
        },
      ],
    },
  };
}
