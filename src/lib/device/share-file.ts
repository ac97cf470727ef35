import { Directory, File, Paths } from 'expo-file-system';
import { deleteAsync } from 'expo-file-system/legacy';
import { shareAsync } from 'expo-sharing';

const folder = (): Directory => new Directory(Paths.cache, 'shared');

export const deleteSharedFile = (): Promise<void> =>
  deleteAsync(folder().uri, { idempotent: true });

/** The file stays until the next one, since the other app may read it after the sheet has closed. */
export async function shareFile(name: string, mimeType: string, text: string): Promise<void> {
  await deleteSharedFile();
  folder().create();
  const file = new File(folder(), name);
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}
