import { byHeight } from './elevation';
import { boxHolds, distanceM, type Box, type LatLon } from '../geo/geo';
import { cellAt, cellsNear } from '../geo/grid';
import { groupBy } from '../group-by';
import { keysOf, sharesName } from '../names/name-search';
import type { SavedSummit, Summit } from '../journal/records';

const UNNAMED_PEAK = 'Unnamed peak';
const SAME_PEAK_M = 100;

export interface CachedPeak extends LatLon {
  osmId: number;
  name: string | null;
  elevationM: number | null;
  /** The `letters` key of all its names. */
  letters: string;
}

/** One marker: a cached peak, a saved summit, or the pair. */
export interface Peak extends Pick<Summit, 'name' | 'elevationM' | 'lat' | 'lon' | 'osmId'> {
  /** Stays the same when the peak is saved or unsaved; routes and selections use it. */
  key: string;
  summitId: string | null;
  isFavourite: boolean;
  ascentCount: number;
}

const OSM_KEY = 'peak-';
export const osmIdInKey = (key: string): string | null =>
  key.startsWith(OSM_KEY) ? key.slice(OSM_KEY.length) : null;

export const peakOfSummit = (summit: SavedSummit): Peak => ({
  key: summit.osmId === null ? summit.id : OSM_KEY + summit.osmId,
  summitId: summit.id,
  osmId: summit.osmId,
  name: summit.name,
  elevationM: summit.elevationM,
  lat: summit.lat,
  lon: summit.lon,
  isFavourite: summit.isFavourite === 1,
  ascentCount: summit.ascentCount,
});

const peakOfCached = (peak: CachedPeak): Peak => ({
  key: OSM_KEY + peak.osmId,
  summitId: null,
  osmId: String(peak.osmId),
  name: peak.name ?? UNNAMED_PEAK,
  elevationM: peak.elevationM,
  lat: peak.lat,
  lon: peak.lon,
  isFavourite: false,
  ascentCount: 0,
});

export const unsaved = (peak: Peak): Peak => ({
  ...peak,
  summitId: null,
  isFavourite: false,
  ascentCount: 0,
});

function nearestNamesake(summit: Peak, byCell: Map<number, CachedPeak[]>): CachedPeak | undefined {
  let nearest: CachedPeak | undefined;
  let nearestM = SAME_PEAK_M;
  for (const cell of cellsNear(summit, SAME_PEAK_M)) {
    for (const peak of byCell.get(cell) ?? []) {
      const metres = distanceM(summit, peak);
      if (metres > nearestM || !sharesName(peak.letters, keysOf(summit))) continue;
      nearest = peak;
      nearestM = metres;
    }
  }
  return nearest;
}

/** The saved summit that stands for a cached peak: same id, or else within 100 m and a shared name. */
function pairWithSaved(cached: CachedPeak[], saved: Peak[]): Map<CachedPeak, Peak> {
  const pairs = new Map<CachedPeak, Peak>();
  if (saved.length === 0) return pairs;
  const byId = new Map(cached.map((peak) => [peak.osmId, peak]));
  const withoutTwin: Peak[] = [];
  for (const summit of saved) {
    const twin = summit.osmId === null ? undefined : byId.get(Number(summit.osmId));
    if (twin) pairs.set(twin, summit);
    else withoutTwin.push(summit);
  }
  if (withoutTwin.length === 0) return pairs;
  const unpaired = cached.filter((peak) => !pairs.has(peak));
  const byCell = groupBy(unpaired, (peak) => cellAt(peak.lat, peak.lon));
  for (const summit of withoutTwin) {
    const twin = nearestNamesake(summit, byCell);
    if (twin && !pairs.has(twin)) pairs.set(twin, summit);
  }
  return pairs;
}

/** Each cached peak as it is shown, in order. A pair shows the journal's name, height and place. */
export function showCached(cached: CachedPeak[], saved: Peak[]): Peak[] {
  const pairs = pairWithSaved(cached, saved);
  return cached.map((peak) => pairs.get(peak) ?? peakOfCached(peak));
}

/** Everything to draw in a box, given its cached peaks: each saved summit once, and the rest. */
export function peaksInBox(box: Box, cached: CachedPeak[], saved: Peak[]): Peak[] {
  const inBox = saved.filter((summit) => boxHolds(box, summit));
  const ids = new Set(saved.length > inBox.length ? cached.map((peak) => peak.osmId) : []);
  // A peak that moved in OpenStreetMap may lie in the box while its saved copy does not.
  const moved = saved.filter((summit) => ids.has(Number(summit.osmId)) && !boxHolds(box, summit));
  const shown = showCached(cached, [...inBox, ...moved]);
  return [...inBox, ...shown.filter((peak) => peak.summitId === null)];
}

export type PeakState = 'other' | 'favourite' | 'climbed' | 'both';

export function stateOf({ isFavourite, ascentCount }: Peak): PeakState {
  if (ascentCount > 0) return isFavourite ? 'both' : 'climbed';
  return isFavourite ? 'favourite' : 'other';
}

export const isNamed = (peak: Peak): boolean => peak.name !== UNNAMED_PEAK;
const standing = (peak: Peak): number => (peak.summitId ? 2 : 0) + (isNamed(peak) ? 1 : 0);

/** Who keeps its marker and label in a crowd. The selection is drawn apart, above them all. */
export const byMarkerPriority = (a: Peak, b: Peak): number =>
  standing(b) - standing(a) || byHeight(a, b) || (a.key < b.key ? -1 : 1);
