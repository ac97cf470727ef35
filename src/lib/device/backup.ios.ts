import { requireNativeModule } from 'expo';
import { Directory, Paths } from 'expo-file-system';
import { photoFolder } from '../photos/files';

interface BackupExclusion {
  exclude(folderUri: string): Promise<void>;
}

/** Keeps both databases and the photos out of iCloud. The mark covers whatever a folder later holds. */
export async function keepOutOfBackups(): Promise<void> {
  const native = requireNativeModule<BackupExclusion>('BackupExclusion');
  for (const folder of [new Directory(Paths.document, 'SQLite'), photoFolder()]) {
    folder.create({ idempotent: true, intermediates: true });
    await native.exclude(folder.uri);
  }
}
