import { health, hike } from '@test/phone/health';
import { healthConnect } from './health-connect';

test('types that were not granted are missing, and the workout still links', async () => {
  Object.assign(health, { workouts: [hike(0)], withheld: ['Distance', 'HeartRate'] });
  expect(await healthConnect.requestPermission()).toBe(true);
  expect(await healthConnect.getWorkoutDetail('hike-0')).toMatchObject({
    distanceM: null,
    hrAvg: null,
    activeKcal: 820,
  });
});
