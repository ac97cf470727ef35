import { TRAIL_NAME_ZOOM } from '@/domain/trails/labels';
import { groundColours } from '@/theme/ground';
import { palettes } from '@/theme/tokens';
import { byZoom, lettering, type Layer, type Look } from './layer';

/** Names along trails, and refs on plates. Both give way to every marker and its label. */
export const trailLabels = ({ scheme, fonts }: Look): Layer[] => [
  {
    id: 'trail-names',
    type: 'symbol',
    source: 'trail-labels',
    minzoom: TRAIL_NAME_ZOOM,
    filter: ['has', 'name'],
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 80,
      'text-field': ['get', 'name'],
      'text-font': fonts.plain,
      'text-size': byZoom(12, 10, 15, 11.5),
      'text-offset': [0, -1],
      'text-max-angle': 55,
      'text-pitch-alignment': 'viewport',
    },
    paint: lettering(palettes[scheme].ink, groundColours[scheme].halo),
  },
  {
    id: 'route-refs',
    type: 'symbol',
    source: 'trail-labels',
    filter: ['has', 'ref'],
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 90,
      'text-field': ['get', 'ref'],
      'text-font': fonts.strong,
      'text-size': 9,
      // A plate stands upright, so it can stand on any bend.
      'text-max-angle': 360,
      'text-rotation-alignment': 'viewport',
      'text-padding': byZoom(11, 8, 15, 30),
      'icon-image': `${scheme}-plate`,
      'icon-rotation-alignment': 'viewport',
      'icon-text-fit': 'both',
      'icon-text-fit-padding': [2, 5, 2, 5],
    },
    paint: { 'text-color': palettes[scheme].card },
  },
];
