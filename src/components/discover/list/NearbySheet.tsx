import { useState, type ReactNode, type RefObject } from 'react';
import { View } from 'react-native';

import type { LatLon } from '@/domain/geo/geo';
import type { PeakListing } from '@/domain/map/nearby';
import type { AreaStatus } from '@/hooks/discover/use-area-status';
import { useListed, type Listed } from '@/hooks/discover/use-listed';
import type { ListFrame } from '@/store/viewport';
import { Chip, Chips, Segments } from '../../ui/Choices';
import { StyledText } from '../../ui/StyledText';
import { AreaLine } from './AreaLine';
import { NearbyRows } from './NearbyRows';
import { Sheet, STOPS, type SheetHandle } from '../sheet/Sheet';
import type { SheetLayout } from '../sheet/sheet-layout';

type Tab = 'peaks' | 'trails';

function whyEmpty(listed: Listed, tab: Tab, status: AreaStatus, frame: ListFrame): string {
  if (!listed.isReady) return '';
  if (listed.isByName) {
    if (listed.peaks.items.length + listed.trails.items.length > 0)
      return `No ${tab} by that name.`;
    return 'No match. Only searched areas are known: move the map there and search.';
  }
  if (status.isSearching) return '';
  if (!frame.trails) return `Zoom in to list ${tab}.`;
  if (tab === 'peaks' && listed.hasPeaks) return 'You have climbed every peak here.';
  if (status.coverage?.extent !== 'whole')
    return `Search here to load its ${tab} and keep them for the mountain.`;
  return tab === 'peaks'
    ? 'OpenStreetMap has no peaks here. Move the map to look elsewhere.'
    : 'No named trails here; unnamed paths may exist.';
}

interface NearbySheetProps {
  ref: RefObject<SheetHandle | null>;
  frame: ListFrame;
  layout: SheetLayout;
  status: AreaStatus;
  text: string;
  user: LatLon | null;
  /** It stays mounted under a card, and so keeps its height and its place in the list. */
  isHidden: boolean;
}

export function NearbySheet({
  ref,
  frame,
  layout,
  status,
  text,
  user,
  isHidden,
}: NearbySheetProps): ReactNode {
  const [choice, setChoice] = useState<{ tab: Tab; text: string }>({ tab: 'peaks', text });
  const [listing, setListing] = useState<PeakListing>({ order: 'nearest', unclimbedOnly: false });
  const listed = useListed(frame, user, text, listing);
  const other = choice.tab === 'peaks' ? 'trails' : 'peaks';
  // A newly typed name shows the tab that has its matches.
  const isElsewhere =
    listed.isByName &&
    choice.text !== text &&
    listed[choice.tab].items.length === 0 &&
    listed[other].items.length > 0;
  const tab = isElsewhere ? other : choice.tab;
  const counted = (title: string, { items, hasMore }: Listed[Tab]): string =>
    `${title} (${items.length}${hasMore ? '+' : ''})`;
  const hasRows = listed[tab].items.length > 0;

  const head = (
    <View className="px-4">
      <Segments
        name="What to list"
        options={[
          ['peaks', counted('Peaks', listed.peaks)],
          ['trails', counted('Trails', listed.trails)],
        ]}
        value={tab}
        onChange={(next) => {
          setChoice({ tab: next, text });
          ref.current?.openUp();
        }}
      />
      <AreaLine
        status={status}
        isBare={listed.isReady && !listed.hasPeaks && listed.trails.items.length === 0}
        width={frame.view.width}
        instead={
          listed.isByName
            ? 'Names in all searched areas and your journal'
            : frame.trails
              ? null
              : 'The highest peaks in view, and your own'
        }
      />
    </View>
  );

  const header = (
    <View className="pb-1.5">
      {!listed.isByName && status.coverage && status.coverage.extent !== 'none' && (
        <StyledText as="caption" tone="muted" className="px-1">
          Peaks and trails saved; the background map may need signal
        </StyledText>
      )}
      {tab === 'peaks' && !listed.isByName && listed.hasPeaks && (
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Chips
            name="Order"
            options={[
              ['nearest', 'Nearest'],
              ['highest', 'Highest'],
            ]}
            value={listing.order}
            onChange={(order) => setListing({ ...listing, order })}
          />
          <Chip
            label="Not yet climbed"
            isOn={listing.unclimbedOnly}
            onPress={() => setListing({ ...listing, unclimbedOnly: !listing.unclimbedOnly })}
          />
        </View>
      )}
      {hasRows && (tab === 'peaks' || listed.isByName) && (
        <StyledText as="caption" tone="muted" className="px-1">
          Distances from {listed.origin.isUser ? 'you' : 'the map’s centre'}
        </StyledText>
      )}
    </View>
  );

  return (
    <View
      aria-hidden={isHidden}
      pointerEvents={isHidden ? 'none' : 'box-none'}
      className={`absolute inset-0 ${isHidden ? 'opacity-0 web:invisible' : 'opacity-100'}`}
    >
      <Sheet ref={ref} name="list" layout={layout} opensAt={STOPS.peek} head={head}>
        {(outOfSight) => (
          <NearbyRows
            listed={listed}
            tab={tab}
            subject={JSON.stringify([tab, text, listing, frame.view.lat, frame.view.lon])}
            header={header}
            outOfSight={outOfSight}
            whenEmpty={whyEmpty(listed, tab, status, frame)}
          />
        )}
      </Sheet>
    </View>
  );
}
