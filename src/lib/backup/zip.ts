// All that the app asks of zip.js.
import type * as ZipJs from '@zip.js/zip.js';
import { yieldToScreen } from '@/domain/slices';
import type { Destination, Source } from './types';

// Each write to a folder outside the app reopens the file, so small pieces are gathered.
const WRITE_BYTES = 1 << 20;
// Workers and the system's codecs exist only in a browser, which is to run what a phone runs.
const ON_THIS_THREAD = { useWebWorkers: false, useCompressionStream: false };

// Loading the library builds its tables, which a start should not wait for.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const library = (): typeof ZipJs => require('@zip.js/zip.js/index-native.cjs') as typeof ZipJs;

export interface NewZip {
  add(name: string, bytes: Uint8Array): Promise<void>;
  /** Writes the list of contents, without which no tool opens the file. */
  close(): Promise<void>;
}

export function createZip(destination: Destination): NewZip {
  const { Uint8ArrayReader, ZipWriter } = library();
  const gathered = new Uint8Array(WRITE_BYTES);
  let length = 0;
  function flush(): void {
    destination.append(gathered.subarray(0, length));
    length = 0;
  }
  async function write(bytes: Uint8Array): Promise<void> {
    for (let done = 0; done < bytes.length;) {
      const part = bytes.subarray(done, done + WRITE_BYTES - length);
      gathered.set(part, length);
      done += part.length;
      length += part.length;
      if (length === WRITE_BYTES) flush();
    }
    await yieldToScreen();
  }
  const writer = new ZipWriter(new WritableStream({ write }), {
    ...ON_THIS_THREAD,
    // Photos do not compress, and without a JIT compressing the rest would take minutes.
    level: 0,
    // Java's zip stream, which Android's file apps use, refuses stored files whose size follows them.
    dataDescriptor: false,
    extendedTimestamp: false,
  });
  return {
    add: async (name, bytes) => void (await writer.add(name, new Uint8ArrayReader(bytes))),
    close: () => writer.close().then(flush),
  };
}

export interface ZippedFile {
  name: string;
  size: number;
  isEncrypted: boolean;
  /** Rejects if the content does not match its checksum. */
  read: () => Promise<Uint8Array<ArrayBuffer>>;
}

async function unpack(entry: ZipJs.FileEntry): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = new Uint8Array(entry.uncompressedSize);
  let length = 0;
  function write(piece: Uint8Array): Promise<void> {
    bytes.set(piece, length);
    length += piece.length;
    return yieldToScreen();
  }
  await entry.getData(new WritableStream({ write }));
  return bytes;
}

/** The library's entry for a file takes 10 kB, so they are handed over one by one. */
export async function walkZip(source: Source, visit: (file: ZippedFile) => unknown): Promise<void> {
  const { Reader, ZipReader } = library();
  const reader = Object.assign(new Reader(null), {
    size: source.size,
    readUint8Array: (offset: number, length: number) => source.read(offset, length),
  });
  const options = { ...ON_THIS_THREAD, checkCrc32: true, filenameValidation: 'tolerant' } as const;
  for await (const entry of new ZipReader(reader, options).getEntriesGenerator()) {
    await yieldToScreen();
    if (entry.directory) continue;
    await visit({
      // Some Windows tools write backslashes.
      name: entry.filename.replaceAll('\\', '/'),
      size: entry.uncompressedSize,
      isEncrypted: entry.encrypted,
      read: () => unpack(entry),
    });
  }
}
