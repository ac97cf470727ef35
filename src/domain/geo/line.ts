import { boundsOf, degreeSize, type Box, type LatLon, type Points } from './geo';

/** A point of a line, and how far along the line it lies. */
export interface Milestone extends LatLon {
  atM: number;
}

export function boxAroundAll(places: LatLon[], reachM: number): Box {
  const { south, west, north, east } = boundsOf(places);
  const size = degreeSize(south);
  const [lat, lon] = [reachM / size.north, reachM / size.east];
  return { south: south - lat, west: west - lon, north: north + lat, east: east + lon };
}

/** The length of a line between two of its points. */
export function metresAlong(points: Points, from: number, to: number): number {
  const { east, north } = degreeSize((points[2 * from + 1]! + points[2 * to + 1]!) / 2);
  let metres = 0;
  for (let i = 2 * Math.min(from, to), end = 2 * Math.max(from, to); i < end; i += 2) {
    const x = (points[i + 2]! - points[i]!) * east;
    const y = (points[i + 3]! - points[i + 1]!) * north;
    metres += Math.sqrt(x * x + y * y);
  }
  return metres;
}

export function measureLine(places: LatLon[]): Milestone[] {
  const { east, north } = degreeSize(places[places.length - 1]!.lat);
  let last = places[0]!;
  let atM = 0;
  return places.map((place) => {
    const x = (place.lon - last.lon) * east;
    const y = (place.lat - last.lat) * north;
    last = place;
    return { lat: place.lat, lon: place.lon, atM: (atM += Math.sqrt(x * x + y * y)) };
  });
}

/** The two neighbours between which a distance falls, and its share of the step between them. */
export function stepAt<T extends { atM: number }>(
  along: T[],
  atM: number,
): { from: T; to: T; share: number } {
  let low = 0;
  let high = along.length - 1;
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if (along[middle]!.atM > atM) high = middle;
    else low = middle;
  }
  const from = along[low]!;
  const to = along[high]!;
  return { from, to, share: Math.min(1, (atM - from.atM) / (to.atM - from.atM) || 0) };
}

export function pointAt(line: Milestone[], atM: number): Milestone {
  const { from, to, share } = stepAt(line, atM);
  return {
    lat: from.lat + share * (to.lat - from.lat),
    lon: from.lon + share * (to.lon - from.lon),
    atM,
  };
}

/** A point of a line, and how far it is from some place. */
export interface Passing {
  atM: number;
  offM: number;
}

const STEPS_PER_REACH = 10;

/** Points all along where a line is within reach of a place. The rest of it is skipped in strides. */
export function passingsNear(line: Milestone[], place: LatLon, reachM: number): Passing[] {
  const { east, north } = degreeSize(place.lat);
  const lengthM = line[line.length - 1]!.atM;
  const near: Passing[] = [];
  for (let atM = 0; ;) {
    const { lat, lon } = pointAt(line, atM);
    const offM = Math.hypot((lon - place.lon) * east, (lat - place.lat) * north);
    if (offM <= reachM) near.push({ atM, offM });
    if (atM >= lengthM) return near;
    atM = Math.min(lengthM, atM + Math.max(reachM / STEPS_PER_REACH, offM - reachM));
  }
}

export const nearestPassing = (passings: Passing[]): Passing | undefined =>
  passings.reduce((nearest, each) => (each.offM < nearest!.offM ? each : nearest), passings[0]);
