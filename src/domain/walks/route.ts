import type { LatLon } from '../geo/geo';
import { measureLine } from '../geo/line';
import { ANY_CAUTION, type WayTraits } from '../trails/traits';
import type { Approach, Approaches } from './approaches';
import type { MappedWay } from './effort';
import { placeOf, type Network } from './network';
import { AT_THE_TOP_M } from './verdict';
import { walkedBackward, type StartKind, type Subject, type Walk } from './walk';

/** A search's answer. */
export interface Course {
  start: Approach & { kind: StartKind };
  /** From the start's point to the end's. */
  stops: number[];
  end: Approach;
  nearest?: Approaches['nearest'];
}

/** A walk that has no names yet, and the way that each of its legs is on. */
export interface Route {
  walk: Walk;
  ways: MappedWay[];
}

export function routeOf(network: Network, subject: Subject, course: Course): Route {
  const { start, stops, end, nearest } = course;
  const { points, wayOf, obstacles } = network;
  const places: LatLon[] = [start.foot ?? placeOf(network, start.point)];
  const steps: { traits: WayTraits; to: number }[] = [];
  const ways: MappedWay[] = [];
  function addLeg(from: number, to: number, traits?: Partial<WayTraits>): void {
    const way = network.ways[wayOf[from]!]!;
    const own = to < from ? walkedBackward(way.traits) : way.traits;
    steps.push({ traits: traits ? { ...own, ...traits } : own, to: places.length - 1 });
    ways.push(way);
  }
  function passObstacle(point: number): void {
    const { flags = 0, notes = null } = obstacles.get(point) ?? {};
    if (flags & ANY_CAUTION) addLeg(point, point, { flags, notes });
  }

  const isOneStep = stops.length === 1 && start.foot && start.toward === end.toward;
  if (start.foot && !isOneStep) {
    places.push(placeOf(network, start.point));
    addLeg(start.toward!, start.point);
    passObstacle(start.point);
  }
  for (let i = 1; i < stops.length; i++) {
    const from = stops[i - 1]!;
    const to = stops[i]!;
    if (points[2 * from] === points[2 * to] && points[2 * from + 1] === points[2 * to + 1])
      continue;
    if (steps.length === 0) passObstacle(from);
    for (let point = from, by = to > from ? 1 : -1; point !== to;) {
      places.push(placeOf(network, (point += by)));
    }
    addLeg(from, to);
    passObstacle(to);
  }
  if (end.foot || places.length === 1) {
    places.push(end.foot ?? places[0]!);
    addLeg(end.point, end.toward ?? end.point);
  }

  const line = measureLine(places);
  const legs = steps.map(({ traits, to }, i) => ({
    traits,
    lengthM: line[to]!.atM - line[steps[i - 1]?.to ?? 0]!.atM,
    to,
  }));
  const walk: Walk = {
    subject,
    startKind: start.kind,
    startLandmark: null,
    endLandmark: null,
    line,
    legs,
    lengthM: line[line.length - 1]!.atM,
    shortM: end.gapM,
    nearerPath: nearest && nearest.gapM < end.gapM - AT_THE_TOP_M ? nearest.traits : null,
    isUnchecked: false,
    follows: [],
    sights: [],
    profile: null,
  };
  return { walk, ways };
}
