import type { TrailLine } from '@/domain/trails/trail-line';
import { difficultyColours } from './difficulty';
import { palettes, type Scheme } from './tokens';

/** How a line is drawn, on the map and in its key. Lengths are in points, but dashes in widths. */
export interface Stroke {
  colour: string;
  width: number;
  dashes?: number[];
  opacity?: number;
  /** Makes it two lines, this far apart. */
  gap?: number;
}

const linesIn = (scheme: Scheme): Record<TrailLine, Stroke> => {
  const { T1, T2, T3, T4, unknown } = difficultyColours[scheme];
  const { peak } = palettes[scheme];
  return {
    T1: { colour: T1, width: 2.2 },
    T2: { colour: T2, width: 2.2, dashes: [5, 1] },
    T3: { colour: T3, width: 2.2, dashes: [2.2, 1.1] },
    alpine: { colour: T4, width: 2.4, dashes: [1, 0.9] },
    unknown: { colour: unknown, width: 1.9, dashes: [3.5, 1, 1, 1] },
    track: { colour: T1, width: 0.9, gap: 1.6, opacity: 0.75 },
    bikeRun: { colour: peak, width: 1.2, dashes: [5, 2, 1, 2, 1, 2] },
    closed: { colour: peak, width: 1.2, dashes: [1, 2.5] },
  };
};

/** The harder a path, the more broken its line. The map, its key and the rows draw these. */
export const trailLines = { light: linesIn('light'), dark: linesIn('dark') };
