import { blockOf } from '@/domain/geo/grid';
import { groupBy } from '@/domain/group-by';
import { mapInSlices } from '@/domain/slices';
import { cutWay, wayClassIn, type CutWay } from '@/domain/trails/lines';
import type { Sql } from '../sqlite/database';
import { insertRows } from '../sqlite/insert-rows';
import { LIST } from '../sqlite/list';
import { insertBlobs } from './blobs';
import { rejoinTrails } from './rejoin-trails';
import { selectNumbers, selectWays, WAYS_IN_CELLS } from './way-rows';

const BATCH_SIDE_CELLS = 20;

interface CellContent {
  ways: number[];
  /** By class. */
  medium: number[][][];
  coarse: number[][][];
}

async function writeCells(sql: Sql, cells: number[], ways: CutWay[]): Promise<void> {
  const contents = new Map<number, CellContent>(
    cells.map((cell) => [cell, { ways: [], medium: [], coarse: [] }]),
  );
  await mapInSlices(ways, ({ way, pieces }) => {
    for (let i = 0; i < pieces.length; i++) {
      const { cell, medium, coarse } = pieces[i]!;
      const content = contents.get(cell);
      if (!content) continue;
      const wayClass = wayClassIn(medium[0]!);
      if (content.ways[content.ways.length - 1] !== way.id) content.ways.push(way.id);
      (content.medium[wayClass] ??= []).push(medium);
      (content.coarse[wayClass] ??= []).push(coarse);
    }
  });
  for (const table of ['cell_ways', 'cell_lines']) {
    await sql.run(`DELETE FROM ${table} WHERE cell IN ${LIST}`, [JSON.stringify(cells)]);
  }
  const used = [...contents].filter(([, content]) => content.ways.length > 0);
  await insertRows(sql, 'INSERT INTO cell_ways VALUES ?', used, ([cell, content]) => [
    cell,
    JSON.stringify(content.ways),
  ]);
  for (const detail of ['coarse', 'medium'] as const) {
    const rows = used.flatMap(([cell, content]) =>
      content[detail].map((lines, wayClass) => ({ cell, wayClass, lines })),
    );
    await insertBlobs(sql, 'cell_lines', Int32Array, rows, ({ cell, wayClass, lines }) => [
      [cell, detail, wayClass],
      lines,
    ]);
  }
}

/**
 * Works out again all that follows from the ways of these cells: which they are, their simplified
 * lines and their trails. `added` are ways that the cells do not list yet.
 */
export async function indexWays(sql: Sql, cells: number[], added: CutWay[]): Promise<void> {
  const kept = await selectWays(sql, `SELECT id FROM ways WHERE id IN (${WAYS_IN_CELLS})`, [
    JSON.stringify(cells),
  ]);
  const ways = (await mapInSlices(kept, cutWay)).concat(added);
  await writeCells(sql, cells, ways);
  await rejoinTrails(sql, cells, ways);
}

/** The same for the whole cache, a part at a time. */
export async function indexAllWays(sql: Sql): Promise<void> {
  await sql.exec(
    `DELETE FROM cell_ways; DELETE FROM cell_lines; DELETE FROM trails; DELETE FROM trail_lines;
     INSERT INTO cell_ways SELECT cell.value, json_group_array(ways.id)
     FROM ways CROSS JOIN json_each(ways.cells) AS cell GROUP BY cell.value`,
  );
  const cells = await selectNumbers(sql, 'SELECT cell FROM cell_ways', []);
  for (const part of groupBy(cells, (cell) => blockOf(cell, BATCH_SIDE_CELLS)).values()) {
    await indexWays(sql, part, []);
  }
}
