import type { LatLon } from '../geo/geo';

export const FINGER_REACH = 22;
const PATH_REACH = 14;
// How far a marker is drawn from its middle. Its hit box is larger, and square.
const MARKER_RADIUS = 10;

/** The key of the position's dot among the markers. */
export const POSITION_KEY = 'position';

export interface Hit {
  key: string;
  pointsAway: number;
}

/** What a renderer found drawn around a tap. */
export interface MapTap {
  ground: LatLon;
  /** Points from the top of the map. */
  y: number;
  /** Within a finger's reach: markers, and the dots of peaks that a crowd left no marker. */
  markers: Hit[];
  dots: Hit[];
  /** Labels that lie under the finger, the topmost first. */
  labelKeys: string[];
}

const nearest = (hits: Hit[]): Hit | undefined =>
  [...hits].sort((a, b) => a.pointsAway - b.pointsAway)[0];

/**
 * What is visibly under the finger wins: a marker, then a label. Only then comes the nearest thing
 * in reach: a path within `pathReach` points, if there is one, or else the thing with this `key`.
 */
export function readTap({ markers, dots, labelKeys }: MapTap): { key?: string; pathReach: number } {
  const under = nearest(markers.filter(({ pointsAway }) => pointsAway <= MARKER_RADIUS));
  const key = under?.key ?? labelKeys[0];
  if (key !== undefined) return { key, pathReach: 0 };
  const near = nearest(
    [...markers, ...dots].filter(({ pointsAway }) => pointsAway <= FINGER_REACH),
  );
  if (!near) return { pathReach: PATH_REACH };
  // Paths lead to summits, so a marker is measured from its edge and counts double.
  return { key: near.key, pathReach: Math.max(0, near.pointsAway - MARKER_RADIUS) / 2 };
}
