import { format } from 'date-fns';
import { create } from 'zustand';
import { chooseDestination, chooseSource } from '@/lib/backup/dialogs';
import { restoreBackup } from '@/lib/backup/restore';
import { saveBackup } from '@/lib/backup/save';
import type { OnProgress } from '@/lib/backup/types';
import { describeRestored, describeSaved } from '@/lib/backup/wording';
import { ask } from '@/lib/device/ask';
import { completeSummits } from '@/lib/journal/complete-summits';
import { withPhotoFolderLock } from '@/lib/photos/lock';
import { explain } from '@/lib/problems';
import { changeSettings, useSettings } from '@/store/settings';
import { reread } from './query-client';

interface BackupWork {
  /** It goes on when the user leaves Settings. */
  running: { title: string; stop: AbortController } | null;
  percent: number | null;
  /** A summary, and then a line for each thing that it names. */
  outcome: string[] | null;
}

export const useBackupWork = create<BackupWork>(() => ({
  running: null,
  percent: null,
  outcome: null,
}));

/** One at a time. `work` gives what to tell the user, or null if they closed the system's dialog. */
async function run(
  title: string,
  failureTitle: string,
  work: (onProgress: OnProgress) => Promise<string[] | null>,
): Promise<void> {
  if (useBackupWork.getState().running) return;
  const stop = new AbortController();
  useBackupWork.setState({ running: { title, stop }, percent: null, outcome: null });
  const outcome = await work((done, total) => {
    if (stop.signal.aborted) throw new Error('Cancelled');
    const percent = Math.floor((100 * done) / (total || 1));
    if (percent !== useBackupWork.getState().percent) useBackupWork.setState({ percent });
  }).catch((error: unknown) => {
    if (stop.signal.aborted) return [`Cancelled. ${failureTitle}.`];
    void ask({ title: failureTitle, message: explain(error) });
    return null;
  });
  useBackupWork.setState({ running: null, outcome });
}

export const saveToFile = (): Promise<void> =>
  run('Saving backup', 'No backup was saved', async (onProgress) => {
    const now = Date.now();
    const destination = await chooseDestination(
      `summit-journal-${format(now, 'yyyy-MM-dd-HHmmss')}.zip`,
    );
    if (!destination) return null;
    const saved = await withPhotoFolderLock(() => saveBackup(destination, onProgress));
    changeSettings({ lastBackupAt: now });
    return describeSaved(saved);
  });

async function confirmSetAside(): Promise<void> {
  const isSure = await ask({
    title: 'Set the damaged journal aside?',
    message:
      'The journal will then hold only what is in this backup. Newer photos are kept, and go into your next backup. If some of your ascents still open, cancel and save a backup first.',
    confirm: 'Set aside and restore',
  });
  if (isSure) return;
  cancelBackupWork();
  throw new Error('Cancelled');
}

export const restoreFromFile = (): Promise<void> =>
  run('Restoring backup', 'Nothing was restored', async (onProgress) => {
    const source = await chooseSource();
    if (!source) return null;
    try {
      const restored = await withPhotoFolderLock(() =>
        restoreBackup(source, onProgress, confirmSetAside),
      );
      await completeSummits().catch(() => false);
      return await describeRestored(restored, useSettings.getState().units);
    } finally {
      await Promise.all([reread('journal'), reread('photo'), reread('storage')]);
    }
  });

export const cancelBackupWork = (): void => useBackupWork.getState().running?.stop.abort();

export const forgetBackupOutcome = (): void => useBackupWork.setState({ outcome: null });
