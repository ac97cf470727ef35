import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import { BackHandler, NativeModules } from 'react-native';
import { useSettings } from '@/store/settings';
import { crowd, search, VALLEY } from '@test/cache';
import { node, place, route, valley, way } from '@test/osm';
import {
  act,
  answer,
  AT_VALLEY,
  camera,
  cameraMoveCount,
  drag,
  drawn,
  drawnLines,
  endApp,
  find,
  fireEvent,
  launch,
  markerStates,
  openTab,
  pass,
  press,
  screen,
  searchValley,
  shapesOf,
  tapMap,
  type,
  untilGone,
  waitFor,
  world,
} from '@test/phone/app';
import { device, location, netInfo } from '@test/phone/device';
import { sqliteTwin } from '@tools/node-twins/expo-sqlite';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const mapbox = NativeModules.RNMBXModule;
const cameraAt = (place) => waitFor(() => expect(camera()).toMatchObject(place));
const PILL = 'Search peaks and trails';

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
  expect(camera()).toMatchObject({ pitch: 45, zoom: 12 });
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

  // A pan over terrain shifts the zoom.
  await press('Close');
  await drag(46.51, 8.01, 10.96);
  await endApp();
  await launch();
  await waitFor(() => expect(markerStates().Mittelhorn).toBe('favourite'));
  await waitFor(() => expect(drawnLines('trails')).not.toEqual([]));
  expect(camera()).toMatchObject({ lat: 46.51, lon: 8.01, zoom: 10.96 });
  expect(world.overpass.requests).toHaveLength(1);
  await drag(46.5, 8, 10.4);
  expect(drawn('trails')).toEqual([]);
});

test('a tap opens what is under the finger: a label, a trail, a shared way, a bare path, a hut', async () => {
  const line = (lat) => [
    [lat, 7.975],
    [lat, 7.985],
  ];
  world.overpass.standIn.elements.push(
    node(9, 46.5042, 8.004, { name: 'Nebenhorn', ele: '2000' }),
    way(10, null, line(46.5), { sac_scale: 'demanding_mountain_hiking' }),
    way(11, 'Alpweg', line(46.51)),
    route(1, [11, 999], { name: 'Via Alpina', ref: 'GR 1' }),
    place(20, 46.53, 8, { tourism: 'alpine_hut', name: 'Hornhütte', ele: '2100' }),
  );
  await launch(AT_VALLEY);
  await press('Search this area');
  await find('tab', 'Peaks (5)');
  await waitFor(() => expect(drawn('places')).toHaveLength(1));
  await tapMap(46.5, 8, [8, -26]);
  await find('heading', 'Mittelhorn');

  await tapMap(46.5, 7.98);
  await find('heading', 'Path');
  for (const words of ['768 m', 'between junctions', /T3/])
    expect(screen.getByText(words)).toBeOnTheScreen();

  await tapMap(46.51, 7.98);
  await find('button', /^Alpweg, 767 m long/);
  await press(/^Via Alpina, 767 m known/);
  await screen.findByText('Marked route · GR 1');
  expect(screen.getByText('only the part known')).toBeOnTheScreen();

  await press('Close');
  await drag(46.5, 8);
  await waitFor(() => expect(drawn('places')).toHaveLength(1));
  await tapMap(46.53, 8);
  await screen.findByText('Hut · 2,100 m');
  await tapMap(46.48, 8.01);
  await find('heading', 'Hornweg');
  expect(screen.getByText('2.25 km')).toBeOnTheScreen();
  await waitFor(() =>
    expect(new Set(drawnLines('chosen-trail').map((it) => it.line))).toEqual(
      new Set(['T1', 'alpine']),
    ),
  );
  await press('Map key');
  await find('heading', 'Map key');
  await press('Close the key');
  expect(screen.queryByText('Mountain hike (T2)')).toBeNull();
  await find('heading', 'Hornweg');
  await drag(46.48, 8.01, 15);
  expect(screen.getByLabelText('Scale: 100 m').props.style.width).toBeCloseTo(60.8, 0);
  await waitFor(() => expect(drawnLines('trail-labels')).toContainEqual({ name: 'Hornweg' }));
});

test('back leads from a trail to its peak, to the matches, to the ground that is now in view', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const back = () => act(() => listen.mock.lastCall[1]());
  await searchValley();
  await drag(46.9, 8.5);
  await screen.findByText('Nothing saved here yet');
  await type(PILL, 'cima');
  await find('button', /^Große Zinne.*Also called Cima Grande/);
  await type(PILL, 'mittel');
  await press(/^Mittelhorn/);
  await cameraAt({ lat: 46.5, lon: 8 });
  const { padding } = camera();
  await press('Face north');
  expect([padding > 100, camera().padding]).toEqual([true, padding]);
  expect(screen.queryByText(/from the map’s centre/)).toBeNull();
  await press(/^Hornweg/);
  await find('heading', 'Hornweg');
  back();
  await find('heading', 'Mittelhorn');
  back();
  await find('tab', 'Peaks (1)');
  back();
  await find('button', /^Mittelhorn, 2,945 m, at the centre/);
  expect(screen.getByText(/^(Only partly searched|Peaks and paths saved)$/)).toBeOnTheScreen();
});

test('the name field opens its best match of any kind, finds water, and takes coordinates', async () => {
  const enter = () => act(async () => fireEvent(screen.getByLabelText(PILL), 'submitEditing'));
  world.overpass.standIn.elements.push(
    place(20, 46.53, 8, { tourism: 'alpine_hut', name: 'Refuge du Mittelhorn' }),
    place(21, 46.51, 8, { natural: 'spring' }),
  );
  await searchValley();
  await type(PILL, 'water');
  await find('button', 'Spring, Not mapped as drinkable, 1.1 km N');
  await type(PILL, 'refuge du mittelhorn');
  await screen.findByRole('tab', { name: 'Peaks (1)', selected: false });
  await find('button', /^Refuge du Mittelhorn, Hut/);
  // Before the list has caught up.
  await type(PILL, 'feuerberk');
  await enter();
  await find('heading', 'Feuerberg');

  await type(PILL, '42.5795, 1.4790');
  await cameraAt({ lat: 42.5795, lon: 1.479 });
  await type(PILL, '47.5, ');
  await type(PILL, '47.5, 9');
  await find('button', 'Go to 47.50000° N, 9.00000° E');
  await enter();
  await cameraAt({ lat: 47.5, lon: 9 });
});

test('a search from close up brings a day’s walk, and the list says where that ends', async () => {
  await search(crowd(260), { ...VALLEY, top: VALLEY.bottom + 1 });
  await launch('/?lat=46.5&lon=8&zoom=16');
  await press('Search this area');
  await find('button', /^Unnamed peak, Height unknown, 2.7 km NW/);
  expect(screen.getAllByTestId('nearby-row')[4]).toHaveTextContent(
    /^Not all searched past 6.1 km.*Tower/,
  );
  await find('tab', 'Peaks (250+)');
  await press('Look farther');
  await find('tab', 'Peaks (264)');
});

test('a link works each time that it is opened', async () => {
  await launch(AT_VALLEY);
  await drag(40, 2);
  act(() => router.navigate(AT_VALLEY));
  await cameraAt({ lat: 46.5, lon: 8 });
});

describe('a read that fails', () => {
  const UNREAD = 'Saved data could not be read';
  const failReads = (statements) => {
    sqliteTwin.around = (source, call) => {
      if (statements.test(source)) throw new Error('unable to open database file');
      return call();
    };
  };
  async function recover() {
    sqliteTwin.around = (_, call) => call();
    await press('Try again');
    await untilGone(UNREAD);
  }

  test.each([
    ['peaks', /FROM .*peaks/s],
    ['path lines', /cell_lines/],
    ['places', /places/],
    ['ways up', /road_junctions/],
    ['saved summits', /FROM summits/],
  ])('of the %s is told, and the ground is called neither saved nor empty', async (_, reads) => {
    await searchValley();
    await endApp();
    failReads(reads);
    await launch(AT_VALLEY);
    await press(UNREAD);
    expect(screen.getByText(/unable to open database file/)).toBeOnTheScreen();
    expect(screen.queryByText('Peaks and paths saved')).toBeNull();
    expect(screen.queryByRole('tab', { name: 'Peaks (0)' })).toBeNull();
    await recover();
    await find('tab', 'Peaks (4)');
    await screen.findByText('Peaks and paths saved');
    expect(drawnLines('trails')).not.toEqual([]);
  });

  test('of a chosen trail’s line is told above its card, and goes with the card', async () => {
    await searchValley();
    await waitFor(() => expect(drawnLines('trails')).not.toEqual([]));
    failReads(/trails.key = \?2/);
    await tapMap(46.48, 8.01);
    await find('heading', 'Hornweg');
    await screen.findByText(UNREAD);
    await press('Close');
    await find('tab', 'Peaks (4)');
    await untilGone(UNREAD);
  });
});

test('turning with the compass writes no settings', async () => {
  device.access = 'granted';
  await launch(AT_VALLEY);
  await waitFor(() => expect(device.watchers.size).toBe(1));
  act(() => device.sendFix(46.5, 8));
  act(() => device.sendHeading(10));
  await press('Locate me');
  await press('Locate me');
  await pass(3000);
  const before = useSettings.getState();
  act(() => device.sendHeading(100));
  await cameraAt({ heading: 100 });
  await pass(3000);
  expect(useSettings.getState()).toBe(before);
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

  test('is not waited for, centres the map once, leads the list, and tells its age', async () => {
    device.access = 'undetermined';
    await search(valley(), VALLEY);
    await launch();
    expect(camera()).toMatchObject({ lat: 46.56, lon: 7.96 });
    await watched();
    act(() => device.sendFix(46.49, 8));
    act(() => device.sendFix(46.491, 8));
    await cameraAt({ lat: 46.49, lon: 8 });
    await drag(46.491, 8, 17);
    await find('button', /^Mittelhorn, 2,945 m, 1 km N/);
    await find('button', /^Große Zinne/);
    expect(drawn('position')).toMatchObject([
      { geometry: { coordinates: [8, 46.491] }, properties: { isOld: false } },
    ]);
    await pass(160_000);
    expect(drawn('position')[0].properties.isOld).toBe(true);
    expect(screen.getByText(/^Distances from where you were \d min ago$/)).toBeOnTheScreen();

    jest.setSystemTime(Date.now() - 3_600_000);
    act(() => device.sendFix(46.5, 8));
    await find('button', /^Mittelhorn, 2,945 m, here/);
    act(() => device.sendFix(46.47, 8, { accuracy: 2000 }));
    await find('button', /^Mittelhorn, 2,945 m, about 3.3 km N/);
    const [[east]] = drawn('accuracy')[0].geometry.coordinates[0];
    expect(east).toBeCloseTo(8.026, 3);
  });

  test('is followed after a press, turns the map after another, and has a card', async () => {
    device.access = 'granted';
    await launch(AT_VALLEY);
    await press('Locate me');
    await screen.findByText('Finding your position…');
    await watched();
    act(() => device.sendFix(47, 9));
    act(() => device.sendFix(47.001, 9, { altitude: 1520, altitudeAccuracy: 10 }));
    await cameraAt({ lat: 47.001, lon: 9 });
    expect(screen.queryByText('Finding your position…')).toBeNull();

    act(() => device.sendHeading(80, 0));
    expect(drawn('position')[0].properties.heading).toBeUndefined();
    act(() => device.sendHeading(80));
    expect([drawn('position')[0].properties.heading, camera().heading]).toEqual([80, 0]);
    await press('Locate me');
    act(() => device.sendHeading(100));
    await cameraAt({ heading: 100 });

    await tapMap(47.001, 9);
    await screen.findByLabelText('Accuracy: ±8 m');
    expect(screen.getByLabelText('Height: 1,520 m, by GPS')).toBeOnTheScreen();
    await press('Copy your coordinates');
    expect(setStringAsync).toHaveBeenCalledWith('47.00100, 9.00000');

    await drag(46, 7);
    const moves = cameraMoveCount();
    act(() => device.sendFix(47.01, 9));
    expect(cameraMoveCount()).toBe(moves);
  });

  test('is not followed on another tab, and its dot goes when access is revoked', async () => {
    device.access = 'granted';
    await launch();
    await watched();
    act(() => device.sendFix(47, 9));
    await openTab('Summits');
    await waitFor(() => expect(device.watchers.size + device.compassWatchers.size).toBe(0));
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
