import { unsearchedCells, type SearchedArea } from '@/domain/geo/coverage';
import type { LatLon } from '@/domain/geo/geo';
import { cellsIn, cellsNear, rangeAround, withNeighbours } from '@/domain/geo/grid';
import { boxAroundAll } from '@/domain/geo/line';
import { buildNetwork, type MappedPaths, type Network } from '@/domain/walks/network';
import { findStarts, type Starts } from '@/domain/walks/starts';
import { hasRoadOrCarPark, readPaths } from '../area-cache/read-paths';

/** How far around a peak the cache is read, one after another while a better start may lie beyond. */
export const REACHES_M = [1000, 3000, 8000, 14_000, 24_000];
export const FARTHEST_REACH_M = Math.max(...REACHES_M);

// Boxes that would cover the whole this many times over leave little of it out.
const OVERLAP = 10;

/** Those of some cells in which the cache holds every path. */
export function cellsWithAllPaths(cells: number[], areas: SearchedArea[]): number[] {
  const wanted = new Set(cells);
  for (const cell of unsearchedCells([...wanted], areas, 'close')) wanted.delete(cell);
  return [...wanted];
}

/** The cells within reach of some peaks, some of them perhaps twice. */
export function cellsAround(peaks: LatLon[], reachM: number): number[] {
  const inOneBox = cellsIn(rangeAround(boxAroundAll(peaks, reachM)));
  if (peaks.length * cellsNear(peaks[0]!, reachM).length > OVERLAP * inOneBox.length)
    return inOneBox;
  return peaks.flatMap((peak) => cellsNear(peak, reachM));
}

export interface NearbyNetwork {
  network: Network;
  starts: Starts;
  exits: MappedPaths['exits'];
}

/** The one reading of the network that a card and the list share. Null where it has no start. */
export async function readNearbyNetwork(
  peaks: LatLon[],
  reachM: number,
  areas: SearchedArea[],
): Promise<NearbyNetwork | null> {
  const cells = cellsWithAllPaths(cellsAround(peaks, reachM), areas);
  if (!(await hasRoadOrCarPark(withNeighbours(cells)))) return null;
  const paths = await readPaths(cells, areas);
  if (reachM === FARTHEST_REACH_M) paths.exits.unread = [];
  const network = await buildNetwork(paths.ways, paths.obstacles);
  return { network, starts: await findStarts(network, paths), exits: paths.exits };
}
