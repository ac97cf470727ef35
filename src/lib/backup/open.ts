// Reads a backup and checks it. A name in the zip is only ever a key to look up.
import type { z } from 'zod';
import type { Summit, WorkoutSnapshot } from '@/domain/journal/records';
import { formatBytes } from '@/domain/quantities/format';
import { giveWay, mapInSlices } from '@/domain/slices';
import { workoutShape } from '../journal/shapes';
import { messageOf, Problem } from '../problems';
import {
  ascentShape,
  FORMAT,
  markShape,
  MAX_PHOTO_BYTES,
  MAX_RECORDS_BYTES,
  MAX_WORKOUT_BYTES,
  RECORDS_FILE,
  recordsShape,
  summitShape,
  type BackedUpAscent,
} from './format';
import type { Source } from './types';
import { listZip, type ZippedFile } from './zip';

export interface OpenBackup {
  summits: Summit[];
  ascents: BackedUpAscent[];
  readPhoto(file: string): Promise<Uint8Array<ArrayBuffer>>;
  readWorkout(file: string): Promise<WorkoutSnapshot>;
}

const DECODE_BYTES = 1 << 15;
const FOREIGN = 'This zip file is not a Summit Journal backup.';

const damaged = (detail: string): Problem => new Problem(`This backup is damaged: ${detail}.`);

async function listFiles(source: Source): Promise<ZippedFile[]> {
  if (source.size === 0) throw new Problem('This file is empty.');
  try {
    return await listZip(source);
  } catch {
    const startsAsZip = String.fromCharCode(...(await source.read(0, 2))) === 'PK';
    throw new Problem(
      startsAsZip
        ? 'This zip file is cut short or damaged. It may not have been saved or copied whole.'
        : 'This is not a zip file. Choose the file that “Save backup” made.',
    );
  }
}

/** Zipping a folder again puts everything one level down, often beside a Mac's own files. */
function findRecords(files: ZippedFile[]): ZippedFile {
  const [found, another] = files.filter(({ name }) => `/${name}`.endsWith(`/${RECORDS_FILE}`));
  if (!found) throw new Problem(`${FOREIGN} It holds no ${RECORDS_FILE}.`);
  if (another) throw new Problem('This zip file holds several backups. Zip each by itself.');
  return found;
}

function checkReadable(file: ZippedFile, maxBytes: number): void {
  if (file.isEncrypted)
    throw new Problem('This zip file has a password. Zip it again without one.');
  if (file.size > maxBytes)
    throw new Problem(`${file.name} is larger than the ${formatBytes(maxBytes)} allowed.`);
}

const readBytes = (file: ZippedFile): Promise<Uint8Array<ArrayBuffer>> =>
  file.read().catch((error: unknown) => {
    throw damaged(`${file.name} cannot be unpacked (${messageOf(error)})`);
  });

async function readJson(file: ZippedFile): Promise<unknown> {
  const bytes = await readBytes(file);
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let text = '';
  try {
    // On a phone the decoder is JavaScript, and too slow to take a large file in one go.
    for (let start = 0; start < bytes.length; start += DECODE_BYTES) {
      text += decoder.decode(bytes.subarray(start, start + DECODE_BYTES), { stream: true });
      await giveWay();
    }
  } catch {
    throw damaged(`${file.name} is not UTF-8 text`);
  }
  try {
    return JSON.parse(text);
  } catch {
    throw damaged(`${file.name} is not valid JSON`);
  }
}

function checked<T>(shape: z.ZodType<T>, value: unknown, where: string): T {
  const { data, error } = shape.safeParse(value);
  if (!error) return data;
  throw damaged(`${where} has a wrong or missing ${error.issues[0]!.path.join('.') || 'record'}`);
}

function checkLinks(summits: Summit[], ascents: BackedUpAscent[]): void {
  const keys = {
    summit: summits.map(({ id }) => id),
    peak: summits.flatMap(({ osmId }) => osmId ?? []),
    ascent: ascents.map(({ id }) => id),
    photo: ascents.flatMap(({ photos }) => photos.map(({ id }) => id)),
  };
  for (const [kind, ids] of Object.entries(keys)) {
    if (new Set(ids).size < ids.length) throw damaged(`it lists one ${kind} twice`);
  }
  const summitIds = new Set(keys.summit);
  const lone = ascents.find(({ summitId }) => !summitIds.has(summitId));
  if (lone) throw damaged(`the summit of the ascent on ${lone.date} is missing`);
}

async function readRecords(file: ZippedFile): Promise<Pick<OpenBackup, 'summits' | 'ascents'>> {
  checkReadable(file, MAX_RECORDS_BYTES);
  const json = await readJson(file);
  const mark = markShape.safeParse(json).data;
  if (!mark) throw new Problem(FOREIGN);
  if (mark.format > FORMAT)
    throw new Problem(
      'This backup was made by a newer version of the app. Update the app to restore it.',
    );
  const records = checked(recordsShape, json, RECORDS_FILE);
  const summits = await mapInSlices(records.summits, (it, i) =>
    checked(summitShape, it, `summit ${i + 1}`),
  );
  const ascents = await mapInSlices(records.ascents, (it, i) =>
    checked(ascentShape, it, `ascent ${i + 1}`),
  );
  checkLinks(summits, ascents);
  return { summits, ascents };
}

/** Rejects with a message for the hiker unless the records are sound and every file they name is there. */
export async function openBackup(source: Source): Promise<OpenBackup> {
  const files = await listFiles(source);
  const recordsFile = findRecords(files);
  const records = await readRecords(recordsFile);
  const folder = recordsFile.name.slice(0, -RECORDS_FILE.length);
  const byName = new Map(files.map((file) => [file.name, file]));
  function fileNamed(name: string): ZippedFile {
    const file = byName.get(folder + name);
    if (!file) throw damaged(`${name} is missing`);
    return file;
  }
  await mapInSlices(records.ascents, ({ photos, workout }) => {
    for (const { file } of photos)
      if (file !== null) checkReadable(fileNamed(file), MAX_PHOTO_BYTES);
    if (workout) checkReadable(fileNamed(workout.file), MAX_WORKOUT_BYTES);
  });
  return {
    ...records,
    readWorkout: async (name) => checked(workoutShape, await readJson(fileNamed(name)), name),
    readPhoto: (name) => readBytes(fileNamed(name)),
  };
}
