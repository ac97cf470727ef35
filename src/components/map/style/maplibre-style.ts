import type { LayerSpecification, StyleSpecification } from 'maplibre-gl';
import { NO_FEATURES } from '@/domain/map/features';
import { MAPBOX_TOKEN } from '@/lib/build-settings';
import { demo } from '@/lib/demo/demo';
import { fonts, type Scheme } from '@/theme/tokens';
import { groundLayers, overlays, type Overlay } from './overlays';

const MAPBOX_TERRAIN = {
  tiles: `https://api.mapbox.com/v4/mapbox.terrain-rgb/{z}/{x}/{y}.pngraw?access_token=${MAPBOX_TOKEN}`,
  maxzoom: 14,
  credit: '© Mapbox',
};
export const terrain = demo ? demo.terrain : MAPBOX_TOKEN ? MAPBOX_TERRAIN : null;

// maplibre draws both better when the mesh and the shading each have a source.
export const TILE_SOURCES = ['terrain', 'shading'];

/** With no glyph server, maplibre draws labels in the page's own fonts. */
export const webOverlays = (scheme: Scheme): Overlay[] => overlays(scheme, [fonts.words]);

export function styleFor(scheme: Scheme): StyleSpecification {
  const { background, hillshade } = groundLayers(scheme);
  const style: StyleSpecification = {
    version: 8,
    sources: {},
    layers: [background as LayerSpecification],
  };
  if (terrain) {
    const { tiles, maxzoom } = terrain;
    const encoding = demo ? 'terrarium' : 'mapbox';
    for (const id of TILE_SOURCES) {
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
