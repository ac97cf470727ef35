import { verdictOfParts } from '@/domain/walks/verdict';
import { cachedIn, range, search, searchClose } from '@test/cache';
import { node, route, way } from '@test/osm';
import { peak } from '@test/records';
import { measureTrails, readPeaksAlong, readTrail, readTrailsPassing } from './read-trails';

const eastward = (id, name, lat, from, to, tags) =>
  way(
    id,
    name,
    [
      [lat, from],
      [lat, to],
    ],
    tags,
  );
const chain = (name) =>
  Array.from({ length: 30 }, (_, i) =>
    eastward(1000 + i, name, 46.51, (800 + 2 * i) / 100, (802 + 2 * i) / 100),
  );
const [WEST, EAST] = [range(46.4, 7.9, 46.6, 8.3), range(46.4, 8.3, 46.6, 8.7)];
const metresOf = (measured) => measured.map(({ item, metres }) => [item.name, Math.round(metres)]);

test('a trail grows with each search, is whole from any window, and is found by its old key', async () => {
  await searchClose(chain('Long'), EAST);
  const [part] = (await cachedIn(EAST)).trails;
  expect(part).toMatchObject({
    key: 'way-1014',
    isPartial: true,
    lengthM: expect.closeTo(24_560, -2),
  });
  await searchClose(chain('Long'), WEST);
  const whole = {
    key: 'way-1000',
    isPartial: false,
    lengthM: expect.closeTo(46_050, -2),
    bounds: { south: 46.51, west: 8, north: 46.51, east: 8.6 },
  };
  expect((await cachedIn(range(46.5, 8, 46.52, 8.02))).trails).toMatchObject([whole]);
  expect(await readTrail(part.key)).toMatchObject(whole);
  expect(await readTrail('way-1')).toBeNull();
});

test('a trail that loses a way falls in two, also far from the search', async () => {
  await search(chain('Long'), range(46.4, 7.9, 46.6, 8.7));
  await search(
    chain('Long').filter(({ id }) => id !== 1002),
    range(46.5, 8, 46.52, 8.1),
  );
  expect((await cachedIn()).trails.map(({ key }) => key)).toEqual(['way-1000', 'way-1003']);
});

test('a marked route is a trail, whole only when all its ways are known', async () => {
  const ways = [
    eastward(1, null, 46.5, 8, 8.01, { sac_scale: 'alpine_hiking' }),
    eastward(2, 'Tour', 46.5, 8.6, 8.61, { sac_scale: 'hiking' }),
  ];
  const elements = [...ways, route(7, [1, 2], { name: 'Tour', ref: 'GR 7' })];
  await searchClose(elements, WEST);
  expect(await readTrail('route-7')).toMatchObject({
    name: 'Tour',
    ref: 'GR 7',
    isRoute: true,
    isPartial: true,
    lengthM: expect.closeTo(768, -1),
  });
  await searchClose(elements, EAST);
  expect((await cachedIn(range(46, 7, 47, 9))).trails).toMatchObject([
    {
      key: 'route-7',
      isPartial: false,
      lengthM: expect.closeTo(1535, -1),
      parts: [{ traits: { grade: 1 } }, { traits: { grade: 4 } }],
    },
  ]);
});

test('unnamed paths and named streets stay out of the list', async () => {
  await searchClose([
    eastward(1, null, 46.5, 8, 8.01),
    eastward(2, 'Church Lane', 46.5, 8, 8.01, { highway: 'service' }),
  ]);
  expect(await cachedIn()).toMatchObject({ ways: [{}, {}], trails: [] });
});

test('a long trail’s distance is to its nearest point, from far away too', async () => {
  await search(chain('Long'), range(46.4, 7.9, 46.6, 8.7));
  expect(metresOf(await measureTrails(['way-1000', 'way-1'], { lat: 47.51, lon: 8.3 }))).toEqual([
    ['Long', 111_195],
  ]);
});

test('a trail passes a peak within 250 m, measured to the line and across a cell’s edge', async () => {
  const [near, far] = [
    node(1, 46.501, 8, { name: 'Near' }),
    node(2, 46.5014, 8.01, { name: 'Far' }),
  ];
  await search([near, far, eastward(1, 'A', 46.499, 7.95, 8.05)]);
  expect(metresOf(await readTrailsPassing(near))).toEqual([['A', 222]]);
  expect(await readTrailsPassing(far)).toEqual([]);
  const own = peak({ key: 'm', summitId: 'm', osmId: null, name: 'Own', lat: 46.498, lon: 7.96 });
  expect(metresOf(await readPeaksAlong(await readTrail('way-1'), [own]))).toEqual([
    ['Own', 111],
    ['Near', 222],
  ]);
});

test('a trail joins across a gap at the edge between two searches', async () => {
  const ways = [eastward(1, 'A', 46.51, 8.25, 8.29996), eastward(2, 'A', 46.51, 8.30004, 8.35)];
  await search(ways, WEST);
  await search(ways, EAST);
  expect((await cachedIn()).trails).toMatchObject([{ key: 'way-1', bounds: { east: 8.35 } }]);
});

test('a trail is as hard as its hardest way, wherever that lies, and has each way’s cautions', async () => {
  const tags = [
    { sac_scale: 'hiking', foot: 'no' },
    { sac_scale: 'alpine_hiking' },
    { sac_scale: 'hiking' },
  ];
  await search(
    chain('A')
      .slice(0, 3)
      .map((it, i) => ({ ...it, tags: { ...it.tags, ...tags[i] } })),
  );
  expect(verdictOfParts((await readTrail('way-1000')).parts)).toMatchObject({
    difficulty: 'T4',
    cautions: ['Closed to walkers in part'],
  });
});
