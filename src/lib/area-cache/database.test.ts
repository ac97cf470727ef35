import { cpSync, existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { unsearchedCells } from '@/domain/geo/coverage';
import { cellAt, cellsIn } from '@/domain/geo/grid';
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
import { junction, place, route, valley, way } from '@test/osm';
import { peak } from '@test/records';
import { sqliteTwin } from '@tools/node-twins/expo-sqlite';
import { setFavourite } from '../journal/summits';
import { areaCache, onCacheLoss } from './database';
import { measureTrails } from './read-trails';
import { readSearchedAreas } from './searched-areas';

const NOTHING = [{ peaks: [], ways: [], trails: [] }, []];
const everything = async () => [await cachedIn(), await readSearchedAreas()];
const unsearchedOf = async (cells) => unsearchedCells(cells, await readSearchedAreas(), 'wide');

const onLoss = jest.fn();
onCacheLoss(onLoss);
beforeEach(() => onLoss.mockClear());

test.each([
  ['its header', 0],
  ['its tables', 8192],
])('a cache with garbage from %s on is rebuilt, and the journal is untouched', async (_, from) => {
  await search(valley());
  await setFavourite(peak(), true);
  await areaCache.close();
  const journalBytes = readFileSync(join(sqliteTwin.folder, 'journal.db'));
  writeFileSync(cacheFile(), readFileSync(cacheFile()).fill(7, from));

  expect([await everything(), onLoss.mock.calls]).toEqual([NOTHING, [['all']]]);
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

test('whichever page is lost, the cache is whole or else calls what it lost unsearched', async () => {
  const PAGE = 4096;
  // Long enough for rows that run over several pages.
  const winding = (id, name) =>
    way(
      id,
      name,
      Array.from({ length: 600 }, (_, i) => [46.45 + id / 500 + (i % 2) / 2000, 8 + i / 4e4]),
    );
  await searchClose([
    ...valley(),
    ...crowd(100),
    winding(10, 'Zigzag'),
    winding(11, null),
    route(1, [10, 11], { name: 'Round' }),
    junction(20, 46.47, 8),
    place(21, 46.5, 8.01, { amenity: 'parking' }),
  ]);
  const whole = await wholeCache();
  await areaCache.close();
  const sound = readFileSync(cacheFile());
  let rebuilt = 0;
  for (let start = 0; start < sound.length; start += PAGE) {
    for (const filling of [0, 7]) {
      await areaCache.close();
      writeFileSync(cacheFile(), Buffer.from(sound).fill(filling, start, start + PAGE));
      await areaCache.check();
      const found = await wholeCache();
      if ((await unsearchedOf([cellAt(46.47, 8)])).length > 0) rebuilt++;
      else expect([start, found]).toEqual([start, whole]);
    }
  }
  expect(rebuilt).toBeGreaterThan(50);
}, 60_000);

describe('damage to one row', () => {
  const ABROAD = range(42.5, 1.5, 42.6, 1.6);
  const FLIPPED_QUOTE = `UPDATE ways SET facts = replace(facts, '"Talweg', '#Talweg')`;
  const ITS_CELLS = [cellAt(46.47, 7.97), cellAt(46.47, 7.99)];
  const spoil = (change) => areaCache.write((sql) => sql.run(change));

  test.each([
    [FLIPPED_QUOTE, 'a read', wholeCache],
    [FLIPPED_QUOTE, 'the check', areaCache.check],
    [`UPDATE ways SET facts = '["Talweg"]' WHERE osm_id = 3`, 'a read', wholeCache],
    ['UPDATE ways SET points = substr(points, 2) WHERE osm_id = 3', 'a read', wholeCache],
    ['DELETE FROM ways WHERE osm_id = 3', 'a read', wholeCache],
  ])('by %s, met by %s, costs that way and its cells alone', async (change, _, meet) => {
    await searchClose(
      [
        way(9, 'Camí', [
          [42.55, 1.55],
          [42.56, 1.55],
        ]),
      ],
      ABROAD,
    );
    await searchClose(valley());
    const [whole, abroad] = [await wholeCache(), await wholeCache(ABROAD)];
    await spoil(change);
    await meet();
    expect(onLoss.mock.calls).toEqual([['some']]);
    expect(await unsearchedOf([VALLEY, ABROAD].flatMap(cellsIn))).toEqual(ITS_CELLS);
    expect(await wholeCache(ABROAD)).toEqual(abroad);
    await searchClose(valley(), range(46.46, 7.96, 46.48, 8));
    expect(await wholeCache()).toEqual(whole);
  });

  test.each([
    'DELETE FROM trail_lines WHERE trail = (SELECT max(id) FROM trails)',
    `UPDATE cell_ways SET ways = '[1'`,
    `UPDATE trails SET traits = '{'`,
  ])('by %s costs nothing, since it follows from the ways', async (change) => {
    await search(valley());
    const before = [await wholeCache(), await readSearchedAreas(), []];
    await spoil(change);
    await measureTrails(['way-3'], { lat: 46.47, lon: 7.99 });
    expect([await wholeCache(), await readSearchedAreas(), onLoss.mock.calls]).toEqual(before);
  });

  test('does not stop an upgrade', async () => {
    cpSync('test/fixtures/format-2/area-cache.db', cacheFile());
    new Sqlite(cacheFile()).exec(FLIPPED_QUOTE).close();
    expect((await cachedIn()).trails).toMatchObject([{ name: 'Höhenweg' }, { name: 'Hornweg' }]);
    expect([await unsearchedOf(ITS_CELLS), onLoss.mock.calls]).toEqual([ITS_CELLS, [['some']]]);
  });
});

describe('a cache written by a released version opens whole', () => {
  const open = (format) => cpSync(`test/fixtures/format-${format}/area-cache.db`, cacheFile());

  test('format 1, as wide ground', async () => {
    open(1);
    const migrated = await wholeCache();
    expect(migrated.peaks.map(({ name }) => name)).toEqual([
      'Mittelhorn',
      'Große Zinne',
      'Feuerberg',
      null,
    ]);
    expect(migrated.ways.map(({ name, traits }) => [name, traits.grade])).toEqual([
      ['Hornweg', 1],
      ['Hornweg', 4],
      ['Talweg', null],
    ]);
    expect([...migrated.ways[2].points]).toEqual([7.97, 46.47, 7.99, 46.47]);
    expect(await readSearchedAreas()).toMatchObject([{ kind: 'wide' }]);
    await search(valley());
    expect(await wholeCache()).toEqual(migrated);
  });

  test('format 1, with a way that cuts the corner of a cell', async () => {
    open(1);
    const old = new Sqlite(cacheFile());
    const points = Float64Array.of(7.9999, 46.47995, 8.0001, 46.4801);
    const sampled = [cellAt(46.47995, 7.9999), cellAt(46.4801, 8.0001)];
    old
      .prepare('UPDATE ways SET points = ?, cells = ? WHERE id = 3')
      .run(Buffer.from(points.buffer), JSON.stringify(sampled));
    old.close();
    expect((await cachedIn(range(46.48, 7.98, 46.5, 8))).ways).toContainEqual(
      expect.objectContaining({ osmId: 3 }),
    );
  });

  test('format 2', async () => {
    open(2);
    const opened = await wholeCache();
    expect(opened.trails.map(({ name, ref, isPartial }) => [name, ref, isPartial])).toEqual([
      ['Höhenweg', 'GR 1', true],
      ['Hornweg', null, false],
      ['Talweg', null, false],
    ]);
    expect(opened.ways[3]).toMatchObject({
      name: null,
      routeIds: [1],
      points: Float64Array.of(8, 46.499, 8.01, 46.5),
      traits: {
        kind: 'track',
        grade: 2,
        flags: CAUTION.closedAtTimes,
        notes: expect.stringContaining('Dec 15'),
      },
    });
    expect(opened.peaks).toMatchObject([
      { name: 'Mittelhorn' },
      {},
      {},
      { name: 'Spitz', prominenceM: 320 },
      { name: null },
    ]);
    expect([opened.places, opened.junctions]).toMatchObject([
      [{ kind: 'hut', name: 'Hornhütte' }],
      [{ lat: 46.47, lon: 7.99 }],
    ]);
    expect(opened.lines).toContainEqual(expect.stringContaining('route 8,46.499,8.01,46.5'));
    expect(await readSearchedAreas()).toMatchObject([{ kind: 'wide' }, { kind: 'close' }]);
  });

  test('format 1, with each of its cautions', async () => {
    open(1);
    const old = new Sqlite(cacheFile());
    old.exec(
      'UPDATE ways SET closed = id = 1, ferrata = id < 3, faint = id = 2, bike_run = id = 3',
    );
    old.close();
    const { closed, ferrata, faint, bikeRun } = CAUTION;
    expect((await cachedIn()).ways.map(({ traits }) => traits.flags)).toEqual([
      closed | ferrata,
      ferrata | faint,
      bikeRun,
    ]);
  });
});
