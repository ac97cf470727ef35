import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import type { LatLon } from '@/domain/geo/geo';
import { useTerrain } from '@/store/terrain';

/** The terrain's height at a place, if the map has that ground in view. */
export function useGroundHeight(place: LatLon | null): number | null {
  const { heightsAt, revision } = useTerrain();
  const { data } = useQuery({
    queryKey: ['terrain', place?.lat, place?.lon, revision],
    queryFn: place && heightsAt ? () => heightsAt([place]) : skipToken,
    placeholderData: keepPreviousData,
  });
  return (place && data?.[0]) ?? null;
}
