import type { SearchKind } from '../geo/coverage';
import { boxHolds, distanceM, type LatLon } from '../geo/geo';
import { rangeAround, type CellRange } from '../geo/grid';
import { groundInView, isTooWideToSearch, searchBox, type MapView } from './camera';
import type { Fix } from './fix';
import { ORIGIN_DRIFT_M } from './nearby';
import { originFor, type Origin } from './origin';
import { planSearch } from './search-plan';
import { windowFor, type CacheWindow, type ViewWindows } from './windows';

/** What the sheet speaks of. Its rows, distances and status all come from one frame. */
export interface Frame {
  view: MapView;
  /** What a press searches. */
  box: CellRange;
  kind: SearchKind;
  isTooWide: boolean;
  origin: Origin;
  /** Where the nearest are read from. It lags behind the origin, so that a step reads nothing. */
  anchor: LatLon;
  /** The peaks in view. The map's own window serves for them where it can. */
  peaks: { range: CellRange; window: CacheWindow };
}

function peaksOf(view: MapView, drawn: ViewWindows, held?: Frame): Frame['peaks'] {
  if (isTooWideToSearch(view))
    return { range: rangeAround(groundInView(view)), window: drawn.peaks };
  const range = searchBox(view);
  return { range, window: windowFor(range, 1, [drawn.peaks, held?.peaks.window]) };
}

export function frameOf(view: MapView, fix: Fix | null, drawn: ViewWindows, held?: Frame): Frame {
  const origin = originFor(fix && boxHolds(groundInView(view), fix) ? fix : view, fix);
  const isAnchored = held && distanceM(held.anchor, origin) <= ORIGIN_DRIFT_M;
  return {
    view,
    ...planSearch(view),
    isTooWide: isTooWideToSearch(view),
    // The same object spares the lists a new sort at each turn of the compass.
    origin: origin.fix && origin.fix === held?.origin.fix ? held.origin : origin,
    anchor: isAnchored ? held.anchor : { lat: origin.lat, lon: origin.lon },
    peaks: held?.view === view ? held.peaks : peaksOf(view, drawn, held),
  };
}
