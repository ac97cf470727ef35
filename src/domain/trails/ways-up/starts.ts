import { distanceM, headingTo, type LatLon } from '../../geo/geo';
import type { Place } from '../../places/places';
import { eachPointNear, type MappedGround, type Network, type Work } from './network';
import type { Seed } from './spread';

export type StartKind = 'parking' | 'trailhead' | 'road';

export interface Landmark {
  name: string;
  /** From the landmark to the start. */
  metres: number;
  heading: number;
  /** It is near enough for the start to go by its name. */
  isNamesake: boolean;
}

export interface Start extends Seed {
  kind: StartKind;
}

// A car park is stored as its middle.
const PARKING_REACH_M = 60;
const OFF_PATH_EFFORT = 3;
// A bare roadside may have nowhere to leave a car, so a car park this much further still wins.
const ROADSIDE_COST = 250;
const STARTS_PER_STEP = 200;

/** The points where a walk may begin. */
export function* findStarts(network: Network, ground: MappedGround): Work<Map<number, Start>> {
  const starts = new Map<number, Start>();
  let count = 0;
  function add(place: LatLon, kind: StartKind): boolean {
    eachPointNear(network, place, kind === 'road' ? 0 : PARKING_REACH_M, (point, metres) => {
      const cost = kind === 'road' ? ROADSIDE_COST : metres * OFF_PATH_EFFORT;
      if (cost < (starts.get(point)?.cost ?? Infinity)) starts.set(point, { point, cost, kind });
      network.isStop[point] = 1;
    });
    return ++count % STARTS_PER_STEP === 0;
  }
  for (const junction of ground.roadJunctions) if (add(junction, 'road')) yield;
  for (const place of ground.places) {
    if ((place.kind === 'parking' || place.kind === 'trailhead') && add(place, place.kind)) yield;
  }
  return starts;
}

const NAMESAKE_M = 1200;

/**
 * Whose name a start takes, and from how far; the first that applies. A village comes before a car
 * park, since those in villages have names such as "Customers".
 */
const LANDMARKS: [Place['kind'], withinM: number][] = [
  ['pass', 400],
  ['village', NAMESAKE_M],
  ['trailhead', 300],
  ['parking', 300],
  ['pass', 800],
  ['hut', 300],
  // Further off, a village helps a driver more than a pass, which may be for walkers only.
  ['village', 10_000],
  ['pass', 10_000],
];

/** The place that a start is named after, or located by. */
export function landmarkFor(start: LatLon, places: Place[]): Landmark | null {
  const near = places
    .flatMap((place) =>
      place.name === null ? [] : { place, name: place.name, metres: distanceM(place, start) },
    )
    .sort((a, b) => a.metres - b.metres);
  const [found] = LANDMARKS.flatMap(([kind, withinM]) =>
    near.filter(({ place, metres }) => place.kind === kind && metres <= withinM),
  );
  if (!found) return null;
  const { place, name, metres } = found;
  return { name, metres, heading: headingTo(place, start), isNamesake: metres <= NAMESAKE_M };
}
