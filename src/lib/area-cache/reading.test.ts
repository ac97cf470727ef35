import { nameQuery } from '@/domain/names/name-search';
import { cachedIn, range, search } from '@test/cache';
import { node, valley, way } from '@test/osm';
import { peak } from '@test/records';
import { findPeaks, findTrails } from './find-by-name';
import { readPeaks } from './read-peaks';
import { readTrails } from './read-ways';

const HERE = { lat: 46.5, lon: 8 };
const namesOf = ({ items }) => items.map(({ name }) => name);
const chain = (name, count, step) =>
  Array.from({ length: count }, (_, i) =>
    way(1000 + i, name, [
      [46.5, 8 + i * step],
      [46.5, 8 + (i + 1) * step],
    ]),
  );

test('a trail is whole from any small window, however many searches brought it', async () => {
  const ways = chain('Long Trail', 30, 0.02);
  await search(ways, range(46.4, 8.3, 46.6, 8.7));
  await search(ways, range(46.4, 7.9, 46.6, 8.3));
  const [trail, ...others] = await readTrails(range(46.5, 8, 46.52, 8.02));
  expect([trail.ways.length, others]).toEqual([30, []]);
  expect([...trail.ways[1].points]).toEqual([8.02, 46.5, 8.04, 46.5]);
});

test('a node and a way may share an id, and ids may pass 2³²', async () => {
  await search([
    node(2 ** 40 + 1, 46.5, 8),
    way(2 ** 40 + 1, 'A', [
      [46.5, 8],
      [46.51, 8],
    ]),
    node(2 ** 40 + 1, 46.5, 8),
  ]);
  expect(await cachedIn()).toMatchObject({
    peaks: [{ osmId: 2 ** 40 + 1 }],
    trails: [{ id: 2 ** 40 + 1 }],
  });
});

test('zoomed out, the highest of each grid cell stays', async () => {
  await search([
    node(1, 46.405, 7.925, { ele: '100' }),
    node(2, 46.425, 7.945, { ele: '200' }),
    node(3, 46.445, 7.925, { ele: '300' }),
    node(4, 46.565, 8.085),
  ]);
  const idsAt = async (step) =>
    (await readPeaks({ bottom: 6656, top: 6912, left: 9216, right: 9472, step }))
      .map(({ osmId }) => osmId)
      .sort();
  expect(await idsAt(2)).toEqual([2, 3, 4]);
  expect(await idsAt(4)).toEqual([3, 4]);
  expect(await idsAt(256)).toEqual([3]);
});

test('names are found best first, then nearest, in any of a peak’s names', async () => {
  await search([
    ...valley(),
    node(10, 46.58, 8, { name: 'Horn' }),
    node(11, 46.55, 8, { name: 'Horn' }),
    node(12, 46.59, 8, { name: 'Hornspitze' }),
  ]);
  const found = await findPeaks(nameQuery('HORN'), HERE, []);
  expect(found.items.map(({ osmId }) => osmId)).toEqual(['11', '10', '12', '1']);
  expect(namesOf(await findPeaks(nameQuery('cima'), HERE, []))).toEqual(['Große Zinne']);
  expect(namesOf(await findPeaks(nameQuery("x' OR 1=1 --"), HERE, []))).toEqual([]);
  expect(namesOf(await findTrails(nameQuery('weg'), HERE))).toEqual(['Hornweg', 'Talweg']);
});

test('a saved summit is found once, by its own name or its cached twin’s', async () => {
  await search(valley());
  const saved = [
    peak({ summitId: 's', name: 'Old Horn' }),
    peak({ key: 'm', summitId: 'm', osmId: null, name: 'Cape Horn', lat: -56 }),
  ];
  expect(namesOf(await findPeaks(nameQuery('horn'), HERE, saved))).toEqual([
    'Old Horn',
    'Cape Horn',
  ]);
  expect(namesOf(await findPeaks(nameQuery('mittel'), HERE, saved))).toEqual(['Old Horn']);
});

test('a trail of 2,000 ways does not crowd out another', async () => {
  await search([
    ...chain('Ridge', 2000, 0.00004),
    way(1, 'Ridge Spur', [
      [46.41, 7.91],
      [46.42, 7.91],
    ]),
  ]);
  const found = await findTrails(nameQuery('ridge'), HERE);
  expect([namesOf(found), found.items[0].ways.length, found.hasMore]).toEqual([
    ['Ridge', 'Ridge Spur'],
    2000,
    false,
  ]);
});

test('a long list of matches says that there are more', async () => {
  await search(
    Array.from({ length: 150 }, (_, i) => node(i + 1, 46.59 - i / 1e4, 8, { name: `Tower ${i}` })),
  );
  const { items, hasMore } = await findPeaks(nameQuery('tower'), HERE, []);
  expect([items.length, items[0].name, hasMore]).toEqual([100, 'Tower 149', true]);
  for (const letter of ['t', 'w'])
    expect((await findPeaks(nameQuery(letter), HERE, [])).items).toEqual(items);
});

test('nearness goes the short way round the earth', async () => {
  const towers = Array.from({ length: 110 }, (_, i) =>
    node(i + 2, 0.01, 170 + i / 1e4, { name: 'Tower' }),
  );
  await search(towers, range(0, 170, 0.02, 170.02));
  await search([node(1, 0.01, -179.99, { name: 'Tower' })], range(0, -180, 0.02, -179.98));
  expect((await findPeaks(nameQuery('tower'), { lat: 0, lon: 179.9 }, [])).items[0].osmId).toBe(
    '1',
  );
});
