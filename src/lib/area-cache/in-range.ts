import { rowStarts, type CellRange } from '@/domain/geo/grid';
import type { SqlValue } from '../sqlite/database';

/**
 * A FROM clause for a table's rows in a range of cells: one index seek for each row of the grid,
 * so the cost does not depend on what else is cached. CROSS JOIN fixes that order.
 */
export const inRange = (table: string): string =>
  `json_each(?) AS grid_row CROSS JOIN ${table}
   ON ${table}.cell >= grid_row.value AND ${table}.cell < grid_row.value + ?`;

export const rangeParams = (range: CellRange): SqlValue[] => [
  JSON.stringify(rowStarts(range)),
  range.right - range.left,
];
