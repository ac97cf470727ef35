import { formatBytes } from '@/domain/quantities/format';
import { mapInSlices } from '@/domain/slices';
import { readAllRecords, type AllRecords } from '../journal/all-records';
import { journal } from '../journal/database';
import { listLoose } from '../journal/loose-photos';
import { getSnapshot } from '../journal/workouts';
import { listPhotoFiles, readPhotoFile } from '../photos/files';
import { isOutOfSpace, Problem } from '../problems';
import { APP, FORMAT, MAX_RECORDS_BYTES, RECORDS_FILE, type BackedUpAscent } from './format';
import type { Destination, OnProgress } from './types';
import { createZip, type NewZip } from './zip';

export interface Saved {
  summits: number;
  ascents: number;
  photos: number;
  /** Photo records whose file is gone or cannot be read. */
  photosMissing: number;
}

const encode = (text: string): Uint8Array => new TextEncoder().encode(text);

/** One record to a line, which any editor can open. */
const asLines = async (records: object[]): Promise<string> =>
  `[\n${(await mapInSlices(records, (record) => JSON.stringify(record))).join(',\n')}\n]`;

async function recordsAsJson(summits: object[], ascents: object[]): Promise<Uint8Array> {
  const mark = `"app":"${APP}","format":${FORMAT},"savedAt":${Date.now()}`;
  const json = encode(
    `{${mark},\n"summits":${await asLines(summits)},\n"ascents":${await asLines(ascents)}}\n`,
  );
  if (json.length <= MAX_RECORDS_BYTES) return json;
  throw new Problem(
    `A backup holds ${formatBytes(MAX_RECORDS_BYTES)} of notes and figures, and this journal has more.`,
  );
}

/** Gives the name in the zip. One unreadable photo must not cost the whole backup. */
async function addPhoto(zip: NewZip, fileUri: string, name: string): Promise<string | null> {
  const bytes = await readPhotoFile(fileUri).catch(() => null);
  if (!bytes) return null;
  await zip.add(name, bytes);
  return name;
}

async function addWorkout(zip: NewZip, ascentId: string): Promise<BackedUpAscent['workout']> {
  const workout = await journal.read((sql) => getSnapshot(sql, ascentId));
  if (!workout) return null;
  const file = `workouts/${ascentId}.json`;
  await zip.add(file, encode(JSON.stringify(workout)));
  return { id: workout.workoutId, file };
}

/** What a lost journal or an unreadable draft left behind. */
async function photosWithoutAscent({ ascents }: AllRecords): Promise<string[]> {
  const files = new Set(await listPhotoFiles());
  for (const name of await listLoose()) files.delete(name);
  await mapInSlices(ascents, ({ photos }) =>
    photos.forEach(({ fileUri }) => files.delete(fileUri)),
  );
  return [...files];
}

async function writeZip(zip: NewZip, onProgress: OnProgress): Promise<Saved> {
  const records = await readAllRecords();
  // A journal past the limit is refused now, and not after its last photo.
  await recordsAsJson(records.summits, records.ascents);
  const others = await photosWithoutAscent(records);
  const total = records.ascents.reduce((sum, it) => sum + 1 + it.photos.length, others.length);
  let done = 0;
  const step = (): void => onProgress(done++, total);

  const ascents: BackedUpAscent[] = [];
  for (const { workoutId, photos, ...ascent } of records.ascents) {
    step();
    const workout = workoutId === null ? null : await addWorkout(zip, ascent.id);
    const added: BackedUpAscent['photos'] = [];
    for (const { id, fileUri, width, height, takenAt } of photos) {
      step();
      const file = await addPhoto(zip, fileUri, `photos/${ascent.date}-${fileUri}`);
      added.push({ id, file, width, height, takenAt });
    }
    ascents.push({ ...ascent, photos: added, workout });
  }
  for (const fileUri of others) {
    step();
    await addPhoto(zip, fileUri, `photos-without-ascent/${fileUri}`);
  }
  // Last, so that what a repair tool makes of a cut file cannot be taken for a whole backup.
  await zip.add(RECORDS_FILE, await recordsAsJson(records.summits, ascents));
  step();
  await zip.close();

  const files = ascents.flatMap(({ photos }) => photos.map(({ file }) => file));
  const photos = files.filter(Boolean).length;
  return {
    summits: records.summits.length,
    ascents: ascents.length,
    photos,
    photosMissing: files.length - photos,
  };
}

/** Writes one photo at a time. If it fails or is cancelled, the file is removed. */
export async function saveBackup(destination: Destination, onProgress: OnProgress): Promise<Saved> {
  try {
    const saved = await writeZip(createZip(destination), onProgress);
    await destination.finish();
    return saved;
  } catch (error) {
    await destination.discard().catch(() => undefined);
    if (!isOutOfSpace(error)) throw error;
    throw new Problem(
      'There is not enough room where it was to go. Free some space, or choose another place.',
    );
  }
}
