import { Map as MapLibre } from 'maplibre-gl';
import { MAX_PITCH, MAX_ZOOM, type Camera } from '@/domain/map/camera';
import { useSettings } from '@/store/settings';
import type { Scheme } from '@/theme/tokens';
import { lookAround, type Drawn } from './look-around';
import { addImagesAndFonts, styleFor, TILE_SOURCES } from './style/maplibre-style';
import { MOVE_MS, type TerrainMapProps } from './types';

const RETRY_TILES_MS = 10_000;

function reportTiles(map: MapLibre, report: (loaded: boolean) => void): void {
  let hasFailed = false;
  map.on('error', (event) => {
    if (!('tile' in event)) return console.error(event.error);
    hasFailed = true;
    report(false);
  });
  map.on('sourcedata', ({ sourceId, tile }: { sourceId: string; tile?: { state: string } }) => {
    if (tile?.state === 'loaded' && TILE_SOURCES.includes(sourceId)) report(true);
  });
  // Unlike Mapbox on a phone, maplibre never asks for a failed tile again.
  const timer = setInterval(() => {
    if (hasFailed) TILE_SOURCES.forEach((id) => map.refreshTiles(id));
    hasFailed = false;
  }, RETRY_TILES_MS);
  map.on('remove', () => clearInterval(timer));
}

export function fly(map: MapLibre, { lat, lon, lift, ...angles }: Partial<Camera>): void {
  const center = lat === undefined || lon === undefined ? map.getCenter() : { lat, lng: lon };
  const padding = lift === undefined ? map.getPadding() : { bottom: 2 * lift };
  map.flyTo({ center, padding, ...angles, duration: MOVE_MS });
  // maplibre 5 leaves the camera at the height where a flight began, so a high peak would miss the screen.
  map._elevationFreeze = false;
}

/** Resolves once the map can take data. It does not wait for tiles, which may never come. */
export function createMap(
  container: HTMLElement,
  scheme: Scheme,
  props: () => TerrainMapProps,
): { map: MapLibre; ready: Promise<unknown> } {
  const { opening, isStill } = props();
  const map = new MapLibre({
    container,
    style: styleFor(scheme, useSettings.getState().units),
    center: [opening.lon, opening.lat],
    zoom: opening.zoom,
    bearing: opening.bearing,
    pitch: opening.pitch,
    maxPitch: MAX_PITCH,
    maxZoom: MAX_ZOOM,
    interactive: !isStill,
    attributionControl: false,
    // With a fade, labels are placed a few each frame, which takes seconds in a crowd.
    fadeDuration: 0,
  });
  map.setPadding({ bottom: 2 * (opening.lift ?? 0) });
  map.on('movestart', ({ originalEvent }) => originalEvent && props().onGesture?.());
  map.on('moveend', () => {
    const { lat, lng: lon } = map.getCenter();
    props().onCameraRest?.({
      lat,
      lon,
      zoom: map.getZoom(),
      bearing: map.getBearing(),
      pitch: map.getPitch(),
      lift: (map.getPadding().bottom ?? 0) / 2,
    });
  });
  map.on('click', async ({ point: { x, y }, lngLat }) => {
    const drawn: Drawn = {
      within: async (reach, layers) =>
        map.queryRenderedFeatures(
          [
            [x - reach, y - reach],
            [x + reach, y + reach],
          ],
          { layers },
        ),
      onScreen: async (position) => {
        const at = map.project(position as [number, number]);
        return [at.x, at.y];
      },
    };
    props().onTap?.(await lookAround(drawn, [x, y], { lat: lngLat.lat, lon: lngLat.wrap().lng }));
  });
  reportTiles(map, (loaded) => props().onTile?.(loaded));

  return { map, ready: addImagesAndFonts(map) };
}
