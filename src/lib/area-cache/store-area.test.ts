import { cpSync, existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import * as fc from 'fast-check';
import { cachedIn, range, search, VALLEY } from '@test/cache';
import { node, valley, way } from '@test/osm';
import { peak } from '@test/records';
import { createStandIn } from '@tools/demo/stand-in';
import { sqliteTwin } from '@tools/node-twins/expo-sqlite';
import { listSavedSummits, setFavourite } from '../journal/summits';
import { areaCache, eraseAreaCache } from './database';
import { fetchArea } from './fetch-area';
import { readPeaks } from './read-peaks';
import { readSearchedAreas } from './searched-areas';

const cacheFile = () => join(sqliteTwin.folder, 'area-cache.db');
const everything = async () => [await cachedIn(), await readSearchedAreas()];
const crowd = (count) =>
  Array.from({ length: count }, (_, i) =>
    node(100 + i, 46.41 + i / 1e5, 8, { name: `Tower ${i}` }),
  );

test('an empty area is searched all the same', async () => {
  await search([]);
  expect(await readSearchedAreas()).toEqual([{ ...VALLEY, searchedAt: expect.any(Number) }]);
});

test('a refresh replaces the area and nothing else', async () => {
  const outside = [
    node(7, 46.7, 8, { name: 'Outside' }),
    way(7, 'Outside', [
      [46.7, 8],
      [46.71, 8],
    ]),
  ];
  const noPointInside = way(8, 'Long step', [
    [46.39, 8],
    [46.61, 8],
  ]);
  await search(
    [...valley(), ...outside, noPointInside, node(9, 46.8, 8, { ele: '4000' })],
    range(46.3, 7.9, 46.9, 8.1),
  );
  await setFavourite(peak(), true);
  const saved = await listSavedSummits();

  await search([
    node(2, 46.55, 8.05, { name: 'Renamed' }),
    node(9, 46.45, 8, { name: 'Moved in', ele: '4000' }),
    way(1, 'New name', [
      [46.41, 8],
      [46.42, 8],
    ]),
  ]);

  const { peaks, trails } = await cachedIn();
  expect(peaks.map(({ osmId, name, lat }) => [osmId, name, lat])).toEqual([
    [2, 'Renamed', 46.55],
    [7, 'Outside', 46.7],
    [9, 'Moved in', 46.45],
  ]);
  expect(trails.map(({ name }) => name)).toEqual(['New name', 'Outside', 'Long step']);
  expect(await readPeaks({ ...range(46.72, 7.84, 46.88, 8.16), step: 4 })).toEqual([]);
  expect(await listSavedSummits()).toEqual(saved);
});

test('overlapping searches in any order leave what one search of their union leaves', async () => {
  const degrees = (from) =>
    fc.integer({ min: 0, max: 40 }).map((n) => (from * 1000 + n * 5) / 1000);
  const point = fc.tuple(degrees(46.4), degrees(7.9));
  const elements = fc
    .tuple(
      fc.array(fc.tuple(point, fc.nat(5)), { maxLength: 25 }),
      fc.array(
        fc.tuple(fc.constantFrom('A', 'B'), fc.array(point, { minLength: 2, maxLength: 4 })),
        { maxLength: 15 },
      ),
    )
    .map(([peaks, ways]) => [
      ...peaks.map(([at, ele], i) => node(i + 1, ...at, { ele: `${ele}00` })),
      ...ways.map(([name, points], i) => way(i + 1, name, points)),
    ]);
  const cut = fc.integer({ min: 1, max: 8 });
  const contents = async () => [
    await cachedIn(),
    await readPeaks({ ...range(46.4, 7.84, 46.72, 8.16), step: 4 }),
  ];
  await fc.assert(
    fc.asyncProperty(
      elements,
      cut,
      cut,
      fc.shuffledSubarray([0, 1, 2, 0], { minLength: 4 }),
      async (data, rows, columns, order) => {
        const parts = [
          { ...VALLEY, top: VALLEY.bottom + rows + 1 },
          { ...VALLEY, bottom: VALLEY.bottom + rows, right: VALLEY.left + columns + 1 },
          { ...VALLEY, bottom: VALLEY.bottom + rows, left: VALLEY.left + columns },
        ];
        await eraseAreaCache();
        await search(data);
        const whole = await contents();
        await eraseAreaCache();
        for (const index of order) await search(data, parts[index]);
        expect(await contents()).toEqual(whole);
      },
    ),
    { numRuns: 40 },
  );
});

test('a full disk leaves the cache as it was', async () => {
  await search(valley());
  const before = await everything();
  await areaCache.read((sql) => sql.all('PRAGMA max_page_count = 20'));
  await expect(search(crowd(3000))).rejects.toMatchObject({ reason: 'outOfSpace' });
  expect(await everything()).toEqual(before);
});

test('an app that is ended part way through a write finds the cache as it was', async () => {
  await search(valley());
  const before = await everything();
  // A tiny page cache makes SQLite write into the file before the commit.
  await areaCache.read((sql) => sql.run('PRAGMA cache_size = 1'));
  const clean = readFileSync(cacheFile());
  sqliteTwin.around = (source, call) => {
    if (source === 'COMMIT')
      for (const part of ['', '-journal'])
        cpSync(cacheFile() + part, `${cacheFile()}${part}.killed`);
    return call();
  };
  await search(crowd(3000));
  await areaCache.close();
  for (const part of ['', '-journal']) cpSync(`${cacheFile()}${part}.killed`, cacheFile() + part);
  expect(readFileSync(cacheFile()).equals(clean)).toBe(false);
  expect(await everything()).toEqual(before);
});

test('a search cancelled while it is stored leaves nothing', async () => {
  const cancel = new AbortController();
  sqliteTwin.around = (source, call) => {
    if (source.includes('INSERT INTO ways')) cancel.abort();
    return call();
  };
  await expect(fetchArea(createStandIn(valley()).answer, VALLEY, cancel.signal)).rejects.toThrow();
  expect(await everything()).toEqual([{ peaks: [], trails: [] }, []]);
});

test.each([
  ['its header', 0],
  ['its tables', 8192],
])('a cache with garbage from %s on is rebuilt, and the journal is untouched', async (_, from) => {
  await search(valley());
  await setFavourite(peak(), true);
  await areaCache.close();
  const journalBytes = readFileSync(join(sqliteTwin.folder, 'journal.db'));
  writeFileSync(cacheFile(), readFileSync(cacheFile()).fill(7, from));

  expect(await everything()).toEqual([{ peaks: [], trails: [] }, []]);
  await search(valley());
  expect((await cachedIn()).peaks).toHaveLength(4);
  expect(readFileSync(join(sqliteTwin.folder, 'journal.db'))).toEqual(journalBytes);
});

test('a cache that is only locked is kept', async () => {
  await search(valley());
  await areaCache.close();
  sqliteTwin.around = () => {
    throw new Error('database is locked');
  };
  await expect(readSearchedAreas()).rejects.toThrow('locked');
  expect(existsSync(cacheFile())).toBe(true);
  sqliteTwin.around = (_, call) => call();
  expect(await readSearchedAreas()).toHaveLength(1);
});

test('clearing takes the names out of the file too', async () => {
  await search(crowd(3000));
  const before = await areaCache.bytes();
  await eraseAreaCache();
  expect(await areaCache.bytes()).toBeLessThan(before / 5);
  expect(readFileSync(cacheFile()).includes('Tower')).toBe(false);
});
