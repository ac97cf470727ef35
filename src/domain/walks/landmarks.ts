import { boxAround, boxHolds, distanceM, headingTo, type LatLon } from '../geo/geo';
import { boxAroundAll, nearestPassing, passingsNear, type Milestone } from '../geo/line';
import type { CachedPeak } from '../peaks/peaks';
import { titleOfPlace, type Place } from '../places/places';
import type { Route } from './route';
import type { Landmark, Walk } from './walk';

/** What gives walks their names. */
export interface Surroundings {
  places: Place[];
  peaks: CachedPeak[];
  routes: { osmId: number; name: string | null; ref: string | null }[];
}

export const LANDMARK_REACH_M = 8000;
const NAMESAKE_M = 1200;
const IN_THE_VILLAGE_M = 400;

/**
 * Whose name an end takes, and from how far; the first that applies. A village comes before a car
 * park, since those in villages have names such as "Customers".
 */
const LANDMARKS: [Place['kind'], withinM: number][] = [
  ['pass', 400],
  ['village', NAMESAKE_M],
  ['trailhead', 300],
  ['parking', 300],
  ['hut', 300],
  ['locality', 400],
  ['pass', 800],
  // Further off, a village helps a driver more than a pass, which may be for walkers only.
  ['village', LANDMARK_REACH_M],
  ['pass', LANDMARK_REACH_M],
];

function landmarkFor(end: LatLon, places: Place[]): Landmark | null {
  const around = boxAround(end, LANDMARK_REACH_M);
  const near = places
    .filter((place) => place.name !== null && boxHolds(around, place))
    .map((place) => ({ place, metres: distanceM(place, end) }))
    .sort((a, b) => a.metres - b.metres);
  for (const [kind, withinM] of LANDMARKS) {
    const found = near.find(({ place }) => place.kind === kind);
    if (!found || found.metres > withinM) continue;
    const { place, metres } = found;
    const heading = headingTo(place, end);
    const isNamesake = withinM <= NAMESAKE_M;
    const isOutside = kind === 'village' && isNamesake && metres > IN_THE_VILLAGE_M;
    const village = isOutside ? { lat: place.lat, lon: place.lon } : undefined;
    return { name: place.name!, metres, heading, isNamesake, village };
  }
  return null;
}

const SHORTEST_FOLLOWED_M = 100;

/** Stages and rival mappings of one route share a ref, give or take a space, and count once. */
function followedBy({ walk, ways }: Route, { routes }: Surroundings): Walk['follows'] {
  const routeNames = new Map(routes.map(({ osmId, ref, name }) => [osmId, ref ?? name]));
  const followed = new Map<string, Walk['follows'][number]>();
  ways.forEach((way, i) => {
    const counted = new Set<string>();
    for (const name of [...way.routeIds.map((id) => routeNames.get(id)), way.name]) {
      const key = name?.replaceAll(' ', '').toLowerCase();
      if (!name || !key || counted.has(key)) continue;
      counted.add(key);
      const entry = followed.get(key) ?? { name, metres: 0 };
      followed.set(key, { ...entry, metres: entry.metres + walk.legs[i]!.lengthM });
    }
  });
  return [...followed.values()].filter(({ metres }) => metres >= SHORTEST_FOLLOWED_M);
}

const SIGHT_REACH_M = 150;
const SIGHTS = new Set<Place['kind']>(['hut', 'shelter', 'spring', 'water']);

function sightsAlong(line: Milestone[], { places, peaks }: Surroundings): Walk['sights'] {
  const around = boxAroundAll(line, SIGHT_REACH_M);
  return [
    ...places.flatMap((place) =>
      SIGHTS.has(place.kind) ? { ...place, name: titleOfPlace(place) } : [],
    ),
    ...peaks.flatMap(({ name, lat, lon }) =>
      name === null ? [] : { kind: 'peak' as const, name, lat, lon },
    ),
  ]
    .filter((sight) => boxHolds(around, sight))
    .flatMap((sight) => {
      const passing = nearestPassing(passingsNear(line, sight, SIGHT_REACH_M));
      return passing ? { kind: sight.kind, name: sight.name, atM: passing.atM } : [];
    })
    .sort((a, b) => a.atM - b.atM);
}

/** Names the ends of a card's routes, and what they follow and pass. */
export function nameWalks(routes: Route[], surroundings: Surroundings): Walk[] {
  const taken = new Set<string>();
  return routes.map((route) => {
    const { line, subject } = route.walk;
    const start = landmarkFor(line[0]!, surroundings.places);
    // Two starts by one village cannot both go by its name.
    if (start && taken.has(start.name)) start.isNamesake = false;
    if (start?.isNamesake) taken.add(start.name);
    const isTrail = subject.kind === 'trail';
    return {
      ...route.walk,
      startLandmark: start,
      endLandmark: isTrail ? landmarkFor(line[line.length - 1]!, surroundings.places) : null,
      follows: isTrail ? [] : followedBy(route, surroundings),
      sights: sightsAlong(line, surroundings).filter(({ name }) => name !== subject.name),
    };
  });
}
