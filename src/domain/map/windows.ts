import { groundInView, searchBox, type MapView } from './camera';
import { COLUMNS, holdsRange, rangeAround, ROWS, type CellRange } from '../geo/grid';

export const TRAIL_ZOOM = 11;
const EVERY_PEAK_ZOOM = 10;
// Farther out the search box is a speck, and the list shows the peaks that are drawn.
const LIST_ZOOM = 8;
const MARGIN = 0.15;
// A pan onto lower ground lowers the zoom a little, which must not take away what is drawn.
const ZOOM_DRIFT = 0.08;

/** A part of the cache held in memory. With `step` over 1, only the highest peak of each step × step cells. */
export interface CacheWindow extends CellRange {
  step: number;
}

export interface ViewWindows {
  peaks: CacheWindow;
  trails: CacheWindow | null;
}

export interface ListWindows extends ViewWindows {
  listed: CellRange;
}

/** A window already in memory that holds the range, or else a new one with room to pan. */
function windowFor(
  range: CellRange,
  step: number,
  held: (CacheWindow | null | undefined)[],
): CacheWindow {
  const kept = held.find((window) => window?.step === step && holdsRange(window, range));
  if (kept) return kept;
  const margin = MARGIN * Math.min(range.top - range.bottom, range.right - range.left);
  const before = (edge: number): number => Math.max(0, Math.floor((edge - margin) / step) * step);
  const after = (edge: number, last: number): number =>
    Math.min(last, Math.ceil((edge + margin) / step) * step);
  return {
    bottom: before(range.bottom),
    left: before(range.left),
    top: after(range.top, ROWS),
    right: after(range.right, COLUMNS),
    step,
  };
}

// Doubling with each zoom level keeps a step 29 to 58 points wide.
const stepAt = (zoom: number): number => 2 ** Math.max(0, EVERY_PEAK_ZOOM - Math.floor(zoom));

export function windowsForMap(view: MapView, held?: ViewWindows): ViewWindows {
  const ground = rangeAround(groundInView(view));
  const step =
    held?.peaks.step === stepAt(view.zoom + ZOOM_DRIFT) ? held.peaks.step : stepAt(view.zoom);
  const hasTrails = view.zoom + (held?.trails ? ZOOM_DRIFT : 0) >= TRAIL_ZOOM;
  return {
    peaks: windowFor(ground, step, [held?.peaks]),
    trails: hasTrails ? windowFor(ground, 1, [held?.trails]) : null,
  };
}

/** Shares the map's windows where it can, so that one read serves both. */
export function windowsForList(view: MapView, map: ViewWindows, held?: ViewWindows): ListWindows {
  if (view.zoom < LIST_ZOOM) {
    return { peaks: map.peaks, trails: null, listed: rangeAround(groundInView(view)) };
  }
  const listed = searchBox(view);
  return {
    peaks: windowFor(listed, 1, [map.peaks, held?.peaks]),
    trails: windowFor(listed, 1, [map.trails, held?.trails]),
    listed,
  };
}
