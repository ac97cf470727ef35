import { degreeSize, type LatLon, type Points } from '../geo/geo';
import type { Place } from '../places/places';
import { mapInSlices, yieldToScreen } from '../slices';
import type { Obstacle } from '../trails/trails';
import { effortOf, type MappedWay } from './effort';
import { levelOf } from './verdict';

/** What the cache holds of the paths in some cells. */
export interface MappedPaths {
  ways: MappedWay[];
  obstacles: Obstacle[];
  roadJunctions: LatLon[];
  /** Trailheads among them. */
  carParks: Place[];
  /** The first points of ways past those cells, where the cache holds more and where it does not. */
  exits: { unread: LatLon[]; unsearched: LatLon[] };
}

/** Ways, joined where they share a point. A point is an index into all their points, end to end. */
export interface Network {
  ways: MappedWay[];
  /** By way. */
  effort: Float64Array;
  level: Uint8Array;
  points: Points;
  /** By point. */
  wayOf: Int32Array;
  /** The points at one spot form a ring. A lone point leads to itself. */
  nextAtSpot: Int32Array;
  /** 1 where a search must pause: at ways' ends, junctions, obstacles and what it looks for. */
  isStop: Uint8Array;
  obstacleLevel: Uint8Array;
  obstacles: Map<number, Obstacle>;
  /** The points of ways that are drawn in long steps, which may pass a place far from any point. */
  sparsePoints: number[];
  /** A hash table of small squares of the map, whose buckets are linked lists of points. */
  firstInBucket: Int32Array;
  nextInBucket: Int32Array;
}

// About 30 m: few points share a square, and a look around a peak opens few squares.
const SQUARES_PER_DEGREE = 4000;
// Small enough for a bucket's number to be worked out in 32 bits.
const ROW_STRIDE = 2531;
const POINTS_PER_SLICE = 4000;
const SPARSE_STEP_M = 150;
// Data of two dates may have moved a node a little.
const SAME_SPOT_M = 2;
export const NONE = -1;

const squareOf = (degrees: number): number => (degrees * SQUARES_PER_DEGREE) | 0;

export const placeOf = ({ points }: Network, point: number): LatLon => ({
  lat: points[2 * point + 1]!,
  lon: points[2 * point]!,
});

function joinPoints(network: Network, from: number, to: number): void {
  const { points, nextAtSpot, isStop, firstInBucket, nextInBucket } = network;
  const mask = firstInBucket.length - 1;
  for (let point = from; point < to; point++) {
    const lon = points[2 * point]!;
    const lat = points[2 * point + 1]!;
    const bucket = (squareOf(lat) * ROW_STRIDE + squareOf(lon)) & mask;
    let other = (nextInBucket[point] = firstInBucket[bucket]!);
    firstInBucket[bucket] = point;
    while (other >= 0 && (points[2 * other] !== lon || points[2 * other + 1] !== lat)) {
      other = nextInBucket[other]!;
    }
    if (other < 0) {
      nextAtSpot[point] = point;
    } else {
      nextAtSpot[point] = nextAtSpot[other]!;
      nextAtSpot[other] = point;
      isStop[point] = isStop[other] = 1;
    }
  }
}

export async function buildNetwork(ways: MappedWay[], obstacles: Obstacle[]): Promise<Network> {
  let count = 0;
  await mapInSlices(ways, (way) => (count += way.points.length / 2));
  const network: Network = {
    ways,
    effort: new Float64Array(ways.length),
    level: new Uint8Array(ways.length),
    points: new Float64Array(2 * count),
    wayOf: new Int32Array(count),
    nextAtSpot: new Int32Array(count),
    isStop: new Uint8Array(count),
    obstacleLevel: new Uint8Array(count),
    obstacles: new Map(),
    sparsePoints: [],
    firstInBucket: new Int32Array(2 ** Math.ceil(Math.log2(2 * count + 1024))).fill(NONE),
    nextInBucket: new Int32Array(count),
  };
  let [laid, joined] = [0, 0];
  for (let index = 0; index < ways.length; index++) {
    const way = ways[index]!;
    network.effort[index] = effortOf(way);
    network.level[index] = levelOf(way.traits);
    network.points.set(way.points, 2 * laid);
    const own = way.points.length / 2;
    if (way.lengthM > (own - 1) * SPARSE_STEP_M) {
      for (let point = laid; point < laid + own; point++) network.sparsePoints.push(point);
    }
    network.isStop[laid] = network.isStop[laid + own - 1] = 1;
    network.wayOf.fill(index, laid, (laid += own));
    if (laid - joined < POINTS_PER_SLICE) continue;
    joinPoints(network, joined, (joined = laid));
    await yieldToScreen();
  }
  joinPoints(network, joined, laid);
  for (const obstacle of obstacles) {
    for (const point of stopsAt(network, obstacle)) {
      network.obstacles.set(point, obstacle);
      network.obstacleLevel[point] = levelOf({ kind: 'path', grade: null, flags: obstacle.flags });
    }
  }
  return network;
}

/** Calls `visit` for each point within reach of a place. */
export function eachPointNear(
  { points, firstInBucket, nextInBucket }: Network,
  { lat, lon }: LatLon,
  reachM: number,
  visit: (point: number, metres: number) => void,
): void {
  const { east, north } = degreeSize(lat);
  const mask = firstInBucket.length - 1;
  const left = squareOf(lon - reachM / east);
  const right = squareOf(lon + reachM / east);
  const top = squareOf(lat + reachM / north);
  for (let row = squareOf(lat - reachM / north); row <= top; row++) {
    for (let column = left; column <= right; column++) {
      let point = firstInBucket[(row * ROW_STRIDE + column) & mask]!;
      for (; point >= 0; point = nextInBucket[point]!) {
        const x = (points[2 * point]! - lon) * east;
        const y = (points[2 * point + 1]! - lat) * north;
        if (x * x + y * y <= reachM * reachM) visit(point, Math.sqrt(x * x + y * y));
      }
    }
  }
}

/** The points of all ways at a mapped node, which become stops. */
export function stopsAt(network: Network, node: LatLon): number[] {
  let stops: number[] = [];
  let nearestM = Infinity;
  eachPointNear(network, node, SAME_SPOT_M, (point, metres) => {
    if (metres < nearestM) stops = [point];
    else if (metres === nearestM) stops.push(point);
    nearestM = Math.min(nearestM, metres);
  });
  for (const point of stops) network.isStop[point] = 1;
  return stops;
}
