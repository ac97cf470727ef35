import type { MonthSums, YearChoice } from '@/domain/journal/statistics';
import { journal } from './database';

export interface JournalSums {
  months: MonthSums[];
  summitsClimbed: number;
  highest: { name: string; elevationM: number } | null;
}

/** Every month's sums, and the summits of the chosen year. */
export const readSums = (year: YearChoice): Promise<JournalSums> =>
  journal.read(async (sql) => {
    const months = await sql.all<MonthSums>(
      `SELECT CAST(substr(date, 1, 4) AS INTEGER) AS year, CAST(substr(date, 6, 2) AS INTEGER) AS month,
              count(*) AS ascents, sum(duration_min) AS durationMin, sum(distance_m) AS distanceM,
              sum(gain_m) AS gainM
       FROM ascents GROUP BY substr(date, 1, 7)`,
    );
    const [summits] = await sql.all<{ count: number; name: string; elevationM: number | null }>(
      `SELECT count(*) AS count, name, max(elevation_m) AS elevationM FROM summits
       WHERE EXISTS (SELECT 1 FROM ascents WHERE summit_id = summits.id AND date BETWEEN ? AND ?)`,
      year === 'all' ? ['0000-01-01', '9999-12-31'] : [`${year}-01-01`, `${year}-12-31`],
    );
    const { count, name, elevationM } = summits!;
    return {
      months,
      summitsClimbed: count,
      highest: elevationM === null ? null : { name, elevationM },
    };
  });
