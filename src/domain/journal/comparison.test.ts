import { fastestOf, paceOf } from './comparison';

const figures = (durationMin, distanceM) => ({ durationMin, distanceM, gainM: null });

test('pace is minutes a kilometre, and unknown without a distance', () => {
  expect([figures(240, 10_000), figures(60, 0), figures(null, 5000)].map(paceOf)).toEqual([
    24,
    null,
    null,
  ]);
});

test('fastest is the lowest pace, else the shortest time, and takes two to compare', () => {
  const [slow, quick, short] = [figures(240, 10_000), figures(300, 20_000), figures(60, null)];
  expect([...fastestOf([slow, quick, short])]).toEqual([quick]);
  expect([...fastestOf([figures(90, 0), short])]).toEqual([short]);
  expect(fastestOf([slow]).size).toBe(0);
});

test.each([figures(null, 9000), figures(200, 9000)])(
  'times are compared while only %j has a distance',
  (measured) => {
    const quick = figures(150, null);
    expect([...fastestOf([figures(180, null), quick, measured])]).toEqual([quick]);
  },
);
