import { groupBy } from '@/domain/group-by';
import { photoFileName } from '@/domain/journal/records';
import { formatBytes } from '@/domain/quantities/format';
import { mapInSlices } from '@/domain/slices';
import { selectAllRecords } from '../journal/all-records';
import { journal } from '../journal/database';
import { listLoose } from '../journal/loose-photos';
import { getSnapshot } from '../journal/workouts';
import { listPhotoFiles, readPhotoFile } from '../photos/files';
import { isOutOfSpace, Problem } from '../problems';
import { APP, checkRecords, FORMAT, MAX_RECORDS_BYTES, RECORDS_FILE, type Records } from './format';
import type { Destination, OnProgress } from './types';
import { leftOutLine, type Saved } from './wording';
import { createZip, type NewZip } from './zip';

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

async function readRecords(): Promise<Records> {
  const { summits, ascents, photos } = await journal.read(selectAllRecords);
  const photosOf = groupBy(photos, ({ ascentId }) => ascentId);
  const withFiles = await mapInSlices(ascents, (ascent) => {
    const { id, date, workoutId } = ascent;
    return {
      ...ascent,
      photos:
        photosOf.get(id)?.map((it) => ({ ...it, file: `photos/${date}-${it.fileUri}` })) ?? [],
      workout: workoutId === null ? null : { id: workoutId, file: `workouts/${id}.json` },
    };
  });
  return checkRecords(summits, withFiles);
}

async function readWorkoutFile(ascentId: string): Promise<Uint8Array | null> {
  const workout = await journal.read((sql) => getSnapshot(sql, ascentId));
  return workout && encode(JSON.stringify(workout));
}

async function writeZip(zip: NewZip, onProgress: OnProgress): Promise<Saved> {
  const { summits, ascents, leftOut, titleOf } = await readRecords();
  // A journal past the limit is refused now, and not after its last photo.
  await recordsAsJson(summits, ascents);
  // What remains of these was left behind by a lost journal or an unreadable draft.
  const withoutAscent = new Set(await listPhotoFiles());
  for (const name of await listLoose()) withoutAscent.delete(name);
  const total = withoutAscent.size + ascents.filter(({ workout }) => workout).length;
  const saved = { summit: summits.length, ascent: ascents.length, photo: 0 };
  let done = 0;
  /** False if there was nothing to read, which must not cost the whole backup. */
  async function add(name: string, reading: Promise<Uint8Array | null>): Promise<boolean> {
    const bytes = await reading.catch(() => null);
    onProgress(done, total);
    if (!bytes?.length) return false;
    await zip.add(name, bytes);
    done++;
    return true;
  }

  for (const ascent of ascents) {
    if (ascent.workout && !(await add(ascent.workout.file, readWorkoutFile(ascent.id)))) {
      ascent.workout = null;
      leftOut.push(leftOutLine(titleOf(ascent), 'its workout'));
    }
    for (const [i, photo] of ascent.photos.entries()) {
      const name = photoFileName(photo.id);
      withoutAscent.delete(name);
      if (await add(photo.file!, readPhotoFile(name))) saved.photo++;
      else {
        photo.file = null;
        leftOut.push(leftOutLine(titleOf(ascent), `photo ${i + 1}`));
      }
    }
  }
  for (const name of withoutAscent) await add(`photos-without-ascent/${name}`, readPhotoFile(name));
  // Last, so that what a repair tool makes of a cut file cannot be taken for a whole backup.
  await zip.add(RECORDS_FILE, await recordsAsJson(summits, ascents));
  onProgress(total, total);
  await zip.close();
  return { saved, leftOut };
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
