import { distanceM } from '../geo/geo';
import { mapInSlices } from '../slices';
import { indexSteps, nearestStep, pointsOf, type Step } from './steps';

export const lineKeyOf = ({ from, to }: Step): string => [from.key, to.key].sort().join();

/**
 * For each step, the step of the other date that stands for the same piece of path, if any does:
 * it is the same line, or runs beside it, or is on a way that the step's detour leaves and rejoins.
 */
export async function findCounterparts(runs: Step[][], others: Step[]): Promise<Map<Step, Step>> {
  const found = new Map<Step, Step>();
  if (others.length === 0 || runs.length === 0) return found;
  const ownLines = new Set(await mapInSlices(runs.flat(), lineKeyOf));
  const byLine = new Map(await mapInSlices(others, (step) => [lineKeyOf(step), step] as const));
  const movedNear = await indexSteps(
    [...byLine].flatMap(([key, step]) => (ownLines.has(key) ? [] : step)),
  );
  for (const run of runs) {
    const points = pointsOf(run);
    const near = await mapInSlices(points, (point) => nearestStep(point, movedNear(point)));
    const reached = near.flatMap((it, at) => (it ? { ...it, at } : []));
    await mapInSlices(reached.slice(1), (end, i) => {
      const start = reached[i]!;
      const [from, to] = [points[start.at]!, points[end.at]!];
      // Where a path forks off or goes on alone, the nearest point of the other hardly moves.
      if (distanceM(start.foot, end.foot) <= distanceM(from, to) / 2) return;
      const middle = { lat: (from.lat + to.lat) / 2, lon: (from.lon + to.lon) / 2 };
      const beside = end.at === start.at + 1 ? nearestStep(middle, movedNear(middle)) : null;
      const other = beside ?? (start.step.way === end.step.way ? end : null);
      if (other) run.slice(start.at, end.at).forEach((step) => found.set(step, other.step));
    });
    for (const step of run) {
      const same = byLine.get(lineKeyOf(step));
      if (same) found.set(step, same);
    }
  }
  return found;
}
