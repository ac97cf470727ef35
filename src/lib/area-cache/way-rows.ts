import { yieldToScreen } from '@/domain/slices';
import type { WayKind } from '@/domain/trails/traits';
import type { CachedWay, StoredWay } from '@/domain/trails/trails';
import { DamagedError, parseStored, type Sql, type SqlValue } from '../sqlite/database';
import { LIST } from '../sqlite/list';
import { selectBlobs } from './blobs';
import { inRange } from './in-range';

const WAYS_PER_READ = 1500;

const waysOf = (cells: string): string =>
  `SELECT way.value AS id FROM ${cells} CROSS JOIN json_each(cell_ways.ways) AS way`;

/** The ids of the ways that run through a range, or a list of cells. An id may come twice. */
export const WAYS_IN_RANGE = waysOf(inRange('cell_ways'));
export const WAYS_IN_CELLS = waysOf(
  'json_each(?) AS wanted CROSS JOIN cell_ways ON cell = wanted.value',
);

export const waysOfTrails = (which: string): string =>
  `SELECT way.value FROM trails CROSS JOIN json_each(trails.ways) AS way WHERE ${which}`;

export const splitNames = (names: string): string[] => (names === '' ? [] : names.split('\n'));

/** One JSON value, since SQLite takes longer over each column than over the whole of this. */
type WayFacts = [
  name: string | null,
  otherNames: string,
  kind: WayKind,
  grade: number | null,
  flags: number,
  notes: string | null,
  routeIds: number[],
  lengthM: number,
];

export const factsOf = ({ name, otherNames, traits, routeIds, lengthM }: CachedWay): WayFacts => [
  name,
  otherNames.join('\n'),
  traits.kind,
  traits.grade,
  traits.flags,
  traits.notes,
  routeIds,
  lengthM,
];

const FACT_COUNT: WayFacts['length'] = 8;
const POINT_BYTES = 2 * Float64Array.BYTES_PER_ELEMENT;

export const DAMAGED_WAYS = `SELECT id FROM ways
  WHERE iif(json_valid(facts), json_array_length(facts) != ${FACT_COUNT}, TRUE)
     OR length(points) % ${POINT_BYTES} != 0`;

const WAY_ROWS = {
  facts: ['id', 'osm_id', 'is_close', 'is_named_path', 'facts'],
  blob: 'points',
  from: `ways WHERE id IN ${LIST}`,
};

function toWay(
  [id, osmId, isClose, isNamedPath, facts]: [number, number, number, number, WayFacts],
  buffer: ArrayBuffer,
  offset: number,
  bytes: number,
): StoredWay {
  if (facts.length !== FACT_COUNT) throw new DamagedError('A way lacks facts');
  const [name, otherNames, kind, grade, flags, notes, routeIds, lengthM] = facts;
  return {
    id,
    osmId,
    isClose: isClose === 1,
    isNamedPath: isNamedPath === 1,
    name,
    otherNames: splitNames(otherNames),
    traits: { kind, grade, flags, notes },
    routeIds,
    lengthM,
    points: new Float64Array(buffer, offset, bytes / Float64Array.BYTES_PER_ELEMENT),
  };
}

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
  return parseStored(row!.numbers) as number[];
}

/** The same for a query whose one parameter is a list. */
export const selectFor = async (sql: Sql, query: string, list: unknown[]): Promise<number[]> =>
  list.length === 0 ? [] : selectNumbers(sql, query, [JSON.stringify(list)]);

export async function nextId(sql: Sql, table: string): Promise<number> {
  const [last] = await sql.all<{ id: number | null }>(`SELECT max(id) AS id FROM ${table}`);
  return (last!.id ?? 0) + 1;
}

async function selectByIds(sql: Sql, ids: number[]): Promise<StoredWay[]> {
  let ways: StoredWay[] = [];
  for (let start = 0; start < ids.length; start += WAYS_PER_READ) {
    if (start > 0) await yieldToScreen();
    const batch = JSON.stringify(ids.slice(start, start + WAYS_PER_READ));
    ways = ways.concat(await selectBlobs(sql, WAY_ROWS, [batch], toWay));
  }
  if (ways.length < ids.length) throw new DamagedError('Ways are missing');
  return ways;
}

/** The ways whose ids a query gives. */
export const selectWays = async (
  sql: Sql,
  query: string,
  params: SqlValue[],
): Promise<StoredWay[]> => selectByIds(sql, await selectNumbers(sql, query, params));

export const selectWaysIn = async (sql: Sql, cells: number[]): Promise<StoredWay[]> =>
  selectByIds(sql, await selectFor(sql, WAYS_IN_CELLS, cells));

/** Those of the ways that are still stored and meet a condition. */
export const selectWaysAmong = async (
  sql: Sql,
  ids: number[],
  condition: string,
): Promise<StoredWay[]> =>
  selectByIds(
    sql,
    await selectFor(sql, `SELECT id FROM ways WHERE id IN ${LIST} AND ${condition}`, ids),
  );
