import type { Camera } from '@/domain/map/camera';
import type { MapSources } from '@/domain/map/features';
import type { MapTap } from '@/domain/map/tap';

/** Both renderers take these props and hold no rules. */
export interface TerrainMapProps {
  /** Read once, when the map mounts. */
  opening: Camera;
  sources: MapSources;
  /** The camera goes here each time this changes. */
  move?: Partial<Camera> | null;
  /** A still map takes taps, but no gestures, so the page around it scrolls. */
  isStill?: boolean;
  /** Where the credits sit: below the safe area's top, and below that by `offset`. */
  credits?: { safeTop: number; offset: number };
  onGesture?: () => void;
  onCameraRest?: (camera: Camera) => void;
  onTap?: (tap: MapTap) => void;
  onTile?: (loaded: boolean) => void;
}

export const MOVE_MS = 600;
export const CORNER_CREDITS = { safeTop: 0, offset: 6 };
