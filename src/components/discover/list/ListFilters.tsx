import type { ReactNode } from 'react';
import { View } from 'react-native';
import { dispatch, useMapSession } from '@/store/map-session';
import { Touchable } from '../../ui/Button';
import { Chip, Chips } from '../../ui/Choices';
import { Icon } from '../../ui/Icon';
import { WalkFilters } from '../walks/WalkFilters';
import type { ListProps } from './NoRows';

export function FilterButton(props: {
  isOn: boolean;
  isOpen: boolean;
  onPress: () => void;
}): ReactNode {
  const { isOn, isOpen, onPress } = props;
  return (
    <Touchable
      name={isOn ? 'Filter, on' : 'Filter'}
      aria-expanded={isOpen}
      className={`items-center justify-center rounded-button ${isOn ? 'bg-action' : 'bg-quiet'}`}
      onPress={onPress}
    >
      <Icon name={isOpen ? 'chevron-up' : 'sliders'} tone={isOn ? 'onAction' : 'ink'} />
    </Touchable>
  );
}

/** The order and the limits of the list, which the filter button opens. */
export function ListFilters({ content, tab, listing, onList }: ListProps): ReactNode {
  const fromCentre = useMapSession((session) => session.listsFromCentre);
  return (
    <View className="flex-row flex-wrap gap-x-2">
      {tab === 'peaks' && (
        <>
          <Chips
            name="Order"
            options={[
              ['nearest', 'Nearest'],
              ['highest', 'Highest'],
            ]}
            value={listing.order}
            onChange={(order) => onList({ ...listing, order })}
          />
          <Chip
            label="Not yet climbed"
            isOn={listing.unclimbedOnly}
            onPress={() => onList({ ...listing, unclimbedOnly: !listing.unclimbedOnly })}
          />
        </>
      )}
      {(fromCentre || content.frame.origin.fix) && (
        <Chip
          label="From the map’s centre"
          isOn={fromCentre}
          onPress={() => dispatch({ type: 'originChosen', listsFromCentre: !fromCentre })}
        />
      )}
      {tab === 'places' &&
        ['Water', 'Shelter', 'Parking'].map((text) => (
          <Chip
            key={text}
            label={text}
            isOn={false}
            onPress={() => dispatch({ type: 'typed', text })}
          />
        ))}
      {tab !== 'places' && <WalkFilters of={tab} />}
    </View>
  );
}
