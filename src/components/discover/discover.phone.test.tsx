import { BackHandler, NativeModules } from 'react-native';
import { search, VALLEY } from '@test/cache';
import { valley } from '@test/osm';
import {
  act,
  answer,
  AT_VALLEY,
  cameraMoves,
  drag,
  drawn,
  endApp,
  find,
  launch,
  markerStates,
  openingCamera,
  openTab,
  pass,
  press,
  screen,
  searchValley,
  shapesOf,
  tapMap,
  type,
  waitFor,
  world,
} from '@test/phone/app';
import { device, location, netInfo } from '@test/phone/device';
import { sqliteTwin } from '@tools/node-twins/expo-sqlite';

const mapbox = NativeModules.RNMBXModule;
const openedAt = () => JSON.parse(openingCamera().centerCoordinate).geometry.coordinates;

// First, since the token is set once for the life of the app.
test('telemetry and the reachability ping are off before the first map and listener', async () => {
  let mapsAtOptOut;
  mapbox.setTelemetryEnabled.mockImplementation(
    () => (mapsAtOptOut = screen.queryAllByTestId('map').length),
  );
  await launch();
  expect(mapbox.setAccessToken).toHaveBeenCalledWith('pk.test');
  expect([mapbox.setTelemetryEnabled.mock.calls, mapsAtOptOut]).toEqual([[[false]], 0]);
  expect(netInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
  expect(netInfo.configure.mock.invocationCallOrder[0]).toBeLessThan(
    netInfo.addEventListener.mock.invocationCallOrder[0],
  );
});

test('search, tap a peak, favourite it: the star is still there after a restart', async () => {
  await searchValley();
  expect(openingCamera()).toMatchObject({ pitch: 45, zoom: 12 });
  expect(markerStates()).toEqual({
    Mittelhorn: 'other',
    'Große Zinne': 'other',
    Feuerberg: 'other',
    '': 'other',
  });
  await tapMap(46.501, 8.001);
  await find('heading', 'Mittelhorn');
  expect(screen.getByText('2,945 m')).toBeOnTheScreen();
  await press('Favourite', 'switch');
  await waitFor(() => expect(markerStates().Mittelhorn).toBe('favourite'));

  await endApp();
  await launch();
  await waitFor(() => expect(markerStates().Mittelhorn).toBe('favourite'));
  expect([openedAt(), world.overpass.requests.length]).toEqual([[8, 46.5], 1]);
});

test('tapping a part of a trail selects all of it, and trails go below zoom 11', async () => {
  await searchValley();
  await waitFor(() => expect(drawn('trails')).toHaveLength(3));
  await tapMap(46.48, 8.01);
  await find('heading', 'Hornweg');
  expect(screen.getByText('2.25 km')).toBeOnTheScreen();
  expect(drawn('chosen-trail')).toHaveLength(2);
  await drag(46.5, 8, 10.9);
  expect(drawn('trails')).toEqual([]);
});

test('a row moves the camera, and Android’s back closes the card and then clears the name', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const back = () => act(() => listen.mock.lastCall[1]());
  await searchValley();
  await type('Search peaks and trails', 'grosse');
  await find('tab', 'Peaks (1)');
  await press(/^Große Zinne/);
  await waitFor(() => expect(cameraMoves()).toMatchObject([{ centre: [8.015, 46.515] }]));
  expect(cameraMoves()[0].paddingBottom).toBeGreaterThan(100);
  back();
  await find('tab', 'Peaks (1)');
  back();
  await find('tab', 'Peaks (4)');
});

test('a small pan reads no SQL, and neither it nor a selection changes a source', async () => {
  await searchValley();
  await pass(3000);
  const before = [shapesOf('peaks'), shapesOf('trails')];
  const calls = [];
  sqliteTwin.around = (source, call) => calls.push(source) && call();
  await drag(46.502, 8.003);
  expect(calls).toEqual([]);
  await tapMap(46.5, 8);
  await screen.findByText('Trails nearby');
  expect([shapesOf('peaks'), shapesOf('trails')]).toEqual(before);
});

test('with no token nothing of Mapbox is called, a message says what to set, and the rest works', async () => {
  device.token = '';
  await searchValley();
  expect(screen.getByText(/Set EXPO_PUBLIC_MAPBOX_TOKEN/)).toBeOnTheScreen();
  await openTab('Settings');
  await press('Delete all data');
  await type('Type DELETE to confirm', 'DELETE');
  await press('Delete all data');
  await screen.findByText('All data was deleted.');
  for (const call of [mapbox.setAccessToken, mapbox.setTelemetryEnabled, mapbox.clearData])
    expect(call).not.toHaveBeenCalled();
});

describe('the user’s position', () => {
  const watched = () => waitFor(() => expect(device.watchers.size).toBe(1));

  test('is not waited for, centres the map once, and turns grey when old', async () => {
    device.access = 'undetermined';
    await search(valley(), VALLEY);
    await launch();
    expect(openedAt()).toEqual([7.96, 46.56]);
    await watched();
    act(() => device.sendFix(46.49, 8));
    act(() => device.sendFix(46.491, 8));
    await find('button', /^Mittelhorn, 2,945 m, 1 km N/);
    expect(cameraMoves()).toMatchObject([{ centre: [8, 46.49] }]);
    expect(drawn('position')).toMatchObject([
      { geometry: { coordinates: [8, 46.491] }, properties: { isOld: false } },
    ]);
    await pass(160_000);
    expect(drawn('position')[0].properties.isOld).toBe(true);
  });

  test.each([
    ['was touched', '/', () => drag(46, 7)],
    ['was opened by a link', AT_VALLEY, () => {}],
  ])('leaves alone a map that %s, until the button is pressed', async (_, url, then) => {
    device.access = 'granted';
    await launch(url);
    await then();
    await watched();
    act(() => device.sendFix(47, 9));
    await waitFor(() => expect(drawn('position')).toHaveLength(1));
    expect(cameraMoves()).toEqual([]);
    await press('Locate me');
    await waitFor(() => expect(cameraMoves()).toMatchObject([{ centre: [9, 47] }]));
  });

  test('is not followed on another tab, and its dot goes when access is revoked', async () => {
    device.access = 'granted';
    await launch();
    await watched();
    act(() => device.sendFix(47, 9));
    await openTab('Summits');
    await waitFor(() => expect(device.watchers.size).toBe(0));
    device.access = 'denied';
    await openTab('Map');
    await waitFor(() => expect(drawn('position')).toEqual([]));
  });

  test('when denied, is explained by the button, which offers the settings', async () => {
    const openSettings = jest
      .spyOn(require('react-native').Linking, 'openSettings')
      .mockResolvedValue();
    await launch();
    expect(location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
    await press('Locate me');
    await answer('Location is off for this app', 'Open settings');
    expect(openSettings).toHaveBeenCalled();
  });
});
