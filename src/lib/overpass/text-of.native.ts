import { File, FileMode, Paths } from 'expo-file-system';
import type { NextChunk } from './text-of';

const replyCopy = (): File => new File(Paths.cache, 'overpass-reply.json');

/** One is left behind if the app is ended during a search, and it tells where the hiker looked. */
export async function deleteReplyCopy(): Promise<void> {
  const file = replyCopy();
  if (file.exists) file.delete();
}

// One handle for all the chunks, since each call crosses to native code.
async function writeAll(file: File, next: NextChunk): Promise<void> {
  const handle = file.open(FileMode.Append);
  try {
    for (let chunk = await next(); chunk; chunk = await next()) handle.writeBytes(chunk);
  } finally {
    handle.close();
  }
}

/** Through a file, whose `text()` is native. A phone's TextDecoder is JavaScript, and its Blob takes no bytes. */
export async function textOf(next: NextChunk): Promise<string> {
  const file = replyCopy();
  file.create({ overwrite: true });
  try {
    await writeAll(file, next);
    return await file.text();
  } finally {
    await deleteReplyCopy();
  }
}
