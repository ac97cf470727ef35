import type { LineLayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Expression, Layer } from './layer';
import type { MapSymbol } from './symbols';

type Features = Pick<LineLayerSpecification, 'source' | 'source-layer' | 'filter' | 'minzoom'>;

/** The layers that draw a symbol's fills, strokes and discs. `sized` can make widths follow the zoom. */
export const layersOf = (
  { fills = {}, strokes = {}, discs = {} }: Partial<MapSymbol>,
  features: Features,
  sized = (width: number): number | Expression => width,
): Layer[] => [
  ...Object.entries(fills).map(([id, { colour, opacity }]): Layer => ({
    id,
    type: 'fill',
    ...features,
    paint: { 'fill-color': colour, 'fill-opacity': opacity, 'fill-antialias': false },
  })),
  ...Object.entries(strokes).map(([id, { colour, width, opacity = 1, dashes, gap }]): Layer => ({
    id,
    type: 'line',
    ...features,
    // Round caps would close the gaps between dashes, and cross a double line at each joint.
    layout: { 'line-join': 'round', 'line-cap': dashes || gap ? 'butt' : 'round' },
    paint: {
      'line-color': colour,
      'line-opacity': opacity,
      'line-width': sized(width),
      ...(dashes && { 'line-dasharray': dashes }),
      ...(gap && { 'line-gap-width': sized(gap) }),
    },
  })),
  ...Object.entries(discs).map(([id, { radius, colour, edge, edgeWidth }]): Layer => ({
    id,
    type: 'circle',
    ...features,
    paint: {
      'circle-radius': radius,
      'circle-color': colour,
      'circle-stroke-color': edge,
      'circle-stroke-width': edgeWidth,
      'circle-pitch-scale': 'viewport',
    },
  })),
];
