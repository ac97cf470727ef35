import { readElevationTag } from '@/domain/peaks/elevation';
import { degreeSize, RADIANS, type LatLon, type Points } from '@/domain/geo/geo';
import type { Place, PlaceKind } from '@/domain/places/places';
import type { Obstacle } from '@/domain/trails/trails';
import type { WayTraits } from '@/domain/trails/traits';
import { cleanName, readNames, tagText, type Names, type Tags } from './tag-names';
import { readNodeTraits, readWayTraits } from './tag-traits';
import { isNo, isSet, deniesAccess, oneOf } from './tag-values';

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

/** One without a name still grades its ways. */
export interface GradedRoute extends Omit<FoundRoute, 'name'> {
  name: string | null;
  traits: WayTraits;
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
  const amenity = deniesAccess(tags.access) ? null : tags.amenity;
  if (amenity === 'parking') return 'parking';
  if (tags.mountain_pass === 'yes') return 'pass';
  if (SETTLEMENTS.has(tags.place)) return 'village';
  if (amenity === 'shelter' && tags.shelter_type !== 'public_transport') return 'shelter';
  if (amenity === 'drinking_water' && !isNo(tags.drinking_water)) return 'water';
  if (tags.natural === 'spring') return tags.drinking_water === 'yes' ? 'water' : 'spring';
  return tags.place === 'locality' ? 'locality' : null;
}

export function readPlace(element: Element, tags: Tags): FoundPlace | null {
  const { id, type, center } = element;
  const kind = placeKindOf(tags);
  const point = kind && readPoint(isObject(center) ? center : element);
  if (!point || !isId(id)) return null;
  const { name, otherNames } = readNames(tags);
  if (kind === 'locality' && name === null) return null;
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

export function readObstacle(element: Element, tags: Tags): Obstacle | null {
  if (!(tags.barrier || tags.ford || tags.ladder || tags.hazard || tags.highway)) return null;
  const point = readPoint(element);
  const traits = readNodeTraits(tags);
  return point && traits.flags !== 0 ? { ...point, ...traits } : null;
}

const NOT_IN_USE = ['proposed', 'planned', 'construction', 'abandoned', 'disused', 'removed'];
const isHiking = oneOf('hiking', 'foot');

const hasState = (tags: Tags, state: string): boolean =>
  [tags.state, tags.status].includes(state) ||
  isSet(tags[state]) ||
  isHiking(tags[`${state}:route`]);

export function readRoute({ id, members }: Element, tags: Tags): GradedRoute | null {
  const ref = cleanName(tagText(tags.ref)) || null;
  const { name: ownName, otherNames } = readNames(tags);
  const name = ownName ?? ref;
  if (!isId(id) || !Array.isArray(members)) return null;
  if (NOT_IN_USE.some((state) => hasState(tags, state))) return null;
  const wayIds = new Set<number>();
  for (const member of members as (Element | null)[]) {
    if (member?.type === 'way' && isId(member.ref)) wayIds.add(member.ref);
  }
  return { osmId: id, name, ref, otherNames, wayIds: [...wayIds], traits: readWayTraits(tags) };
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
