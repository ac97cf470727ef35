import { health, hike } from '@test/phone/health';
import { healthSource } from './source';

test('types that were not granted are missing, and the workout still links', async () => {
  Object.assign(health, { workouts: [hike(0)], withheld: ['Distance', 'HeartRate'] });
  expect(await healthSource.requestPermission()).toBe(true);
  expect(await healthSource.getWorkoutDetail('hike-0')).toMatchObject({
    distanceM: null,
    hrAvg: null,
    activeKcal: 820,
  });
});
