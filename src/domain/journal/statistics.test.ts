import { byMonth, cumulativeGain, totalsOf } from './statistics';

test('totals leave unknown figures out, and the running year stops at this month', () => {
  const month = (year, month, gainM) => ({
    year,
    month,
    ascents: 2,
    durationMin: null,
    distanceM: null,
    gainM,
  });
  const months = [month(2024, 2, 500), month(2024, 12, null), month(2025, 2, 100)];
  expect(totalsOf(months, 2024)).toEqual({
    ascents: 4,
    durationMin: null,
    distanceM: null,
    gainM: 500,
  });
  expect(byMonth(months, 'all', 'gainM').slice(0, 3)).toEqual([0, 600, 0]);
  expect(cumulativeGain(months, 2025, '2025-03-01')).toEqual([0, 100, 100]);
  expect(cumulativeGain(months, 2024, '2025-03-01')).toHaveLength(12);
});
