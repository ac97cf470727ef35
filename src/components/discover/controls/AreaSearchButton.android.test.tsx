import { readSearchedAreas } from '@/lib/area-cache/searched-areas';
import {
  act,
  answer,
  AT_VALLEY,
  cameraMoveCount,
  drag,
  drawn,
  endApp,
  find,
  fireEvent,
  launch,
  mapEvent,
  markerStates,
  openTab,
  pass,
  press,
  screen,
  searchValley,
  type,
  waitFor,
  world,
} from '@test/phone/app';
import { device } from '@test/phone/device';

const BANNER = 'Offline – showing saved summits';
const FAILED = "Couldn't load summits, try again";
const NOTHING_SAVED = 'Nothing saved here yet';
const DAY = 86_400_000;
const boxes = () => world.overpass.requests.map(({ box }) => box);

function holdReply() {
  return new Promise((resolve) => (world.overpass.respond = resolve));
}

test('8. Offline map: cached markers and the offline banner are shown', async () => {
  await searchValley();
  await endApp();
  device.connected = false;
  await launch();
  await screen.findByText(BANNER);
  await find('tab', 'Trails (2)');
  expect(drawn('peaks')).toHaveLength(4);
  await waitFor(() => expect(drawn('trails')).not.toEqual([]));

  await press('Refresh');
  await screen.findByText(FAILED);
  expect(screen.queryByText('You have no connection.')).toBeNull();
  await press(FAILED);
  await screen.findByText('You have no connection.');
  expect([screen.getByText(FAILED), boxes().length]).toEqual([expect.anything(), 1]);
  act(() => device.setConnected(true));
  expect([screen.queryByText(BANNER), screen.queryByText(FAILED)]).toEqual([null, null]);
});

test('tiles that keep failing or hang bring the banner, a search is still tried, and loading clears it', async () => {
  await launch(AT_VALLEY);
  mapEvent('MapLoadingError');
  expect(screen.queryByText(BANNER)).toBeNull();
  for (let tile = 0; tile < 5; tile++) mapEvent('MapLoadingError');
  mapEvent('MapIdle');
  expect(screen.getByText(BANNER)).toBeOnTheScreen();
  await press('Search this area');
  await find('tab', 'Peaks (4)');
  await pass(2000);
  await drag(46.501, 8);
  mapEvent('MapIdle');
  await pass(16_000);
  expect(screen.queryByText(BANNER)).toBeNull();
  await drag(46.502, 8);
  await pass(16_000);
  expect(screen.getByText(BANNER)).toBeOnTheScreen();
});

test('only a press calls Overpass, and only for what is missing or old', async () => {
  await launch(AT_VALLEY);
  await screen.findByText(NOTHING_SAVED);
  await drag(46.5, 8.001);
  expect(boxes()).toEqual([]);
  await press('Search this area');
  await screen.findByText('Searched today');

  jest.setSystemTime(Date.now() + 29 * DAY);
  await pass(30_000);
  await screen.findByText(/^Searched (29|30) days ago$/);
  expect(screen.queryByRole('button', { name: 'Search this area' })).toBeNull();

  await drag(46.5, 8.04);
  await screen.findByText('Only partly searched');
  await press('Search this area');
  await screen.findByText('Peaks and paths saved');
  expect(boxes()[1]).toEqual({
    ...boxes()[0],
    west: boxes()[0].east,
    east: expect.closeTo(boxes()[0].east + 0.04),
  });

  jest.setSystemTime(Date.now() + 2 * DAY);
  await pass(30_000);
  world.overpass.standIn.failure = 'busy';
  await screen.findByText('may be out of date');
  await press('Search this area');
  await screen.findByText(FAILED);
  expect([boxes()[2].east, markerStates().Mittelhorn]).toEqual([boxes()[0].east, 'other']);

  await drag(47.5, 8);
  expect(screen.queryByText(FAILED)).toBeNull();
});

test('ground with nothing on it differs from ground not searched', async () => {
  await launch('/?lat=10&lon=10&zoom=12');
  await screen.findByText(NOTHING_SAVED);
  expect(screen.queryByRole('tab', { name: /^Peaks/ })).toBeNull();
  await type('Search peaks and trails', 'horn');
  await screen.findByText(/“Search this area” brings them/);
  await press('Clear search');
  await press('Search this area');
  await screen.findByText(/^OpenStreetMap has no peaks here/);
  expect(drawn('veil')[0].geometry.coordinates).toHaveLength(4);
});

test('wide ground asks for a closer look, and a close search that is too big offers the wide one', async () => {
  await launch('/?lat=46.5&lon=8&zoom=10.2');
  await press('Search this area');
  await screen.findByText('zoom in and search for every path');
  await drag(46.5, 8, 12);
  await screen.findByText('search for every path');

  await drag(40, 8, 12);
  world.overpass.respond = (response) =>
    response.end(
      JSON.stringify({ elements: [], remark: 'runtime error: Query run out of memory' }),
    );
  await press('Search this area');
  await screen.findByText(FAILED);
  expect(screen.getByText(NOTHING_SAVED)).toBeOnTheScreen();
  world.overpass.respond = null;
  await press(FAILED);
  await press('Load peaks and named trails only');
  await screen.findByText('Peaks and named trails saved');
  expect(world.overpass.requests.map(({ kind }) => kind)).toEqual(['wide', 'close', 'wide']);
});

test('a reply that lacks most of what is saved says so, and can be loaded all the same', async () => {
  await searchValley();
  Object.assign(world.overpass.standIn, { elements: [], closeElements: [] });
  await press('Refresh');
  await press(FAILED);
  await screen.findByText(/no longer lists 4 peaks and 3 paths here/);
  expect(drawn('peaks')).toHaveLength(4);
  await press('Load it anyway');
  await waitFor(() => expect(drawn('peaks')).toEqual([]));
  expect(screen.queryByText(FAILED)).toBeNull();
});

test('after a 429 the button rests for 30 s, counting down', async () => {
  world.overpass.standIn.failure = 'rateLimited';
  await launch(AT_VALLEY);
  await press('Search this area');
  await find('button', /^Search again in (30|29|28) s/);
  await pass(20_000);
  await press(/^Search again in \d0? s/);
  await pass(11_000);
  expect(boxes()).toHaveLength(1);
  world.overpass.standIn.failure = null;
  await press('Search this area');
  await find('tab', 'Peaks (4)');
});

test('a silent server fails after 20 s', async () => {
  const held = holdReply();
  await launch(AT_VALLEY);
  await press('Search this area');
  await act(() => held);
  await pass(15_000);
  expect(screen.getByText('Searching…')).toBeOnTheScreen();
  await pass(5000);
  await press(FAILED);
  await screen.findByText(/^No full answer came in 20 seconds/);
});

test('a double tap sends one request, and cancelling is no error', async () => {
  const held = holdReply();
  await launch(AT_VALLEY);
  const button = await find('button', 'Search this area');
  fireEvent.press(button);
  fireEvent.press(button);
  expect(screen.getByText('Searching…')).toBeOnTheScreen();
  await act(() => held);
  await pass(1000);
  await press('Cancel search');
  await screen.findByText(NOTHING_SAVED);
  expect([boxes().length, screen.queryByText(FAILED)]).toEqual([1, null]);
});

test('a result that arrives after the user moved on is stored, and does not move the map', async () => {
  const held = holdReply();
  await launch(AT_VALLEY);
  await press('Search this area');
  const response = await act(() => held);
  await drag(47.5, 10);
  response.end(await world.overpass.standIn.answer(boxes()[0], 'close'));
  await screen.findByText(NOTHING_SAVED);
  expect([(await readSearchedAreas()).length, cameraMoveCount()]).toEqual([1, 0]);
});

test('clearing the cache cancels a running search and keeps the journal', async () => {
  await searchValley();
  await press(/^Mittelhorn/);
  await press('Favourite', 'switch');
  await press('Close');
  const held = holdReply();
  await press('Refresh');
  const response = await act(() => held);
  await openTab('Settings');
  await press('Clear searched areas');
  await answer('Clear searched areas?', 'Clear');
  response.end(await world.overpass.standIn.answer(boxes()[0], 'close'));
  await openTab('Map');
  await screen.findByText(NOTHING_SAVED);
  await waitFor(() => expect(markerStates()).toEqual({ Mittelhorn: 'favourite' }));
  expect(await readSearchedAreas()).toEqual([]);
});
