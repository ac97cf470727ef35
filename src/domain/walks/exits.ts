import type { LatLon } from '../geo/geo';
import { cellAt } from '../geo/grid';
import { mapInSlices } from '../slices';
import type { MappedWay } from './effort';
import type { MappedPaths } from './network';

export type CellState = 'read' | keyof MappedPaths['exits'];

/** The first point of each stretch that ways have outside the cells that were read. */
export async function findExits(
  ways: MappedWay[],
  stateOf: (cell: number) => CellState,
): Promise<MappedPaths['exits']> {
  const found: Record<CellState, LatLon[]> = { read: [], unread: [], unsearched: [] };
  await mapInSlices(ways, ({ points }) => {
    let cell = cellAt(points[1]!, points[0]!);
    for (let i = 2; i < points.length; i += 2) {
      const before = cell;
      cell = cellAt(points[i + 1]!, points[i]!);
      if (cell === before || stateOf(cell) === stateOf(before)) continue;
      found[stateOf(before)].push({ lat: points[i - 1]!, lon: points[i - 2]! });
      found[stateOf(cell)].push({ lat: points[i + 1]!, lon: points[i]! });
    }
  });
  return found;
}
