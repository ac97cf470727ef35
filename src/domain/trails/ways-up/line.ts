import { boundsOf, clamp, degreeSize, type Box, type LatLon, type Points } from '../../geo/geo';

type DegreeSize = ReturnType<typeof degreeSize>;

const between = (from: LatLon, to: LatLon, share: number): LatLon => ({
  lat: from.lat + share * (to.lat - from.lat),
  lon: from.lon + share * (to.lon - from.lon),
});

export function boxAroundAll(places: LatLon[], reachM: number): Box {
  const { south, west, north, east } = boundsOf(places);
  const size = degreeSize(south);
  const [lat, lon] = [reachM / size.north, reachM / size.east];
  return { south: south - lat, west: west - lon, north: north + lat, east: east + lon };
}

/** The point of one step that is nearest to a place. */
export function footOn(
  from: LatLon,
  to: LatLon,
  place: LatLon,
  { east, north }: DegreeSize,
): { foot: LatLon; share: number; offM: number } {
  const x = (place.lon - from.lon) * east;
  const y = (place.lat - from.lat) * north;
  const dx = (to.lon - from.lon) * east;
  const dy = (to.lat - from.lat) * north;
  const share = clamp((x * dx + y * dy) / (dx * dx + dy * dy) || 0, 0, 1);
  return {
    foot: between(from, to, share),
    share,
    offM: Math.hypot(x - share * dx, y - share * dy),
  };
}

/** The length of a line between two of its points. */
export function metresAlong(
  points: Points,
  from: number,
  to: number,
  { east, north }: DegreeSize,
): number {
  let metres = 0;
  for (let i = 2 * Math.min(from, to), end = 2 * Math.max(from, to); i < end; i += 2) {
    const x = (points[i + 2]! - points[i]!) * east;
    const y = (points[i + 3]! - points[i + 1]!) * north;
    metres += Math.sqrt(x * x + y * y);
  }
  return metres;
}

/** A point of a line, and how far along the line it lies. */
export interface Milestone extends LatLon {
  atM: number;
}

export function measureLine(places: LatLon[]): Milestone[] {
  const { east, north } = degreeSize(places[places.length - 1]!.lat);
  let atM = 0;
  return places.map(({ lat, lon }, i) => {
    const last = places[Math.max(0, i - 1)]!;
    atM += Math.hypot((lon - last.lon) * east, (lat - last.lat) * north);
    return { lat, lon, atM };
  });
}

/** How far along a line a place is, and how far off it. */
export function locateOn(line: Milestone[], place: LatLon): { atM: number; offM: number } {
  const size = degreeSize(place.lat);
  let nearest = { atM: 0, offM: Infinity };
  for (let i = 1; i < line.length; i++) {
    const from = line[i - 1]!;
    const to = line[i]!;
    const { share, offM } = footOn(from, to, place, size);
    if (offM < nearest.offM) nearest = { atM: from.atM + share * (to.atM - from.atM), offM };
  }
  return nearest;
}

/** Both ends and a point every so often, counted from the far end, where ways up one peak coincide. */
export function sampleLine(line: Milestone[], everyM: number): Milestone[] {
  const samples: Milestone[] = [];
  let i = line.length - 1;
  for (let atM = line[i]!.atM; atM > 0; atM -= everyM) {
    while (line[i - 1]!.atM >= atM) i--;
    const [from, to] = [line[i - 1]!, line[i]!];
    samples.push({ ...between(from, to, (atM - from.atM) / (to.atM - from.atM)), atM });
  }
  return [line[0]!, ...samples.reverse()];
}
