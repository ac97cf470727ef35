import type { Feature, FeatureCollection } from 'geojson';
import { collect, feature } from '../../map/features';
import { partsByGrade } from './grades';
import { keyOfWay, type WayUp } from './way-up';

function featuresOf(way: WayUp, chosen: boolean): Feature[] {
  const positions = way.line.map(({ lon, lat }) => [lon, lat]);
  return [
    ...partsByGrade(way).map(({ from, to, grade }) =>
      feature(
        { type: 'LineString', coordinates: positions.slice(from, to + 1) },
        { grade: grade ?? -1, chosen },
      ),
    ),
    feature({ type: 'Point', coordinates: positions[0]! }, { chosen }),
  ];
}

/** The ways that an open card offers, under the one that was chosen. */
export const wayUpFeatures = (offered: WayUp[], chosen: WayUp | null): FeatureCollection =>
  collect([
    ...offered
      .filter((way) => !chosen || keyOfWay(way) !== keyOfWay(chosen))
      .flatMap((way) => featuresOf(way, false)),
    ...(chosen ? featuresOf(chosen, true) : []),
  ]);
