import { useEffect } from 'react';
import { TRAIL_ZOOM } from '@/domain/map/windows';
import { placeToFit, showInBand, type FreeBand } from '@/domain/map/camera';
import { boundsOf, placesOf } from '@/domain/geo/geo';
import { markShown, moveCamera, useViewport } from '@/store/viewport';

const PEAK_ZOOM = 12;
const CLOSEST_TRAIL_ZOOM = 14.5;

/** Brings a selection made in a list, or on another screen, into the free part of the map. */
export function useShowSelection(band: FreeBand): void {
  const { selection, needsShowing, view } = useViewport();
  useEffect(() => {
    if (!needsShowing || !selection || !view) return;
    const place =
      selection.kind === 'peak'
        ? { ...selection.peak, zoom: view.zoom < TRAIL_ZOOM ? PEAK_ZOOM : view.zoom }
        : placeToFit(
            boundsOf(selection.trail.ways.flatMap((way) => placesOf(way.points))),
            { width: view.width, height: Math.max(120, band.bottom - band.top) },
            CLOSEST_TRAIL_ZOOM,
          );
    markShown();
    moveCamera(showInBand(place, view, band));
  }, [selection, needsShowing, view, band]);
}
