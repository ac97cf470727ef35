import type { CellRange } from '@/domain/geo/grid';
import { mapInSlices } from '@/domain/slices';
import { ROUTE_KEY, routeKey } from '@/domain/trails/trails';
import type { FoundRoute } from '../overpass/elements';
import type { Sql } from '../sqlite/database';
import { insertRows } from '../sqlite/insert-rows';
import { inRange, rangeParams } from './in-range';
import { factsOf, selectWays, waysOfTrails } from './way-rows';

export const ROUTES_IN_RANGE = `trails
  WHERE route_id NOT NULL AND id IN (SELECT trail FROM ${inRange('trail_lines')})`;

/** A route that was deleted and made anew under its name is still one route beyond the range. */
async function renumberRoutes(sql: Sql, range: CellRange, routes: FoundRoute[]): Promise<void> {
  const held = await sql.all<{ osmId: number; name: string }>(
    `SELECT route_id AS osmId, name FROM ${ROUTES_IN_RANGE}`,
    rangeParams(range),
  );
  const [heldIds, foundIds] = [held, routes].map((all) => new Set(all.map(({ osmId }) => osmId)));
  for (const gone of held.filter(({ osmId }) => !foundIds!.has(osmId))) {
    const successor = routes.find(({ osmId, name }) => name === gone.name && !heldIds!.has(osmId));
    if (!successor) continue;
    const ways = await selectWays(sql, waysOfTrails('trails.key = ?'), [routeKey(gone.osmId)]);
    const rows = ways.map((way) => {
      const ids = way.routeIds.map((id) => (id === gone.osmId ? successor.osmId : id));
      return { id: way.id, facts: factsOf({ ...way, routeIds: [...new Set(ids)] }) };
    });
    await sql.run(
      `UPDATE ways SET facts = value -> 'facts' FROM json_each(?) WHERE ways.id = value ->> 'id'`,
      [JSON.stringify(rows)],
    );
  }
}

/** Gives the routes of each way, by its id in OpenStreetMap. */
export async function storeRoutes(
  sql: Sql,
  range: CellRange,
  routes: FoundRoute[],
): Promise<Map<number, number[]>> {
  if (routes.length > 0) await renumberRoutes(sql, range, routes);
  await insertRows(sql, 'INSERT OR REPLACE INTO routes VALUES ?', routes, (route) => [
    route.osmId,
    route.name,
    route.ref,
    route.otherNames.join('\n'),
    route.wayIds.length,
  ]);
  const byWay = new Map<number, number[]>();
  await mapInSlices(routes, ({ osmId, wayIds }) => {
    for (const id of wayIds) {
      const known = byWay.get(id);
      if (!known) byWay.set(id, [osmId]);
      else if (!known.includes(osmId)) known.push(osmId);
    }
  });
  return byWay;
}

/** A route that no way follows any more. */
export const dropEmptyRoutes = (sql: Sql): Promise<void> =>
  sql.run(
    `DELETE FROM routes WHERE NOT EXISTS (SELECT 1 FROM trails WHERE key = '${ROUTE_KEY}' || osm_id)`,
  );
