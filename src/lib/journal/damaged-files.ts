import { Directory, File } from 'expo-file-system';
import { defaultDatabaseDirectory } from 'expo-sqlite';
import { journal, JOURNAL_FILE } from './database';

const databases = (): Directory => new Directory(`file://${defaultDatabaseDirectory}`);
// Inside the databases' folder, which is kept out of iCloud.
const damaged = (): Directory => new Directory(databases(), 'damaged');

/** Starts an empty journal, and keeps the damaged file for whoever can repair it. */
export async function setJournalAside(): Promise<void> {
  damaged().create({ idempotent: true });
  await journal.close();
  await new File(databases(), JOURNAL_FILE).move(new File(damaged(), `${Date.now()}.db`));
  // A screen may have opened the file again just before it moved.
  await journal.erase();
}

export async function deleteDamagedJournals(): Promise<void> {
  if (damaged().exists) damaged().delete();
}
