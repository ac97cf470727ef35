import { unsearchedCells } from '@/domain/geo/coverage';
import { rangeOfCells } from '@/domain/geo/grid';
import { nameKeys, type NameKeys } from '@/domain/names/name-search';
import { mapInSlices } from '@/domain/slices';
import type { CutWay } from '@/domain/trails/lines';
import { TrailSums } from '@/domain/trails/sums';
import { namedTrailKey, routeKey, type CachedWay } from '@/domain/trails/trails';
import type { Sql } from '../sqlite/database';
import { LIST } from '../sqlite/list';
import { selectAreasIn } from './area-rows';
import { insertBlobs, type BlobRow } from './blobs';
import { nextId, splitNames } from './way-rows';

export interface Route {
  osmId: number;
  name: string;
  ref: string | null;
  otherNames: string;
  wayCount: number;
}

export interface JoinedTrail {
  route?: Route;
  ways: CachedWay[];
}

function namesOf({ route, ways }: JoinedTrail): [name: string, others: string[]] {
  if (route) return [route.name, splitNames(route.otherNames)];
  const others = ways.length === 1 ? ways[0]!.otherNames : ways.flatMap((way) => way.otherNames);
  return [ways[0]!.name!, others.length > 1 ? [...new Set(others)] : others];
}

/** Two parts of one way may be in two trails, and the later one's key then names its part. */
async function chooseKeys(sql: Sql, trails: JoinedTrail[]): Promise<string[]> {
  const keys = trails.map(({ route, ways }) =>
    route ? routeKey(route.osmId) : namedTrailKey(ways[0]!.osmId),
  );
  const held = await sql.all<{ key: string }>(`SELECT key FROM trails WHERE key IN ${LIST}`, [
    JSON.stringify(keys),
  ]);
  const taken = new Set(held.map(({ key }) => key));
  return keys.map((key, i) => {
    if (taken.has(key)) return `${key}-${trails[i]!.ways[0]!.id}`;
    taken.add(key);
    return key;
  });
}

export async function insertTrails(
  sql: Sql,
  trails: JoinedTrail[],
  cut: (way: CachedWay) => CutWay,
): Promise<void> {
  const firstId = await nextId(sql, 'trails');
  const trailKeys = await chooseKeys(sql, trails);
  const sums = trails.map(() => new TrailSums());
  for (let i = 0; i < trails.length; i++) {
    await mapInSlices(trails[i]!.ways, (way) => sums[i]!.add(cut(way)));
  }
  const cells = [...new Set(sums.flatMap(({ lines }) => [...lines.keys()]))];
  const areas = await selectAreasIn(sql, rangeOfCells(cells));
  // A wide search misses the parts of a trail that are mapped as track, footway or steps.
  const unsearched = new Set(unsearchedCells(cells, areas, 'close'));
  const keysByNames = new Map<string, NameKeys>();

  const lineRows: BlobRow[] = [];
  await insertBlobs(sql, 'trails', Int32Array, trails, (trail, index) => {
    const { route, ways } = trail;
    const { lengthM, parts, lines, wayIds } = sums[index]!;
    const bounds = sums[index]!.bounds();
    const [name, others] = namesOf(trail);
    const names = route?.ref ? [name, route.ref, ...others] : [name, ...others];
    const allNames = names.join('\n');
    let keys = keysByNames.get(allNames);
    if (!keys) keysByNames.set(allNames, (keys = nameKeys(names)));
    const ownCells = [...lines.keys()];
    lines.forEach(({ coarse, medium }, cell) =>
      lineRows.push([[firstId + index, cell], coarse, medium]),
    );
    const facts = [
      firstId + index,
      trailKeys[index],
      keys.letters,
      keys.words,
      (bounds.south + bounds.north) / 2,
      (bounds.west + bounds.east) / 2,
      name,
      route?.ref ?? null,
      others.join('\n'),
      route?.osmId ?? null,
      lengthM,
      +(route
        ? new Set(ways.map(({ osmId }) => osmId)).size < route.wayCount
        : ownCells.some((cell) => unsearched.has(cell))),
      bounds.south,
      bounds.west,
      bounds.north,
      bounds.east,
      parts,
      ownCells,
      wayIds,
    ];
    return [facts];
  });
  await insertBlobs(sql, 'trail_lines', Int32Array, lineRows, (row) => row);
}
