import type { ReactNode } from 'react';
import type { WalkFilter } from '@/domain/walks/filter';
import { useAreaSearch } from '@/hooks/discover/area-search';
import type { PeakListing, SheetContent, SheetTab } from '@/hooks/discover/use-sheet';
import { useWalkChoices } from '@/store/walk-choices';
import { Skeleton } from '../../ui/Skeleton';
import { StyledText } from '../../ui/StyledText';

export interface ListProps {
  content: SheetContent;
  tab: SheetTab;
  listing: PeakListing;
}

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
  if (frame.isTooWide) return 'Zoom in to see which peaks have a way up.';
  if (bestWalks.size > 0) return `No peak here has a way up that is ${limits}.`;
  return ground?.closelySearched.extent === 'whole'
    ? 'No mapped path leads up a peak here.'
    : 'The paths here are not on your phone yet. Zoom in and search to get them.';
}

function whyNoRows({ content, tab }: ListProps, filter: WalkFilter): string {
  const { frame, ground, tabs } = content;
  const isSearched = ground?.searched.extent === 'whole';
  if (content.isByName) {
    if (Object.values(tabs).some(({ rows }) => rows.length > 0)) return `No ${tab} by that name.`;
    return isSearched || frame.isTooWide
      ? 'No such name in the searched areas. Check the spelling, or move the map there and search.'
      : 'The names around here are not on your phone yet. “Search this area” brings them.';
  }
  const isNarrowed =
    tabs[tab].isFiltered && (tab === 'peaks' ? content.hasPeaks : content.hasTrails);
  if (isNarrowed) return whyFilteredOut(content, tab, filter);
  if (frame.isTooWide) return `Zoom in to list ${tab}.`;
  if (!isSearched) return `Search here to load its ${tab} and keep them for the mountain.`;
  return tab === 'peaks'
    ? 'OpenStreetMap has no peaks here. Move the map to look elsewhere.'
    : 'No named trail or marked route here. Unnamed paths may exist.';
}

export const ListNote = ({ children }: { children: string }): ReactNode => (
  <StyledText tone="muted" className="px-2 py-4 text-center">
    {children}
  </StyledText>
);

/** Tells apart a read that failed, one that is running, and ground that has nothing. */
export function NoRows(props: ListProps): ReactNode {
  const { error, tabs, ground } = props.content;
  const isSearching = useAreaSearch(({ running }) => running !== null);
  const filter = useWalkChoices((choices) => choices.filter);
  // The sheet's head says why.
  if (error) return null;
  if (isSearching || !ground || !tabs[props.tab].isRead) return <Skeleton shape="rows" />;
  return <ListNote>{whyNoRows(props, filter)}</ListNote>;
}
