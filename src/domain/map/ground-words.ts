import { isDue, type Coverage, type SearchKind } from '../geo/coverage';
import { formatAge } from '../quantities/format';

/** What is known of the search box. */
export interface Ground {
  /** By searches of either kind, and by close ones alone. */
  searched: Coverage;
  closelySearched: Coverage;
  /** The kind of search that a press would run. */
  kind: SearchKind;
  /** Its terrain and base map are confirmed on the device too. */
  isReadyOffline: boolean;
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
    return { headline: 'Only partly searched', details: ['The veiled ground is unknown'] };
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
  if (ground.isReadyOffline) return { headline: 'Ready offline', details: age };
  return { headline: 'Peaks and paths saved', details: [...age, 'map needs signal'] };
}
