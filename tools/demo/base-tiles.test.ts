import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { baseTiles } from './base-tiles';
import { terrainTile } from './terrain-tile';

const lake = {
  type: 'Feature',
  properties: { layer: 'water' },
  geometry: {
    type: 'Polygon',
    coordinates: [
      [
        [0.001, -0.001],
        [0.01, -0.001],
        [0.01, -0.01],
        [0.001, -0.001],
      ],
    ],
  },
};
// The ground rises eastward by 1,000 m in 0.1°.
const slope = (z, x, y) => terrainTile(z, x, y, ({ lon }) => 1005 + lon * 10_000);
const tiles = baseTiles([lake], slope, 12);

/** A layer of the tile whose north-west corner is at 0°, 0°. */
function featuresIn(name, z) {
  const middle = 2 ** (z - 1);
  const layer = new VectorTile(new PbfReader(tiles(z, middle, middle))).layers[name];
  return Array.from({ length: layer?.length ?? 0 }, (_, i) =>
    layer.feature(i).toGeoJSON(middle, middle, z),
  );
}

test('a feature is in the layer that it names', () => {
  expect(featuresIn('water', 12)).toMatchObject([{ geometry: { type: 'Polygon' } }]);
});

test.each([
  [11, 100, 1500],
  [12, 50, 1250],
  [14, 10, 1050],
])(
  'at zoom %d contours are %d m apart, and each begins where the ground is that high',
  (z, step, fifth) => {
    const contours = featuresIn('contour', z).filter(({ properties }) => properties.ele > 1005);
    expect(contours[1].properties.ele - contours[0].properties.ele).toBe(step);
    expect(contours.find(({ properties }) => properties.index === 5).properties.ele).toBe(fifth);
    for (const { properties, geometry } of contours) {
      const west = Math.min(...geometry.coordinates[0].map(([lon]) => lon));
      expect(Math.abs(1005 + west * 10_000 - properties.ele)).toBeLessThan(1);
    }
  },
);
