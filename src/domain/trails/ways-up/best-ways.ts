import type { LatLon } from '../../geo/geo';
import { SEVERITIES } from './effort';
import { endsUpTo, findEnds, type End } from './ends';
import { buildNetwork, type MappedGround, type Work } from './network';
import { spread, stopsBack } from './spread';
import { findStarts } from './starts';
import { outlineOf, type WayUpOutline } from './way-up';

/**
 * The best way up each peak that has one, from one search outward from all starts. `stranded` are
 * the peaks whose paths come to no start on this ground.
 */
export function* findBestWays<Top extends LatLon>(
  ground: MappedGround,
  peaks: Top[],
): Work<{ best: Map<Top, WayUpOutline>; stranded: Top[] }> {
  const network = yield* buildNetwork(ground.ways);
  const starts = [...(yield* findStarts(network, ground)).values()];
  const waiting = new Map<Top, End[]>();
  for (const peak of peaks) {
    const ends = findEnds(network, peak);
    for (const { point } of ends) network.isStop[point] = 1;
    if (ends.length > 0) waiting.set(peak, ends);
    yield;
  }
  const best = new Map<Top, WayUpOutline>();
  for (const severity of SEVERITIES) {
    if (waiting.size === 0 || (severity > 0 && !network.severity.includes(severity))) continue;
    const tree = yield* spread(network, starts, severity, () => true);
    const total = (end: End): number => tree.cost[end.point]! + end.cost;
    for (const [peak, ends] of waiting) {
      const [end] = endsUpTo(network, ends, severity)
        .filter((each) => total(each) < Infinity)
        .sort((a, b) => total(a) - total(b));
      if (!end) continue;
      best.set(
        peak,
        outlineOf(network, { stops: stopsBack(tree, end.point).reverse(), end, ends }),
      );
      waiting.delete(peak);
      yield;
    }
  }
  return { best, stranded: [...waiting.keys()] };
}
