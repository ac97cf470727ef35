// Adds another journal's records to this one. The rules are in docs/backup.md.
import type { WorkoutSnapshot } from '@/domain/journal/records';
import type { Sql } from '../sqlite/database';
import { insertRows } from '../sqlite/insert-rows';
import { LIST } from '../sqlite/list';
import { selectAll, type AllRecords } from './all-records';
import { journal } from './database';
import { mergeSummits } from './merge-summits';
import { IS_UNUSED } from './summits';
import { replaceSnapshot } from './workouts';

type Incoming = AllRecords['ascents'][number];

export interface Merged {
  summitsAdded: number;
  ascentsAdded: number;
  ascentsUpdated: number;
  /** Workouts that another ascent here holds. */
  workoutsLeftOut: number;
}

const idsOf = (records: { id: string }[]): string => JSON.stringify(records.map(({ id }) => id));

const upsertAscents = (
  sql: Sql,
  ascents: Incoming[],
  summitIds: Map<string, string>,
): Promise<void> =>
  insertRows(
    sql,
    `INSERT INTO ascents (id, summit_id, date, duration_min, distance_m, gain_m, notes, created_at, updated_at)
     VALUES ? ON CONFLICT (id) DO UPDATE SET summit_id = excluded.summit_id, date = excluded.date,
       duration_min = excluded.duration_min, distance_m = excluded.distance_m,
       gain_m = excluded.gain_m, notes = excluded.notes, updated_at = excluded.updated_at`,
    ascents,
    (it) => [
      it.id,
      summitIds.get(it.summitId)!,
      it.date,
      it.durationMin,
      it.distanceM,
      it.gainM,
      it.notes,
      it.createdAt,
      it.updatedAt,
    ],
  );

/** An ascent keeps the photos of both sides: first those of the later edit, in its order. */
async function mergePhotos(sql: Sql, later: Incoming[], earlier: Incoming[]): Promise<void> {
  const [here] = await sql.all<{ last: number | null }>(
    'SELECT max(sort_index) AS last FROM photos',
  );
  const behind = later.reduce(
    (most, it) => Math.max(most, it.photos.length),
    (here!.last ?? 0) + 1,
  );
  const insert = (ascents: Incoming[], first: number, onConflict: string): Promise<void> =>
    insertRows(
      sql,
      `INSERT INTO photos (id, ascent_id, file_uri, width, height, taken_at, sort_index)
       VALUES ? ON CONFLICT (id) DO ${onConflict}`,
      ascents.flatMap(({ id, photos }) =>
        photos.map((it, i) => [it.id, id, it.fileUri, it.width, it.height, it.takenAt, first + i]),
      ),
      (row) => row,
    );
  await sql.run(`UPDATE photos SET sort_index = sort_index + ? WHERE ascent_id IN ${LIST}`, [
    behind,
    idsOf(later),
  ]);
  await insert(later, 0, 'UPDATE SET sort_index = excluded.sort_index');
  await insert(earlier, behind, 'NOTHING');
}

/** Gives how many were left out. */
async function mergeWorkouts(
  sql: Sql,
  later: Incoming[],
  workoutOf: (ascentId: string) => Promise<WorkoutSnapshot>,
): Promise<number> {
  const linked = later.filter(({ workoutId }) => workoutId !== null);
  // A later edit may have moved a workout from one of these ascents to another.
  await sql.run(`DELETE FROM workouts WHERE ascent_id IN ${LIST} AND workout_id IN ${LIST}`, [
    idsOf(later),
    JSON.stringify(linked.map(({ workoutId }) => workoutId)),
  ]);
  let leftOut = 0;
  for (const { id, workoutId } of linked) {
    const holders = await sql.all('SELECT 1 FROM workouts WHERE workout_id = ?', [workoutId]);
    if (holders.length > 0) leftOut++;
    else await replaceSnapshot(sql, id, await workoutOf(id));
  }
  return leftOut;
}

/** One transaction: if a workout cannot be read, nothing changes. */
export const mergeRecords = (
  { summits, ascents }: AllRecords,
  workoutOf: (ascentId: string) => Promise<WorkoutSnapshot>,
): Promise<Merged> =>
  journal.write(async (sql) => {
    const rows = await selectAll<{ id: string; at: number }>(
      sql,
      'SELECT id, updated_at AS at FROM ascents ORDER BY rowid',
    );
    const editedHere = new Map(rows.map(({ id, at }) => [id, at]));
    const isLater = ({ id, updatedAt }: Incoming): boolean =>
      updatedAt > (editedHere.get(id) ?? -Infinity);
    const later = ascents.filter(isLater);

    const { idsHere, added } = await mergeSummits(sql, summits);
    await upsertAscents(sql, later, idsHere);
    await mergePhotos(
      sql,
      later,
      ascents.filter((ascent) => !isLater(ascent)),
    );
    const workoutsLeftOut = await mergeWorkouts(sql, later, workoutOf);

    // A later edit may have moved a summit's last ascent away. It stays if either side starred it.
    const starred = summits.filter((it) => it.isFavourite).map(({ id }) => idsHere.get(id));
    await sql.run(`UPDATE summits SET is_favourite = 1 WHERE ${IS_UNUSED} AND id IN ${LIST}`, [
      JSON.stringify(starred),
    ]);
    await sql.run(`DELETE FROM summits WHERE ${IS_UNUSED}`);

    const [kept] = await sql.all<{ count: number }>(
      `SELECT count(*) AS count FROM summits WHERE id IN ${LIST}`,
      [JSON.stringify(added)],
    );
    const ascentsUpdated = later.filter(({ id }) => editedHere.has(id)).length;
    return {
      summitsAdded: kept!.count,
      ascentsAdded: later.length - ascentsUpdated,
      ascentsUpdated,
      workoutsLeftOut,
    };
  });
