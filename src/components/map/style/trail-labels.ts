import type { SymbolLayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { TRAIL_NAME_ZOOM } from '@/domain/trails/labels';
import { groundColours } from '@/theme/ground';
import { palettes } from '@/theme/tokens';
import { byZoom, lettering, type Layer, type Look } from './layer';

const names = (
  { scheme, fonts }: Look,
  id: string,
  shape: string,
  layout: SymbolLayerSpecification['layout'],
): Layer => ({
  id,
  type: 'symbol',
  source: 'trail-labels',
  minzoom: TRAIL_NAME_ZOOM + (shape === 'Point' ? 1 : 0),
  filter: ['all', ['has', 'name'], ['==', ['geometry-type'], shape]],
  layout: {
    'text-field': ['get', 'name'],
    'text-font': fonts.plain,
    'text-size': byZoom(13, 10, 16, 12),
    ...layout,
  },
  paint: lettering(palettes[scheme].ink, groundColours[scheme].halo),
});

/** Names along trails, and refs on plates. Both give way to every marker and its label. */
export const trailLabels = (look: Look): Layer[] => [
  // For a trail too short or winding to carry its name.
  names(look, 'trail-captions', 'Point', {
    'text-variable-anchor': ['bottom', 'top', 'left', 'right'],
    'text-radial-offset': 0,
    'text-max-width': 7,
    'text-line-height': 1.1,
    'text-padding': 5,
  }),
  names(look, 'trail-names', 'LineString', {
    'symbol-placement': 'line',
    'symbol-spacing': 80,
    'text-offset': [0, -1],
    'text-max-angle': 40,
    'text-padding': 14,
    'text-pitch-alignment': 'viewport',
  }),
  {
    id: 'route-refs',
    type: 'symbol',
    source: 'trail-labels',
    filter: ['has', 'ref'],
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 90,
      'text-field': ['get', 'ref'],
      'text-font': look.fonts.strong,
      'text-size': 9,
      // A plate stands upright, so it can stand on any bend.
      'text-max-angle': 360,
      'text-rotation-alignment': 'viewport',
      'text-padding': byZoom(11, 8, 15, 30),
      'icon-image': `${look.scheme}-plate`,
      'icon-rotation-alignment': 'viewport',
      'icon-text-fit': 'both',
      'icon-text-fit-padding': [2, 5, 2, 5],
    },
    paint: { 'text-color': palettes[look.scheme].card },
  },
];
