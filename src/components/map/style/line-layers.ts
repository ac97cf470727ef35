import type { LineLayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { groundColours, VEIL_BORDER, VEIL_OPACITY, WAYMARK_OPACITY } from '@/theme/ground';
import { palettes } from '@/theme/tokens';
import { difficultyColours } from '@/theme/difficulty';
import { trailLines } from '@/theme/trail-lines';
import { byZoom, isAmong, isTrue, ROUND, type Expression, type Layer, type Look } from './layer';

type Stroke = LineLayerSpecification;

const stroke = (
  id: string,
  source: string,
  colour: string | Expression,
  width: number | Expression,
  more: Stroke['paint'] = {},
): Stroke => ({
  id,
  type: 'line',
  source,
  // Round caps would close the gaps between dashes.
  layout: more['line-dasharray'] ? { 'line-join': 'round' } : ROUND,
  paint: { 'line-color': colour, 'line-width': width, ...more },
});

const wash = (source: string, colour: string, opacity: number): Layer => ({
  id: source,
  type: 'fill',
  source,
  filter: ['!', isTrue('edge')],
  paint: { 'fill-color': colour, 'fill-opacity': opacity, 'fill-antialias': false },
});

const IS_FOR_WALKING: Expression = ['!', isAmong('line', 'closed', 'bikeRun')];

/** Routes and named trails are wider than other paths, and those than tracks. */
function byStanding(margin: number): Expression {
  const width = (scale: number): Expression => [
    '+',
    margin,
    ['*', scale, ['match', ['get', 'standing'], ['route', 'named'], 1.7, 'track', 0.85, 1.1]],
  ];
  return byZoom(11, width(0.95), 15, width(1.8));
}

/** A layer for each kind of line, since maplibre cannot take dashes from the data. */
const trails = (
  { scheme }: Look,
  source: string,
  width: (isQuiet: boolean) => number | Expression,
): Layer[] =>
  Object.entries(trailLines[scheme]).map(([line, { colour, dashes }]) => ({
    ...stroke(
      `${source}-${line}`,
      source,
      colour,
      width(line === 'closed' || line === 'bikeRun'),
      dashes && { 'line-dasharray': dashes },
    ),
    filter: isAmong('line', line),
  }));

function wayUp({ scheme }: Look): Layer[] {
  const { ink, card } = palettes[scheme];
  const byGrade = [
    'match',
    ['get', 'difficulty'],
    ...Object.entries(difficultyColours[scheme]).flat(),
    difficultyColours[scheme].unknown,
  ] as unknown as Expression;
  const isOffered: Expression = ['==', ['get', 'chosen'], false];
  const offered = [
    stroke('other-ways-casing', 'way-up', card, 5),
    stroke('other-ways', 'way-up', byGrade, 2.4, { 'line-opacity': 0.85 }),
  ];
  const chosen = [
    stroke('way-up-edge', 'way-up', ink, 11),
    stroke('way-up-casing', 'way-up', card, 8),
    stroke('way-up', 'way-up', byGrade, 4.6),
  ];
  return [
    ...offered.map((layer): Layer => ({ ...layer, filter: isOffered })),
    ...chosen.map((layer): Layer => ({ ...layer, filter: ['!', isOffered] })),
  ];
}

/** What the app lays on the ground, bottom first. */
export function lineLayers(look: Look): Layer[] {
  const { ink, card, muted, action, position } = palettes[look.scheme];
  const { veil, halo, waymark } = groundColours[look.scheme];
  return [
    wash('veil', veil, VEIL_OPACITY),
    {
      ...stroke('veil-border', 'veil', muted, VEIL_BORDER.width, {
        'line-opacity': VEIL_BORDER.opacity,
      }),
      filter: isTrue('edge'),
    },
    {
      ...stroke('veil-edge', 'veil', muted, 1.2),
      filter: isTrue('edge'),
    },
    {
      ...stroke('trail-casing', 'trails', halo, byStanding(1.6), { 'line-opacity': 0.6 }),
      filter: IS_FOR_WALKING,
    },
    {
      ...stroke('waymarks', 'trails', waymark, byZoom(11, 5, 15, 9), {
        'line-opacity': WAYMARK_OPACITY,
      }),
      filter: ['all', isAmong('standing', 'route'), IS_FOR_WALKING],
    },
    ...trails(look, 'trails', (isQuiet) => (isQuiet ? byZoom(11, 0.7, 15, 1.4) : byStanding(0))),
    stroke('chosen-trail-glow', 'chosen-trail', ink, 10),
    stroke('chosen-trail-casing', 'chosen-trail', card, 7),
    ...trails(look, 'chosen-trail', () => 3.4),
    ...wayUp(look),
    stroke('route-casing', 'route', card, 7),
    stroke('route', 'route', action, 3.5),
    wash('outline', action, 0.1),
    stroke('outline-casing', 'outline', card, 6),
    stroke('outline-edge', 'outline', action, 3),
    wash('accuracy', position, 0.14),
    stroke('accuracy-edge', 'accuracy', position, 1, { 'line-opacity': 0.6 }),
  ];
}
