import { boxAround, EQUATOR_DEGREE_M, RADIANS, type LatLon } from '@/domain/geo/geo';
import { CELL_DEGREES, COLUMNS, rangeAround } from '@/domain/geo/grid';
import {
  byMetres,
  LIST_REACH_M,
  measureTrail,
  ORIGIN_DRIFT_M,
  type NearTrail,
  type Surroundings,
} from '@/domain/map/nearby';
import type { CachedPeak } from '@/domain/peaks/peaks';
import type { Place } from '@/domain/places/places';
import type { Sql, SqlValue } from '../sqlite/database';
import { areaCache } from './database';
import { inRange, rangeParams } from './in-range';
import { PLACE_COLUMNS } from './places';
import { PEAK_COLUMNS } from './read-peaks';
import { nearestCells } from './read-trails';
import { selectTrails, withLines } from './trail-rows';

/** A shorter one is no walk. It is still drawn, and found by its name. */
const SHORTEST_LISTED_TRAIL_M = 200;
const RINGS_M = [6000, 12_000, 25_000, LIST_REACH_M];
// SQL measures on a flat map, which is out by less than this.
const FLAT_ERROR = 1.02;

export interface NearestWanted {
  anchor: LatLon;
  count: number;
}

/** Rows that are filed by cell. Each lies within `spread` degrees of its `lat` and `lon`. */
interface Source {
  from: string;
  lat: string;
  lon: string;
  spread: number;
  /** What several rows may be parts of. */
  whole?: string;
}

const POINTS = { lat: 'lat', lon: 'lon', spread: 0 };
const PEAKS: Source = { ...POINTS, from: inRange('peaks') };
const PLACES: Source = { ...POINTS, from: `${inRange('places')} AND kind != 'locality'` };
const TRAILS: Source = {
  from: `${inRange('trail_lines')} CROSS JOIN trails
         ON trails.id = trail AND length_m >= ${SHORTEST_LISTED_TRAIL_M}`,
  lat: `(cell / ${COLUMNS} + 0.5) * ${CELL_DEGREES} - 90`,
  lon: `(cell % ${COLUMNS} + 0.5) * ${CELL_DEGREES} - 180`,
  spread: CELL_DEGREES / 2,
  whole: 'trail',
};

/** Widens a ring until it holds more than are wanted. Gives a FROM clause for all that may be among them. */
async function searchOutward(
  sql: Sql,
  { from, lat, lon, spread, whole }: Source,
  { anchor, count }: NearestWanted,
): Promise<{ from: string; params: SqlValue[]; reachM: number }> {
  function squareDegrees(margin: number): string {
    const gap = (axis: string, to: number): string =>
      margin ? `max(0, abs(${axis} - ${to}) + ${margin})` : `(${axis} - ${to})`;
    const [north, east] = [gap(lat, anchor.lat), gap(lon, anchor.lon)];
    return `${north} * ${north} + ${east} * ${east} * ${Math.cos(anchor.lat * RADIANS) ** 2}`;
  }
  const within = (metres: number): SqlValue[] =>
    rangeParams(rangeAround(boxAround(anchor, metres)));
  const atMost = whole
    ? `min(${squareDegrees(spread)}) AS square FROM ${from} GROUP BY ${whole}`
    : `${squareDegrees(spread)} AS square FROM ${from}`;
  let last: { square: number } | undefined;
  for (const ringM of RINGS_M) {
    [last] = await sql.all<{ square: number }>(
      `SELECT ${atMost} ORDER BY 1 LIMIT 1 OFFSET ${count}`,
      within(ringM),
    );
    if (last) break;
  }
  const lastM = FLAT_ERROR * EQUATOR_DEGREE_M * Math.sqrt(last?.square ?? Infinity);
  const reachM = Math.min(LIST_REACH_M, lastM + ORIGIN_DRIFT_M);
  const radiusM = FLAT_ERROR * (reachM + ORIGIN_DRIFT_M);
  const atLeast = squareDegrees(-spread);
  return {
    // In order, so that sorting them after each step has little to do.
    from: `${from} WHERE ${atLeast} <= ${(radiusM / EQUATOR_DEGREE_M) ** 2} ORDER BY ${atLeast}`,
    params: within(radiusM),
    reachM,
  };
}

const readPoints = <T>(
  columns: string,
  source: Source,
  wanted: NearestWanted,
): Promise<Surroundings<T>> =>
  areaCache.read(async (sql) => {
    const { from, params, reachM } = await searchOutward(sql, source, wanted);
    return { items: await sql.all<T>(`SELECT ${columns} FROM ${from}`, params), reachM };
  });

export const readNearestPeaks = (wanted: NearestWanted): Promise<Surroundings<CachedPeak>> =>
  readPoints(PEAK_COLUMNS, PEAKS, wanted);

export const readNearestPlaces = (wanted: NearestWanted): Promise<Surroundings<Place>> =>
  readPoints(PLACE_COLUMNS, PLACES, wanted);

export const readNearestTrails = (wanted: NearestWanted): Promise<Surroundings<NearTrail>> =>
  areaCache.read(async (sql) => {
    const { anchor, count } = wanted;
    const { from, params } = await searchOutward(sql, TRAILS, wanted);
    const rows = await selectTrails(sql, `trails WHERE id IN (SELECT trail FROM ${from})`, params);
    const trails = await withLines(sql, rows, nearestCells(anchor, ORIGIN_DRIFT_M));
    // Cells tell a trail's distance only roughly. Its line tells whether each step need measure it.
    const measured = trails
      .map((item) => ({ item, metres: measureTrail(anchor, item).metres }))
      .sort(byMetres);
    const reachM = Math.min(LIST_REACH_M, (measured[count]?.metres ?? Infinity) + ORIGIN_DRIFT_M);
    const kept = measured.filter(({ metres }) => metres <= reachM + ORIGIN_DRIFT_M);
    return { items: kept.map(({ item }) => item), reachM };
  });
