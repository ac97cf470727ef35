import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';
import { NativeModules } from 'react-native';
import { changeSettings } from '@/store/settings';
import { junction, node, place, route, way } from '@test/osm';
import {
  act,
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
const chosenGrades = () =>
  drawn('way-up').flatMap(({ properties }) => (properties.chosen ? (properties.grade ?? []) : []));

test('from a wide search to a way up, which is walked after a restart with no signal', async () => {
  world.overpass.standIn.elements = HORN;
  device.access = 'granted';
  showTerrain(() => false);
  await launch('/?lat=46.5&lon=8&zoom=10.2');
  await press('Search this area');
  await press(/^Mittelhorn/);
  await screen.findByText('The paths around this peak are not searched yet.');
  expect(world.overpass.requests.map(({ kind }) => kind)).toEqual(['wide']);

  mapEvent('MapIdle');
  await press('Find ways up');
  await find('button', 'From Tal, 3.3 km, climb and time unknown, T3, 33% ungraded');
  expect(world.overpass.requests.map(({ kind }) => kind)).toEqual(['wide', 'close']);
  await waitFor(() => expect(camera().lat).toBeCloseTo(46.485, 3));

  // Terrain that is coarse, and then terrain that ends halfway, give no figure.
  for (const [zoom, south] of [
    [8, 46],
    [12, 46.485],
  ]) {
    showTerrain((lat) => lat > south);
    await drag(46.485, 8, zoom);
    await pass(1000);
    await find('button', /climb and time unknown/);
  }
  showTerrain((lat) => lat <= 46.485);
  mapEvent('MapIdle');
  await press('From Tal, 3.3 km, 940 m up, about 3:30 h, T3, 33% ungraded');
  await find(
    'img',
    /^Elevation profile \(m\): from 2,000 m at the start.* to 2,940 m after 3.3 km/,
  );
  await find('group', 'Time down: 2:20 h, 0 m of climb');
  await find('group', 'Follows: Hornweg for 3.3 km');
  await find('group', 'Huts: Hornhütte after 1.1 km');
  await press('Copy the start’s coordinates');
  await waitFor(() => expect(setStringAsync).toHaveBeenCalledWith('46.47000, 8.00000'));
  expect(chosenGrades()).toEqual([-1, 3]);
  act(() => changeSettings({ units: 'imperial' }));

  await endApp();
  device.connected = false;
  showTerrain(() => false);
  await launch();
  await find('button', 'Way up Mittelhorn, From Tal, 2.1 mi, 3,080 ft up, about 3:30 h');
  expect(chosenGrades()).toEqual([-1, 3]);
  await find('button', /^Mittelhorn.*T3 · 2.1 mi · 33% ungraded/);
  await find('button', /^Wildhorn/);
  await press('Filter');
  await press('With a path', 'checkbox');
  await find('tab', 'Peaks (1)');
  await press('T2', 'checkbox');
  await find('tab', 'Peaks (0)');

  act(() => device.sendFix(46.49, 8.0003));
  await press(
    /^Way up Mittelhorn, To the top, 0.7 mi, 1,120 ft up, about 1:15 h, Back to the start, 1.4 mi/,
  );
  await find('group', 'Back to the start: 1.4 mi, 1,970 ft down, about 1:30 h');
  await press('Close this way');
  await waitFor(() => expect(chosenGrades()).toEqual([]));
  expect(await AsyncStorage.getItem('way-up')).toBeNull();
});
