import type { Day } from '@/domain/quantities/day';
import type { Peak } from '@/domain/peaks/peaks';
import type { Ascent, AscentValues, WholeAscent } from '@/domain/journal/records';
import type { Sql } from '../sqlite/database';
import { insertRows } from '../sqlite/insert-rows';
import { journal } from './database';
import { deletePhotos, insertPhotos, listPhotos } from './photos';
import { copyIntoJournal, dropIfUnused } from './summits';
import { getSnapshot, replaceSnapshot } from './workouts';

export const ASCENT_COLUMNS = `id, summit_id AS summitId, date, duration_min AS durationMin,
  distance_m AS distanceM, gain_m AS gainM, notes, created_at AS createdAt, updated_at AS updatedAt,
  (SELECT workout_id FROM workouts WHERE ascent_id = ascents.id) AS workoutId`;

const selectAscents = (sql: Sql, column: 'id' | 'summit_id', value: string): Promise<Ascent[]> =>
  sql.all(
    `SELECT ${ASCENT_COLUMNS} FROM ascents WHERE ${column} = ? ORDER BY date DESC, created_at DESC`,
    [value],
  );

/** Newest first. */
export const listAscents = (summitId: string): Promise<Ascent[]> =>
  journal.read((sql) => selectAscents(sql, 'summit_id', summitId));

export const getAscent = (id: string): Promise<WholeAscent | null> =>
  journal.read(async (sql) => {
    const [ascent] = await selectAscents(sql, 'id', id);
    if (!ascent) return null;
    return { ...ascent, photos: await listPhotos(sql, id), workout: await getSnapshot(sql, id) };
  });

export async function hasOtherAscentOn(date: Day, ascentId: string): Promise<boolean> {
  const rows = await journal.read((sql) =>
    sql.all('SELECT 1 FROM ascents WHERE date = ? AND id != ? LIMIT 1', [date, ascentId]),
  );
  return rows.length > 0;
}

export type AscentRow = Omit<Ascent, 'workoutId'>;

export const writeAscents = (sql: Sql, ascents: AscentRow[]): Promise<void> =>
  insertRows(
    sql,
    `INSERT INTO ascents (id, summit_id, date, duration_min, distance_m, gain_m, notes, created_at, updated_at)
     VALUES ? ON CONFLICT (id) DO UPDATE SET summit_id = excluded.summit_id, date = excluded.date,
       duration_min = excluded.duration_min, distance_m = excluded.distance_m,
       gain_m = excluded.gain_m, notes = excluded.notes, updated_at = excluded.updated_at`,
    ascents,
    (it) => [
      it.id,
      it.summitId,
      it.date,
      it.durationMin,
      it.distanceM,
      it.gainM,
      it.notes,
      it.createdAt,
      it.updatedAt,
    ],
  );

export interface AscentToSave extends AscentValues, Pick<WholeAscent, 'id' | 'photos' | 'workout'> {
  summit: Peak;
}

/** Saves the ascent with its summit, photo records and snapshot. Gives the photo files to delete. */
export const upsertAscent = (ascent: AscentToSave): Promise<string[]> =>
  journal.write(async (sql) => {
    const { id } = ascent;
    const [before] = await selectAscents(sql, 'id', id);
    const summitId = await copyIntoJournal(sql, ascent.summit);
    const now = Date.now();
    await writeAscents(sql, [{ ...ascent, summitId, createdAt: now, updatedAt: now }]);
    await replaceSnapshot(sql, id, ascent.workout);
    if (before) await dropIfUnused(sql, before.summitId);
    const files = await deletePhotos(sql, 'id', id);
    const photos = ascent.photos.map((photo, sortIndex) => ({ ...photo, ascentId: id, sortIndex }));
    await insertPhotos(sql, photos);
    return files.filter((file) => !photos.some(({ fileUri }) => fileUri === file));
  });

/** Gives the photo files to delete. */
export const deleteAscent = ({ id, summitId }: Ascent): Promise<string[]> =>
  journal.write(async (sql) => {
    const files = await deletePhotos(sql, 'id', id);
    await sql.run('DELETE FROM ascents WHERE id = ?', [id]);
    await dropIfUnused(sql, summitId);
    return files;
  });
