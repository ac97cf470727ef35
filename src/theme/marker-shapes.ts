import type { ColourRole } from './tokens';

const TRIANGLE = 'M12 4.5 L20.5 19 H3.5 Z';
const DISC = 'M12 2.5 a9.5 9.5 0 1 0 0.01 0 Z';
const STAR =
  'M12 1.6 L15.4 7.9 L22.5 9.2 L17.5 14.4 L18.5 21.5 L12 18.4 L5.5 21.5 L6.5 14.4 L1.5 9.2 L8.6 7.9 Z';
const TICK = 'M8.4 12.6 L11 15.2 L15.6 9.8';

interface MarkerShape {
  outline: string;
  fill: ColourRole;
  tick?: string;
}

/** Paths on a 24 × 24 grid, drawn in list rows and, by `npm run artwork`, into the map's images. */
export const markerShapes = {
  other: { outline: TRIANGLE, fill: 'peak' },
  favourite: { outline: STAR, fill: 'star' },
  climbed: { outline: DISC, fill: 'action', tick: TICK },
  both: { outline: STAR, fill: 'action', tick: TICK },
} satisfies Record<string, MarkerShape> as Record<
  'other' | 'favourite' | 'climbed' | 'both',
  MarkerShape
>;
