import type { ColourRole, Scheme } from './tokens';

interface TrailLineLook {
  colour: ColourRole;
  /** In line widths. */
  dashes?: [number, number] | [number, number, number, number];
  /** Not for walking, so drawn thin and never made to stand out. */
  isQuiet?: true;
}

/** Only a path known to be easy, open and visible is a solid line. The map, its key and the rows draw these. */
export const trailLines: Record<
  'closed' | 'bikeRun' | 'ungraded' | 'walk' | 'demanding' | 'faint' | 'caution' | 'alpine',
  TrailLineLook
> = {
  closed: { colour: 'peak', dashes: [0.8, 1.6], isQuiet: true },
  bikeRun: { colour: 'peak', dashes: [4, 1.5, 1, 1.5], isQuiet: true },
  ungraded: { colour: 'muted', dashes: [3.5, 1.3] },
  walk: { colour: 'path' },
  demanding: { colour: 'path', dashes: [2.6, 1.2] },
  faint: { colour: 'path', dashes: [1, 1.6] },
  caution: { colour: 'alpine', dashes: [4, 1.2, 1, 1.2] },
  alpine: { colour: 'alpine', dashes: [1.5, 0.9] },
};

/** Not mapped, then T1 to T6. None is amber, since a way up lies on paths and routes that are. */
export const gradeColours: Record<Scheme, string[]> = {
  light: ['#5F6672', '#1E7A3C', '#0B62C4', '#CF2A1E', '#A3189A', '#5B2AB5', '#1B1530'],
  dark: ['#AEB6C2', '#5BD47F', '#5DB1FF', '#FF6B61', '#F58AE6', '#B49AFF', '#F4F0FF'],
};

/** The colour of a way up. Grade 0, a stroll, looks like T1; null or -1 is not mapped. */
export const gradeColour = (grade: number | null, scheme: Scheme): string =>
  gradeColours[scheme][grade === null || grade < 0 ? 0 : Math.max(1, grade)]!;
