import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { withWorkoutFigures, type AscentDraft } from '@/domain/journal/ascent-form';
import { dayEitherSide, type Day } from '@/domain/quantities/day';
import { formatDistance, formatHoursAndMinutes } from '@/domain/quantities/format';
import type { WorkoutSummary } from '@/domain/journal/workout';
import { ask } from '@/lib/device/ask';
import { healthSource } from '@/lib/health/source';
import type { HealthSource } from '@/lib/health/types';
import { workoutsLinkedElsewhere } from '@/lib/journal/workouts';
import { Problem } from '@/lib/problems';
import { changeSettings, useSettings } from '@/store/settings';
import { useAction, type Action } from './use-action';

async function fromHealthStore<T>(read: (source: HealthSource) => Promise<T>): Promise<T> {
  try {
    return await read(healthSource!);
  } catch {
    throw new Problem(
      'The health store could not be read. If access was taken away, turn the health connection off and on again in Settings.',
    );
  }
}

export const useIsHealthOn = (): boolean =>
  useSettings((settings) => settings.healthEnabled) && healthSource !== undefined;

export const useSwitchHealth = (): Action<boolean> =>
  useAction('The health connection is off', async (on) => {
    if (on) {
      if (!healthSource || !(await healthSource.isAvailable())) {
        throw new Problem('This device has no health store, so workouts cannot be linked.');
      }
      if (!(await healthSource.requestPermission())) throw new Problem(healthSource.whenDenied);
    }
    changeSettings({ healthEnabled: on });
  });

export type OfferedWorkout = WorkoutSummary & { isTaken: boolean };

export const useWorkoutsAround = (day: Day, ascentId: string): UseQueryResult<OfferedWorkout[]> =>
  useQuery({
    queryKey: ['health', day, ascentId],
    queryFn: async () => {
      const workouts = await fromHealthStore((source) =>
        source.listWorkouts(...dayEitherSide(day)),
      );
      const taken = await workoutsLinkedElsewhere(ascentId);
      return workouts.map((workout) => ({ ...workout, isTaken: taken.has(workout.workoutId) }));
    },
    // Health data is read live and not kept.
    gcTime: 0,
    staleTime: 0,
  });

export const useLinkWorkout = (
  change: (update: (draft: AscentDraft) => AscentDraft) => void,
): Action<string> =>
  useAction('The workout was not linked', async (workoutId) => {
    const workout = await fromHealthStore((source) => source.getWorkoutDetail(workoutId));
    change((draft) => ({ ...draft, workout }));
    const { units } = useSettings.getState();
    const figures = [formatHoursAndMinutes(workout.durationMin)];
    if (workout.distanceM !== null) figures.push(formatDistance(workout.distanceM, units));
    const wantsFigures = await ask({
      title: 'Copy duration and distance?',
      message: `The workout recorded ${figures.join(' and ')}.`,
      confirm: 'Copy',
      cancel: 'Keep mine',
    });
    if (wantsFigures) change((draft) => withWorkoutFigures(draft, workout));
  });
