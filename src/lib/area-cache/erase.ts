import { cellsIn, type CellRange } from '@/domain/geo/grid';
import { LIST } from '../sqlite/list';
import { keepSearched } from './area-rows';
import { updateBlockTops } from './block-tops';
import { areaCache } from './database';
import { indexAllWays } from './index-ways';
import { keepHeights } from './heights';
import { dropEmptyRoutes } from './store-routes';
import { WAYS_IN_CELLS } from './way-rows';

/** Forgets all that was searched, but for the ranges to keep. Nothing of the rest stays in the file. */
export function eraseAreaCache({ keep }: { keep: CellRange[] } = { keep: [] }): Promise<void> {
  if (keep.length === 0) return areaCache.erase();
  const cells = new Set(keep.flatMap(cellsIn));
  const kept = [JSON.stringify([...cells])];
  return areaCache.shrink(async (sql) => {
    await keepSearched(sql, keep);
    for (const table of ['peaks', 'places', 'road_junctions', 'obstacles']) {
      await sql.run(`DELETE FROM ${table} WHERE cell NOT IN ${LIST}`, kept);
    }
    await sql.run(`DELETE FROM ways WHERE id NOT IN (${WAYS_IN_CELLS})`, kept);
    await sql.exec('DELETE FROM block_tops');
    await updateBlockTops(sql, cells);
    await indexAllWays(sql);
    await dropEmptyRoutes(sql);
    await keepHeights(sql, [...cells]);
  });
}
