import { giveWay } from '@/domain/slices';
import type { WayKind } from '@/domain/trails/traits';
import type { CachedWay } from '@/domain/trails/trails';
import { DamagedError, type Sql, type SqlValue } from '../sqlite/database';
import { selectBlobs } from './blobs';
import { inRange, LIST } from './in-range';

const WAYS_PER_READ = 1500;

const waysOf = (cells: string): string =>
  `SELECT way.value AS id FROM ${cells} CROSS JOIN json_each(cell_ways.ways) AS way`;

/** The ids of the ways that run through a range, or a list of cells. An id may come twice. */
export const WAYS_IN_RANGE = waysOf(inRange('cell_ways'));
export const WAYS_IN_CELLS = waysOf(
  'json_each(?) AS wanted CROSS JOIN cell_ways ON cell = wanted.value',
);

export const splitNames = (names: string): string[] => (names === '' ? [] : names.split('\n'));

type WayFacts = [
  id: number,
  osmId: number,
  name: string | null,
  otherNames: string,
  kind: WayKind,
  grade: number | null,
  flags: number,
  notes: string | null,
  routeIds: number[] | null,
  lengthM: number,
];

const WAY_ROWS = {
  facts: 'id, osm_id, name, other_names, kind, grade, flags, notes, json(routes), length_m',
  blob: 'points',
  from: `ways WHERE id IN ${LIST}`,
};

const toWay = (facts: WayFacts, buffer: ArrayBuffer, offset: number, bytes: number): CachedWay => ({
  id: facts[0],
  osmId: facts[1],
  name: facts[2],
  otherNames: splitNames(facts[3]),
  traits: { kind: facts[4], grade: facts[5], flags: facts[6], notes: facts[7] },
  routeIds: facts[8] ?? [],
  lengthM: facts[9],
  points: new Float64Array(buffer, offset, bytes / Float64Array.BYTES_PER_ELEMENT),
});

/** The numbers that a query gives, each once. */
export async function selectNumbers(
  sql: Sql,
  query: string,
  params: SqlValue[],
): Promise<number[]> {
  const [row] = await sql.all<{ numbers: string }>(
    `WITH found(number) AS (${query}) SELECT json_group_array(DISTINCT number) AS numbers FROM found`,
    params,
  );
  return JSON.parse(row!.numbers) as number[];
}

/** The ways whose ids a query gives. */
export async function selectWays(
  sql: Sql,
  query: string,
  params: SqlValue[],
): Promise<CachedWay[]> {
  const ids = await selectNumbers(sql, query, params);
  let ways: CachedWay[] = [];
  for (let start = 0; start < ids.length; start += WAYS_PER_READ) {
    if (start > 0) await giveWay();
    const batch = JSON.stringify(ids.slice(start, start + WAYS_PER_READ));
    ways = ways.concat(await selectBlobs(sql, WAY_ROWS, [batch], toWay));
  }
  if (ways.length < ids.length) throw new DamagedError('Ways are missing');
  return ways;
}

export const selectWaysIn = (sql: Sql, cells: number[]): Promise<CachedWay[]> =>
  selectWays(sql, WAYS_IN_CELLS, [JSON.stringify(cells)]);
