import type {
  ExpressionSpecification,
  LayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { MapSources } from '@/domain/map/features';
import { palettes, type Scheme } from '@/theme/tokens';
import { trailLines } from '@/theme/trail-lines';

type WithoutSource<T> = T extends unknown ? Omit<T, 'source'> : never;
export type Layer = WithoutSource<LayerSpecification>;

/** One GeoJSON source and its layers. */
export interface Overlay {
  id: string;
  data: keyof MapSources;
  layers: Layer[];
}

const lineLayerId = (line: string): string => `trail-${line}`;

/** The layers that a tap is looked up in. */
export const TAPPABLE = {
  markers: ['peak-dots', 'saved-markers', 'chosen-marker'],
  labels: ['peak-labels', 'chosen-label'],
  trails: ['trail-casing', 'chosen-trail-glow'],
};

const byZoom = (...stops: number[]): ExpressionSpecification => [
  'interpolate',
  ['linear'],
  ['zoom'],
  ...stops,
];

const ROUND = { 'line-cap': 'round', 'line-join': 'round' } as const;

export function groundLayers(scheme: Scheme): { background: Layer; hillshade: Layer } {
  const colours = palettes[scheme];
  return {
    background: {
      id: 'ground',
      type: 'background',
      paint: { 'background-color': colours.land },
    },
    hillshade: {
      id: 'hillshade',
      type: 'hillshade',
      paint: {
        'hillshade-exaggeration': 0.42,
        'hillshade-shadow-color': colours.shade,
        'hillshade-accent-color': colours.shade,
        'hillshade-highlight-color': colours.sunlit,
      },
    },
  };
}

/** All that the app draws on the ground, bottom first, in the part of the style spec that both renderers know. */
export function overlays(scheme: Scheme, labelFont: string[]): Overlay[] {
  const colours = palettes[scheme];
  const isSaved: ExpressionSpecification = ['==', ['get', 'saved'], true];
  const marker: SymbolLayerSpecification['layout'] = {
    'icon-image': ['concat', `${scheme}-`, ['get', 'state']],
    'icon-size': ['case', isSaved, 1, 0.75],
    'icon-padding': 0,
    'symbol-sort-key': ['get', 'rank'],
  };
  const always = { 'icon-allow-overlap': true, 'icon-ignore-placement': true };
  // A label brings its own copy of the marker, so no other label can be placed on top of it.
  const label = (id: string, layout: SymbolLayerSpecification['layout']): Layer => ({
    id,
    type: 'symbol',
    filter: ['!=', ['concat', ['get', 'name'], ['get', 'height']], ''],
    layout: {
      ...marker,
      'text-field': ['format', ['get', 'name'], {}, ['get', 'height'], { 'font-scale': 0.88 }],
      'text-font': labelFont,
      'text-size': 12.5,
      'text-anchor': 'bottom',
      'text-offset': [0, -0.9],
      'text-max-width': 9,
      'text-line-height': 1.1,
      'text-padding': 7,
      ...layout,
    },
    paint: { 'text-color': colours.ink, 'text-halo-color': colours.card, 'text-halo-width': 2 },
  });
  const lines = (prefix: string, width: ExpressionSpecification): Layer[] =>
    Object.entries(trailLines).map(([line, { colour, dashes }]) => ({
      id: prefix + lineLayerId(line),
      type: 'line',
      filter: ['==', ['get', 'line'], line],
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': colours[colour],
        'line-width': width,
        ...(dashes && { 'line-dasharray': dashes }),
      },
    }));
  const stroke = (
    id: string,
    colour: string,
    width: number | ExpressionSpecification,
    opacity = 1,
  ): Layer => ({
    id,
    type: 'line',
    layout: ROUND,
    paint: { 'line-color': colour, 'line-width': width, 'line-opacity': opacity },
  });
  const disc = (
    id: string,
    radius: number,
    fill: string | ExpressionSpecification,
    [edge, edgeWidth]: [string, number],
  ): Layer => ({
    id,
    type: 'circle',
    paint: {
      'circle-radius': radius,
      'circle-color': fill,
      'circle-stroke-color': edge,
      'circle-stroke-width': edgeWidth,
      'circle-pitch-scale': 'viewport',
    },
  });

  return [
    {
      id: 'veil',
      data: 'veil',
      layers: [
        {
          id: 'veil',
          type: 'fill',
          paint: { 'fill-color': colours.veil, 'fill-opacity': 0.3, 'fill-antialias': false },
        },
      ],
    },
    {
      id: 'trails',
      data: 'trails',
      layers: [
        stroke('trail-casing', colours.card, byZoom(11, 4, 15, 6.5), 0.8),
        ...lines('', byZoom(11, 1.8, 15, 3)),
      ],
    },
    {
      id: 'chosen-trail',
      data: 'chosenTrail',
      layers: [
        stroke('chosen-trail-glow', colours.ink, 10),
        stroke('chosen-trail-casing', colours.card, 7),
        ...lines('chosen-', byZoom(11, 3.2, 15, 3.6)),
      ],
    },
    {
      id: 'route',
      data: 'route',
      layers: [stroke('route-casing', colours.card, 7), stroke('route', colours.action, 3.5)],
    },
    {
      id: 'peaks',
      data: 'peaks',
      layers: [
        // Every peak has a dot. Where there is room, its marker covers it.
        disc('peak-dots', 2, colours.peak, [colours.card, 0.8]),
        { id: 'peak-markers', type: 'symbol', filter: ['!', isSaved], layout: marker },
        { id: 'saved-markers', type: 'symbol', filter: isSaved, layout: { ...marker, ...always } },
      ],
    },
    // A source waits for its glyphs, which need the network. Labels have their own so that markers don't.
    { id: 'labels', data: 'peaks', layers: [label('peak-labels', {})] },
    {
      id: 'chosen-peak',
      data: 'chosenPeak',
      layers: [
        disc('chosen-ring', 16, colours.card, [colours.ink, 2.5]),
        { id: 'chosen-marker', type: 'symbol', layout: { ...marker, ...always, 'icon-size': 1 } },
      ],
    },
    {
      id: 'chosen-label',
      data: 'chosenPeak',
      layers: [
        label('chosen-label', {
          'icon-size': 1,
          'icon-padding': 6,
          'icon-allow-overlap': true,
          'text-allow-overlap': true,
          'text-size': 14,
          'text-offset': [0, -1.6],
        }),
      ],
    },
    {
      id: 'position',
      data: 'position',
      layers: [
        disc(
          'position',
          7,
          ['case', ['==', ['get', 'isOld'], true], colours.edge, colours.position],
          ['#FFFFFF', 3],
        ),
      ],
    },
  ];
}
