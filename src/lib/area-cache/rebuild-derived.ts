import { cellsOf, cutAtCells } from '@/domain/geo/grid';
import { mapInSlices } from '@/domain/slices';
import type { Sql } from '../sqlite/database';
import { indexAllWays } from './index-ways';
import { nextId, selectWays } from './way-rows';

const WAYS_PER_UPDATE = 5000;

/** Format 1 found a way's cells by samples, which could miss one whose corner it cuts. */
async function findCellsAgain(sql: Sql): Promise<void> {
  for (let from = 1, end = await nextId(sql, 'ways'); from < end; from += WAYS_PER_UPDATE) {
    const part = 'SELECT id FROM ways WHERE id >= ? AND id < ?';
    const ways = await selectWays(sql, part, [from, from + WAYS_PER_UPDATE]);
    const rows = await mapInSlices(ways, ({ id, points }) => [id, cellsOf(cutAtCells(points))]);
    await sql.run(
      `UPDATE ways SET cells = value -> 1 FROM json_each(?)
       WHERE ways.id = value ->> 0 AND cells != value -> 1`,
      [JSON.stringify(rows)],
    );
  }
}

/** Works out, by this release's rules, all that follows from the stored ways. */
export async function rebuildDerived(sql: Sql): Promise<void> {
  await findCellsAgain(sql);
  await indexAllWays(sql);
}
