import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { searchBox } from '@/domain/map/camera';
import { keyOf, titleOf, type Selection } from '@/domain/map/selection';
import { useMapSession } from '@/store/map-session';
import { MapKey } from '../../map/MapKey';
import { Panel } from '../../ui/Panel';
import { ScrollContent } from '../../ui/Reveal';
import { AreaSearchButton } from '../controls/AreaSearchButton';
import { MapControls } from '../controls/MapControls';
import { Notices } from '../sheet/Notices';
import { Sheet, STOPS, type OverMapProps, type SheetHandle } from '../sheet/Sheet';
import { CardTitle } from './CardParts';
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
      return <ChosenTrail trail={selection.trail} />;
    case 'stretch':
      return <ChosenStretch {...selection} />;
    case 'place':
      return <ChosenPlace place={selection.place} />;
    case 'position':
      return <ChosenPosition />;
    case 'key':
      return (
        <Panel>
          <CardTitle>{titleOf(selection)}</CardTitle>
          <MapKey />
        </Panel>
      );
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
  useEffect(() => sheet.current?.snapToIndex(STOPS.half), [subject]);
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [subject, title]);
  const controls = (
    <MapControls locate={locate}>
      <AreaSearchButton toSearch={null} />
    </MapControls>
  );
  return (
    <Sheet
      ref={sheet}
      name="card"
      layout={layout}
      opensAt={STOPS.half}
      above={controls}
      onCover={onCover}
    >
      {(outOfSight) => (
        <>
          <NoticesInView />
          <BottomSheetScrollView
            key={subject}
            ref={scroll}
            contentContainerStyle={{ paddingBottom: outOfSight }}
          >
            <ScrollContent of={scroll} testID="card" className="gap-2 px-4 pb-4">
              <Card selection={selection} />
            </ScrollContent>
          </BottomSheetScrollView>
        </>
      )}
    </Sheet>
  );
}
