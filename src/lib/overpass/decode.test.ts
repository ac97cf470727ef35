import * as fc from 'fast-check';
import { junction, node, place, route, way } from '@test/osm';
import { describeWithShared, sharedJson, sharedText } from '@test/shared-data';
import { decodeReply } from './decode';

const decode = (...elements) => decodeReply(JSON.stringify({ elements }));
const LINE = [
  [46, 8],
  [46.01, 8],
];

test('each malformed element is skipped and the rest load', async () => {
  const { peaks, ways, routes, roadJunctions, places } = await decode(
    null,
    7,
    junction(1, 46, 200),
    place(7, 46, '8', { amenity: 'parking' }),
    { type: 'way', id: 8, center: {}, tags: { amenity: 'parking' } },
    { ...route(1, [], { name: 'No members' }), members: 3 },
    node('2', 46, 8),
    node(3, '46', 8),
    node(4, 91, 8),
    node(5, 46, null),
    node(6, 46, 8, { natural: 'tree' }),
    node(2 ** 40, 46, 8, { name: 7, ele: {} }),
    way(1, 'one point', [[46, 8]]),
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
  expect([routes, roadJunctions, places]).toEqual([[], [], []]);
});

test('whatever a tag holds, its way and its peak load', () => {
  const key = fc.constantFrom(
    ...'name name:de ele prominence highway access hazard sac_scale foot:conditional'.split(' '),
  );
  const value = fc.oneof(
    fc.jsonValue(),
    fc.constantFrom({ toString: 1 }, '(@'.repeat(5000), 'a;'.repeat(5000)),
  );
  return fc.assert(
    fc.asyncProperty(fc.dictionary(key, value), async (tags) => {
      const { peaks, ways } = await decode(node(1, 46, 8, tags), way(1, null, LINE, tags));
      expect([peaks.length, ways.length]).toEqual([1, 1]);
      expect(ways[0].traits.notes?.length ?? 0).toBeLessThan(3000);
    }),
  );
});

test('ground whose only element is malformed is empty, not a failure', async () => {
  expect(await decode(way(1, 'one point', [[46, 8]]))).toMatchObject({ peaks: [], ways: [] });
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

test('a way needs no name, and is one that the wide search brings only as a path with `name`', async () => {
  const { ways } = await decode(
    way(1, 'Named', LINE),
    way(2, null, LINE),
    way(3, null, LINE, { 'name:en': 'English' }),
    way(4, 'Track', LINE, { highway: 'track' }),
    way(5, ' ', LINE),
  );
  expect(ways.map(({ name, isNamedPath }) => [name, isNamedPath])).toEqual([
    ['Named', true],
    [null, false],
    ['English', false],
    ['Track', false],
    [null, true],
  ]);
});

test('a route has each of its ways once, and is called by its ref if it has no name', async () => {
  const loop = route(1, [7, 8, 7], { name: 'Loop', ref: 'GR 1', 'name:fr': 'Boucle' });
  loop.members.push({ type: 'node', ref: 9, role: 'guidepost' }, null);
  const { routes } = await decode(
    way(7, null, LINE),
    loop,
    route(2, [7], { ref: '12A' }),
    route(3, [7], {}),
  );
  expect(routes).toMatchObject([
    { osmId: 1, name: 'Loop', ref: 'GR 1', otherNames: ['Boucle'], wayIds: [7, 8] },
    { osmId: 2, name: '12A', ref: '12A', otherNames: [], wayIds: [7] },
  ]);
});

test('a node can be a road junction and a pass, and a way a path and a car park', async () => {
  const carPark = { amenity: 'parking', highway: 'service' };
  const found = await decode(
    way(1, null, LINE, carPark),
    junction(1, 46, 8),
    place(1, 46, 8, { mountain_pass: 'yes', name: 'Joch', ele: '2.001 m' }),
    place(2, 46, 8, { tourism: 'wilderness_hut', amenity: 'shelter', ele: '2300' }),
    place(3, 46, 8, { highway: 'trailhead', amenity: 'parking' }),
    place(4, 46, 8, { place: 'hamlet', name: 'Weiler' }),
    { type: 'way', id: 1, center: { lat: 46.1, lon: 8.1 }, tags: carPark },
  );
  expect([found.ways.length, found.roadJunctions]).toEqual([1, [{ lat: 46, lon: 8 }]]);
  expect(
    found.places.map(({ key, kind, name, lat, elevationM }) => [key, kind, name, lat, elevationM]),
  ).toEqual([
    ['place-n1', 'pass', 'Joch', 46, null],
    ['place-n2', 'hut', null, 46, 2300],
    ['place-n3', 'trailhead', null, 46, null],
    ['place-n4', 'village', 'Weiler', 46, null],
    ['place-w1', 'parking', null, 46.1, null],
  ]);
});

test('two nodes of one name a metre apart are one peak, which knows what either does', async () => {
  const metre = 1 / 111_195;
  const { peaks } = await decode(
    node(9, 46, 8, { name: 'Lurgorri', ele: '1092', prominence: '120 m', alt_name: 'Lurgorria' }),
    node(2, 46 + metre, 8, { name: 'Lurgorri' }),
    node(3, 46 + 15 * metre, 8, { name: 'Lurgorri' }),
    node(4, 46, 8, { name: 'Tower' }),
    node(5, 46, 8),
    node(6, 46, 8),
  );
  expect(peaks.map(({ osmId }) => osmId)).toEqual([2, 3, 4, 5, 6]);
  expect(peaks[0]).toMatchObject({ elevationM: 1092, prominenceM: 120, otherNames: ['Lurgorria'] });
});

test.each([
  ['2025-01-31T08:00:00Z', Date.UTC(2025, 0, 31, 8)],
  ['', null],
  ['1', null],
  ['2025-31-31T08:00:00Z', null],
  [undefined, null],
])('data stamped %j is from %j', async (stamp, dataAt) => {
  const reply = JSON.stringify({ osm3s: { timestamp_osm_base: stamp }, elements: [] });
  expect((await decodeReply(reply)).dataAt).toBe(dataAt);
});

describeWithShared('Andorra’s close reply', () => {
  test('holds what other tools count in it, also saved with a byte order mark and CRLF', async () => {
    const text = sharedText('andorra-full/paths.json');
    const expected = sharedJson('andorra-full/expected.json');
    const found = await decodeReply(`\ufeff${text.replaceAll('\n', '\r\n')}`);
    expect(expected).toMatchObject({
      peaks: found.peaks.length,
      ways: found.ways.length,
      wayPoints: found.ways.reduce((sum, { points }) => sum + points.length / 2, 0),
      namedPathsInOverpassJson: found.ways.filter((it) => it.isNamedPath).length,
      roadJunctions: found.roadJunctions.length,
    });
    for (const { id, name, ref, metresInReply } of expected.routes) {
      const { wayIds, ...about } = found.routes.find(({ osmId }) => osmId === id);
      const ways = found.ways.filter(({ osmId }) => wayIds.includes(osmId));
      const metres = ways.reduce((sum, { lengthM }) => sum + lengthM, 0);
      expect(about).toMatchObject({ name, ref });
      expect(metres / metresInReply).toBeCloseTo(1, 2);
    }
  });
});
