import type { Photo } from '@/domain/journal/records';
import type { Sql, SqlValue } from '../sqlite/database';
import { insertRows } from '../sqlite/insert-rows';
import { journal } from './database';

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

/** Those of the files that no photo record names. */
export async function unrecordedFiles(files: string[]): Promise<string[]> {
  const rows = await journal.read((sql) =>
    sql.all<{ value: string }>(
      'SELECT value FROM json_each(?) WHERE value NOT IN (SELECT file_uri FROM photos)',
      [JSON.stringify(files)],
    ),
  );
  return rows.map((row) => row.value);
}

export const listPhotos = (sql: Sql, ascentId: string): Promise<Photo[]> =>
  sql.all(
    `SELECT id, file_uri AS fileUri, width, height, taken_at AS takenAt
     FROM photos WHERE ascent_id = ? ORDER BY sort_index`,
    [ascentId],
  );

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
