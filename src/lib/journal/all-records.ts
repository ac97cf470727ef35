import { groupBy } from '@/domain/group-by';
import type { Ascent, Photo, Summit } from '@/domain/journal/records';
import { mapInSlices } from '@/domain/slices';
import type { Sql } from '../sqlite/database';
import { ASCENT_COLUMNS } from './ascents';
import { journal } from './database';
import { PHOTO_COLUMNS } from './photos';

const ROWS_PER_CALL = 1000;

/** A lifetime's rows in one answer would hold the thread while they cross from native code. */
export async function selectAll<Row>(sql: Sql, ordered: string): Promise<Row[]> {
  const rows: Row[] = [];
  for (;;) {
    const page = await sql.all<Row>(`${ordered} LIMIT ? OFFSET ?`, [ROWS_PER_CALL, rows.length]);
    rows.push(...page);
    if (page.length < ROWS_PER_CALL) return rows;
  }
}

export async function selectAllSummits(sql: Sql): Promise<Summit[]> {
  const rows = await selectAll<Omit<Summit, 'isFavourite'> & { isFavourite: 0 | 1 }>(
    sql,
    `SELECT id, osm_id AS osmId, name, elevation_m AS elevationM, lat, lon,
            is_favourite AS isFavourite, source, created_at AS createdAt, updated_at AS updatedAt
     FROM summits ORDER BY rowid`,
  );
  return rows.map((row) => ({ ...row, isFavourite: row.isFavourite === 1 }));
}

export interface AllRecords {
  summits: Summit[];
  ascents: (Ascent & { photos: Photo[] })[];
}

/** The journal at one moment. Workouts are large, and are read one at a time. */
export const readAllRecords = (): Promise<AllRecords> =>
  journal.read(async (sql) => {
    const photos = await selectAll<Photo & { ascentId: string }>(
      sql,
      `SELECT ${PHOTO_COLUMNS}, ascent_id AS ascentId FROM photos ORDER BY ascent_id, sort_index`,
    );
    const photosOf = groupBy(photos, ({ ascentId }) => ascentId);
    const ascents = await selectAll<Ascent>(
      sql,
      `SELECT ${ASCENT_COLUMNS} FROM ascents ORDER BY rowid`,
    );
    return {
      summits: await selectAllSummits(sql),
      ascents: await mapInSlices(ascents, (it) => ({ ...it, photos: photosOf.get(it.id) ?? [] })),
    };
  });
