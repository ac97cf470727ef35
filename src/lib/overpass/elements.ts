import { readElevationTag } from '@/domain/peaks/elevation';
import { degreeSize, RADIANS, type LatLon, type Points } from '@/domain/geo/geo';
import { readWayTraits, type WayTraits } from '@/domain/trails/traits';
import { otherNames, shownName, type Tags } from './tag-names';

export interface FoundPeak extends LatLon {
  osmId: number;
  name: string | null;
  otherNames: string[];
  elevationM: number | null;
}

export interface FoundWay {
  osmId: number;
  name: string;
  otherNames: string[];
  points: Points;
  lengthM: number;
  traits: WayTraits;
}

export type Element = Record<string, unknown>;

export const isObject = (value: unknown): value is Element =>
  typeof value === 'object' && value !== null;

const isId = (id: unknown): id is number => Number.isSafeInteger(id);
const isWithin = (degrees: unknown, limit: number): degrees is number =>
  typeof degrees === 'number' && degrees >= -limit && degrees <= limit;

export function readPeak({ id, lat, lon }: Element, tags: Tags): FoundPeak | null {
  if (tags.natural !== 'peak' && tags.natural !== 'volcano') return null;
  if (!isId(id) || !isWithin(lat, 90) || !isWithin(lon, 180)) return null;
  const name = shownName(tags);
  const { ele } = tags;
  return {
    osmId: id,
    lat,
    lon,
    name,
    otherNames: otherNames(tags, name),
    elevationM:
      typeof ele === 'string' || typeof ele === 'number' ? readElevationTag(String(ele)) : null,
  };
}

const { sqrt } = Math;

/**
 * Checks, packs and measures a way's points in one pass, which is most of a reply's cost.
 * Gives the length in metres, or NaN if a point is malformed.
 */
function packPoints(geometry: unknown[], into: Points): number {
  const first = geometry[0] as Partial<LatLon> | null;
  let lastLat = first?.lat;
  let lastLon = first?.lon;
  if (!isWithin(lastLat, 90) || !isWithin(lastLon, 180)) return NaN;
  const { east, north } = degreeSize(lastLat);
  // A degree east narrows toward the pole, near enough linearly over one way.
  const narrowing = (-east * Math.tan(lastLat * RADIANS) * RADIANS) / north;
  const eastAtEquator = east / north - narrowing * lastLat;
  let degrees = 0;
  let at = 0;
  for (let i = 0, count = geometry.length; i < count; i++) {
    const point = geometry[i] as Partial<LatLon> | null;
    if (!point) return NaN;
    const lat = point.lat;
    const lon = point.lon;
    if (typeof lat !== 'number' || lat > 90 || lat < -90) return NaN;
    if (typeof lon !== 'number' || lon > 180 || lon < -180) return NaN;
    into[at++] = lon;
    into[at++] = lat;
    const dx = (lon - lastLon) * (eastAtEquator + narrowing * lat);
    const dy = lat - lastLat;
    degrees += sqrt(dx * dx + dy * dy);
    lastLat = lat;
    lastLon = lon;
  }
  return degrees * north;
}

export function readWay({ id, geometry }: Element, tags: Tags): FoundWay | null {
  const name = shownName(tags);
  if (!isId(id) || name === null || !Array.isArray(geometry) || geometry.length < 2) return null;
  const points = new Float64Array(geometry.length * 2);
  const lengthM = packPoints(geometry, points);
  if (Number.isNaN(lengthM)) return null;
  return {
    osmId: id,
    name,
    otherNames: otherNames(tags, name),
    points,
    lengthM,
    traits: readWayTraits(tags),
  };
}
