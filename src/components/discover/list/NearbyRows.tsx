import { BottomSheetFlatList, type BottomSheetFlatListMethods } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import type { Peak } from '@/domain/peaks/peaks';
import { placeOfTrail, type Trail } from '@/domain/trails/trails';
import type { Listed } from '@/hooks/discover/use-listed';
import { useUnits } from '@/hooks/use-units';
import { PeakEntry } from '../../summits/PeakEntry';
import { StyledText } from '../../ui/StyledText';
import { choosePeak, TrailEntry, whereFrom } from './entries';

const keyOf = (item: Peak | Trail): string => ('key' in item ? item.key : String(item.id));

const dismissKeyboard = (): void => Keyboard.dismiss();

interface NearbyRowsProps {
  listed: Listed;
  tab: 'peaks' | 'trails';
  /** The list returns to its top when this changes. */
  subject: string;
  header: ReactElement | null;
  whenEmpty: string;
  outOfSight: number;
}

export function NearbyRows({
  listed,
  tab,
  subject,
  header,
  whenEmpty,
  outOfSight,
}: NearbyRowsProps): ReactNode {
  const units = useUnits();
  const list = useRef<BottomSheetFlatListMethods>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [subject]);
  const { origin, isByName } = listed;
  const { items, hasMore } = listed[tab];
  const note = (text: string): ReactElement => (
    <StyledText tone="muted" className="px-2 py-4 text-center">
      {text}
    </StyledText>
  );
  return (
    <BottomSheetFlatList<Peak | Trail>
      ref={list}
      testID="nearby-rows"
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item }) => (
        <View className="pb-2">
          {'key' in item ? (
            <PeakEntry
              peak={item}
              whereabouts={whereFrom(origin, item, units)}
              onPress={choosePeak}
            />
          ) : (
            <TrailEntry
              trail={item}
              whereabouts={
                isByName ? whereFrom(origin, placeOfTrail(item, origin), units) : undefined
              }
            />
          )}
        </View>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={note(whenEmpty)}
      ListFooterComponent={hasMore ? note('There are more. Type on to narrow them down.') : null}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 8 + outOfSight }}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={dismissKeyboard}

      automaticallyAdjustKeyboardInsets
      windowSize={5}
    />
  );
}
