import { COLUMNS } from '@/domain/geo/grid';
import type { Sql } from '../sqlite/database';
import { insertRows } from '../sqlite/insert-rows';
import { LIST } from '../sqlite/list';
import { areaCache } from './database';

/** Those of the terrain's heights that are stored, in metres, by `positionKey`. */
export async function readHeights(keys: number[]): Promise<Map<number, number>> {
  const rows = await areaCache.read((sql) =>
    sql.all<{ spot: number; metres: number }>(
      `SELECT spot, metres FROM heights WHERE spot IN ${LIST}`,
      [JSON.stringify(keys)],
    ),
  );
  return new Map(rows.map(({ spot, metres }) => [spot, metres]));
}

export const storeHeights = (heights: [key: number, metres: number][]): Promise<void> =>
  areaCache.write((sql) =>
    insertRows(sql, 'INSERT OR REPLACE INTO heights VALUES ?', heights, (row) => row),
  );

// Undoes `positionKey`, of whose units a cell's side has 2000.
const CELL = `(spot >> 26) / 2000 * ${COLUMNS} + spot % (1 << 26) / 2000`;

/** Forgets all heights but those in these cells and in the cells of stored ways. */
export const keepHeights = (sql: Sql, cells: number[]): Promise<void> =>
  sql.run(
    `DELETE FROM heights WHERE ${CELL} NOT IN ${LIST} AND ${CELL} NOT IN (SELECT cell FROM cell_ways)`,
    [JSON.stringify(cells)],
  );
