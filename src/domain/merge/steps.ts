import { boundsOf, boxAround, boxHolds, placesOf, type Box, type LatLon } from '../geo/geo';
import { NearestPoint } from '../geo/nearest';
import { mapInSlices } from '../slices';
import { pointKey } from '../trails/join';
import { lengthOfLine } from '../trails/stretch';
import type { StoredWay } from '../trails/trails';

/** How far a path may have been moved, and still be taken for the same one. */
export const MOVED_M = 30;

export interface Point extends LatLon {
  key: number;
}

/** From one point of a way to the next. */
export interface Step {
  way: StoredWay;
  from: Point;
  to: Point;
  isInside: boolean;
  isKept: boolean;
}

export async function pointKeysOf(ways: StoredWay[]): Promise<Set<number>> {
  const keys = new Set<number>();
  await mapInSlices(ways, ({ points }) => {
    for (let at = 0; at < points.length; at += 2) keys.add(pointKey(points, at));
  });
  return keys;
}

const sideOf = ({ south, north, west, east }: Box, { lat, lon }: LatLon): number =>
  3 * (+(lat > north) - +(lat < south)) + +(lon > east) - +(lon < west);

/** Rounded as OpenStreetMap's points are, so that a way and its reverse cross at the same point. */
function crossingsOf(from: LatLon, to: LatLon, box: Box): LatLon[] {
  // Nearly every step is on one side of all four edges.
  if (sideOf(box, from) === sideOf(box, to)) return [];
  const [north, east] = [to.lat - from.lat, to.lon - from.lon];
  const round = (degrees: number): number => Math.round(degrees * 1e7) / 1e7;
  return [box.south, box.north, box.west, box.east]
    .map((edge, i) => (i < 2 ? (edge - from.lat) / north : (edge - from.lon) / east))
    .filter((share) => share > 0 && share < 1)
    .sort((a, b) => a - b)
    .map((share) => ({ lat: round(from.lat + share * north), lon: round(from.lon + share * east) }))
    .filter((point) => boxHolds(box, point));
}

export const touchesBox = ({ points }: StoredWay, box: Box): boolean =>
  placesOf(points).some(
    (to, i, all) => boxHolds(box, to) || crossingsOf(all[i - 1] ?? to, to, box).length > 0,
  );

function splitWhere(steps: Step[], breaks: (last: Step, next: Step) => boolean): Step[][] {
  const runs: Step[][] = [];
  steps.forEach((step, i) => {
    if (i === 0 || breaks(steps[i - 1]!, step)) runs.push([]);
    runs.at(-1)!.push(step);
  });
  return runs;
}

/** A way cut at the edge of a box, which counts as inside. */
export function cutAtBox(way: StoredWay, box: Box): Step[][] {
  const points = placesOf(way.points)
    .flatMap((place, i, all) =>
      i === 0 ? place : [...crossingsOf(all[i - 1]!, place, box), place],
    )
    .map((place) => ({ lat: place.lat, lon: place.lon, key: pointKey([place.lon, place.lat], 0) }));
  const steps = points.slice(1).map((to, i) => {
    const from = points[i]!;
    return { way, from, to, isInside: boxHolds(box, from) && boxHolds(box, to), isKept: false };
  });
  return splitWhere(steps, (last, next) => last.isInside !== next.isInside);
}

export const keep = (steps: Step[]): void => steps.forEach((step) => (step.isKept = true));

export const pointsOf = (run: Step[]): Point[] => [run[0]!.from, ...run.map((step) => step.to)];

export function wayOf(run: Step[]): StoredWay {
  const line = pointsOf(run).map(({ lon, lat }) => [lon, lat]);
  return { ...run[0]!.way, points: Float64Array.from(line.flat()), lengthM: lengthOfLine(line) };
}

/** What is kept of a way, which is the way itself if nothing of it has changed. */
export function keptParts(way: StoredWay, steps: Step[]): StoredWay[] {
  if (steps.every((step) => step.isKept && step.way === way)) return [way];
  const kept = steps.filter(({ isKept, from, to }) => isKept && from.key !== to.key);
  return splitWhere(kept, (a, b) => a.to.key !== b.from.key || !areAlike(a.way, b.way)).map(wayOf);
}

/** In name and traits. */
export const areAlike = (a: StoredWay, b: StoredWay): boolean =>
  a.name === b.name &&
  a.isNamedPath === b.isNamedPath &&
  a.otherNames.join() === b.otherNames.join() &&
  (['kind', 'grade', 'flags', 'notes'] as const).every((it) => a.traits[it] === b.traits[it]);

const TILES_PER_DEGREE = 400;

function tilesOf({ south, west, north, east }: Box): number[] {
  const tiles: number[] = [];
  for (let y = Math.floor(south * TILES_PER_DEGREE); y <= north * TILES_PER_DEGREE; y++) {
    for (let x = Math.floor(west * TILES_PER_DEGREE); x <= east * TILES_PER_DEGREE; x++) {
      tiles.push(y * 360 * TILES_PER_DEGREE + x);
    }
  }
  return tiles;
}

/** Gives a way to ask for the steps that may come within `MOVED_M` of a place. */
export async function indexSteps(steps: Step[]): Promise<(place: LatLon) => Step[]> {
  const byTile = new Map<number, Step[]>();
  await mapInSlices(steps, (step) => {
    const box = boundsOf([step.from, step.to]);
    // A step of more than a degree is a mapping mistake, and would fill millions of tiles.
    if (box.north - box.south + box.east - box.west > 1) return;
    for (const tile of tilesOf(box)) if (!byTile.get(tile)?.push(step)) byTile.set(tile, [step]);
  });
  return (place) => tilesOf(boxAround(place, MOVED_M)).flatMap((tile) => byTile.get(tile) ?? []);
}

export function nearestStep(place: LatLon, steps: Step[]): { step: Step; foot: LatLon } | null {
  const nearest = new NearestPoint(place);
  const step = steps
    .filter(({ from, to }) => nearest.tryLine([from.lon, from.lat, to.lon, to.lat]))
    .pop();
  const { place: foot, metres } = nearest.found();
  return step && metres <= MOVED_M ? { step, foot } : null;
}
