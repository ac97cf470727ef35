import FlatQueue from 'flatqueue';
import { degreeSize } from '../../geo/geo';
import { metresAlong } from './line';
import { NONE, type Network, type Work } from './network';

/** Where a search begins, and what it has cost to be there. */
export interface Seed {
  point: number;
  cost: number;
}

/** The cheapest way back to a seed from each stop that a search has reached. */
export interface Tree {
  cost: Float64Array;
  /** The stop before, on the same way or at the same spot. A seed has none. */
  before: Int32Array;
}

const STOPS_PER_STEP = 200;

/**
 * Dijkstra's search over ways up to a severity. `reached` hears of each stop, cheapest first, and
 * ends the search by answering false. Lengths are summed on the way, so ground that is never
 * reached costs nothing.
 */
export function* spread(
  network: Network,
  seeds: Seed[],
  severity: number,
  reached: (point: number, tree: Tree) => boolean,
): Work<Tree> {
  const { points, wayOf, twin, isStop } = network;
  const cost = new Float64Array(twin.length).fill(Infinity);
  const before = new Int32Array(twin.length);
  const isSettled = new Uint8Array(twin.length);
  const tree = { cost, before };
  const queue = new FlatQueue<number>();
  const size = degreeSize(points[1] ?? 0);

  function offer(point: number, total: number, from: number): void {
    if (total >= cost[point]!) return;
    cost[point] = total;
    before[point] = from;
    queue.push(point, total);
  }

  function walk(from: number, step: 1 | -1, way: number): void {
    let to = from;
    while (wayOf[to + step] === way && !isStop[(to += step)]);
    if (to === from || isSettled[to]) return;
    offer(to, cost[from]! + metresAlong(points, from, to, size) * network.effort[way]!, from);
  }

  function settle(first: number): boolean {
    let point = first;
    do {
      isSettled[point] = 1;
      if (point !== first) {
        cost[point] = cost[first]!;
        before[point] = first;
      }
      if (!reached(point, tree)) return false;
      const way = wayOf[point]!;
      if (network.severity[way]! <= severity) {
        walk(point, 1, way);
        walk(point, -1, way);
      }
      point = twin[point]!;
    } while (point !== first);
    return true;
  }

  for (const seed of seeds) offer(seed.point, seed.cost, NONE);
  for (let popped = 1; queue.length > 0; popped++) {
    const point = queue.pop()!;
    if (!isSettled[point] && !settle(point)) break;
    if (popped % STOPS_PER_STEP === 0) yield;
  }
  return tree;
}

/** The stops from a point back to its seed. */
export function stopsBack({ before }: Tree, point: number): number[] {
  const stops: number[] = [];
  for (let at = point; at !== NONE; at = before[at]!) stops.push(at);
  return stops;
}
