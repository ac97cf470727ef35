import { byHeight } from './elevation';
import type { LatLon } from '../geo/geo';

export const UNNAMED_PEAK = 'Unnamed peak';

export interface CachedPeak extends LatLon {
  osmId: number;
  name: string | null;
  elevationM: number | null;
  prominenceM: number | null;
  /** The `letters` key of all its names. */
  letters: string;
}

/** One marker: a cached peak, a saved summit, or the pair. */
export interface Peak extends LatLon {
  /** Stays the same when the peak is saved or unsaved; routes and selections use it. */
  key: string;
  summitId: string | null;
  osmId: string | null;
  name: string;
  elevationM: number | null;
  isFavourite: boolean;
  ascentCount: number;
  /** Where OpenStreetMap has it. The journal does not keep it. */
  prominenceM?: number;
}

const OSM_KEY = 'peak-';
export const osmIdInKey = (key: string): string | null =>
  key.startsWith(OSM_KEY) ? key.slice(OSM_KEY.length) : null;

export const keyOfSummit = (summitId: string, osmId: string | null): string =>
  osmId === null ? summitId : OSM_KEY + osmId;

export const peakOfCached = (peak: CachedPeak): Peak => ({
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

export type PeakState = 'other' | 'favourite' | 'climbed' | 'both';

export function stateOf({ isFavourite, ascentCount }: Peak): PeakState {
  if (ascentCount > 0) return isFavourite ? 'both' : 'climbed';
  return isFavourite ? 'favourite' : 'other';
}

export const isNamed = (peak: Peak): boolean => peak.name !== UNNAMED_PEAK;
const markerRank = (peak: Peak): number => (peak.summitId ? 2 : 0) + (isNamed(peak) ? 1 : 0);

/** Who keeps its marker and label in a crowd. The selection is drawn apart, above them all. */
export const byMarkerPriority = (a: Peak, b: Peak): number =>
  markerRank(b) - markerRank(a) || byHeight(a, b) || (a.key < b.key ? -1 : 1);
