import { clamp, degreeSize, RADIANS, wrapLon } from '../geo/geo';
import { CELL_DEGREES, cellsNear, middleOfCell } from '../geo/grid';
import type { Detail } from '../trails/lines';
import { centreMetresPerPoint, pointsAhead, perspectiveScale, type MapView } from './camera';

export const TRAIL_ZOOM = 11;
// A pan onto lower ground lowers the zoom, which must not take the paths away.
const ZOOM_DRIFT = 0.4;
const FULL_ZOOM = 14;
const MEDIUM_ZOOM = 12.3;
// Toward the horizon paths end where the ground is drawn as small as at this zoom, or this far off.
const FARTHEST_ZOOM = 9.7;
const FARTHEST_M = 40_000;
// Ground that lies lower than the centre brings more into view than a flat map would.
const RELIEF_M = 500;
const MARGIN = 0.15;
const ZOOM_MARGIN = 0.3;
// Where not all can be drawn, the margin gives way to the far side of the screen.
const OFF_SCREEN_WEIGHT = 8;

/** The cells whose paths are drawn, by detail, each list nearest first. */
export interface PathWindow extends Record<Detail, number[]> {
  zoom: number;
}

/** The cells under the view, which a tilt widens toward the horizon. */
function windowOf(view: MapView, hasMargin: boolean): PathWindow {
  const zoom = Math.max(view.zoom, TRAIL_ZOOM);
  const metres = centreMetresPerPoint(view);
  const degree = degreeSize(view.lat);
  const [sin, cos] = [Math.sin(view.bearing * RADIANS), Math.cos(view.bearing * RADIANS)];
  // From here on, lengths are in points at the view's centre.
  const [east, north] = [degree.east / metres, degree.north / metres];
  const cellAhead = (CELL_DEGREES / 2) * (Math.abs(east * sin) + Math.abs(north * cos));
  const cellAcross = (CELL_DEGREES / 2) * (Math.abs(east * cos) + Math.abs(north * sin));
  const margin = RELIEF_M / metres + (hasMargin ? MARGIN * Math.min(view.width, view.height) : 0);

  const smallest = (2 ** (zoom - FARTHEST_ZOOM) - 1) / (perspectiveScale(view, 1) - 1);
  const farthest = Math.min(FARTHEST_M / metres, smallest);
  const lift = view.lift ?? 0;
  const back = pointsAhead(view, -view.height / 2 - lift, farthest);
  const front = pointsAhead(view, view.height / 2 - lift, farthest);
  const halfWidth = (ahead: number): number =>
    (view.width / 2) * perspectiveScale(view, clamp(ahead, back, front));
  const reach = Math.hypot(Math.max(front, -back) + margin, halfWidth(front) + margin);

  const lon = wrapLon(view.lon);
  const found: { cell: number; detail: Detail; away: number }[] = [];
  for (const cell of cellsNear({ lat: view.lat, lon }, reach * metres)) {
    const middle = middleOfCell(cell);
    const x = (middle.lon - lon) * east;
    const y = (middle.lat - view.lat) * north;
    const ahead = x * sin + y * cos;
    const aside = Math.abs(x * cos - y * sin) - cellAcross - halfWidth(ahead + cellAhead);
    const offScreen = Math.max(0, aside, ahead - cellAhead - front, back - ahead - cellAhead);
    if (offScreen > margin) continue;
    const shrinking = Math.log2(perspectiveScale(view, clamp(ahead - cellAhead, back, front)));
    const seenAt = zoom - shrinking + (hasMargin ? ZOOM_MARGIN : 0);
    const detail = seenAt >= FULL_ZOOM ? 'full' : seenAt >= MEDIUM_ZOOM ? 'medium' : 'coarse';
    found.push({ cell, detail, away: Math.hypot(x, y) + OFF_SCREEN_WEIGHT * offScreen });
  }
  const window: PathWindow = { zoom: view.zoom, full: [], medium: [], coarse: [] };
  for (const { cell, detail } of found.sort((a, b) => a.away - b.away)) window[detail].push(cell);
  return window;
}

function holds(held: PathWindow, wanted: PathWindow): boolean {
  const asFine = new Set<number>();
  return (
    Math.abs(held.zoom - wanted.zoom) < 1 &&
    (['full', 'medium', 'coarse'] as const).every((detail) => {
      held[detail].forEach((cell) => asFine.add(cell));
      return wanted[detail].every((cell) => asFine.has(cell));
    })
  );
}

/** The window in memory while it holds the view, or else a new one with room to pan. */
export function pathWindowFor(view: MapView, held?: PathWindow | null): PathWindow | null {
  if (view.zoom < TRAIL_ZOOM - ZOOM_DRIFT) return null;
  return held && holds(held, windowOf(view, false)) ? held : windowOf(view, true);
}
