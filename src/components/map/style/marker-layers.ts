import type { SymbolLayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { groundColours } from '@/theme/ground';
import { palettes } from '@/theme/tokens';
import { villageLettering } from './base-labels';
import { isAmong, isTrue, lettering, type Expression, type Layer, type Look } from './layer';
import { layersOf } from './symbol-layers';
import { SIGNED_PLACES, symbolsFor } from './symbols';

type Layout = SymbolLayerSpecification['layout'];

const ALWAYS: Layout = { 'icon-allow-overlap': true, 'icon-ignore-placement': true };
const IS_SAVED = isTrue('saved');
const HAS_SIGN = isAmong('kind', ...SIGNED_PLACES);

const byStature = (major: number, usual: number, minor: number): Expression => [
  'match',
  ['get', 'stature'],
  'major',
  major,
  'minor',
  minor,
  usual,
];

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
  'symbol-sort-key': ['match', ['get', 'kind'], 'shelter', 0, 'pass', 1, 'parking', 3, 2],
});

function peakSign({ scheme }: Look): Layout {
  const { major, usual, minor } = symbolsFor(scheme).Peaks;
  return {
    'icon-image': ['concat', `${scheme}-`, ['get', 'state']],
    'icon-size': ['case', IS_SAVED, 1, byStature(major.scale, usual.scale, minor.scale)],
    'icon-padding': 0,
    'symbol-sort-key': ['get', 'rank'],
  };
}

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
      'text-max-width': 9,
      'text-line-height': 1.1,
      'text-padding': 7,
      ...layout,
    }),
    paint: lettering(palettes[look.scheme].ink, groundColours[look.scheme].halo, 1.8),
  };
}

const IS_HUT = isAmong('kind', 'hut');

function places(look: Look): Layer[] {
  // Car parks and taps are many, and matter only from close by.
  const fromZoom = (passes: number, water: number, others: number): Expression => [
    'all',
    HAS_SIGN,
    ['!', IS_HUT],
    [
      '>=',
      ['zoom'],
      ['match', ['get', 'kind'], 'pass', passes, ['spring', 'water'], water, others],
    ],
  ];
  return [
    symbol('place-markers', 'places', fromZoom(11, 13, 12), placeSign(look)),
    placeLabel(look, 'place-labels', 'place-labels', fromZoom(12, 14, 14)),
    placeLabel(look, 'hut-labels', 'place-labels', ['all', IS_HUT, ['>=', ['zoom'], 12]], {
      ...ALWAYS,
      'text-variable-anchor': ['top', 'bottom', 'left', 'right'],
      'text-radial-offset': 1.05,
      'text-padding': 1,
    }),
    symbol('hut-markers', 'places', IS_HUT, {
      ...placeSign(look),
      'icon-allow-overlap': true,
      'icon-padding': 0,
    }),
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
  const leads: Expression = ['any', IS_SAVED, isAmong('stature', 'major')];
  const isWorthNaming: Expression = [
    'any',
    ['!', isAmong('stature', 'minor')],
    ['>=', ['zoom'], 13],
  ];
  return [
    // Every peak has a dot. Where there is room, its marker covers it.
    ...layersOf(symbolsFor(look.scheme).Peaks.crowded, { source: 'peaks' }),
    symbol('peak-markers', 'peaks', ['!', IS_SAVED], peakSign(look)),
    symbol('saved-markers', 'peaks', IS_SAVED, { ...peakSign(look), ...ALWAYS }),
    peakLabel(look, 'peak-labels', 'labels', ['any', leads, isWorthNaming], {
      'text-font': ['case', leads, ['literal', look.fonts.strong], ['literal', look.fonts.plain]],
      'text-variable-anchor': ['bottom', 'top'],
      // In ems, to the label's padding.
      'text-radial-offset': 0.25,
      'icon-allow-overlap': true,
    }),
    // Sends a label to its peak's other side. It is so small that a hut on the summit leaves a side free.
    symbol('hut-clearance', 'places', IS_HUT, {
      'icon-image': `${look.scheme}-blank`,
      'icon-allow-overlap': true,
      'icon-padding': 0,
    }),
  ];
}

function chosen(look: Look): Layer[] {
  const { ink, card } = palettes[look.scheme];
  const hasKey: Expression = ['has', 'key'];
  const onTop: Layout = {
    'icon-padding': 8,
    'icon-allow-overlap': true,
    'text-allow-overlap': true,
  };
  const ring = (id: string, source: string, radius: number, filter: Expression = hasKey): Layer[] =>
    layersOf(
      { discs: { [id]: { radius, colour: card, edge: ink, edgeWidth: 2.5 } } },
      { source, filter },
    );
  const isPoint: Expression = ['==', ['geometry-type'], 'Point'];
  return [
    ...layersOf(symbolsFor(look.scheme).Walks.start, { source: 'way-up', filter: isPoint }),
    ...ring('chosen-place-ring', 'chosen-place', 15, HAS_SIGN),
    ...ring('chosen-place-dot', 'chosen-place', 5, ['!', HAS_SIGN]),
    symbol('chosen-place-marker', 'chosen-place', HAS_SIGN, { ...placeSign(look), ...ALWAYS }),
    placeLabel(look, 'chosen-place-label', 'chosen-place-label', hasKey, {
      ...onTop,
      'text-font': look.fonts.strong,
      'text-size': 13,
      'text-offset': [0, 1.6],
    }),
    ...ring('chosen-ring', 'chosen-peak', 16),
    symbol('chosen-marker', 'chosen-peak', hasKey, {
      ...peakSign(look),
      ...ALWAYS,
      'icon-size': 1,
    }),
    peakLabel(look, 'chosen-label', 'chosen-label', hasKey, {
      ...onTop,
      'icon-size': 1,
      'text-font': look.fonts.strong,
      'text-size': 14,
      'text-anchor': 'bottom',
      'text-offset': [0, -1.6],
    }),
  ];
}

function position({ scheme }: Look): Layer[] {
  const { You } = symbolsFor(scheme);
  return [
    symbol('heading', 'position', ['==', ['typeof', ['get', 'heading']], 'number'], {
      ...ALWAYS,
      'icon-image': `${scheme}-heading`,
      'icon-rotate': ['get', 'heading'],
      'icon-rotation-alignment': 'map',
      'icon-pitch-alignment': 'map',
    }),
    ...layersOf(You.position, { source: 'position', filter: ['!', isTrue('isOld')] }),
    ...layersOf(You.old, { source: 'position', filter: isTrue('isOld') }),
  ];
}

/** What stands on the ground. Where two collide, the later layer wins. */
export const markerLayers = (look: Look): Layer[] => [
  ...places(look),
  ...peaks(look),
  ...chosen(look),
  ...position(look),
];
