// Reads a backup and checks it. A name in the zip is only ever a key to look up.
import type { z } from 'zod';
import { groupBy } from '@/domain/group-by';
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
import { walkZip, type ZippedFile } from './zip';

export interface OpenBackup {
  summits: Summit[];
  ascents: BackedUpAscent[];
  /** Hands over the wanted photos one at a time, in the zip's order. */
  readPhotos(
    wanted: (file: string) => boolean,
    take: (file: string, bytes: Uint8Array<ArrayBuffer>) => Promise<void>,
  ): Promise<void>;
  readWorkout(file: string): Promise<WorkoutSnapshot>;
}

const DECODE_BYTES = 1 << 15;
const FOREIGN = 'This zip file is not a Summit Journal backup.';

const damaged = (detail: string): Problem => new Problem(`This backup is damaged: ${detail}.`);

type Listed = Omit<ZippedFile, 'read'>;

/** Only the JSON files stay ready to be read, which keeps memory from growing with the photos. */
async function listFiles(source: Source): Promise<{ all: Listed[]; json: ZippedFile[] }> {
  if (source.size === 0) throw new Problem('This file is empty.');
  try {
    const all: Listed[] = [];
    const json: ZippedFile[] = [];
    await walkZip(source, ({ read, ...file }) => {
      all.push(file);
      if (file.name.endsWith('.json')) json.push({ ...file, read });
    });
    return { all, json };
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

function checkReadable(file: Listed, maxBytes: number): void {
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
  const photos = ascents.flatMap((ascent) => ascent.photos);
  const keys = {
    summit: summits.map(({ id }) => id),
    peak: summits.flatMap(({ osmId }) => osmId ?? []),
    ascent: ascents.map(({ id }) => id),
    photo: photos.map(({ id }) => id),
    'photo file': photos.flatMap(({ file }) => file ?? []),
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

function finder<File extends Listed>(files: File[], folder: string): (name: string) => File {
  const byName = groupBy(files, ({ name }) => name);
  return (name) => {
    const [file, another] = byName.get(folder + name) ?? [];
    if (!file || another) throw damaged(`${name} is ${file ? 'there twice' : 'missing'}`);
    return file;
  };
}

/** Rejects with a message for the hiker unless the records are sound and every file they name is there. */
export async function openBackup(source: Source): Promise<OpenBackup> {
  const { all, json } = await listFiles(source);
  const recordsFile = findRecords(json);
  const records = await readRecords(recordsFile);
  const folder = recordsFile.name.slice(0, -RECORDS_FILE.length);
  const findPhoto = finder(all, folder);
  const findWorkout = finder(json, folder);
  await mapInSlices(records.ascents, ({ photos, workout }) => {
    for (const { file } of photos)
      if (file !== null) checkReadable(findPhoto(file), MAX_PHOTO_BYTES);
    if (workout) checkReadable(findWorkout(workout.file), MAX_WORKOUT_BYTES);
  });
  return {
    ...records,
    readWorkout: async (name) => checked(workoutShape, await readJson(findWorkout(name)), name),
    readPhotos: (wanted, take) =>
      walkZip(source, async (file) => {
        const name = file.name.slice(folder.length);
        if (file.name.startsWith(folder) && wanted(name)) await take(name, await readBytes(file));
      }),
  };
}
