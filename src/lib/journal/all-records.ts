import type { Ascent, Summit } from '@/domain/journal/records';
import type { Sql } from '../sqlite/database';
import { ASCENT_COLUMNS } from './ascents';
import { PHOTO_COLUMNS, type PhotoRow } from './photos';

const ROWS_PER_CALL = 1000;

/** A lifetime's rows in one answer would hold the thread while they cross from native code. */
async function selectAll<Row>(sql: Sql, ordered: string): Promise<Row[]> {
  const rows: Row[] = [];
  for (;;) {
    const page = await sql.all<Row>(`${ordered} LIMIT ? OFFSET ?`, [ROWS_PER_CALL, rows.length]);
    rows.push(...page);
    if (page.length < ROWS_PER_CALL) return rows;
  }
}

export interface AllRecords {
  summits: Summit[];
  ascents: Ascent[];
  photos: PhotoRow[];
}

/** The journal without its workouts, which are large and are read one at a time. */
export async function selectAllRecords(sql: Sql): Promise<AllRecords> {
  const summits = await selectAll<Omit<Summit, 'isFavourite'> & { isFavourite: 0 | 1 }>(
    sql,
    `SELECT id, osm_id AS osmId, name, elevation_m AS elevationM, lat, lon, is_favourite AS isFavourite,
            source, merged_keys AS mergedKeys, created_at AS createdAt, updated_at AS updatedAt
     FROM summits ORDER BY rowid`,
  );
  return {
    summits: summits.map((row) => ({ ...row, isFavourite: row.isFavourite === 1 })),
    ascents: await selectAll(sql, `SELECT ${ASCENT_COLUMNS} FROM ascents ORDER BY rowid`),
    photos: await selectAll(
      sql,
      `SELECT ${PHOTO_COLUMNS}, ascent_id AS ascentId, sort_index AS sortIndex
       FROM photos ORDER BY ascent_id, sort_index`,
    ),
  };
}
