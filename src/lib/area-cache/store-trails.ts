import { unsearchedCells } from '@/domain/geo/coverage';
import { rangeOfCells, withNeighbours } from '@/domain/geo/grid';
import { nameKeys, type NameKeys } from '@/domain/names/name-search';
import { giveWay, mapInSlices } from '@/domain/slices';
import { joinWays } from '@/domain/trails/join';
import { cutWay, type CutWay } from '@/domain/trails/lines';
import { TrailSums } from '@/domain/trails/sums';
import { hasTrailName, namedTrailKey, routeKey, type CachedWay } from '@/domain/trails/trails';
import type { Sql, SqlValue } from '../sqlite/database';
import { selectAreasIn } from './area-rows';
import { insertBlobs, type BlobRow } from './blobs';
import { LIST } from './in-range';
import { CAN_BE_IN_TRAIL, selectNumbers, selectWays, splitNames, WAYS_IN_CELLS } from './way-rows';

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
  const sums = trails.map(() => new TrailSums());
  const members = trails.flatMap(({ ways }, i) => ways.map((way) => ({ way, sum: sums[i]! })));
  await mapInSlices(members, ({ way, sum }) => sum.add(cut(way)));
  const cells = [...new Set(sums.flatMap(({ lines }) => [...lines.keys()]))];
  const areas = await selectAreasIn(sql, rangeOfCells(cells));
  const unsearched = new Set(unsearchedCells(cells, areas, 'wide'));
  const keysByNames = new Map<string, NameKeys>();

  const parts: BlobRow[] = [];
  await insertBlobs(sql, 'trails', Int32Array, trails, (trail, index) => {
    const { route, ways } = trail;
    const { lengthM, traits, lines, wayIds } = sums[index]!;
    const bounds = sums[index]!.bounds();
    const [name, others] = namesOf(trail);
    const names = route?.ref ? [name, route.ref, ...others] : [name, ...others];
    const allNames = names.join('\n');
    let keys = keysByNames.get(allNames);
    if (!keys) keysByNames.set(allNames, (keys = nameKeys(names)));
    const ownCells = [...lines.keys()];
    lines.forEach(({ coarse, medium }, cell) =>
      parts.push([[firstId + index, cell], coarse, medium]),
    );
    const facts = [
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
      traits,
      ownCells,
      wayIds,
    ];
    return [facts];
  });
  await insertBlobs(sql, 'trail_lines', Int32Array, parts, (row) => row);
}

const canBeInTrail = ({ name, routeIds, traits }: CachedWay): boolean =>
  name !== null || routeIds.length > 0 || traits.kind === 'steps';

/**
 * Makes anew, whole, every trail that enters these cells or the ones around them, where it may
 * end a few metres short of another. `theirWays` are all the ways of these cells.
 */
export async function rejoinTrails(sql: Sql, cells: number[], theirWays: CutWay[]): Promise<void> {
  const cuts = new Map<number, CutWay>();
  const loaded: CachedWay[] = [];
  const seen = new Set<number>();
  await mapInSlices(theirWays, (cut) => {
    seen.add(cut.way.id);
    if (!canBeInTrail(cut.way)) return;
    cuts.set(cut.way.id, cut);
    loaded.push(cut.way);
  });
  async function load(query: string, params: SqlValue[]): Promise<void> {
    const unseen = (await selectNumbers(sql, query, params)).filter((id) => !seen.has(id));
    unseen.forEach((id) => seen.add(id));
    const ways = await selectWays(
      sql,
      `SELECT id FROM ways WHERE id IN ${LIST} AND ${CAN_BE_IN_TRAIL}`,
      [JSON.stringify(unseen)],
    );
    ways.forEach((way) => loaded.push(way));
  }

  const wider = withNeighbours(cells);
  const cellList = JSON.stringify(wider);
  const own = new Set(cells);
  const entering = `SELECT trail FROM trail_lines WHERE cell IN ${LIST}`;
  await load(WAYS_IN_CELLS, [JSON.stringify(wider.filter((cell) => !own.has(cell)))]);
  const inWider = loaded.slice();
  await load(waysOfTrails(`route_id IS NULL AND trails.id IN (${entering})`), [cellList]);
  const around = loaded.slice();
  const routeIds = new Set(
    await selectNumbers(
      sql,
      `SELECT route_id FROM trails WHERE route_id IS NOT NULL AND id IN (${entering})`,
      [cellList],
    ),
  );
  inWider.forEach((way) => way.routeIds.forEach((id) => routeIds.add(id)));
  const routeKeys = JSON.stringify([...routeIds].map(routeKey));
  await load(waysOfTrails(`trails.key IN ${LIST}`), [routeKeys]);
  const routes = await sql.all<Route>(
    `SELECT osm_id AS osmId, name, ref, other_names AS otherNames, way_count AS wayCount
     FROM routes WHERE osm_id IN ${LIST}`,
    [JSON.stringify([...new Set(around.flatMap((way) => way.routeIds).concat([...routeIds]))])],
  );

  const ofRoute = new Map(routes.map((route) => [route.osmId, { route, ways: [] as CachedWay[] }]));
  loaded.forEach((way) => way.routeIds.forEach((id) => ofRoute.get(id)?.ways.push(way)));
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
    [
      ...[...ofRoute.values()].filter(
        ({ route, ways }) => routeIds.has(route.osmId) && ways.length > 0,
      ),
      ...named.map((ways) => ({ ways })),
    ],
    (way) => {
      if (!cuts.has(way.id)) cuts.set(way.id, cutWay(way));
      return cuts.get(way.id)!;
    },
  );
}
