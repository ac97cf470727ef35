import type { Screen } from '@/domain/map/aim';
import type { Size } from '@/domain/map/camera';
import { CREDITS_HEIGHT, CREDITS_MARGIN } from '../../map/Credits';

export const PILL_MARGIN = 8;
export const CONTROL_HEIGHT = 44;
/** Above the sheet: the credits, which must stay visible, and above them the controls. */
export const CONTROLS_STRIP = CREDITS_HEIGHT + CREDITS_MARGIN + CONTROL_HEIGHT;
// A label stands above its peak.
const LABEL_ROOM = 48;
const LEAST_FREE_HEIGHT = 120;

/** What a half-open sheet shows under its head: three rows, or a peak's actions and first way up. */
export const HALF_OPEN_BODY = 248;
const CARD_HEAD = 60;

export interface SheetLayout extends Size {
  half: number;
  full: number;
}

const halfOf = ({ height }: Size): number =>
  Math.max(Math.round(0.45 * height), CARD_HEAD + HALF_OPEN_BODY);

/** The part of the map between the name field and a half-open card. */
export function screenOf(size: Size, pillBottom: number): Screen {
  const top = pillBottom + LABEL_ROOM;
  const bottom = size.height - halfOf(size) - CREDITS_HEIGHT;
  return {
    ...size,
    freeHeight: Math.max(LEAST_FREE_HEIGHT, bottom - top),
    lift: Math.max(0, (size.height - top - bottom) / 2),
  };
}

/** At its highest, a sheet and the controls on it end under all that floats at the top. */
export const sheetLayout = (size: Size, topBarBottom: number): SheetLayout => ({
  ...size,
  half: halfOf(size),
  full: Math.max(2 * CARD_HEAD, size.height - topBarBottom - PILL_MARGIN - CONTROLS_STRIP),
});
