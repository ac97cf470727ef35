import { yieldToScreen } from '../slices';
import { approachesUpTo, type Approach } from './approaches';
import { findRoutes, isStroll, levelsFor, type Goal } from './find-routes';
import type { Network } from './network';
import { routeOf } from './route';
import { ShortestPaths, walkingCost } from './shortest-paths';
import type { Starts } from './starts';
import { passesLimit, verdictOf, type GradeLimit } from './verdict';
import type { Walk } from './walk';

/**
 * What `findRoutes` would put first for each of many goals, from one search outward from all
 * starts. A goal that has no route is left out.
 */
export async function findBestRoutes(
  network: Network,
  starts: Starts,
  goals: Goal[],
  limit: GradeLimit | null,
): Promise<Map<Goal, Walk | 'needsMorePaths'>> {
  const paths = new ShortestPaths(network).from(starts.values());
  let pathsBack: ShortestPaths | undefined;
  const { totalOf } = paths;

  async function answerFor(
    goal: Goal,
    end: Approach,
  ): Promise<Walk | 'needsMorePaths' | undefined> {
    const stops = paths.stopsBack(end.point).reverse();
    const { kind, ...approach } = starts.get(stops[0]!)!;
    if (kind === 'unread') return 'needsMorePaths';
    const start = { ...approach, kind };
    if (!isStroll(network, start, goal.subject)) {
      const { nearest } = goal.approaches;
      const { walk } = routeOf(network, goal.subject, { start, stops, end, nearest });
      if (!limit || passesLimit(verdictOf(walk), limit)) return walk;
    }
    // What is a stroll, and what is the last kilometre, depend on the goal.
    pathsBack ??= new ShortestPaths(network);
    const own = await findRoutes({ network, starts, goal, limit, most: 1 }, pathsBack);
    return own.needsMorePaths ? 'needsMorePaths' : own.routes[0]?.walk;
  }

  const answers = new Map<Goal, Walk | 'needsMorePaths'>();
  const waiting = new Set(goals);
  for (const level of levelsFor(network, limit)) {
    if (waiting.size === 0) break;
    const walking = walkingCost(network, level, 'forward');
    const blocked: number[] = [];
    await paths.search((way, from, to, metres) => {
      const cost = walking(way, from, to, metres);
      if (cost === Infinity) blocked.push(from);
      return cost;
    });
    for (const goal of waiting) {
      const [end] = approachesUpTo(network, goal.approaches.open, level)
        .filter((each) => totalOf(each) < Infinity)
        .sort((a, b) => totalOf(a) - totalOf(b));
      if (!end) continue;
      waiting.delete(goal);
      const answer = await answerFor(goal, end);
      if (answer) answers.set(goal, answer);
      await yieldToScreen();
    }
    for (const point of blocked) paths.reopen(point);
  }
  return answers;
}
