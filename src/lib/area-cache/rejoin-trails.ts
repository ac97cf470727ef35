import { withNeighbours } from '@/domain/geo/grid';
import { mapInSlices } from '@/domain/slices';
import { joinWays } from '@/domain/trails/join';
import { cutWay, type CutWay } from '@/domain/trails/lines';
import { canBeInTrail, hasTrailName, routeKey, type CachedWay } from '@/domain/trails/trails';
import type { Sql } from '../sqlite/database';
import { LIST } from '../sqlite/list';
import { insertTrails, type JoinedTrail, type Route } from './insert-trails';
import { selectFor, selectWaysAmong, WAYS_IN_CELLS, waysOfTrails } from './way-rows';

const isUnnamedSteps = ({ name, traits }: CachedWay): boolean =>
  name === null && traits.kind === 'steps';

/** Gathers the ways that may be part of a trail, and reads and simplifies each only once. */
class TrailCandidates {
  readonly ways: CachedWay[] = [];
  private readonly seen = new Set<number>();
  private readonly cuts = new Map<CachedWay, CutWay>();

  add(cut: CutWay): void {
    const { way } = cut;
    this.seen.add(way.id);
    if (!canBeInTrail(way)) return;
    this.cuts.set(way, cut);
    this.ways.push(way);
  }

  async load(sql: Sql, query: string, list: unknown[]): Promise<void> {
    const unseen = (await selectFor(sql, query, list)).filter((id) => !this.seen.has(id));
    unseen.forEach((id) => this.seen.add(id));
    for (const way of await selectWaysAmong(sql, unseen, 'can_be_in_trail')) this.ways.push(way);
  }

  cut(way: CachedWay): CutWay {
    if (!this.cuts.has(way)) this.cuts.set(way, cutWay(way));
    return this.cuts.get(way)!;
  }
}

async function selectRoutes(
  sql: Sql,
  osmIds: number[],
): Promise<Map<number, Required<JoinedTrail>>> {
  const routes = await sql.all<Route>(
    `SELECT osm_id AS osmId, name, ref, other_names AS otherNames, way_count AS wayCount
     FROM routes WHERE osm_id IN ${LIST}`,
    [JSON.stringify(osmIds)],
  );
  return new Map(routes.map((route) => [route.osmId, { route, ways: [] }]));
}

/**
 * Makes anew, whole, every trail that enters these cells or the ones around them, where it may
 * end a few metres short of another. `theirWays` are all the ways of these cells.
 */
export async function rejoinTrails(sql: Sql, cells: number[], theirWays: CutWay[]): Promise<void> {
  const wider = withNeighbours(cells);
  const own = new Set(cells);
  const entering = await selectFor(
    sql,
    `SELECT trail FROM trail_lines WHERE cell IN ${LIST}`,
    wider,
  );
  const candidates = new TrailCandidates();
  await mapInSlices(theirWays, (cut) => candidates.add(cut));
  await candidates.load(
    sql,
    WAYS_IN_CELLS,
    wider.filter((cell) => !own.has(cell)),
  );
  await candidates.load(sql, waysOfTrails(`route_id IS NULL AND trails.id IN ${LIST}`), entering);
  // The far ways of routes come next, and the named trails that they are part of stay as they are.
  const ofNamed = candidates.ways.slice();

  const routesOfTrails = `SELECT route_id FROM trails WHERE route_id NOT NULL AND id IN ${LIST}`;
  const routeIds = new Set(await selectFor(sql, routesOfTrails, entering));
  await mapInSlices(ofNamed, (way) => way.routeIds.forEach((id) => routeIds.add(id)));
  const routeKeys = [...routeIds].map(routeKey);
  await candidates.load(sql, waysOfTrails(`trails.key IN ${LIST}`), routeKeys);
  const routes = await selectRoutes(sql, [...routeIds]);
  await mapInSlices(candidates.ways, (way) =>
    way.routeIds.forEach((id) => routes.get(id)?.ways.push(way)),
  );

  // A way that is named after its route would be listed twice.
  const isOwnTrail = (way: CachedWay): boolean =>
    hasTrailName(way) && !way.routeIds.some((id) => routes.get(id)?.route.name === way.name);
  const named = await joinWays(ofNamed.filter(isOwnTrail), ofNamed.filter(isUnnamedSteps));

  const replaced = `SELECT id FROM trails WHERE id IN ${LIST} OR key IN ${LIST}`;
  const params = [JSON.stringify(entering), JSON.stringify(routeKeys)];
  await sql.run(`DELETE FROM trail_lines WHERE trail IN (${replaced})`, params);
  await sql.run(`DELETE FROM trails WHERE id IN (${replaced})`, params);
  const followed = [...routes.values()].filter(({ ways }) => ways.length > 0);
  await insertTrails(sql, [...followed, ...named.map((ways) => ({ ways }))], (way) =>
    candidates.cut(way),
  );
}
