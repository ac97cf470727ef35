import { unsearchedGround } from '@/domain/geo/coverage';
import { rangeOfCells } from '@/domain/geo/grid';
import type { Sql } from '../sqlite/database';
import { keepSearched } from './area-rows';
import { rebuildDerived } from './rebuild-derived';
import { DAMAGED_WAYS, selectNumbers } from './way-rows';

/**
 * Drops the ways that cannot be read, calls their cells unsearched, and works out again all that
 * follows from the rest. Says whether anything was lost.
 */
export async function repairCache(sql: Sql): Promise<boolean> {
  await sql.run(`DELETE FROM ways WHERE id IN (${DAMAGED_WAYS})`);
  const cells = await selectNumbers(
    sql,
    `SELECT cell FROM cell_ways CROSS JOIN json_each(iif(json_valid(ways), ways, '[]')) AS way
     WHERE way.value NOT IN (SELECT id FROM ways)`,
    [],
  );
  if (cells.length > 0) {
    await keepSearched(sql, unsearchedGround(cells.map((cell) => rangeOfCells([cell]))));
  }
  await rebuildDerived(sql);
  return cells.length > 0;
}
