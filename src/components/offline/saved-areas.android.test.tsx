import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { within } from '@testing-library/react-native';
import { format } from 'date-fns';
import { NativeModules } from 'react-native';
import { areaCache } from '@/lib/area-cache/database';
import {
  act,
  answer,
  AT_VALLEY,
  camera,
  drag,
  drawn,
  endApp,
  find,
  fireEvent,
  launch,
  openTab,
  pass,
  press,
  screen,
  type,
  waitFor,
  world,
} from '@test/phone/app';
import { device } from '@test/phone/device';
import { packs } from '@test/phone/offline-packs';
import { replyText } from '@tools/demo/stand-in';
import { disk } from '@tools/node-twins/disk';

const DAY = 86_400_000;
const WHOLE_RANGE = '/?lat=46.5&lon=8&zoom=10';
const sees = (words) => screen.findByText(words);
const area = (name) => screen.findByLabelText(`Saved area ${name}`);
const asked = () => world.overpass.requests.map(({ box }) => JSON.stringify(box));
const isCalledReady = () => screen.queryAllByText('Ready offline').length > 0;

const isSaving = () =>
  screen.queryAllByRole('progressbar', { name: 'Saving for offline' }).length > 0;

/** Lets Mapbox's tiles arrive, while Overpass answers in real time. */
async function untilStopped() {
  await waitFor(() => expect(isSaving()).toBe(true));
  while (isSaving()) {
    await pass(screen.queryByText(/^Terrain and base map, /) ? 2000 : 50);
    await act(() => new Promise(setImmediate));
  }
}

async function save() {
  await press('Save for offline');
  await press('Download');
  await untilStopped();
}

async function restart(url, daysLater = 0) {
  const now = Date.now() + daysLater * DAY;
  await endApp();
  packs.endApp();
  jest.useFakeTimers({ now });
  await launch(url);
}

/** The tile sources and fonts that the map on screen draws with. */
function needsOfMap() {
  const props = screen.UNSAFE_root.findAll(({ type }) => /^RNMBX/.test(type)).map(
    (node) => node.props,
  );
  const fonts = props.flatMap(({ reactStyle }) => {
    const names = JSON.stringify(reactStyle?.textFont ?? '').match(/(?<=")[A-Z]\w* [^"]+/g) ?? [];
    // Each stack is a font and its fallback.
    return names.flatMap((name, i) => (i % 2 === 0 ? `${name},${names[i + 1]}` : []));
  });
  return { sources: props.flatMap(({ url }) => url ?? []), fonts };
}

test('saving needs a connection, survives a double tap, makes no twin and asks before a loss', async () => {
  device.connected = false;
  await launch(AT_VALLEY);
  const before = camera();
  await press('Save for offline');
  await waitFor(() => expect(camera().zoom).toBeLessThan(11));
  await press('Download');
  expect(await answer('The area was not saved', 'OK')).toMatch(/no connection/);
  expect((await AsyncStorage.getAllKeys()).join()).not.toMatch(/saved-area/);

  act(() => device.setConnected(true));
  packs.silentAfter = 2;
  await press('Download');
  fireEvent.press(screen.getByText('Cancel'));
  await sees(/^Terrain and base map, /);
  expect(device.keptAwakeBy.size).toBe(1);

  await act(async () => device.setNetwork('cellular'));
  await sees('Not ready: Große Zinne');
  expect([packs.isLoading(), device.keptAwakeBy.size]).toEqual([false, 0]);
  packs.silentAfter = Infinity;
  await answer('Go on with mobile data?', 'Go on');
  await untilStopped();
  expect(camera()).toEqual(before);
  await sees('Große Zinne is ready offline.');
  await sees('Ready offline');

  await drag(46.54, 8);
  await press('Save for offline');
  await sees('Includes and replaces Große Zinne.');
  await press('Download');
  await untilStopped();
  await drag(46.5, 8);
  await sees('Ready offline');
  expect(packs.regions.size).toBe(2);

  // All that was here has really gone from OpenStreetMap, which only the hiker may accept.
  world.overpass.respond = (response) => response.end(replyText([]));
  jest.setSystemTime(Date.now() + 2 * DAY);
  await openTab('Settings');
  await press('Update');
  await answer('Download now?', 'Download');
  fireEvent.press(screen.getByText('Cancel download'));
  await untilStopped();
  expect(await answer('Große Zinne was not fully updated', 'OK')).toMatch(
    /no longer lists 4 peaks/,
  );
  expect(screen.queryByText(/found no peaks or paths/)).toBeNull();
  await press('Load it anyway');
  await answer('Download now?', 'Download');
  await sees(/found no peaks or paths/);
});

test('a large area comes in pieces, stops and resumes only for a press, and ends ready', async () => {
  device.network = 'cellular';
  await launch(WHOLE_RANGE);
  await press('Search this area');
  await sees('Peaks and named trails saved');
  disk.leaveFree(150e6);
  await press('Save for offline');
  await sees(/^\d\d × \d\d km · about \d+ MB$/);
  await sees(/on mobile data/);
  await sees(/short of space: 150 MB is free/);
  expect(screen.getAllByText('Große Zinne').length).toBeGreaterThan(1);
  expect(drawn('outline')).toHaveLength(1);
  await press('Not now');
  expect([drawn('outline'), asked().length, packs.regions.size]).toEqual([[], 1, 0]);
  disk.leaveFree(Infinity);

  // The second piece is never answered.
  const { overpass } = world;
  overpass.requests.length = 0;
  const respond = { configurable: true, get: () => asked().length === 2 && (() => {}) };
  Object.defineProperty(overpass, 'respond', respond);
  await press('Save for offline');
  await press('Download');
  const total = Number((await sees(/piece 2 of/)).props.children.match(/\d+$/)[0]);
  expect(total).toBeGreaterThan(2);
  await waitFor(() => expect(asked()).toHaveLength(2));
  await openTab('Settings');
  await find('button', 'Cancel download');
  await pass(500);
  await press('Cancel download');
  await sees('Not ready. Some peaks and paths are missing. Terrain and base map are missing.');

  await restart(AT_VALLEY);
  await find('button', 'Not ready: Große Zinne');
  await pass(60_000);
  expect([asked().length, packs.regions.size, isCalledReady()]).toEqual([2, 0, false]);
  expect(screen.queryByRole('button', { name: 'Save for offline' })).toBeNull();

  packs.silentAfter = 5;
  await press('Resume');
  expect(await answer('Download now?', 'Download')).toMatch(/mobile data/);
  await sees(/^Terrain and base map, [1-9]\d? %$/);
  expect([asked().length, new Set(asked()).size]).toEqual([total + 1, total]);
  expect(overpass.requests.every(({ kind }) => kind === 'close')).toBe(true);

  act(() => device.setConnected(false));
  expect(await answer('Große Zinne is not ready', 'OK')).toMatch(/connection was lost/);
  await press('Not ready: Große Zinne');
  await sees(/connection was lost/);
  Object.assign(device, { network: 'wifi' });
  packs.silentAfter = Infinity;
  act(() => device.setConnected(true));
  await pass(60_000);
  expect([packs.fetched, isCalledReady()]).toEqual([5, false]);
  await sees('Peaks and paths saved');
  expect(screen.queryByText(/connection/)).toBeNull();

  await press('Resume');
  await untilStopped();
  expect([asked().length, packs.fetched]).toEqual([total + 1, packs.tiles.size]);

  device.connected = false;
  await restart(AT_VALLEY);
  await sees('Ready offline');
  const needs = needsOfMap();
  expect([new Set(needs.sources).size, new Set(needs.fonts).size]).toEqual([2, 3]);
  expect(packs.lackingAt(46.62, 8.1, needs)).toEqual([]);
  await drag(47.5, 8);
  await sees('Nothing saved here yet');
});

test('each failure is named and loses nothing; Settings shows, updates and deletes', async () => {
  const { standIn } = world.overpass;
  await launch(AT_VALLEY);
  standIn.failure = 'tooMuch';
  packs.roomFor = 3;
  await save();
  expect(await answer('Unnamed area is not ready', 'OK')).toMatch(/smaller pieces.*out of storage/);
  await press('Not ready: Unnamed area');
  await area('Unnamed area');

  standIn.failure = 'rateLimited';
  await press('Resume');
  await sees(/^Letting the map server rest, \d+ s$/);
  expect(asked()).toHaveLength(2);
  standIn.failure = null;
  await pass(30_000);
  await sees(/short rest.*out of storage.*1 of 2 pieces were not loaded/);
  packs.roomFor = Infinity;
  await press('Resume');
  await untilStopped();
  await within(await area('Große Zinne')).findByText('Ready offline');
  await press('Dismiss');
  const ofValley = new Set(packs.tiles);

  await drag(46.5, 8.3);
  packs.limit = packs.tiles.size + 1;
  await save();
  expect(await answer('Unnamed area is not ready', 'OK')).toMatch(/allows 750 tile packs/);
  packs.limit = 750;
  await press('Resume');
  await untilStopped();
  await answer('Only the map was saved', 'OK');
  await sees('No peaks or paths found here');

  await openTab('Settings');
  const counted = (await find('group', /^Offline maps: /)).props['aria-label'];
  // Each tile pack is 1 MB. What the two areas share is not counted twice, but only estimated.
  const megabytes = parseFloat(counted.split(': ')[1]);
  expect(megabytes).toBeGreaterThan(0.7 * packs.tiles.size);
  expect(megabytes).toBeLessThan([...packs.regions.values()].flat().length - 2);
  const second = within(await area('Unnamed area'));
  await second.findByText(/found no peaks or paths/);
  await second.findByText(/km · \d+ MB$/);
  await second.findByText(/^Saved \d+ \w+ \d+, map kept until/);
  await act(async () => fireEvent.press(second.getByRole('button', { name: 'Delete' })));
  await answer('Delete Unnamed area?', 'Delete');
  await waitFor(() => expect(packs.tiles).toEqual(ofValley));

  await press('Clear searched areas');
  await answer('Clear searched areas?', 'Clear');
  await press('Show');
  await waitFor(() => expect(drawn('outline')).toHaveLength(1));
  await drag(46.5, 8.3);
  await sees('Nothing saved here yet');

  // The reminder comes wherever the map is, and a busy server does not keep the map back.
  await restart('/?lat=40&lon=0&zoom=6', 25);
  await sees(/^Map expires in [34] days: Große Zinne$/);
  standIn.failure = 'busy';
  await press('Renew');
  await untilStopped();
  expect(await answer('Große Zinne was not fully updated', 'OK')).toMatch(/server is busy/);
  expect([packs.regions.size, screen.queryByText(/^Map expires/)]).toEqual([2, null]);

  // The clock jumps ahead, and the date in a reply shows that it has.
  standIn.failure = null;
  await restart('/?lat=46.5&lon=8.3&zoom=12');
  jest.setSystemTime(Date.now() + 100 * DAY);
  world.overpass.clockAheadMs = -100 * DAY;
  await press('Search this area');
  await sees('Peaks and paths saved');
  await restart(AT_VALLEY, 15);
  await sees('Ready offline');

  await openTab('Settings');
  await sees(/date seems wrong/);
  packs.silentAfter = 0;
  packs.tiles.clear();
  await press('Update');
  await sees(/^Terrain and base map, 0 %$/);
  await press('Delete all data');
  await type(/DELETE/, 'DELETE');
  await press('Delete all data');
  await sees(/^None yet/);
  expect([packs.regions.size, packs.isLoading()]).toEqual([0, false]);
  expect((await AsyncStorage.getAllKeys()).join()).not.toMatch(/saved-area/);
});

test('an area is ready only while the device has it: not after damage, a loss or 30 days', async () => {
  await launch(AT_VALLEY);
  await save();
  async function expectWanting(words, daysLater = 0) {
    await restart(AT_VALLEY, daysLater);
    await press(/^(Not ready|Map expired): |could not be checked/);
    await sees(words);
    expect(isCalledReady()).toBe(false);
  }
  async function mend() {
    await press(/^(Resume|Repair)$/);
    await untilStopped();
    await waitFor(() => expect(screen.getAllByText('Ready offline').length).toBe(2));
  }

  await endApp();
  writeFileSync(join(disk.folder, 'area-cache.db'), 'not a database, by any means'.repeat(200));
  await expectWanting('Not ready. Peaks and paths are missing.');
  const { fetched } = packs;
  await mend();
  expect([asked().length, packs.fetched]).toEqual([2, fetched]);

  packs.tiles.delete([...packs.tiles].at(-1));
  await expectWanting('Not ready. Terrain and base map are no longer on this device.');
  await mend();
  expect([asked().length, packs.fetched]).toEqual([2, fetched + 1]);

  const getPacks = jest.spyOn(NativeModules.RNMBXOfflineModule, 'getPacks');
  getPacks.mockRejectedValue(new Error('The tile store is locked'));
  await expectWanting(/could not be checked.*locked/);
  getPacks.mockRestore();
  await press('Check again');
  await sees('Ready offline');

  await expectWanting(/^Map expired.*30 days/, 31);
  expect(await answer('Map expired', 'OK')).toMatch(`date was ${format(Date.now(), 'd MMM yyyy')}`);
  expect(packs.tiles.size).toBe(0);
  await find('tab', 'Peaks (4)');
});

test('a damaged path is reported at the next start, and its area is no longer ready', async () => {
  await launch(AT_VALLEY);
  await save();
  await waitFor(() => expect(isCalledReady()).toBe(true));
  await endApp();
  await areaCache.write((sql) => sql.run(`UPDATE ways SET facts = '[' WHERE osm_id = 1`));
  await launch('/settings');
  await pass(3000);
  expect(await answer('Some saved paths were lost', 'OK')).toMatch('need signal');
  await area('Große Zinne');
  await waitFor(() => expect(isCalledReady()).toBe(false));
});
