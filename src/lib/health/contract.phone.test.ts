import { Platform } from 'react-native';
import { health, hike } from '@test/phone/health';
import { localHealthSource } from './local';
import { healthSource } from './source';

const HOUR = 3_600_000;
const T0 = Date.UTC(2024, 6, 14);
const DAY = [new Date(T0), new Date(T0 + 24 * HOUR)];
const local = localHealthSource(
  () => (health.allows ? health.workouts.filter(({ kind }) => kind !== 'cycling') : []),
  async () => health.allows,
);

describe.each([
  [Platform.OS, healthSource],
  ['local', local],
])('the %s health source', (_, source) => {
  async function holding(...workouts) {
    health.workouts = workouts;
    expect([await source.isAvailable(), await source.requestPermission()]).toEqual([true, true]);
  }

  test('answers false to a denied request', async () => {
    Object.assign(health, { workouts: [hike(T0)], allows: false });
    expect(await source.requestPermission()).toBe(false);
  });

  test('lists the hikes and walks that start in the span, earliest first', async () => {
    const bare = { kind: 'walking', distanceM: null, route: [] };
    await holding(
      hike(T0 - HOUR),
      hike(T0 + 4 * HOUR),
      hike(T0 + 8 * HOUR, { kind: 'cycling' }),
      hike(T0 + 12 * HOUR, bare),
      hike(T0 + 24 * HOUR),
    );
    const facts = (hour) => ({
      workoutId: `hike-${T0 + hour * HOUR}`,
      start: T0 + hour * HOUR,
      end: T0 + (hour + 3) * HOUR,
      durationMin: 180,
    });
    expect(await source.listWorkouts(...DAY)).toEqual([
      { ...facts(4), distanceM: 9500, hasRoute: true },
      { ...facts(12), distanceM: null, hasRoute: false },
    ]);
  });

  test('gives metres, kcal, beats a minute and the route in order', async () => {
    const { kind: _kind, ...workout } = hike(T0);
    await holding(hike(T0));
    expect(await source.getWorkoutDetail(workout.workoutId)).toEqual({
      ...workout,
      durationMin: 180,
      hrAvg: 130,
      hrMax: 170,
    });
  });

  test('gives null, never 0, for what a workout lacks', async () => {
    const lacking = { distanceM: null, activeKcal: null, route: [], heartRate: [] };
    await holding(hike(T0, lacking));
    expect(await source.getWorkoutDetail(`hike-${T0}`)).toMatchObject({
      ...lacking,
      hrAvg: null,
      hrMax: null,
    });
  });

  test('thins twelve hours of a point a second, and keeps the true maximum and both ends', async () => {
    const seconds = Array.from({ length: 43_201 }, (_, second) => T0 + second * 1000);
    const route = seconds.map((t, i) => [46 + i / 1e6, 8, t]);
    await holding(
      hike(T0, {
        end: T0 + 12 * HOUR,
        route,
        heartRate: seconds.map((t, i) => [t, i === 777 ? 191 : 120]),
      }),
    );
    const snapshot = await source.getWorkoutDetail(`hike-${T0}`);
    expect([
      snapshot.route.length,
      snapshot.heartRate.length,
      snapshot.hrAvg,
      snapshot.hrMax,
    ]).toEqual([2000, 240, 120, 191]);
    expect([snapshot.route[0], snapshot.route.at(-1)]).toEqual([route[0], route.at(-1)]);
  });

  test('rejects for a workout once access is revoked', async () => {
    await holding(hike(T0));
    health.revoke();
    await expect(source.getWorkoutDetail(`hike-${T0}`)).rejects.toThrow();
  });
});

describe('the phone’s own source', () => {
  beforeEach(async () => {
    health.workouts = [hike(T0)];
    await healthSource.requestPermission();
  });

  test('asks only to read, and only what is shown', () => {
    expect(health.asked).toEqual(
      Platform.OS === 'ios'
        ? [
            'WorkoutTypeIdentifier',
            'WorkoutRouteTypeIdentifier',
            'QuantityTypeIdentifierHeartRate',
            'QuantityTypeIdentifierDistanceWalkingRunning',
            'QuantityTypeIdentifierActiveEnergyBurned',
          ].map((type) => `HK${type}`)
        : [
            'ExerciseSession',
            'Distance',
            'ActiveCaloriesBurned',
            'HeartRate',
            'ReadHealthDataHistory',
          ],
    );
  });

  const detailOf = (start) => healthSource.getWorkoutDetail(`hike-${start}`);

  test.each([{ isCondensed: true }, { hasStatistics: false }])(
    'gives the true average and maximum heart rate of a workout with %j',
    async (trait) => {
      health.workouts = [hike(T0, trait)];
      expect(await detailOf(T0)).toMatchObject({ hrAvg: 130, hrMax: 170 });
    },
  );

  test('leaves pauses out of the duration, though another app recorded through them', async () => {
    health.workouts = [hike(T0, { pausedMin: 45 }), hike(T0 + 1000, { app: 'phone' })];
    const listed = await healthSource.listWorkouts(...DAY);
    expect(listed.map(({ durationMin }) => durationMin)).toEqual([135, 180]);
    expect((await detailOf(T0)).durationMin).toBe(135);
  });

  test('lists and links a workout with unreadable parts, and the others whole', async () => {
    const unreadable = ['route', 'totals', 'heartRate'];
    health.workouts = [hike(T0, { unreadable }), hike(T0 + 4 * HOUR)];
    expect(await healthSource.listWorkouts(...DAY)).toMatchObject([
      { durationMin: 180 },
      { distanceM: 9500, hasRoute: true },
    ]);
    expect(await detailOf(T0)).toMatchObject({ durationMin: 180, route: [], hrAvg: null });
  });

  test('links a workout whose route was declined', async () => {
    health.sharesRoutes = false;
    expect(await healthSource.getWorkoutDetail(`hike-${T0}`)).toMatchObject({
      route: [],
      distanceM: 9500,
    });
  });
});
