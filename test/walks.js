// Small made-up mountains, in metres east and north of one peak, stored through the real decoder.
import { degreeSize } from '@/domain/geo/geo';
import { range, searchClose } from './cache';
import { junction, node, place, way } from './osm';

// South and west, where rounding toward zero goes the other way.
const ORIGIN = { lat: -33.01, lon: -70.01 };
const { east, north } = degreeSize(ORIGIN.lat);
const toSeven = (degrees) => Number(degrees.toFixed(7));

export const at = (x, y = 0) => ({
  lat: toSeven(ORIGIN.lat + y / north),
  lon: toSeven(ORIGIN.lon + x / east),
});
export const peakAt = (x, y, key = 'peak-1') => ({
  kind: 'peak',
  key,
  name: 'Cerro',
  elevationM: null,
  ...at(x, y),
});
export const PEAK = peakAt(0, 0);
export const AROUND = range(-33.3, -70.4, -32.7, -69.6);

const GRADES = [
  'hiking',
  'mountain_hiking',
  'demanding_mountain_hiking',
  'alpine_hiking',
  'demanding_alpine_hiking',
  'difficult_alpine_hiking',
];
export const T = (grade) => ({ sac_scale: GRADES[grade - 1] });

let lastId = 100;
const pair = ([x, y]) => Object.values(at(x, y));

/** Its corners are written "0,0 3000,0". */
export const path = (corners, tags = T(2)) =>
  way(
    ++lastId,
    null,
    corners.split(' ').map((corner) => pair(corner.split(',').map(Number))),
    tags,
  );
export const roadside = (x, y) => junction(++lastId, ...pair([x, y]));
export const spot = (x, y, tags) => place(++lastId, ...pair([x, y]), tags);

export const storeMountain = (elements, cells = AROUND) =>
  searchClose([node(1, PEAK.lat, PEAK.lon, { name: PEAK.name }), ...elements], cells);
