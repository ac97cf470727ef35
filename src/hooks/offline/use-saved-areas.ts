import { useQuery } from '@tanstack/react-query';
import type { FeatureCollection } from 'geojson';
import { useMemo } from 'react';
import { AppState } from 'react-native';
import type { CellRange } from '@/domain/geo/grid';
import { NO_FEATURES, outlineFeatures } from '@/domain/map/features';
import {
  areaStateOf,
  offlineCoverOf,
  type AreaState,
  type OfflineCover,
} from '@/domain/offline/saved-area';
import { inspectSavedAreas } from '@/lib/offline-maps/saved-areas';
import { useSearchedAreas } from '../use-searched-areas';
import { useNow } from '../use-clock';
import { recheckSavedAreas, SAVED_AREAS, useDownloads } from './download';

const onDevice = { queryKey: SAVED_AREAS, queryFn: inspectSavedAreas };

// While the app was away, a map may have expired, or the system may have made room.
AppState.addEventListener('change', (state) => state === 'active' && void recheckSavedAreas());

/** Each area as the device and the area cache hold it now. None until both have answered. */
export function useSavedAreas(): {
  states: AreaState[] | undefined;
  error: Error | null;
  now: number;
} {
  const device = useQuery(onDevice);
  const cache = useSearchedAreas();
  const now = useNow();
  // After a failed check, the last good answer is no longer known to be true.
  const error = device.error ?? cache.error;
  const [data, searched] = error ? [] : [device.data, cache.data];
  const states = useMemo(
    () => searched && data?.map((found) => areaStateOf(found, searched, now)),
    [data, searched, now],
  );
  return { states, error, now };
}

export function useOfflineCover(range: CellRange | null): OfflineCover {
  const { states } = useSavedAreas();
  return useMemo(() => (range && states ? offlineCoverOf(range, states) : 'none'), [range, states]);
}

/** The ground that is about to be saved, is being saved, or was asked to be shown. */
export function useOutline(): FeatureCollection {
  const proposed = useDownloads(({ proposal }) => proposal?.range);
  const shownId = useDownloads((state) => state.shownId);
  const shown = useQuery(onDevice).data?.find(({ area }) => area.id === shownId)?.area.range;
  const range = proposed ?? shown;
  return useMemo(() => (range ? outlineFeatures(range) : NO_FEATURES), [range]);
}
