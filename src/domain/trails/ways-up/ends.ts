import { degreeSize, distanceM, type LatLon } from '../../geo/geo';
import { eachPointNear, placeOf, type Network } from './network';
import { footOn } from './line';
import type { Seed } from './spread';

/** A path that comes this near has reached a peak. */
export const PEAK_REACH_M = 100;
// A long straight step may cross the top with both of its points well away.
const LOOK_AROUND_M = 300;
// Dearer than the worst path, so that a way stops short only where the paths do.
const PATHLESS_EFFORT = 25;

/** Where a way may end: at its point, or at `foot` on the step that leads on from it. */
export interface End extends Seed {
  foot: LatLon | null;
  shortM: number;
}

export function findEnds(network: Network, peak: LatLon): End[] {
  const ends: End[] = [];
  const size = degreeSize(peak.lat);
  eachPointNear(network, peak, LOOK_AROUND_M, (point, metres) => {
    if (metres <= PEAK_REACH_M) {
      ends.push({ point, cost: metres * PATHLESS_EFFORT, foot: null, shortM: metres });
    }
    const way = network.wayOf[point]!;
    const here = placeOf(network, point);
    for (const next of [point - 1, point + 1]) {
      if (network.wayOf[next] !== way) continue;
      const { share, offM, foot } = footOn(here, placeOf(network, next), peak, size);
      if (share === 0 || share === 1 || offM > PEAK_REACH_M) continue;
      const cost = distanceM(here, foot) * network.effort[way]! + offM * PATHLESS_EFFORT;
      ends.push({ point, cost, foot, shortM: offM });
    }
  });
  return ends.sort((a, b) => a.cost - b.cost);
}

export const endsUpTo = (network: Network, ends: End[], severity: number): End[] =>
  ends.filter(({ point }) => network.severity[network.wayOf[point]!]! <= severity);
