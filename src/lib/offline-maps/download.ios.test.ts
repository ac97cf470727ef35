import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { range } from '@test/cache';
import released from '@test/fixtures/format-2/saved-areas.json';
import { valley } from '@test/osm';
import { packs } from '@test/phone/offline-packs';
import { DAY_MS } from '@/domain/offline/saved-area';
import { createStandIn } from '@tools/demo/stand-in';
import { sqliteTwin } from '@tools/node-twins/expo-sqlite';
import { eraseAreaCache } from '../area-cache/erase';
import { clock, noteServerTime } from '../device/clock';
import { SearchFailure } from '../overpass/failure';
import { deleteSavedArea, tidySavedAreas } from './changes';
import { downloadArea } from './download';
import { CAUSES } from './failure';
import { readAreaStates, readRangesToKeep } from './saved-areas';

const START = Date.UTC(2027, 0, 7, 7);
const SMALL = range(46.46, 7.96, 46.54, 8.04);
const LARGE = range(46.3, 7.7, 46.7, 8.3);
let asked, failureOf, clockErrorMs, standIn;

beforeEach(() => {
  jest.useFakeTimers({ now: START });
  clock.setState({ check: null });
  [asked, failureOf, clockErrorMs, standIn] = [[], () => null, 0, createStandIn(valley())];
});
afterEach(() => jest.useRealTimers());

const hearServer = () => noteServerTime(Date.now() - clockErrorMs);

async function overpass(box, ...rest) {
  asked.push(box);
  hearServer();
  const reason = failureOf(box);
  if (reason) throw new SearchFailure(reason);
  return standIn.answer(box, ...rest);
}

/** Gives what the hiker is told went wrong. */
async function download({ id = 'a', cells = SMALL, ...options } = {}) {
  const causes = new Set();
  let isRunning = true;
  const area = { id, name: null, range: cells, map: null, nextMap: null, halvings: 0 };
  const running = downloadArea(area, {
    overpass,
    signal: new AbortController().signal,
    onProgress() {},
    async onPaths() {},
    onNoted: tidySavedAreas,
    onFailure: (cause) => causes.add(cause),
    ...options,
  }).finally(() => (isRunning = false));
  while (isRunning) await jest.advanceTimersByTimeAsync(500);
  await running;
  return [...causes];
}

const stateOf = async () => (await readAreaStates())[0];

function setDay(day, daysWrong = 0) {
  clockErrorMs = daysWrong * DAY_MS;
  jest.setSystemTime(START + day * DAY_MS + clockErrorMs);
}

/** Starts the app with no signal, and tells whether the map is still there. */
async function hasMapOn(...when) {
  setDay(...when);
  await tidySavedAreas();
  const { isReady } = await stateOf();
  expect(packs.tiles.size > 0).toBe(isReady);
  return isReady;
}

test('an area saved under format 2 is still ready, and an update fetches its paths again', async () => {
  const [[key, text]] = Object.entries(released);
  const { id, map } = JSON.parse(text);
  const closelySearched = { bottom: 6823, left: 9398, top: 6827, right: 9402 };
  await AsyncStorage.setItem(key, JSON.stringify({ ...JSON.parse(text), range: closelySearched }));
  copyFileSync('test/fixtures/format-2/area-cache.db', join(sqliteTwin.folder, 'area-cache.db'));
  packs.tiles.add('tile');
  for (const part of ['map', 'terrain-index']) packs.regions.set(`${map.id}/${part}`, ['tile']);
  expect(await hasMapOn(0)).toBe(true);
  await download({ id, isUpdate: true });
  expect([asked.length, await hasMapOn(29.9)]).toEqual([1, true]);
});

describe('the 30 days', () => {
  test('a look deletes nothing; the action does, once, and notes the phone’s date', async () => {
    await download();
    setDay(31);
    expect((await stateOf()).map).toBe('expired');
    expect(await hasMapOn(29.9)).toBe(true);
    setDay(31);
    expect(await tidySavedAreas()).toMatchObject([
      { map: { phoneTimeAtRemoval: expect.closeTo(Date.now(), -5) } },
    ]);
    expect(await tidySavedAreas()).toEqual([]);
    expect([await hasMapOn(1), (await stateOf()).map]).toEqual([false, 'expired']);
  });

  test.each([
    [-400, 0],
    [-400, -400],
    [400, 0],
    [400, 400],
    [5, 5],
  ])('hold for a map saved with the clock %i days out, which is then %i out', async (then, now) => {
    setDay(0, then);
    await download();
    expect([await hasMapOn(29.9, now), await hasMapOn(30.1, now)]).toEqual([true, false]);
  });

  test.each([31, -20])(
    'hold when a reply shows that the clock has gone %i days out',
    async (out) => {
      await download();
      setDay(20, out);
      hearServer();
      const days = [await hasMapOn(20, out), await hasMapOn(29.9, out), await hasMapOn(30.1, out)];
      expect(days).toEqual([true, true, false]);
    },
  );

  test.each([400, -400])('start anew with an update under a clock %i days out', async (out) => {
    await download();
    setDay(25, out);
    await download({ isUpdate: true });
    expect([await hasMapOn(54.9), await hasMapOn(55.1)]).toEqual([true, false]);
  });

  test('end for a map of format 2 that is dated ahead, which is ready until then', async () => {
    await download();
    const { area } = await stateOf();
    const map = { id: area.map.id, startedAt: START + 400 * DAY_MS };
    await AsyncStorage.clear();
    await AsyncStorage.setItem('saved-area/a', JSON.stringify({ ...area, map }));
    const days = [await hasMapOn(0), await hasMapOn(29.9), await hasMapOn(30.1)];
    expect(days).toEqual([true, true, false]);
  });

  test.each([28, 31])('start anew when a failed attempt is resumed after %i days', async (day) => {
    packs.roomFor = 3;
    await download();
    const { nextMap } = (await stateOf()).area;
    packs.roomFor = Infinity;
    setDay(day);
    await download({ async onNoted() {} });
    expect([...packs.regions.keys()].join()).not.toMatch(nextMap.id);
    expect(packs.fetched).toBe(packs.tiles.size + 3);
    expect(await hasMapOn(day + 29.9)).toBe(true);
  });
});

describe('a damaged record', () => {
  const cut = async (key) =>
    AsyncStorage.setItem(key, (await AsyncStorage.getItem(key)).slice(0, -1));

  test('is mended from its copy, and loses neither map nor paths', async () => {
    await download();
    for (const key of ['saved-area/a', 'copy-of-saved-area/a']) {
      await cut(key);
      await eraseAreaCache({ keep: await readRangesToKeep() });
      expect(await hasMapOn(1)).toBe(true);
    }
  });

  test('with a damaged copy keeps its map and paths until the hiker deletes it', async () => {
    await download();
    await Promise.all(['saved-area/a', 'copy-of-saved-area/a'].map(cut));
    await tidySavedAreas();
    expect(packs.regions.size).toBe(2);
    await expect(readRangesToKeep()).rejects.toThrow(CAUSES.damaged);
    await deleteSavedArea('a');
    expect([packs.regions.size, await readRangesToKeep()]).toEqual([0, []]);
  });
});

describe('a download', () => {
  test('gets the map and every other piece when one always fails, and then asks only for that', async () => {
    failureOf = ({ south, west }) => south === 46.3 && west === 7.7 && 'busy';
    expect(await download({ cells: LARGE })).toEqual([
      CAUSES.busy,
      `The peaks and paths of 1 of ${asked.length} pieces were not loaded.`,
    ]);
    expect(await stateOf()).toMatchObject({ paths: 'part', map: 'whole', isReady: false });
    const [first] = asked.splice(0);
    failureOf = () => null;
    await download();
    expect([asked, (await stateOf()).isReady]).toEqual([[first], true]);
  });

  test('renews the map before it asks Overpass', async () => {
    await download();
    await hasMapOn(31);
    let tilesWhenAsked;
    failureOf = () => ((tilesWhenAsked = packs.tiles.size), 'unreachable');
    expect((await download()).join(' ')).toMatch(/not be reached.*paths were not loaded/);
    expect([tilesWhenAsked, await hasMapOn(60)]).toEqual([packs.tiles.size, true]);
  });

  test('promises smaller pieces only while there are any', async () => {
    failureOf = () => 'tooMuch';
    const tries = [];
    for (let i = 0; i < 6; i++) tries.push([(await download())[0], asked.splice(0).length]);
    expect(tries).toEqual([
      ...[1, 2, 4, 8].map((count) => [CAUSES.tooHeavy, count]),
      ...[16, 16].map((count) => [CAUSES.stillTooHeavy, count]),
    ]);
    const oneCell = range(47, 8, 47.02, 8.02);
    expect((await download({ id: 'b', cells: oneCell }))[0]).toBe(CAUSES.stillTooHeavy);
  });

  test('takes a timeout for too heavy only if the request did not follow another', async () => {
    failureOf = () => asked.length === 3 && 'slow';
    expect((await download({ cells: LARGE }))[0]).toBe(CAUSES.busy);
    expect((await stateOf()).area.halvings).toBe(0);
    failureOf = () => 'slow';
    expect((await download())[0]).toBe(CAUSES.tooHeavy);
  });

  test('names the area before its map comes, in case the app is ended', async () => {
    let record;
    await download({
      onProgress: ({ part }) => part === 'map' && (record ??= AsyncStorage.getItem('saved-area/a')),
    });
    expect(await record).toMatch('Große Zinne');
  });

  test('of which nothing came leaves no area', async () => {
    [failureOf, packs.roomFor] = [() => 'unreachable', 0];
    await download();
    expect([await readAreaStates(), packs.regions.size]).toEqual([[], 0]);
  });

  test('replaces the areas that it covers once it is ready, and shares a name with no other', async () => {
    const names = async () => (await readAreaStates()).map(({ area }) => `${area.id} ${area.name}`);
    const wider = { id: 'b', cells: range(46.46, 7.96, 46.54, 8.3) };
    await download();
    packs.roomFor = packs.tiles.size;
    await download(wider);
    expect(await names()).toHaveLength(2);
    packs.roomFor = Infinity;
    await download(wider);
    await download({ id: 'c', cells: range(46.48, 7.7, 46.52, 8.02) });
    expect([await names(), packs.regions.size]).toEqual([['b Große Zinne', 'c Mittelhorn'], 4]);
  });

  test('keeps an updated map whose style fails late, since the earlier style is on disk', async () => {
    await download();
    packs.styleFailsAfter = 3000;
    await download({ isUpdate: true });
    await jest.advanceTimersByTimeAsync(300_000);
    expect((await stateOf()).isReady).toBe(true);
  });
});
