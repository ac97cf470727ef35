import type { SearchedArea } from '@/domain/geo/coverage';
import { boxHolds, placesOf } from '@/domain/geo/geo';
import { boxOf, cellAt, cellsAlong } from '@/domain/geo/grid';
import { nameKeys } from '@/domain/names/name-search';
import type { FoundArea } from '../overpass/decode';
import type { FoundPeak, FoundWay } from '../overpass/elements';
import type { Sql } from '../sqlite/database';
import { insertRows } from '../sqlite/insert-rows';
import { updateBlockTops } from './block-tops';
import { areaCache } from './database';
import { inRange, LIST, rangeParams } from './in-range';
import { selectWays } from './read-ways';
import { markSearched } from './searched-areas';

const idsOf = (items: { osmId: number }[]): string =>
  JSON.stringify(items.map((item) => item.osmId));

async function replacePeaks(sql: Sql, area: SearchedArea, peaks: FoundPeak[]): Promise<void> {
  const removed = await sql.all<{ cell: number }>(
    `DELETE FROM peaks WHERE id IN (SELECT peaks.id FROM ${inRange('peaks')}) OR id IN ${LIST}
     RETURNING cell`,
    [...rangeParams(area), idsOf(peaks)],
  );
  const changedCells = new Set(removed.map(({ cell }) => cell));
  await insertRows(
    sql,
    `INSERT INTO peaks (id, letters, words, lat, lon, cell, elevation_m, name, other_names, fetched_at)
     VALUES ? ON CONFLICT DO NOTHING`,
    peaks,
    ({ osmId, name, otherNames, lat, lon, elevationM }) => {
      const { letters, words } = nameKeys(name === null ? otherNames : [name, ...otherNames]);
      const cell = cellAt(lat, lon);
      changedCells.add(cell);
      const others = otherNames.join('\n');
      return [osmId, letters, words, lat, lon, cell, elevationM, name, others, area.searchedAt];
    },
  );
  await updateBlockTops(sql, changedCells);
}

async function replaceWays(sql: Sql, area: SearchedArea, ways: FoundWay[]): Promise<void> {
  await sql.run(`DELETE FROM ways WHERE id IN ${LIST}`, [idsOf(ways)]);
  // Whatever is left in these cells was not in the reply, but may only graze the box.
  const missed = await selectWays(
    sql,
    `SELECT way_id FROM ${inRange('way_cells')}`,
    rangeParams(area),
  );
  const box = boxOf(area);
  const gone = missed.filter((way) => placesOf(way.points).some((place) => boxHolds(box, place)));
  await sql.run(`DELETE FROM ways WHERE id IN ${LIST}`, [idsOf(gone)]);
  await insertRows(
    sql,
    `INSERT INTO ways (id, name, cells, length_m, grade, ferrata, faint, closed, bike_run,
                       letters, words, lat, lon, other_names, fetched_at, points)
     VALUES ? ON CONFLICT DO NOTHING`,
    ways,
    ({ osmId, name, otherNames, points, lengthM, traits }) => {
      const { letters, words } = nameKeys([name, ...otherNames]);
      return [
        osmId,
        name,
        JSON.stringify(cellsAlong(points)),
        lengthM,
        traits.grade,
        +traits.ferrata,
        +traits.faint,
        +traits.closed,
        +traits.bikeRun,
        letters,
        words,
        points[1]!,
        points[0]!,
        otherNames.join('\n'),
        area.searchedAt,
        new Uint8Array(points.buffer),
      ];
    },
  );
}

/** Replaces an area's peaks and ways and marks it as searched, all or nothing. */
export const storeArea = (
  area: SearchedArea,
  found: FoundArea,
  signal: AbortSignal,
): Promise<void> =>
  areaCache.write(async (sql) => {
    await replacePeaks(sql, area, found.peaks);
    await replaceWays(sql, area, found.ways);
    await markSearched(sql, area);
    if (signal.aborted) throw new Error('The search was cancelled');
  });
