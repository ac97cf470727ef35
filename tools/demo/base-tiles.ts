import { fromGeojsonVt } from '@maplibre/vt-pbf';
import type { Feature } from 'geojson';
import GeoJSONVT from 'geojson-vt';
import { groupBy } from '@/domain/group-by';
import { contourFeatures } from './contours';
import { heightsIn } from './terrain-tile';
import { cached, type Tiles } from './tile-cache';

/**
 * Vector tiles with the layers and fields of Mapbox's Streets v8 and Terrain v2. Each feature
 * names its layer in the property `layer`; the contours come from the terrain.
 */
export function baseTiles(features: Feature[], terrain: Tiles, terrainZoom: number): Tiles {
  const index = new GeoJSONVT({ type: 'FeatureCollection', features }, { indexMaxZoom: 0 });
  const heights = cached((z, x, y) => heightsIn(terrain(z, x, y)));
  return cached((z, x, y) => {
    const layers = groupBy(index.getTile(z, x, y)?.features ?? [], ({ tags }) =>
      String(tags?.layer),
    );
    layers.set('contour', contourFeatures(heights, terrainZoom, z, x, y));
    const named = [...layers].map(([name, inLayer]) => [name, { features: inLayer }] as const);
    return Buffer.from(fromGeojsonVt(Object.fromEntries(named), { version: 2, extent: 4096 }));
  });
}
