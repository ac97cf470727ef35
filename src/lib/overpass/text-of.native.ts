import { File, Paths } from 'expo-file-system';
import { appendTo } from '../device/append-to';
import type { NextChunk } from './text-of';

/** Through a file, whose `text()` is native. A phone's TextDecoder is JavaScript, and its Blob takes no bytes. */
export async function textOf(next: NextChunk): Promise<string> {
  const file = new File(Paths.cache, 'overpass-reply.json');
  file.create({ overwrite: true });
  try {
    for (let chunk = await next(); chunk; chunk = await next()) appendTo(file, chunk);
    return await file.text();
  } finally {
    file.delete();
  }
}
