import type { Screen } from '@/domain/map/aim';
import type { Size } from '@/domain/map/camera';
import { CREDITS_HEIGHT } from '../../map/Credits';

export const PILL_MARGIN = 8;
export const CONTROL_HEIGHT = 44;
/** Above the sheet: the credits, which must stay visible, and above them the controls. */
export const CONTROLS_STRIP = CREDITS_HEIGHT + CONTROL_HEIGHT;
// A label stands above its peak.
const LABEL_ROOM = 48;
const LEAST_FREE_HEIGHT = 120;

export interface SheetLayout extends Screen {
  half: number;
  full: number;
}

export function sheetLayout(size: Size, pillBottom: number): SheetLayout {
  const half = Math.round(0.45 * size.height);
  const top = pillBottom + LABEL_ROOM;
  const bottom = size.height - half - CREDITS_HEIGHT;
  return {
    ...size,
    half,
    full: Math.max(half + 1, size.height - pillBottom - PILL_MARGIN - CONTROLS_STRIP),
    freeHeight: Math.max(LEAST_FREE_HEIGHT, bottom - top),
    lift: Math.max(0, (size.height - top - bottom) / 2),
  };
}
