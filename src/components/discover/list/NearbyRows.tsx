import { BottomSheetFlatList, type BottomSheetFlatListMethods } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { distanceM } from '@/domain/geo/geo';
import { whereFrom } from '@/domain/map/origin';
import type { Row } from '@/domain/map/rows';
import { keyOf, placeOf } from '@/domain/map/selection';
import { formatSpan } from '@/domain/quantities/format';
import { useSearchedEdgeM } from '@/hooks/discover/use-searched-edge';
import { useUnits } from '@/hooks/use-units';
import { Button } from '../../ui/Button';
import { StyledText } from '../../ui/StyledText';
import { ListNote, NoRows, type ListProps } from './NoRows';
import { RowEntry } from './RowEntry';

const dismissKeyboard = (): void => Keyboard.dismiss();

interface NearbyRowsProps extends ListProps {
  /** The list returns to its top when this changes. */
  subject: string;
  header: ReactElement;
  outOfSight: number;
}

export function NearbyRows({ subject, header, outOfSight, ...listed }: NearbyRowsProps): ReactNode {
  const units = useUnits();
  const list = useRef<BottomSheetFlatListMethods>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [subject]);
  const { content, tab, listing, onList } = listed;
  const { frame, byName, isByHeight, tabs, bestWalks } = content;
  const { rows, hasMore } = tabs[tab];

  const edgeM = useSearchedEdgeM(frame, tab);
  const isByDistance = byName
    ? tab === 'places' && byName.isByKind
    : !(tab === 'peaks' && isByHeight);
  const firstPastEdge = isByDistance
    ? rows.find((row) => distanceM(frame.origin, placeOf(row)) >= edgeM)
    : null;
  const edge = (
    <StyledText as="caption" tone="accent" className="px-1 pb-1.5">
      {edgeM > 0
        ? `Not all searched past ${formatSpan(edgeM, units)}: ${tab} may be missing.`
        : `Not searched here: there may be nearer ${tab}.`}
    </StyledText>
  );

  const pages = { ...listing.pages, [tab]: listing.pages[tab] + 1 };
  const more = byName ? (
    <ListNote>{`There are more${byName.isByKind ? ', farther away' : '. Type on to narrow them down'}.`}</ListNote>
  ) : (
    <Button label="Look farther" onPress={() => onList({ ...listing, pages })} />
  );
  return (
    <BottomSheetFlatList<Row>
      ref={list}
      testID="nearby-rows"
      data={rows}
      keyExtractor={keyOf}
      renderItem={({ item }) => (
        <View testID="nearby-row" className="pb-1.5">
          {item === firstPastEdge && edge}
          <RowEntry
            row={item}
            from="list"
            whereabouts={whereFrom(frame.origin, placeOf(item), units)}
            walk={bestWalks.get(keyOf(item))}
          />
        </View>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={<NoRows {...listed} />}
      ListFooterComponent={hasMore ? more : null}
      contentContainerStyle={{ paddingHorizontal: 12, paddingBottom: 8 + outOfSight }}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={dismissKeyboard}
      automaticallyAdjustKeyboardInsets
      windowSize={5}
    />
  );
}
