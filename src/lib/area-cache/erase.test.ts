import { readFileSync } from 'node:fs';
import { positionKey } from '@/domain/geo/geo';
import { cacheFile, crowd, range, search, searchClose, wholeCache } from '@test/cache';
import { junction, node, place, route, valley, way } from '@test/osm';
import { areaCache } from './database';
import { eraseAreaCache } from './erase';
import { readHeights, storeHeights } from './heights';
import { readSearchedAreas } from './searched-areas';

test('clearing takes the names out of the file too', async () => {
  await search(crowd(3000));
  const before = await areaCache.bytes();
  await eraseAreaCache();
  expect(await areaCache.bytes()).toBeLessThan(before / 3);
  expect(readFileSync(cacheFile()).includes('Tower')).toBe(false);
});

test('clearing all but some ground leaves what a search of that ground alone would', async () => {
  const elements = [
    ...valley(),
    node(9, 46.41, 7.91, { name: 'Secret peak' }),
    way(9, 'Secret path', [
      [46.41, 7.91],
      [46.41, 7.93],
    ]),
    route(1, [1, 9], { name: 'Round' }),
    route(2, [9], { name: 'Secret route' }),
    junction(20, 46.41, 7.91),
    place(21, 46.41, 7.91, { tourism: 'alpine_hut', name: 'Secret hut' }),
    junction(23, 46.48, 8.01),
    place(22, 46.49, 8.01, { amenity: 'parking' }),
  ];
  const kept = range(46.46, 7.98, 46.54, 8.02);
  await searchClose(elements, kept);
  const alone = await wholeCache();
  await searchClose(elements);
  await eraseAreaCache({ keep: [kept, kept, range(10, 10, 10.1, 10.1)] });
  expect(await wholeCache()).toEqual(alone);
  expect(await readSearchedAreas()).toMatchObject([{ ...kept, kind: 'close' }]);
  expect(readFileSync(cacheFile(), 'latin1')).not.toMatch(/secret/i);
});

test('clearing keeps the heights of the kept ground, and of the ways that leave it', async () => {
  const [inside, onItsWay, elsewhere] = [
    { lat: 46.53, lon: 8.01 },
    { lat: 46.47, lon: 7.97 },
    { lat: 46.55, lon: 8.01 },
  ].map(positionKey);
  await searchClose(valley());
  await storeHeights([inside, onItsWay, elsewhere].map((key) => [key, 2000]));
  await eraseAreaCache({ keep: [range(46.46, 7.98, 46.54, 8.02)] });
  expect([...(await readHeights([inside, onItsWay, elsewhere])).keys()].sort()).toEqual([
    onItsWay,
    inside,
  ]);
});
