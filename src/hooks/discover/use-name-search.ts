import { useMemo } from 'react';
import type { LatLon } from '@/domain/geo/geo';
import { readPlace } from '@/domain/map/link';
import { peakRow, placeRow, trailRow, type Row, type Rows, type SheetTab } from '@/domain/map/rows';
import { nameQuery } from '@/domain/names/name-search';
import { findByName, type Matches, type NameMatches } from '@/lib/area-cache/find-by-name';
import { dispatch, pick, useMapSession } from '@/store/map-session';
import { useSavedSummits } from '../journal/use-summits';
import { useAction } from '../use-action';
import { NOTHING, useWindow } from './use-cache-window';

export interface NameSearch extends Partial<Pick<NameMatches, 'best' | 'allowsTypo'>> {
  text: string;
  /** The text asks for a kind of place, such as water. */
  isByKind: boolean;
  tabs: Record<SheetTab, Rows>;
}

const rowsOf = <T extends { otherName: string | null }>(
  found: Matches<T> | undefined,
  toRow: (match: T) => Row,
): Rows => ({
  rows: found?.items.map((match) => ({ ...toRow(match), otherName: match.otherName })) ?? NOTHING,
  hasMore: found?.hasMore ?? false,
  isRead: found !== undefined,
});

const tabsOf = (found: NameMatches | undefined): NameSearch['tabs'] => ({
  peaks: rowsOf(found?.peaks, peakRow),
  trails: rowsOf(found?.trails, trailRow),
  places: rowsOf(found?.places, placeRow),
});

/** What matches the name field, from anywhere on earth. Null while that is empty. */
export function useNameSearch(origin: LatLon): NameSearch | null {
  const text = useMapSession((session) => session.nameText.trim());
  const { data: saved = NOTHING, dataUpdatedAt } = useSavedSummits();
  // To about 100 m, which is enough to order matches and spares a search at every step of a walk.
  const near = { lat: +origin.lat.toFixed(3), lon: +origin.lon.toFixed(3) };
  const isName = text !== '' && !readPlace(text);
  const { data } = useWindow('names', isName && { text, near, dataUpdatedAt }, (_, signal) =>
    findByName(text, near, saved, signal),
  );
  const tabs = useMemo(() => tabsOf(data), [data]);
  if (text === '') return null;
  const isByKind = !!nameQuery(text)?.kinds.length;
  return { text, isByKind, tabs, best: data?.best, allowsTypo: data?.allowsTypo };
}

/** What Enter does: goes to coordinates, or opens the best match, even before the list has it. */
export function useSubmitName(): () => void {
  const { data: saved = NOTHING } = useSavedSummits();
  const { run } = useAction('That could not be opened', async () => {
    const { nameText, frame } = useMapSession.getState();
    const typed = readPlace(nameText);
    if (typed) return 'place' in typed && dispatch({ type: 'went', to: typed.place });
    const found = await findByName(nameText, frame.origin, saved);
    const isCurrent = useMapSession.getState().nameText === nameText;
    if (found.best && isCurrent) pick(tabsOf(found)[found.best].rows[0]!, 'list');
  });
  return () => run();
}
