import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { areaCache, type CacheLoss } from '@/lib/area-cache/database';
import { eraseAreaCache } from '@/lib/area-cache/erase';
import { ask } from '@/lib/device/ask';
import { journal } from '@/lib/journal/database';
import { readOfflineMapBytes, readRangesToKeep } from '@/lib/offline-maps/saved-areas';
import { photoBytes } from '@/lib/photos/files';
import { closeCards, resetMap } from '@/store/map-session';
import { showToast } from '@/store/toast';
import { dropSearch } from '../discover/area-search';
import { queryClient, reread } from '../query-client';
import { useAction, type Action } from '../use-action';
import { cancelBackupWork, forgetBackupOutcome } from '../use-backup';
import { wipe } from './wipe';

export interface StorageUsed {
  journal: number;
  photos: number;
  cache: number;
  offlineMaps: number;
}

export const useStorageUsed = (): UseQueryResult<StorageUsed> =>
  useQuery({
    queryKey: ['storage'],
    queryFn: async () => ({
      journal: await journal.bytes(),
      photos: await photoBytes(),
      cache: await areaCache.bytes(),
      offlineMaps: await readOfflineMapBytes(),
    }),
    staleTime: 0,
    enabled: useIsFocused(),
  });

export const tellOfCacheLoss = (loss: CacheLoss): void =>
  void ask({
    title: `${loss === 'all' ? 'All saved peaks and' : 'Some saved'} paths were lost`,
    message:
      'They could not be read on this phone, and need signal to load again. Check your offline areas in Settings before you set out. Your journal is not affected.',
  });

export const useClearCache = (): Action<void> =>
  useAction('The searched areas were not cleared', async () => {
    const isSure = await ask({
      title: 'Clear searched areas?',
      message:
        'Their peaks and trails will need signal to load again. Areas saved for offline stay, and so does your journal.',
      confirm: 'Clear',
      destructive: true,
    });
    if (!isSure) return;
    dropSearch();
    closeCards();
    await eraseAreaCache({ keep: await readRangesToKeep() });
    await Promise.all([reread('cache'), reread('storage')]);
  });

export const useDeleteAllData = (onDeleted: () => void): Action<void> =>
  useAction('Not everything was deleted', async () => {
    cancelBackupWork();
    try {
      await wipe();
    } finally {
      forgetBackupOutcome();
      resetMap();
      await queryClient.resetQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'start-up' });
    }
    onDeleted();
    showToast('All data was deleted.');
  });
