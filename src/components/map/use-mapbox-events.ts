import type { MapState } from '@rnmapbox/maps';
import { useEffect, useRef } from 'react';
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
export function useMapboxEvents({
  move,
  onGesture,
  onCameraRest,
  onTile,
}: TerrainMapProps): MapboxEvents {
  const rest = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isInHand = useRef(false);
  const lastError = useRef({ at: 0, hasMovedSince: true });
  useEffect(() => () => clearTimeout(rest.current), []);
  // Camera events leave out the padding, which only a move changes.
  const lift = useRef(0);
  useEffect(() => {
    lift.current = move?.lift ?? lift.current;
  }, [move]);

  return {
    // Not onMapIdle, which may wait for tiles that never come.
    onCameraChanged({ properties: { center, zoom, heading, pitch }, gestures }) {
      if (gestures.isGestureActive && !isInHand.current) onGesture?.();
      isInHand.current = gestures.isGestureActive;
      lastError.current.hasMovedSince = true;
      clearTimeout(rest.current);
      rest.current = setTimeout(() => {
        isInHand.current = false;
        onCameraRest?.({
          lon: center[0]!,
          lat: center[1]!,
          zoom,
          bearing: heading,
          pitch,
          lift: lift.current,
        });
      }, REST_MS);
    },
    onMapLoadingError() {
      lastError.current = { at: Date.now(), hasMovedSince: false };
      onTile?.(false);
    },
    // There is no event for a tile that loaded. A view that completes with no new error stands for it.
    onMapIdle() {
      const { at, hasMovedSince } = lastError.current;
      const quietFor = Date.now() - at;
      if (quietFor > (hasMovedSince ? 1000 : QUIET_MS)) onTile?.(true);
    },
  };
}
