import { setStringAsync } from 'expo-clipboard';
import { selectionAsync } from 'expo-haptics';
import { shared } from 'expo-sharing';
import { Linking, NativeModules } from 'react-native';
import { useWalkingDay } from '@/store/followed-walk';
import { changeSettings } from '@/store/settings';
import { junction, node, place, route, way } from '@test/osm';
import {
  act,
  answer,
  camera,
  drag,
  drawn,
  endApp,
  find,
  launch,
  mapEvent,
  pass,
  press,
  screen,
  waitFor,
  world,
} from '@test/phone/app';
import { device } from '@test/phone/device';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(async () => {}),
}));
// Both systems take only a readable file of the app's, and Android only one at a time.
jest.mock('expo-sharing', () => {
  const shared = { files: [], isBusy: false };
  async function shareAsync(uri, { mimeType }) {
    if (shared.isBusy) throw new Error('Another share request is being processed now.');
    const { File } = require('expo-file-system');
    const text = Buffer.from(await new File(uri).bytes()).toString();
    shared.files.push({ name: uri.split('/').pop(), mimeType, text });
  }
  return { shared, shareAsync };
});

const HORN = [
  node(1, 46.5, 8, { name: 'Mittelhorn', ele: '2940' }),
  node(2, 46.52, 8.03, { name: 'Wildhorn', ele: '3100' }),
  way(1, null, [
    [46.47, 8],
    [46.48, 8],
  ]),
  way(
    2,
    null,
    [
      [46.48, 8],
      [46.5, 8],
    ],
    { sac_scale: 'demanding_mountain_hiking' },
  ),
  route(1, [1, 2], { name: 'Hornweg' }),
  junction(3, 46.47, 8),
  place(4, 46.468, 8, { place: 'village', name: 'Tal' }),
  place(5, 46.48, 8.001, { tourism: 'alpine_hut', name: 'Hornhütte' }),
];

/** With no data Android rejects, and iOS answers with nothing, on which the library throws. */
function showTerrain(isInView) {
  NativeModules.RNMBXMapViewModule.queryTerrainElevation = jest.fn(async (_, [, lat]) => {
    if (isInView(lat)) return { data: 2900 - (46.5 - lat) * 30_000 };
    if (process.env.EXPO_OS === 'android') throw new Error('no elevation data');
  });
}
const followedLine = () =>
  drawn('way-up').flatMap(({ properties }) => (properties.chosen && properties.difficulty) || []);
const standAt = (...fix) => act(() => device.sendFix(...fix));
const bar = (words) => find('button', new RegExp(`^Way up Mittelhorn, T3, ${words}`));

test('from a wide search to a way up, which is walked after a restart with no signal', async () => {
  world.overpass.standIn.elements = HORN;
  device.access = 'granted';
  showTerrain(() => false);
  await launch('/?lat=46.5&lon=8&zoom=10');
  await press('Search this area');
  await press(/^Mittelhorn/);
  await screen.findByText('The paths around this peak are not searched yet.');
  expect(world.overpass.requests.map(({ kind }) => kind)).toEqual(['wide']);

  mapEvent('MapIdle');
  await press('Find ways up');
  await find(
    'button',
    /^From Tal, 3.3 km, loading heights…, 6.7 km there and back, T3, 1.1 km has no grade/,
  );
  await waitFor(() => expect(camera().lat).toBeCloseTo(46.485, 3));

  // Terrain that is coarse, and then terrain that ends halfway, give no figure.
  for (const [zoom, south] of [
    [8, 46],
    [12, 46.485],
  ]) {
    showTerrain((lat) => lat > south);
    await drag(46.485, 8, zoom);
    await pass(15_000);
    await find('button', /climb and time unknown/);
  }
  showTerrain((lat) => lat <= 46.485);
  mapEvent('MapIdle');
  await press(
    /^From Tal, 3.3 km, 940 m up, about 3:30 h, 5:50 h there and back, T3.*roadside, 2,000 m high$/,
  );
  await find(
    'img',
    /^Elevation profile \(m\): from 2,000 m at the start.* to 2,940 m after 3.3 km/,
  );
  await find('group', 'The way back: 3.3 km · 0 m up · 940 m down · about 2:20 h');
  await find('group', 'Follows: Hornweg for 3.3 km');
  await find('group', 'Along the way: Hornhütte (hut) after 1.1 km');
  await screen.findByText(/^T3: a demanding mountain hike/);
  await press('Copy the start’s coordinates');
  await waitFor(() => expect(setStringAsync).toHaveBeenCalledWith('46.47000, 8.00000'));
  expect(followedLine()).toEqual(['unknown', 'T3']);

  await press('Share GPX');
  await waitFor(() =>
    expect(shared.files).toEqual([
      {
        name: 'Mittelhorn.gpx',
        mimeType: 'application/gpx+xml',
        text: expect.stringContaining('<ele>2940.0'),
      },
    ]),
  );
  shared.isBusy = true;
  await press('Share GPX');
  await answer('The GPX file could not be shared', 'OK');
  const openURL = jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No Activity found'));
  await press('Drive there');
  expect(await answer('The start could not be opened', 'OK')).toMatch(/^No app on this phone/);
  expect(openURL).toHaveBeenCalledWith(
    process.env.EXPO_OS === 'ios'
      ? 'maps://?daddr=46.470000,8.000000&dirflg=d'
      : 'geo:46.470000,8.000000?q=46.470000,8.000000',
  );
  act(() => changeSettings({ units: 'imperial' }));

  await endApp();
  device.connected = false;
  showTerrain(() => false);
  await launch();
  await bar('2.1 mi, 3,080 ft up, 5:50 h there and back');
  expect(followedLine()).toEqual(['unknown', 'T3']);
  await find('button', /^Mittelhorn.*T3 · 3:30 h to the top · 5:50 h there and back/);
  await press('Filter');
  for (const [limit, count] of [
    ['With a path', 1],
    ['5 h', 0],
    ['8 h', 1],
    ['T2', 0],
  ]) {
    await press(limit, 'checkbox');
    await find('tab', `Peaks (${count})`);
  }
  await screen.findByText(
    /^No peak here has a way up that is known to be T2 or easier and within 8 h/,
  );

  selectionAsync.mockClear();
  standAt(46.49, 8.003);
  await bar('2.1 mi');
  standAt(46.49, 8.0003);
  await bar('0.7 mi to the top, 1,120 ft up, 1:15 h, Back \\d\\d:\\d\\d.* · sunset');
  standAt(46.49, 8.004, { accuracy: 400 });
  await bar('Position uncertain');
  standAt(46.491, 8, { timestamp: Date.now() - 600_000 });
  await bar('Position uncertain');
  expect(selectionAsync).not.toHaveBeenCalled();
  for (const lon of [8.002, 8.0017]) standAt(46.491, lon);
  await bar('430 ft off your way, it lies to the W');
  expect(selectionAsync).toHaveBeenCalledTimes(1);
  await press('New way from here');
  await bar('430 ft to the path');
  await find('button', 'Back to the car');
  standAt(46.5, 8);
  await bar('You are at the top');

  await press(/^Way up Mittelhorn/);
  await press('Close this way');
  await waitFor(() => expect(followedLine()).toEqual([]));
  await press('Log ascent');
  expect((await screen.findByLabelText(/^Distance/)).props.value).toBe('');
  await press('Use your way: 4.1 mi and 3080 ft up, there and back');
  expect(screen.getByLabelText(/^Distance/).props.value).toBe('4.1');
  expect(screen.getByLabelText(/^Elevation gain/).props.value).toBe('3080');
});

test('a hard way says so first, and goes with its summit', async () => {
  const ridge = way(
    1,
    null,
    [
      [46.48, 8],
      [46.5, 8],
    ],
    { sac_scale: 'demanding_alpine_hiking' },
  );
  world.overpass.standIn.elements = [HORN[0], ridge, junction(3, 46.48, 8)];
  showTerrain(() => false);
  await launch('/?lat=46.5&lon=8&zoom=12');
  await press('Search this area');
  await press(/^Mittelhorn/);
  await screen.findByText('T5: no easier way found');
  await press(/^From the roadside, T5: no easier way found/);
  await waitFor(() => expect(followedLine()).toEqual(['T5']));
  for (const button of ['Log ascent', 'Save', 'Delete summit']) await press(button);
  await answer('Delete Mittelhorn?', 'Delete');
  await waitFor(() => expect(useWalkingDay.getState().followed).toBeNull());
});
