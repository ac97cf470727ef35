// A file is loose from just before it is written until an ascent names it, and again once none does.
// Only loose files are ever deleted. That the journal does not know a file proves nothing, since
// it may be the journal that was lost.
import { yieldToScreen } from '@/domain/slices';
import type { SqlValue } from '../sqlite/database';
import { LIST } from '../sqlite/list';
import { journal } from './database';

// One JSON text crosses from native code much faster than thousands of rows.
async function selectNames(from: string, params: SqlValue[] = []): Promise<string[]> {
  const [row] = await journal.read((sql) =>
    sql.all<{ names: string }>(`SELECT json_group_array(file_uri) AS names FROM ${from}`, params),
  );
  await yieldToScreen();
  return JSON.parse(row!.names) as string[];
}

const change = (statement: string, names: string[]): Promise<void> =>
  journal.write((sql) => sql.run(statement, [JSON.stringify(names)]));

/** A file that a photo record names is not marked. */
export const markLoose = (names: string[]): Promise<void> =>
  change(
    `INSERT OR IGNORE INTO loose_photos (file_uri)
     SELECT value FROM json_each(?) EXCEPT SELECT file_uri FROM photos`,
    names,
  );

export const forgetLoose = (names: string[]): Promise<void> =>
  change(`DELETE FROM loose_photos WHERE file_uri IN ${LIST}`, names);

/** Keeps every file that is loose now from being deleted. */
export const keepLoosePhotos = (): Promise<void> =>
  journal.write((sql) => sql.run('UPDATE loose_photos SET is_spared = 1'));

export const listLoose = (): Promise<string[]> => selectNames('loose_photos WHERE NOT is_spared');

/** Those of the files that are neither loose nor named by a photo record. */
export const unknownPhotoFiles = (names: string[]): Promise<string[]> =>
  selectNames(
    `(SELECT value AS file_uri FROM json_each(?)
      EXCEPT SELECT file_uri FROM photos EXCEPT SELECT file_uri FROM loose_photos)`,
    [JSON.stringify(names)],
  );
