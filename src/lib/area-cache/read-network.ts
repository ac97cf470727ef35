import type { LatLon } from '@/domain/geo/geo';
import type { CellRange } from '@/domain/geo/grid';
import type { Obstacle } from '@/domain/trails/trails';
import type { MappedGround } from '@/domain/trails/ways-up/network';
import { LIST } from '../sqlite/list';
import { areaCache } from './database';
import { inRange, rangeParams } from './in-range';
import { readPlaces } from './places';
import { selectWays, WAYS_IN_RANGE } from './way-rows';

/** Every way that enters a range, whole, with what a way up starts from and is named by. */
export async function readNetwork(
  range: CellRange,
): Promise<MappedGround & { obstacles: Obstacle[] }> {
  const params = rangeParams(range);
  const places = await readPlaces(range);
  return areaCache.read(async (sql) => {
    const ways = await selectWays(sql, WAYS_IN_RANGE, params);
    const routeIds = new Set(ways.flatMap((way) => way.routeIds));
    return {
      ways,
      places,
      roadJunctions: await sql.all<LatLon>(
        `SELECT lat, lon FROM ${inRange('road_junctions')}`,
        params,
      ),
      obstacles: await sql.all<Obstacle>(
        `SELECT lat, lon, flags, notes FROM ${inRange('obstacles')}`,
        params,
      ),
      routes: await sql.all(
        `SELECT osm_id AS osmId, name, ref FROM routes WHERE osm_id IN ${LIST}`,
        [JSON.stringify([...routeIds])],
      ),
    };
  });
}
