import type { WorkoutSnapshot } from '@/domain/journal/records';
import type { WorkoutSummary } from '@/domain/journal/workout';

export interface HealthSource {
  isAvailable(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** Hiking and walking workouts that start from `from` up to `to`, earliest first. */
  listWorkouts(from: Date, to: Date): Promise<WorkoutSummary[]>;
  /** Rejects when the workout is gone or may no longer be read. */
  getWorkoutDetail(id: string): Promise<WorkoutSnapshot>;
  /** What to tell someone whose permission request came back false. */
  whenDenied: string;
}
