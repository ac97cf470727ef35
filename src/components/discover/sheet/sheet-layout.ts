import type { FreeBand } from '@/domain/map/camera';
import { CREDITS_HEIGHT } from '../../map/Credits';

export const PILL_MARGIN = 8;

export interface SheetLayout {
  credits: { safeTop: number; offset: number };
  /** Where the controls start, and the sheet stops: below the credits, which must stay visible. */
  controlsTop: number;
  half: number;
  full: number;
  /** The map left free between the controls and a half-open sheet. */
  band: FreeBand;
}

export function sheetLayout(height: number, safeTop: number, pillHeight: number): SheetLayout {
  const offset = PILL_MARGIN + pillHeight + 6;
  const controlsTop = safeTop + offset + CREDITS_HEIGHT;
  const half = Math.round(0.45 * height);
  return {
    credits: { safeTop, offset },
    controlsTop,
    half,
    full: height - controlsTop,
    // A label stands above its peak, and the search button floats above that.
    band: { top: controlsTop + 72, bottom: height - half },
  };
}
