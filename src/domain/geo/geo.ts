export interface LatLon {
  lat: number;
  lon: number;
}

export interface Box {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** A line as lon, lat, lon, lat, … in degrees. */
export type Points = Float64Array;

export const RADIANS = Math.PI / 180;
const MEAN_RADIUS_M = 6_371_008.8;
export const EQUATOR_M = 40_075_016.686;
export const EQUATOR_DEGREE_M = EQUATOR_M / 360;
const ECCENTRICITY_SQUARED = 0.00669437999;

export const clamp = (value: number, min: number, max: number): number =>
  Math.min(max, Math.max(min, value));

export const wrapLon = (lon: number): number =>
  Math.abs(lon) <= 180 ? lon : ((((lon + 180) % 360) + 360) % 360) - 180;

/** One whole number for a position, to about a metre. Heights are stored under it. */
export const positionKey = ({ lat, lon }: LatLon): number =>
  Math.round((lat + 90) * 1e5) * 2 ** 26 + Math.round((lon + 180) * 1e5);

export function distanceM(from: LatLon, to: LatLon): number {
  const north = Math.sin(((to.lat - from.lat) * RADIANS) / 2);
  const east = Math.sin(((to.lon - from.lon) * RADIANS) / 2);
  const chord =
    north * north + Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS) * east * east;
  return 2 * MEAN_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(chord)));
}

/** Degrees clockwise from true north, from 0 up to 360. */
export function headingTo(from: LatLon, to: LatLon): number {
  const [fromLat, toLat] = [from.lat * RADIANS, to.lat * RADIANS];
  const turn = (to.lon - from.lon) * RADIANS;
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(turn);
  return (Math.atan2(Math.sin(turn) * Math.cos(toLat), north) / RADIANS + 360) % 360;
}

/** Metres in one degree east and one degree north, on the WGS84 ellipsoid. */
export function degreeSize(lat: number): { east: number; north: number } {
  const cos = Math.cos(lat * RADIANS);
  const stretch = 1 / (1 - ECCENTRICITY_SQUARED * (1 - cos * cos));
  const radius = EQUATOR_DEGREE_M * Math.sqrt(stretch);
  return { east: radius * cos, north: radius * stretch * (1 - ECCENTRICITY_SQUARED) };
}

export function boundsOf(places: Iterable<LatLon>): Box {
  const box = { south: Infinity, west: Infinity, north: -Infinity, east: -Infinity };
  for (const { lat, lon } of places) {
    box.south = Math.min(box.south, lat);
    box.north = Math.max(box.north, lat);
    box.west = Math.min(box.west, lon);
    box.east = Math.max(box.east, lon);
  }
  return box;
}

export function placesOf(points: Points): LatLon[] {
  return Array.from({ length: points.length / 2 }, (_, i) => ({
    lon: points[2 * i]!,
    lat: points[2 * i + 1]!,
  }));
}

export function boxAround({ lat, lon }: LatLon, reachM: number): Box {
  const { east, north } = degreeSize(lat);
  return {
    south: lat - reachM / north,
    north: lat + reachM / north,
    west: lon - reachM / east,
    east: lon + reachM / east,
  };
}

export function insetBox(box: Box, metres: number): Box {
  const { north, east } = boxAround({ lat: box.south, lon: box.west }, metres);
  const { south, west } = boxAround({ lat: box.north, lon: box.east }, metres);
  return { south: north, west: east, north: south, east: west };
}

export const boxHolds = (box: Box, { lat, lon }: LatLon): boolean =>
  lat >= box.south && lat <= box.north && lon >= box.west && lon <= box.east;
