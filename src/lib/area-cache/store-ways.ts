import type { SearchedArea } from '@/domain/geo/coverage';
import { boxHolds, placesOf } from '@/domain/geo/geo';
import { boxOf, cellsIn, cellsOf } from '@/domain/geo/grid';
import { mapInSlices } from '@/domain/slices';
import { cutWay } from '@/domain/trails/lines';
import { withRouteGrade } from '@/domain/trails/route-grade';
import { ROUTE_KEY } from '@/domain/trails/trails';
import { USE } from '@/domain/trails/traits';
import type { FoundArea } from '../overpass/decode';
import type { FoundRoute, FoundWay } from '../overpass/elements';
import type { Sql } from '../sqlite/database';
import { insertRows } from '../sqlite/insert-rows';
import { LIST } from '../sqlite/list';
import { insertBlobs } from './blobs';
import { indexWays } from './index-ways';
import { rangeParams } from './in-range';
import {
  factsOf,
  nextId,
  selectFor,
  selectNumbers,
  selectWaysAmong,
  WAYS_IN_RANGE,
  WITHOUT_NAMES,
} from './way-rows';

const WAY_COLUMNS = 'ways (id, osm_id, is_close, is_named_path, cells, facts, points)';
const NO_ROUTES: number[] = [];

/** Which stored ways a search of this kind would bring. */
export const askedFor = ({ kind }: SearchedArea): string =>
  kind === 'wide' ? 'is_named_path' : 'TRUE';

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

/** A wide reply says nothing of routes, so its ways keep those, and their grades, from a close one. */
async function keepRoutes(
  sql: Sql,
  ids: number[],
  found: Map<number, FoundWay>,
): Promise<RoutesByWay> {
  const byWay: RoutesByWay = new Map();
  await mapInSlices(await selectWaysAmong(sql, ids, 'is_close'), ({ osmId, routeIds, traits }) => {
    const way = found.get(osmId)!;
    if (traits.flags & USE.gradedByRoute) way.traits = withRouteGrade(way.traits, traits);
    byWay.set(osmId, routeIds);
  });
  return byWay;
}

/** The stored ways that the reply should have had, and does not. */
async function selectGone(sql: Sql, area: SearchedArea, renewed: number[]): Promise<number[]> {
  const isRenewed = new Set(renewed);
  const held = await selectNumbers(sql, WAYS_IN_RANGE, rangeParams(area));
  const missed = await selectWaysAmong(
    sql,
    held.filter((id) => !isRenewed.has(id)),
    askedFor(area),
  );
  // A way that only grazes the box need not be in the reply.
  const box = boxOf(area);
  const isInside = await mapInSlices(missed, ({ points }) =>
    placesOf(points).some((place) => boxHolds(box, place)),
  );
  return missed.filter((_, i) => isInside[i]).map(({ id }) => id);
}

/** Removes the ways that are brought anew or are gone, and gives the cells that they were in. */
async function removeWays(sql: Sql, area: SearchedArea, renewed: number[]): Promise<number[]> {
  const gone = await selectGone(sql, area, renewed);
  if (renewed.length + gone.length === 0) return [];
  const both = [JSON.stringify(renewed.concat(gone))];
  const cells = await selectNumbers(
    sql,
    `SELECT cell.value FROM ways CROSS JOIN json_each(ways.cells) AS cell WHERE ways.id IN ${LIST}`,
    both,
  );
  // A wide search cannot tell a deleted path from one that has only lost its name.
  const unnamed = await sql.all<{ id: number }>(
    `UPDATE ways SET facts = ${WITHOUT_NAMES}, is_named_path = 0
     WHERE id IN ${LIST} AND is_close RETURNING id`,
    [JSON.stringify(area.kind === 'wide' ? gone : [])],
  );
  await sql.run(`DELETE FROM ways WHERE id IN ${LIST} AND id NOT IN ${LIST}`, [
    ...both,
    JSON.stringify(unnamed.map(({ id }) => id)),
  ]);
  return cells;
}

export async function replaceWays(sql: Sql, area: SearchedArea, found: FoundArea): Promise<void> {
  const unique = new Map<number, FoundWay>();
  await mapInSlices(found.ways, (way) => unique.set(way.osmId, way));
  const ways = [...unique.values()];
  const renewed = await selectFor(sql, `SELECT id FROM ways WHERE osm_id IN ${LIST}`, [
    ...unique.keys(),
  ]);
  const isClose = area.kind === 'close';
  const routes = await (isClose
    ? storeRoutes(sql, found.routes)
    : keepRoutes(sql, renewed, unique));
  // Ids are taken before any is freed, since the cells' lists still hold the old ones.
  const firstId = await nextId(sql, 'ways');
  const changed = new Set([...cellsIn(area), ...(await removeWays(sql, area, renewed))]);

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
  await insertBlobs(sql, WAY_COLUMNS, Float64Array, added, (cut, i) => {
    const { way } = cut;
    const cells = cellsOf(cut.pieces);
    for (let at = 0; at < cells.length; at++) changed.add(cells[at]!);
    const isFromClose = isClose || routes.has(way.osmId);
    return [
      [way.id, way.osmId, +isFromClose, +ways[i]!.isNamedPath, cells, factsOf(way)],
      [way.points],
    ];
  });
  await indexWays(sql, [...changed], added);
}

/** A route that no way follows any more. */
export const dropEmptyRoutes = (sql: Sql): Promise<void> =>
  sql.run(
    `DELETE FROM routes WHERE NOT EXISTS (SELECT 1 FROM trails WHERE key = '${ROUTE_KEY}' || osm_id)`,
  );
