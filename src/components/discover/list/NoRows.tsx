import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { readPlace } from '@/domain/map/link';
import type { SheetTab } from '@/domain/map/rows';
import { formatCoordinates } from '@/domain/quantities/format';
import type { WalkFilter } from '@/domain/walks/filter';
import { useAreaSearch } from '@/hooks/discover/area-search';
import type { Listing, SheetContent } from '@/hooks/discover/use-sheet';
import { dispatch } from '@/store/map-session';
import { useWalkChoices } from '@/store/walk-choices';
import { Button } from '../../ui/Button';
import { Skeleton } from '../../ui/Skeleton';
import { StyledText } from '../../ui/StyledText';

export interface ListProps {
  content: SheetContent;
  tab: SheetTab;
  listing: Listing;
  onList: (listing: Listing) => void;
}

const NONE_MAPPED: Record<SheetTab, string> = {
  peaks: 'OpenStreetMap has no peaks here. Move the map to look elsewhere.',
  trails: 'No named trail or marked route here. Unnamed or very short paths may exist.',
  places: 'No hut, shelter, water or car park is mapped here.',
};

function whyFilteredOut(
  content: SheetContent,
  tab: SheetTab,
  { grade, hours, showsUnknown }: WalkFilter,
): string {
  const { frame, ground, bestWalks, isAllClimbed } = content;
  const limits = [
    grade && (showsUnknown ? 'of unknown difficulty' : `known to be T${grade} or easier`),
    tab === 'peaks' && hours && `within ${hours} h there and back`,
  ]
    .filter(Boolean)
    .join(' and ');
  if (tab === 'trails') return `No trail here is ${limits}.`;
  if (isAllClimbed) return 'You have climbed every peak that would be listed here.';
  if (frame.isTooWide && content.isByHeight) return 'Zoom in to see which peaks have a way up.';
  if (bestWalks.size > 0) return `No peak here has a way up that is ${limits}.`;
  return ground?.closelySearched.extent === 'whole'
    ? 'No mapped path leads up a peak here.'
    : 'The paths here are not on your phone yet. Zoom in and search to get them.';
}

function whyNoRows({ content, tab }: ListProps, filter: WalkFilter): string {
  const { frame, ground, tabs } = content;
  const isSearched = ground?.searched.extent === 'whole';
  const knowsPlaces = ground?.closelySearched.toFetch === null;
  if (content.byName) {
    if (Object.values(tabs).some(({ rows }) => rows.length > 0)) return `No ${tab} by that name.`;
    if (content.byName.isByKind) {
      return `None is on your phone.${knowsPlaces ? '' : ' Zoom in and search to load places.'}`;
    }
    return isSearched || frame.isTooWide
      ? 'No such name in the searched areas. Check the spelling, or move the map there and search.'
      : 'The names around here are not on your phone yet. “Search this area” brings them.';
  }
  const isNarrowed =
    tabs[tab].isFiltered && (tab === 'peaks' ? content.hasPeaks : content.hasTrails);
  if (isNarrowed) return whyFilteredOut(content, tab, filter);
  if (frame.isTooWide) return `Zoom in to list ${tab}.`;
  if (tab === 'places' && !knowsPlaces)
    return 'Zoom in and search to load huts, water and car parks.';
  if (!isSearched) return `Search here to load its ${tab} and keep them for the mountain.`;
  return NONE_MAPPED[tab];
}

export const ListNote = ({ children }: { children: string }): ReactNode => (
  <StyledText tone="muted" className="px-2 py-4 text-center">
    {children}
  </StyledText>
);

/** Tells apart a read that failed, one that is running, and an area that has nothing. */
export function NoRows(props: ListProps): ReactNode {
  const { error, tabs, ground, byName } = props.content;
  const isSearching = useAreaSearch(({ running }) => running !== null);
  const filter = useWalkChoices((choices) => choices.filter);
  const typed = byName && readPlace(byName.text);
  if (typed) {
    if ('error' in typed) return <ListNote>{typed.error}</ListNote>;
    const go = (): void => {
      Keyboard.dismiss();
      dispatch({ type: 'went', to: typed.place });
    };
    return <Button label={`Go to ${formatCoordinates(typed.place)}`} icon="map-pin" onPress={go} />;
  }
  // The sheet's head says why.
  if (error) return null;
  if (isSearching || !ground || !tabs[props.tab].isRead) return <Skeleton shape="rows" />;
  return <ListNote>{whyNoRows(props, filter)}</ListNote>;
}
