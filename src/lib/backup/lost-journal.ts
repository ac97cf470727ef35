// A missing or emptied file opens as a new journal, so a loss shows only in what lies outside it.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { listPhotoFiles } from '../photos/files';
import { journal } from '../journal/database';
import { loadDraft } from '../journal/draft';
import { unknownPhotoFiles } from '../journal/loose-photos';

const KEY = 'journal-has-records';

export async function hasRecords(): Promise<boolean> {
  const rows = await journal.read((sql) => sql.all('SELECT 1 FROM summits LIMIT 1'));
  return rows.length > 0;
}

export const rememberHasRecords = (has: boolean): Promise<void> =>
  has ? AsyncStorage.setItem(KEY, 'true') : AsyncStorage.removeItem(KEY);

/** Null unless the journal is empty though it had records, or there are photos that it never knew. */
export async function findLoss(): Promise<{ photosLeft: number } | null> {
  if (await hasRecords()) return null;
  const drafted = new Set((await loadDraft())?.photos.map(({ fileUri }) => fileUri));
  const unknown = await unknownPhotoFiles(await listPhotoFiles());
  const photosLeft = unknown.filter((name) => !drafted.has(name)).length;
  return photosLeft > 0 || (await AsyncStorage.getItem(KEY)) ? { photosLeft } : null;
}
