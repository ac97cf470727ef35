import { cellsWithoutObstacles, type SearchedArea } from '@/domain/geo/coverage';
import { cellAt, cellsNear, withNeighbours } from '@/domain/geo/grid';
import { pointAt } from '@/domain/geo/line';
import { LANDMARK_REACH_M, nameWalks } from '@/domain/walks/landmarks';
import type { Route } from '@/domain/walks/route';
import type { Walk } from '@/domain/walks/walk';
import { readNames } from '../area-cache/read-paths';
import { readPeaksInCells } from '../area-cache/read-peaks';

const CELL_SAMPLE_M = 200;

function cellsOfWalk({ line, lengthM }: Walk): number[] {
  const cells = new Set<number>();
  for (let atM = 0; atM < lengthM + CELL_SAMPLE_M; atM += CELL_SAMPLE_M) {
    const { lat, lon } = pointAt(line, atM);
    cells.add(cellAt(lat, lon));
  }
  return [...cells];
}

/** Marks those that cross cells whose gates and fords are not known. */
export function markUnchecked(walks: Walk[], areas: SearchedArea[]): Walk[] {
  const cells = walks.map(cellsOfWalk);
  const unchecked = new Set(cellsWithoutObstacles([...new Set(cells.flat())], areas));
  return walks.map((walk, i) => ({
    ...walk,
    isUnchecked: cells[i]!.some((cell) => unchecked.has(cell)),
  }));
}

/** Routes as a card tells them, with the names of what they start from, follow and pass. */
export async function describeRoutes(routes: Route[], areas: SearchedArea[]): Promise<Walk[]> {
  if (routes.length === 0) return [];
  const near = withNeighbours(routes.flatMap(({ walk }) => cellsOfWalk(walk)));
  const ends = routes.flatMap(({ walk: { line, subject, startKind } }) => [
    ...(startKind === 'here' ? [] : [line[0]!]),
    ...(subject.kind === 'trail' ? [line[line.length - 1]!] : []),
  ]);
  const far = ends.flatMap((end) => cellsNear(end, LANDMARK_REACH_M));
  const routeIds = new Set(routes.flatMap(({ ways }) => ways.flatMap((way) => way.routeIds)));
  const names = await readNames(near, far, [...routeIds]);
  return markUnchecked(nameWalks(routes, { ...names, peaks: await readPeaksInCells(near) }), areas);
}
