import AsyncStorage from '@react-native-async-storage/async-storage';
import { NO_DAY } from '@/domain/walks/day';
import { areaCache } from '@/lib/area-cache/database';
import { deleteWorkingCopy } from '@/lib/backup/dialogs';
import { keepOutOfBackups } from '@/lib/device/backup';
import { clearTileCache } from '@/lib/device/mapbox';
import { deleteSharedFile } from '@/lib/device/share-file';
import { deleteDamagedJournals } from '@/lib/journal/damaged-files';
import { journal } from '@/lib/journal/database';
import { deleteReplyCopy } from '@/lib/overpass/text-of';
import { deleteAllPhotoFiles, deleteTemporaryFiles } from '@/lib/photos/files';
import { withPhotoFolderLock } from '@/lib/photos/lock';
import { changeDay } from '@/store/followed-walk';
import { resetSettings } from '@/store/settings';
import { dropSearch } from '../discover/area-search';
import { eraseSavedAreas } from '../offline/download';

// Holds the name of the step under way, so that no step is done again on what was recorded since.
const KEY = 'wipe';

const STEPS: Record<string, () => Promise<void>> = {
  // First, since a download would fill the cache again.
  savedAreas: eraseSavedAreas,
  // On a full disk this makes room to note the steps that follow.
  async cache() {
    dropSearch();
    await areaCache.erase();
  },
  // Rows before files, so that no record names a missing photo.
  journal: () => journal.erase().finally(deleteDamagedJournals),
  // The mark that keeps photos out of iCloud goes with their folder.
  photos: () => deleteAllPhotoFiles().then(keepOutOfBackups),
  copies: () => deleteTemporaryFiles().then(deleteWorkingCopy),
  reply: deleteReplyCopy,
  way: () => deleteSharedFile().finally(() => changeDay(() => NO_DAY)),
  async settings() {
    resetSettings();
    await AsyncStorage.multiRemove((await AsyncStorage.getAllKeys()).filter((key) => key !== KEY));
  },
  tiles: clearTileCache,
};

async function runSteps(from: number): Promise<void> {
  const failures: unknown[] = [];
  for (const [name, step] of Object.entries(STEPS).slice(from)) {
    await AsyncStorage.setItem(KEY, name).catch(() => undefined);
    await step().catch((error: unknown) => failures.push(error));
  }
  await AsyncStorage.removeItem(KEY);
  if (failures.length > 0) throw failures[0];
}

/** Deletes all that the app stores. It needs no free space, and a step that fails stops no other. */
export const wipe = (): Promise<void> => withPhotoFolderLock(() => runSteps(0));

/** Goes on with a wipe during which the app was ended. */
export async function finishWipe(): Promise<void> {
  const reached = Object.keys(STEPS).indexOf((await AsyncStorage.getItem(KEY)) ?? '');
  if (reached >= 0) await runSteps(reached);
}
