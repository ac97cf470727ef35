import {
  isHealthDataAvailableAsync,
  queryQuantitySamples,
  queryWorkoutSamples,
  requestAuthorization,
  WorkoutActivityType,
  type FilterForWorkouts,
  type WorkoutProxyTyped,
} from '@kingstinct/react-native-healthkit';
import type { RoutePoint } from '@/domain/journal/records';
import {
  knownAmount,
  takeSnapshot,
  wholeMinutes,
  type WorkoutSummary,
} from '@/domain/journal/workout';
import type { HealthSource } from './types';

const HEART_RATE = 'HKQuantityTypeIdentifierHeartRate';
// Querying a type that was never requested crashes the app.
const READ = [
  'HKWorkoutTypeIdentifier',
  'HKWorkoutRouteTypeIdentifier',
  HEART_RATE,
  'HKQuantityTypeIdentifierDistanceWalkingRunning',
  'HKQuantityTypeIdentifierActiveEnergyBurned',
] as const;
const NO_LIMIT = 0;

const queryWorkouts = (filter: FilterForWorkouts): Promise<readonly WorkoutProxyTyped[]> =>
  queryWorkoutSamples({ filter, limit: NO_LIMIT, ascending: true });

// A workout's totals come in seconds, metres and kcal whatever the user's units.
const factsOf = (workout: WorkoutProxyTyped): Omit<WorkoutSummary, 'hasRoute'> => ({
  workoutId: workout.uuid,
  start: workout.startDate.getTime(),
  end: workout.endDate.getTime(),
  durationMin: wholeMinutes(workout.duration.quantity * 1000),
  distanceM: knownAmount(workout.totalDistance?.quantity),
});

async function routeOf(workout: WorkoutProxyTyped): Promise<RoutePoint[]> {
  return (await workout.getWorkoutRoutes()).flatMap(({ locations }) =>
    locations.map((at): RoutePoint => [at.latitude, at.longitude, at.date.getTime()]),
  );
}

export const healthKit: HealthSource = {
  isAvailable: isHealthDataAvailableAsync,

  async requestPermission() {
    if (!(await requestAuthorization({ toRead: READ }))) return false;
    // iOS never says that reading was denied: queries just come back empty.
    return (await queryWorkoutSamples({ limit: 1 })).length > 0;
  },

  async listWorkouts(startDate, endDate) {
    const summaries: WorkoutSummary[] = [];
    for (const workout of await queryWorkouts({
      date: { startDate, endDate, strictStartDate: true },
    })) {
      const type = workout.workoutActivityType;
      if (type !== WorkoutActivityType.hiking && type !== WorkoutActivityType.walking) continue;
      const routes = await workout.getWorkoutRoutes();
      summaries.push({
        ...factsOf(workout),
        hasRoute: routes.some(({ locations }) => locations.length > 1),
      });
    }
    return summaries;
  },

  async getWorkoutDetail(uuid) {
    const [workout] = await queryWorkouts({ uuid });
    if (!workout) throw new Error('The workout is no longer readable');
    const pulse = await queryQuantitySamples(HEART_RATE, {
      filter: { date: { startDate: workout.startDate, endDate: workout.endDate } },
      unit: 'count/min',
      limit: NO_LIMIT,
    });
    return takeSnapshot({
      ...factsOf(workout),
      activeKcal: knownAmount(workout.totalEnergyBurned?.quantity),
      route: await routeOf(workout),
      heartRate: pulse.map((sample) => [sample.startDate.getTime(), sample.quantity]),
    });
  },
};
