import { ELEVATION_RANGE } from '@/domain/peaks/elevation';
import { blockOf, COLUMNS } from '@/domain/geo/grid';
import type { Sql } from '../sqlite/database';
import { LIST } from '../sqlite/list';

/** The highest peak of each block of 4 × 4 cells is kept, so that a continent reads few rows. */
export const BLOCK = 4;

/** A peak's height for ranking; unknown is lowest. */
export const HEIGHT = `coalesce(elevation_m, ${ELEVATION_RANGE.min - 1})`;

const ROW_OFFSETS = JSON.stringify(Array.from({ length: BLOCK }, (_, row) => row * COLUMNS));

export async function updateBlockTops(sql: Sql, changedCells: Set<number>): Promise<void> {
  const blocks = JSON.stringify([
    ...new Set([...changedCells].map((cell) => blockOf(cell, BLOCK))),
  ]);
  await sql.run(`DELETE FROM block_tops WHERE block IN ${LIST}`, [blocks]);
  await sql.run(
    `INSERT INTO block_tops
     SELECT block.value, peaks.id, max(${HEIGHT})
     FROM json_each(?) AS block CROSS JOIN json_each('${ROW_OFFSETS}') AS up CROSS JOIN peaks
       ON cell >= block.value + up.value AND cell < block.value + up.value + ${BLOCK}
     GROUP BY block.value`,
    [blocks],
  );
}
