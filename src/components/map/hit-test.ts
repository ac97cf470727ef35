import type { Feature, Point, Position } from 'geojson';
import type { LatLon } from '@/domain/geo/geo';
import { FINGER_REACH, type Hit, type MapTap } from '@/domain/map/tap';
import { TAPPABLE } from './style/overlays';

/** The two things that a renderer must be able to tell, in points. */
export interface MapQueries {
  within(reach: number, layers: string[]): Promise<Feature[]>;
  onScreen(position: Position): Promise<Position>;
}

const keyOf = ({ properties }: Feature): string => String(properties?.key);

export async function hitTest(
  drawn: MapQueries,
  [x, y]: [number, number],
  ground: LatLon,
): Promise<MapTap> {
  const hitsIn = async (layers: string[]): Promise<Hit[]> =>
    Promise.all(
      (await drawn.within(FINGER_REACH, layers)).map(async (feature) => {
        const [atX, atY] = await drawn.onScreen((feature.geometry as Point).coordinates);
        return { key: keyOf(feature), pointsAway: Math.hypot(atX! - x, atY! - y) };
      }),
    );
  const [markers, dots, labels] = await Promise.all([
    hitsIn(TAPPABLE.markers),
    hitsIn(TAPPABLE.dots),
    drawn.within(1, TAPPABLE.labels),
  ]);
  return { ground, y, markers, dots, labelKeys: labels.map(keyOf) };
}
