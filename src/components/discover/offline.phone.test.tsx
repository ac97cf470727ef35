import { readSearchedAreas } from '@/lib/area-cache/searched-areas';
import {
  act,
  answer,
  AT_VALLEY,
  cameraMoves,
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
  waitFor,
  world,
} from '@test/phone/app';
import { device } from '@test/phone/device';

const BANNER = 'Offline – showing saved summits';
const FAILED = "Couldn't load summits, try again";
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
  expect([drawn('peaks').length, drawn('trails').length]).toEqual([4, 3]);

  await press('Refresh');
  await screen.findByText('You have no connection.');
  expect([screen.getByText(FAILED), boxes().length]).toEqual([expect.anything(), 1]);
  act(() => device.setConnected(true));
  expect(screen.queryByText(BANNER)).toBeNull();
});

test('tiles that keep failing bring the banner, a search is still tried, and loading clears it', async () => {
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
  expect(screen.queryByText(BANNER)).toBeNull();
});

test('only a press calls Overpass, and only for what is missing or old', async () => {
  await launch(AT_VALLEY);
  await screen.findByText('Not searched yet');
  await drag(46.5, 8.001);
  expect(boxes()).toEqual([]);
  await press('Search this area');
  await screen.findByText('Searched today');

  jest.setSystemTime(Date.now() + 29 * DAY);
  await pass(30_000);
  await press('Search this area');
  await screen.findByText(/You loaded this area (29|30) days ago/);
  expect(boxes()).toHaveLength(1);

  await drag(46.5, 8.04);
  await screen.findByText(/^Partly searched/);
  await press('Search this area');
  await screen.findByText(/^Searched/);
  expect(boxes()[1]).toEqual({
    ...boxes()[0],
    west: boxes()[0].east,
    east: expect.closeTo(boxes()[0].east + 0.04),
  });

  jest.setSystemTime(Date.now() + 2 * DAY);
  await pass(30_000);
  world.overpass.standIn.failure = 'busy';
  await screen.findByText(/^Searched 3\d days ago · may be out of date/);
  await press('Search this area');
  await screen.findByText(/^Search failed · saved 3\d days ago/);
  expect([boxes()[2].east, markerStates().Mittelhorn]).toEqual([boxes()[0].east, 'other']);
});

test('ground with nothing on it differs from ground not searched', async () => {
  await launch('/?lat=10&lon=10&zoom=12');
  await press('Search this area');
  await screen.findByText('Nothing mapped here · searched today');
  expect(drawn('veil')[0].geometry.coordinates).toHaveLength(4);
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
  await screen.findByText('Not searched yet');
  expect([boxes().length, screen.queryByText(FAILED)]).toEqual([1, null]);
});

test('a result that arrives after the user moved on is stored, and does not move the map', async () => {
  const held = holdReply();
  await launch(AT_VALLEY);
  await press('Search this area');
  const response = await act(() => held);
  await drag(47.5, 10);
  response.end(await world.overpass.standIn.answer(boxes()[0]));
  await screen.findByText('Not searched yet');
  expect([(await readSearchedAreas()).length, cameraMoves()]).toEqual([1, []]);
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
  response.end(await world.overpass.standIn.answer(boxes()[0]));
  await openTab('Map');
  await screen.findByText('Not searched yet');
  await waitFor(() => expect(markerStates()).toEqual({ Mittelhorn: 'favourite' }));
  expect(await readSearchedAreas()).toEqual([]);
});
