import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { areaCache, eraseAreaCache } from '@/lib/area-cache/database';
import { ask } from '@/lib/device/ask';
import { clearTileCache } from '@/lib/device/mapbox';
import { eraseJournal, journal } from '@/lib/journal/database';
import { forgetDraft } from '@/lib/journal/draft';
import { photoBytes } from '@/lib/photos/files';
import { deleteAllPhotos } from '@/lib/photos/store';
import { eraseSettings } from '@/store/settings';
import { resetViewport, select } from '@/store/viewport';
import { dropSearch } from './discover/area-search';
import { queryClient, reread } from './query-client';
import { useAction, type Action } from './use-action';

export interface StorageUsed {
  journal: number;
  photos: number;
  cache: number;
}

const STORAGE = { queryKey: ['storage'] };

export const useStorageUsed = (): UseQueryResult<StorageUsed> =>
  useQuery({
    ...STORAGE,
    queryFn: async () => ({
      journal: await journal.bytes(),
      photos: await photoBytes(),
      cache: await areaCache.bytes(),
    }),
    staleTime: 0,
    enabled: useIsFocused(),
  });

export const useClearCache = (): Action<void> =>
  useAction('The searched areas were not cleared', async () => {
    const isSure = await ask({
      title: 'Clear searched areas?',
      message:
        'Their peaks and trails will need signal to load again. Your journal stays as it is.',
      confirm: 'Clear',
      destructive: true,
    });
    if (!isSure) return;
    dropSearch();
    select(null);
    await eraseAreaCache();
    await Promise.all([reread('cache'), queryClient.invalidateQueries(STORAGE)]);
  });

export const useDeleteAllData = (onDeleted: () => void): Action<void> =>
  useAction('Not everything was deleted', async () => {
    dropSearch();
    try {
      // Rows first: were the app ended here, no record would name a missing photo.
      await eraseJournal();
      await forgetDraft();
      await deleteAllPhotos();
      await eraseAreaCache();
      await eraseSettings();
      resetViewport();
      await clearTileCache();
    } finally {
      await queryClient.resetQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'start-up' });
    }
    onDeleted();
  });
