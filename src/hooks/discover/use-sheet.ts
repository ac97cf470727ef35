import { useMemo } from 'react';
import type { Frame } from '@/domain/map/frame';
import type { Ground } from '@/domain/map/ground-words';
import {
  peakRows,
  peaksOfFrame,
  trailRow,
  trailRows,
  type PeakOrder,
  type Row,
} from '@/domain/map/rows';
import { passesFilter, type PathFilter } from '@/domain/trails/ways-up/grades';
import { findByName } from '@/lib/area-cache/find-by-name';
import { readTrails } from '@/lib/area-cache/read-trails';
import { useMapSession } from '@/store/map-session';
import { useSavedSummits } from '../journal/use-summits';
import { useNow } from '../use-clock';
import { useBestWays } from '../ways-up/use-best-ways';
import { NOTHING, usePeaksIn, useWindow } from './use-cache-window';
import { useGround } from './use-ground';
import { useReadFailure } from './use-read-failure';

export interface PeakListing {
  order: PeakOrder;
  unclimbedOnly: boolean;
  path: PathFilter | null;
}

export interface Rows {
  rows: Row[];
  hasMore: boolean;
  /** Until then, having no rows does not mean that there are none. */
  isRead: boolean;
}

export type SheetTab = 'peaks' | 'trails' | 'places';

export const isFiltered = ({ unclimbedOnly, path }: PeakListing, tab: SheetTab): boolean =>
  tab === 'peaks' && (unclimbedOnly || path !== null);

export interface SheetContent {
  frame: Frame;
  now: number;
  ground: Ground | null;
  /** Why the cache or the journal cannot be read, if so. */
  error: Error | null;
  /** The rows are matches for a name, from anywhere on earth. */
  isByName: boolean;
  /** The frame has peaks, whatever the filters. */
  hasPeaks: boolean;
  tabs: Record<SheetTab, Rows>;
  bestWays: ReturnType<typeof useBestWays>['ways'];
}

const NO_ROWS: Rows = { rows: NOTHING, hasMore: false, isRead: true };

function useMatches({ origin }: Frame): SheetContent['tabs'] | null {
  const text = useMapSession((session) => session.nameText.trim());
  const { data: saved = NOTHING, dataUpdatedAt } = useSavedSummits();
  // To about 100 m, which is enough to order matches and spares a search at every step of a walk.
  const near = { lat: +origin.lat.toFixed(3), lon: +origin.lon.toFixed(3) };
  const { data } = useWindow('names', text !== '' && { text, near, dataUpdatedAt }, (_, signal) =>
    findByName(text, near, saved, signal),
  );
  const tabs = useMemo(() => {
    const rowsOf = <T extends { otherName: string | null }>(
      found: { items: T[]; hasMore: boolean } | undefined,
      toRow: (match: T) => Row,
    ): Rows => ({
      rows: found?.items.map((match) => ({ ...toRow(match), otherName: match.otherName })) ?? [],
      hasMore: found?.hasMore ?? false,
      isRead: found !== undefined,
    });
    return {
      peaks: rowsOf(data?.peaks, ({ item }) => ({ kind: 'peak', peak: item })),
      trails: rowsOf(data?.trails, trailRow),
      places: rowsOf(data?.places, ({ item }) => ({ kind: 'place', place: item })),
    };
  }, [data]);
  return text === '' ? null : tabs;
}

/** All that the sheet says, from one frame: what is in it or, once a name is typed, what matches. */
export function useSheet({ order, unclimbedOnly, path }: PeakListing): SheetContent {
  const frame = useMapSession((session) => session.frame);
  const now = useNow();
  const inView = usePeaksIn(frame.peaks.window);
  const aroundUser = usePeaksIn(frame.aroundUser?.window);
  const near = useWindow('trails', frame.trails?.window, readTrails);
  const peaks = useMemo(
    () => peaksOfFrame(frame, inView.data, aroundUser.data),
    [frame, inView.data, aroundUser.data],
  );
  const { ways, isReady: hasWays } = useBestWays(frame.isTooWide ? NOTHING : peaks);
  const wanted = useMemo(() => {
    const kept = peaks.filter(
      ({ key, ascentCount }) =>
        !(unclimbedOnly && ascentCount > 0) && (!path || passesFilter(ways.get(key), path)),
    );
    return peakRows(kept, frame.origin, order);
  }, [peaks, frame.origin, order, unclimbedOnly, path, ways]);
  const trails = useMemo(() => trailRows(frame, near.data?.trails ?? NOTHING), [frame, near.data]);
  const matches = useMatches(frame);
  return {
    frame,
    now,
    ground: useGround(frame, now),
    error: useReadFailure(),
    isByName: matches !== null,
    hasPeaks: peaks.length > 0,
    bestWays: ways,
    tabs: matches ?? {
      peaks: {
        rows: wanted,
        hasMore: false,
        isRead: inView.isRead && aroundUser.isRead && (!path || hasWays),
      },
      trails: { rows: trails, hasMore: near.data?.hasMore ?? false, isRead: near.isRead },
      places: NO_ROWS,
    },
  };
}
