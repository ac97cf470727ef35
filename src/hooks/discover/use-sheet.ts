import { useMemo } from 'react';
import type { Frame } from '@/domain/map/frame';
import type { Ground } from '@/domain/map/ground-words';
import type { Rows, SheetTab } from '@/domain/map/rows';
import { keyOf } from '@/domain/map/selection';
import type { Peak } from '@/domain/peaks/peaks';
import { narrowByGrade, narrowPeaks, narrowsPeaks } from '@/domain/walks/filter';
import { verdictOfParts } from '@/domain/walks/verdict';
import { useMapSession } from '@/store/map-session';
import { useWalkChoices } from '@/store/walk-choices';
import { useNow } from '../use-clock';
import { useListedWalks, type ListedWalks } from '../walks/use-listed-walks';
import { NOTHING } from './use-cache-window';
import { useGround } from './use-ground';
import { useNameSearch, type NameSearch } from './use-name-search';
import { useHighest, useNearest } from './use-nearby';
import { useReadFailure } from './use-read-failure';

/** What the user has asked of the lists. */
export interface Listing {
  order: 'nearest' | 'highest';
  pages: Record<SheetTab, number>;
  unclimbedOnly: boolean;
}

export const FIRST_LISTING: Listing = {
  order: 'nearest',
  pages: { peaks: 1, trails: 1, places: 1 },
  unclimbedOnly: false,
};

export interface SheetContent {
  frame: Frame;
  now: number;
  ground: Ground | null;
  /** Why the cache or the journal cannot be read, if so. */
  error: Error | null;
  /** With this, the rows are matches for a name. */
  byName: NameSearch | null;
  /** The map is far out and away from the user, so there is no place to list the nearest from. */
  isOverview: boolean;
  /** The peaks are those in view, from the highest down. */
  isByHeight: boolean;
  /** There are peaks to list, whatever the filters. */
  hasPeaks: boolean;
  hasTrails: boolean;
  /** Some peaks pass the limits, and each of them is left out for being climbed. */
  isAllClimbed: boolean;
  tabs: Record<SheetTab, Rows>;
  bestWalks: ListedWalks['byPeak'];
}

/** The rows that a filter lets through, if there is one. */
function useFiltered(
  listed: Rows,
  narrowed: Record<'shown' | 'unknown', { key: string }[]> | null,
): Rows {
  const all = listed.rows;
  const filtered = useMemo(() => {
    if (!narrowed) return null;
    const rowsOf = (items: { key: string }[]): Rows['rows'] => {
      const keys = new Set(items.map(({ key }) => key));
      return all.filter((row) => keys.has(keyOf(row)));
    };
    return { rows: rowsOf(narrowed.shown), unknown: rowsOf(narrowed.unknown).length };
  }, [all, narrowed]);
  return { ...listed, ...filtered, isFiltered: filtered !== null };
}

/** All that the sheet says: what is nearby or, once a name is typed, what matches. */
export function useSheet({ order, pages, unclimbedOnly }: Listing): SheetContent {
  const frame = useMapSession((session) => session.frame);
  const now = useNow();
  const isOverview = frame.isTooWide && !frame.origin.fix;
  const nearest = useNearest(frame, isOverview ? null : pages);
  const highest = useHighest(isOverview || order === 'highest' ? frame.peaks : null);
  const listed = highest ?? nearest.peaks;
  const [peaks, trails] = [listed.items, nearest.trails.items];

  const filter = useWalkChoices((choices) => choices.filter);
  const needsWalks = narrowsPeaks(filter);
  const { byPeak, isReady } = useListedWalks(highest && frame.isTooWide ? NOTHING : peaks, filter);
  const wantedPeaks = useMemo(() => {
    if (!needsWalks && !unclimbedOnly) return null;
    const { shown, unknown } = narrowPeaks(peaks, byPeak, filter);
    const isWanted = ({ ascentCount }: Peak): boolean => !unclimbedOnly || ascentCount === 0;
    return {
      shown: shown.filter(isWanted),
      unknown: unknown.filter(isWanted),
      hasMatches: shown.length > 0,
    };
  }, [peaks, needsWalks, unclimbedOnly, filter, byPeak]);
  const wantedTrails = useMemo(() => {
    if (filter.grade === null) return null;
    const all = trails.map(({ trail }) => trail);
    return narrowByGrade(all, ({ parts }) => verdictOfParts(parts), filter);
  }, [trails, filter]);
  const isRead = listed.isRead && (!needsWalks || isReady);
  const tabs = {
    peaks: useFiltered({ ...listed, isRead }, wantedPeaks),
    trails: useFiltered(nearest.trails, wantedTrails),
    places: nearest.places,
  };

  const byName = useNameSearch(frame.origin);
  return {
    frame,
    now,
    ground: useGround(frame, now),
    error: useReadFailure(),
    byName,
    isOverview,
    isByHeight: highest !== null,
    hasPeaks: listed.rows.length > 0,
    hasTrails: nearest.trails.rows.length > 0,
    isAllClimbed: !!wantedPeaks?.hasMatches && tabs.peaks.rows.length === 0 && unclimbedOnly,
    bestWalks: byPeak,
    tabs: byName?.tabs ?? tabs,
  };
}
