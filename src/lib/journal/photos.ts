import type { Photo } from '@/domain/journal/records';
import type { Sql, SqlValue } from '../sqlite/database';
import { insertRows } from '../sqlite/insert-rows';

export const photoFileName = (photoId: string): string => `${photoId}.jpg`;

export async function photoFilesWhere(
  sql: Sql,
  where: string,
  params: SqlValue[],
): Promise<string[]> {
  const rows = await sql.all<{ file_uri: string }>(
    `SELECT file_uri FROM photos WHERE ${where}`,
    params,
  );
  return rows.map((row) => row.file_uri);
}

export const PHOTO_COLUMNS = 'id, file_uri AS fileUri, width, height, taken_at AS takenAt';

export const listPhotos = (sql: Sql, ascentId: string): Promise<Photo[]> =>
  sql.all(`SELECT ${PHOTO_COLUMNS} FROM photos WHERE ascent_id = ? ORDER BY sort_index`, [
    ascentId,
  ]);

/** Gives the files that the ascent no longer names. */
export async function replacePhotos(
  sql: Sql,
  ascentId: string,
  photos: Photo[],
): Promise<string[]> {
  const before = await photoFilesWhere(sql, 'ascent_id = ?', [ascentId]);
  await sql.run('DELETE FROM photos WHERE ascent_id = ?', [ascentId]);
  await insertRows(
    sql,
    'INSERT INTO photos (id, ascent_id, file_uri, width, height, taken_at, sort_index) VALUES ?',
    photos,
    (photo, i) => [photo.id, ascentId, photo.fileUri, photo.width, photo.height, photo.takenAt, i],
  );
  return before.filter((file) => !photos.some(({ fileUri }) => fileUri === file));
}
