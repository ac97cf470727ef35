import FlatQueue from 'flatqueue';
import { metresAlong } from '../geo/line';
import { yieldToScreen } from '../slices';
import { USE } from '../trails/traits';
import { NONE, type Network } from './network';

/** What it costs to go along a way from one stop to the next. Infinity forbids it. */
export type StepCost = (way: number, from: number, to: number, metres: number) => number;

/**
 * A walker's costs on ways up to a level. A search that runs `backward` begins where the walk
 * ends, so it takes one-way paths the other way round.
 */
export function walkingCost(
  { ways, level, obstacleLevel, effort }: Network,
  highestLevel: number,
  direction: 'forward' | 'backward',
): StepCost {
  const isForward = direction === 'forward';
  return (way, from, to, metres) =>
    level[way]! > highestLevel ||
    obstacleLevel[from]! > highestLevel ||
    obstacleLevel[to]! > highestLevel ||
    ways[way]!.traits.flags & (to > from === isForward ? USE.backwardOnly : USE.forwardOnly)
      ? Infinity
      : metres * effort[way]!;
}

const STOPS_PER_SLICE = 200;

/** Dijkstra's search. Lengths are summed as it goes, so ways that it never reaches cost nothing. */
export class ShortestPaths {
  /** By point: the cost and the length of the cheapest path from a seed, and the stop before. */
  readonly cost: Float64Array;
  readonly metres: Float32Array;
  private readonly previous: Int32Array;
  private readonly reached: number[] = [];
  private readonly queue = new FlatQueue<number>();
  private readonly network: Network;

  constructor(network: Network) {
    const count = network.wayOf.length;
    this.network = network;
    this.cost = new Float64Array(count).fill(Infinity);
    this.metres = new Float32Array(count);
    this.previous = new Int32Array(count);
  }

  /** Begins afresh. Many small searches on a large network cost far less so than with new arrays. */
  from(seeds: Iterable<{ point: number; cost: number }>): this {
    for (const point of this.reached.splice(0)) this.cost[point] = Infinity;
    this.queue.clear();
    for (const { point, cost } of seeds) {
      if (this.improve(point, cost, 0, NONE)) this.reopen(point);
    }
    return this;
  }

  private improve(point: number, cost: number, metres: number, from: number): boolean {
    if (cost >= this.cost[point]!) return false;
    this.reached.push(point);
    this.cost[point] = cost;
    this.metres[point] = metres;
    this.previous[point] = from;
    return true;
  }

  /** Has the next `search` go on from a stop, as after a step from it was forbidden. */
  reopen(point: number): void {
    this.queue.push(point, this.cost[point]!);
  }

  /** `reached` hears of each stop, cheapest first, and ends the search by answering false. */
  async search(costOf: StepCost, reached?: (point: number) => boolean): Promise<this> {
    const { cost, metres, queue } = this;
    const { points, ways, wayOf, nextAtSpot, isStop } = this.network;
    const step = (from: number, by: 1 | -1, way: number): void => {
      const to = by > 0 ? isStop.indexOf(1, from + 1) : isStop.lastIndexOf(1, from - 1);
      if (cost[to]! <= cost[from]!) return;
      const isWholeWay = wayOf[from - by] !== way && wayOf[to + by] !== way;
      const stepM = isWholeWay ? ways[way]!.lengthM : metresAlong(points, from, to);
      const total = cost[from]! + costOf(way, from, to, stepM);
      if (this.improve(to, total, metres[from]! + stepM, from)) queue.push(to, total);
    };
    for (let popped = 1; queue.length > 0; popped++) {
      const queuedCost = queue.peekValue()!;
      const first = queue.pop()!;
      if (popped % STOPS_PER_SLICE === 0) await yieldToScreen();
      if (queuedCost > cost[first]!) continue;
      let point = first;
      do {
        if (point !== first) this.improve(point, queuedCost, metres[first]!, first);
        if (reached && !reached(point)) return this;
        const way = wayOf[point]!;
        if (wayOf[point + 1] === way) step(point, 1, way);
        if (wayOf[point - 1] === way) step(point, -1, way);
        point = nextAtSpot[point]!;
      } while (point !== first);
    }
    return this;
  }

  /** The cost of a whole path that ends at a point, where ending has a cost of its own. */
  readonly totalOf = ({ point, cost }: { point: number; cost: number }): number =>
    this.cost[point]! + cost;

  /** The stops from a point back to its seed. */
  stopsBack(point: number): number[] {
    const stops: number[] = [];
    for (let at = point; at !== NONE; at = this.previous[at]!) stops.push(at);
    return stops;
  }
}
