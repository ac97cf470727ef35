import type Mapbox from '@rnmapbox/maps';
import type { MapState } from '@rnmapbox/maps';
import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import { STALL_MS } from '@/domain/map/tile-health';
import type { ShowScale } from './ScaleBar';
import { heightsOn } from './terrain-heights';
import type { TerrainMapProps } from './types';

const REST_MS = 150;
// Mapbox retries failed tiles by itself, so this long without an error means they came.
const QUIET_MS = 30_000;

interface MapboxEvents {
  onCameraChanged: (state: MapState) => void;
  onMapLoadingError: () => void;
  onMapIdle: () => void;
}

/** Turns the library's raw events into the renderers' common ones. */
export function useMapboxEvents(
  { onGesture, onCameraRest, onTile, onTerrain }: TerrainMapProps,
  map: RefObject<Mapbox.MapView | null>,
  showScale: RefObject<ShowScale | null>,
): MapboxEvents {
  const rest = useRef<ReturnType<typeof setTimeout>>(undefined);
  const stall = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isInHand = useRef(false);
  const lastError = useRef({ at: 0, hasMovedSince: true });

  // A map is idle only once its tiles have come or failed, so one that never is waits for some.
  const awaitTiles = (): void => {
    clearTimeout(stall.current);
    stall.current = setTimeout(() => onTile?.('stalled'), STALL_MS);
  };
  const offerTerrain = (): void => onTerrain?.(map.current && heightsOn(map.current));

  const onMount = useEffectEvent(awaitTiles);
  const onUnmount = useEffectEvent(() => {
    clearTimeout(rest.current);
    clearTimeout(stall.current);
    onTerrain?.(null);
  });
  useEffect(() => {
    onMount();
    return () => onUnmount();
  }, []);

  return {
    // Not onMapIdle, which may wait for tiles that never come.
    onCameraChanged({ properties: { center, zoom, heading, pitch }, gestures }) {
      const camera = { lon: center[0]!, lat: center[1]!, zoom, bearing: heading, pitch };
      showScale.current?.(camera);
      if (gestures.isGestureActive && !isInHand.current) onGesture?.();
      isInHand.current = gestures.isGestureActive;
      lastError.current.hasMovedSince = true;
      awaitTiles();
      clearTimeout(rest.current);
      rest.current = setTimeout(() => {
        isInHand.current = false;
        onCameraRest?.(camera);
        offerTerrain();
      }, REST_MS);
    },
    onMapLoadingError() {
      lastError.current = { at: Date.now(), hasMovedSince: false };
      onTile?.('failed');
    },
    // There is no event for a tile that loaded. A view that completes with no new error stands for it.
    onMapIdle() {
      clearTimeout(stall.current);
      const { at, hasMovedSince } = lastError.current;
      if (Math.abs(Date.now() - at) > (hasMovedSince ? 1000 : QUIET_MS)) onTile?.('loaded');
      offerTerrain();
    },
  };
}
