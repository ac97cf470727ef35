import { LINE_OF_DIFFICULTY, TRAIL_LINES } from '@/domain/trails/trail-line';
import { groundColours } from '@/theme/ground';
import { palettes } from '@/theme/tokens';
import { trailLines } from '@/theme/trail-lines';
import { byZoom, isAmong, isTrue, type Expression, type Layer, type Look } from './layer';
import { layersOf } from './symbol-layers';
import { symbolsFor } from './symbols';

const IS_FOR_WALKING: Expression = ['!', isAmong('line', 'closed', 'bikeRun')];
const IS_TRAIL: Expression = ['all', isAmong('wayClass', 'route', 'named'), IS_FOR_WALKING];

/** Routes and named trails are wider than other paths. */
const pathWidth = (width: number): Expression => {
  const times = (scale: number): Expression => ['*', width * scale, ['case', IS_TRAIL, 1.4, 1]];
  return byZoom(11, times(0.55), 15, times(1));
};

/** A layer for each kind of line, since maplibre cannot take dashes from the data. */
function paths({ scheme }: Look): Layer[] {
  const { Paths } = symbolsFor(scheme);
  const source = 'trails';
  const casing = { colour: groundColours[scheme].halo, width: 4.4, opacity: 0.65 };
  return [
    ...layersOf(
      { strokes: { 'trail-casing': casing } },
      { source, filter: IS_FOR_WALKING },
      pathWidth,
    ),
    ...TRAIL_LINES.flatMap((line) =>
      layersOf(Paths[line], { source, filter: isAmong('line', line) }, pathWidth),
    ),
  ];
}

function chosenTrail({ scheme }: Look): Layer[] {
  const { ink, card } = palettes[scheme];
  const source = 'chosen-trail';
  const casing = {
    'chosen-trail-glow': { colour: ink, width: 8.5 },
    'chosen-trail-casing': { colour: card, width: 6 },
  };
  return [
    ...layersOf({ strokes: casing }, { source }),
    ...TRAIL_LINES.flatMap((line) => {
      const strokes = { [`${source}-${line}`]: trailLines[scheme][line] };
      return layersOf({ strokes }, { source, filter: isAmong('line', line) }, (it) => 1.4 * it);
    }),
  ];
}

function walks({ scheme }: Look, role: 'offered' | 'chosen', width: number): Layer[] {
  const source = 'way-up';
  const hasRole: Expression = ['==', ['get', 'chosen'], role === 'chosen'];
  const lines = Object.entries(LINE_OF_DIFFICULTY);
  return [
    ...layersOf(symbolsFor(scheme).Walks[role], { source, filter: hasRole }),
    ...[...new Set(Object.values(LINE_OF_DIFFICULTY))].flatMap((line) => {
      const difficulties = lines.flatMap(([difficulty, its]) => (its === line ? difficulty : []));
      const path = trailLines[scheme][line];
      // As long as the path's own dashes, or a short hard part would look solid.
      const dashes = path.dashes?.map((length) => (length * path.width) / width);
      return layersOf(
        { strokes: { [`${role}-walk-${line}`]: { ...path, width, dashes } } },
        { source, filter: ['all', hasRole, isAmong('difficulty', ...difficulties)] },
      );
    }),
  ];
}

/** What the app lays on the ground, bottom first. */
export function lineLayers(look: Look): Layer[] {
  const { card, ink } = palettes[look.scheme];
  const { Paths, Areas, You } = symbolsFor(look.scheme);
  // In ink, since a recorded route says nothing of difficulty.
  const workout = {
    'route-casing': { colour: card, width: 7 },
    route: { colour: ink, width: 3.5 },
  };
  return [
    ...layersOf({ fills: Areas.veil.fills }, { source: 'veil', filter: ['!', isTrue('edge')] }),
    ...layersOf({ strokes: Areas.veil.strokes }, { source: 'veil', filter: isTrue('edge') }),
    ...paths(look),
    ...chosenTrail(look),
    ...walks(look, 'offered', 2.6),
    ...walks(look, 'chosen', 4.4),
    // Over the walks, so that choosing one never hides a caution.
    ...(['faint', 'warning'] as const).flatMap((mark) =>
      layersOf(
        Paths[mark],
        { source: 'trails', filter: ['all', isAmong('mark', mark), IS_FOR_WALKING] },
        pathWidth,
      ),
    ),
    ...layersOf({ strokes: workout }, { source: 'route' }),
    ...layersOf(Areas.outline, { source: 'outline' }),
    ...layersOf(You.accuracy, { source: 'accuracy' }),
  ];
}
