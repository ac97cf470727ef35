import type { Feature, FeatureCollection } from 'geojson';
import { lineOf } from '../traits';
import { keyOfWay, type WayUp } from './way-up';

function featuresOf({ line, legs }: WayUp, chosen: boolean): Feature[] {
  const positions = line.map(({ lon, lat }) => [lon, lat]);
  const features: Feature[] = [];
  let from = 0;
  legs.forEach(({ traits, to }, i) => {
    const next = legs[i + 1]?.traits;
    // One line for legs that look alike, or its dashes would begin anew at each junction.
    if (next && next.grade === traits.grade && lineOf(next) === lineOf(traits)) return;
    features.push({
      type: 'Feature',
      geometry: { type: 'LineString', coordinates: positions.slice(from, to + 1) },
      properties: { grade: traits.grade ?? -1, line: lineOf(traits), chosen },
    });
    from = to;
  });
  const start = { type: 'Point' as const, coordinates: positions[0]! };
  return [...features, { type: 'Feature', geometry: start, properties: { chosen } }];
}

/** The ways that an open card offers, under the one that was chosen. */
export const wayUpFeatures = (offered: WayUp[], chosen: WayUp | null): FeatureCollection => ({
  type: 'FeatureCollection',
  features: [
    ...offered
      .filter((way) => !chosen || keyOfWay(way) !== keyOfWay(chosen))
      .flatMap((way) => featuresOf(way, false)),
    ...(chosen ? featuresOf(chosen, true) : []),
  ],
});
