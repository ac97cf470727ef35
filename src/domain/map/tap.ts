import type { LatLon } from '../geo/geo';
import type { Peak } from '../peaks/peaks';
import { distanceToTrailM, type Trail } from '../trails/trails';

export const FINGER_REACH = 22;

/** What a renderer found drawn around a tap. */
export interface MapTap {
  ground: LatLon;
  /** Points from the top of the map. */
  y: number;
  markers: { key: string; pointsAway: number }[];
  /** Peaks whose label lies under the finger. */
  labelKeys: string[];
  trailIds: number[];
}

export type Selection = { kind: 'peak'; peak: Peak } | { kind: 'trail'; trail: Trail };

const least = <T>(items: T[], measure: (item: T) => number): T | undefined =>
  items.map((item) => ({ item, size: measure(item) })).sort((a, b) => a.size - b.size)[0]?.item;

/** The nearest peak within a finger's reach, else a label's peak, else the nearest trail. */
export function pickTapped(tap: MapTap, peaks: Peak[], trails: Trail[]): Selection | null {
  const inReach = tap.markers.filter(({ pointsAway }) => pointsAway <= FINGER_REACH);
  const key = least(inReach, ({ pointsAway }) => pointsAway)?.key ?? tap.labelKeys[0];
  const peak = peaks.find((candidate) => candidate.key === key);
  if (peak) return { kind: 'peak', peak };
  const touched = trails.filter(({ id }) => tap.trailIds.includes(id));
  const trail = least(touched, (candidate) => distanceToTrailM(tap.ground, candidate));
  return trail ? { kind: 'trail', trail } : null;
}
