import type { LatLon } from '../geo/geo';
import type { Milestone } from '../geo/line';
import type { PlaceKind } from '../places/places';
import { difficultyOf, type Difficulty } from '../trails/difficulty';
import { USE, type WayTraits } from '../trails/traits';

/** The peak or place that a walk leads to, or the trail that it is. */
export interface Subject extends LatLon {
  kind: 'peak' | 'trail' | PlaceKind;
  key: string;
  name: string;
  elevationM: number | null;
}

/** A named place, and how far and in which direction from it an end of a walk lies. */
export interface Landmark {
  name: string;
  metres: number;
  heading: number;
  /** It is near enough for the end to go by its name. */
  isNamesake: boolean;
  /** Where a village lies that a start is named after, unless the start is in it. */
  village?: LatLon;
  /** How far above that village the start lies, once heights are known. */
  aboveM?: number;
}

export const START_KINDS = ['parking', 'trailhead', 'road', 'path', 'here'] as const;
export type StartKind = (typeof START_KINDS)[number];

/** A stretch of one way. A ford, gate or ladder that is mapped as a point is a leg of no length. */
export interface Leg {
  /** Its one-way bits are relative to the walk's direction. */
  traits: WayTraits;
  lengthM: number;
  /** It runs on from the leg before to this index of the line. */
  to: number;
}

/** Heights along a walk, from its start. */
export type Profile = { atM: number; heightM: number }[];

/** A line that someone may follow: a way up, a way from here or a trail. */
export interface Walk {
  subject: Subject;
  startKind: StartKind;
  startLandmark: Landmark | null;
  /** Only a trail needs one, since other walks end at their subject. */
  endLandmark: Landmark | null;
  line: Milestone[];
  legs: Leg[];
  lengthM: number;
  /** From its last point to its peak or place. */
  shortM: number;
  /** A mapped path that comes nearer than the walk does, but is closed or does not join it. */
  nearerPath: WayTraits | null;
  /** Part of it was searched before the app asked for gates, fords and ladders. */
  isUnchecked: boolean;
  /** Marked routes and named paths, in the order they are met. */
  follows: { name: string; metres: number }[];
  /** Peaks, huts and water beside it, in order. */
  sights: { kind: Subject['kind']; name: string; atM: number }[];
  /** Null while any height is missing. */
  profile: Profile | null;
}

export const subjectOf = (
  kind: Subject['kind'],
  { key, name, lat, lon, elevationM }: Omit<Subject, 'kind'>,
): Subject => ({ kind, key, name, lat, lon, elevationM });

/** Where a new way from here should lead, for someone who has left a walk. */
export function goalOf({ subject, line }: Walk): Subject {
  if (subject.kind !== 'trail') return subject;
  const { lat, lon } = line[line.length - 1]!;
  return {
    kind: 'trailhead',
    key: `end-of-${subject.key}`,
    name: `The end of ${subject.name}`,
    lat,
    lon,
    elevationM: null,
  };
}

/** Tells a walk from the others on its card, and from what a new search has made of it. */
export const keyOfWalk = ({ subject, startKind, line, lengthM }: Walk): string =>
  [subject.key, startKind, line[0]!.lat, line[0]!.lon, line[1]!.lat, Math.round(lengthM)].join();

const SHORTEST_WALK_M = 30;

export const isWorthWalking = ({ lengthM }: Walk): boolean => lengthM >= SHORTEST_WALK_M;

const ONE_WAY = USE.forwardOnly | USE.backwardOnly;

/** A way's traits for someone who walks it against the order of its points. */
export const walkedBackward = (traits: WayTraits): WayTraits =>
  traits.flags & ONE_WAY ? { ...traits, flags: traits.flags ^ ONE_WAY } : traits;

/** The stretches of a walk's line that have one difficulty, as indexes of the line. */
export function partsByDifficulty({
  legs,
}: Walk): { from: number; to: number; difficulty: Difficulty }[] {
  const parts: ReturnType<typeof partsByDifficulty> = [];
  for (const { traits, to } of legs) {
    const last = parts[parts.length - 1];
    const from = last?.to ?? 0;
    const difficulty = difficultyOf(traits);
    if (last?.difficulty === difficulty) last.to = to;
    else if (to > from) parts.push({ from, to, difficulty });
  }
  return parts;
}
