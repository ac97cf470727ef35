import { QueryClient } from '@tanstack/react-query';
import { onCacheRebuilt } from '@/lib/area-cache/database';

// All data is local: it changes only when this app writes, and needs no network to read.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 30_000 },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** Every query key starts with the database that it reads. */
export const reread = (database: 'journal' | 'cache'): Promise<void> =>
  queryClient.invalidateQueries({ queryKey: [database] });

onCacheRebuilt(() => void reread('cache'));
