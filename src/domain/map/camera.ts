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

export const OPENING_ZOOM = 11;
export const OPENING_PITCH = 45;
export const MAX_PITCH = 60;
export const MAX_ZOOM = 18;
const MAX_SEARCH_M = 50_000;
// Snapping to cells adds under 4.5 km, which keeps the box within the limit.
const SEARCH_SQUARE_M = 45_000;
const MERCATOR_LIMIT = 85.051129;
// Both renderers use 512 px tiles and stand the camera 1.5 view heights from the centre.
const TILE_PX = 512;
const CAMERA_DISTANCE = 1.5;

const worldPx = (zoom: number): number => TILE_PX * 2 ** zoom;
const mercatorY = (lat: number): number =>
  Math.asinh(Math.tan(clamp(lat, -MERCATOR_LIMIT, MERCATOR_LIMIT) * RADIANS)) / (2 * Math.PI);
const latAt = (y: number): number => Math.atan(Math.sinh(2 * Math.PI * y)) / RADIANS;

/** East and north, in widths of the world, from the centre to the ground under a screen offset. */
function groundOffset(view: MapView, right: number, up: number): [number, number] {
  const pitch = clamp(view.pitch, 0, MAX_PITCH) * RADIANS;
  const distance = CAMERA_DISTANCE * view.height;
  const scale = distance / (distance * Math.cos(pitch) - up * Math.sin(pitch)) / worldPx(view.zoom);
  const across = right * Math.cos(pitch) * scale;
  const ahead = up * scale;
  const [sin, cos] = [Math.sin(view.bearing * RADIANS), Math.cos(view.bearing * RADIANS)];
  return [across * cos + ahead * sin, ahead * cos - across * sin];
}

const shifted = (from: LatLon, east: number, north: number): LatLon => ({
  lat: latAt(mercatorY(from.lat) + north),
  lon: wrapLon(from.lon) + east * 360,
});

/** Bounds of the flat ground under the view's corners. Longitudes may pass ±180°. */
export function groundInView(view: MapView): Box {
  const corners = [-0.5, 0.5].flatMap((x) =>
    [-0.5, 0.5].map((y) =>
      shifted(view, ...groundOffset(view, x * view.width, y * view.height - (view.lift ?? 0))),
    ),
  );
  return boundsOf([...corners, { lat: view.lat, lon: wrapLon(view.lon) }]);
}

/** The longer side of the ground that the view would cover untilted. */
const flatSpanM = ({ lat, zoom, width, height }: MapView): number =>
  (Math.max(width, height) * EQUATOR_M * Math.cos(lat * RADIANS)) / worldPx(zoom);

/** Judged on an untilted view, so that tilting alone never blocks a search. */
export const isTooWideToSearch = (view: MapView): boolean => flatSpanM(view) > MAX_SEARCH_M;

/** The widest zoom at which an untilted view fits the search square. */
export const zoomToSearch = (view: MapView): number =>
  view.zoom + Math.log2(flatSpanM(view) / SEARCH_SQUARE_M);

/** The ground that "Search this area" asks for and the sheet lists. */
export function searchBox(view: MapView): CellRange {
  const ground = groundInView(view);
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

/** The top and bottom, in points from the view's top, of the map that nothing covers. */
export interface FreeBand {
  top: number;
  bottom: number;
}

/**
 * Puts a place in the middle of the free band. Lifting the centre is exact on terrain, where
 * aiming beside the place would be off by the difference in height.
 */
export const showInBand = (
  { lat, lon, zoom }: MapPlace,
  { height }: Size,
  band: FreeBand,
): Partial<Camera> => ({
  lat,
  lon,
  zoom,
  lift: Math.max(0, (height - band.top - band.bottom) / 2),
});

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
