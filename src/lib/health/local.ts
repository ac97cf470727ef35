import { addHours, startOfToday } from 'date-fns';
import type { LatLon } from '@/domain/geo/geo';
import type { PulsePoint, RoutePoint, WorkoutSnapshot } from '@/domain/journal/records';
import { takeSnapshot, wholeMinutes } from '@/domain/journal/workout';
import type { HealthSource } from './types';

export type RawWorkout = Omit<WorkoutSnapshot, 'hrAvg' | 'hrMax' | 'durationMin'>;

function cannedHike(name: string, start: Date, hours: number, near: LatLon): RawWorkout {
  const seconds = hours * 3600;
  const route: RoutePoint[] = [];
  const heartRate: PulsePoint[] = [];
  for (let second = 0; second <= seconds; second++) {
    const turn = (2 * Math.PI * second) / seconds;
    const reach = hours * 0.004 * (1 + 0.15 * Math.sin(5 * turn) + 0.05 * Math.sin(23 * turn));
    const t = start.getTime() + second * 1000;
    route.push([near.lat + reach * Math.sin(turn), near.lon + 1.5 * reach * Math.cos(turn), t]);
    heartRate.push([t, Math.round(112 + 34 * Math.sin(turn / 2) + 8 * Math.sin(9 * turn))]);
  }
  return {
    workoutId: `canned-${name}-${start.getTime()}`,
    start: start.getTime(),
    end: start.getTime() + seconds * 1000,
    distanceM: hours * 3100,
    activeKcal: hours * 380,
    route,
    heartRate,
  };
}

/** A 12-hour hike and a walk with nothing recorded yesterday, and a 4-hour hike today. */
export function cannedWorkouts(near: LatLon): RawWorkout[] {
  const at = (hour: number): Date => addHours(startOfToday(), hour);
  const bare = { distanceM: null, activeKcal: null, route: [], heartRate: [] };
  return [
    cannedHike('long', at(-18), 12, near),
    { ...cannedHike('walk', at(-4), 0.5, near), ...bare },
    cannedHike('day', at(8), 4, near),
  ];
}

/** A health store for the demo and the tests. `askUser` stands for the system's permission sheet. */
export function localHealthSource(
  workouts: () => RawWorkout[],
  askUser: () => Promise<boolean>,
): HealthSource {
  const timed = (): (RawWorkout & { durationMin: number })[] =>
    workouts().map((it) => ({ ...it, durationMin: wholeMinutes(it.end - it.start) }));
  return {
    whenDenied: 'Permission to read workouts was denied. Turn the switch on to be asked again.',
    isAvailable: async () => true,
    requestPermission: askUser,
    listWorkouts: async (from, to) =>
      timed()
        .filter(({ start }) => start >= from.getTime() && start < to.getTime())
        .map(({ workoutId, start, end, durationMin, distanceM, route }) => ({
          ...{ workoutId, start, end, durationMin, distanceM },
          hasRoute: route.length > 1,
        })),
    async getWorkoutDetail(id) {
      const workout = timed().find(({ workoutId }) => workoutId === id);
      if (!workout) throw new Error('The workout is no longer readable');
      return takeSnapshot(workout);
    },
  };
}
