import type { CellRange } from '../geo/grid';
import type { Units } from '../quantities/units';
import { GOAL_REACH_M } from './approaches';
import type { Walk } from './walk';
import { formatRoughSpan } from './words';

/** What the cache can tell of how a peak is climbed. */
export interface WaysUp {
  /** Whether all paths at the peak itself have been searched for. */
  isSearched: boolean;
  hasRoadToTop: boolean;
  /** Best first. */
  walks: Walk[];
  /** How near any path comes, open or not, if one is close by. */
  nearestPathM: number | null;
  /** The area whose search may bring a way, a better one, or the gates on one. */
  toSearch: CellRange | null;
}

/** What stands between a peak and its ways, or more of them. */
export function whatIsMissing(
  { isSearched, hasRoadToTop, walks, nearestPathM, toSearch }: WaysUp,
  units: Units,
): string | null {
  if (!isSearched) return 'The paths around this peak are not searched yet.';
  if (walks.some(({ isUnchecked }) => isUnchecked)) {
    return 'A new search would show the gates and stream crossings.';
  }
  if (walks.length > 0)
    return toSearch && 'Other paths leave the searched area, so there may be more ways.';
  if (hasRoadToTop) return 'A road leads right to the top.';
  if (toSearch) return 'No road or car park in the searched area leads to this peak’s path.';
  if (nearestPathM === null) return 'No mapped path reaches this peak.';
  return nearestPathM > GOAL_REACH_M
    ? `No mapped path reaches this peak. The nearest is ${formatRoughSpan(nearestPathM, units)} away.`
    : 'A path is mapped here, but no open one joins it to a road or car park.';
}
