import { difficultyOf, ROADS, type Difficulty } from './difficulty';
import { CAUTION, type WayTraits } from './traits';

/** The lines that a way can be drawn with. The cache stores their order, and that of `LINE_MARKS`. */
export const TRAIL_LINES = [
  'T1',
  'unknown',
  'T3',
  'T2',
  'alpine',
  'bikeRun',
  'closed',
  'track',
] as const;
export type TrailLine = (typeof TRAIL_LINES)[number];

export const LINE_OF_DIFFICULTY: Record<Difficulty, TrailLine> = {
  unknown: 'unknown',
  T1: 'T1',
  T2: 'T2',
  T3: 'T3',
  T4: 'alpine',
  T5: 'alpine',
  T6: 'alpine',
  ferrata: 'alpine',
  climbing: 'alpine',
  glacier: 'alpine',
};

export function lineOf(traits: Omit<WayTraits, 'notes'>): TrailLine {
  if (traits.flags & CAUTION.closed) return 'closed';
  if (traits.flags & CAUTION.bikeRun) return 'bikeRun';
  const line = LINE_OF_DIFFICULTY[difficultyOf(traits)];
  return line === 'T1' && ROADS.has(traits.kind) ? 'track' : line;
}

/** A caution is drawn across a line, which keeps the colour and dashes of its difficulty. */
export const LINE_MARKS = ['none', 'faint', 'warning'] as const;
export type LineMark = (typeof LINE_MARKS)[number];

const FAINT = CAUTION.faint | CAUTION.abandoned | CAUTION.informal;
const RESTRICTED = CAUTION.closedAtTimes | CAUTION.permit | CAUTION.military;
const RISKY = CAUTION.hazard | CAUTION.aided | CAUTION.ferrata | CAUTION.climbing | CAUTION.glacier;

export function markOf({ flags }: Pick<WayTraits, 'flags'>): LineMark {
  if (flags & (RESTRICTED | RISKY)) return 'warning';
  return flags & FAINT ? 'faint' : 'none';
}
