import type { SearchedArea } from '@/domain/geo/coverage';
import type { Sql } from '../sqlite/database';
import { areaCache } from './database';

export const readSearchedAreas = (): Promise<SearchedArea[]> =>
  areaCache.read((sql) =>
    sql.all('SELECT bottom, "left", top, "right", searched_at AS searchedAt FROM searched_areas'),
  );

export async function markSearched(sql: Sql, area: SearchedArea): Promise<void> {
  const edges = [area.bottom, area.left, area.top, area.right];
  await sql.run(
    'DELETE FROM searched_areas WHERE bottom >= ? AND "left" >= ? AND top <= ? AND "right" <= ?',
    edges,
  );
  await sql.run('INSERT INTO searched_areas VALUES (?, ?, ?, ?, ?)', [...edges, area.searchedAt]);
}
