import type { Feature, FeatureCollection, Geometry, Position } from 'geojson';
import { unsearchedGround } from '../geo/coverage';
import { formatHeight } from '../quantities/format';
import { clamp, type LatLon, type Points } from '../geo/geo';
import { boxOf, overlaps, type CellRange } from '../geo/grid';
import { byMarkerPriority, isNamed, stateOf, type Peak } from '../peaks/peaks';
import type { RoutePoint } from '../journal/records';
import { lineOf } from '../trails/traits';
import type { Trail } from '../trails/trails';
import type { Units } from '../quantities/units';

const collect = (features: Feature[]): FeatureCollection => ({
  type: 'FeatureCollection',
  features,
});
const feature = (geometry: Geometry, properties: Feature['properties']): Feature => ({
  type: 'Feature',
  geometry,
  properties,
});

export type MapSources = Partial<
  Record<
    | 'veil'
    | 'outline'
    | 'trails'
    | 'chosenTrail'
    | 'wayUp'
    | 'route'
    | 'places'
    | 'chosenPlace'
    | 'peaks'
    | 'chosenPeak'
    | 'accuracy'
    | 'position',
    FeatureCollection
  >
>;

export const NO_FEATURES = collect([]);

export function peakFeatures(peaks: Peak[], units: Units): FeatureCollection {
  return collect(
    [...peaks].sort(byMarkerPriority).map((peak, rank) => {
      const name = isNamed(peak) ? peak.name : '';
      const height = peak.elevationM === null ? '' : formatHeight(peak.elevationM, units);
      return feature(
        { type: 'Point', coordinates: [peak.lon, peak.lat] },
        {
          key: peak.key,
          rank,
          state: stateOf(peak),
          saved: peak.summitId !== null,
          name,
          height: name && height ? `\n${height}` : height,
        },
      );
    }),
  );
}

function positionsOf(points: Points): Position[] {
  const count = points.length / 2;
  const positions = new Array<Position>(count);
  for (let i = 0; i < count; i++) positions[i] = [points[2 * i]!, points[2 * i + 1]!];
  return positions;
}

export const trailFeatures = (trails: Trail[]): FeatureCollection =>
  collect(
    trails.flatMap(({ id, ways }) =>
      ways.map((way) =>
        feature(
          { type: 'LineString', coordinates: positionsOf(way.points) },
          // Text, since a renderer may keep a number in fewer bits than an id needs.
          { trail: String(id), line: lineOf(way) },
        ),
      ),
    ),
  );

export const routeFeatures = (route: RoutePoint[]): FeatureCollection =>
  collect([
    feature({ type: 'LineString', coordinates: route.map(([lat, lon]) => [lon, lat]) }, {}),
  ]);

export const positionFeatures = ({ lat, lon }: LatLon, isOld: boolean): FeatureCollection =>
  collect([feature({ type: 'Point', coordinates: [lon, lat] }, { isOld })]);

/** A veil over all ground but the searched areas that reach into the window. */
export function veilFeatures(areas: CellRange[], window: CellRange): FeatureCollection {
  const gaps = unsearchedGround(areas.filter((area) => overlaps(area, window)));
  const coordinates = gaps.map(boxOf).map(({ west, east, ...box }) => {
    const south = clamp(box.south, -85, 85);
    const north = clamp(box.north, -85, 85);
    return [
      [
        [west, south],
        [east, south],
        [east, north],
        [west, north],
        [west, south],
      ],
    ];
  });
  return collect([feature({ type: 'MultiPolygon', coordinates }, {})]);
}
