import { searchKindFor, type SearchKind } from '../geo/coverage';
import { boxAround, boxHolds } from '../geo/geo';
import { holdsRange, rangeAround, rangeOfBoth, type CellRange } from '../geo/grid';
import { groundInView, isTooWideToSearch, searchBox, type MapView } from './camera';
import type { Fix } from './fix';
import { originFor, type Origin } from './origin';
import {
  trailWindowFor,
  windowFor,
  type CacheWindow,
  type TrailWindow,
  type ViewWindows,
} from './windows';

const AROUND_USER_M = 6000;

interface Listed<Window> {
  range: CellRange;
  /** What is read for it. The map's own window serves where it can. */
  window: Window;
}

/** The ground that the sheet speaks of. Its rows, distances and status all come from one frame. */
export interface Frame {
  view: MapView;
  /** What a press searches, and the status line describes. */
  box: CellRange;
  kind: SearchKind;
  /** Too wide to search. The rows are then the peaks that are drawn, and no trails in view. */
  isTooWide: boolean;
  origin: Origin;
  peaks: Listed<CacheWindow>;
  /** Listed too, when the user stands in view: what is nearest may lie off the screen. */
  aroundUser: Listed<CacheWindow> | null;
  trails: Listed<TrailWindow> | null;
}

export function frameOf(view: MapView, fix: Fix | null, drawn: ViewWindows, held?: Frame): Frame {
  const box = searchBox(view);
  const ground = groundInView(view);
  const isTooWide = isTooWideToSearch(view);
  const isInView = fix !== null && boxHolds(ground, fix);
  const origin = originFor(isInView ? fix : view, fix);
  const near = isInView ? rangeAround(boxAround(fix, AROUND_USER_M)) : null;
  const around = near && (isTooWide || !holdsRange(box, near)) ? near : null;
  const everyPeakIn = (range: CellRange, last?: CacheWindow): Listed<CacheWindow> => ({
    range,
    window: windowFor(range, 1, [drawn.peaks, last]),
  });
  const trails = isTooWide ? around : rangeOfBoth(box, around ?? box);
  return {
    view,
    box,
    kind: searchKindFor(box),
    isTooWide,
    origin,
    peaks: isTooWide
      ? { range: rangeAround(ground), window: drawn.peaks }
      : everyPeakIn(box, held?.peaks.window),
    aroundUser: around && everyPeakIn(around, held?.aroundUser?.window),
    trails: trails && {
      range: trails,
      window: trailWindowFor(trails, origin, held?.trails?.window),
    },
  };
}
