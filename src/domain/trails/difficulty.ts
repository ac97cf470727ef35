import { CAUTION, type WayKind, type WayTraits } from './traits';

/** From the easiest to the most serious. `unknown` has no place in this order. */
export const DIFFICULTIES = [
  'T1',
  'T2',
  'T3',
  'T4',
  'T5',
  'T6',
  'ferrata',
  'climbing',
  'glacier',
] as const;

export type KnownDifficulty = (typeof DIFFICULTIES)[number];
export type Difficulty = KnownDifficulty | 'unknown';

// Built for wheels, so they need no grade to be known as easy.
export const ROADS = new Set<WayKind>(['cycleway', 'track', 'service', 'lane', 'road']);

/** How hard one way is. Every colour, badge and limit starts from this. */
export function difficultyOf({ kind, grade, flags }: Omit<WayTraits, 'notes'>): Difficulty {
  if (flags & CAUTION.glacier) return 'glacier';
  if (flags & CAUTION.ferrata) return 'ferrata';
  if (flags & CAUTION.climbing) return 'climbing';
  if (grade !== null) return DIFFICULTIES[Math.max(0, grade - 1)]!;
  return ROADS.has(kind) ? 'T1' : 'unknown';
}
