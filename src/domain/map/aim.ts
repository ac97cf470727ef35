import { searchKindFor } from '../geo/coverage';
import type { Box } from '../geo/geo';
import {
  pannedDown,
  placeToFit,
  searchBox,
  type Destination,
  type MapView,
  type Size,
} from './camera';
import { searchKindAt } from './search-plan';
import { placeOf, type Selection } from './selection';
import { TRAIL_ZOOM } from './windows';

export interface Screen extends Size {
  /** The height of the map that is left free above a half-open sheet. */
  freeHeight: number;
  /**
   * Raises the camera's centre to the middle of that. It is exact on terrain, where aiming beside
   * a place would be off by the difference in height.
   */
  lift: number;
}

const CLOSEST_FIT = 14.5;
// A pan over terrain shifts the zoom, and one on the ground shifts the box by a cell.
const ZOOM_TO_SPARE = 0.2;
const CARD_MARGIN = 24;
// What is free between a walk's bar and the lowered list lies this far below the middle.
const BAR_OFFSET = 40;

/** The widest zoom, from the one at which paths draw, at which all in view gets the close search. */
function closeZoom(view: MapView): number {
  let tenths = 10 * TRAIL_ZOOM;
  const isWide = (zoom: number): boolean =>
    [searchKindAt({ ...view, zoom }), searchKindFor(searchBox({ ...view, zoom }))].includes('wide');
  while (isWide(tenths / 10 - ZOOM_TO_SPARE)) tenths++;
  return tenths / 10;
}

export function aimAt(view: MapView, { lat, lon, zoom }: Destination, keep?: 'orCloser'): MapView {
  const there = { ...view, lat, lon };
  return { ...there, zoom: zoom ?? Math.max(closeZoom(there), keep ? view.zoom : 0) };
}

export const aimAtBox = (view: MapView, screen: Screen, box: Box): MapView => ({
  ...view,
  ...placeToFit(box, { width: screen.width, height: screen.freeHeight }, CLOSEST_FIT),
  lift: screen.lift,
});

export const aimUnderBar = (view: MapView): MapView => pannedDown({ ...view, lift: 0 }, BAR_OFFSET);

export function aimAtSelection(view: MapView, screen: Screen, selection: Selection): MapView {
  const lifted = { ...view, lift: screen.lift };
  if (selection.kind === 'position') return view;
  if (selection.kind === 'trail') {
    const whole = aimAtBox(view, screen, selection.trail.bounds);
    // Fitting a long trail would take every other path off the map.
    if (whole.zoom >= TRAIL_ZOOM) return whole;
    return aimAt(lifted, { ...selection.at, zoom: TRAIL_ZOOM });
  }
  const { lat, lon } = placeOf(selection);
  return aimAt(lifted, { lat, lon }, 'orCloser');
}

/** Whether a card will cover what is `y` points from the top. */
export const isCovered = ({ height, lift, freeHeight }: Screen, y: number): boolean =>
  y > height / 2 - lift + freeHeight / 2 - CARD_MARGIN;
