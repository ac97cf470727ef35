import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { boxAround } from '@/domain/geo/geo';
import { rangeAround, withNeighbours } from '@/domain/geo/grid';
import { PASSES_WITHIN_M, peaksPassed, trailsPassing, type Measured } from '@/domain/map/nearby';
import { showCached, unsaved, type Peak } from '@/domain/peaks/peaks';
import type { Selection } from '@/domain/map/tap';
import { cellsOfTrail, type Trail } from '@/domain/trails/trails';
import { readPeakById, readPeaksInCells } from '@/lib/area-cache/read-peaks';
import { readTrails, readTrailsOfWays } from '@/lib/area-cache/read-ways';
import { useViewport } from '@/store/viewport';
import { useSavedSummits } from '../journal/use-summits';
import { NOTHING } from './use-cache-window';

/** The selection as it is now: saved, unsaved, renamed or grown since it was chosen. */
export function useSelection(): Selection | null {
  const chosen = useViewport((state) => state.selection);
  const { data: saved = NOTHING } = useSavedSummits();
  const osmId = chosen?.kind === 'peak' ? chosen.peak.osmId : null;
  const wayId = chosen?.kind === 'trail' ? chosen.trail.id : null;
  const { data: cached = NOTHING } = useQuery({
    queryKey: ['cache', 'peak', osmId],
    queryFn: osmId === null ? skipToken : () => readPeakById(Number(osmId)),
  });
  const { data: trails } = useQuery({
    queryKey: ['cache', 'trail', wayId],
    queryFn: wayId === null ? skipToken : () => readTrailsOfWays([wayId]),
    structuralSharing: false,
  });
  return useMemo((): Selection | null => {
    if (chosen?.kind === 'trail') return trails?.[0] ? { kind: 'trail', trail: trails[0] } : chosen;
    if (!chosen) return null;
    const peak =
      saved.find(({ key }) => key === chosen.peak.key) ??
      showCached(cached, saved)[0] ??
      // A manual summit that is no longer saved is gone.
      (chosen.peak.osmId === null ? null : unsaved(chosen.peak));
    return peak && { kind: 'peak', peak };
  }, [chosen, saved, cached, trails]);
}

export function useTrailsPassing({ lat, lon }: Peak): Measured<Trail>[] | undefined {
  return useQuery({
    queryKey: ['cache', 'trails-passing', lat, lon],
    queryFn: async () => {
      const around = rangeAround(boxAround({ lat, lon }, PASSES_WITHIN_M));
      return trailsPassing({ lat, lon }, await readTrails(around));
    },
    structuralSharing: false,
  }).data;
}

export function usePeaksPassed(trail: Trail): Measured<Peak>[] | undefined {
  const { data: saved = NOTHING } = useSavedSummits();
  const { data: cached } = useQuery({
    queryKey: ['cache', 'peaks-along', trail.id, trail.ways.length],
    queryFn: () => readPeaksInCells(withNeighbours(cellsOfTrail(trail))),
  });
  return useMemo(
    () => cached && peaksPassed(trail, [...new Set([...saved, ...showCached(cached, saved)])]),
    [trail, cached, saved],
  );
}
