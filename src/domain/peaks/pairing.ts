import { boundsOf, boxAround, boxHolds, distanceM, type Box } from '../geo/geo';
import { cellAt, cellsNear } from '../geo/grid';
import { groupBy } from '../group-by';
import { keysOf, sharesName, distinctiveWords } from '../names/name-search';
import { foldName } from '../names/names';
import { peakOfCached, UNNAMED_PEAK, type CachedPeak, type Peak } from './peaks';

/** The farthest that a node has been seen to move when it was made anew is 630 m. */
export const PAIRING_REACH_M = 1000;
const SAME_TOP_M = 100;
// Rock towers stand as little as a metre apart, but seldom have a height.
const SAME_SPOT_M = 10;
const SAME_POINT_M = 2;
const SAME_HEIGHT_M = 1;
const SHORTEST_TELLING_WORD = 5;

const sharesWord = (summit: Peak, peak: CachedPeak): boolean =>
  distinctiveWords(foldName(summit.name).split(' ')).some(
    (word) => word.length >= SHORTEST_TELLING_WORD && peak.letters.includes(word),
  );

/** The farther apart they are, the more they must agree. A wrong pair would call a peak climbed. */
function isSameSummit(summit: Peak, peak: CachedPeak, metres: number): boolean {
  const hasHeights = summit.elevationM !== null && peak.elevationM !== null;
  const sameHeight = hasHeights && Math.abs(summit.elevationM! - peak.elevationM!) <= SAME_HEIGHT_M;
  if (sameHeight && metres <= SAME_SPOT_M) return true;
  if (summit.name === UNNAMED_PEAK || peak.name === null) {
    return !hasHeights && metres <= SAME_POINT_M;
  }
  if (metres > SAME_TOP_M && !sameHeight) return false;
  if (sharesName(peak.letters, keysOf(summit).letters)) return true;
  return sameHeight && metres <= SAME_TOP_M && sharesWord(summit, peak);
}

function withinReachOf(peaks: CachedPeak[]): Box {
  const { south, west, north, east } = boundsOf(peaks);
  const poleward = north > -south ? north : south;
  return {
    south: boxAround({ lat: south, lon: west }, PAIRING_REACH_M).south,
    north: boxAround({ lat: north, lon: west }, PAIRING_REACH_M).north,
    west: boxAround({ lat: poleward, lon: west }, PAIRING_REACH_M).west,
    east: boxAround({ lat: poleward, lon: east }, PAIRING_REACH_M).east,
  };
}

/** The saved summit that stands for a cached peak: by id, or else by place, name and height. */
export function pairWithSaved(cached: CachedPeak[], saved: Peak[]): Map<CachedPeak, Peak> {
  const pairs = new Map<CachedPeak, Peak>();
  if (saved.length === 0 || cached.length === 0) return pairs;
  const byId = new Map(cached.map((peak) => [peak.osmId, peak]));
  const reach = withinReachOf(cached);
  const unpairedSummits = new Set<Peak>();
  for (const summit of saved) {
    const sameNode = summit.osmId === null ? undefined : byId.get(Number(summit.osmId));
    if (sameNode) pairs.set(sameNode, summit);
    else if (boxHolds(reach, summit)) unpairedSummits.add(summit);
  }
  if (unpairedSummits.size === 0) return pairs;
  const unpairedPeaks = cached.filter((peak) => !pairs.has(peak));
  const byCell = groupBy(unpairedPeaks, (peak) => cellAt(peak.lat, peak.lon));
  const candidates: { summit: Peak; peak: CachedPeak; metres: number }[] = [];
  for (const summit of unpairedSummits) {
    for (const cell of cellsNear(summit, PAIRING_REACH_M)) {
      for (const peak of byCell.get(cell) ?? []) {
        const metres = distanceM(summit, peak);
        if (metres > PAIRING_REACH_M || !isSameSummit(summit, peak, metres)) continue;
        candidates.push({ summit, peak, metres });
      }
    }
  }
  for (const { summit, peak } of candidates.sort((a, b) => a.metres - b.metres)) {
    if (!pairs.has(peak) && unpairedSummits.delete(summit)) pairs.set(peak, summit);
  }
  return pairs;
}

/**
 * Each cached peak as it is shown, in order. A pair shows the journal's name, height and place.
 * A saved id that `cached` lacks is taken to have left the cache, so pass the peaks around too.
 */
export function peaksWithSavedState(cached: CachedPeak[], saved: Peak[]): Peak[] {
  const pairs = pairWithSaved(cached, saved);
  return cached.map((peak) => pairs.get(peak) ?? peakOfCached(peak));
}

/** Everything to draw in a box, given its cached peaks: each saved summit once, and the rest. */
export function peaksInBox(box: Box, cached: CachedPeak[], saved: Peak[]): Peak[] {
  // A peak that moved in OpenStreetMap may lie in the box while its saved copy does not.
  const shown = peaksWithSavedState(cached, saved);
  const inBox = saved.filter((summit) => boxHolds(box, summit));
  return [...inBox, ...shown.filter((peak) => peak.summitId === null)];
}
