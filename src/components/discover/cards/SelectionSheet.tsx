import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { searchBox } from '@/domain/map/camera';
import { keyOf, titleOf, type Selection } from '@/domain/map/selection';
import { useMapSession } from '@/store/map-session';
import { ScrollContent } from '../../ui/Reveal';
import { AreaSearchButton } from '../controls/AreaSearchButton';
import { MapControls } from '../controls/MapControls';
import { Notices } from '../sheet/Notices';
import { Sheet, STOPS, type OverMapProps, type SheetHandle } from '../sheet/Sheet';
import { CardHead } from './CardParts';
import { ChosenPeak } from './ChosenPeak';
import { ChosenPlace } from './ChosenPlace';
import { ChosenPosition } from './ChosenPosition';
import { ChosenStretch } from './ChosenStretch';
import { ChosenTrail } from './ChosenTrail';

function Card({ selection }: { selection: Selection }): ReactNode {
  switch (selection.kind) {
    case 'peak':
      return <ChosenPeak peak={selection.peak} />;
    case 'trail':
      return <ChosenTrail {...selection} />;
    case 'stretch':
      return <ChosenStretch {...selection} />;
    case 'place':
      return <ChosenPlace place={selection.place} />;
    case 'position':
      return <ChosenPosition />;
  }
}

function NoticesInView(): ReactNode {
  const view = useMapSession((session) => session.view);
  return <Notices box={useMemo(() => searchBox(view), [view])} />;
}

export function SelectionSheet(props: OverMapProps & { selection: Selection }): ReactNode {
  const { selection, layout, locate, onCover } = props;
  const sheet = useRef<SheetHandle>(null);
  const scroll = useRef<BottomSheetScrollViewMethods>(null);
  const subject = keyOf(selection);
  const title = titleOf(selection);
  const framed = useMapSession((session) => session.framed);
  useEffect(() => sheet.current?.snapToIndex(STOPS.half), [subject, framed]);
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [subject, title]);
  const controls = (
    <MapControls locate={locate}>
      <AreaSearchButton frame={null} />
    </MapControls>
  );
  return (
    <View testID="card" pointerEvents="box-none" className="absolute inset-0">
      <Sheet
        ref={sheet}
        name="card"
        layout={layout}
        opensAt={STOPS.half}
        head={
          <>
            <NoticesInView />
            <CardHead selection={selection} />
          </>
        }
        above={controls}
        onCover={onCover}
      >
        {(outOfSight) => (
          <BottomSheetScrollView
            key={subject}
            ref={scroll}
            contentContainerStyle={{ paddingBottom: outOfSight }}
          >
            <ScrollContent of={scroll} className="gap-2 px-3 pb-4">
              <Card selection={selection} />
            </ScrollContent>
          </BottomSheetScrollView>
        )}
      </Sheet>
    </View>
  );
}
