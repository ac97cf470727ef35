import { Directory, File, Paths } from 'expo-file-system';

export const photoFolder = (): Directory => new Directory(Paths.document, 'photos');

const storedFiles = (): (File | Directory)[] => (photoFolder().exists ? photoFolder().list() : []);

/** Moves a temporary file into the photo folder. */
export async function keepPhotoFile(temporaryUri: string, name: string): Promise<void> {
  photoFolder().create({ idempotent: true, intermediates: true });
  await new File(temporaryUri).move(new File(photoFolder(), name));
}

/** Removes the picker's copy, and never a file that is the user's own. */
export async function discardTemporaryFile(uri: string): Promise<void> {
  if (!uri.startsWith(Paths.cache.uri)) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}

export const photoUri = async (name: string): Promise<string> => new File(photoFolder(), name).uri;

export const listPhotoFiles = async (): Promise<string[]> => storedFiles().map(({ name }) => name);

export const photoBytes = async (): Promise<number> =>
  photoFolder().exists ? (photoFolder().size ?? 0) : 0;

export async function deletePhotoFile(name: string): Promise<void> {
  const file = new File(photoFolder(), name);
  if (file.exists) file.delete();
}

/** Copies that the picker and the manipulator leave when the app is ended part way. */
export async function deleteTemporaryFiles(): Promise<void> {
  for (const name of ['ImagePicker', 'ImageManipulator']) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
