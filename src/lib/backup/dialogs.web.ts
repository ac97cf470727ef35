import { download } from '../device/download';
import type { Destination, Source } from './types';

/** A download that starts once the file is whole. The browser holds the parts, outside the page. */
export async function chooseDestination(name: string): Promise<Destination | null> {
  const parts: Blob[] = [];
  return {
    append: (bytes) => void parts.push(new Blob([bytes])),
    finish: async () => download(name, new Blob(parts, { type: 'application/zip' })),
    discard: async () => undefined,
  };
}

export async function chooseSource(): Promise<Source | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  await new Promise((closed) => {
    input.onchange = input.oncancel = closed;
    document.body.appendChild(input).click();
  });
  input.remove();
  const file = input.files?.[0];
  if (!file) return null;
  return {
    size: file.size,
    read: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    close: async () => undefined,
  };
}

// A browser leaves nothing behind.
export const discardUnfinished = async (): Promise<boolean> => false;
export const deleteWorkingCopy = async (): Promise<void> => undefined;
