import {
  boundsOf,
  clamp,
  EQUATOR_DEGREE_M,
  EQUATOR_M,
  RADIANS,
  wrapLon,
  type Box,
  type LatLon,
} from '../geo/geo';
import { rangeAround, type CellRange } from '../geo/grid';

export interface MapPlace extends LatLon {
  zoom: number;
}

/** Without a zoom, the map picks the widest whose search brings every path. */
export type Destination = LatLon & { zoom?: number };

export interface Camera extends MapPlace {
  bearing: number;
  pitch: number;
  /** How many points above the view's middle the camera's centre is drawn. */
  lift?: number;
}

export interface Size {
  width: number;
  height: number;
}

export type MapView = Camera & Size;

export const OPENING_PITCH = 45;
export const MAX_PITCH = 75;
export const MAX_ZOOM = 18;
const MAX_SEARCH_M = 50_000;
// Snapping to cells adds under 4.5 km, which keeps the box within the limit.
const SEARCH_SQUARE_M = 45_000;
const MERCATOR_LIMIT = 85.051129;
// Both renderers use 512 px tiles and stand the camera 1.5 view heights from the centre.
const TILE_PX = 512;
const CAMERA_DISTANCE = 1.5;
// In view heights. A steep view reaches the horizon, and what is read for it must not.
const FARTHEST_AHEAD = 3;
// Strips of the view to leave out, in points.
const NOT_COVERED = { top: 0, bottom: 0 };

const worldPx = (zoom: number): number => TILE_PX * 2 ** zoom;
export const mercatorY = (lat: number): number =>
  Math.asinh(Math.tan(clamp(lat, -MERCATOR_LIMIT, MERCATOR_LIMIT) * RADIANS)) / (2 * Math.PI);
const latAt = (y: number): number => Math.atan(Math.sinh(2 * Math.PI * y)) / RADIANS;

export const centreMetresPerPoint = ({ lat, zoom }: MapPlace): number =>
  (EQUATOR_M * Math.cos(lat * RADIANS)) / worldPx(zoom);

/** How far ahead of the centre, in its points, the ground is at `up` points above it on screen. */
export function pointsAhead({ pitch, height }: MapView, up: number, farthest: number): number {
  const distance = CAMERA_DISTANCE * height;
  const drop = distance * Math.cos(pitch * RADIANS) - up * Math.sin(pitch * RADIANS);
  return drop > 0 ? Math.min(farthest, (up * distance) / drop) : farthest;
}

/** How much wider a point is on the ground there than at the centre. */
export const perspectiveScale = ({ pitch, height }: MapView, ahead: number): number =>
  1 + (ahead * Math.sin(pitch * RADIANS)) / (CAMERA_DISTANCE * height);

/** The width on flat ground of one point, `y` points from the view's top. */
export function metresPerPoint(view: MapView, y: number): number {
  const up = view.height / 2 - (view.lift ?? 0) - y;
  const ahead = pointsAhead(view, up, FARTHEST_AHEAD * view.height);
  return centreMetresPerPoint(view) * perspectiveScale(view, ahead);
}

/** East and north, in widths of the world, from the centre to the ground under a screen offset. */
function groundOffset(view: MapView, right: number, up: number, reachM: number): [number, number] {
  const farthest = Math.max(FARTHEST_AHEAD * view.height, reachM / centreMetresPerPoint(view));
  const points = pointsAhead(view, up, farthest);
  const across = (right * perspectiveScale(view, points)) / worldPx(view.zoom);
  const ahead = points / worldPx(view.zoom);
  const [sin, cos] = [Math.sin(view.bearing * RADIANS), Math.cos(view.bearing * RADIANS)];
  return [across * cos + ahead * sin, ahead * cos - across * sin];
}

const shifted = (from: LatLon, east: number, north: number): LatLon => ({
  lat: latAt(mercatorY(from.lat) + north),
  lon: wrapLon(from.lon) + east * 360,
});

/** The view with all that is at its centre drawn some points lower. */
export const pannedDown = (view: MapView, points: number): MapView => ({
  ...view,
  ...shifted(view, ...groundOffset(view, 0, points, 0)),
});

/**
 * Bounds of the flat ground under the view's corners. Longitudes may pass ±180°. Toward the
 * horizon it ends three view heights ahead, or at `reachM` if that is farther.
 */
export function groundInView(view: MapView, reachM = 0, covered = NOT_COVERED): Box {
  const corners = [-0.5, 0.5].flatMap((x) =>
    [covered.bottom - view.height / 2, view.height / 2 - covered.top].map((y) =>
      shifted(view, ...groundOffset(view, x * view.width, y - (view.lift ?? 0), reachM)),
    ),
  );
  return boundsOf([...corners, { lat: view.lat, lon: wrapLon(view.lon) }]);
}

/** The longer side of the ground that the view would cover untilted. */
const flatSpanM = (view: MapView): number =>
  Math.max(view.width, view.height) * centreMetresPerPoint(view);

/** Judged on an untilted view, so that tilting alone never blocks a search. */
export const isTooWideToSearch = (view: MapView): boolean => flatSpanM(view) > MAX_SEARCH_M;

/** The cells in view, up to the most that one search may ask for. */
export function searchBox(view: MapView, covered = NOT_COVERED): CellRange {
  // Tilting up to see the skyline must not widen the search.
  const ground = groundInView({ ...view, pitch: Math.min(view.pitch, OPENING_PITCH) }, 0, covered);
  const halfLat = SEARCH_SQUARE_M / 2 / EQUATOR_DEGREE_M;
  // The box is widest along the edge nearest the equator.
  const halfLon = halfLat / Math.cos(Math.max(0, Math.abs(view.lat) - halfLat - 0.02) * RADIANS);
  const lon = wrapLon(view.lon);
  return rangeAround({
    south: Math.max(ground.south, view.lat - halfLat),
    north: Math.min(ground.north, view.lat + halfLat),
    west: Math.max(ground.west, lon - halfLon),
    east: Math.min(ground.east, lon + halfLon),
  });
}

/** The centre of a box, and the zoom at which it fits a size whatever the bearing. */
export function placeToFit(box: Box, size: Size, closest: number): MapPlace {
  const [south, north] = [mercatorY(box.south), mercatorY(box.north)];
  const span = Math.hypot((box.east - box.west) / 360, north - south);
  const zoom = Math.log2((0.9 * Math.min(size.width, size.height)) / (span * TILE_PX));
  return {
    lat: latAt((south + north) / 2),
    lon: (box.west + box.east) / 2,
    zoom: clamp(zoom, 0, closest),
  };
}
