import { boxAround, wrapLon } from '../geo/geo';
import {
  COLUMNS,
  holdsRange,
  rangeAround,
  rangeOfBoth,
  ROWS,
  sharedRange,
  type CellRange,
} from '../geo/grid';
import { groundInView, isTooWideToSearch, searchBox, type MapView } from './camera';
import { pathWindowFor, type PathWindow } from './path-window';

export { TRAIL_ZOOM, type PathWindow } from './path-window';

const EVERY_PEAK_ZOOM = 10;
const MARGIN = 0.1;
// A pan onto lower ground lowers the zoom a little, which must not take away what is drawn.
const ZOOM_DRIFT = 0.08;
// A steep, close view has the peaks of its skyline.
const SKYLINE_M = 30_000;
// Beyond this and the search box, it has only the highest.
const FOREGROUND_M = 8000;
const FAR_SKYLINE_ZOOM = 13;

/** A part of the cache held in memory. With `step` over 1, only the highest peak of each step × step cells. */
export interface CacheWindow extends CellRange {
  step: number;
  /** A part in which every peak is read, whatever the step. */
  near?: CellRange;
}

export interface ViewWindows {
  peaks: CacheWindow;
  paths: PathWindow | null;
}

function withMargin(range: CellRange, step = 1, mostCells = Infinity): CellRange {
  const side = Math.min(range.top - range.bottom, range.right - range.left);
  const margin = Math.min(mostCells, MARGIN * side);
  const before = (edge: number): number => Math.max(0, Math.floor((edge - margin) / step) * step);
  const after = (edge: number, last: number): number =>
    Math.min(last, Math.ceil((edge + margin) / step) * step);
  return {
    bottom: before(range.bottom),
    left: before(range.left),
    top: after(range.top, ROWS),
    right: after(range.right, COLUMNS),
  };
}

const hasEveryPeakIn = (window: CacheWindow, range: CellRange): boolean =>
  (window.step === 1 && holdsRange(window, range)) ||
  (window.near !== undefined && holdsRange(window.near, range));

/** A window already in memory that holds the range, or else a new one with room to pan. */
export function windowFor(
  range: CellRange,
  step: number,
  held: (CacheWindow | null | undefined)[],
): CacheWindow {
  const serves = (window: CacheWindow): boolean =>
    step === 1 ? hasEveryPeakIn(window, range) : window.step === step && holdsRange(window, range);
  return held.find((window) => window && serves(window)) ?? { ...withMargin(range, step), step };
}

// Doubling with each zoom level keeps a step 29 to 58 points wide.
const stepAt = (zoom: number): number => 2 ** Math.max(0, EVERY_PEAK_ZOOM - Math.floor(zoom));

function peakWindowFor(view: MapView, held?: CacheWindow): CacheWindow {
  const ground = rangeAround(groundInView(view, SKYLINE_M));
  if (isTooWideToSearch(view)) {
    const step = held?.step === stepAt(view.zoom + ZOOM_DRIFT) ? held.step : stepAt(view.zoom);
    return windowFor(ground, step, [held]);
  }
  // Every peak that could be searched for is drawn.
  const near = rangeOfBoth(
    searchBox(view),
    sharedRange(
      ground,
      rangeAround(boxAround({ lat: view.lat, lon: wrapLon(view.lon) }, FOREGROUND_M)),
    ),
  );
  if (held && holdsRange(held, ground) && hasEveryPeakIn(held, near)) return held;
  const all = rangeOfBoth(ground, near);
  const roomy = withMargin(near, 1, 1);
  if (holdsRange(roomy, ground)) return { ...withMargin(all, 1, 1), step: 1 };
  const step = view.zoom < FAR_SKYLINE_ZOOM ? 4 : 2;
  return { ...withMargin(all, step), step, near: roomy };
}

export const windowsForMap = (view: MapView, held?: ViewWindows): ViewWindows => ({
  peaks: peakWindowFor(view, held?.peaks),
  paths: pathWindowFor(view, held?.paths),
});
