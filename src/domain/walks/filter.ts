import { minutesThereAndBack } from './profile';
import { mayPassLimit, passesLimit, verdictOf, type GradeLimit, type Verdict } from './verdict';
import type { Walk } from './walk';

/** What the lists are narrowed to. */
export interface WalkFilter {
  /** Only peaks with a way up. Each limit implies it. */
  needsPath: boolean;
  grade: GradeLimit | null;
  /** There and back. */
  hours: number | null;
  /** Under a grade limit, those whose difficulty is unknown are listed in place of those that pass. */
  showsUnknown: boolean;
}

export const NO_FILTER: WalkFilter = {
  needsPath: false,
  grade: null,
  hours: null,
  showsUnknown: false,
};
export const HOUR_LIMITS = [3, 5, 8];

export const narrowsPeaks = ({ needsPath, grade, hours }: WalkFilter): boolean =>
  needsPath || grade !== null || hours !== null;

// Steep ways up average no more, so a limit by distance errs on the short side.
const STEEP_METRES_PER_HOUR = 1500;

/** What stands for a limit of hours where heights are not known. */
export const lengthLimitM = (hours: number): number => hours * STEEP_METRES_PER_HOUR;

function fitsHours(walk: Walk, hours: number | null): boolean {
  if (hours === null) return true;
  const minutes = minutesThereAndBack(walk);
  return minutes === null ? 2 * walk.lengthM <= lengthLimitM(hours) : minutes <= 60 * hours;
}

/** What a list shows under a grade limit, and what it cannot judge. */
export function narrowByGrade<T>(
  items: T[],
  verdictFor: (item: T) => Verdict,
  { grade, showsUnknown }: WalkFilter,
): { shown: T[]; unknown: T[] } {
  if (grade === null) return { shown: items, unknown: [] };
  const verdicts = items.map(verdictFor);
  const unknown = items.filter((_, i) => mayPassLimit(verdicts[i]!, grade));
  const shown = showsUnknown ? unknown : items.filter((_, i) => passesLimit(verdicts[i]!, grade));
  return { shown, unknown };
}

export function narrowPeaks<Peak extends { key: string }>(
  peaks: Peak[],
  walks: ReadonlyMap<string, Walk>,
  filter: WalkFilter,
): { shown: Peak[]; unknown: Peak[] } {
  if (!narrowsPeaks(filter)) return { shown: peaks, unknown: [] };
  const fitting = peaks.filter(
    ({ key }) => walks.has(key) && fitsHours(walks.get(key)!, filter.hours),
  );
  return narrowByGrade(fitting, ({ key }) => verdictOf(walks.get(key)!), filter);
}
