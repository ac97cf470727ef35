import { byHeight } from './elevation';
import { boxHolds, type Box, type LatLon } from '../geo/geo';
import { pairWithSaved, UNNAMED_PEAK } from './pairing';
import type { SavedSummit, Summit } from '../journal/records';

export interface CachedPeak extends LatLon {
  osmId: number;
  name: string | null;
  elevationM: number | null;
  prominenceM: number | null;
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
  /** Where OpenStreetMap has it. The journal does not keep it. */
  prominenceM?: number;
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
  prominenceM: peak.prominenceM ?? undefined,
});

export const unsaved = (peak: Peak): Peak => ({
  ...peak,
  summitId: null,
  isFavourite: false,
  ascentCount: 0,
});

/**
 * Each cached peak as it is shown, in order. A pair shows the journal's name, height and place.
 * A saved id that `cached` lacks is taken to have left the cache, so pass the peaks around too.
 */
export function showCached(cached: CachedPeak[], saved: Peak[]): Peak[] {
  const pairs = pairWithSaved(cached, saved);
  return cached.map((peak) => pairs.get(peak) ?? peakOfCached(peak));
}

/** Everything to draw in a box, given its cached peaks: each saved summit once, and the rest. */
export function peaksInBox(box: Box, cached: CachedPeak[], saved: Peak[]): Peak[] {
  // A peak that moved in OpenStreetMap may lie in the box while its saved copy does not.
  const shown = showCached(cached, saved);
  const inBox = saved.filter((summit) => boxHolds(box, summit));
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
