import { device } from '@test/phone/device';
import { packs } from '@test/phone/offline-packs';
import { rangeAround } from '@/domain/geo/grid';
import { OUT_OF_SPACE } from '../problems';
import { CAUSES, mapFailure } from './failure';
import { mapStore } from './map-store';

const between = (west, east) => rangeAround({ south: 46.4, north: 46.6, west, east });
const [WEST, EAST] = [between(7.8, 8.1), between(8, 8.3)];
const pass = (ms) => jest.advanceTimersByTimeAsync(ms).then(() => new Promise(setImmediate));
const isWhole = async (id) => (await mapStore.list()).get(id)?.isWhole ?? false;

function start(id, range = WEST) {
  const stop = new AbortController();
  const download = { stop, shares: [], outcome: null };
  mapStore
    .download(id, range, { signal: stop.signal, onProgress: (at) => download.shares.push(at) })
    .then(
      () => (download.outcome = 'done'),
      (error) => (download.outcome = stop.signal.aborted ? 'stopped' : mapFailure(error).message),
    );
  return download;
}

async function finish(id, range = WEST) {
  const download = start(id, range);
  while (!download.outcome) await pass(1000);
  return download.outcome;
}

beforeEach(() => jest.useFakeTimers({ advanceTimers: false }));
afterEach(() => jest.useRealTimers());

test('a "complete" of 0 of 0 is not the end, and a pack is whole only with its last tile', async () => {
  const download = start('a');
  await pass(150);
  expect([...packs.regions.values()]).toEqual([[], []]);
  expect(await isWhole('a')).toBe(false);
  packs.silentAfter = 16;
  await pass(5000);
  expect(download.outcome).toBeNull();
  expect(download.shares.at(-1)).toBeGreaterThan(0.3);
  expect(await isWhole('a')).toBe(false);
  packs.silentAfter = Infinity;
  await pass(15_000);
  expect(download.outcome).toBe('done');
  expect(await isWhole('a')).toBe(true);
});

test('a stopped download stays stopped, and resumes after a restart with its terrain', async () => {
  const download = start('a');
  await pass(450);
  download.stop.abort();
  await pass(5000);
  expect([download.outcome, packs.isLoading(), await isWhole('a')]).toEqual([
    'stopped',
    false,
    false,
  ]);
  packs.endApp();
  expect(await finish('a')).toBe('done');
  expect(packs.fetched).toBe(packs.tiles.size);
  const sources = ['mapbox://mapbox.mapbox-terrain-dem-v1'];
  expect(packs.lackingAt(46.59, 7.81, { sources, fonts: [] })).toEqual([]);
});

test('the late echo of a stop does not fail the next start, and nothing to fetch ends too', async () => {
  const first = start('a');
  await pass(450);
  first.stop.abort();
  await pass(0);
  expect(await finish('a')).toBe('done');
  expect(await finish('same ground')).toBe('done');
});

test.each([
  ['the limit of tile packs', () => (packs.limit = packs.tiles.size + 2), CAUSES.packLimit],
  ['a full disk', () => (packs.roomFor = packs.tiles.size + 2), OUT_OF_SPACE],
  ['a refused tile', () => (packs.isRefused = (key) => /dem.*1071/.test(key)), CAUSES.incomplete],
  ['a silent network', () => (packs.silentAfter = 2), CAUSES.stalled],
])('%s is named, loses nothing, and can be resumed', async (_, spoil, cause) => {
  await finish('west');
  spoil();
  expect(await finish('east', EAST)).toBe(cause);
  expect(packs.isLoading()).toBe(false);
  expect([await isWhole('west'), await isWhole('east')]).toEqual([true, false]);
  Object.assign(packs, { limit: 750, roomFor: 1e9, silentAfter: 1e9, isRefused: () => false });
  expect(await finish('east', EAST)).toBe('done');
  expect(packs.fetched).toBe(packs.tiles.size);
});

test('deleting frees only what no other pack needs, and later downloads still fit', async () => {
  await finish('west');
  const ofWest = new Set(packs.tiles);
  await finish('east', EAST);
  packs.endApp();
  await Promise.all([mapStore.remove('east'), mapStore.remove('east')]);
  expect(packs.tiles).toEqual(ofWest);
  // Browsed tiles share the store, so the quota must not stay low.
  expect(packs.quota).toBeGreaterThan(1e11);

  const download = start('east', EAST);
  await pass(250);
  await mapStore.remove('west');
  await pass(15_000);
  expect(download.outcome).toBe('done');

  await mapStore.removeAll();
  await pass(1000);
  expect([packs.regions.size, packs.tiles.size, packs.styles.size]).toEqual([0, 0, 0]);
});

test('the largest area fits seven times into the limit, and is listed only when a region ends', async () => {
  await finish('a', rangeAround({ south: 46.3, north: 46.7, west: 7.7, east: 8.3 }));
  expect(Math.floor(packs.limit / packs.tiles.size)).toBe(7);
  expect(packs.listings).toBeLessThanOrEqual(2);
});

test('a listing does not fail for regions that are deleted beside it', async () => {
  for (const id of ['a', 'b', 'c']) await finish(id);
  let isRemoving = true;
  const removing = mapStore
    .remove('a')
    .then(() => mapStore.remove('b'))
    .finally(() => (isRemoving = false));
  while (isRemoving) expect(await isWhole('c')).toBe(true);
  await removing;
  expect([...(await mapStore.list()).keys()]).toEqual(['c']);
});

test('a build with no token has nothing to save', () => {
  device.token = '';
  expect(mapStore.isAvailable()).toBe(false);
});

(process.env.EXPO_OS === 'ios' ? test : test.skip)(
  'glyphs that fail, before or after the tiles are complete, leave the pack wanting',
  async () => {
    packs.styleFailsAfter = 3;
    expect(await finish('a')).toMatch(/could not be downloaded: The network connection was lost/);

    const onLoss = jest.fn();
    mapStore.onLoss(onLoss);
    packs.styleFailsAfter = 100;
    expect(await finish('a')).toBe('done');
    await pass(10_000);
    expect(await isWhole('a')).toBe(false);
    expect(onLoss).toHaveBeenCalled();
  },
);
