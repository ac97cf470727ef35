import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { SearchedArea } from '@/domain/geo/coverage';
import { readSearchedAreas } from '@/lib/area-cache/searched-areas';

export const useSearchedAreas = (): UseQueryResult<SearchedArea[]> =>
  useQuery({ queryKey: ['cache', 'areas'], queryFn: readSearchedAreas, structuralSharing: false });
