import type { Peak } from '@/domain/peaks/peaks';
import type { Place } from '@/domain/places/places';
import { readDrawnPlaces } from '@/lib/area-cache/places';
import { useMapSession } from '@/store/map-session';
import { NOTHING, usePeaksIn, useWindow } from './use-cache-window';

export interface Markers {
  peaks: Peak[];
  places: Place[];
}

/** What the map marks, and so what a tap can mean. Huts, passes and car parks come and go with the paths. */
export function useMarkers(): Markers {
  const peaks = useMapSession(({ drawn }) => drawn.peaks);
  const paths = useMapSession(({ drawn }) => drawn.paths);
  return {
    peaks: usePeaksIn(peaks).data,
    places: useWindow('places', paths, readDrawnPlaces).data ?? NOTHING,
  };
}
