import type { Feature, Point, Position } from 'geojson';
import type { LatLon } from '@/domain/geo/geo';
import { FINGER_REACH, type MapTap } from '@/domain/map/tap';
import { TAPPABLE } from './style/overlays';

/** The two things that a renderer must be able to tell, in points. */
export interface Drawn {
  within(reach: number, layers: string[]): Promise<Feature[]>;
  onScreen(position: Position): Promise<Position>;
}

export async function lookAround(
  drawn: Drawn,
  [x, y]: [number, number],
  ground: LatLon,
): Promise<MapTap> {
  const [markers, labels, trails] = await Promise.all([
    drawn.within(FINGER_REACH, [...TAPPABLE.dots, 'saved-markers', 'chosen-marker']),
    drawn.within(1, TAPPABLE.labels),
    drawn.within(FINGER_REACH / 2, TAPPABLE.trails),
  ]);
  return {
    ground,
    y,
    markers: await Promise.all(
      markers.map(async ({ geometry, properties }) => {
        const [atX, atY] = await drawn.onScreen((geometry as Point).coordinates);
        return { key: String(properties?.key), pointsAway: Math.hypot(atX! - x, atY! - y) };
      }),
    ),
    labelKeys: labels.map(({ properties }) => String(properties?.key)),
    trailIds: trails.map(({ properties }) => Number(properties?.trail)),
  };
}
