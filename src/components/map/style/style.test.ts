import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { BARE_STYLE, baseMap, MAPBOX_FONT, TERRAIN_URL } from './base-style';
import { groundLayers, overlays, TAPPABLE } from './overlays';

function wholeStyle(scheme) {
  const { background, hillshade } = groundLayers(scheme);
  const style = {
    ...BARE_STYLE,
    terrain: { source: 'terrain' },
    sources: { terrain: { type: 'raster-dem', url: TERRAIN_URL } },
    layers: [...BARE_STYLE.layers, background, { ...hillshade, source: 'terrain' }],
  };
  for (const { id, url, layers } of [
    ...Object.values(baseMap(scheme)),
    ...overlays(scheme, MAPBOX_FONT),
  ]) {
    style.sources[id] = url
      ? { type: 'vector', url }
      : { type: 'geojson', data: { type: 'FeatureCollection', features: [] } };
    style.layers.push(...layers.map((layer) => ({ ...layer, source: id })));
  }
  return style;
}

test.each(['light', 'dark'])('the phone’s %s style follows the style spec', (scheme) => {
  expect(validateStyleMin(wholeStyle(scheme)).map(({ message }) => message)).toEqual([]);
});

test('taps are looked up in layers that exist', () => {
  expect(wholeStyle('light').layers.map(({ id }) => id)).toEqual(
    expect.arrayContaining(Object.values(TAPPABLE).flat()),
  );
});

test('no marker or line shares a source with text, which waits for the network', () => {
  for (const { layers } of overlays('light', MAPBOX_FONT)) {
    expect(new Set(layers.map(({ layout }) => Boolean(layout?.['text-field']))).size).toBe(1);
  }
});
