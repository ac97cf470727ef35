import { notifyManager, type Query } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useSavedSummits } from '../journal/use-summits';
import { queryClient, reread } from '../query-client';

const reads = queryClient.getQueryCache();
// A read is added while its component renders, when no other may be told to.
const onAnyRead = (notify: () => void): (() => void) =>
  reads.subscribe(notifyManager.batchCalls(notify));

const isFailedCacheRead = (read: Query): boolean =>
  read.state.error !== null && read.queryKey[0] === 'cache' && read.isActive();
const cacheFailure = (): Error | null =>
  reads.getAll().find(isFailedCacheRead)?.state.error ?? null;

/** Why the map, the list or a card lacks something that is saved. It watches every read of the cache. */
export function useReadFailure(): Error | null {
  const ofCache = useSyncExternalStore(onAnyRead, cacheFailure);
  return useSavedSummits().error ?? ofCache;
}

export const readAgain = (): Promise<unknown> => Promise.all([reread('cache'), reread('journal')]);
