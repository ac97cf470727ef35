import { QueryClient } from '@tanstack/react-query';
import { onCacheLoss } from '@/lib/area-cache/database';

// All data is local: it changes only when this app writes, and needs no network to read.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 30_000 },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** For work that can wait until the map and the list have what they show first. */
export async function afterTheViewIsRead(): Promise<void> {
  const reading = queryClient
    .getQueryCache()
    .findAll({ fetchStatus: 'fetching', predicate: ({ meta }) => meta?.isForTheView === true });
  await Promise.allSettled(reading.flatMap(({ promise }) => promise ?? []));
}

/** Every query key starts with what it reads. */
export async function reread(
  ...queryKey: [source: 'journal' | 'cache' | 'photo' | 'storage', part?: string]
): Promise<void> {
  // Invalidating alone would let a first read that is under way finish with what it saw before.
  await queryClient.cancelQueries({ queryKey, predicate: ({ state }) => state.data === undefined });
  await queryClient.invalidateQueries({ queryKey });
}

onCacheLoss(() => void reread('cache'));
