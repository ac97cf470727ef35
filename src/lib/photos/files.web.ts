// expo-file-system throws in a browser, and blob: URIs die on reload, so photos go in OPFS.

async function folder(): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle('photos', { create: true });
}

const readFile = async (name: string): Promise<File> =>
  (await (await folder()).getFileHandle(name)).getFile();

const shownUris = new Map<string, string>();

export const readPhotoFile = async (name: string): Promise<Uint8Array> =>
  new Uint8Array(await (await readFile(name)).arrayBuffer());

export const photoFileSize = async (name: string): Promise<number> => (await readFile(name)).size;

export async function writePhotoFile(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  const handle = await (await folder()).getFileHandle(name, { create: true });
  try {
    await new Blob([bytes]).stream().pipeTo(await handle.createWritable());
  } catch (error) {
    await deletePhotoFile(name);
    throw error;
  }
}

export async function keepPhotoFile(temporaryUri: string, name: string): Promise<void> {
  await writePhotoFile(name, new Uint8Array(await (await fetch(temporaryUri)).arrayBuffer()));
  URL.revokeObjectURL(temporaryUri);
}

export const discardTemporaryFile = async (uri: string): Promise<void> => URL.revokeObjectURL(uri);

export async function photoUri(name: string): Promise<string> {
  if (!shownUris.has(name)) shownUris.set(name, URL.createObjectURL(await readFile(name)));
  return shownUris.get(name)!;
}

export async function listPhotoFiles(): Promise<string[]> {
  const names: string[] = [];
  for await (const name of (await folder()).keys()) names.push(name);
  return names;
}

export async function photoBytes(): Promise<number> {
  const files = await Promise.all((await listPhotoFiles()).map(readFile));
  return files.reduce((bytes, file) => bytes + file.size, 0);
}

export async function deletePhotoFile(name: string): Promise<void> {
  await (await folder()).removeEntry(name).catch((error: DOMException) => {
    if (error.name !== 'NotFoundError') throw error;
  });
  URL.revokeObjectURL(shownUris.get(name) ?? '');
  shownUris.delete(name);
}

export async function deleteAllPhotoFiles(): Promise<void> {
  for (const name of await listPhotoFiles()) await deletePhotoFile(name);
}

/** A browser's temporary copies live in memory only. */
export const deleteTemporaryFiles = async (): Promise<void> => undefined;
