import { boxAround, degreeSize, type LatLon, type Points } from '../../geo/geo';
import type { Place } from '../../places/places';
import type { WayTraits } from '../traits';
import { effortOf, severityOf } from './effort';

/** Long work, which yields wherever its caller may let the screen draw. */
export type Work<T> = Generator<void, T, void>;

export interface MappedWay {
  name: string | null;
  traits: WayTraits;
  routeIds: readonly number[];
  points: Points;
}

/** What the cache holds of some ground. */
export interface MappedGround {
  ways: MappedWay[];
  roadJunctions: LatLon[];
  places: Place[];
  routes: { osmId: number; name: string | null; ref: string | null }[];
}

/** The ways that may be walked. A point is an index into their points laid end to end. */
export interface Network {
  ways: MappedWay[];
  /** By way. */
  effort: Float64Array;
  severity: Uint8Array;
  points: Points;
  /** By point. */
  wayOf: Int32Array;
  /** Points at one spot form a ring, which alone joins ways. A lone point is its own twin. */
  twin: Int32Array;
  /** 1 where a search must pause: at junctions, and at the points that it looks for. */
  isStop: Uint8Array;
  /** A hash of small squares of ground: a slot's latest point, and each point's forerunner. */
  latest: Int32Array;
  earlier: Int32Array;
}

// About 30 m: few points share a square, and a look around a peak opens few squares.
const SQUARES_PER_DEGREE = 4000;
const ROW_STRIDE = 40_503;
const POINTS_PER_STEP = 4000;
export const NONE = -1;

export const placeOf = ({ points }: Network, point: number): LatLon => ({
  lon: points[2 * point]!,
  lat: points[2 * point + 1]!,
});

function link({ points, twin, isStop, latest, earlier }: Network, from: number, to: number): void {
  const mask = latest.length - 1;
  for (let point = from; point < to; point++) {
    const lon = points[2 * point]!;
    const lat = points[2 * point + 1]!;
    // squareOf is written out, since without a JIT the calls would be much of this loop.
    const slot =
      (((lat * SQUARES_PER_DEGREE) | 0) * ROW_STRIDE + ((lon * SQUARES_PER_DEGREE) | 0)) & mask;
    let other = (earlier[point] = latest[slot]!);
    latest[slot] = point;
    while (other >= 0 && (points[2 * other] !== lon || points[2 * other + 1] !== lat)) {
      other = earlier[other]!;
    }
    if (other < 0) {
      twin[point] = point;
    } else {
      twin[point] = twin[other]!;
      twin[other] = point;
      isStop[point] = isStop[other] = 1;
    }
  }
}

export function* buildNetwork(mapped: MappedWay[]): Work<Network> {
  const most = mapped.reduce((count, way) => count + way.points.length / 2, 0);
  const network: Network = {
    ways: [],
    effort: new Float64Array(mapped.length),
    severity: new Uint8Array(mapped.length),
    points: new Float64Array(2 * most),
    wayOf: new Int32Array(most).fill(NONE),
    twin: new Int32Array(most),
    isStop: new Uint8Array(most),
    latest: new Int32Array(2 ** Math.ceil(Math.log2(2 * most + 1024))).fill(NONE),
    earlier: new Int32Array(most),
  };
  let laid = 0;
  let linked = 0;
  for (const way of mapped) {
    const effort = effortOf(way);
    if (effort === Infinity) continue;
    const index = network.ways.push(way) - 1;
    network.effort[index] = effort;
    network.severity[index] = severityOf(way.traits);
    network.points.set(way.points, 2 * laid);
    network.wayOf.fill(index, laid, (laid += way.points.length / 2));
    if (laid - linked < POINTS_PER_STEP) continue;
    link(network, linked, (linked = laid));
    yield;
  }
  link(network, linked, laid);
  return network;
}

/** Calls `visit` for each point within reach of a place. */
export function eachPointNear(
  { points, latest, earlier }: Network,
  place: LatLon,
  reachM: number,
  visit: (point: number, metres: number) => void,
): void {
  const box = boxAround(place, reachM);
  const { east, north } = degreeSize(place.lat);
  const mask = latest.length - 1;
  const [left, right] = [squareOf(box.west), squareOf(box.east)];
  for (let row = squareOf(box.south), top = squareOf(box.north); row <= top; row++) {
    for (let column = left; column <= right; column++) {
      let point = latest[(row * ROW_STRIDE + column) & mask]!;
      for (; point >= 0; point = earlier[point]!) {
        const x = (points[2 * point]! - place.lon) * east;
        const y = (points[2 * point + 1]! - place.lat) * north;
        if (x * x + y * y <= reachM * reachM) visit(point, Math.sqrt(x * x + y * y));
      }
    }
  }
}

const squareOf = (degrees: number): number => (degrees * SQUARES_PER_DEGREE) | 0;
