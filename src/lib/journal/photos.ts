import type { Photo } from '@/domain/journal/records';
import type { Sql } from '../sqlite/database';
import { insertRows } from '../sqlite/insert-rows';

export type PhotoRow = Photo & { ascentId: string; sortIndex: number };

export const PHOTO_COLUMNS = 'id, file_uri AS fileUri, width, height, taken_at AS takenAt';

export const listPhotos = (sql: Sql, ascentId: string): Promise<Photo[]> =>
  sql.all(`SELECT ${PHOTO_COLUMNS} FROM photos WHERE ascent_id = ? ORDER BY sort_index`, [
    ascentId,
  ]);

export const insertPhotos = (sql: Sql, photos: PhotoRow[]): Promise<void> =>
  insertRows(
    sql,
    'INSERT INTO photos (id, ascent_id, file_uri, width, height, taken_at, sort_index) VALUES ?',
    photos,
    (it) => [it.id, it.ascentId, it.fileUri, it.width, it.height, it.takenAt, it.sortIndex],
  );

/** Deletes the photo records of one ascent, or of a summit's ascents, and gives their files. */
export async function deletePhotos(
  sql: Sql,
  ascentColumn: 'id' | 'summit_id',
  value: string,
): Promise<string[]> {
  const rows = await sql.all<{ file_uri: string }>(
    `DELETE FROM photos WHERE ascent_id IN (SELECT id FROM ascents WHERE ${ascentColumn} = ?)
     RETURNING file_uri`,
    [value],
  );
  return rows.map((row) => row.file_uri);
}
