import { photoFileName } from '@/domain/journal/records';
import { mapInSlices } from '@/domain/slices';
import { selectAllRecords } from '../journal/all-records';
import { setJournalAside } from '../journal/damaged-files';
import { DamagedJournal, journal } from '../journal/database';
import { markLoose } from '../journal/loose-photos';
import { listPhotoFiles, photoFileSize, writePhotoFile } from '../photos/files';
import { deletePhotoFiles } from '../photos/store';
import { mergeBackup, type PhotoFiles } from './merge';
import { openBackup, type OpenBackup } from './open';
import type { OnProgress, Source } from './types';
import type { Restored } from './wording';

async function restore(backup: OpenBackup, onProgress: OnProgress): Promise<Restored> {
  const files: PhotoFiles = new Map((await listPhotoFiles()).map((name) => [name, 'was here']));
  const namesHere = new Map<string, string>();
  await mapInSlices(backup.ascents, ({ photos }) => {
    for (const { id, file } of photos) if (file !== null) namesHere.set(file, photoFileName(id));
  });
  const missing = [...namesHere.values()].filter((name) => !files.has(name));
  const total = namesHere.size + backup.ascents.filter(({ workout }) => workout).length + 1;
  let done = 0;
  const step = (): void => onProgress(done++, total);

  // Files come before the rows that name them. Until then they are loose, and so are swept if the app is ended.
  await markLoose(missing);
  try {
    await backup.walkFiles(async (nameInZip, size, read) => {
      const name = namesHere.get(nameInZip);
      if (name === undefined) return;
      step();
      // A photo never changes, so the shorter of two copies was cut.
      if (size <= (files.has(name) ? await photoFileSize(name) : 0)) return;
      const bytes = await read().catch(() => null);
      if (!bytes) return void files.delete(name);
      await writePhotoFile(name, bytes);
      files.set(name, 'copied');
    });
    step();
    return await journal.write(async (sql) =>
      mergeBackup({ sql, here: await selectAllRecords(sql), backup, files, step }),
    );
  } catch (error) {
    await deletePhotoFiles(missing);
    throw error;
  }
}

/**
 * Adds a backup's records and photos. If it fails or is cancelled, no record has changed.
 * A damaged journal is first set aside, unless `confirmSetAside` rejects.
 */
export async function restoreBackup(
  source: Source,
  onProgress: OnProgress,
  confirmSetAside: () => Promise<void>,
): Promise<Restored> {
  try {
    const backup = await openBackup(source);
    const isDamaged = (await journal.check().catch((it: unknown) => it)) instanceof DamagedJournal;
    if (isDamaged) await confirmSetAside().then(setJournalAside);
    return { ...(await restore(backup, onProgress)), wasJournalSetAside: isDamaged };
  } finally {
    await source.close().catch(() => undefined);
  }
}
