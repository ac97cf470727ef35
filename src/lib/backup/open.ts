// Reads a backup and checks it. A name in the zip is only ever a key to look up.
import { z } from 'zod';
import { workoutShape, type WorkoutSnapshot } from '@/domain/journal/records';
import { formatBytes } from '@/domain/quantities/format';
import { yieldToScreen } from '@/domain/slices';
import { messageOf, Problem } from '../problems';
import {
  APP,
  checkRecords,
  FORMAT,
  MAX_PHOTO_BYTES,
  MAX_RECORDS_BYTES,
  MAX_WORKOUT_BYTES,
  RECORDS_FILE,
  type Records,
} from './format';
import type { Source } from './types';
import { walkZip, type ZippedFile } from './zip';

export interface OpenBackup extends Records {
  /** Hands over the files one at a time, in the zip's order. */
  walkFiles(take: (name: string, size: number, read: ZippedFile['read']) => unknown): Promise<void>;
  readWorkout(file: string): Promise<WorkoutSnapshot>;
}

const MARK = z.object({ app: z.literal(APP), format: z.int() });
const LISTS = z.object({ summits: z.array(z.unknown()), ascents: z.array(z.unknown()) });

const DECODE_BYTES = 1 << 15;
const FOREIGN = 'This zip file is not a Summit Journal backup.';

const damaged = (detail: string): Problem => new Problem(`This backup is damaged: ${detail}.`);

/** Only the JSON files stay ready to be read, which keeps memory from growing with the photos. */
async function listJsonFiles(source: Source): Promise<ZippedFile[]> {
  if (source.size === 0) throw new Problem('This file is empty.');
  try {
    const files: ZippedFile[] = [];
    await walkZip(source, (file) => file.name.endsWith('.json') && files.push(file));
    return files;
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

async function readBytes(file: ZippedFile, maxBytes: number): Promise<Uint8Array<ArrayBuffer>> {
  if (file.isEncrypted)
    throw new Problem('This zip file has a password. Zip it again without one.');
  if (file.size > maxBytes)
    throw new Problem(`${file.name} is larger than the ${formatBytes(maxBytes)} allowed.`);
  return file.read().catch((error: unknown) => {
    throw damaged(`${file.name} cannot be unpacked (${messageOf(error)})`);
  });
}

async function readJson(file: ZippedFile, maxBytes: number): Promise<unknown> {
  const bytes = await readBytes(file, maxBytes);
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let text = '';
  try {
    // On a phone the decoder is JavaScript, and too slow to take a large file in one go.
    for (let start = 0; start < bytes.length; start += DECODE_BYTES) {
      text += decoder.decode(bytes.subarray(start, start + DECODE_BYTES), { stream: true });
      await yieldToScreen();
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

async function readRecords(file: ZippedFile): Promise<Records> {
  const json = await readJson(file, MAX_RECORDS_BYTES);
  const mark = MARK.safeParse(json).data;
  if (!mark) throw new Problem(FOREIGN);
  if (mark.format > FORMAT)
    throw new Problem(
      'This backup was made by a newer version of the app. Update the app to restore it.',
    );
  const lists = LISTS.safeParse(json).data;
  if (!lists) throw damaged(`${RECORDS_FILE} lacks its summits or ascents`);
  return checkRecords(lists.summits, lists.ascents);
}

/** Rejects with a message for the hiker unless the list of records can be read. */
export async function openBackup(source: Source): Promise<OpenBackup> {
  const files = await listJsonFiles(source);
  const recordsFile = findRecords(files);
  const folder = recordsFile.name.slice(0, -RECORDS_FILE.length);
  const byName = new Map(files.map((file) => [file.name, file]));
  return {
    ...(await readRecords(recordsFile)),
    async readWorkout(name) {
      const file = byName.get(folder + name);
      return workoutShape.parse(file && (await readJson(file, MAX_WORKOUT_BYTES)));
    },
    walkFiles: (take) =>
      walkZip(source, (file) => {
        if (!file.name.startsWith(folder)) return;
        const name = file.name.slice(folder.length);
        return take(name, file.size, () => readBytes(file, MAX_PHOTO_BYTES));
      }),
  };
}
