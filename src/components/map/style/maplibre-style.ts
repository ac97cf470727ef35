import { Asset } from 'expo-asset';
import type { Map as MapLibre, SourceSpecification, StyleSpecification } from 'maplibre-gl';
import { NO_FEATURES } from '@/domain/map/features';
import type { Units } from '@/domain/quantities/units';
import { webTiles } from '@/lib/web-tiles';
import { groundColours } from '@/theme/ground';
import { fonts, type Scheme } from '@/theme/tokens';
import { CONTOUR_LABELS, contourText } from './base-labels';
import { layersFor } from './layers';
import { markerImages } from './marker-images';
import { OVERLAY_SOURCES, SOURCE_OPTIONS } from './overlays';

/** With no glyph server, maplibre letters in the page's own fonts, and slants one that is called italic. */
const FONTS = { plain: [fonts.words], strong: [fonts.strong], slanted: ['Italic', fonts.words] };

function tileSources(): Record<string, SourceSpecification> {
  if (!webTiles) return {};
  const { base, terrain } = webTiles;
  const heights = {
    ...terrain,
    type: 'raster-dem' as const,
    tiles: [terrain.tiles],
    tileSize: 256,
  };
  return {
    // Vector tiles are fetched by a worker, which has no page to resolve an address against.
    base: { ...base, type: 'vector', tiles: [base.tiles.replace(/^\//, `${location.origin}/`)] },
    // maplibre draws both better when the mesh and the shading each have a source.
    terrain: heights,
    shading: heights,
  };
}

export const TILE_SOURCES = Object.keys(tileSources());

export function styleFor(scheme: Scheme, units: Units): StyleSpecification {
  const sources = tileSources();
  for (const id of Object.keys(OVERLAY_SOURCES))
    sources[id] = { type: 'geojson', data: NO_FEATURES, ...SOURCE_OPTIONS[id] };
  const { sky, haze } = groundColours[scheme];
  return {
    version: 8,
    sources,
    ...(webTiles && { terrain: { source: 'terrain' } }),
    sky: {
      'sky-color': sky,
      'horizon-color': haze,
      'fog-color': haze,
      'sky-horizon-blend': 0.5,
      'fog-ground-blend': 0.3,
    },
    layers: layersFor({ scheme, units, fonts: FONTS }).filter(
      (layer) => layer.type === 'background' || layer.source in sources,
    ),
  };
}

/** Call it as the map is made. Resolves once the map can take data, and does not wait for tiles. */
export function addImagesAndFonts(map: MapLibre): Promise<unknown> {
  const styled = map.once('style.load');
  const images = Object.entries(markerImages).map(async ([name, image]) => {
    // A web export keeps the scale in a file's name, but leaves it out of the address.
    const url = Asset.fromModule(image).uri.replace(/\.png$/, '@3x.png');
    const [{ data }] = await Promise.all([map.loadImage(url), styled]);
    map.addImage(name, data, { pixelRatio: 3 });
  });
  const faces = [fonts.words, fonts.strong].map((font) => document.fonts.load(`12px ${font}`));
  return Promise.allSettled([styled, ...images, ...faces]);
}

export function showUnits(map: MapLibre, units: Units): void {
  if (webTiles) map.setLayoutProperty(CONTOUR_LABELS, 'text-field', contourText(units));
}
