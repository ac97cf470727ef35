import type { Box, LatLon, Points } from '../geo/geo';
import type { WayKind, WayTraits } from './traits';

export interface CachedWay {
  /** The cache's own number for it, which a refresh changes. */
  id: number;
  osmId: number;
  name: string | null;
  otherNames: string[];
  traits: WayTraits;
  /** The marked routes that follow it. */
  routeIds: number[];
  points: Points;
  lengthM: number;
}

export interface StoredWay extends CachedWay {
  /** A close search brought it. */
  isClose: boolean;
  /** A wide search brings it too. */
  isNamedPath: boolean;
}

/** A ford, ladder, gate or hazard that is mapped as one point of a way. */
export interface Obstacle extends LatLon, Pick<WayTraits, 'flags' | 'notes'> {}

/** A marked route, or ways of one name that join. */
export interface Trail {
  key: string;
  name: string;
  ref: string | null;
  isRoute: boolean;
  lengthM: number;
  /** Some of it may not have been fetched, so its length and parts are only those known. */
  isPartial: boolean;
  bounds: Box;
  /** Each combination of traits once, with the length that has it. */
  parts: { traits: WayTraits; lengthM: number }[];
}

export const ROUTE_KEY = 'route-';
export const routeKey = (osmId: number): string => ROUTE_KEY + osmId;

const NAMED_KEY = 'way-';
/** A named trail goes by the lowest id among its ways. */
export const namedTrailKey = (osmId: number): string => NAMED_KEY + osmId;
export const wayInKey = (key: string): number | null =>
  key.startsWith(NAMED_KEY) ? parseInt(key.slice(NAMED_KEY.length), 10) : null;

const isStreet = (kind: WayKind): boolean =>
  kind === 'road' || kind === 'lane' || kind === 'service';

/** Unnamed steps may link two parts of a named trail. */
export const canBeInTrail = ({ name, routeIds, traits }: CachedWay): boolean =>
  name !== null || routeIds.length > 0 || traits.kind === 'steps';

/** A street's name does not make it a trail. */
export const hasTrailName = (way: CachedWay): boolean =>
  way.name !== null && !isStreet(way.traits.kind);

/** How much a way stands out on the map, most first. Their order is stored. */
export const WAY_CLASSES = ['route', 'named', 'path', 'track'] as const;
export type WayClass = (typeof WAY_CLASSES)[number];

export function wayClassOf(way: CachedWay): WayClass {
  if (way.routeIds.length > 0) return 'route';
  if (hasTrailName(way)) return 'named';
  return way.traits.kind === 'track' || isStreet(way.traits.kind) ? 'track' : 'path';
}
