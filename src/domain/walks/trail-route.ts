import { createDisjointSets } from '../disjoint-sets';
import type { LatLon } from '../geo/geo';
import { CAUTION } from '../trails/traits';
import type { MappedWay } from './effort';
import {
  buildNetwork,
  eachPointNear,
  placeOf,
  stopsAt,
  type MappedPaths,
  type Network,
} from './network';
import { routeOf, type Route } from './route';
import { ShortestPaths, type StepCost } from './shortest-paths';
import { walkedBackward, type Subject, type Walk } from './walk';

// Wider than this, a gap is more than a road or a square to cross.
const WIDEST_GAP_M = 60;
// A ring with tails that are longer than this share of its width is a line with a variant.
const LOOP_TAIL_SHARE = 0.25;
const WALKED_TWICE_COST = 1000;

/** What a trail has besides its main line. */
export interface LeftOver {
  branchesM: number;
  pieces: number;
  piecesM: number;
}

const gapBetween = (from: LatLon, to: LatLon, lengthM: number): MappedWay => ({
  name: null,
  routeIds: [],
  traits: { kind: 'path', grade: null, flags: CAUTION.gap, notes: null },
  points: Float64Array.of(from.lon, from.lat, to.lon, to.lat),
  lengthM,
});

/** A trail's connected pieces, longest first, once its narrow gaps are spanned by ways that say so. */
function piecesOf(network: Network): {
  gaps: MappedWay[];
  pieces: { way: number; lengthM: number }[];
} {
  const { ways, wayOf, nextAtSpot } = network;
  const { rootOf, unite } = createDisjointSets(ways.length);
  const looseEnds: number[] = [];
  wayOf.forEach((way, point) => {
    if (nextAtSpot[point] !== point) unite(way, wayOf[nextAtSpot[point]!]!);
    else if (wayOf[point - 1] !== way || wayOf[point + 1] !== way) looseEnds.push(point);
  });
  const areApart = (a: number, b: number): boolean => rootOf(wayOf[a]!) !== rootOf(wayOf[b]!);
  const spans: { from: number; to: number; metres: number }[] = [];
  for (const from of looseEnds) {
    eachPointNear(network, placeOf(network, from), WIDEST_GAP_M, (to, metres) => {
      if (areApart(from, to)) spans.push({ from, to, metres });
    });
  }
  const gaps: MappedWay[] = [];
  for (const { from, to, metres } of spans.sort((a, b) => a.metres - b.metres)) {
    if (!areApart(from, to)) continue;
    unite(wayOf[from]!, wayOf[to]!);
    gaps.push(gapBetween(placeOf(network, from), placeOf(network, to), metres));
  }
  const lengths = new Map<number, number>();
  ways.forEach(({ lengthM }, i) => lengths.set(rootOf(i), (lengths.get(rootOf(i)) ?? 0) + lengthM));
  const pieces = [...lengths].map(([way, lengthM]) => ({ way, lengthM }));
  return { gaps, pieces: pieces.sort((a, b) => b.lengthM - a.lengthM) };
}

const byLength: StepCost = (_way, _from, _to, metres) => metres;

/** The stops from the point that is farthest along the ways from a given one, back to it. */
async function fromFarthest(network: Network, point: number): Promise<number[]> {
  let farthest = point;
  const paths = new ShortestPaths(network).from([{ point, cost: 0 }]);
  await paths.search(byLength, (reached) => {
    farthest = reached;
    return true;
  });
  return paths.stopsBack(farthest);
}

/** The ring that a line makes with a second one between its ends, if they share little. */
async function loopOf(network: Network, line: number[]): Promise<number[] | null> {
  const keyOfStep = (a: number, b: number): string => `${Math.min(a, b)}-${Math.max(a, b)}`;
  const walked = new Set(line.slice(1).map((to, i) => keyOfStep(line[i]!, to)));
  const paths = await new ShortestPaths(network)
    .from([{ point: line[0]!, cost: 0 }])
    .search(
      (_, from, to, metres) => metres * (walked.has(keyOfStep(from, to)) ? WALKED_TWICE_COST : 1),
    );
  const end = line[line.length - 1]!;
  const sharedM = (paths.cost[end]! - paths.metres[end]!) / (WALKED_TWICE_COST - 1);
  if (!(sharedM < LOOP_TAIL_SHARE * paths.metres[end]!)) return null;
  const back = paths.stopsBack(end);
  const ring = [...line, ...back.slice(1)].flatMap((to, i, all) =>
    i > 0 ? [[all[i - 1]!, to] as const] : [],
  );
  const shared = new Set(
    back
      .slice(1)
      .map((to, i) => keyOfStep(back[i]!, to))
      .filter((key) => walked.has(key)),
  );
  return ring.filter(([from, to]) => !shared.has(keyOfStep(from, to))).flat();
}

/** A trail's main line: the ring, or else the longest line without a detour, of its longest piece. */
export async function routeOfTrail(
  subject: Subject,
  { ways, obstacles, roadJunctions }: Pick<MappedPaths, 'ways' | 'obstacles' | 'roadJunctions'>,
): Promise<{ route: Route; leftOver: LeftOver }> {
  let network = await buildNetwork(ways, obstacles);
  const { gaps, pieces } = piecesOf(network);
  if (gaps.length > 0) network = await buildNetwork([...ways, ...gaps], obstacles);
  const roadsides = new Set(roadJunctions.flatMap((junction) => stopsAt(network, junction)));
  // A ring that is one way has no junction to be farthest at.
  if (ways.length === 1) network.isStop.fill(1);
  const [main, ...others] = pieces;
  const [oneEnd] = await fromFarthest(network, network.wayOf.indexOf(main!.way));
  let stops = await fromFarthest(network, oneEnd!);
  const loop = await loopOf(network, stops);
  if (loop) {
    const first = Math.max(
      0,
      loop.findIndex((stop) => roadsides.has(stop)),
    );
    stops = [...loop.slice(first), ...loop.slice(0, first + 1)];
  } else if (placeOf(network, stops[0]!).lon > placeOf(network, oneEnd!).lon) {
    stops.reverse();
  }
  const at = (point: number): { point: number; cost: 0; gapM: 0 } => ({ point, cost: 0, gapM: 0 });
  const route = routeOf(network, subject, {
    start: { ...at(stops[0]!), kind: 'path' },
    stops,
    end: at(stops[stops.length - 1]!),
  });
  const mappedM = route.walk.legs.reduce(
    (sum, { traits, lengthM }) => sum + (traits.flags & CAUTION.gap ? 0 : lengthM),
    0,
  );
  const piecesM = others.reduce((sum, { lengthM }) => sum + lengthM, 0);
  return {
    route,
    leftOver: { branchesM: main!.lengthM - mappedM, pieces: others.length, piecesM },
  };
}

/** A trail, from its other end. */
export function reversed(walk: Walk): Walk {
  const { line, legs, lengthM, sights, profile } = walk;
  const mirror = <T extends { atM: number }>(along: T[]): T[] =>
    along.map((each) => ({ ...each, atM: lengthM - each.atM })).reverse();
  return {
    ...walk,
    startLandmark: walk.endLandmark,
    endLandmark: walk.startLandmark,
    line: mirror(line),
    legs: legs
      .map((leg, i) => ({
        ...leg,
        traits: walkedBackward(leg.traits),
        to: line.length - 1 - (legs[i - 1]?.to ?? 0),
      }))
      .reverse(),
    sights: mirror(sights),
    profile: profile && mirror(profile),
  };
}
