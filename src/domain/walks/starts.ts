import { distanceM, type LatLon } from '../geo/geo';
import { cellAt, cellsNear } from '../geo/grid';
import { groupBy } from '../group-by';
import { mapInSlices } from '../slices';
import { USE, type WayTraits } from '../trails/traits';
import { findApproaches, type Approach } from './approaches';
import { eachPointNear, stopsAt, type MappedPaths, type Network } from './network';
import { ShortestPaths } from './shortest-paths';
import type { StartKind } from './walk';

export interface Start extends Approach {
  /** `unread` stands for whatever start may lie in the part of the cache that was not read. */
  kind: StartKind | 'unread';
}

/** By point. */
export type Starts = Map<number, Start>;

// A car park is stored as its middle.
const PARKING_REACH_M = 80;
const OFF_PATH_EFFORT = 3;
// A bare roadside may have nowhere to leave a car, so a car park this much further still wins.
const ROADSIDE_COST = 1500;
// Open roads are known only by their junctions. A car park this near to one is beside the road.
const BY_THE_ROAD_M = 150;
// How far a car is trusted to get where the map does not say that it may: along a track,
// and in a straight line.
const DOUBTFUL_DRIVE_M = 2500;
const DOUBTFUL_STRAIGHT_M = 1500;
const OPEN_DRIVE_SHARE = 0.1;

/** What a metre of a way takes from `DOUBTFUL_DRIVE_M`. Null where no vehicle fits. */
function doubtOf({ kind, flags }: WayTraits): number | null {
  const isRoad = kind === 'road' || kind === 'service';
  if (!isRoad && kind !== 'track' && kind !== 'lane') return null;
  if (kind === 'lane' || flags & USE.carsBarred) return Infinity;
  return isRoad || flags & USE.carsAllowed ? OPEN_DRIVE_SHARE : 1;
}

/** Those of some car parks that a car gets to from some points. */
async function reachedByCar<CarPark extends { driveways: number[] }>(
  network: Network,
  points: number[],
  carParks: CarPark[],
): Promise<CarPark[]> {
  if (points.length === 0 || carParks.length === 0) return [];
  const drive = new ShortestPaths(network);
  await drive.from(points.map((point) => ({ point, cost: 0 }))).search(
    (way, from, _, metres) =>
      (network.obstacles.get(from)?.flags ?? 0) & USE.carsBarred
        ? Infinity
        : (metres + 1) * (doubtOf(network.ways[way]!.traits) ?? Infinity),
    (point) => drive.cost[point]! <= DOUBTFUL_DRIVE_M,
  );
  return carParks.filter(({ driveways }) =>
    driveways.some((point) => drive.cost[point]! <= DOUBTFUL_DRIVE_M),
  );
}

function addStart(starts: Starts, start: Start): void {
  if (start.cost < (starts.get(start.point)?.cost ?? Infinity)) starts.set(start.point, start);
}

/** The points where a way up may begin, because a car can get there. */
export async function findStarts(network: Network, paths: MappedPaths): Promise<Starts> {
  const stopsAtAll = async (nodes: LatLon[]): Promise<number[]> =>
    (await mapInSlices(nodes, (node) => stopsAt(network, node))).flat();
  const roadsides = await stopsAtAll(paths.roadJunctions);
  const unread = await stopsAtAll(paths.exits.unread);
  const junctions = groupBy(paths.roadJunctions, ({ lat, lon }) => cellAt(lat, lon));
  const hasRoadWithin = (place: LatLon, reachM: number): boolean =>
    cellsNear(place, reachM).some((cell) =>
      junctions.get(cell)?.some((junction) => distanceM(junction, place) <= reachM),
    );

  const carParks = await mapInSlices(paths.carParks, (place) => {
    const nearestByWay = new Map<number, Approach>();
    eachPointNear(network, place, PARKING_REACH_M, (point, gapM) => {
      const way = network.wayOf[point]!;
      if (gapM >= (nearestByWay.get(way)?.gapM ?? Infinity)) return;
      nearestByWay.set(way, { point, gapM, cost: gapM * OFF_PATH_EFFORT });
    });
    const around = [...nearestByWay.values()];
    const driveways: number[] = [];
    nearestByWay.forEach(({ point }, way) => {
      network.isStop[point] = 1;
      if (doubtOf(network.ways[way]!.traits) !== null) driveways.push(point);
    });
    // With no way for cars beside it, it lies on one that a search does not ask for.
    const isOnOpenRoad =
      around.length === 0 ||
      (driveways.length > 0
        ? hasRoadWithin(place, BY_THE_ROAD_M)
        : place.kind === 'trailhead' || hasRoadWithin(place, DOUBTFUL_STRAIGHT_M));
    return { place, around, driveways, isOnOpenRoad };
  });

  const doubtful = carParks.filter((each) => !each.isOnOpenRoad && each.driveways.length > 0);
  const drivable = new Set(await reachedByCar(network, roadsides, doubtful));
  const cutOff = doubtful.filter((each) => !drivable.has(each));
  const perhapsDrivable = new Set(await reachedByCar(network, unread, cutOff));
  const starts: Starts = new Map();
  for (const point of unread) addStart(starts, { point, cost: 0, gapM: 0, kind: 'unread' });
  for (const point of roadsides) {
    addStart(starts, { point, cost: ROADSIDE_COST, gapM: 0, kind: 'road' });
  }
  for (const carPark of carParks) {
    const { place, around, isOnOpenRoad } = carPark;
    const isSure = isOnOpenRoad || drivable.has(carPark);
    if (!isSure && !perhapsDrivable.has(carPark)) continue;
    const kind = isSure ? (place.kind as StartKind) : 'unread';
    for (const approach of around) addStart(starts, { ...approach, kind });
  }
  return starts;
}

const HIKER_REACH_M = 300;
// A fix cannot tell paths apart that lie this close. A farther one is not the hiker's.
const FIX_ERROR_M = 30;

/** Where a walk from a hiker's position may begin: on the path that they are on, or nearest to. */
export function findStartsFrom(network: Network, here: LatLon, unread: LatLon[]): Starts {
  const { open } = findApproaches(network, here, HIKER_REACH_M, 'start');
  const starts: Starts = new Map();
  if (open.length === 0) return starts;
  const nearestM = Math.min(...open.map(({ gapM }) => gapM));
  const leastCost = Math.min(...open.map(({ cost }) => cost));
  for (const approach of open.filter(({ gapM }) => gapM <= nearestM + FIX_ERROR_M)) {
    addStart(starts, { ...approach, cost: approach.cost - leastCost, kind: 'here' });
  }
  for (const exit of unread) {
    for (const point of stopsAt(network, exit)) {
      addStart(starts, { point, cost: distanceM(exit, here), gapM: 0, kind: 'unread' });
    }
  }
  return starts;
}
