import { featureFilter, validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { NO_FEATURES } from '@/domain/map/features';
import { DIFFICULTIES } from '@/domain/trails/difficulty';
import { difficultyColours } from '@/theme/difficulty';
import { layersFor } from './layers';
import { OVERLAY_SOURCES, TAPPABLE } from './overlays';
import { SIGNED_PLACES, symbolsFor } from './symbols';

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
  expect(drawing('trails', { line: 'T1', wayClass: 'route' })).toContain('trail-casing');
  for (const line of ['closed', 'bikeRun']) {
    expect(drawing('trails', { line, wayClass: 'route' })).toEqual([`trails-${line}`]);
  }
});

const layerCalled = (id) => layers.find((layer) => layer.id === id);

test('the key explains every line, area and dot, and nothing that is not drawn', () => {
  const inKey = Object.values(symbolsFor('light'))
    .flatMap(Object.values)
    .flatMap(({ fills, strokes, discs }) => Object.keys({ ...fills, ...strokes, ...discs }));
  // Tints, a selection's highlight, a workout's own map, and lines that repeat those of paths.
  const needsNoKey =
    /^(heights|grass|scrub|snow|buildings|trail-casing|chosen-|offered-walk|route)/;
  const drawn = layers.filter(
    ({ id, type }) => /line|fill|circle/.test(type) && !needsNoKey.test(id),
  );
  expect(inKey.sort()).toEqual(drawn.map(({ id }) => id).sort());
});

test.each(['unknown', ...DIFFICULTIES])(
  'a %s walk has that colour, and is solid only if T1',
  (difficulty) => {
    for (const chosen of [true, false]) {
      const { paint } = layerCalled(drawing('way-up', { difficulty, chosen }).at(-1));
      expect(paint['line-color']).toBe(difficultyColours.light[difficulty]);
      expect('line-dasharray' in paint).toBe(difficulty !== 'T1');
    }
  },
);

test('every place’s sign can be tapped, and a hut’s alone gives way to nothing', () => {
  for (const kind of SIGNED_PLACES) {
    const [id] = drawing('places', { kind }, 13, 'Point');
    expect(TAPPABLE.markers).toContain(id);
    expect(layerCalled(id).layout['icon-allow-overlap'] === true).toBe(kind === 'hut');
  }
  expect(drawing('places', { kind: 'spring' }, 12, 'Point')).toEqual([]);
  expect(drawing('places', { kind: 'locality' }, 16, 'Point')).toEqual([]);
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
