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

/** Signs stroked on a badge. A village has only its name. */
export const placeShapes = {
  hut: 'M5.5 12 L12 6 L18.5 12 M7.5 11 V17.5 H16.5 V11 M12 17.5 V14.5',
  shelter: 'M5 10.5 L19 6.5 M8 10 V17.5 M16.5 7.5 V17.5',
  spring: 'M8 7 a2.6 2.6 0 1 0 0.01 0 M9.8 11.6 Q10.5 15 13.5 14.5 T18.5 17.5',
  water: 'M12 5.5 Q16.5 11.5 16.5 14 A4.5 4.5 0 0 1 7.5 14 Q7.5 11.5 12 5.5 Z',
  pass: 'M6.5 6.5 Q12.5 12 6.5 17.5 M17.5 6.5 Q11.5 12 17.5 17.5',
  parking: 'M9 18 V6.5 H13 A3.4 3.4 0 0 1 13 13.3 H9',
  trailhead: 'M9 18.5 V5.5 M9 7.5 H15.5 L18 10 L15.5 12.5 H9',
};
