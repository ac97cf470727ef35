import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import type { Origin } from '@/domain/map/nearby';
import type { Selection } from '@/domain/map/tap';
import { select } from '@/store/viewport';
import { IconButton } from '../../ui/Button';
import { ChosenPeak } from './ChosenPeak';
import { ChosenTrail } from './ChosenTrail';
import { Sheet, STOPS, type SheetHandle } from '../sheet/Sheet';
import type { SheetLayout } from '../sheet/sheet-layout';

interface SelectionSheetProps {
  selection: Selection;
  origin: Origin;
  layout: SheetLayout;
}

export function SelectionSheet({ selection, origin, layout }: SelectionSheetProps): ReactNode {
  const sheet = useRef<SheetHandle>(null);
  const subject = selection.kind === 'peak' ? selection.peak.key : selection.trail.id;
  const { name } = selection.kind === 'peak' ? selection.peak : selection.trail;
  useEffect(() => {
    sheet.current?.snapToIndex(STOPS.half);
    AccessibilityInfo.announceForAccessibility(name);
  }, [subject, name]);
  const close = <IconButton name="Close" icon="x" onPress={() => select(null)} />;
  return (
    <Sheet ref={sheet} name="card" layout={layout} opensAt={STOPS.half}>
      {() => (
        <BottomSheetScrollView key={subject}>
          <View testID="card" className="gap-2 px-4 pb-4">
            {selection.kind === 'peak' ? (
              <ChosenPeak peak={selection.peak} origin={origin} close={close} />
            ) : (
              <ChosenTrail trail={selection.trail} close={close} />
            )}
          </View>
        </BottomSheetScrollView>
      )}
    </Sheet>
  );
}
