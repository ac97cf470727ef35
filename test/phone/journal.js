// Fills and inspects the pretend phone's journal and photo folder.
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { upsertAscent } from '@/lib/journal/ascents';
import { journal } from '@/lib/journal/database';
import { deleteAllPhotoFiles, photoFolder } from '@/lib/photos/files';
import { ascent } from '../records';
import { files, filesIn } from './file-system';

/** A card or a drive, which outlives the phone. */
export const drive = {
  folder: '',
  files: () => readdirSync(drive.folder).map((name) => join(drive.folder, name)),
};

beforeEach(() => {
  files.folder = drive.folder = mkdtempSync(join(tmpdir(), 'summit-drive-'));
});
afterEach(() => rmSync(drive.folder, { recursive: true }));

export const photoFiles = () => filesIn(photoFolder()).sort();

export function storePhotoFile(name, content = `picture ${name}`) {
  photoFolder().create({ idempotent: true });
  writeFileSync(join(photoFolder().path, name), content);
}

/** Saves an ascent, with a file for each of its photos. */
export function logAscent(overrides) {
  overrides?.photos?.forEach(({ fileUri }) => storePhotoFile(fileUri));
  return upsertAscent(ascent(overrides));
}

/** Every row and every photo's content. */
export async function everything() {
  const all = {};
  for (const table of ['summits', 'ascents', 'photos', 'workouts']) {
    all[table] = await journal.read((sql) => sql.all(`SELECT * FROM ${table} ORDER BY 1`));
  }
  const { path } = photoFolder();
  all.files = Object.fromEntries(
    photoFiles().map((name) => [name, readFileSync(join(path, name), 'latin1')]),
  );
  return all;
}

export async function switchToNewPhone() {
  await journal.erase();
  await deleteAllPhotoFiles();
}
