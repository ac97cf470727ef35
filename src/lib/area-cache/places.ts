import type { CellRange } from '@/domain/geo/grid';
import type { PathWindow } from '@/domain/map/windows';
import type { Place } from '@/domain/places/places';
import { areaCache } from './database';
import { inRange, rangeParams } from './in-range';

export const PLACE_COLUMNS = 'places.key, kind, name, lat, lon, elevation_m AS elevationM';

export const readPlaces = (range: CellRange): Promise<Place[]> =>
  areaCache.read((sql) =>
    sql.all(`SELECT ${PLACE_COLUMNS} FROM ${inRange('places')}`, rangeParams(range)),
  );

const MOST_DRAWN = 400;

/** The places among a view's paths. Localities are only names. Of too many, the commonest kinds go first. */
export const readDrawnPlaces = ({ full, medium, coarse }: PathWindow): Promise<Place[]> =>
  areaCache.read((sql) =>
    sql.all(
      `SELECT ${PLACE_COLUMNS} FROM json_each(?) AS wanted CROSS JOIN places ON cell = wanted.value
       WHERE kind != 'locality'
       ORDER BY (wanted.key + 1) * iif(kind IN ('parking', 'shelter', 'spring', 'water'), 8, 1)
       LIMIT ${MOST_DRAWN}`,
      [JSON.stringify([...full, ...medium, ...coarse])],
    ),
  );
