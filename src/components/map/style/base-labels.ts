import type { SymbolLayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { heightUnit, type Units } from '@/domain/quantities/units';
import { groundColours } from '@/theme/ground';
import { palettes } from '@/theme/tokens';
import { inBase, IS_INDEX_CONTOUR } from './base-layers';
import { byZoom, isAmong, lettering, type Expression, type Layer, type Look } from './layer';

export const CONTOUR_LABELS = 'contour-labels';

/** The tiles hold metres only, so in feet a contour has its true but unround height. */
export function contourText(units: Units): Expression {
  const { perMetre, symbol } = heightUnit[units];
  const height: Expression = ['round', ['*', ['get', 'ele'], perMetre]];
  return ['concat', ['number-format', height, { locale: 'en-US' }], ` ${symbol}`];
}

/** A village that a search brought has the same lettering, and takes the place of the base map's. */
export const villageLettering = ({
  scheme,
  fonts,
}: Look): Pick<SymbolLayerSpecification, 'layout' | 'paint'> => ({
  layout: {
    'text-field': ['get', 'name'],
    'text-font': fonts.plain,
    'text-size': byZoom(9, 9, 14, 11),
    'text-transform': 'uppercase',
    'text-letter-spacing': 0.12,
    'text-max-width': 8,
    'text-padding': 2,
  },
  paint: lettering(palettes[scheme].ink, groundColours[scheme].halo),
});

/** Lowest in priority first. */
export function baseLabels(look: Look): Layer[] {
  const ground = groundColours[look.scheme];
  const village = villageLettering(look);
  return [
    {
      id: CONTOUR_LABELS,
      type: 'symbol',
      ...inBase('contour'),
      minzoom: 12,
      filter: IS_INDEX_CONTOUR,
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 320,
        'text-field': contourText(look.units),
        'text-font': look.fonts.plain,
        'text-size': 9.5,
        'text-max-angle': 30,
        'text-padding': 16,
        'text-pitch-alignment': 'viewport',
      },
      paint: lettering(ground.contourName, ground.halo, 1),
    },
    {
      id: 'water-labels',
      type: 'symbol',
      ...inBase('natural_label'),
      minzoom: 11.5,
      filter: [
        'all',
        isAmong('class', 'water', 'reservoir', 'glacier'),
        ['==', ['geometry-type'], 'Point'],
      ],
      layout: {
        'text-field': ['get', 'name'],
        'text-font': look.fonts.slanted,
        'text-size': 11,
        'text-max-width': 6,
        'text-padding': 8,
      },
      paint: lettering(ground.waterName, ground.halo, 1),
    },
    {
      id: 'villages',
      type: 'symbol',
      ...inBase('place_label'),
      // A lower rank is a larger place: towns from afar, hamlets from close by.
      filter: [
        'all',
        isAmong('class', 'settlement'),
        ['<=', ['get', 'symbolrank'], ['step', ['zoom'], 11, 10, 13, 12, 19]],
      ],
      layout: { ...village.layout, 'symbol-sort-key': ['get', 'symbolrank'] },
      paint: village.paint,
    },
  ];
}
