import type { Day } from '../quantities/day';
import type { AscentFigures } from './records';

/** The sums of one calendar month. A figure that no ascent gives is null. */
export interface MonthSums extends AscentFigures {
  year: number;
  /** 1 to 12. */
  month: number;
  ascents: number;
}

export type YearChoice = number | 'all';

const inYear = (months: MonthSums[], year: YearChoice): MonthSums[] =>
  months.filter((month) => year === 'all' || month.year === year);

export const yearsOf = (months: MonthSums[]): number[] =>
  [...new Set(months.map(({ year }) => year))].sort((a, b) => b - a);

export function totalsOf(
  months: MonthSums[],
  year: YearChoice,
): AscentFigures & { ascents: number } {
  const chosen = inYear(months, year);
  const sum = (figure: keyof AscentFigures | 'ascents'): number | null => {
    const known = chosen.flatMap((month) => month[figure] ?? []);
    return known.length > 0 ? known.reduce((a, b) => a + b) : null;
  };
  return {
    ascents: sum('ascents') ?? 0,
    durationMin: sum('durationMin'),
    distanceM: sum('distanceM'),
    gainM: sum('gainM'),
  };
}

/** Twelve values, January first. For all years, each month is summed over them. */
export function byMonth(
  months: MonthSums[],
  year: YearChoice,
  figure: 'ascents' | 'gainM',
): number[] {
  const values = new Array<number>(12).fill(0);
  for (const month of inYear(months, year)) values[month.month - 1]! += month[figure] ?? 0;
  return values;
}

/** Gain up to the end of each month. The running year stops at the running month. */
export function cumulativeGain(months: MonthSums[], year: number, today: Day): number[] {
  const [thisYear, thisMonth = 12] = today.split('-').map(Number);
  const lastLogged = Math.max(...inYear(months, year).map(({ month }) => month));
  let total = 0;
  return byMonth(months, year, 'gainM')
    .slice(0, year === thisYear ? Math.max(thisMonth, lastLogged) : 12)
    .map((gain) => (total += gain));
}
