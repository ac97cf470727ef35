import { isDue, type Coverage, type SearchKind } from '../geo/coverage';
import { sharedRange, type CellRange } from '../geo/grid';
import { formatAge } from '../quantities/format';
import { searchBox, type MapView } from './camera';
import { planSearch } from './search-plan';

// The least that the search pill and the lowered sheet cover, in points.
const COVERED = { top: 56, bottom: 68 };

/** The search box without the strips that are hidden, of which the far one is kilometres deep. */
export const allInSight = (view: MapView): CellRange => searchBox(view, COVERED);

/** The part of that which a press would search. A turned or tilted view has far edges beyond it. */
export const rangeInSight = (view: MapView): CellRange =>
  sharedRange(planSearch(view).box, allInSight(view));

/** What is known of the range in sight. */
export interface Ground {
  /** By searches of either kind, and by close ones alone. */
  searched: Coverage;
  closelySearched: Coverage;
  /** The kind of search that a press would run. */
  kind: SearchKind;
  /** How much of all that is in sight has its terrain and base map confirmed on the device too. */
  readyOffline: Coverage['extent'];
  /** The view reaches past the range, to where not every path is known. */
  lacksFarEdges: boolean;
  /** It lies in a saved area in which nothing was found. */
  isEmpty: boolean;
}

export const wouldFetch = ({ searched, closelySearched, kind }: Ground): boolean =>
  (kind === 'close' ? closelySearched : searched).toFetch !== null;

export interface GroundWords {
  /** What the hiker has with no signal. It says "saved" only of ground that is, in whole. */
  headline: string;
  details: string[];
}

export function describeGround(ground: Ground, now: number): GroundWords {
  const { extent, oldest } = ground.searched;
  if (oldest === null)
    return {
      headline: 'Nothing saved here yet',
      details: ['One search finds the peaks and paths, and keeps them'],
    };
  if (extent === 'part') {
    return { headline: 'Only partly searched', details: ['Search to fill in the dimmed part'] };
  }
  const age = [`Searched ${formatAge(oldest, now)}`];
  if (isDue(oldest, now)) age.push('may be out of date');
  if (ground.closelySearched.extent !== 'whole') {
    const how = ground.kind === 'close' ? 'search' : 'zoom in and search';
    return {
      headline: 'Peaks and named trails saved',
      details: [...age, `${how} for every path`],
    };
  }
  if (ground.lacksFarEdges) age.unshift('Not the far edges');
  if (ground.isEmpty) return { headline: 'No peaks or paths found here', details: age };
  if (ground.readyOffline === 'whole') return { headline: 'Ready offline', details: age };
  const map = ground.readyOffline === 'part' ? 'map partly saved' : 'map needs signal';
  return { headline: 'Peaks and paths saved', details: [...age, map] };
}
