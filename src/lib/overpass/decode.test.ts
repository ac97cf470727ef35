import { node, way } from '@test/osm';
import { decodeReply } from './decode';

const decode = (...elements) => decodeReply(JSON.stringify({ elements }));
const LINE = [
  [46, 8],
  [46.01, 8],
];

test('each malformed element is skipped and the rest load', async () => {
  const { peaks, ways } = await decode(
    null,
    7,
    { type: 'node', id: 1, lat: 46, lon: 8 },
    node('2', 46, 8),
    node(3, '46', 8),
    node(4, 91, 8),
    node(5, 46, null),
    node(6, 46, 8, { natural: 'tree' }),
    node(2 ** 40, 46, 8, { name: 7, ele: {} }),
    way(1, 'one point', [[46, 8]]),
    way(2, ' ', LINE),
    way(3, 'off the earth', [
      [46, 8],
      [46, 181],
    ]),
    { ...way(4, 'gap', []), geometry: [{ lat: 46, lon: 8 }, null] },
    {
      ...way(5, 'text', []),
      geometry: [
        { lat: 46, lon: 8 },
        { lat: '46', lon: 8 },
      ],
    },
    { ...way(6, 'none', []), geometry: undefined },
    way(2 ** 40, 'good', LINE),
  );
  expect(peaks).toMatchObject([{ osmId: 2 ** 40, name: null, elevationM: null }]);
  expect(ways).toMatchObject([{ osmId: 2 ** 40, name: 'good' }]);
});

test('ground whose only element is malformed is empty, not a failure', async () => {
  expect(await decode(way(1, 'one point', [[46, 8]]))).toEqual({ peaks: [], ways: [] });
});

test('names are cleaned once, and stay text', async () => {
  const odd = `<b>50% "{name}"</b>'); --`;
  const { peaks } = await decode(
    node(1, 46, 8, {
      name: ` ${odd}\n`,
      alt_name: 'A; B',
      'old_name:de': 'C',
      'name:etymology': 'D',
      'source:name': 'E',
    }),
    node(2, 46, 8, { 'name:etymology': 'no', 'name:ja': '富士山', natural: 'volcano' }),
    node(3, 46, 8, { 'name:de': 'Deutsch', 'name:en': 'English' }),
    node(4, 46, 8, { name: 'x'.repeat(500) }),
  );
  expect(peaks.map(({ name, otherNames }) => [name, otherNames])).toEqual([
    [odd, ['A', 'B', 'C']],
    ['富士山', []],
    ['English', ['Deutsch']],
    ['x'.repeat(120), []],
  ]);
});

// Arcs on the WGS84 ellipsoid: 0.1° is 11,057 m north at the equator and 5,580 m east at 60°.
test.each([
  [
    [
      [0, 8],
      [0.1, 8],
    ],
    11_057.4,
  ],
  [
    [
      [60, 8],
      [60, 8.1],
    ],
    5580,
  ],
  [
    [
      [59, 8],
      [60, 8],
      [60, 8.1],
    ],
    111_403.7 + 5580,
  ],
])('%j is %d m long', async (points, metres) => {
  const { ways } = await decode(way(1, 'A', points));
  expect(Math.abs(ways[0].lengthM / metres - 1)).toBeLessThan(0.0005);
});
