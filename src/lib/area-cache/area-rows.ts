import type { SearchedArea } from '@/domain/geo/coverage';
import { COLUMNS, type CellRange } from '@/domain/geo/grid';
import type { Sql } from '../sqlite/database';

const edgesOf = ({ bottom, left, top, right }: CellRange): number[] => [bottom, left, top, right];
const OVERLAPS = 'top > ?1 AND "right" > ?2 AND bottom < ?3 AND "left" < ?4';

async function selectWhere(sql: Sql, condition: string, params: number[]): Promise<SearchedArea[]> {
  const areas = await sql.all<SearchedArea>(
    `SELECT bottom, "left", top, "right", kind, searched_at AS searchedAt, has_obstacles AS hasObstacles,
            is_outdated AS isOutdated
     FROM searched_areas WHERE ${condition}`,
    params,
  );
  // SQLite gives 0 or 1.
  for (const area of areas) {
    area.hasObstacles = Boolean(area.hasObstacles);
    area.isOutdated = Boolean(area.isOutdated);
  }
  return areas;
}

export const selectAreas = (sql: Sql): Promise<SearchedArea[]> => selectWhere(sql, 'TRUE', []);

export const selectAreasIn = (sql: Sql, range: CellRange): Promise<SearchedArea[]> =>
  selectWhere(sql, OVERLAPS, edgesOf(range));

// The servers behind one address take in changes some minutes apart.
const SERVERS_DIFFER_MS = 3600 * 1000;
const CLOCKS_DIFFER_MS = 24 * 3600 * 1000;

/** Data that is dated ahead is left out, or a server with a wrong clock would bar all later searches. */
export async function holdsNewerData(
  sql: Sql,
  area: SearchedArea,
  dataAt: number | null,
): Promise<boolean> {
  if (dataAt === null) return false;
  const newer = await selectWhere(sql, `${OVERLAPS} AND data_at > ?5 AND data_at <= ?6`, [
    ...edgesOf(area),
    dataAt + SERVERS_DIFFER_MS,
    area.searchedAt + CLOCKS_DIFFER_MS,
  ]);
  return newer.length > 0;
}

export async function markSearched(
  sql: Sql,
  area: SearchedArea,
  dataAt: number | null,
): Promise<void> {
  await sql.run(
    `DELETE FROM searched_areas WHERE bottom >= ? AND "left" >= ? AND top <= ? AND "right" <= ?
     AND kind IN ('wide', ?)`,
    [...edgesOf(area), area.kind],
  );
  await sql.run('INSERT INTO searched_areas VALUES (?, ?, ?, ?, ?, ?, ?, ?, FALSE)', [
    ...edgesOf(area),
    area.searchedAt,
    area.kind,
    dataAt,
    +area.hasObstacles,
  ]);
}

/** Gives each searched one of these cells a row of its own, which its next search removes. */
export async function markOutdated(sql: Sql, cells: number[]): Promise<void> {
  if (cells.length === 0) return;
  await sql.run(
    `INSERT INTO searched_areas
     SELECT y, x, y + 1, x + 1, max(searched_at), kind, NULL, max(has_obstacles), TRUE
     FROM (SELECT DISTINCT value / ${COLUMNS} AS y, value % ${COLUMNS} AS x FROM json_each(?))
     JOIN searched_areas ON y >= bottom AND y < top AND x >= "left" AND x < "right"
     GROUP BY y, x, kind HAVING NOT max(is_outdated)`,
    [JSON.stringify(cells)],
  );
}

/** Forgets all searched ground but what lies in these ranges. */
export async function keepSearched(sql: Sql, ranges: CellRange[]): Promise<void> {
  const [old] = await sql.all<{ last: number | null }>(
    'SELECT max(rowid) AS last FROM searched_areas',
  );
  for (const range of ranges) {
    await sql.run(
      `INSERT INTO searched_areas
       SELECT max(bottom, ?1), max("left", ?2), min(top, ?3), min("right", ?4), searched_at, kind, data_at,
              has_obstacles, is_outdated
       FROM searched_areas WHERE ${OVERLAPS} AND rowid <= ?5`,
      [...edgesOf(range), old!.last],
    );
  }
  await sql.run(
    `DELETE FROM searched_areas WHERE rowid <= ? OR rowid NOT IN (
       SELECT max(rowid) FROM searched_areas
       GROUP BY bottom, "left", top, "right", searched_at, kind, is_outdated)`,
    [old!.last],
  );
}
