import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Camera, Size } from '@/domain/map/camera';
import type { Selection } from '@/domain/map/selection';
import { keyOfWalk } from '@/domain/walks/walk';
import { useMapPlace } from '@/hooks/discover/use-map-place';
import { useMapSources } from '@/hooks/discover/use-map-sources';
import { useMapTap } from '@/hooks/discover/use-map-tap';
import { useMarkers } from '@/hooks/discover/use-markers';
import { usePosition } from '@/hooks/discover/use-position';
import { useSelection } from '@/hooks/discover/use-selection';
import { catchBackButton } from '@/lib/device/back-button';
import { reportTile } from '@/store/connectivity';
import { useWalkingDay } from '@/store/followed-walk';
import { dispatch, useMapSession } from '@/store/map-session';
import { reportTerrain } from '@/store/terrain';
import { TerrainMap } from '../map/TerrainMap';
import { whenMeasured } from '../ui/when-measured';
import { SelectionSheet } from './cards/SelectionSheet';
import { TopBar } from './controls/TopBar';
import { NearbySheet } from './list/NearbySheet';
import { PILL_MARGIN, screenOf, sheetLayout } from './sheet/sheet-layout';

const onGesture = (): void => dispatch({ type: 'gesture' });
const onCover = (height: number): void => dispatch({ type: 'covered', height });
const onCameraRest = (camera: Camera): void => dispatch({ type: 'rested', camera });

/** A component of its own, so that a turn of the compass redraws nothing but the map. */
function SessionMap(props: { selection: Selection | null }): ReactNode {
  const [{ view: opening, command: made }] = useState(useMapSession.getState);
  const command = useMapSession((session) => session.command);
  const covered = useMapSession((session) => session.covered);
  const markers = useMarkers();
  const tap = useMapTap(markers, props.selection);
  return (
    <TerrainMap
      opening={opening}
      sources={useMapSources(markers, props.selection)}
      command={command === made ? null : command}
      covered={covered}
      onGesture={onGesture}
      onCameraRest={onCameraRest}
      onTap={(found) => {
        Keyboard.dismiss();
        tap(found);
      }}
      onTile={reportTile}
      onTerrain={reportTerrain}
    />
  );
}

export function Discover(): ReactNode {
  const [size, setSize] = useState<Size | null>(null);
  const [pillHeight, setPillHeight] = useState(48);
  const [topBarHeight, setTopBarHeight] = useState(48);
  const { top } = useSafeAreaInsets();
  const screen = useMemo(
    () => size && screenOf(size, top + PILL_MARGIN + pillHeight),
    [size, top, pillHeight],
  );
  const layout = useMemo(
    () => size && sheetLayout(size, top + PILL_MARGIN + topBarHeight),
    [size, top, topBarHeight],
  );
  const isPlaced = useMapPlace(screen);
  const locate = usePosition();
  const selection = useSelection();

  const followedWalk = useWalkingDay(({ followed }) => followed && keyOfWalk(followed));
  useEffect(() => dispatch({ type: 'walkChanged', hasWalk: !!followedWalk }), [followedWalk]);

  const canGoBack = useMapSession(({ cards, nameText }) => cards.length > 0 || nameText !== '');
  useFocusEffect(
    useCallback(() => {
      if (canGoBack) return catchBackButton(() => dispatch({ type: 'back' }));
    }, [canGoBack]),
  );

  const onLayout = whenMeasured((next) => {
    if (next.width !== size?.width || next.height !== size.height) setSize(next);
  });

  const sheet = layout && { layout, locate, onCover };
  return (
    <View testID="discover" className="flex-1 overflow-hidden" onLayout={onLayout}>
      {isPlaced && sheet && (
        <>
          <SessionMap selection={selection} />
          <TopBar
            safeTop={top}
            hasCard={selection !== null}
            onPillHeight={setPillHeight}
            onHeight={setTopBarHeight}
          />
          <NearbySheet {...sheet} isHidden={selection !== null} />
          {selection && <SelectionSheet {...sheet} selection={selection} />}
        </>
      )}
    </View>
  );
}
