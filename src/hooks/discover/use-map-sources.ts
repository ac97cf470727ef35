import { useMemo } from 'react';
import {
  accuracyFeatures,
  NO_FEATURES,
  peakFeatures,
  placeFeatures,
  positionFeatures,
  veilFeatures,
  type MapSources,
} from '@/domain/map/features';
import { isOld } from '@/domain/map/fix';
import type { Selection } from '@/domain/map/selection';
import { stretchLines } from '@/domain/trails/stretch';
import { readPathLines, readTrailLabels, readTrailLines } from '@/lib/area-cache/read-lines';
import { useMapSession } from '@/store/map-session';
import { useOutline } from '../offline/use-saved-areas';
import { useNow } from '../use-clock';
import { useUnits } from '../use-units';
import { useWalkSource } from '../walks/use-walk-source';
import { useSearchedAreas } from '../use-searched-areas';
import { NOTHING, useWindow } from './use-cache-window';
import type { Markers } from './use-markers';

function useChosenSources(selection: Selection | null): MapSources {
  const units = useUnits();
  const paths = useMapSession((session) => session.drawn.paths);
  const { data: trailLines } = useWindow(
    'trail-lines',
    selection?.kind === 'trail' && { key: selection.trail.key, paths },
    (window) => readTrailLines(window.key, window.paths),
  );
  return useMemo(() => {
    switch (selection?.kind) {
      case 'peak':
        return { chosenPeak: peakFeatures([selection.peak], units) };
      case 'place':
        return { chosenPlace: placeFeatures([selection.place]) };
      case 'stretch':
        return { chosenTrail: stretchLines(selection.stretch) };
      default:
        return { chosenTrail: trailLines };
    }
  }, [selection, units, trailLines]);
}

function usePositionSources(): MapSources {
  const fix = useMapSession((session) => session.fix);
  const heading = useMapSession((session) => session.heading);
  const now = useNow();
  const isGrey = fix !== null && isOld(fix, now);
  return {
    accuracy: useMemo(() => (fix ? accuracyFeatures(fix) : NO_FEATURES), [fix]),
    position: useMemo(
      () => (fix ? positionFeatures(fix, isGrey, heading) : NO_FEATURES),
      [fix, isGrey, heading],
    ),
  };
}

/** What the map draws. Each source keeps its identity until its own data changes. */
export function useMapSources({ peaks, places }: Markers, selection: Selection | null): MapSources {
  const units = useUnits();
  const window = useMapSession((session) => session.drawn.peaks);
  const paths = useMapSession((session) => session.drawn.paths);
  const { data: areas = NOTHING } = useSearchedAreas();
  return {
    veil: useMemo(() => veilFeatures(areas, window), [areas, window]),
    outline: useOutline(),
    trails: useWindow('path-lines', paths, readPathLines).data,
    wayUp: useWalkSource(selection),
    trailLabels: useWindow('trail-labels', paths, readTrailLabels).data,
    places: useMemo(() => placeFeatures(places), [places]),
    peaks: useMemo(() => peakFeatures(peaks, units, window.step), [peaks, units, window.step]),
    ...useChosenSources(selection),
    ...usePositionSources(),
  };
}
