import type { CellRange } from '@/domain/geo/grid';
import { areaCache } from './database';
import { inRange, rangeParams } from './in-range';

const ANY_PEAK_OR_WAY = `SELECT 1 FROM ${inRange('peaks')}
  UNION ALL SELECT 1 FROM ${inRange('cell_ways')} LIMIT 1`;

export async function readIsEmpty(range: CellRange): Promise<boolean> {
  const params = [...rangeParams(range), ...rangeParams(range)];
  return (await areaCache.read((sql) => sql.all(ANY_PEAK_OR_WAY, params))).length === 0;
}
