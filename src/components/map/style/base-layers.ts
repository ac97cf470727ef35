import { groundColours } from '@/theme/ground';
import { byZoom, isAmong, type Expression, type Layer, type Look } from './layer';
import { layersOf } from './symbol-layers';
import { symbolsFor, type MapSymbol } from './symbols';

/** A layer of Mapbox's Streets v8 or Terrain v2. */
export const inBase = (layer: string) => ({ source: 'base', 'source-layer': layer }) as const;

export const IS_INDEX_CONTOUR = isAmong('index', 5, 10);

const MAIN_ROADS = ['motorway', 'trunk', 'primary', 'secondary'];
const SMALL_ROADS = ['tertiary', 'street', 'street_limited'];
// The class `path` also holds ski pistes, bike runs, pavements and corridors.
const FOOTPATHS = ['hiking', 'trail', 'path', 'footway', 'bridleway', 'steps'];
const IS_ABOVE_GROUND: Expression = ['!=', ['get', 'structure'], 'tunnel'];

function land({ scheme }: Look): Layer[] {
  const ground = groundColours[scheme];
  const { Land } = symbolsFor(scheme);
  const cover = (layer: string, kind: string, symbol: Partial<MapSymbol>): Layer[] =>
    layersOf(symbol, { ...inBase(layer), filter: isAmong('class', kind) });
  const tint = (kind: string, colour: string, opacity: number): Layer[] =>
    cover('landcover', kind, { fills: { [kind]: { colour, opacity } } });
  return [
    { id: 'ground', type: 'background', paint: { 'background-color': ground.heights[1]![1] } },
    // Contours are nested polygons. Filling them tints by height, which Mapbox cannot do from the terrain.
    {
      id: 'heights',
      type: 'fill',
      ...inBase('contour'),
      layout: { 'fill-sort-key': ['get', 'ele'] },
      paint: {
        'fill-color': [
          'interpolate',
          ['linear'],
          ['get', 'ele'],
          ...ground.heights.flat(),
        ] as Expression,
        'fill-antialias': false,
      },
    },
    ...tint('grass', ground.grass, 0.3),
    ...tint('scrub', ground.scrub, 0.35),
    ...cover('landcover', 'wood', Land.wood),
    ...cover('landuse', 'rock', Land.scree),
    ...tint('snow', ground.ice, 0.6),
    ...cover('landuse', 'glacier', Land.glacier),
    {
      id: 'relief',
      type: 'hillshade',
      source: 'shading',
      paint: {
        'hillshade-illumination-anchor': 'map',
        'hillshade-illumination-direction': 300,
        'hillshade-exaggeration': byZoom(9, 0.45, 13, 0.38, 16, 0.28),
        'hillshade-shadow-color': ground.shade,
        'hillshade-accent-color': 'rgba(0, 0, 0, 0)',
        'hillshade-highlight-color': ground.sunlit,
      },
    },
    ...layersOf(
      Land.contour,
      // An index of -1 is the coast.
      { ...inBase('contour'), minzoom: 10.5, filter: ['>', ['get', 'index'], 0] },
      (width) => ['case', IS_INDEX_CONTOUR, width, 0.35 * width],
    ),
  ];
}

function water({ scheme }: Look): Layer[] {
  const { stream, lake } = symbolsFor(scheme).Land;
  const byClass = (width: number): Expression => [
    'case',
    isAmong('class', 'river', 'canal'),
    2.4 * width,
    width,
  ];
  return [
    ...layersOf(stream, inBase('waterway'), (it) => byZoom(9, byClass(it / 5), 15, byClass(it))),
    ...layersOf(lake, inBase('water'), (width) => byZoom(8, 0, 15, width)),
  ];
}

function built({ scheme }: Look): Layer[] {
  const { Land, Paths } = symbolsFor(scheme);
  const buildings = { colour: groundColours[scheme].building, opacity: 1 };
  const isPath: Expression = [
    'any',
    isAmong('class', 'track', 'service'),
    ['all', isAmong('class', 'path'), isAmong('type', ...FOOTPATHS)],
  ];
  const isRoad = isAmong('class', ...MAIN_ROADS, ...SMALL_ROADS);
  const isMain = isAmong('class', ...MAIN_ROADS);
  const byClass = (width: number, small: number): Expression => [
    'case',
    isMain,
    width,
    small * width,
  ];
  return [
    ...layersOf({ fills: { buildings } }, { ...inBase('building'), minzoom: 12 }),
    // A hint of what a search would bring. Where one has, its own lines cover these.
    ...layersOf(Paths.unsearched, {
      ...inBase('road'),
      minzoom: 12.5,
      filter: ['all', isPath, IS_ABOVE_GROUND],
    }),
    ...layersOf(Land.road, { ...inBase('road'), filter: ['all', isRoad, IS_ABOVE_GROUND] }, (it) =>
      byZoom(9, byClass(0.22 * it, 0), 12, byClass(0.6 * it, 0.45), 16, byClass(1.6 * it, 0.6)),
    ),
  ];
}

/** The base map's areas and lines, bottom first. */
export const baseLayers = (look: Look): Layer[] => [...land(look), ...water(look), ...built(look)];
