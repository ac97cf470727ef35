import { Map as MapLibre } from 'maplibre-gl';
import { MAX_PITCH, MAX_ZOOM, type Camera } from '@/domain/map/camera';
import { STALL_MS, type TileNews } from '@/domain/map/tile-health';
import { transformRequest } from '@/lib/offline-maps/maplibre-requests';
import { useSettings } from '@/store/settings';
import type { Scheme } from '@/theme/tokens';
import { hitTest, type MapQueries } from './hit-test';
import { addImagesAndFonts, styleFor, TILE_SOURCES } from './style/maplibre-style';
import { heightsOn } from './terrain-heights.web';
import { MOVE_MS, type TerrainMapProps } from './types';

const RETRY_TILES_MS = 10_000;

function reportTiles(map: MapLibre, report: (news: TileNews) => void): void {
  let hasFailed = false;
  let stall: ReturnType<typeof setTimeout> | undefined;
  const isWaiting = (): boolean => TILE_SOURCES.some((id) => !map.isSourceLoaded(id));
  const awaitTiles = (): void => {
    stall ??= setTimeout(() => {
      stall = undefined;
      if (isWaiting()) report('stalled');
    }, STALL_MS);
  };
  map.on('error', (event) => {
    if (!('tile' in event)) return console.error(event.error);
    hasFailed = true;
    report('failed');
  });
  map.on('sourcedataloading', ({ sourceId }) => TILE_SOURCES.includes(sourceId) && awaitTiles());
  map.on('sourcedata', ({ sourceId, tile }: { sourceId: string; tile?: { state: string } }) => {
    if (tile?.state !== 'loaded' || !TILE_SOURCES.includes(sourceId)) return;
    report('loaded');
    clearTimeout(stall);
    stall = undefined;
    awaitTiles();
  });
  // Unlike Mapbox on a phone, maplibre never asks for a failed tile again.
  const timer = setInterval(() => {
    if (hasFailed) TILE_SOURCES.forEach((id) => map.refreshTiles(id));
    hasFailed = false;
  }, RETRY_TILES_MS);
  map.on('remove', () => {
    clearInterval(timer);
    clearTimeout(stall);
  });
}

export const cameraOf = (map: MapLibre): Camera => ({
  lat: map.getCenter().lat,
  lon: map.getCenter().lng,
  zoom: map.getZoom(),
  bearing: map.getBearing(),
  pitch: map.getPitch(),
  lift: (map.getPadding().bottom ?? 0) / 2,
});

export function fly(map: MapLibre, { lat, lon, zoom, bearing, pitch, lift = 0 }: Camera): void {
  const padding = { bottom: 2 * lift };
  map.flyTo({ center: [lon, lat], zoom, bearing, pitch, padding, duration: MOVE_MS });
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
    transformRequest,
  });
  map.setPadding({ bottom: 2 * (opening.lift ?? 0) });
  map.on('movestart', ({ originalEvent }) => originalEvent && props().onGesture?.());
  const offerTerrain = (): void => props().onTerrain?.(heightsOn(map));
  map.on('moveend', async () => {
    // A flight also ends when the next one begins, which is no rest.
    await Promise.resolve();
    if (map.isMoving()) return;
    props().onCameraRest?.(cameraOf(map));
    offerTerrain();
  });
  map.on('idle', offerTerrain);
  map.on('remove', () => props().onTerrain?.(null));
  map.on('click', async ({ point: { x, y }, lngLat }) => {
    const drawn: MapQueries = {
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
    props().onTap?.(await hitTest(drawn, [x, y], { lat: lngLat.lat, lon: lngLat.wrap().lng }));
  });
  reportTiles(map, (news) => props().onTile?.(news));

  return { map, ready: addImagesAndFonts(map) };
}
