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
import type { Peak } from '@/domain/peaks/peaks';
import { narrowByGrade, narrowPeaks, narrowsPeaks } from '@/domain/walks/filter';
import { verdictOfParts } from '@/domain/walks/verdict';
import { findByName } from '@/lib/area-cache/find-by-name';
import { readTrails } from '@/lib/area-cache/read-trails';
import { useMapSession } from '@/store/map-session';
import { useWalkChoices } from '@/store/walk-choices';
import { useSavedSummits } from '../journal/use-summits';
import { useNow } from '../use-clock';
import { useListedWalks, type ListedWalks } from '../walks/use-listed-walks';
import { NOTHING, usePeaksIn, useWindow } from './use-cache-window';
import { useGround } from './use-ground';
import { useReadFailure } from './use-read-failure';

export interface PeakListing {
  order: PeakOrder;
  unclimbedOnly: boolean;
}

export interface Rows {
  rows: Row[];
  hasMore: boolean;
  /** Until then, having no rows does not mean that there are none. */
  isRead: boolean;
  isFiltered?: boolean;
  /** How many a grade limit cannot judge. */
  unknown?: number;
}

export type SheetTab = 'peaks' | 'trails' | 'places';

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
  hasTrails: boolean;
  /** Some peaks pass the limits, and each of them is left out for being climbed. */
  isAllClimbed: boolean;
  tabs: Record<SheetTab, Rows>;
  bestWalks: ListedWalks['byPeak'];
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
export function useSheet({ order, unclimbedOnly }: PeakListing): SheetContent {
  const frame = useMapSession((session) => session.frame);
  const now = useNow();
  const inView = usePeaksIn(frame.peaks.window);
  const aroundUser = usePeaksIn(frame.aroundUser?.window);
  const near = useWindow('trails', frame.trails?.window, readTrails);
  const peaks = useMemo(
    () => peaksOfFrame(frame, inView.data, aroundUser.data),
    [frame, inView.data, aroundUser.data],
  );
  const filter = useWalkChoices((choices) => choices.filter);
  const needsWalks = narrowsPeaks(filter);
  const { byPeak, isReady } = useListedWalks(frame.isTooWide ? NOTHING : peaks, filter);
  const narrowed = useMemo(() => {
    const { shown, unknown } = narrowPeaks(peaks, byPeak, filter);
    const isWanted = ({ ascentCount }: Peak): boolean => !unclimbedOnly || ascentCount === 0;
    return {
      shown: shown.filter(isWanted),
      unknown: unknown.filter(isWanted),
      hasMatches: shown.length > 0,
    };
  }, [peaks, unclimbedOnly, filter, byPeak]);
  const wanted = useMemo(
    () => peakRows(narrowed.shown, frame.origin, order),
    [narrowed, frame.origin, order],
  );
  const graded = useMemo(
    () =>
      narrowByGrade(
        near.data?.trails ?? NOTHING,
        ({ trail }) => verdictOfParts(trail.parts),
        filter,
      ),
    [near.data, filter],
  );
  const trails = useMemo(() => trailRows(frame, graded.shown), [frame, graded]);
  const matches = useMatches(frame);
  return {
    frame,
    now,
    ground: useGround(frame, now),
    error: useReadFailure(),
    isByName: matches !== null,
    hasPeaks: peaks.length > 0,
    hasTrails: Boolean(near.data?.trails.length),
    isAllClimbed: narrowed.hasMatches && wanted.length === 0,
    bestWalks: byPeak,
    tabs: matches ?? {
      peaks: {
        rows: wanted,
        hasMore: false,
        isRead: inView.isRead && aroundUser.isRead && (!needsWalks || isReady),
        isFiltered: unclimbedOnly || needsWalks,
        unknown: narrowed.unknown.length,
      },
      trails: {
        rows: trails,
        hasMore: near.data?.hasMore ?? false,
        isRead: near.isRead,
        isFiltered: filter.grade !== null,
        unknown: graded.unknown.length,
      },
      places: NO_ROWS,
    },
  };
}
