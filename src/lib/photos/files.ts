import { Directory, File, Paths } from 'expo-file-system';
// These work off the thread and on plain names. The classes parse a URL for each file of a folder.
import { deleteAsync, getInfoAsync, readDirectoryAsync } from 'expo-file-system/legacy';
import { appendTo } from '../append-to';

const BEING_WRITTEN = 'restored-photo.jpg';

export const photoFolder = (): Directory => new Directory(Paths.document, 'photos');

const remove = ({ uri }: File | Directory): Promise<void> => deleteAsync(uri, { idempotent: true });

/** Moves a temporary file into the photo folder. */
export async function keepPhotoFile(temporaryUri: string, name: string): Promise<void> {
  const folder = photoFolder();
  folder.create({ idempotent: true, intermediates: true });
  await new File(temporaryUri).move(new File(folder, name), { overwrite: true });
}

/** Under another name first, so that the photo folder never holds half a photo. */
export async function writePhotoFile(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  const file = new File(Paths.cache, BEING_WRITTEN);
  file.create({ overwrite: true });
  try {
    appendTo(file, bytes);
  } catch (error) {
    file.delete();
    throw error;
  }
  await keepPhotoFile(file.uri, name);
}

export const readPhotoFile = (name: string): Promise<Uint8Array> =>
  new File(photoFolder(), name).bytes();

export const photoFileSize = async (name: string): Promise<number> =>
  new File(photoFolder(), name).size;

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

/** Copies that are left when the app is ended part way. */
export async function deleteTemporaryFiles(): Promise<void> {
  await remove(new File(Paths.cache, BEING_WRITTEN));
  for (const name of ['ImagePicker', 'ImageManipulator'])
    await remove(new Directory(Paths.cache, name));
}
