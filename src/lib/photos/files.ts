import { Directory, File, Paths } from 'expo-file-system';
// These work off the thread and on plain names. The classes parse a URL for each file of a folder.
import { deleteAsync, getInfoAsync, readDirectoryAsync } from 'expo-file-system/legacy';
import { appendTo } from '../device/append-to';

export const photoFolder = (): Directory => new Directory(Paths.document, 'photos');

const remove = ({ uri }: File | Directory): Promise<void> => deleteAsync(uri, { idempotent: true });

function placeFor(name: string): File {
  const folder = photoFolder();
  folder.create({ idempotent: true, intermediates: true });
  return new File(folder, name);
}

/** Moves a temporary file into the photo folder. */
export const keepPhotoFile = (temporaryUri: string, name: string): Promise<void> =>
  new File(temporaryUri).move(placeFor(name));

export async function writePhotoFile(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  const file = placeFor(name);
  file.create({ overwrite: true });
  appendTo(file, bytes);
}

export const readPhotoFile = (name: string): Promise<Uint8Array> =>
  new File(photoFolder(), name).bytes();

/** Removes the picker's copy, and never a file that is the user's own. */
export async function discardTemporaryFile(uri: string): Promise<void> {
  if (uri.startsWith(Paths.cache.uri)) await remove(new File(uri));
}

export const photoUri = async (name: string): Promise<string> => new File(photoFolder(), name).uri;

export const listPhotoFiles = async (): Promise<string[]> =>
  photoFolder().exists ? readDirectoryAsync(photoFolder().uri) : [];

export async function photoBytes(): Promise<number> {
  const info = await getInfoAsync(photoFolder().uri);
  return info.exists ? info.size : 0;
}

export const deletePhotoFile = (name: string): Promise<void> =>
  remove(new File(photoFolder(), name));

export const deleteAllPhotoFiles = (): Promise<void> => remove(photoFolder());

/** Copies that the picker and the manipulator leave when the app is ended part way. */
export async function deleteTemporaryFiles(): Promise<void> {
  for (const name of ['ImagePicker', 'ImageManipulator'])
    await remove(new Directory(Paths.cache, name));
}
