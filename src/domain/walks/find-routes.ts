import { distanceM, type LatLon } from '../geo/geo';
import { difficultyOf } from '../trails/difficulty';
import { approachesUpTo, type Approaches } from './approaches';
import { placeOf, type Network } from './network';
import { routeOf, type Course, type Route } from './route';
import { ShortestPaths, walkingCost, type StepCost } from './shortest-paths';
import type { Starts } from './starts';
import { LAST_STRETCH_M, LEVEL, passesLimit, verdictOf, type GradeLimit } from './verdict';
import type { Subject } from './walk';

/** No saving in length makes up for a higher level: each is tried only if the one before fails. */
export function levelsFor(network: Network, limit: GradeLimit | null): number[] {
  const occurs = (level: number): boolean =>
    network.level.includes(level) ||
    [...network.obstacles.keys()].some((point) => network.obstacleLevel[point] === level);
  return limit ? [limit] : [LEVEL.noLimit, ...[LEVEL.T5, LEVEL.technical].filter(occurs)];
}

// A start this near to a peak gives a stroll, which must not hide the trail from the valley.
const STROLL_M = 300;
const STARTS_APART_M = 1500;
const WORST_TO_BEST = 2;
// Beside a walk of minutes, twice as far would rule out every other side of a hill.
const LEAST_LEEWAY = 2000;
// A route that passes a better start after this long is that start's route with a walk before it.
const SAME_START_COST = 800;
// What keeps a search for a graded route off paths with no grade, and when it gives up.
const UNGRADED = { effort: 10, effortAtTheEnd: 300, hopelessCost: 150_000 };

export interface Goal {
  subject: Subject;
  approaches: Approaches;
}

export interface RoutesFound {
  /** Best first. */
  routes: Route[];
  /** A better route may lie in the part of the cache that was not read. */
  needsMorePaths: boolean;
  /** A further route may. */
  mayHaveMore: boolean;
  /** Where a path from the goal first leaves the searched area, and whether it could be the best. */
  exit: { place: LatLon; mayBeBest: boolean } | null;
}

interface Question {
  network: Network;
  starts: Starts;
  goal: Goal;
  limit: GradeLimit | null;
  /** How many routes from different starts are wanted. */
  most: number;
  /** The points where paths leave the searched area. */
  exits?: Set<number>;
}

export const isStroll = (
  network: Network,
  { point, kind }: Course['start'],
  to: Subject,
): boolean => kind !== 'here' && distanceM(placeOf(network, point), to) < STROLL_M;

const preferringGraded =
  (network: Network, paths: ShortestPaths, costOf: StepCost): StepCost =>
  (way, from, to, metres) => {
    const cost = costOf(way, from, to, metres);
    if (difficultyOf(network.ways[way]!.traits) !== 'unknown') return cost;
    const atTheEndM = Math.max(0, Math.min(metres, LAST_STRETCH_M - paths.metres[from]!));
    return cost * UNGRADED.effort + atTheEndM * UNGRADED.effortAtTheEnd;
  };

/** One search back from the goal, to the best starts that are truly different. */
async function searchBack(
  { network, starts, goal, most, exits }: Question,
  paths: ShortestPaths,
  level: number,
  prefersGraded: boolean,
): Promise<RoutesFound & { stroll: Route | undefined }> {
  const ends = approachesUpTo(network, goal.approaches.open, level);
  paths.from(ends);
  const walking = walkingCost(network, level, 'backward');
  const { totalOf } = paths;
  const reached: Course['start'][] = [];
  const strolls: Course['start'][] = [];
  let [best, unread, exit] = [Infinity, Infinity, -1];
  let dearest = prefersGraded ? UNGRADED.hopelessCost : Infinity;
  await paths.search(
    prefersGraded ? preferringGraded(network, paths, walking) : walking,
    (point) => {
      if (paths.cost[point]! > dearest) return false;
      if (exit < 0 && exits?.has(point)) exit = point;
      const start = starts.get(point);
      if (!start) return true;
      const { kind } = start;
      if (kind === 'unread') unread = Math.min(unread, totalOf(start));
      else if (isStroll(network, { ...start, kind }, goal.subject))
        strolls.push({ ...start, kind });
      else {
        reached.push({ ...start, kind });
        best = Math.min(best, totalOf(start));
        dearest = most > 1 ? Math.max(best * WORST_TO_BEST, best + LEAST_LEEWAY) : best;
      }
      return unread >= best || paths.cost[point]! < unread;
    },
  );

  const routeFrom = (start: Course['start']): Route => {
    const stops = paths.stopsBack(start.point);
    const end = ends.find(({ point }) => point === stops[stops.length - 1])!;
    return routeOf(network, goal.subject, { start, stops, end, nearest: goal.approaches.nearest });
  };
  const byTotal = (a: Course['start'], b: Course['start']): number => totalOf(a) - totalOf(b);
  const better = new Set<number>();
  const routes: Route[] = [];
  for (const start of reached.filter((each) => totalOf(each) <= dearest).sort(byTotal)) {
    const place = placeOf(network, start.point);
    const clearOfStart = paths.cost[start.point]! - SAME_START_COST;
    const isNew =
      routes.every(({ walk }) => distanceM(walk.line[0]!, place) >= STARTS_APART_M) &&
      !paths.stopsBack(start.point).some((at) => better.has(at) && paths.cost[at]! < clearOfStart);
    better.add(start.point);
    if (isNew && routes.push(routeFrom(start)) === most) break;
  }
  return {
    routes,
    stroll: strolls.sort(byTotal).slice(0, 1).map(routeFrom)[0],
    needsMorePaths: unread < best,
    mayHaveMore: unread < Infinity,
    exit: exit < 0 ? null : { place: placeOf(network, exit), mayBeBest: paths.cost[exit]! < best },
  };
}

/** The best routes to one goal. Under a limit, they are those that pass it. */
export async function findRoutes(
  question: Question,
  paths = new ShortestPaths(question.network),
): Promise<RoutesFound> {
  const { network, limit } = question;
  const passes = (route?: Route): route is Route =>
    route !== undefined && (!limit || passesLimit(verdictOf(route.walk), limit));
  const attempts = levelsFor(network, limit).map((level) => ({ level, prefersGraded: false }));
  if (limit) attempts.push({ level: limit, prefersGraded: true });
  let found: RoutesFound | undefined;
  let stroll: Route | undefined;
  for (const { level, prefersGraded } of attempts) {
    const search = await searchBack(question, paths, level, prefersGraded);
    found = { ...search, routes: search.routes.filter(passes), exit: found?.exit ?? search.exit };
    if (passes(search.stroll)) stroll ??= search.stroll;
    if (found.routes.length > 0 || found.needsMorePaths) break;
  }
  if (stroll) found!.routes.push(stroll);
  return found!;
}
