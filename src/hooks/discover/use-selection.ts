import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { LatLon } from '@/domain/geo/geo';
import type { Measured, MeasuredTrail } from '@/domain/map/nearby';
import type { Selection } from '@/domain/map/selection';
import { peaksWithSavedState } from '@/domain/peaks/pairing';
import { unsaved, type Peak } from '@/domain/peaks/peaks';
import type { Trail } from '@/domain/trails/trails';
import { readPeakById } from '@/lib/area-cache/read-peaks';
import { readPeaksAlong, readTrail, readTrailsPassing } from '@/lib/area-cache/read-trails';
import { useMapSession } from '@/store/map-session';
import { useSavedSummits } from '../journal/use-summits';
import { NOTHING } from './use-cache-window';

/** The open card's subject as it is now: saved, unsaved, renamed or grown since it was chosen. */
export function useSelection(): Selection | null {
  const chosen = useMapSession(({ cards }) => cards[cards.length - 1] ?? null);
  const { data: saved = NOTHING } = useSavedSummits();
  const osmId = chosen?.kind === 'peak' ? chosen.peak.osmId : null;
  const trailKey = chosen?.kind === 'trail' ? chosen.trail.key : null;
  const { data: cached = NOTHING } = useQuery({
    queryKey: ['cache', 'peak', osmId],
    queryFn: osmId === null ? skipToken : () => readPeakById(Number(osmId)),
  });
  const { data: trail } = useQuery({
    queryKey: ['cache', 'trail', trailKey],
    queryFn: trailKey === null ? skipToken : () => readTrail(trailKey),
  });
  return useMemo((): Selection | null => {
    if (chosen?.kind === 'trail' && trail) return { ...chosen, trail };
    if (chosen?.kind !== 'peak') return chosen;
    const peak =
      saved.find(({ key }) => key === chosen.peak.key) ??
      peaksWithSavedState(cached, saved)[0] ??
      // A manual summit that is no longer saved is gone.
      (chosen.peak.osmId === null ? null : unsaved(chosen.peak));
    return peak && { kind: 'peak', peak };
  }, [chosen, saved, cached, trail]);
}

export const useTrailsPassing = ({ lat, lon }: LatLon): UseQueryResult<MeasuredTrail[]> =>
  useQuery({
    queryKey: ['cache', 'trails-passing', lat, lon],
    queryFn: () => readTrailsPassing({ lat, lon }),
  });

export function usePeaksAlong(trail: Trail): UseQueryResult<Measured<Peak>[]> {
  const { data: saved = NOTHING, dataUpdatedAt } = useSavedSummits();
  return useQuery({
    queryKey: ['cache', 'peaks-along', trail.key, dataUpdatedAt],
    queryFn: () => readPeaksAlong(trail, saved),
  });
}
