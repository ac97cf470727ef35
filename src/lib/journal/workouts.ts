import { workoutShape, type WorkoutSnapshot } from '@/domain/journal/records';
import { messageOf, Problem } from '../problems';
import type { Sql } from '../sqlite/database';
import { journal } from './database';

/** Null for a damaged snapshot too, which must not cost its ascent. */
export async function getSnapshot(sql: Sql, ascentId: string): Promise<WorkoutSnapshot | null> {
  const [row] = await sql.all<{ route: string; heartRate: string }>(
    `SELECT workout_id AS workoutId, started_at AS start, ended_at AS "end",
            duration_min AS durationMin, distance_m AS distanceM, active_kcal AS activeKcal,
            hr_avg AS hrAvg, hr_max AS hrMax, route, heart_rate AS heartRate
     FROM workouts WHERE ascent_id = ?`,
    [ascentId],
  );
  if (!row) return null;
  try {
    const [route, heartRate] = [row.route, row.heartRate].map((it): unknown => JSON.parse(it));
    return workoutShape.parse({ ...row, route, heartRate });
  } catch {
    return null;
  }
}

export async function replaceSnapshot(
  sql: Sql,
  ascentId: string,
  workout: WorkoutSnapshot | null,
): Promise<void> {
  await sql.run('DELETE FROM workouts WHERE ascent_id = ?', [ascentId]);
  if (!workout) return;
  try {
    await sql.run(
      `INSERT INTO workouts (workout_id, ascent_id, started_at, ended_at, duration_min, distance_m,
                             active_kcal, hr_avg, hr_max, route, heart_rate)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
      [
        workout.workoutId,
        ascentId,
        workout.start,
        workout.end,
        workout.durationMin,
        workout.distanceM,
        workout.activeKcal,
        workout.hrAvg,
        workout.hrMax,
        JSON.stringify(workout.route),
        JSON.stringify(workout.heartRate),
      ],
    );
  } catch (error) {
    if (!messageOf(error).includes('UNIQUE')) throw error;
    throw new Problem('That workout is linked to another ascent. Unlink it there first.');
  }
}

export const unlinkWorkout = (ascentId: string): Promise<void> =>
  journal.write((sql) => replaceSnapshot(sql, ascentId, null));

export async function workoutsLinkedElsewhere(ascentId: string): Promise<Set<string>> {
  const rows = await journal.read((sql) =>
    sql.all<{ id: string }>('SELECT workout_id AS id FROM workouts WHERE ascent_id != ?', [
      ascentId,
    ]),
  );
  return new Set(rows.map(({ id }) => id));
}
