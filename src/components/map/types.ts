import type { Camera } from '@/domain/map/camera';
import type { MapSources } from '@/domain/map/features';
import type { MapTap } from '@/domain/map/tap';
import type { TileNews } from '@/domain/map/tile-health';
import type { HeightsAt } from '@/lib/walks/heights';

/** Both renderers take these props and hold no rules. */
export interface TerrainMapProps {
  /** Read once, when the map mounts. */
  opening: Camera;
  sources: MapSources;
  /** The camera goes here each time this changes. */
  command?: Camera | null;
  /** A still map takes taps, but no gestures, so the page around it scrolls. */
  isStill?: boolean;
  /** How much of the map's foot a sheet covers. The logo and credits stay above it. */
  covered?: number;
  onGesture?: () => void;
  onCameraRest?: (camera: Camera) => void;
  onTap?: (tap: MapTap) => void;
  onTile?: (news: TileNews) => void;
  /** Called whenever the map may know more heights, and with null when it goes. */
  onTerrain?: (heightsAt: HeightsAt | null) => void;
}

export const MOVE_MS = 600;
