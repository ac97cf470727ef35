import { BottomSheetFlatList, type BottomSheetFlatListMethods } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { whereFrom } from '@/domain/map/origin';
import type { Row } from '@/domain/map/rows';
import { keyOf, placeOf } from '@/domain/map/selection';
import { useUnits } from '@/hooks/use-units';
import { useMapSession } from '@/store/map-session';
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
  // What is framed on the map is spoken of in the header.
  const framed = useMapSession((session) => session.framed);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [subject, framed]);
  const { frame, isByName, tabs, bestWalks } = listed.content;
  const { rows, hasMore } = tabs[listed.tab];
  const more = `There are more. ${isByName ? 'Type on' : 'Zoom in'} to narrow them down.`;
  return (
    <BottomSheetFlatList<Row>
      ref={list}
      testID="nearby-rows"
      data={rows}
      keyExtractor={keyOf}
      renderItem={({ item }) => (
        <View testID="nearby-row" className="pb-1.5">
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
      ListFooterComponent={hasMore ? <ListNote>{more}</ListNote> : null}
      contentContainerStyle={{ paddingHorizontal: 12, paddingBottom: 8 + outOfSight }}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={dismissKeyboard}
      automaticallyAdjustKeyboardInsets
      windowSize={5}
    />
  );
}
