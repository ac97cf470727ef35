import type { SearchedArea } from '@/domain/geo/coverage';
import { cellAt } from '@/domain/geo/grid';
import { nameKeys, type NameKeys } from '@/domain/names/name-search';
import type { FoundArea } from '../overpass/decode';
import type { FoundPeak } from '../overpass/elements';
import { SearchFailure } from '../overpass/failure';
import type { Sql } from '../sqlite/database';
import { insertRows } from '../sqlite/insert-rows';
import { LIST } from '../sqlite/list';
import { holdsNewerData, markSearched } from './area-rows';
import { updateBlockTops } from './block-tops';
import { DoubtedReply, findLoss } from './check-reply';
import { areaCache } from './database';
import { inRange, rangeParams } from './in-range';
import { dropEmptyRoutes, replaceWays } from './store-ways';

const keysOfNames = (name: string | null, otherNames: string[]): NameKeys =>
  nameKeys(name === null ? otherNames : [name, ...otherNames]);

async function replacePeaks(sql: Sql, area: SearchedArea, peaks: FoundPeak[]): Promise<void> {
  const removed = await sql.all<{ cell: number }>(
    `DELETE FROM peaks WHERE id IN (SELECT peaks.id FROM ${inRange('peaks')}) OR id IN ${LIST}
     RETURNING cell`,
    [...rangeParams(area), JSON.stringify(peaks.map((peak) => peak.osmId))],
  );
  const changedCells = new Set(removed.map(({ cell }) => cell));
  await insertRows(
    sql,
    `INSERT INTO peaks (id, letters, words, lat, lon, cell, elevation_m, prominence_m, name,
                        other_names, fetched_at)
     VALUES ? ON CONFLICT DO NOTHING`,
    peaks,
    ({ osmId, name, otherNames, lat, lon, elevationM, prominenceM }) => {
      const { letters, words } = keysOfNames(name, otherNames);
      const cell = cellAt(lat, lon);
      changedCells.add(cell);
      const others = otherNames.join('\n');
      return [
        osmId,
        letters,
        words,
        lat,
        lon,
        cell,
        elevationM,
        prominenceM,
        name,
        others,
        area.searchedAt,
      ];
    },
  );
  await updateBlockTops(sql, changedCells);
}

async function replacePlaces(sql: Sql, area: SearchedArea, found: FoundArea): Promise<void> {
  for (const table of ['places', 'road_junctions', 'obstacles']) {
    await sql.run(
      `DELETE FROM ${table} WHERE cell IN (SELECT cell FROM ${inRange(table)})`,
      rangeParams(area),
    );
  }
  await insertRows(sql, 'INSERT OR REPLACE INTO places VALUES ?', found.places, (place) => {
    const { key, lat, lon, kind, name, elevationM, otherNames } = place;
    const { letters, words } = keysOfNames(name, otherNames);
    return [
      key,
      letters,
      words,
      lat,
      lon,
      cellAt(lat, lon),
      kind,
      name,
      elevationM,
      otherNames.join('\n'),
    ];
  });
  await insertRows(
    sql,
    'INSERT OR IGNORE INTO road_junctions VALUES ?',
    found.roadJunctions,
    ({ lat, lon }) => [cellAt(lat, lon), lon, lat],
  );
  await insertRows(
    sql,
    `INSERT INTO obstacles VALUES ? ON CONFLICT DO UPDATE
     SET flags = flags | excluded.flags, notes = coalesce(notes, excluded.notes)`,
    found.obstacles,
    ({ lat, lon, flags, notes }) => [cellAt(lat, lon), lon, lat, flags, notes],
  );
}

async function replaceArea(sql: Sql, area: SearchedArea, found: FoundArea): Promise<void> {
  await markSearched(sql, area, found.dataAt);
  await replacePeaks(sql, area, found.peaks);
  if (area.kind === 'close') await replacePlaces(sql, area, found);
  await replaceWays(sql, area, found);
  await dropEmptyRoutes(sql);
}

/** Replaces what a search of this kind brings of an area and marks it as searched, all or nothing. */
export const storeArea = (
  area: SearchedArea,
  found: FoundArea,
  signal: AbortSignal,
  acceptsLoss: boolean,
): Promise<void> =>
  areaCache.write(async (sql) => {
    // In SQLite's usual 2 MB, the indexes of a large cache would be written out many times over.
    await sql.exec('PRAGMA cache_size = -8000');
    if (await holdsNewerData(sql, area, found.dataAt)) throw new SearchFailure('olderData');
    const loss = await findLoss(sql, area, () => replaceArea(sql, area, found));
    if (loss && !acceptsLoss) throw new DoubtedReply(loss);
    if (signal.aborted) throw new Error('The search was cancelled');
  });
