import type { ReactNode } from 'react';
import { View } from 'react-native';
import { nameOfOrigin } from '@/domain/map/origin';
import type { PeakListing, SheetContent, SheetTab } from '@/hooks/discover/use-sheet';
import { SaveForOffline } from '../../offline/SaveForOffline';
import { Chip, Chips } from '../../ui/Choices';
import { StyledText } from '../../ui/StyledText';
import { PathFilterChips } from '../ways-up/PathFilterChips';

interface ListHeaderProps {
  content: SheetContent;
  tab: SheetTab;
  listing: PeakListing;
  onList: (listing: PeakListing) => void;
}

export function ListHeader({ content, tab, listing, onList }: ListHeaderProps): ReactNode {
  const { frame, ground, isByName, hasPeaks, tabs, now } = content;
  const knowsPaths = ground !== null && ground.closelySearched.extent !== 'none';
  const hasChoices = tab === 'peaks' && !isByName && hasPeaks;
  return (
    <View className="pb-1">
      {!isByName && <SaveForOffline box={frame.isTooWide ? null : frame.box} />}
      {hasChoices && (
        <View className="flex-row flex-wrap gap-x-2">
          <Chip
            label="Not yet climbed"
            isOn={listing.unclimbedOnly}
            onPress={() => onList({ ...listing, unclimbedOnly: !listing.unclimbedOnly })}
          />
          {(knowsPaths || listing.path) && (
            <PathFilterChips
              value={listing.path}
              onChange={(path) => onList({ ...listing, path })}
            />
          )}
        </View>
      )}
      <View className="flex-row flex-wrap items-center gap-x-2">
        {hasChoices && (
          <Chips
            name="Order"
            options={[
              ['nearest', 'Nearest'],
              ['highest', 'Highest'],
            ]}
            value={listing.order}
            onChange={(order) => onList({ ...listing, order })}
          />
        )}
        {tabs[tab].rows.length > 0 && (
          <StyledText as="caption" tone="muted" className="grow basis-28 px-1 text-right">
            Distances from {nameOfOrigin(frame.origin, now)}
          </StyledText>
        )}
      </View>
    </View>
  );
}
