import type { SearchedArea } from '@/domain/geo/coverage';
import { cellAt, holdsCell } from '@/domain/geo/grid';
import { nameKeys, type NameKeys } from '@/domain/names/name-search';
import type { FoundArea } from '../overpass/decode';
import type { FoundPeak } from '../overpass/elements';
import type { Sql } from '../sqlite/database';
import { insertRows } from '../sqlite/insert-rows';
import { LIST } from '../sqlite/list';
import { updateBlockTops } from './block-tops';
import { inRange, rangeParams } from './in-range';

const keysOfNames = (name: string | null, otherNames: string[]): NameKeys =>
  nameKeys(name === null ? otherNames : [name, ...otherNames]);

export async function replacePeaks(
  sql: Sql,
  area: SearchedArea,
  peaks: FoundPeak[],
): Promise<void> {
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

export async function replacePlaces(sql: Sql, area: SearchedArea, found: FoundArea): Promise<void> {
  for (const table of ['places', 'road_junctions', 'obstacles']) {
    await sql.run(
      `DELETE FROM ${table} WHERE cell IN (SELECT cell FROM ${inRange(table)})`,
      rangeParams(area),
    );
  }
  // A place that is stored beyond the edge stays, since a walk there may start from it.
  const rows = await sql.all<{ key: string }>(`SELECT key FROM places WHERE key IN ${LIST}`, [
    JSON.stringify(found.places.map(({ key }) => key)),
  ]);
  const held = new Set(rows.map(({ key }) => key));
  const places = found.places.filter(
    ({ key, lat, lon }) => !held.has(key) || holdsCell(area, cellAt(lat, lon)),
  );
  await insertRows(sql, 'INSERT OR REPLACE INTO places VALUES ?', places, (place) => {
    const { key, lat, lon, kind, name, elevationM, otherNames } = place;
    const { letters, words } = keysOfNames(name, otherNames);
    return [
      held.has(key) ? `${key}-moved` : key,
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
