import { useMemo } from 'react';
import {
  NO_FEATURES,
  peakFeatures,
  positionFeatures,
  trailFeatures,
  veilFeatures,
  type MapSources,
} from '@/domain/map/features';
import { pickTapped, type MapTap, type Selection } from '@/domain/map/tap';
import { useViewport } from '@/store/viewport';
import { useUnits } from '../use-units';
import { usePeaksIn, useSearchedAreas, useTrailsIn } from './use-cache-window';
import type { Position } from './use-position';

/** What the map draws. Each source keeps its identity until its own data changes. */
export function useMapSources(
  selection: Selection | null,
  { fix, isOld }: Position,
): { sources: MapSources; pick: (tap: MapTap) => Selection | null } {
  const units = useUnits();
  const peakWindow = useViewport((state) => state.drawn?.peaks);
  const peaks = usePeaksIn(peakWindow);
  const trails = useTrailsIn(useViewport((state) => state.drawn?.trails));
  const areas = useSearchedAreas();
  const chosenPeak = selection?.kind === 'peak' ? selection.peak : null;
  const chosenTrail = selection?.kind === 'trail' ? selection.trail : null;
  return {
    sources: {
      veil: useMemo(
        () => (areas && peakWindow ? veilFeatures(areas, peakWindow) : NO_FEATURES),
        [areas, peakWindow],
      ),
      peaks: useMemo(() => peakFeatures(peaks, units), [peaks, units]),
      trails: useMemo(() => trailFeatures(trails), [trails]),
      chosenPeak: useMemo(
        () => (chosenPeak ? peakFeatures([chosenPeak], units) : NO_FEATURES),
        [chosenPeak, units],
      ),
      chosenTrail: useMemo(
        () => (chosenTrail ? trailFeatures([chosenTrail]) : NO_FEATURES),
        [chosenTrail],
      ),
      position: useMemo(() => (fix ? positionFeatures(fix, isOld) : NO_FEATURES), [fix, isOld]),
    },
    pick: (tap) =>
      pickTapped(
        tap,
        chosenPeak ? [...peaks, chosenPeak] : peaks,
        chosenTrail ? [...trails, chosenTrail] : trails,
      ),
  };
}
