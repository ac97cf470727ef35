import { unsearchedCells, type SearchedArea } from '@/domain/geo/coverage';
import { withNeighbours } from '@/domain/geo/grid';
import type { CachedWay } from '@/domain/trails/trails';
import { findExits, type CellState } from '@/domain/walks/exits';
import type { Surroundings } from '@/domain/walks/landmarks';
import type { MappedPaths } from '@/domain/walks/network';
import type { Sql } from '../sqlite/database';
import { LIST } from '../sqlite/list';
import { areaCache } from './database';
import { PLACE_COLUMNS } from './places';
import {
  selectFor,
  selectNumbers,
  selectWays,
  selectWaysIn,
  WAYS_IN_CELLS,
  waysOfTrails,
} from './way-rows';

const JUNCTIONS = `SELECT lat, lon FROM road_junctions WHERE cell IN ${LIST}`;
const OBSTACLES = `SELECT lat, lon, flags, notes FROM obstacles WHERE cell IN ${LIST}`;
const PLACES = `SELECT ${PLACE_COLUMNS} FROM places WHERE cell IN ${LIST}`;
const CAR_PARKS = `${PLACES} AND kind IN ('parking', 'trailhead')`;

const selectIn = <Row>(sql: Sql, query: string, list: number[]): Promise<Row[]> =>
  sql.all<Row>(query, [JSON.stringify(list)]);

/** Whether a way up could start in some cells. It is far cheaper than reading their ways. */
export const hasRoadOrCarPark = (cells: number[]): Promise<boolean> =>
  areaCache.read(async (sql) => {
    const [junction] = await selectIn(sql, `${JUNCTIONS} LIMIT 1`, cells);
    return Boolean(junction ?? (await selectIn(sql, `${CAR_PARKS} LIMIT 1`, cells))[0]);
  });

/** Roughly, since a way counts in each cell that it enters. */
export const countWays = (cells: number[]): Promise<number> =>
  areaCache.read(async (sql) => {
    const query = `SELECT total(json_array_length(ways)) AS ways FROM cell_ways WHERE cell IN ${LIST}`;
    return (await selectIn<{ ways: number }>(sql, query, cells))[0]!.ways;
  });

function borderOf(
  cells: number[],
  areas: SearchedArea[],
): { ring: number[]; stateOf: (cell: number) => CellState } {
  const states = new Map(cells.map((cell): [number, CellState] => [cell, 'read']));
  const ring = withNeighbours(cells).filter((cell) => !states.has(cell));
  const learn = (outside: number[]): void => {
    for (const cell of outside) states.set(cell, 'unread');
    for (const cell of unsearchedCells(outside, areas, 'close')) states.set(cell, 'unsearched');
  };
  learn(ring);
  return {
    ring,
    stateOf(cell) {
      if (!states.has(cell)) learn([cell]);
      return states.get(cell)!;
    },
  };
}

/** Every way that enters some cells, whole, with what a walk may start from or be stopped by. */
export async function readPaths(cells: number[], areas: SearchedArea[]): Promise<MappedPaths> {
  const { ring, stateOf } = borderOf(cells, areas);
  const around = [...cells, ...ring];
  const { inRing, ...paths } = await areaCache.read(
    async (
      sql,
    ): Promise<Omit<MappedPaths, 'exits'> & { ways: CachedWay[]; inRing: Set<number> }> => ({
      ways: await selectWaysIn(sql, cells),
      inRing: new Set(await selectFor(sql, WAYS_IN_CELLS, ring)),
      roadJunctions: await selectIn(sql, JUNCTIONS, around),
      obstacles: await selectIn(sql, OBSTACLES, around),
      carParks: await selectIn(sql, CAR_PARKS, around),
    }),
  );
  const leaving = (paths.ways as CachedWay[]).filter(({ id }) => inRing.has(id));
  return { ...paths, exits: await findExits(leaving, stateOf) };
}

/** Where ways leave some cells, without reading those that stay inside. */
export async function readExits(
  cells: number[],
  areas: SearchedArea[],
): Promise<MappedPaths['exits']> {
  const { ring, stateOf } = borderOf(cells, areas);
  const unsearched = ring.filter((cell) => stateOf(cell) === 'unsearched');
  return findExits(await areaCache.read((sql) => selectWaysIn(sql, unsearched)), stateOf);
}

export const readPathsOfTrail = (
  key: string,
): Promise<Pick<MappedPaths, 'ways' | 'obstacles' | 'roadJunctions'>> =>
  areaCache.read(async (sql) => {
    const own = 'SELECT value FROM trails CROSS JOIN json_each(trails.cells) WHERE trails.key = ?';
    const cells = await selectNumbers(sql, own, [key]);
    return {
      ways: await selectWays(sql, waysOfTrails('trails.key = ?'), [key]),
      roadJunctions: await selectIn(sql, JUNCTIONS, cells),
      obstacles: await selectIn(sql, OBSTACLES, cells),
    };
  });

/** All places in the `near` cells, the villages and passes in the `far` ones, and some routes' names. */
export const readNames = (
  near: number[],
  far: number[],
  routeIds: number[],
): Promise<Omit<Surroundings, 'peaks'>> =>
  areaCache.read(async (sql) => ({
    places: await sql.all(
      `${PLACES} AND (name NOT NULL OR kind != 'parking')
       UNION ${PLACES} AND kind IN ('village', 'pass')`,
      [JSON.stringify(near), JSON.stringify(far)],
    ),
    routes: await selectIn(
      sql,
      `SELECT osm_id AS osmId, name, ref FROM routes WHERE osm_id IN ${LIST}`,
      routeIds,
    ),
  }));
