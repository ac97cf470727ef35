import { EQUATOR_DEGREE_M, type LatLon } from '@/domain/geo/geo';
import { CELL_DEGREES, cellAt, cellsNear, withNeighbours } from '@/domain/geo/grid';
import { NearestPoint } from '@/domain/geo/nearest';
import {
  byMetres,
  measureTrail,
  nearestOfParts,
  PASSES_WITHIN_M,
  type Measured,
  type MeasuredTrail,
} from '@/domain/map/nearby';
import { peaksWithSavedState } from '@/domain/peaks/pairing';
import type { Peak } from '@/domain/peaks/peaks';
import { mapInSlices } from '@/domain/slices';
import { wayInKey, type Trail } from '@/domain/trails/trails';
import type { Sql } from '../sqlite/database';
import { LIST } from '../sqlite/list';
import { areaCache } from './database';
import { readPeaksInCells } from './read-peaks';
import { selectTrails, withLines, type TrailRow } from './trail-rows';

/** Picks the cells that can hold a trail's nearest point from anywhere within a drift of the origin. */
export function nearestCells(origin: LatLon, driftM: number): (cells: number[]) => number[] {
  const from = new NearestPoint(origin);
  const slack = Math.SQRT2 * CELL_DEGREES + (2 * driftM) / EQUATOR_DEGREE_M;
  return (cells) => {
    if (cells.length === 1) return cells;
    const gaps = cells.map((cell) => ({ cell, gap: from.gapTo(cell) }));
    const least = gaps.reduce((sofar, { gap }) => Math.min(sofar, gap), Infinity);
    return gaps
      .filter(({ gap }) => gap <= least + slack)
      .sort((a, b) => a.gap - b.gap)
      .map(({ cell }) => cell);
  };
}

/** The trails that a way is part of, routes first. */
export async function selectTrailsOn(
  sql: Sql,
  column: 'id' | 'osm_id',
  id: number,
): Promise<TrailRow[]> {
  const rows = await selectTrails(
    sql,
    `ways AS way CROSS JOIN trail_lines ON cell = way.cells ->> 0 CROSS JOIN trails ON trails.id = trail
     WHERE way.${column} = ? AND way.id IN (SELECT value FROM json_each(trails.ways))`,
    [id],
  );
  return rows.sort((a, b) => +b.trail.isRoute - +a.trail.isRoute || a.id - b.id);
}

const selectByKey = (sql: Sql, key: string): Promise<TrailRow[]> =>
  selectTrails(sql, 'trails WHERE key = ?', [key]);

/** A trail as it is now. One that a later search has joined to another has that one's key. */
export const readTrail = (key: string): Promise<Trail | null> =>
  areaCache.read(async (sql) => {
    const [row] = await selectByKey(sql, key);
    const osmId = wayInKey(key);
    if (row || osmId === null) return row?.trail ?? null;
    return (await selectTrailsOn(sql, 'osm_id', osmId)).at(-1)?.trail ?? null;
  });

/** In the order of the keys. */
export const measureTrails = (keys: string[], origin: LatLon): Promise<MeasuredTrail[]> =>
  areaCache.read(async (sql) => {
    const rows = await selectTrails(
      sql,
      'json_each(?) AS wanted CROSS JOIN trails ON trails.key = wanted.value',
      [JSON.stringify(keys)],
    );
    const trails = await withLines(sql, rows, nearestCells(origin, 0));
    return trails.map((trail) => measureTrail(origin, trail));
  });

const isPassing = ({ metres }: Measured<unknown>): boolean => metres <= PASSES_WITHIN_M;

export const readTrailsPassing = (place: LatLon): Promise<MeasuredTrail[]> =>
  areaCache.read(async (sql) => {
    const near = cellsNear(place, PASSES_WITHIN_M);
    const rows = await selectTrails(
      sql,
      `trails WHERE id IN (SELECT trail FROM trail_lines WHERE cell IN ${LIST})`,
      [JSON.stringify(near)],
    );
    const trails = await withLines(sql, rows, (cells) =>
      near.filter((cell) => cells.includes(cell)),
    );
    return trails
      .map((trail) => measureTrail(place, trail))
      .filter(isPassing)
      .sort(byMetres);
  });

/** The cached peaks and saved summits that a trail passes, nearest first. */
export async function readPeaksAlong({ key }: Trail, saved: Peak[]): Promise<Measured<Peak>[]> {
  const [row] = await areaCache.read((sql) => selectByKey(sql, key));
  if (!row) return [];
  const own = new Set(row.cells);
  const around = new Set(withNeighbours(row.cells));
  const cached = peaksWithSavedState(await readPeaksInCells([...around]), saved);
  const candidates = [...new Set([...saved, ...cached])]
    .filter(({ lat, lon }) => around.has(cellAt(lat, lon)))
    .map((peak) => ({
      peak,
      cells: cellsNear(peak, PASSES_WITHIN_M).filter((cell) => own.has(cell)),
    }))
    .filter(({ cells }) => cells.length > 0);
  const wanted = new Set(candidates.flatMap(({ cells }) => cells));
  const [trail] = await areaCache.read(async (sql) =>
    // A search may have changed it meanwhile.
    withLines(sql, await selectByKey(sql, key), (cells) =>
      cells.filter((cell) => wanted.has(cell)),
    ),
  );
  const parts = new Map(trail?.parts.map((part) => [part.cell, part]));
  const measured = await mapInSlices(candidates, ({ peak, cells }) => {
    const near = cells.flatMap((cell) => parts.get(cell) ?? []);
    return { item: peak, metres: near.length > 0 ? nearestOfParts(peak, near).metres : Infinity };
  });
  return measured.filter(isPassing).sort(byMetres);
}
