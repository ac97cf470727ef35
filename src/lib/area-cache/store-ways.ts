import type { SearchedArea } from '@/domain/geo/coverage';
import { boxHolds, placesOf } from '@/domain/geo/geo';
import { boxOf, cellsIn } from '@/domain/geo/grid';
import { mapInSlices } from '@/domain/slices';
import { cellsOf, cutWay } from '@/domain/trails/lines';
import type { FoundArea } from '../overpass/decode';
import type { FoundRoute } from '../overpass/elements';
import type { Sql } from '../sqlite/database';
import { insertRows } from '../sqlite/insert-rows';
import { fileWays } from './file-ways';
import { LIST, rangeParams } from './in-range';
import { selectNumbers, selectWays, WAYS_IN_RANGE } from './way-rows';

const NO_ROUTES: number[] = [];

/** The stored ways of an area that a search of its kind would bring. */
export const waysAskedFor = ({ kind }: SearchedArea): string =>
  `ways WHERE id IN (${WAYS_IN_RANGE}) ${kind === 'wide' ? 'AND is_named_path' : ''}`;

/** The routes of each way, by its id in OpenStreetMap. */
type RoutesByWay = Map<number, number[]>;

async function storeRoutes(sql: Sql, routes: FoundRoute[]): Promise<RoutesByWay> {
  await insertRows(sql, 'INSERT OR REPLACE INTO routes VALUES ?', routes, (route) => [
    route.osmId,
    route.name,
    route.ref,
    route.otherNames.join('\n'),
    route.wayIds.length,
  ]);
  const byWay: RoutesByWay = new Map();
  await mapInSlices(routes, ({ osmId, wayIds }) => {
    for (const id of wayIds) {
      const known = byWay.get(id);
      if (!known) byWay.set(id, [osmId]);
      else if (!known.includes(osmId)) known.push(osmId);
    }
  });
  return byWay;
}

/** Those of the ways that a close search has brought, with what it said of their routes. */
async function selectClose(sql: Sql, osmIds: string): Promise<RoutesByWay> {
  const [row] = await sql.all<{ pairs: string }>(
    `SELECT json_group_array(json_array(osm_id, json(coalesce(routes, '[]')))) AS pairs
     FROM ways WHERE osm_id IN ${LIST} AND is_close`,
    [osmIds],
  );
  return new Map(JSON.parse(row!.pairs) as [number, number[]][]);
}

/** Removes the ways that are brought anew or are gone, and gives the cells that they were in. */
async function removeWays(sql: Sql, area: SearchedArea, brought: string): Promise<number[]> {
  const missed = await selectWays(
    sql,
    `SELECT id FROM ${waysAskedFor(area)} AND osm_id NOT IN ${LIST}`,
    [...rangeParams(area), brought],
  );
  // A way that only grazes the box need not be in the reply.
  const box = boxOf(area);
  const gone = JSON.stringify(
    (
      await mapInSlices(missed, ({ osmId, points }) =>
        placesOf(points).some((place) => boxHolds(box, place)) ? osmId : null,
      )
    ).filter((osmId) => osmId !== null),
  );
  const cells = await selectNumbers(
    sql,
    `SELECT cell.value FROM ways CROSS JOIN json_each(ways.cells) AS cell
     WHERE osm_id IN (SELECT value FROM json_each(?) UNION ALL SELECT value FROM json_each(?))`,
    [brought, gone],
  );
  await sql.run(`DELETE FROM ways WHERE osm_id IN ${LIST}`, [brought]);
  const isKept = area.kind === 'wide' ? 'is_close' : 'FALSE';
  await sql.run(`DELETE FROM ways WHERE osm_id IN ${LIST} AND NOT ${isKept}`, [gone]);
  // A wide search cannot tell a deleted path from one that has only lost its name.
  await sql.run(
    `UPDATE ways SET name = NULL, other_names = '', is_named_path = 0 WHERE osm_id IN ${LIST}`,
    [gone],
  );
  return cells;
}

export async function replaceWays(sql: Sql, area: SearchedArea, found: FoundArea): Promise<void> {
  const unique = new Map(found.ways.map((way) => [way.osmId, way]));
  const ways = [...unique.values()];
  const brought = JSON.stringify([...unique.keys()]);
  const isClose = area.kind === 'close';
  const routes = await (isClose ? storeRoutes(sql, found.routes) : selectClose(sql, brought));
  // Ids are taken before any is freed, since the cells' lists still hold the old ones.
  const [last] = await sql.all<{ id: number | null }>('SELECT max(id) AS id FROM ways');
  const firstId = (last!.id ?? 0) + 1;
  const changed = new Set([...cellsIn(area), ...(await removeWays(sql, area, brought))]);

  const added = await mapInSlices(
    ways,
    ({ osmId, name, otherNames, traits, points, lengthM }, i) => {
      const routeIds = routes.get(osmId) ?? NO_ROUTES;
      return cutWay({
        id: firstId + i,
        osmId,
        name,
        otherNames,
        traits,
        routeIds,
        points,
        lengthM,
      });
    },
  );
  await insertRows(sql, 'INSERT INTO ways VALUES ?', added, (cut, i) => {
    const { id, osmId, name, otherNames, traits, routeIds, lengthM, points } = cut.way;
    const cells = cellsOf(cut);
    for (const cell of cells) changed.add(cell);
    return [
      id,
      osmId,
      +(isClose || routes.has(osmId)),
      +ways[i]!.isNamedPath,
      name,
      otherNames.join('\n'),
      traits.kind,
      traits.grade,
      traits.flags,
      traits.notes,
      routeIds.length > 0 ? JSON.stringify(routeIds) : null,
      lengthM,
      JSON.stringify(cells),
      new Uint8Array(points.buffer, points.byteOffset, points.byteLength),
    ];
  });
  await fileWays(sql, [...changed], added);
}

/** A route that no way follows any more. */
export const dropEmptyRoutes = (sql: Sql): Promise<void> =>
  sql.run(
    `DELETE FROM routes WHERE NOT EXISTS (SELECT 1 FROM trails WHERE key = 'route-' || osm_id)`,
  );
