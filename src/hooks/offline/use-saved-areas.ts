import { skipToken, useQuery } from '@tanstack/react-query';
import type { FeatureCollection } from 'geojson';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { CellRange } from '@/domain/geo/grid';
import { NO_FEATURES, outlineFeatures } from '@/domain/map/features';
import { rangeInSight } from '@/domain/map/ground-words';
import { correctedTime } from '@/domain/offline/clock';
import {
  areaStateOf,
  areaNeedingAttention,
  DAY_MS,
  type AreaState,
} from '@/domain/offline/saved-area';
import { readIsEmpty } from '@/lib/area-cache/is-empty';
import { clock } from '@/lib/device/clock';
import { inspectSavedAreas } from '@/lib/offline-maps/saved-areas';
import { useMapSession } from '@/store/map-session';
import { useNow } from '../use-clock';
import { useSearchedAreas } from '../use-searched-areas';
import { useDownloads } from './download';
import { SAVED_AREAS } from './upkeep';

const onDevice = { queryKey: SAVED_AREAS, queryFn: inspectSavedAreas };

interface SavedAreas {
  /** Undefined until the device and the area cache have both answered. */
  states: AreaState[] | undefined;
  damagedIds: string[];
  error: Error | null;
  /** By the corrected clock. */
  now: number;
  isClockWrong: boolean;
}

export function useSavedAreas(): SavedAreas {
  const device = useQuery(onDevice);
  const cache = useSearchedAreas();
  const phoneTime = useNow();
  const now = correctedTime(phoneTime, useStore(clock).check);
  // After a failed check, the last good answer is no longer known to be true.
  const error = device.error ?? cache.error;
  const [data, searched] = error ? [] : [device.data, cache.data];
  const states = useMemo(
    () => searched && data?.areas.map((found) => areaStateOf(found, searched, now)),
    [data, searched, now],
  );
  const isClockWrong = Math.abs(now - phoneTime) > DAY_MS;
  // A cache that cannot be read says so itself, and matters here only to those who saved an area.
  const told = device.data?.areas.length === 0 ? device.error : error;
  return { states, damagedIds: data?.damagedIds ?? [], error: told, now, isClockWrong };
}

export function useRangeInSight(): CellRange {
  const view = useMapSession(({ frame }) => frame.view);
  return useMemo(() => rangeInSight(view), [view]);
}

export function useAreaNeedingAttention(): AreaState | undefined {
  const { states = [], now } = useSavedAreas();
  const dismissedIds = useDownloads((state) => state.dismissedIds);
  return areaNeedingAttention(useRangeInSight(), states, now, dismissedIds);
}

/** Whether the area cache is known to hold no peak and no path in a range. */
export const useIsEmpty = (range: CellRange | undefined): boolean =>
  useQuery({
    queryKey: ['cache', 'is-empty', range],
    queryFn: range ? () => readIsEmpty(range) : skipToken,
  }).data === true;

/** The area that is about to be saved, is being saved, or was asked to be shown. */
export function useOutline(): FeatureCollection {
  const proposed = useDownloads(({ proposal }) => proposal?.range);
  const id = useDownloads(({ shownId, running }) => shownId ?? running?.areaId);
  const shown = useQuery(onDevice).data?.areas.find(({ area }) => area.id === id)?.area.range;
  const range = proposed ?? shown;
  return useMemo(() => (range ? outlineFeatures(range) : NO_FEATURES), [range]);
}
