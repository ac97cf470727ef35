import { searchKindFor, type SearchKind } from '../geo/coverage';
import { boxAround, wrapLon } from '../geo/geo';
import { rangeAround, rangeOfBoth, sharedRange, type CellRange } from '../geo/grid';
import { centreMetresPerPoint, searchBox, type MapView } from './camera';

const DAYS_WALK_M = 6000;
// Snapped to cells, this is about the most that a close search takes.
const LARGEST_CLOSE_VIEW_KM2 = 350;
const TRIMMING = { fromM: 22_000, byM: 500 };

/** Judged on a flat map, so that neither a turn nor a tilt changes it. */
export function searchKindAt(view: MapView): SearchKind {
  const km2 = (view.width * view.height * centreMetresPerPoint(view) ** 2) / 1e6;
  return km2 > LARGEST_CLOSE_VIEW_KM2 ? 'wide' : 'close';
}

/** What a press asks for: the view, and at least a day's walk around its centre. */
export function planSearch(view: MapView): { box: CellRange; kind: SearchKind } {
  const around = (metres: number): CellRange =>
    rangeAround(boxAround({ lat: view.lat, lon: wrapLon(view.lon) }, metres));
  const kind = searchKindAt(view);
  let box = rangeOfBoth(searchBox(view), around(DAYS_WALK_M));
  // A turned or tilted view loses its far edges, and keeps its paths.
  for (
    let reachM = TRIMMING.fromM;
    kind === 'close' && searchKindFor(box) === 'wide';
    reachM -= TRIMMING.byM
  ) {
    box = sharedRange(box, around(reachM));
  }
  return { box, kind };
}
