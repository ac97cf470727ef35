import type { ReactNode } from 'react';
import { useAreaSearch } from '@/hooks/discover/area-search';
import type { PeakListing, SheetContent, SheetTab } from '@/hooks/discover/use-sheet';
import { Skeleton } from '../../ui/Skeleton';
import { StyledText } from '../../ui/StyledText';

export interface ListProps {
  content: SheetContent;
  tab: SheetTab;
  listing: PeakListing;
}

function whyNoRows({ content, tab, listing }: ListProps): string {
  const { frame, ground, tabs } = content;
  const isSearched = ground?.searched.extent === 'whole';
  if (content.isByName) {
    if (Object.values(tabs).some(({ rows }) => rows.length > 0)) return `No ${tab} by that name.`;
    return isSearched || frame.isTooWide
      ? 'No such name in the searched areas. Check the spelling, or move the map there and search.'
      : 'The names around here are not on your phone yet. “Search this area” brings them.';
  }
  if (tab === 'peaks' && content.hasPeaks) {
    return listing.path
      ? 'No peak here has a known path that easy. Paths are known only where you searched close up.'
      : 'You have climbed every peak here.';
  }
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
  // The sheet's head says why.
  if (error) return null;
  if (isSearching || !ground || !tabs[props.tab].isRead) return <Skeleton shape="rows" />;
  return <ListNote>{whyNoRows(props)}</ListNote>;
}
