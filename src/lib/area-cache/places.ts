import type { CellRange } from '@/domain/geo/grid';
import type { Place } from '@/domain/places/places';
import { areaCache } from './database';
import { inRange, rangeParams } from './in-range';

export const PLACE_COLUMNS = 'places.key, kind, name, lat, lon, elevation_m AS elevationM';

export const readPlaces = (range: CellRange): Promise<Place[]> =>
  areaCache.read((sql) =>
    sql.all(`SELECT ${PLACE_COLUMNS} FROM ${inRange('places')}`, rangeParams(range)),
  );
