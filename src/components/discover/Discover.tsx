import { useMemo, useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { showInBand, type Size } from '@/domain/map/camera';
import type { MapTap } from '@/domain/map/tap';
import { useMapCamera } from '@/hooks/discover/use-map-camera';
import { useMapSources } from '@/hooks/discover/use-map-sources';
import { usePosition } from '@/hooks/discover/use-position';
import { useSelection } from '@/hooks/discover/use-selection';
import { useShowSelection } from '@/hooks/discover/use-show-selection';
import { tick } from '@/lib/device/haptics';
import { reportTile } from '@/store/connectivity';
import { moveCamera, select, takeMap, useViewport } from '@/store/viewport';
import { whenMeasured } from '../ui/when-measured';
import { TerrainMap } from '../map/TerrainMap';
import { OverMap } from './OverMap';
import { sheetLayout } from './sheet/sheet-layout';

function MapVisit(): ReactNode {
  const [size, setSize] = useState<Size | null>(null);
  const [pillHeight, setPillHeight] = useState(48);
  const { top } = useSafeAreaInsets();
  const layout = useMemo(
    () => sheetLayout(size?.height ?? 0, top, pillHeight),
    [size, top, pillHeight],
  );
  const { opening, onCameraRest } = useMapCamera(size);
  const { view, list, move } = useViewport();
  const position = usePosition();
  const selection = useSelection();
  const { sources, pick } = useMapSources(selection, position);
  useShowSelection(layout.band);

  const onLayout = whenMeasured((next) => {
    if (next.width !== size?.width || next.height !== size.height) setSize(next);
  });

  const onTap = (tap: MapTap): void => {
    Keyboard.dismiss();
    const picked = pick(tap);
    select(picked);
    if (!picked) return;
    tick();
    if (view && tap.y > layout.band.bottom - 24) {
      const place = picked.kind === 'peak' ? picked.peak : tap.ground;
      moveCamera(showInBand({ ...place, zoom: view.zoom }, view, layout.band));
    }
  };

  return (
    <View testID="discover" className="flex-1 overflow-hidden" onLayout={onLayout}>
      <TerrainMap
        opening={opening}
        sources={sources}
        move={move}
        credits={layout.credits}
        onGesture={takeMap}
        onCameraRest={onCameraRest}
        onTap={onTap}
        onTile={reportTile}
      />
      {size && view && list && (
        <OverMap
          view={view}
          frame={list}
          layout={layout}
          selection={selection}
          position={position}
          onPillHeight={setPillHeight}
        />
      )}
    </View>
  );
}

export function Discover(): ReactNode {
  return <MapVisit key={useViewport((state) => state.visit)} />;
}
