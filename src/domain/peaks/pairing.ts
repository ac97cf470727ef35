import { boundsOf, boxAround, boxHolds, distanceM, type Box } from '../geo/geo';
import { cellAt, cellsNear } from '../geo/grid';
import { groupBy } from '../group-by';
import { keysOf, sharesName, tellingWords } from '../names/name-search';
import { foldName } from '../names/names';
import type { CachedPeak, Peak } from './peaks';

export const UNNAMED_PEAK = 'Unnamed peak';

/** The farthest that a node has been seen to move when it was made anew is 630 m. */
export const PAIRING_REACH_M = 1000;
const SAME_TOP_M = 100;
// Rock towers stand as little as a metre apart, but seldom have a height.
const SAME_SPOT_M = 10;
const SAME_POINT_M = 2;
const SAME_HEIGHT_M = 1;
const SHORTEST_TELLING_WORD = 5;

const sharesWord = (summit: Peak, peak: CachedPeak): boolean =>
  tellingWords(foldName(summit.name).split(' ')).some(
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
  const withoutTwin = new Set<Peak>();
  for (const summit of saved) {
    const twin = summit.osmId === null ? undefined : byId.get(Number(summit.osmId));
    if (twin) pairs.set(twin, summit);
    else if (boxHolds(reach, summit)) withoutTwin.add(summit);
  }
  if (withoutTwin.size === 0) return pairs;
  const unpaired = cached.filter((peak) => !pairs.has(peak));
  const byCell = groupBy(unpaired, (peak) => cellAt(peak.lat, peak.lon));
  const candidates: { summit: Peak; peak: CachedPeak; metres: number }[] = [];
  for (const summit of withoutTwin) {
    for (const cell of cellsNear(summit, PAIRING_REACH_M)) {
      for (const peak of byCell.get(cell) ?? []) {
        const metres = distanceM(summit, peak);
        if (metres > PAIRING_REACH_M || !isSameSummit(summit, peak, metres)) continue;
        candidates.push({ summit, peak, metres });
      }
    }
  }
  for (const { summit, peak } of candidates.sort((a, b) => a.metres - b.metres)) {
    if (!pairs.has(peak) && withoutTwin.delete(summit)) pairs.set(peak, summit);
  }
  return pairs;
}
