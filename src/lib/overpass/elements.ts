import { readElevationTag } from '@/domain/peaks/elevation';
import { degreeSize, RADIANS, type LatLon, type Points } from '@/domain/geo/geo';
import type { Place, PlaceKind } from '@/domain/places/places';
import type { WayTraits } from '@/domain/trails/traits';
import { cleanName, readNames, tagText, type Names, type Tags } from './tag-names';
import { readWayTraits } from './tag-traits';

export interface FoundPeak extends LatLon, Names {
  osmId: number;
  elevationM: number | null;
  prominenceM: number | null;
}

export interface FoundWay extends Names {
  osmId: number;
  /** Whether the wide search brings it too. */
  isNamedPath: boolean;
  points: Points;
  lengthM: number;
  traits: WayTraits;
}

/** A marked route. Those with neither name nor ref are left out. */
export interface FoundRoute {
  osmId: number;
  /** Its ref, where it has no name. */
  name: string;
  ref: string | null;
  otherNames: string[];
  /** All its ways, each once, also those beyond the box. */
  wayIds: number[];
}

export interface FoundPlace extends Place {
  otherNames: string[];
}

export type Element = Record<string, unknown>;

export const isObject = (value: unknown): value is Element =>
  typeof value === 'object' && value !== null;

const isId = (id: unknown): id is number => Number.isSafeInteger(id);
const isWithin = (degrees: unknown, limit: number): degrees is number =>
  typeof degrees === 'number' && degrees >= -limit && degrees <= limit;

const readMetres = (tag: unknown): number | null =>
  tag === undefined ? null : readElevationTag(tagText(tag));

export const readPoint = ({ lat, lon }: Element): LatLon | null =>
  isWithin(lat, 90) && isWithin(lon, 180) ? { lat, lon } : null;

export function readPeak({ id, lat, lon }: Element, tags: Tags): FoundPeak | null {
  if (tags.natural !== 'peak' && tags.natural !== 'volcano') return null;
  if (!isId(id) || !isWithin(lat, 90) || !isWithin(lon, 180)) return null;
  const { name, otherNames } = readNames(tags);
  return {
    osmId: id,
    lat,
    lon,
    name,
    otherNames,
    elevationM: readMetres(tags.ele),
    prominenceM: readMetres(tags.prominence),
  };
}

const SETTLEMENTS = new Set<unknown>(['city', 'town', 'village', 'hamlet']);

function placeKindOf(tags: Tags): PlaceKind | null {
  if (tags.tourism === 'alpine_hut' || tags.tourism === 'wilderness_hut') return 'hut';
  if (tags.highway === 'trailhead') return 'trailhead';
  if (tags.amenity === 'parking') return 'parking';
  if (tags.mountain_pass === 'yes') return 'pass';
  return SETTLEMENTS.has(tags.place) ? 'village' : null;
}

export function readPlace(element: Element, tags: Tags): FoundPlace | null {
  const { id, type, center } = element;
  const kind = placeKindOf(tags);
  const point = kind && readPoint(isObject(center) ? center : element);
  if (!point || !isId(id)) return null;
  const { name, otherNames } = readNames(tags);
  return {
    key: `place-${type === 'node' ? 'n' : 'w'}${id}`,
    kind,
    name,
    otherNames,
    lat: point.lat,
    lon: point.lon,
    elevationM: readMetres(tags.ele),
  };
}

export function readRoute({ id, members }: Element, tags: Tags): FoundRoute | null {
  const ref = cleanName(tagText(tags.ref)) || null;
  const { name: ownName, otherNames } = readNames(tags);
  const name = ownName ?? ref;
  if (!isId(id) || name === null || !Array.isArray(members)) return null;
  const wayIds = new Set<number>();
  for (const member of members as (Element | null)[]) {
    if (member?.type === 'way' && isId(member.ref)) wayIds.add(member.ref);
  }
  return { osmId: id, name, ref, otherNames, wayIds: [...wayIds] };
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
  if (!isId(id) || !Array.isArray(geometry) || geometry.length < 2) return null;
  const points = new Float64Array(geometry.length * 2);
  const lengthM = packPoints(geometry, points);
  if (Number.isNaN(lengthM)) return null;
  const { name, otherNames } = readNames(tags);
  return {
    osmId: id,
    name,
    otherNames,
    isNamedPath: tags.highway === 'path' && tags.name !== undefined,
    points,
    lengthM,
    traits: readWayTraits(tags),
  };
}
