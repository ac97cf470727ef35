import { create } from 'zustand';
import { distanceM, type LatLon } from '@/domain/geo/geo';
import { isRough } from '@/domain/map/fix';
import { NO_FILTER, type WalkFilter } from '@/domain/walks/filter';
import { useMapSession } from './map-session';

// So that an open card does not reshuffle with each fix.
const HERE_HOLDS_M = 100;

/** What the walks on offer depend on, besides the open card and the cache. */
interface WalkChoices {
  filter: WalkFilter;
  /** Where "From here" starts. */
  here: LatLon | null;
  /** The key of the trail that is shown from its other end. */
  reversedTrail: string | null;
}

export const useWalkChoices = create<WalkChoices>(() => ({
  filter: NO_FILTER,
  here: null,
  reversedTrail: null,
}));

export const changeFilter = (change: Partial<WalkFilter>): void =>
  useWalkChoices.setState(({ filter }) => ({
    filter: { ...filter, showsUnknown: false, ...change },
  }));

export const reverseTrail = (key: string): void =>
  useWalkChoices.setState(({ reversedTrail }) => ({
    reversedTrail: reversedTrail === key ? null : key,
  }));

useMapSession.subscribe(({ fix, cards }, before) => {
  const { here } = useWalkChoices.getState();
  if (!fix || isRough(fix)) return;
  if (!here || distanceM(here, fix) > (cards === before.cards ? HERE_HOLDS_M : 0)) {
    useWalkChoices.setState({ here: { lat: fix.lat, lon: fix.lon } });
  }
});
