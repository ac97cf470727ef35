import { COLUMNS, type CellRange } from '@/domain/geo/grid';
import { joinWays, type CachedWay, type Trail } from '@/domain/trails/trails';
import type { Sql, SqlValue } from '../sqlite/database';
import { areaCache } from './database';
import { inRange, LIST, rangeParams } from './in-range';

type Flag = 0 | 1;
type WayFacts = [
  id: number,
  name: string,
  cells: number[],
  lengthM: number,
  grade: number | null,
  ferrata: Flag,
  faint: Flag,
  closed: Flag,
  bikeRun: Flag,
  bytes: number,
];

/**
 * All ways come back in one row. That is one crossing from native code, and the browser's SQLite
 * hands out blobs as views of memory that its next row overwrites.
 */
export async function selectWays(sql: Sql, ids: string, params: SqlValue[]): Promise<CachedWay[]> {
  const [row] = await sql.all<{ facts: string; points: Uint8Array | null }>(
    `SELECT json_group_array(json_array(id, name, json(cells), length_m, grade, ferrata, faint,
                                        closed, bike_run, length(points))) AS facts,
            CAST(group_concat(points, '') AS BLOB) AS points
     FROM ways WHERE id IN (${ids})`,
    params,
  );
  if (!row?.points) return [];
  // A copy, since doubles must start on a multiple of eight bytes.
  const { buffer } = new Uint8Array(row.points);
  let offset = 0;
  return (JSON.parse(row.facts) as WayFacts[]).map((facts) => {
    const points = new Float64Array(buffer, offset, facts[9] / Float64Array.BYTES_PER_ELEMENT);
    offset += facts[9];
    return {
      osmId: facts[0],
      name: facts[1],
      cells: facts[2],
      lengthM: facts[3],
      grade: facts[4],
      ferrata: facts[5] === 1,
      faint: facts[6] === 1,
      closed: facts[7] === 1,
      bikeRun: facts[8] === 1,
      points,
    };
  });
}

/**
 * The seed ways and all that could join them: ways of the same name in the same cell, followed
 * outward. `isNewCell` tells which cells the seed has not covered already.
 */
const withTheirTrails = (seed: string, isNewCell = 'TRUE'): string =>
  `WITH RECURSIVE seed(way_id) AS (${seed}),
   reach(name, cell) AS (
     SELECT ways.name, spot.value
     FROM seed CROSS JOIN ways ON ways.id = seed.way_id CROSS JOIN json_each(ways.cells) AS spot
     WHERE ${isNewCell}
     UNION
     SELECT ways.name, spot.value
     FROM reach CROSS JOIN way_cells USING (cell, name) CROSS JOIN ways ON ways.id = way_id
       CROSS JOIN json_each(ways.cells) AS spot
     WHERE ${isNewCell}
   )
   SELECT way_id FROM seed
   UNION ALL SELECT way_id FROM reach CROSS JOIN way_cells USING (cell, name)`;

/** Every trail that enters the range, whole. */
export async function readTrails(range: CellRange): Promise<Trail[]> {
  const outside = `NOT (spot.value BETWEEN ? AND ? AND spot.value % ${COLUMNS} BETWEEN ? AND ?)`;
  const edges = [range.bottom * COLUMNS, range.top * COLUMNS - 1, range.left, range.right - 1];
  const ids = withTheirTrails(`SELECT DISTINCT way_id FROM ${inRange('way_cells')}`, outside);
  const params = [...rangeParams(range), ...edges, ...edges];
  return joinWays(await areaCache.read((sql) => selectWays(sql, ids, params)));
}

/** The whole trails that these ways are part of. */
export async function readTrailsOfWays(wayIds: number[]): Promise<Trail[]> {
  const ways = await areaCache.read((sql) =>
    selectWays(sql, withTheirTrails(`SELECT id FROM ways WHERE id IN ${LIST}`), [
      JSON.stringify(wayIds),
    ]),
  );
  const wanted = new Set(wayIds);
  return joinWays(ways).filter((trail) => trail.ways.some((way) => wanted.has(way.osmId)));
}
