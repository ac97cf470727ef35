import {
  isHealthDataAvailableAsync,
  queryQuantitySamples,
  queryWorkoutSamples,
  requestAuthorization,
  WorkoutActivityType,
  type FilterForWorkouts,
  type WorkoutProxyTyped,
  type WorkoutRouteLocation,
} from '@kingstinct/react-native-healthkit';
import {
  knownAmount,
  takeSnapshot,
  wholeMinutes,
  type WorkoutSummary,
} from '@/domain/journal/workout';
import { ifReadable } from './if-readable';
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
const BPM = 'count/min';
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

const locationsOf = async (workout: WorkoutProxyTyped): Promise<WorkoutRouteLocation[]> =>
  (await ifReadable(workout.getWorkoutRoutes()))?.flatMap(({ locations }) => locations) ?? [];

export const healthSource: HealthSource = {
  whenDenied:
    'No workouts could be read. Either permission was denied, or Health has no workouts yet. You can allow access in the Health app, under Sharing, Apps.',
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
      summaries.push({
        ...factsOf(workout),
        hasRoute: (await locationsOf(workout)).length > 1,
      });
    }
    return summaries;
  },

  async getWorkoutDetail(uuid) {
    const [workout] = await queryWorkouts({ uuid });
    if (!workout) throw new Error('The workout is no longer readable');
    const pulse = await ifReadable(
      queryQuantitySamples(HEART_RATE, {
        filter: { date: { startDate: workout.startDate, endDate: workout.endDate } },
        unit: BPM,
        limit: NO_LIMIT,
      }),
    );
    // HealthKit condenses older readings into series, each of which arrives as one mean.
    const statistics = await ifReadable(workout.getStatistic(HEART_RATE, BPM));
    return takeSnapshot({
      ...factsOf(workout),
      activeKcal: knownAmount(workout.totalEnergyBurned?.quantity),
      route: (await locationsOf(workout)).map((at) => [
        at.latitude,
        at.longitude,
        at.date.getTime(),
      ]),
      heartRate: (pulse ?? []).map(({ startDate, endDate, quantity }) => [
        (startDate.getTime() + endDate.getTime()) / 2,
        quantity,
      ]),
      hrAvg: statistics?.averageQuantity?.quantity,
      hrMax: statistics?.maximumQuantity?.quantity,
    });
  },
};
