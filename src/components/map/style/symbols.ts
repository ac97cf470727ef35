import { PLACE_WORDS } from '@/domain/places/places';
import type { TrailLine } from '@/domain/trails/trail-line';
import { groundColours } from '@/theme/ground';
import { placeShapes } from '@/theme/marker-shapes';
import type { SignName } from '@/theme/signs';
import { palettes, type Scheme } from '@/theme/tokens';
import { trailLines, type Stroke } from '@/theme/trail-lines';

export interface Disc {
  radius: number;
  colour: string;
  edge: string;
  edgeWidth: number;
}

/** One thing that the map shows, and what it means. Its parts go by their layers' ids, bottom first. */
export interface MapSymbol {
  words: string;
  fills?: Record<string, { colour: string; opacity: number }>;
  strokes?: Record<string, Stroke>;
  discs?: Record<string, Disc>;
  sign?: SignName;
  scale?: number;
  /** An example of the words on its sign. */
  text?: string;
  /** A path for the key to show it on. */
  example?: Stroke;
}

export const SIGNED_PLACES = Object.keys(placeShapes) as (keyof typeof placeShapes)[];

/** All that the layers draw and the key explains, in the key's groups and order. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- its keys are its type
export function symbolsFor(scheme: Scheme) {
  const { ink, card, muted, edge, peak, action, position } = palettes[scheme];
  const ground = groundColours[scheme];
  const line = (words: string, strokes: MapSymbol['strokes']): MapSymbol => ({ words, strokes });
  const onPath = (words: string, strokes: MapSymbol['strokes']): MapSymbol => ({
    words,
    strokes,
    example: trailLines[scheme].T1,
  });
  const path = (name: TrailLine, words: string): MapSymbol =>
    line(words, { [`trails-${name}`]: trailLines[scheme][name] });
  const area = (words: string, id: string, colour: string, opacity: number): MapSymbol => ({
    words,
    fills: { [id]: { colour, opacity } },
  });
  const dot = { radius: 7, edge: '#FFFFFF', edgeWidth: 3 };
  return {
    Paths: {
      T1: path('T1', 'Easy hike (T1)'),
      T2: path('T2', 'Mountain hike (T2)'),
      T3: path('T3', 'Demanding mountain hike (T3)'),
      alpine: path('alpine', 'Alpine route (T4 to T6), climb, via ferrata or glacier'),
      unknown: path('unknown', 'Difficulty unknown: it may be hard'),
      track: path('track', 'Track or lane'),
      bikeRun: path('bikeRun', 'One-way bike run'),
      closed: path('closed', 'Closed to walkers'),
      faint: onPath('Hard to follow, unofficial or abandoned', {
        'trails-faint': { colour: ink, width: 6, dashes: [0.18, 2.8] },
      }),
      warning: onPath('Ropes, a hazard, a permit or closing times: tap the path to read which', {
        'trails-warning': { colour: ink, width: 8, dashes: [0.18, 0.25, 0.18, 1.6] },
      }),
      route: {
        words: 'Marked route. Routes and named trails have wider lines',
        sign: 'plate',
        text: 'GR 5',
      },
      unsearched: line('Background path: search the area to learn about it', {
        'base-paths': { colour: edge, width: 0.8, dashes: [3, 3] },
      }),
    },
    Walks: {
      chosen: onPath('The walk that you chose, coloured and dashed like its paths', {
        'way-up-edge': { colour: ink, width: 11 },
        'way-up-casing': { colour: card, width: 7.5 },
      }),
      offered: onPath('Another walk on offer', {
        'other-ways-edge': { colour: ink, width: 6.5, opacity: 0.7 },
        'other-ways-casing': { colour: card, width: 5 },
      }),
      start: {
        words: 'Start of a walk',
        discs: { 'way-up-start': { radius: 5, colour: card, edge: ink, edgeWidth: 3 } },
      },
    },
    Peaks: {
      major: { words: 'Main peak', sign: 'other', scale: 0.95 },
      usual: { words: 'Peak', sign: 'other', scale: 0.68 },
      minor: { words: 'Minor top', sign: 'other', scale: 0.48 },
      crowded: {
        words: 'Peak in a crowd',
        discs: { 'peak-dots': { radius: 1.8, colour: peak, edge: card, edgeWidth: 0.8 } },
      },
      favourite: { words: 'Favourite', sign: 'favourite' },
      climbed: { words: 'Climbed', sign: 'climbed' },
      both: { words: 'Climbed favourite', sign: 'both' },
    },
    Places: Object.fromEntries(
      SIGNED_PLACES.map((sign) => [sign, { words: PLACE_WORDS[sign], sign }]),
    ),
    You: {
      position: { words: 'Where you are', discs: { position: { ...dot, colour: position } } },
      old: {
        words: 'Where you were last found',
        discs: { 'old-position': { ...dot, colour: edge } },
      },
      heading: { words: 'The way that you face', sign: 'heading', scale: 0.45 },
      accuracy: {
        ...area('You are somewhere in the pale blue', 'accuracy', position, 0.14),
        strokes: { 'accuracy-edge': { colour: position, width: 1, opacity: 0.6 } },
      },
    },
    Land: {
      road: line('Road', {
        'road-edges': { colour: ground.roadEdge, width: 4.4, opacity: 0.65 },
        roads: { colour: ground.road, width: 2.8 },
      }),
      contour: line('Contour', { contours: { colour: ground.contour, width: 0.9, opacity: 0.5 } }),
      stream: line('Stream', { streams: { colour: ground.shore, width: 1.2, opacity: 0.85 } }),
      lake: {
        ...area('Lake', 'lakes', ground.water, 1),
        strokes: { shores: { colour: ground.shore, width: 1.2 } },
      },
      wood: area('Wood', 'woods', ground.wood, 0.5),
      scree: area('Rock or scree', 'scree', ground.rock, 0.4),
      glacier: {
        ...area('Glacier', 'glaciers', ground.ice, 0.9),
        strokes: { 'glacier-edges': { colour: ground.iceEdge, width: 0.8 } },
      },
    },
    Areas: {
      veil: {
        ...area('Not searched yet: peaks and paths may be missing', 'veil', ground.veil, 0.26),
        strokes: {
          // A soft band, which no path could be taken for.
          'veil-border': { colour: muted, width: 8, opacity: 0.25 },
          'veil-edge': { colour: muted, width: 1.2 },
        },
      },
      outline: {
        ...area('The offline area that you are looking at', 'outline', action, 0.1),
        strokes: {
          'outline-casing': { colour: card, width: 6 },
          'outline-edge': { colour: action, width: 3 },
        },
      },
    },
  } satisfies Record<string, Record<string, MapSymbol>>;
}
