import AsyncStorage from '@react-native-async-storage/async-storage';
import { within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking, Modal, Platform } from 'react-native';
import { getAscent, upsertAscent } from '@/lib/journal/ascents';
import {
  act,
  answer,
  endApp,
  find,
  fireEvent,
  launch,
  pass,
  press,
  screen,
  type,
  waitFor,
} from '@test/phone/app';
import { openEditor, saved } from '@test/phone/editor';
import { filesIn, Paths } from '@test/phone/file-system';
import { logAscent, photoFiles, storePhotoFile } from '@test/phone/journal';
import { camera, picker } from '@test/phone/photos';
import { ascent, photo } from '@test/records';
import { sqliteTwin } from '@tools/node-twins/expo-sqlite';

const leftInCache = () => [
  ...filesIn(Paths.cache, 'ImagePicker'),
  ...filesIn(Paths.cache, 'ImageManipulator'),
];

jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);

async function add(button, ...pictures) {
  camera.next = pictures;
  await press(button);
  await pass(50);
  await waitFor(() => expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled());
}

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
  expect(photoFiles()).toEqual(photos.map(({ fileUri }) => fileUri).sort());
  expect([leftInCache(), camera.unreleased]).toEqual([[], 0]);
});

test('the 21st photo is refused until one is removed, and a double tap on × removes one', async () => {
  await openEditor();
  await add('Library', ...Array.from({ length: 21 }, () => camera.picture(10, 10)));
  expect(
    screen.getByText('An ascent holds up to 20 photos. 1 photo did not fit.'),
  ).toBeOnTheScreen();
  await add('Camera');
  expect(screen.getByText(/Remove one to add another/)).toBeOnTheScreen();
  expect([photoFiles().length, picker.launchCameraAsync.mock.calls]).toEqual([20, []]);
  await press('Remove photo 1');
  await press('Remove photo 1');
  expect(screen.getByText(/19 of 20/)).toBeOnTheScreen();
  expect(screen.queryByText(/Remove one to add another/)).toBeNull();
  await pass(600);
  await press('Remove photo 1');
  await waitFor(() => expect(photoFiles()).toHaveLength(18));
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
  await logAscent({ photos: [photo('old')] });
  await launch('/log-ascent?ascent=a1');
  await press('Remove photo 1');
  await add('Camera', camera.picture(10, 10));
  act(() => router.back());
  await answer('Discard your changes?', 'Keep editing');
  expect(photoFiles()).toHaveLength(2);
  await press('Cancel');
  await answer('Discard your changes?', 'Discard');
  await waitFor(() => expect(screen).toHavePathname('/'));
  expect([photoFiles(), (await getAscent('a1')).photos]).toEqual([['old.jpg'], [photo('old')]]);
  expect(await AsyncStorage.getItem('ascent-draft')).toBeNull();
});

test('a photo that is added and removed again leaves no file', async () => {
  await openEditor();
  await add('Library', camera.picture(10, 10));
  expect(photoFiles()).toHaveLength(1);
  await press('Remove photo 1');
  await press('Cancel');
  await waitFor(() => expect(screen).toHavePathname('/'));
  expect(photoFiles()).toEqual([]);
});

test('a failed save keeps the form and every file', async () => {
  await logAscent({ photos: [photo('old')] });
  await launch('/log-ascent?ascent=a1');
  await press('Remove photo 1');
  await type('Notes', 'still here');
  sqliteTwin.around = (source, call) => {
    if (source === 'COMMIT') throw new Error('database or disk is full');
    return call();
  };
  await press('Save');
  expect(await answer('The ascent was not saved', 'OK')).toMatch('out of storage');
  expect(photoFiles()).toEqual(['old.jpg']);
  sqliteTwin.around = (_, call) => call();
  await press('Save');
  expect([(await saved()).notes, photoFiles()]).toEqual(['still here', []]);
});

test('the draft and its photos survive the app being ended behind the camera', async () => {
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
  storePhotoFile('drafted.jpg');
  camera.pending = [camera.picture(20, 20)];

  await launch('/summits');
  await find('button', 'Remove photo 2');
  await pass(3000);
  await press('Save');
  expect(await saved()).toMatchObject({
    durationMin: 210,
    photos: [photo('drafted'), { width: 20 }],
  });
  expect(photoFiles()).toHaveLength(2);
});

test('a tap opens a photo full screen until Back is pressed, and a missing file says so', async () => {
  storePhotoFile('second.jpg');
  await upsertAscent(ascent({ photos: [photo('gone'), photo('second')] }));
  await launch('/log-ascent?ascent=a1');
  fireEvent(await screen.findByLabelText('Photo 1'), 'error');
  expect(screen.getByText('This photo’s file is missing or damaged.')).toBeOnTheScreen();
  await press('Open photo 2');
  expect(within(screen.getByTestId('photo-viewer')).getByText('2 / 2')).toBeOnTheScreen();
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(screen.queryByTestId('photo-viewer')).toBeNull();
});
