import type {
  CircleLayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { groundColours } from '@/theme/ground';
import { placeShapes } from '@/theme/marker-shapes';
import { palettes } from '@/theme/tokens';
import { villageLettering } from './base-labels';
import { isAmong, isTrue, lettering, type Expression, type Layer, type Look } from './layer';

type Layout = SymbolLayerSpecification['layout'];

const ALWAYS: Layout = { 'icon-allow-overlap': true, 'icon-ignore-placement': true };
const IS_SAVED = isTrue('saved');
const HAS_SIGN = isAmong('kind', ...Object.keys(placeShapes));

const byStature = (major: number, usual: number, minor: number): Expression => [
  'match',
  ['get', 'stature'],
  'major',
  major,
  'minor',
  minor,
  usual,
];

const disc = (
  id: string,
  source: string,
  radius: number | Expression,
  fill: string | Expression,
  [edge, edgeWidth]: [string, number],
): CircleLayerSpecification => ({
  id,
  type: 'circle',
  source,
  paint: {
    'circle-radius': radius,
    'circle-color': fill,
    'circle-stroke-color': edge,
    'circle-stroke-width': edgeWidth,
    'circle-pitch-scale': 'viewport',
  },
});

const symbol = (
  id: string,
  source: string,
  filter: Expression,
  layout: Layout,
): SymbolLayerSpecification => ({
  id,
  type: 'symbol',
  source,
  filter,
  layout,
});

const placeSign = ({ scheme }: Look): Layout => ({
  'icon-image': ['case', HAS_SIGN, ['concat', `${scheme}-`, ['get', 'kind']], ''],
  'icon-padding': 3,
  'symbol-sort-key': ['match', ['get', 'kind'], 'hut', 0, 'pass', 1, 2],
});

const peakSign = ({ scheme }: Look): Layout => ({
  'icon-image': ['concat', `${scheme}-`, ['get', 'state']],
  'icon-size': ['case', IS_SAVED, 1, byStature(0.95, 0.68, 0.48)],
  'icon-padding': 0,
  'symbol-sort-key': ['get', 'rank'],
});

// A label brings its own copy of the marker, so no other label can be placed on top of it.
function placeLabel(
  look: Look,
  id: string,
  source: string,
  filter: Expression,
  layout?: Layout,
): Layer {
  return {
    ...symbol(id, source, filter, {
      ...placeSign(look),
      'text-field': ['get', 'name'],
      'text-font': look.fonts.slanted,
      'text-size': 11,
      'text-anchor': 'top',
      'text-offset': [0, 1],
      'text-max-width': 8,
      'text-line-height': 1.1,
      'text-padding': 6,
      ...layout,
    }),
    paint: lettering(palettes[look.scheme].muted, groundColours[look.scheme].halo),
  };
}

function peakLabel(
  look: Look,
  id: string,
  source: string,
  filter: Expression,
  layout?: Layout,
): Layer {
  const hasWords: Expression = ['!=', ['concat', ['get', 'name'], ['get', 'height']], ''];
  return {
    ...symbol(id, source, ['all', hasWords, filter], {
      ...peakSign(look),
      'text-field': [
        'format',
        ['get', 'name'],
        {},
        ['get', 'height'],
        { 'font-scale': 0.86, 'text-font': ['literal', look.fonts.plain] },
      ],
      'text-font': look.fonts.plain,
      'text-size': byStature(13.5, 12, 10.5),
      'text-anchor': 'bottom',
      'text-offset': [0, -0.85],
      'text-max-width': 9,
      'text-line-height': 1.1,
      'text-padding': 7,
      ...layout,
    }),
    paint: lettering(palettes[look.scheme].ink, groundColours[look.scheme].halo, 1.8),
  };
}

function places(look: Look): Layer[] {
  // Car parks are many and matter only from close by.
  const fromZoom = (hutsAndPasses: number, others: number): Expression => [
    'all',
    HAS_SIGN,
    ['>=', ['zoom'], ['case', isAmong('kind', 'hut', 'pass'), hutsAndPasses, others]],
  ];
  return [
    symbol('place-markers', 'places', fromZoom(11, 12), placeSign(look)),
    placeLabel(look, 'place-labels', 'place-labels', fromZoom(12, 14)),
    {
      id: 'village-labels',
      type: 'symbol',
      source: 'place-labels',
      minzoom: 12,
      filter: isAmong('kind', 'village'),
      ...villageLettering(look),
    },
  ];
}

function peaks(look: Look): Layer[] {
  const { peak, card } = palettes[look.scheme];
  const leads: Expression = ['any', IS_SAVED, isAmong('stature', 'major')];
  const isWorthNaming: Expression = [
    'any',
    ['!', isAmong('stature', 'minor')],
    ['>=', ['zoom'], 13],
  ];
  return [
    // Every peak has a dot. Where there is room, its marker covers it.
    disc('peak-dots', 'peaks', 1.8, peak, [card, 0.8]),
    symbol('peak-markers', 'peaks', ['!', IS_SAVED], peakSign(look)),
    symbol('saved-markers', 'peaks', IS_SAVED, { ...peakSign(look), ...ALWAYS }),
    peakLabel(look, 'peak-labels', 'labels', ['any', leads, isWorthNaming], {
      'text-font': ['case', leads, ['literal', look.fonts.strong], ['literal', look.fonts.plain]],
    }),
  ];
}

function chosen(look: Look): Layer[] {
  const { ink, card } = palettes[look.scheme];
  const any: Expression = ['has', 'key'];
  const onTop: Layout = {
    'icon-padding': 8,
    'icon-allow-overlap': true,
    'text-allow-overlap': true,
  };
  return [
    {
      ...disc('way-up-start', 'way-up', ['case', ['==', ['get', 'chosen'], false], 3, 5.5], card, [
        ink,
        3,
      ]),
      filter: ['==', ['geometry-type'], 'Point'],
    },
    disc('chosen-place-ring', 'chosen-place', ['case', HAS_SIGN, 15, 5], card, [ink, 2.5]),
    symbol('chosen-place-marker', 'chosen-place', HAS_SIGN, { ...placeSign(look), ...ALWAYS }),
    placeLabel(look, 'chosen-place-label', 'chosen-place-label', any, {
      ...onTop,
      'text-font': look.fonts.strong,
      'text-size': 13,
      'text-offset': [0, 1.6],
    }),
    disc('chosen-ring', 'chosen-peak', 16, card, [ink, 2.5]),
    symbol('chosen-marker', 'chosen-peak', any, { ...peakSign(look), ...ALWAYS, 'icon-size': 1 }),
    peakLabel(look, 'chosen-label', 'chosen-label', any, {
      ...onTop,
      'icon-size': 1,
      'text-font': look.fonts.strong,
      'text-size': 14,
      'text-offset': [0, -1.6],
    }),
  ];
}

function position({ scheme }: Look): Layer[] {
  const colours = palettes[scheme];
  return [
    symbol('heading', 'position', ['==', ['typeof', ['get', 'heading']], 'number'], {
      ...ALWAYS,
      'icon-image': `${scheme}-heading`,
      'icon-rotate': ['get', 'heading'],
      'icon-rotation-alignment': 'map',
      'icon-pitch-alignment': 'map',
    }),
    disc(
      'position',
      'position',
      7,
      ['case', isTrue('isOld'), colours.edge, colours.position],
      ['#FFFFFF', 3],
    ),
  ];
}

/** What stands on the ground. Where two collide, the later layer wins. */
export const markerLayers = (look: Look): Layer[] => [
  ...places(look),
  ...peaks(look),
  ...chosen(look),
  ...position(look),
];
