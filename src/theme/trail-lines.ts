import type { ColourRole } from './tokens';

interface TrailLineLook {
  colour: ColourRole;
  /** In line widths. */
  dashes?: [number, number] | [number, number, number, number];
}

/** Only an easy, open, visible path is a solid line. The map and the list rows both draw these. */
export const trailLines: Record<
  'walk' | 'demanding' | 'faint' | 'alpine' | 'bikeRun' | 'closed',
  TrailLineLook
> = {
  walk: { colour: 'accent' },
  demanding: { colour: 'accent', dashes: [3, 1.2] },
  faint: { colour: 'accent', dashes: [1, 1.8] },
  alpine: { colour: 'danger', dashes: [1.4, 0.9] },
  bikeRun: { colour: 'position', dashes: [3, 1, 1, 1] },
  closed: { colour: 'peak', dashes: [0.6, 0.9] },
};
