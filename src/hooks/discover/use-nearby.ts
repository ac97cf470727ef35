import { useMemo } from 'react';
import { boxAround, boxHolds, type LatLon } from '@/domain/geo/geo';
import { boxOf } from '@/domain/geo/grid';
import type { Frame } from '@/domain/map/frame';
import {
  measurePoint,
  measureTrail,
  nearestFirst,
  ORIGIN_DRIFT_M,
  type Measured,
  type NearTrail,
  type Surroundings,
} from '@/domain/map/nearby';
import { peakRow, placeRow, trailRow, type Row, type Rows, type SheetTab } from '@/domain/map/rows';
import { byHeight } from '@/domain/peaks/elevation';
import { peaksInBox } from '@/domain/peaks/pairing';
import type { Peak } from '@/domain/peaks/peaks';
import {
  readNearestPeaks,
  readNearestPlaces,
  readNearestTrails,
  type NearestWanted,
} from '@/lib/area-cache/read-nearest';
import { useSavedSummits } from '../journal/use-summits';
import { NOTHING, usePeaksIn, useWindow, type Read } from './use-cache-window';

const PAGE: Record<SheetTab, number> = { peaks: 250, trails: 100, places: 100 };

interface Listed<T> extends Rows {
  /** Those of the rows, and perhaps a few more. It stays the same array from step to step. */
  items: T[];
}

function useRows<T, M extends Measured<unknown>>(
  { data, isRead }: Read<Surroundings<T>>,
  origin: LatLon,
  count: number,
  measure: (origin: LatLon, item: T) => M,
  toRow: (measured: M) => Row,
): Listed<T> {
  const listed = useMemo(() => {
    if (!data) return { rows: NOTHING, hasMore: false };
    const all = nearestFirst(data, origin, measure);
    return { rows: all.slice(0, count).map(toRow), hasMore: all.length > count };
  }, [data, origin, count, measure, toRow]);
  return { ...listed, isRead, items: data?.items ?? NOTHING };
}

/** Some pages of what is nearest to the frame's origin, wherever the camera looks. */
export function useNearest(
  { anchor, origin }: Frame,
  pages: Record<SheetTab, number> | null,
): { peaks: Listed<Peak>; trails: Listed<NearTrail>; places: Rows } {
  const countOf = (tab: SheetTab): number => (pages?.[tab] ?? 0) * PAGE[tab];
  const wanted = (tab: SheetTab): NearestWanted | null => pages && { anchor, count: countOf(tab) };
  const cached = useWindow('nearest-peaks', wanted('peaks'), readNearestPeaks);
  const trails = useWindow('nearest-trails', wanted('trails'), readNearestTrails);
  const places = useWindow('nearest-places', wanted('places'), readNearestPlaces);
  const saved = useSavedSummits();
  const data = useMemo(() => {
    if (!cached.data) return undefined;
    const { items, reachM } = cached.data;
    const box = boxAround(anchor, reachM + 2 * ORIGIN_DRIFT_M);
    return { items: peaksInBox(box, items, saved.data ?? NOTHING), reachM };
  }, [anchor, cached.data, saved.data]);
  const peaks = { data, isRead: cached.isRead && saved.isSuccess };
  return {
    peaks: useRows(peaks, origin, countOf('peaks'), measurePoint, peakRow),
    trails: useRows(trails, origin, countOf('trails'), measureTrail, trailRow),
    places: useRows(places, origin, countOf('places'), measurePoint, placeRow),
  };
}

/** The peaks in view, from the highest down. */
export function useHighest(inView: Frame['peaks'] | null): Listed<Peak> | null {
  const { data, isRead } = usePeaksIn(inView?.window);
  const range = inView?.range;
  return useMemo(() => {
    if (!range) return null;
    const box = boxOf(range);
    const items = data.filter((peak) => boxHolds(box, peak)).sort(byHeight);
    return { items, rows: items.map((peak) => ({ kind: 'peak', peak })), hasMore: false, isRead };
  }, [data, range, isRead]);
}
