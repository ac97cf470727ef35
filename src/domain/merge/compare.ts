import { isSearchedBy, type SearchedArea } from '../geo/coverage';
import { insetBox, type Box, type Points } from '../geo/geo';
import { boxOf, cellsOf, cutAtCells, holdsCell, withNeighbours } from '../geo/grid';
import { mapInSlices } from '../slices';
import { pointKey } from '../trails/join';
import { withRouteGrade } from '../trails/route-grade';
import type { StoredWay } from '../trails/trails';
import { USE } from '../trails/traits';
import { areAlike, MOVED_M, pointKeysOf, touchesBox } from './steps';

/** A wide reply says nothing of routes, so its way takes those, and their grades, from a close one. */
export function withRoutesOf(
  wide: StoredWay,
  { osmId, routeIds, traits, isClose }: StoredWay,
): StoredWay {
  const graded =
    traits.flags & USE.gradedByRoute ? withRouteGrade(wide.traits, traits) : wide.traits;
  return { ...wide, osmId, routeIds, isClose, traits: graded };
}

function areSame(a: StoredWay, b: StoredWay): boolean {
  if (a.isClose !== b.isClose) return a.isClose ? areSame(b, a) : areSame(withRoutesOf(a, b), b);
  if (a.points.length !== b.points.length || a.routeIds.length !== b.routeIds.length) return false;
  for (let i = 0; i < a.points.length; i++) if (a.points[i] !== b.points[i]) return false;
  return areAlike(a, b) && a.routeIds.every((id) => b.routeIds.includes(id));
}

function liesWithin({ south, west, north, east }: Box, points: Points): boolean {
  for (let i = 0; i < points.length; i += 2) {
    const lon = points[i]!;
    const lat = points[i + 1]!;
    if (lat < south || lat > north || lon < west || lon > east) return false;
  }
  return true;
}

function hasPointAmong(keys: Set<number>, points: Points): boolean {
  for (let at = 0; at < points.length; at += 2) if (keys.has(pointKey(points, at))) return true;
  return false;
}

export const cellsOfWay = ({ points }: StoredWay): number[] => cellsOf(cutAtCells(points));

/** `old` and `fresh` are the stored and the brought ways that must be merged step by step. */
type Comparison = Record<'untouched' | 'removed' | 'added' | 'old' | 'fresh', StoredWay[]>;

/** Settles the ways that can stay, go or come whole, which are nearly all. */
export async function compareWays(
  area: SearchedArea,
  earlier: SearchedArea[],
  stored: StoredWay[],
  brought: StoredWay[],
): Promise<Comparison> {
  const ways: Comparison = { untouched: [], removed: [], added: [], old: [], fresh: [] };
  if (stored.length === 0) return { ...ways, added: brought };
  const box = boxOf(area);
  const inner = insetBox(box, MOVED_M);
  const isWide = area.kind === 'wide';
  const byOsmId = new Map(brought.map((way) => [way.osmId, way]));
  const changed = new Set(brought);
  await mapInSlices(stored, (way) => {
    const renewed = byOsmId.get(way.osmId);
    if (renewed && areSame(way, renewed) && changed.delete(renewed)) {
      ways.untouched.push(way);
      if (way.isClose || isWide) return;
      // The same line, which now has its routes.
      ways.removed.push(way);
      ways.added.push(renewed);
    } else if (isWide && !way.isNamedPath && !renewed) ways.untouched.push(way);
    else if (!(isWide && way.isClose) && liesWithin(inner, way.points)) ways.removed.push(way);
    else (renewed || touchesBox(way, box) ? ways.old : ways.untouched).push(way);
  });

  const isSearched = isSearchedBy(earlier, 'wide');
  const isClose = isSearchedBy(earlier, 'close');
  const nearOld = new Set(
    withNeighbours([...new Set((await mapInSlices(ways.old, cellsOfWay)).flat())]),
  );
  const isContested = (cell: number): boolean =>
    nearOld.has(cell) || (holdsCell(area, cell) ? isWide && isClose(cell) : isSearched(cell));
  const hasCloseWays = isWide && stored.some((way) => way.isClose);
  await mapInSlices([...changed], (way) => {
    const isClear = !hasCloseWays && liesWithin(inner, way.points);
    (isClear || !cellsOfWay(way).some(isContested) ? ways.added : ways.fresh).push(way);
  });

  if (hasCloseWays && ways.fresh.length > 0) {
    // An unnamed path may have been merged into a named one.
    const keys = await pointKeysOf(ways.fresh);
    await mapInSlices(ways.untouched, (way) => {
      if (!way.isNamedPath && hasPointAmong(keys, way.points)) ways.old.push(way);
    });
  }
  return ways;
}
