import { writeFileSync } from 'node:fs';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';
import { Linking, NativeModules, Platform } from 'react-native';
import { getAscent, listAscents, upsertAscent } from '@/lib/journal/ascents';
import { getSummit, setFavourite } from '@/lib/journal/summits';
import { photoFolder } from '@/lib/photos/files';
import {
  act,
  answer,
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
  tapMap,
  type,
  waitFor,
} from '@test/phone/app';
import { backupExclusion } from '@test/phone/device';
import { File, filesIn, Paths } from '@test/phone/file-system';
import { camera, picker } from '@test/phone/photos';
import { ascent, peak, photo } from '@test/records';
import { sqliteTwin } from '@tools/node-twins/expo-sqlite';

const stored = () => filesIn(photoFolder()).sort();
const leftInCache = () => [
  ...filesIn(Paths.cache, 'ImagePicker'),
  ...filesIn(Paths.cache, 'ImageManipulator'),
];

if (Platform.OS === 'android') jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);

function storeFiles(...names) {
  photoFolder().create({ idempotent: true });
  for (const name of names) writeFileSync(new File(photoFolder(), name).path, 'picture');
}

async function openEditor() {
  await setFavourite(peak(), true);
  await launch('/log-ascent?summit=peak-1');
}

async function saved() {
  await find('heading', 'Ascents');
  const ascents = await listAscents((await getSummit('peak-1')).summitId);
  expect(ascents).toHaveLength(1);
  return getAscent(ascents[0].id);
}

async function add(button, ...pictures) {
  camera.next = pictures;
  await press(button);
  await pass(50);
  await waitFor(() => expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled());
}

async function pickDate(date) {
  if (Platform.OS === 'ios')
    return fireEvent(await screen.findByLabelText('Date'), 'change', {
      nativeEvent: { timestamp: date.getTime() },
    });
  NativeModules.RNCDatePicker.open.mockResolvedValue({
    action: 'dateSetAction',
    timestamp: date.getTime(),
  });
  await press(/^Date/);
  await pass(10);
}

test('from the card, today’s ascent takes two taps, a double tap makes one, and the marker turns green', async () => {
  await searchValley();
  await tapMap(46.5, 8);
  await press('Log ascent');
  const save = await find('button', 'Save');
  await act(async () => [save, save].forEach((button) => fireEvent.press(button)));
  expect(await saved()).toMatchObject({
    date: new Date().toLocaleDateString('sv'),
    durationMin: null,
  });
  await waitFor(() => expect(markerStates().Mittelhorn).toBe('climbed'));
});

test('the date field gives the local day, and tomorrow is refused with all that was typed kept', async () => {
  await openEditor();
  await type('Notes', 'kept');
  await pickDate(new Date(Date.now() + 86_400_000 * 1.1));
  await press('Save');
  await screen.findByText('The date cannot be in the future.');
  await pickDate(new Date(2023, 11, 31, 23, 59));
  await press('Save');
  expect(await saved()).toMatchObject({ date: '2023-12-31', notes: 'kept' });
});

test('photos are downsized, never enlarged, and an unreadable one does not cost the others', async () => {
  await openEditor();
  await add(
    'Library',
    camera.picture(4032, 3024, { DateTimeOriginal: '2024:07:14 11:30:05' }),
    camera.garbage(),
    camera.picture(3000, 6000),
    camera.picture(800, 600),
  );
  expect(screen.getByText('1 photo could not be read.')).toBeOnTheScreen();
  await press('Save');
  const { photos } = await saved();
  expect(photos).toMatchObject([
    { width: 2560, height: 1920, takenAt: new Date(2024, 6, 14, 11, 30, 5).getTime() },
    { width: 1280, height: 2560, takenAt: null },
    { width: 800, height: 600 },
  ]);
  expect(stored()).toEqual(photos.map(({ fileUri }) => fileUri).sort());
  expect([leftInCache(), camera.unreleased]).toEqual([[], 0]);
});

test('the 21st photo is refused', async () => {
  await openEditor();
  await add('Library', ...Array.from({ length: 21 }, () => camera.picture(10, 10)));
  expect(
    screen.getByText('An ascent holds up to 20 photos. 1 photo did not fit.'),
  ).toBeOnTheScreen();
  await add('Camera');
  expect(screen.getByText(/Remove one to add another/)).toBeOnTheScreen();
  expect([stored().length, picker.launchCameraAsync.mock.calls]).toEqual([20, []]);
});

test('a denied camera explains itself and offers the settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  camera.granted = false;
  await openEditor();
  await press('Camera');
  await answer('Camera access is off', 'Open settings');
  expect(openSettings).toHaveBeenCalled();
});

test('going back from a changed editor asks, and discarding restores the photos', async () => {
  storeFiles('old.jpg');
  await upsertAscent(ascent({ photos: [photo('old')] }));
  await launch('/log-ascent?ascent=a1');
  await press('Remove photo 1');
  await add('Camera', camera.picture(10, 10));
  act(() => router.back());
  await answer('Discard your changes?', 'Keep editing');
  expect(stored()).toHaveLength(2);
  await press('Cancel');
  await answer('Discard your changes?', 'Discard');
  await waitFor(() => expect(screen).toHavePathname('/'));
  expect([stored(), (await getAscent('a1')).photos]).toEqual([['old.jpg'], [photo('old')]]);
  expect(await AsyncStorage.getItem('ascent-draft')).toBeNull();
});

test('a photo that is added and removed again leaves no file', async () => {
  await openEditor();
  await add('Library', camera.picture(10, 10));
  expect(stored()).toHaveLength(1);
  await press('Remove photo 1');
  await press('Cancel');
  await waitFor(() => expect(screen).toHavePathname('/'));
  expect(stored()).toEqual([]);
});

test('a failed save keeps the form and every file', async () => {
  storeFiles('old.jpg');
  await upsertAscent(ascent({ photos: [photo('old')] }));
  await launch('/log-ascent?ascent=a1');
  await press('Remove photo 1');
  await type('Notes', 'still here');
  sqliteTwin.around = (source, call) => {
    if (source === 'COMMIT') throw new Error('database or disk is full');
    return call();
  };
  await press('Save');
  expect(await answer('The ascent was not saved', 'OK')).toMatch('out of storage');
  expect(stored()).toEqual(['old.jpg']);
  sqliteTwin.around = (_, call) => call();
  await press('Save');
  expect([(await saved()).notes, stored()]).toEqual(['still here', []]);
});

test('the draft and its photos survive the app being ended behind the camera; strays do not', async () => {
  await openEditor();
  await type('Duration (h:mm)', '3h30');
  picker.launchCameraAsync.mockImplementationOnce(() => new Promise(() => {}));
  await press('Camera');
  await waitFor(() => expect(picker.launchCameraAsync).toHaveBeenCalled());
  await endApp();
  // As if an earlier run had added it: this run does not know the file.
  const draft = JSON.parse(await AsyncStorage.getItem('ascent-draft'));
  await AsyncStorage.setItem(
    'ascent-draft',
    JSON.stringify({ ...draft, photos: [photo('drafted')] }),
  );
  storeFiles('drafted.jpg', 'stray.jpg');
  camera.pending = [camera.picture(20, 20)];

  await launch('/summits');
  await find('button', 'Remove photo 2');
  await pass(3000);
  await waitFor(() => expect(stored()).not.toContain('stray.jpg'));
  await press('Save');
  expect(await saved()).toMatchObject({
    durationMin: 210,
    photos: [photo('drafted'), { width: 20 }],
  });
  expect(stored()).toHaveLength(2);
});

test('settings and a draft stored in format 1 open whole', async () => {
  await AsyncStorage.multiSet(
    Object.entries(require('@test/fixtures/format-1/async-storage.json')).map(([key, value]) => [
      key,
      JSON.stringify(value),
    ]),
  );
  await launch('/summits');
  await press('Save');
  expect(await saved()).toMatchObject({
    date: '2024-07-14',
    durationMin: 210,
    gainM: 1100.023,
    notes: 'Half written',
  });
  await find('button', /Gain 3,609 ft/);
});

test('the picker’s leftovers, which still have their GPS tags, are swept at start', async () => {
  camera.picture(10, 10);
  await launch('/summits');
  await find('heading', 'Summits');
  await pass(3000);
  await waitFor(() => expect(leftInCache()).toEqual([]));
});

test('nothing is swept while the journal cannot be opened, and the screen says why', async () => {
  storeFiles('precious.jpg');
  writeFileSync(`${sqliteTwin.folder}/journal.db`, 'garbage '.repeat(100));
  await launch('/summits');
  await screen.findByText(/Your journal could not be opened. Its file is damaged/);
  await pass(3000);
  expect(stored()).toEqual(['precious.jpg']);
});

test('deleting all data leaves no photo, setting, last place or tile', async () => {
  storeFiles('p.jpg');
  await upsertAscent(ascent({ photos: [photo('p')] }));
  camera.picture(10, 10);
  await searchValley();
  await openTab('Settings');
  await press('Imperial', 'radio');
  await press('Delete all data');
  expect(await find('button', 'Delete all data')).toBeDisabled();
  await type('Type DELETE to confirm', 'DELETE ');
  await press('Delete all data');
  await screen.findByText('All data was deleted.');
  await openTab('Map');
  await pass(1000);
  expect([stored(), leftInCache(), await AsyncStorage.getAllKeys(), await getAscent('a1')]).toEqual(
    [[], [], [], null],
  );
  expect(NativeModules.RNMBXModule.clearData).toHaveBeenCalledTimes(1);
});

test('on iOS the databases and photos are kept out of iCloud', async () => {
  await launch('/summits');
  await find('heading', 'Summits');
  const excluded = backupExclusion.exclude.mock.calls.map(([uri]) =>
    uri.replace(/.*Documents\//, ''),
  );
  expect(excluded).toEqual(Platform.OS === 'ios' ? ['SQLite', 'photos'] : []);
});

test('an error in one screen shows a message and a way on', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  await upsertAscent(ascent({ date: 'no day' }));
  await launch('/ascent/a1');
  await screen.findByText('This screen could not be shown');
  await press('Open the map');
  expect(screen).toHavePathname('/');
  logged.mockRestore();
});
