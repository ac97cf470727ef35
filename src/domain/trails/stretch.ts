import type { FeatureCollection } from 'geojson';
import { degreeSize, type LatLon, type Points } from '../geo/geo';
import { NearestPoint } from '../geo/nearest';
import { pointKey } from './join';
import { LineDrawing, styleOf } from './lines';
import type { WayTraits } from './traits';
import type { CachedWay } from './trails';

/** A path from one junction, dead end or change of traits to the next. */
export interface Stretch {
  key: string;
  name: string | null;
  traits: WayTraits;
  lengthM: number;
  points: Points;
  style: number;
}

/** Where ways have their points: each visit is a way and an index into its points. */
type Visits = Map<number, { way: CachedWay; at: number }[]>;

function visitsOf(ways: CachedWay[], junctions: Points): Visits {
  const visits: Visits = new Map();
  for (const way of ways) {
    for (let at = 0, { points } = way; at < points.length; at += 2) {
      const key = pointKey(points, at);
      if (!visits.get(key)?.push({ way, at })) visits.set(key, [{ way, at }]);
    }
  }
  // The road is not among the ways, but it ends a stretch all the same.
  for (let at = 0; at < junctions.length; at += 2) visits.set(pointKey(junctions, at), []);
  return visits;
}

const isEnd = ({ points }: CachedWay, at: number): boolean => at === 0 || at === points.length - 2;

const isAlike = (a: CachedWay, b: CachedWay): boolean =>
  JSON.stringify([a.name, a.traits, a.routeIds]) === JSON.stringify([b.name, b.traits, b.routeIds]);

/** The points from a way's point onward, also into a way that only continues it. */
function follow(
  way: CachedWay,
  at: number,
  step: number,
  visits: Visits,
  taken: Set<CachedWay>,
): number[][] {
  const line: number[][] = [];
  for (;;) {
    line.push([way.points[at]!, way.points[at + 1]!]);
    const here = visits.get(pointKey(way.points, at))!;
    if (isEnd(way, at)) {
      const next = here.length === 2 ? here.find((visit) => !taken.has(visit.way)) : undefined;
      if (!next || !isEnd(next.way, next.at) || !isAlike(way, next.way)) return line;
      ({ way, at } = next);
      taken.add(way);
      step = at === 0 ? 2 : -2;
    } else if (here.length !== 1) {
      return line;
    }
    at += step;
  }
}

export function lengthOfLine(line: number[][]): number {
  return line.reduce((sum, [lon, lat], i) => {
    const [lastLon, lastLat] = line[Math.max(0, i - 1)]!;
    const { east, north } = degreeSize(lat!);
    return sum + Math.hypot((lon! - lastLon!) * east, (lat! - lastLat!) * north);
  }, 0);
}

/** The stretch of a way that is nearest to a place. `around` holds the way and all that it may meet. */
export function stretchAt(
  place: LatLon,
  way: CachedWay,
  around: CachedWay[],
  roadJunctions: Points,
): Stretch {
  const nearest = new NearestPoint(place);
  let from = 0;
  for (let at = 0; at < way.points.length - 2; at += 2) {
    if (nearest.tryLine(way.points, at, at + 4)) from = at;
  }
  const visits = visitsOf(around, roadJunctions);
  const taken = new Set([way]);
  const back = follow(way, from, -2, visits, taken).reverse();
  const line = [...back, ...follow(way, from + 2, 2, visits, taken)];
  return {
    key: `stretch-${[line[0], line[1], line.at(-2), line.at(-1)].map(String).sort().join()}`,
    name: way.name,
    traits: way.traits,
    lengthM: lengthOfLine(line),
    points: Float64Array.from(line.flat()),
    style: styleOf(way),
  };
}

export function stretchLines({ style, points }: Stretch): FeatureCollection {
  const drawing = new LineDrawing();
  drawing.addWhole(style, points);
  return drawing.features();
}
