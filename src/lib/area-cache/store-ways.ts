import type { SearchedArea } from '@/domain/geo/coverage';
import { cellsIn, cellsOf, cutAtCells, widenRange, type CellRange } from '@/domain/geo/grid';
import { mergeWays, type WayChanges } from '@/domain/merge/merge-ways';
import { mapInSlices } from '@/domain/slices';
import { cutWay } from '@/domain/trails/lines';
import { canBeInTrail, type StoredWay } from '@/domain/trails/trails';
import type { FoundArea } from '../overpass/decode';
import type { Sql } from '../sqlite/database';
import { LIST } from '../sqlite/list';
import { holdsNewerData } from './area-rows';
import { insertBlobs } from './blobs';
import { indexWays } from './index-ways';
import { rangeParams } from './in-range';
import { storeRoutes } from './store-routes';
import { factsOf, nextId, selectWays, WAYS_IN_RANGE } from './way-rows';

const WAY_COLUMNS =
  'ways (id, osm_id, is_close, is_named_path, can_be_in_trail, cells, facts, points)';
const NO_ROUTES: number[] = [];

/** Stores a reply's routes, and works out what its ways change. */
export async function planWays(
  sql: Sql,
  area: SearchedArea,
  earlier: SearchedArea[],
  found: FoundArea,
): Promise<WayChanges> {
  const routes = await storeRoutes(sql, area, found.routes);
  const isClose = area.kind === 'close';
  const unique = new Map<number, StoredWay>();
  await mapInSlices(found.ways, (way) => {
    const routeIds = routes.get(way.osmId) ?? NO_ROUTES;
    unique.set(way.osmId, Object.assign(way, { id: 0, routeIds, isClose }));
  });
  const around = { ...area, ...widenRange(area) };
  const stored = await selectWays(sql, WAYS_IN_RANGE, rangeParams(around));
  const isOlder = await holdsNewerData(sql, around, found.dataAt);
  return mergeWays(area, earlier, { stored, brought: [...unique.values()], isOlder });
}

export async function replaceWays(
  sql: Sql,
  range: CellRange,
  { removed, added }: WayChanges,
): Promise<void> {
  // Ids are taken before any is freed, since the cells' lists still hold the old ones.
  const firstId = await nextId(sql, 'ways');
  const changed = new Set(cellsIn(range));
  const ids = await mapInSlices(removed, ({ id, points }) => {
    for (const { cell } of cutAtCells(points)) changed.add(cell);
    return id;
  });
  if (ids.length > 0) await sql.run(`DELETE FROM ways WHERE id IN ${LIST}`, [JSON.stringify(ids)]);

  const cuts = await mapInSlices(added, (way, i) => {
    way.id = firstId + i;
    return cutWay(way);
  });
  await insertBlobs(sql, WAY_COLUMNS, Float64Array, added, (way, i) => {
    const cells = cellsOf(cuts[i]!.pieces);
    for (let at = 0; at < cells.length; at++) changed.add(cells[at]!);
    const { id, osmId, isClose, isNamedPath, points } = way;
    return [[id, osmId, +isClose, +isNamedPath, +canBeInTrail(way), cells, factsOf(way)], [points]];
  });
  await indexWays(sql, [...changed], cuts);
}
