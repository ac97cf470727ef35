import { cpSync, readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import { CAUTION } from '@/domain/trails/traits';
import {
  cachedIn,
  cacheFile,
  crowd,
  range,
  search,
  searchClose,
  VALLEY,
  wholeCache,
} from '@test/cache';
import { junction, node, place, route, valley, way } from '@test/osm';
import { peak } from '@test/records';
import { createStandIn, replyText } from '@tools/demo/stand-in';
import { sqliteTwin } from '@tools/node-twins/expo-sqlite';
import { listSavedSummits, setFavourite } from '../journal/summits';
import { areaCache } from './database';
import { eraseAreaCache } from './erase';
import { fetchArea } from './fetch-area';
import { readPeaks } from './read-peaks';
import { readSearchedAreas } from './searched-areas';

const everything = async () => [await wholeCache(), await readSearchedAreas()];

test('an empty area is searched all the same', async () => {
  await search([]);
  expect(await readSearchedAreas()).toEqual([
    {
      ...VALLEY,
      kind: 'wide',
      searchedAt: expect.any(Number),
      hasObstacles: false,
      isOutdated: false,
    },
  ]);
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

const NETWORK = [
  ...valley(),
  way(10, null, [
    [46.499, 8],
    [46.5, 8.01],
  ]),
  way(
    11,
    'Forststraße',
    [
      [46.47, 7.99],
      [46.47, 8.01],
    ],
    { highway: 'track' },
  ),
  route(1, [2, 10], { name: 'Höhenweg' }),
  junction(20, 46.47, 8.01),
  place(21, 46.5, 8.01, { tourism: 'alpine_hut', name: 'Hornhütte' }),
];
const namesOf = ({ trails }) => trails.map(({ name }) => name);

test('a wide refresh keeps all that only a close search brings', async () => {
  await searchClose(NETWORK);
  const before = await wholeCache();
  expect([before.places.length, before.junctions.length, namesOf(before)]).toEqual([
    1,
    1,
    ['Höhenweg', 'Hornweg', 'Talweg', 'Forststraße'],
  ]);
  await search(NETWORK);
  expect(await wholeCache()).toEqual(before);
  expect((await readSearchedAreas()).map(({ kind }) => kind)).toEqual(['close', 'wide']);
});

test('a path that a wide refresh lacks loses its name, and a close refresh removes it', async () => {
  await searchClose(NETWORK);
  const left = NETWORK.filter(
    ({ tags }) => !['Talweg', 'Höhenweg', 'Hornhütte'].includes(tags?.name),
  );
  await search(left);
  expect(namesOf(await cachedIn())).toEqual(['Höhenweg', 'Hornweg', 'Forststraße']);
  expect((await cachedIn()).ways[2]).toMatchObject({ osmId: 3, name: null });
  await search(left, VALLEY, 'close', { acceptsLoss: true });
  const refreshed = await wholeCache();
  await eraseAreaCache();
  await searchClose(left);
  expect(refreshed).toEqual(await wholeCache());
});

test('a refresh leaves no road junction or obstacle that has gone', async () => {
  const gone = [junction(22, 46.48, 8.01), place(23, 46.49, 8.005, { ford: 'yes' })];
  const staying = [...NETWORK, place(24, 46.499, 8, { ford: 'yes' })];
  await searchClose([...staying, ...gone]);
  await searchClose(staying);
  expect(await wholeCache()).toMatchObject({
    junctions: [{ lat: 46.47 }],
    obstacles: [{ lat: 46.499 }],
  });
});

test.each([
  [{ sac_scale: 'alpine_hiking', foot: 'private' }, { grade: 4, flags: CAUTION.closed }, 'closed'],
  [{ via_ferrata_scale: '2' }, { flags: CAUTION.ferrata, notes: 'ferrata=grade 2' }, 'alpine'],
  [{ trail_visibility: 'bad' }, { flags: CAUTION.faint }, 'unknown'],
  [{ oneway: 'yes', bicycle: 'designated' }, { flags: CAUTION.bikeRun }, 'bikeRun'],
  [
    { highway: 'track', 'access:conditional': 'no @ (Dec 15-Apr 15)' },
    { kind: 'track', flags: CAUTION.closedAtTimes, notes: expect.stringContaining('Dec 15') },
    'track',
  ],
])(
  'a way tagged %j keeps its traits, in its trail and its line too',
  async (tags, traits, line) => {
    await searchClose([
      way(
        1,
        'A',
        [
          [46.5, 8],
          [46.51, 8],
        ],
        tags,
      ),
    ]);
    const { ways, trails, lines } = await wholeCache();
    expect(ways[0].traits).toEqual({ kind: 'path', grade: null, notes: null, ...traits });
    expect(trails[0].parts).toEqual([expect.stringContaining(JSON.stringify(ways[0].traits))]);
    expect(lines).toEqual([expect.stringContaining(`${line} named`)]);
  },
);

test('names stay text, a node and a way may share an id, and ids may pass 2³²', async () => {
  const name = `"],[0 \\ '); -- 🏔`;
  const id = 2 ** 40 + 1;
  const twice = [
    node(id, 46.5, 8),
    way(id, name, [
      [46.5, 8],
      [46.51, 8],
    ]),
  ];
  await search([...twice, ...twice]);
  expect(await cachedIn()).toMatchObject({
    peaks: [{ osmId: id }],
    ways: [{ osmId: id, name }],
    trails: [{ key: `way-${id}`, name }],
  });
});

describe('overlapping searches of both kinds, in any order', () => {
  const degrees = (from) =>
    fc.integer({ min: 0, max: 40 }).map((n) => (from * 1000 + n * 5) / 1000);
  // Few places, so that ways meet; some a few metres off, across a cell's edge too.
  const anywhere = fc.tuple(degrees(46.4), degrees(7.9));
  const world = fc.array(anywhere, { minLength: 12, maxLength: 12 }).chain((spots) => {
    const point = fc
      .tuple(fc.constantFrom(...spots), fc.constantFrom(0, 0, -0.00005))
      .map(([[lat, lon], off]) => [Math.max(46.4, +(lat + off).toFixed(7)), lon]);
    const anyWay = fc.tuple(
      fc.constantFrom('A', 'A', 'B', null),
      fc.array(point, { minLength: 2, maxLength: 3 }),
      fc.constantFrom('path', 'path', 'steps', 'track'),
    );
    return fc
      .tuple(
        fc.array(fc.tuple(anywhere, fc.nat(5)), { maxLength: 15 }),
        fc.array(anyWay, { minLength: 4, maxLength: 15 }),
        fc.array(fc.uniqueArray(fc.integer({ min: 1, max: 15 }), { minLength: 1 }), {
          maxLength: 3,
        }),
      )
      .map(([peaks, ways, routes]) => [
        ...peaks.map(([at, ele], i) => node(i + 1, ...at, { ele: `${ele}00` })),
        ...ways.map(([name, points, highway], i) => way(i + 1, name, points, { highway })),
        ...routes.map((ids, i) => route(i + 1, ids, { name: 'BCD'[i] })),
        junction(50, ...spots[0]),
        place(51, ...spots[1], { amenity: 'parking' }),
      ]);
  });
  const cut = fc.integer({ min: 1, max: 8 });
  const partsOf = (rows, columns) => [
    { ...VALLEY, top: VALLEY.bottom + rows + 1 },
    { ...VALLEY, bottom: VALLEY.bottom + rows, right: VALLEY.left + columns + 1 },
    { ...VALLEY, bottom: VALLEY.bottom + rows, left: VALLEY.left + columns },
  ];
  async function afterSearching(data, searches) {
    await eraseAreaCache();
    for (const [cells, kind] of searches) await search(data, cells, kind);
    return wholeCache();
  }

  test('leave what one wide search of their union and then the close ones leave', async () => {
    const searches = fc.tuple(cut, cut).chain(([rows, columns]) => {
      const parts = partsOf(rows, columns);
      return fc
        .subarray(parts)
        .map((close) => [...parts.map((it) => [it, 'wide']), ...close.map((it) => [it, 'close'])])
        .chain((all) => fc.shuffledSubarray(all, { minLength: all.length }));
    });
    await fc.assert(
      fc.asyncProperty(world, searches, async (data, order) => {
        const close = order.filter(([, kind]) => kind === 'close');
        const plain = close.length === 3 ? [[VALLEY, 'close']] : [[VALLEY, 'wide'], ...close];
        expect(await afterSearching(data, order)).toEqual(await afterSearching(data, plain));
      }),
      { numRuns: 40 },
    );
  }, 60_000);
});

describe('a reply that must not replace what is stored', () => {
  const dated = (elements, dataAt) =>
    fetchArea(
      async () => replyText(elements, dataAt),
      VALLEY,
      'close',
      new AbortController().signal,
    );
  const paths = Array.from({ length: 20 }, (_, i) =>
    way(100 + i, null, [
      [46.5, 8],
      [46.51, 8 + i / 1000],
    ]),
  );

  test.each([
    ['no elements', [], '2025-02-01', 'removesMost'],
    ['few of the peaks', [...crowd(9), ...paths], '2025-02-01', 'removesMost'],
    ['few of the ways', [...crowd(20), ...paths.slice(11)], '2025-02-01', 'removesMost'],
    ['older data', [...crowd(21), ...paths], '2024-12-31', 'olderData'],
  ])('with %s, changes nothing and says why', async (_, elements, dataAt, reason) => {
    await dated([...crowd(20), ...paths], '2025-01-01T12:00:00Z');
    const before = await everything();
    await expect(dated(elements, dataAt)).rejects.toMatchObject({ reason });
    expect(await everything()).toEqual(before);
  });

  test('is not one from a server minutes behind, or one that follows a wrong date', async () => {
    await dated(crowd(20), '2999-01-01T00:00:00Z');
    await dated(crowd(15), '2025-01-01T12:00:00Z');
    await dated(crowd(10), '2025-01-01T11:55:00Z');
    expect((await cachedIn()).peaks).toHaveLength(10);
  });

  const sixOf = (make) => Array.from({ length: 6 }, (_, i) => make(200 + i, 46.51, 8 + i / 1000));
  test.each([
    ['5 of 6 peaks', sixOf(node)],
    ['5 of 6 roadside starts', sixOf(junction)],
    ['5 of 6 places', sixOf((...at) => place(...at, { amenity: 'parking' }))],
    ['5 of 6 obstacles', sixOf((...at) => place(...at, { ford: 'yes' }))],
    ['5 of 6 marked routes', sixOf((id) => route(id, [100], { name: `Route ${id}` }))],
  ])('without %s, is stored only once that is accepted', async (loss, six) => {
    const left = [...paths, six[0]];
    await searchClose(left);
    const accepted = await wholeCache();
    await searchClose([...paths, ...six]);
    const before = await everything();
    await expect(searchClose(left)).rejects.toMatchObject({ loss });
    expect(await everything()).toEqual(before);
    await searchClose(left, VALLEY, { acceptsLoss: true });
    expect(await wholeCache()).toEqual(accepted);
  });

  test('is one that ends after its ways', async () => {
    await searchClose(NETWORK);
    await expect(searchClose(NETWORK.slice(0, -3))).rejects.toMatchObject({
      loss: '1 marked route, 1 place and 1 roadside start',
    });
  });

  test('is a wide one that has its peaks elsewhere, and none of a smaller search', async () => {
    const elsewhere = Array.from({ length: 11 }, (_, i) => node(i + 1, 46.55, 8 + i / 1000));
    await searchClose(crowd(21), range(46.4, 7.98, 46.44, 8.02));
    await expect(search(elsewhere)).rejects.toMatchObject({ loss: '21 peaks' });
  });

  test('empties no area, however little it holds', async () => {
    await search(crowd(1));
    await expect(search([])).rejects.toMatchObject({ reason: 'removesMost' });
  });
});

test('a full disk leaves the cache as it was', async () => {
  await search(valley());
  const before = await everything();
  await areaCache.read((sql) => sql.all('PRAGMA max_page_count = 60'));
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
    if (source.includes('cache_size')) return;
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
  await expect(
    fetchArea(createStandIn(valley()).answer, VALLEY, 'wide', cancel.signal),
  ).rejects.toThrow();
  expect([await cachedIn(), await readSearchedAreas()]).toEqual([
    { peaks: [], ways: [], trails: [] },
    [],
  ]);
});
