import { randomUUID } from 'expo-crypto';
import { keyOfSummit, osmIdInKey, type Peak } from '@/domain/peaks/peaks';
import type { SummitValues } from '@/domain/journal/summit-form';
import type { Sql, SqlValue } from '../sqlite/database';
import { journal, later } from './database';
import { photoFilesWhere } from './photos';

async function selectSummits(where: string, params: SqlValue[]): Promise<Peak[]> {
  const rows = await journal.read((sql) =>
    sql.all<Omit<Peak, 'key' | 'isFavourite'> & { summitId: string; isFavourite: 0 | 1 }>(
      `SELECT id AS summitId, osm_id AS osmId, name, elevation_m AS elevationM, lat, lon,
              is_favourite AS isFavourite,
              (SELECT count(*) FROM ascents WHERE summit_id = summits.id) AS ascentCount
       FROM summits WHERE ${where}`,
      params,
    ),
  );
  return rows.map((row) => ({
    key: keyOfSummit(row.summitId, row.osmId),
    summitId: row.summitId,
    osmId: row.osmId,
    name: row.name,
    elevationM: row.elevationM,
    lat: row.lat,
    lon: row.lon,
    isFavourite: row.isFavourite === 1,
    ascentCount: row.ascentCount,
  }));
}

export const listSavedSummits = (): Promise<Peak[]> => selectSummits('TRUE', []);

/** By a peak's key or a summit's id. */
export async function getSummit(key: string): Promise<Peak | null> {
  const [summit] = await selectSummits('id = ? OR osm_id = ?', [key, osmIdInKey(key)]);
  return summit ?? null;
}

async function insertSummit(
  sql: Sql,
  id: string,
  osmId: string | null,
  { name, elevationM, lat, lon }: SummitValues,
): Promise<void> {
  const now = Date.now();
  await sql.run(
    `INSERT INTO summits (id, osm_id, name, elevation_m, lat, lon, is_favourite, source, created_at, updated_at)
     VALUES (?, ?, ?, ?, ?, ?, 0, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET name = excluded.name, elevation_m = excluded.elevation_m,
       lat = excluded.lat, lon = excluded.lon, updated_at = ${later('excluded.updated_at')}`,
    [id, osmId, name, elevationM, lat, lon, osmId === null ? 'manual' : 'osm', now, now],
  );
}

/** The id of a peak's copy in the journal, which is made if there is none. */
export async function copyIntoJournal(sql: Sql, peak: Peak): Promise<string> {
  const [saved] = await sql.all<{ id: string }>(
    'SELECT id FROM summits WHERE id = ? OR osm_id = ?',
    [peak.summitId, peak.osmId],
  );
  if (saved) return saved.id;
  const id = peak.summitId ?? randomUUID();
  await insertSummit(sql, id, peak.osmId, peak);
  return id;
}

/** An OpenStreetMap summit stays in the journal only while it is a favourite or climbed. */
export const IS_UNUSED = `source = 'osm' AND NOT is_favourite
  AND NOT EXISTS (SELECT 1 FROM ascents WHERE summit_id = summits.id)`;

export const dropIfUnused = (sql: Sql, summitId: string): Promise<void> =>
  sql.run(`DELETE FROM summits WHERE id = ? AND ${IS_UNUSED}`, [summitId]);

export const setFavourite = (peak: Peak, isFavourite: boolean): Promise<void> =>
  journal.write(async (sql) => {
    const id = await copyIntoJournal(sql, peak);
    await sql.run(`UPDATE summits SET is_favourite = ?, updated_at = ${later('?')} WHERE id = ?`, [
      +isFavourite,
      Date.now(),
      id,
    ]);
    await dropIfUnused(sql, id);
  });

export const upsertManualSummit = (id: string, values: SummitValues): Promise<void> =>
  journal.write((sql) => insertSummit(sql, id, null, values));

/** Cascades to ascents, photo records and snapshots. Gives the photo files to delete. */
export const deleteSummit = (id: string): Promise<string[]> =>
  journal.write(async (sql) => {
    const files = await photoFilesWhere(
      sql,
      'ascent_id IN (SELECT id FROM ascents WHERE summit_id = ?)',
      [id],
    );
    await sql.run('DELETE FROM summits WHERE id = ?', [id]);
    return files;
  });
