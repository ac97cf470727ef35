import { peak } from '@test/records';
import { axisTicks } from '../quantities/axis';
import { fastestOf, paceOf } from './comparison';
import * as format from '../quantities/format';
import { byMonth, cumulativeGain, totalsOf } from './statistics';
import { listSummits } from './summit-list';

const figures = (durationMin, distanceM) => ({ durationMin, distanceM, gainM: null });

test.each([
  [format.formatHeight(2944.8, 'metric'), '2,945 m'],
  [format.formatHeight(1100, 'imperial'), '3,609 ft'],
  [format.formatHeight(-0.2, 'metric'), '0 m'],
  [format.formatHeight(null, 'metric'), '–'],
  [format.formatDistance(12_000, 'metric'), '12 km'],
  [format.formatDistance(12_000, 'imperial'), '7.46 mi'],
  [format.formatNumber(1_234_567.891, 3), '1,234,567.891'],
  [format.formatSpan(999.6, 'metric'), '1 km'],
  [format.formatTrailLength(500, 'imperial'), '1,640 ft'],
  [format.formatSpan(250, 'imperial'), '820 ft'],
  [format.formatAveragePace(paceOf(figures(240, 10_000)), 'metric'), '24 min/km'],
  [format.formatAveragePace(18, 'imperial'), '29 min/mi'],
  [format.formatAveragePace(paceOf(figures(60, 0)), 'metric'), '–'],
  [format.formatHoursAndMinutes(65), '1:05 h'],
  [format.formatCompass(350) + format.formatHeading(359.7), 'N0°'],
  [
    format.formatAge(new Date(2025, 2, 29, 23).getTime(), new Date(2025, 2, 31, 1).getTime()),
    '2 days ago',
  ],
])('%s', (shown, wanted) => expect(shown).toBe(wanted));

test('fastest is the lowest pace, else the shortest time, and takes two to compare', () => {
  const [slow, quick, short] = [figures(240, 10_000), figures(300, 20_000), figures(60, null)];
  expect([...fastestOf([slow, quick, short])]).toEqual([quick]);
  expect([...fastestOf([figures(90, 0), short])]).toEqual([short]);
  expect(fastestOf([slow, short]).size).toBe(0);
  expect(fastestOf([slow]).size).toBe(0);
});

describe('the summit list', () => {
  const summits = [
    peak({ name: 'Zugspitze', elevationM: 2000, ascentCount: 2 }),
    peak({ name: 'Écrins Nord', elevationM: null, isFavourite: true }),
    peak({ name: 'ecrins', elevationM: 3000, ascentCount: 1 }),
  ];
  const names = (listing) =>
    listSummits(summits, {
      filter: 'all',
      search: '',
      listSort: 'height',
      sortDir: 'desc',
      ...listing,
    })
      .map(({ name }) => name)
      .join();

  test.each([
    [{}, 'ecrins,Zugspitze,Écrins Nord'],
    [{ sortDir: 'asc' }, 'Zugspitze,ecrins,Écrins Nord'],
    [{ listSort: 'name', sortDir: 'asc' }, 'ecrins,Écrins Nord,Zugspitze'],
    [{ listSort: 'count' }, 'Zugspitze,ecrins,Écrins Nord'],
    [{ filter: 'favourites' }, 'Écrins Nord'],
    [{ filter: 'climbed', search: ' ÉCR ' }, 'ecrins'],
    [{ search: '%' }, ''],
  ])('%j', (listing, wanted) => expect(names(listing)).toBe(wanted));
});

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

test('axes have whole, round ticks', () => {
  expect(axisTicks(0, 0)).toEqual([0, 1]);
  expect(axisTicks(0, 1100)).toEqual([0, 500, 1000, 1500]);
  expect(axisTicks(104, 154)).toEqual([100, 120, 140, 160]);
});
