import type { Feature, FeatureCollection } from 'geojson';
import { collect, feature } from '../map/features';
import { keyOfWalk, partsByDifficulty, type Walk } from './walk';

function featuresOf(walk: Walk, chosen: boolean): Feature[] {
  const positions = walk.line.map(({ lon, lat }) => [lon, lat]);
  return [
    ...partsByDifficulty(walk).map(({ from, to, difficulty }) =>
      feature(
        { type: 'LineString', coordinates: positions.slice(from, to + 1) },
        { difficulty, chosen },
      ),
    ),
    feature({ type: 'Point', coordinates: positions[0]! }, { chosen }),
  ];
}

/** The walks that an open card offers, under the one that is followed. */
export const walkFeatures = (offered: Walk[], followed: Walk | null): FeatureCollection =>
  collect([
    ...offered
      .filter((walk) => !followed || keyOfWalk(walk) !== keyOfWalk(followed))
      .flatMap((walk) => featuresOf(walk, false)),
    ...(followed ? featuresOf(followed, true) : []),
  ]);
