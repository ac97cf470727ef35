import { isSearchedBy, type SearchedArea } from '@/domain/geo/coverage';
import { distanceM, insetBox, placesOf, type LatLon } from '@/domain/geo/geo';
import { boxOf, cellAt, cellsIn, cellsNear, holdsCell, widenRange } from '@/domain/geo/grid';
import { MOVED_M } from '@/domain/merge/steps';
import type { FoundArea } from '../overpass/decode';
import type { Sql } from '../sqlite/database';
import { LIST } from '../sqlite/list';
import { updateBlockTops } from './block-tops';
import { inRange, rangeParams } from './in-range';
import { selectWaysIn } from './way-rows';

// A car park is stored as its middle, which moves far when its outline is redrawn.
const PLACE_MOVED_M = 100;

/**
 * A point near the edge that the reply lacks may have been moved over it. The searched cell there
 * takes it over, until its own next search. Gives those cells.
 */
export async function keepPointsAcrossEdge(
  sql: Sql,
  area: SearchedArea,
  earlier: SearchedArea[],
  found: FoundArea,
): Promise<number[]> {
  const takers: number[] = [];
  async function handOver(
    table: string,
    id: string,
    foundIds: unknown[],
    reachM = MOVED_M,
  ): Promise<void> {
    const { south, north, west, east } = insetBox(boxOf(area), reachM);
    const rows = await sql.all<LatLon & { id: string | number; cell: number }>(
      `SELECT ${id} AS id, cell, lat, lon FROM ${inRange(table)}
       WHERE NOT (lat BETWEEN ? AND ? AND lon BETWEEN ? AND ?)`,
      [...rangeParams(area), south, north, west, east],
    );
    for (const row of rows) {
      if (row.cell !== cellAt(row.lat, row.lon) || foundIds.includes(row.id)) continue;
      const outside = cellsNear(row, reachM).filter((cell) => !holdsCell(area, cell));
      const taker = outside.find(isSearchedBy(earlier, table === 'peaks' ? 'wide' : 'close'));
      if (taker === undefined) continue;
      takers.push(taker);
      const move = `UPDATE OR IGNORE ${table} SET cell = ? WHERE cell = ? AND ${id} = ?`;
      await sql.run(move, [taker, row.cell, row.id]);
    }
  }

  if (earlier.length === 0) return [];
  const sumsOf = (points: LatLon[]): number[] => points.map(({ lat, lon }) => lat + lon);
  const peakIds = found.peaks.map(({ osmId }) => osmId);
  await handOver('peaks', 'peaks.id', peakIds);
  if (takers.length > 0) await updateBlockTops(sql, new Set(takers));
  if (area.kind === 'wide') return takers;
  const placeKeys = found.places.map(({ key }) => key);
  await handOver('places', 'places.key', placeKeys, PLACE_MOVED_M);
  await handOver('road_junctions', 'lat + lon', sumsOf(found.roadJunctions));
  await handOver('obstacles', 'lat + lon', sumsOf(found.obstacles));
  return takers;
}

/** A neighbouring cell's gate or road junction may have stood on a line that was just replaced. */
export async function snapToNewWays(sql: Sql, area: SearchedArea): Promise<void> {
  const { south, north, west, east } = boxOf(area);
  const around = cellsIn(widenRange(area)).filter((cell) => !holdsCell(area, cell));
  for (const table of ['road_junctions', 'obstacles']) {
    const rows = await sql.all<LatLon & { cell: number }>(
      `SELECT cell, lat, lon FROM ${table}
       WHERE cell IN ${LIST} AND lat BETWEEN ? AND ? AND lon BETWEEN ? AND ?`,
      [JSON.stringify(around), south, north, west, east],
    );
    for (const row of rows) {
      const [to] = (await selectWaysIn(sql, cellsNear(row, MOVED_M)))
        .flatMap(({ points }) => placesOf(points))
        .filter((point) => distanceM(row, point) <= MOVED_M)
        .sort((a, b) => distanceM(row, a) - distanceM(row, b));
      const move = `UPDATE OR IGNORE ${table} SET lat = ?, lon = ? WHERE (cell, lat, lon) = (?, ?, ?)`;
      if (to) await sql.run(move, [to.lat, to.lon, row.cell, row.lat, row.lon]);
    }
  }
}
