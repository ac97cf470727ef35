import { AppState } from 'react-native';
import { describeExpiry, titleOfArea } from '@/domain/offline/words';
import { ask } from '@/lib/device/ask';
import { clock } from '@/lib/device/clock';
import { tidySavedAreas } from '@/lib/offline-maps/changes';
import { mapStore } from '@/lib/offline-maps/map-store';
import { queryClient, reread } from '../query-client';

export const SAVED_AREAS = ['saved-areas'];

export const recheckSavedAreas = (): Promise<unknown> =>
  Promise.all([queryClient.invalidateQueries({ queryKey: SAVED_AREAS }), reread('storage')]);

export async function expireMaps(): Promise<void> {
  if (!mapStore.isAvailable()) return;
  // It is tried again at the next start, and the check that follows tells of a store that fails.
  const expired = await tidySavedAreas().catch(() => []);
  if (expired[0]) {
    const message = `${expired.map(titleOfArea).join(', ')}. ${describeExpiry(expired[0].map!)}`;
    void ask({ title: 'Map expired', message });
  }
  await recheckSavedAreas();
}

/** Looks after the maps now, when the app comes back, and when a reply tells the time. */
export function watchSavedAreas(): () => void {
  const look = (): void => void expireMaps();
  look();
  mapStore.onLoss(look);
  const appState = AppState.addEventListener('change', (state) => state === 'active' && look());
  const stopWatchingClock = clock.subscribe(look);
  return () => {
    appState.remove();
    stopWatchingClock();
  };
}
