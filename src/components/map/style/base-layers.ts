import { BASE_PATH_DASHES, groundColours } from '@/theme/ground';
import { palettes } from '@/theme/tokens';
import { byZoom, isAmong, ROUND, type Expression, type Layer, type Look } from './layer';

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
  const cover = (
    id: string,
    layer: string,
    kind: string,
    colour: string,
    opacity: number,
  ): Layer => ({
    id,
    type: 'fill',
    ...inBase(layer),
    filter: isAmong('class', kind),
    paint: { 'fill-color': colour, 'fill-opacity': opacity, 'fill-antialias': false },
  });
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
    cover('grass', 'landcover', 'grass', ground.grass, 0.3),
    cover('scrub', 'landcover', 'scrub', ground.scrub, 0.35),
    cover('woods', 'landcover', 'wood', ground.wood, 0.5),
    cover('scree', 'landuse', 'rock', ground.rock, 0.4),
    cover('snow', 'landcover', 'snow', ground.ice, 0.6),
    cover('glaciers', 'landuse', 'glacier', ground.ice, 0.9),
    {
      id: 'glacier-edges',
      type: 'line',
      ...inBase('landuse'),
      filter: isAmong('class', 'glacier'),
      paint: { 'line-color': ground.iceEdge, 'line-width': 0.8 },
    },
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
    {
      id: 'contours',
      type: 'line',
      ...inBase('contour'),
      minzoom: 10.5,
      // An index of -1 is the coast.
      filter: ['>', ['get', 'index'], 0],
      paint: {
        'line-color': ground.contour,
        'line-width': ['case', IS_INDEX_CONTOUR, 0.9, 0.5],
        'line-opacity': ['case', IS_INDEX_CONTOUR, 0.5, 0.3],
      },
    },
  ];
}

function water({ scheme }: Look): Layer[] {
  const ground = groundColours[scheme];
  const isRiver = isAmong('class', 'river', 'canal');
  return [
    {
      id: 'streams',
      type: 'line',
      ...inBase('waterway'),
      layout: ROUND,
      paint: {
        'line-color': ground.shore,
        'line-opacity': 0.85,
        'line-width': byZoom(9, ['case', isRiver, 0.8, 0.2], 15, ['case', isRiver, 2.6, 1.2]),
      },
    },
    { id: 'lakes', type: 'fill', ...inBase('water'), paint: { 'fill-color': ground.water } },
    {
      id: 'shores',
      type: 'line',
      ...inBase('water'),
      minzoom: 10,
      paint: { 'line-color': ground.shore, 'line-width': byZoom(10, 0.4, 15, 1.2) },
    },
  ];
}

function built({ scheme }: Look): Layer[] {
  const ground = groundColours[scheme];
  const isMain = isAmong('class', ...MAIN_ROADS);
  const road = (id: string, colour: string, wider: number, opacity: number): Layer => ({
    id,
    type: 'line',
    ...inBase('road'),
    filter: ['all', isAmong('class', ...MAIN_ROADS, ...SMALL_ROADS), IS_ABOVE_GROUND],
    layout: { 'line-join': 'round' },
    paint: {
      'line-color': colour,
      'line-opacity': opacity,
      'line-width': byZoom(
        9,
        ['case', isMain, 0.5 + wider / 2, 0],
        12,
        ['case', isMain, 1.5 + wider, 0.6 + wider / 2],
        16,
        ['case', isMain, 5 + wider, 3 + wider],
      ),
    },
  });
  return [
    {
      id: 'buildings',
      type: 'fill',
      ...inBase('building'),
      minzoom: 12,
      paint: { 'fill-color': ground.building },
    },
    // A hint of what a search would bring. Where one has, its own lines cover these.
    {
      id: 'base-paths',
      type: 'line',
      ...inBase('road'),
      minzoom: 12.5,
      filter: [
        'all',
        [
          'any',
          isAmong('class', 'track', 'service'),
          ['all', isAmong('class', 'path'), isAmong('type', ...FOOTPATHS)],
        ],
        IS_ABOVE_GROUND,
      ],
      paint: {
        'line-color': palettes[scheme].edge,
        'line-width': 0.8,
        'line-dasharray': BASE_PATH_DASHES,
      },
    },
    road('road-edges', ground.roadEdge, 1.3, 0.65),
    road('roads', ground.road, 0, 1),
  ];
}

/** The base map's areas and lines, bottom first. */
export const baseLayers = (look: Look): Layer[] => [...land(look), ...water(look), ...built(look)];
