import { randomUUID } from 'expo-crypto';
import { keyOfSummit, osmIdInKey, type Peak } from '@/domain/peaks/peaks';
import type { Summit } from '@/domain/journal/records';
import type { SummitValues } from '@/domain/journal/summit-form';
import type { Sql, SqlValue } from '../sqlite/database';
import { insertRows } from '../sqlite/insert-rows';
import { journal } from './database';
import { deletePhotos } from './photos';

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
  return rows.map((row) =>
    Object.assign(row, {
      key: keyOfSummit(row.summitId, row.osmId),
      isFavourite: row.isFavourite === 1,
    }),
  );
}

export const listSavedSummits = (): Promise<Peak[]> => selectSummits('TRUE', []);

/** By a peak's key or a summit's id. */
export async function getSummit(key: string): Promise<Peak | null> {
  const [summit] = await selectSummits('id = ? OR osm_id = ?', [key, osmIdInKey(key)]);
  return summit ?? null;
}

/** A summit that is there already never loses its star or its merged keys by this. */
export const writeSummits = (sql: Sql, summits: Omit<Summit, 'source'>[]): Promise<void> =>
  insertRows(
    sql,
    `INSERT INTO summits (id, osm_id, name, elevation_m, lat, lon, is_favourite, source, merged_keys, created_at, updated_at)
     VALUES ? ON CONFLICT (id) DO UPDATE SET name = excluded.name, elevation_m = excluded.elevation_m,
       lat = excluded.lat, lon = excluded.lon, is_favourite = is_favourite OR excluded.is_favourite,
       merged_keys = coalesce(excluded.merged_keys, merged_keys), updated_at = excluded.updated_at`,
    summits,
    (it) => [
      it.id,
      it.osmId,
      it.name,
      it.elevationM,
      it.lat,
      it.lon,
      +it.isFavourite,
      it.osmId === null ? 'manual' : 'osm',
      it.mergedKeys,
      it.createdAt,
      it.updatedAt,
    ],
  );

function writeSummit(sql: Sql, summit: SummitValues & Pick<Summit, 'id' | 'osmId'>): Promise<void> {
  const times = { createdAt: Date.now(), updatedAt: Date.now() };
  return writeSummits(sql, [{ ...summit, ...times, isFavourite: false, mergedKeys: null }]);
}

/** The id of a peak's copy in the journal, which is made if there is none. */
export async function copyIntoJournal(sql: Sql, peak: Peak): Promise<string> {
  const [saved] = await sql.all<{ id: string }>(
    'SELECT id FROM summits WHERE id = ? OR osm_id = ?',
    [peak.summitId, peak.osmId],
  );
  if (saved) return saved.id;
  const id = peak.summitId ?? randomUUID();
  await writeSummit(sql, { ...peak, id });
  return id;
}

/** An OpenStreetMap summit stays in the journal only while it is a favourite or climbed. */
export const dropIfUnused = (sql: Sql, summitId: string): Promise<void> =>
  sql.run(
    `DELETE FROM summits WHERE id = ? AND source = 'osm' AND NOT is_favourite
       AND NOT EXISTS (SELECT 1 FROM ascents WHERE summit_id = summits.id)`,
    [summitId],
  );

export const setFavourite = (peak: Peak, isFavourite: boolean): Promise<void> =>
  journal.write(async (sql) => {
    const id = await copyIntoJournal(sql, peak);
    await sql.run('UPDATE summits SET is_favourite = ?, updated_at = ? WHERE id = ?', [
      +isFavourite,
      Date.now(),
      id,
    ]);
    await dropIfUnused(sql, id);
  });

export const upsertManualSummit = (id: string, values: SummitValues): Promise<void> =>
  journal.write((sql) => writeSummit(sql, { ...values, id, osmId: null }));

/** Cascades to ascents, photo records and snapshots. Gives the photo files to delete. */
export const deleteSummit = (id: string): Promise<string[]> =>
  journal.write(async (sql) => {
    const files = await deletePhotos(sql, 'summit_id', id);
    await sql.run('DELETE FROM summits WHERE id = ?', [id]);
    return files;
  });
