import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { MapView } from '@/domain/map/camera';
import { originFor } from '@/domain/map/nearby';
import type { Selection } from '@/domain/map/tap';
import { useAreaStatus } from '@/hooks/discover/use-area-status';
import type { Position } from '@/hooks/discover/use-position';
import { catchBackButton } from '@/lib/device/back-button';
import { select, takeMap, type ListFrame } from '@/store/viewport';
import { whenMeasured } from '../ui/when-measured';
import { NameFilter } from '../ui/Field';
import { AreaNotices } from './controls/AreaNotices';
import { AreaSearchButton } from './controls/AreaSearchButton';
import { MapButtons } from './controls/MapButtons';
import { NearbySheet } from './list/NearbySheet';
import { SelectionSheet } from './cards/SelectionSheet';
import { STOPS, type SheetHandle } from './sheet/Sheet';
import { PILL_MARGIN, type SheetLayout } from './sheet/sheet-layout';

interface OverMapProps {
  view: MapView;
  frame: ListFrame;
  layout: SheetLayout;
  selection: Selection | null;
  position: Position;
  onPillHeight: (height: number) => void;
}

/** All that floats over the map. */
export function OverMap({
  view,
  frame,
  layout,
  selection,
  position,
  onPillHeight,
}: OverMapProps): ReactNode {
  const [text, setText] = useState('');
  const status = useAreaStatus(view);
  const sheet = useRef<SheetHandle>(null);

  const filterBy = useCallback((next: string) => {
    setText(next);
    select(null);
    takeMap();

    sheet.current?.snapToIndex(next === '' ? STOPS.half : STOPS.full);
  }, []);

  const hasCard = selection !== null;
  const hasText = text !== '';
  useFocusEffect(
    useCallback(() => {
      if (hasCard || hasText) return catchBackButton(() => (hasCard ? select(null) : filterBy('')));
    }, [hasCard, hasText, filterBy]),
  );

  return (
    <>
      <View
        className="absolute inset-x-4"
        style={{ top: layout.credits.safeTop + PILL_MARGIN }}
        onLayout={whenMeasured(({ height }) => onPillHeight(height))}
      >
        <NameFilter
          name="Search peaks and trails"
          value={text}
          onChange={filterBy}
          className="shadow-md"
        />
      </View>
      <View
        // Flattened away, Android would draw the shadowed buttons above the sheet.
        collapsable={false}
        pointerEvents="box-none"
        className="absolute inset-x-4 flex-row items-start gap-2"
        style={{ top: layout.controlsTop }}
      >
        <View pointerEvents="box-none" className="flex-1 items-start gap-2">
          <AreaSearchButton status={status} view={view} />
          <AreaNotices status={status} />
        </View>
        <MapButtons bearing={view.bearing} position={position} />
      </View>
      <NearbySheet
        ref={sheet}
        frame={frame}
        layout={layout}
        status={status}
        text={text}
        user={position.fix}
        isHidden={hasCard}
      />
      {selection && (
        <SelectionSheet
          selection={selection}
          origin={originFor(frame.view, position.fix)}
          layout={layout}
        />
      )}
    </>
  );
}
