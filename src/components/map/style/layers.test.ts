import { featureFilter, validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { NO_FEATURES } from '@/domain/map/features';
import { layersFor } from './layers';
import { OVERLAY_SOURCES, TAPPABLE } from './overlays';

const fonts = { plain: ['Plain'], strong: ['Strong'], slanted: ['Slanted'] };
const layers = layersFor({ scheme: 'light', units: 'metric', fonts });
const isLettered = ({ layout }) => Boolean(layout?.['text-field']);

/** The layers that draw a feature of a source, or of a layer of the base map. */
const drawing = (from, properties, zoom = 15, type = 'LineString') =>
  layers
    .filter((layer) => (layer['source-layer'] ?? layer.source) === from)
    .filter(({ minzoom = 0 }) => zoom >= minzoom)
    .filter(({ filter }) => featureFilter(filter).filter({ zoom }, { type, properties }))
    .map(({ id }) => id);

test.each([
  ['light', 'metric'],
  ['dark', 'imperial'],
])('the %s, %s style follows the style spec', (scheme, units) => {
  const overlays = Object.keys(OVERLAY_SOURCES).map((id) => [
    id,
    { type: 'geojson', data: NO_FEATURES },
  ]);
  const style = {
    version: 8,
    sources: {
      base: { type: 'vector', url: 'base' },
      shading: { type: 'raster-dem', url: 'terrain' },
      ...Object.fromEntries(overlays),
    },
    layers: layersFor({ scheme, units, fonts }),
  };
  expect(validateStyleMin(style).map(({ message }) => message)).toEqual([]);
});

test('taps are looked up in layers that exist', () => {
  expect(layers.map(({ id }) => id)).toEqual(
    expect.arrayContaining(Object.values(TAPPABLE).flat()),
  );
});

test('no marker or line shares a source with text, which waits for the network', () => {
  for (const id of Object.keys(OVERLAY_SOURCES)) {
    expect(new Set(layers.filter(({ source }) => source === id).map(isLettered)).size).toBe(1);
  }
});

test('all that is draped comes before all that stands', () => {
  const stands = layers.map(({ type }) => ['symbol', 'circle'].includes(type));
  expect(stands.lastIndexOf(false)).toBe(stands.indexOf(true) - 1);
});

test.each([
  ['path', 'hiking', 'none', ['base-paths']],
  ['track', 'track', 'bridge', ['base-paths']],
  ['primary', 'primary', 'none', ['road-edges', 'roads']],
  ['path', 'piste', 'none', []],
  ['path', 'mountain_bike', 'none', []],
  ['path', 'footway', 'tunnel', []],
  ['primary', 'primary', 'tunnel', []],
  ['aerialway', 'aerialway:chair_lift', 'none', []],
])('a %s of type %s, structure %s, is drawn by %j', (kind, type, structure, ids) => {
  expect(drawing('road', { class: kind, type, structure })).toEqual(ids);
});

test('a way that is not for walking never stands out, even on a marked route', () => {
  expect(drawing('trails', { line: 'walk', standing: 'route' })).toContain('waymarks');
  for (const line of ['closed', 'bikeRun']) {
    expect(drawing('trails', { line, standing: 'route' })).toEqual([`trails-${line}`]);
  }
});

test('a minor peak is named only from close by, unless it is saved', () => {
  const named = (saved, zoom) =>
    drawing('labels', { name: 'Bump', height: '', stature: 'minor', saved }, zoom, 'Point');
  expect([named(false, 12), named(false, 13), named(true, 8)]).toEqual([
    [],
    ['peak-labels'],
    ['peak-labels'],
  ]);
});

test('the cone needs a heading, and north is one', () => {
  expect(drawing('position', { heading: 0 }, 15, 'Point')).toEqual(['heading', 'position']);
  expect(drawing('position', { heading: null }, 15, 'Point')).toEqual(['position']);
});
