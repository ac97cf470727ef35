import { Asset } from 'expo-asset';
import { Map as MapLibre, type LayerSpecification, type StyleSpecification } from 'maplibre-gl';
import { MAX_PITCH, MAX_ZOOM, type Camera } from '@/domain/camera';
import { NO_FEATURES } from '@/domain/map-features';
import { MAPBOX_TOKEN } from '@/lib/build-settings';
import { demo } from '@/lib/demo/demo';
import { fonts, type Scheme } from '@/theme/tokens';
import { lookAround, type Drawn } from './look-around';
import { MARKER_SCALE, markerImages } from './marker-images';
import { groundLayers, overlays, type Overlay } from './overlays';
import { MOVE_MS, type TerrainMapProps } from './types';

const MAPBOX_TERRAIN = {
  tiles: `https://api.mapbox.com/v4/mapbox.terrain-rgb/{z}/{x}/{y}.pngraw?access_token=${MAPBOX_TOKEN}`,
  maxzoom: 14,
  credit: '© Mapbox',
};
export const terrain = demo ? demo.terrain : MAPBOX_TOKEN ? MAPBOX_TERRAIN : null;

// maplibre draws both better when the mesh and the shading each have a source.
const TERRAIN_SOURCES = ['terrain', 'shading'];
const RETRY_TILES_MS = 10_000;

/** With no glyph server, maplibre draws labels in the page's own fonts. */
export const webOverlays = (scheme: Scheme): Overlay[] => overlays(scheme, [fonts.words]);

function styleFor(scheme: Scheme): StyleSpecification {
  const { background, hillshade } = groundLayers(scheme);
  const style: StyleSpecification = {
    version: 8,
    sources: {},
    layers: [background as LayerSpecification],
  };
  if (terrain) {
    const { tiles, maxzoom } = terrain;
    const encoding = demo ? 'terrarium' : 'mapbox';
    for (const id of TERRAIN_SOURCES) {
      style.sources[id] = { type: 'raster-dem', tiles: [tiles], tileSize: 256, maxzoom, encoding };
    }
    style.terrain = { source: 'terrain' };
    style.layers.push({ ...hillshade, source: 'shading' } as LayerSpecification);
  }
  for (const { id, layers } of webOverlays(scheme)) {
    style.sources[id] = { type: 'geojson', data: NO_FEATURES };
    style.layers.push(...layers.map((layer) => ({ ...layer, source: id }) as LayerSpecification));
  }
  return style;
}

function reportTiles(map: MapLibre, report: (loaded: boolean) => void): void {
  let hasFailed = false;
  map.on('error', (event) => {
    if (!('tile' in event)) return console.error(event.error);
    hasFailed = true;
    report(false);
  });
  map.on('sourcedata', ({ sourceId, tile }: { sourceId: string; tile?: { state: string } }) => {
    if (tile?.state === 'loaded' && TERRAIN_SOURCES.includes(sourceId)) report(true);
  });
  // Unlike Mapbox on a phone, maplibre never asks for a failed tile again.
  const timer = setInterval(() => {
    if (hasFailed) TERRAIN_SOURCES.forEach((id) => map.refreshTiles(id));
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
    style: styleFor(scheme),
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

  const styled = map.once('style.load');
  const images = Object.entries(markerImages).map(async ([name, image]) => {
    const [{ data }] = await Promise.all([map.loadImage(Asset.fromModule(image).uri), styled]);
    map.addImage(name, data, { pixelRatio: MARKER_SCALE });
  });
  return {
    map,
    ready: Promise.allSettled([styled, ...images, document.fonts.load(`12px ${fonts.words}`)]),
  };
}
