import type { LatLon } from '@/domain/geo/geo';
import { cellsNear, cutAtCells } from '@/domain/geo/grid';
import { NearestPoint } from '@/domain/geo/nearest';
import { stretchAt, type Stretch } from '@/domain/trails/stretch';
import type { CachedWay, Trail } from '@/domain/trails/trails';
import type { Sql } from '../sqlite/database';
import { LIST } from '../sqlite/list';
import { areaCache } from './database';
import { selectTrailsOn } from './read-trails';
import { selectWaysIn } from './way-rows';

export interface PathAt {
  stretch: Stretch;
  /** The routes and the named trail that it is part of. */
  trails: Trail[];
}

async function selectJunctions(sql: Sql, cells: number[]): Promise<Float64Array> {
  const rows = await sql.all<LatLon>(`SELECT lon, lat FROM road_junctions WHERE cell IN ${LIST}`, [
    JSON.stringify(cells),
  ]);
  return Float64Array.from(rows.flatMap(({ lon, lat }) => [lon, lat]));
}

/** The path nearest to a place, if any is within reach. */
export const readPathAt = (ground: LatLon, reachM: number): Promise<PathAt | null> =>
  areaCache.read(async (sql) => {
    const cells = new Set(cellsNear(ground, reachM));
    const ways = new Map((await selectWaysIn(sql, [...cells])).map((way) => [way.id, way]));
    const nearest = new NearestPoint(ground);
    let tapped: CachedWay | undefined;
    for (const way of ways.values()) if (nearest.tryLine(way.points)) tapped = way;
    if (!tapped || nearest.found().metres > reachM) return null;

    // Where the stretch runs out of the cells read so far, a junction may be waiting.
    for (;;) {
      const junctions = await selectJunctions(sql, [...cells]);
      const stretch = stretchAt(ground, tapped, [...ways.values()], junctions);
      const unread = cutAtCells(stretch.points).flatMap(({ cell }) =>
        cells.has(cell) ? [] : cell,
      );
      if (unread.length === 0) {
        const rows = await selectTrailsOn(sql, 'id', tapped.id);
        return { stretch, trails: rows.map(({ trail }) => trail) };
      }
      unread.forEach((cell) => cells.add(cell));
      for (const way of await selectWaysIn(sql, unread))
        if (!ways.has(way.id)) ways.set(way.id, way);
    }
  });
