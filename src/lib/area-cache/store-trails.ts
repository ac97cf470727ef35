import { unsearchedCells } from '@/domain/geo/coverage';
import { rangeOfCells } from '@/domain/geo/grid';
import { nameKeys, type NameKeys } from '@/domain/names/name-search';
import { giveWay, mapInSlices } from '@/domain/slices';
import { joinWays } from '@/domain/trails/join';
import { cutWay, type CutWay } from '@/domain/trails/lines';
import { sumUp, type TrailSums } from '@/domain/trails/sums';
import { hasTrailName, namedTrailKey, routeKey, type CachedWay } from '@/domain/trails/trails';
import type { Sql, SqlValue } from '../sqlite/database';
import { insertRows } from '../sqlite/insert-rows';
import { selectAreasIn } from './area-rows';
import { blobOfLines } from './blobs';
import { LIST } from './in-range';
import { selectNumbers, selectWays, splitNames, WAYS_IN_CELLS } from './way-rows';

interface Route {
  osmId: number;
  name: string;
  ref: string | null;
  otherNames: string;
  wayCount: number;
}

interface JoinedTrail {
  route?: Route;
  ways: CachedWay[];
}

const waysOfTrails = (which: string): string =>
  `SELECT way.value FROM trails CROSS JOIN json_each(trails.ways) AS way WHERE ${which}`;

function namesOf({ route, ways }: JoinedTrail): [name: string, others: string[]] {
  if (route) return [route.name, splitNames(route.otherNames)];
  const others = ways.length === 1 ? ways[0]!.otherNames : ways.flatMap((way) => way.otherNames);
  return [ways[0]!.name!, others.length > 1 ? [...new Set(others)] : others];
}

async function insertTrails(
  sql: Sql,
  trails: JoinedTrail[],
  cut: (way: CachedWay) => CutWay,
): Promise<void> {
  const [last] = await sql.all<{ id: number | null }>('SELECT max(id) AS id FROM trails');
  const firstId = (last!.id ?? 0) + 1;
  const sums: TrailSums[] = [];
  for (const { ways } of trails) sums.push(await sumUp(ways, cut));
  const cells = [...new Set(sums.flatMap(({ lines }) => [...lines.keys()]))];
  const areas = await selectAreasIn(sql, rangeOfCells(cells));
  const unsearched = new Set(unsearchedCells(cells, areas, 'wide'));
  const keysByNames = new Map<string, NameKeys>();

  const rows = await mapInSlices(trails, (trail, index): SqlValue[] => {
    const { route, ways } = trail;
    const { bounds, lengthM, traits, lines } = sums[index]!;
    const [name, others] = namesOf(trail);
    const names = route?.ref ? [name, route.ref, ...others] : [name, ...others];
    const allNames = names.join('\n');
    let keys = keysByNames.get(allNames);
    if (!keys) keysByNames.set(allNames, (keys = nameKeys(names)));
    const ownCells = [...lines.keys()];
    return [
      firstId + index,
      route ? routeKey(route.osmId) : namedTrailKey(ways[0]!.osmId),
      keys.letters,
      keys.words,
      (bounds.south + bounds.north) / 2,
      (bounds.west + bounds.east) / 2,
      name,
      route?.ref ?? null,
      others.join('\n'),
      route?.osmId ?? null,
      lengthM,
      +(route ? ways.length < route.wayCount : ownCells.some((cell) => unsearched.has(cell))),
      bounds.south,
      bounds.west,
      bounds.north,
      bounds.east,
      JSON.stringify(traits),
      JSON.stringify(ownCells),
      JSON.stringify(ways.map((way) => way.id)),
    ];
  });
  await insertRows(sql, 'INSERT INTO trails VALUES ?', rows, (row) => row);
  const parts: SqlValue[][] = [];
  await mapInSlices(sums, ({ lines }, index) =>
    lines.forEach(({ coarse, medium }, cell) =>
      parts.push([firstId + index, cell, blobOfLines(coarse), blobOfLines(medium)]),
    ),
  );
  await insertRows(sql, 'INSERT INTO trail_lines VALUES ?', parts, (row) => row);
}

/**
 * Makes anew every trail that enters these cells, whole. `known` are ways of theirs that are in
 * memory already.
 */
export async function rejoinTrails(sql: Sql, cells: number[], known: CutWay[]): Promise<void> {
  const cellList = JSON.stringify(cells);
  const cuts = new Map<CachedWay, CutWay>();
  const byId = new Map<number, CachedWay>();
  for (const cut of known) {
    const { way } = cut;
    if (way.name === null && way.routeIds.length === 0 && way.traits.kind !== 'steps') continue;
    cuts.set(way, cut);
    byId.set(way.id, way);
  }
  /** The ways that a query names and that can be part of a trail. */
  async function load(query: string, params: SqlValue[]): Promise<CachedWay[]> {
    const ids = await selectNumbers(
      sql,
      `SELECT id FROM ways WHERE id IN (${query})
       AND (name IS NOT NULL OR routes IS NOT NULL OR kind = 'steps')`,
      params,
    );
    const missing = JSON.stringify(ids.filter((id) => !byId.has(id)));
    for (const way of await selectWays(sql, 'SELECT value FROM json_each(?)', [missing])) {
      byId.set(way.id, way);
    }
    return ids.map((id) => byId.get(id)!);
  }

  const entering = `SELECT trail FROM trail_lines WHERE cell IN ${LIST}`;
  const around = await load(
    `${WAYS_IN_CELLS} UNION ALL ${waysOfTrails(`route_id IS NULL AND trails.id IN (${entering})`)}`,
    [cellList, cellList],
  );
  const routeIds = new Set(
    await selectNumbers(
      sql,
      `SELECT route_id FROM trails WHERE route_id IS NOT NULL AND id IN (${entering})`,
      [cellList],
    ),
  );
  for (const way of around) for (const id of way.routeIds) routeIds.add(id);
  const routeKeys = JSON.stringify([...routeIds].map(routeKey));
  await load(waysOfTrails(`trails.key IN ${LIST}`), [routeKeys]);
  const routes = await sql.all<Route>(
    `SELECT osm_id AS osmId, name, ref, other_names AS otherNames, way_count AS wayCount
     FROM routes WHERE osm_id IN ${LIST}`,
    [JSON.stringify([...routeIds])],
  );

  const ofRoute = new Map(routes.map((route) => [route.osmId, { route, ways: [] as CachedWay[] }]));
  byId.forEach((way) => way.routeIds.forEach((id) => ofRoute.get(id)?.ways.push(way)));
  // A way that is named after its route would be listed twice.
  const isOwnTrail = (way: CachedWay): boolean =>
    hasTrailName(way) && !way.routeIds.some((id) => ofRoute.get(id)?.route.name === way.name);
  await giveWay();
  const named = await joinWays(
    around.filter(isOwnTrail),
    around.filter((way) => way.name === null && way.traits.kind === 'steps'),
  );

  const replaced = JSON.stringify(
    await selectNumbers(sql, `${entering} UNION ALL SELECT id FROM trails WHERE key IN ${LIST}`, [
      cellList,
      routeKeys,
    ]),
  );
  await sql.run(`DELETE FROM trails WHERE id IN ${LIST}`, [replaced]);
  await sql.run(`DELETE FROM trail_lines WHERE trail IN ${LIST}`, [replaced]);
  await insertTrails(
    sql,
    [...ofRoute.values(), ...named.map((ways) => ({ ways }))].filter(({ ways }) => ways.length > 0),
    (way) => cuts.get(way) ?? cutWay(way),
  );
}
