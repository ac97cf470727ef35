import type { SearchedArea } from '@/domain/geo/coverage';
import { areaCache } from './database';
import { selectAreas } from './area-rows';

export const readSearchedAreas = (): Promise<SearchedArea[]> => areaCache.read(selectAreas);
