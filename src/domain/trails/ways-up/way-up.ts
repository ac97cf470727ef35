import { boxHolds, degreeSize, distanceM, type LatLon } from '../../geo/geo';
import { titleOfPlace, type Place } from '../../places/places';
import type { WayTraits } from '../traits';
import type { End } from './ends';
import { boxAroundAll, locateOn, measureLine, metresAlong, type Milestone } from './line';
import { placeOf, type MappedGround, type MappedWay, type Network } from './network';
import { landmarkFor, type Landmark, type Start, type StartKind } from './starts';

interface Leg {
  traits: WayTraits;
  metres: number;
}

/** What a row of the Peaks list tells of a way up. */
export interface WayUpOutline {
  legs: Leg[];
  lengthM: number;
  /** From its last point to the peak. */
  shortM: number;
  /** The mapped path that gets nearer to the top, where it was left out for being too hard. */
  beyond: WayTraits | null;
}

export interface WayUp extends WayUpOutline {
  startKind: StartKind;
  landmark: Landmark | null;
  /** From the start to the top. */
  line: Milestone[];
  /** Each leg runs on from the last one to this index of the line. */
  legs: (Leg & { to: number })[];
  /** Marked routes and named paths, in the order they are met. */
  follows: { name: string; metres: number }[];
  huts: { name: string; atM: number }[];
}

/** A search's answer: stops from a start to one of the peak's ends. */
export interface Course {
  stops: number[];
  end: End;
  ends: End[];
}

// Within this, a path's end and the peak differ by no more than the map's own error.
export const AT_THE_TOP_M = 15;
const SHORTEST_FOLLOWED_M = 100;
const HUT_REACH_M = 150;

interface Run {
  way: MappedWay;
  from: number;
  to: number;
  metres: number;
}

/** The pieces of ways that a course walks. The step to its foot is a last run, of no points. */
function runsOf(network: Network, { stops, end }: Course): Run[] {
  const { points, wayOf, ways } = network;
  const last = placeOf(network, end.point);
  const size = degreeSize(last.lat);
  const runs: Run[] = [];
  for (let i = 1; i < stops.length; i++) {
    const from = stops[i - 1]!;
    const to = stops[i]!;
    if (points[2 * from] === points[2 * to] && points[2 * from + 1] === points[2 * to + 1])
      continue;
    runs.push({ way: ways[wayOf[to]!]!, from, to, metres: metresAlong(points, from, to, size) });
  }
  if (end.foot || runs.length === 0) {
    const metres = distanceM(last, end.foot ?? last);
    runs.push({ way: ways[wayOf[end.point]!]!, from: end.point, to: end.point, metres });
  }
  return runs;
}

function outlineOfRuns(network: Network, { end, ends }: Course, runs: Run[]): WayUpOutline {
  const nearest = ends.reduce((a, b) => (b.shortM < a.shortM ? b : a));
  const way = network.wayOf[nearest.point]!;
  const isLeftOut = nearest.shortM < end.shortM - AT_THE_TOP_M && network.severity[way]! > 0;
  return {
    legs: runs.map(({ way: { traits }, metres }) => ({ traits, metres })),
    lengthM: runs.reduce((sum, run) => sum + run.metres, 0),
    shortM: end.shortM,
    beyond: isLeftOut ? network.ways[way]!.traits : null,
  };
}

export const outlineOf = (network: Network, course: Course): WayUpOutline =>
  outlineOfRuns(network, course, runsOf(network, course));

/** Stages and rival mappings of one route share a ref, give or take a space, and count once. */
function followedBy(runs: Run[], ground: MappedGround): WayUp['follows'] {
  const routes = new Map(ground.routes.map((route) => [route.osmId, route]));
  const followed = new Map<string, WayUp['follows'][number]>();
  for (const { way, metres } of runs) {
    const names = way.routeIds.map((id) => routes.get(id)?.ref ?? routes.get(id)?.name);
    const counted = new Set<string>();
    for (const name of [...names, way.name]) {
      const key = name?.replaceAll(' ', '').toLowerCase();
      if (!name || !key || counted.has(key)) continue;
      counted.add(key);
      const entry = followed.get(key) ?? { name, metres: 0 };
      followed.set(key, { ...entry, metres: entry.metres + metres });
    }
  }
  return [...followed.values()].filter(({ metres }) => metres >= SHORTEST_FOLLOWED_M);
}

function hutsAlong(line: Milestone[], places: Place[]): WayUp['huts'] {
  const around = boxAroundAll(line, HUT_REACH_M);
  return places
    .filter((place) => place.kind === 'hut' && boxHolds(around, place))
    .map((hut) => ({ name: titleOfPlace(hut), ...locateOn(line, hut) }))
    .filter(({ offM }) => offM <= HUT_REACH_M)
    .map(({ name, atM }) => ({ name, atM }))
    .sort((a, b) => a.atM - b.atM);
}

export function wayUpOf(
  network: Network,
  ground: MappedGround,
  start: Start,
  course: Course,
): WayUp {
  const runs = runsOf(network, course);
  const outline = outlineOfRuns(network, course, runs);
  const places: LatLon[] = [placeOf(network, start.point)];
  const legs = runs.map(({ from, to }, i) => {
    if (from === to) places.push(course.end.foot ?? places[0]!);
    for (let point = from; point !== to;) {
      places.push(placeOf(network, (point += Math.sign(to - from))));
    }
    return { ...outline.legs[i]!, to: places.length - 1 };
  });
  const line = measureLine(places);
  return {
    ...outline,
    startKind: start.kind,
    landmark: landmarkFor(line[0]!, ground.places),
    line,
    legs,
    follows: followedBy(runs, ground),
    huts: hutsAlong(line, ground.places),
  };
}

/** Tells a way from the others up its peak, and from what a refresh has made of it. */
export const keyOfWay = ({ line, lengthM }: WayUp): string =>
  `${line[0]!.lat},${line[0]!.lon},${Math.round(lengthM)}`;
