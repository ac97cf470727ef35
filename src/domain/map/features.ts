import type { Feature, FeatureCollection, Geometry, Position } from 'geojson';
import { groundToVeil } from '../geo/coverage';
import { formatHeight } from '../quantities/format';
import { clamp, degreeSize, type LatLon } from '../geo/geo';
import { boxOf, overlaps, type CellRange } from '../geo/grid';
import { byMarkerPriority, isNamed, stateOf, type Peak } from '../peaks/peaks';
import type { RoutePoint } from '../journal/records';
import { statureAmong } from '../peaks/stature';
import type { Place } from '../places/places';
import type { Fix } from './fix';
import { POSITION_KEY } from './tap';
import { edgeOf } from './veil-edge';
import type { Units } from '../quantities/units';

export const collect = (features: Feature[]): FeatureCollection => ({
  type: 'FeatureCollection',
  features,
});
export const feature = (geometry: Geometry, properties: Feature['properties']): Feature => ({
  type: 'Feature',
  geometry,
  properties,
});

export type MapSources = Partial<
  Record<
    | 'veil'
    | 'outline'
    | 'trails'
    | 'trailLabels'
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

export function peakFeatures(peaks: Peak[], units: Units, step = 1): FeatureCollection {
  const statureOf = statureAmong(peaks, step);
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
          stature: statureOf(peak),
          name,
          height: name && height ? `\n${height}` : height,
        },
      );
    }),
  );
}

export const placeFeatures = (places: Place[]): FeatureCollection =>
  collect(
    places.map(({ key, kind, name, lat, lon }) =>
      feature({ type: 'Point', coordinates: [lon, lat] }, { key, kind, name: name ?? '' }),
    ),
  );

export const routeFeatures = (route: RoutePoint[]): FeatureCollection =>
  collect([
    feature({ type: 'LineString', coordinates: route.map(([lat, lon]) => [lon, lat]) }, {}),
  ]);

export const positionFeatures = (
  { lat, lon }: LatLon,
  isOld: boolean,
  heading: number | null,
): FeatureCollection =>
  collect([
    feature(
      { type: 'Point', coordinates: [lon, lat] },
      { key: POSITION_KEY, isOld, ...(heading !== null && !isOld && { heading }) },
    ),
  ]);

const CIRCLE_CORNERS = 48;

/** The ground that the user may really be on. */
export function accuracyFeatures({ lat, lon, accuracyM }: Fix): FeatureCollection {
  if (!accuracyM) return NO_FEATURES;
  const { east, north } = degreeSize(lat);
  const ring = Array.from({ length: CIRCLE_CORNERS + 1 }, (_, corner) => {
    const turn = (2 * Math.PI * (corner % CIRCLE_CORNERS)) / CIRCLE_CORNERS;
    return [lon + (Math.cos(turn) * accuracyM) / east, lat + (Math.sin(turn) * accuracyM) / north];
  });
  return collect([feature({ type: 'Polygon', coordinates: [ring] }, {})]);
}

function ringAround(range: CellRange): Position[] {
  const { west, east, ...box } = boxOf(range);
  const south = clamp(box.south, -85, 85);
  const north = clamp(box.north, -85, 85);
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

export const outlineFeatures = (range: CellRange): FeatureCollection =>
  collect([feature({ type: 'Polygon', coordinates: [ringAround(range)] }, {})]);

/** A veil over all ground but the searched areas that reach into the window. */
export function veilFeatures(areas: CellRange[], window: CellRange): FeatureCollection {
  const gaps = groundToVeil(areas.filter((area) => overlaps(area, window)));
  const coordinates = gaps.map((gap) => [ringAround(gap)]);
  return collect([
    feature({ type: 'MultiPolygon', coordinates }, {}),
    feature({ type: 'MultiLineString', coordinates: edgeOf(gaps) }, { edge: true }),
  ]);
}
