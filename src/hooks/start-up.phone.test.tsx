import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Alert, Platform } from 'react-native';
import { areaCache } from '@/lib/area-cache/database';
import { deleteAscent, getAscent } from '@/lib/journal/ascents';
import { importPhoto } from '@/lib/photos/store';
import { withPhotoFolderLock } from '@/lib/photos/lock';
import { act, answer, endApp, find, launch, pass, press, screen, waitFor } from '@test/phone/app';
import { backupExclusion } from '@test/phone/device';
import { files, filesIn, Paths } from '@test/phone/file-system';
import { drive, everything, logAscent, photoFiles, storePhotoFile } from '@test/phone/journal';
import { camera } from '@test/phone/photos';
import { photo } from '@test/records';
import { disk } from '@tools/node-twins/disk';

const GONE = 'Your journal is gone';
const fileOf = (name) => join(disk.folder, name);

/** Starts the app anew, and waits until it has swept. */
async function restart(url = '/summits') {
  await endApp();
  await launch(url);
  await find('heading', url === '/summits' ? 'Summits' : 'Settings');
  await pass(100);
  await act(() => withPhotoFolderLock(async () => {}));
}

test('a lost journal is reported, no start deletes its photos, and a backup brings it back', async () => {
  await logAscent({ photos: [photo('p'), photo('q')] });
  const whole = await everything();
  await restart('/settings');
  await press('Save backup');
  await screen.findByText(/^Backup saved/);
  await endApp();
  writeFileSync(fileOf('journal.db'), '');
  await AsyncStorage.clear();
  await restart();
  expect(await answer(GONE, 'Not now')).toMatch('still has 2 photos');

  await restart();
  [files.picked] = drive.files();
  await answer(GONE, 'Restore backup');
  await screen.findByText('Backup restored. Added 1 summit, 1 ascent and 2 photos.');
  expect(await everything()).toEqual(whole);

  await endApp();
  rmSync(fileOf('journal.db'));
  await logAscent({ id: 'new' });
  await restart();
  expect(photoFiles()).toEqual(['p.jpg', 'q.jpg']);
});

test('a lost journal without photos is reported once, and one that the user emptied is not', async () => {
  await logAscent();
  await restart();
  await endApp();
  rmSync(fileOf('journal.db'));
  await restart();
  await answer(GONE, 'Not now');
  await pass(100);
  await logAscent();
  await restart();
  await press(/^Mittelhorn/);
  await press('Delete summit');
  await answer(Alert.alert.mock.lastCall[0], 'Delete');
  await screen.findByText(/No summits yet/);
  await pass(100);
  await restart();
  expect(Alert.alert).not.toHaveBeenCalled();
});

test('a start sweeps what is proven stray, at a cost that does not grow with the photos', async () => {
  await logAscent({ photos: Array.from({ length: 300 }, (_, i) => photo(`p${i}`)) });
  const kept = photoFiles();
  // One run ended before the files of a deleted ascent went, and before a new photo reached a draft.
  await logAscent({ id: 'deleted', photos: [photo('deleted')] });
  await deleteAscent(await getAscent('deleted'));
  await importPhoto(camera.picture(10, 10));
  storePhotoFile('unknown.jpg');
  files.urlsParsed = 0;
  await restart();
  expect(files.urlsParsed).toBeLessThan(50);
  expect(photoFiles()).toEqual([...kept, 'unknown.jpg']);
  // The picker's copy still has its GPS tags.
  expect(filesIn(Paths.cache, 'ImagePicker')).toEqual([]);
  const excluded = backupExclusion.exclude.mock.calls.map(([uri]) =>
    uri.replace(/.*Documents\//, ''),
  );
  expect(excluded).toEqual(Platform.OS === 'ios' ? ['SQLite', 'photos'] : []);
});

test('nothing is swept while the journal cannot be opened, and the screen says why', async () => {
  storePhotoFile('precious.jpg');
  writeFileSync(fileOf('journal.db'), 'garbage '.repeat(100));
  await restart();
  await screen.findByText(/Your journal could not be opened. Its file is damaged/);
  expect(photoFiles()).toEqual(['precious.jpg']);
});

test('an unreadable draft and unknown settings block nothing, and cost no photo or other setting', async () => {
  await logAscent();
  const { fileUri } = await importPhoto(camera.picture(10, 10));
  const state = { units: 'imperial', listSort: 'colour', lastMapCenter: { lat: 'north' } };
  await AsyncStorage.multiSet([
    ['ascent-draft', '{"ascentId":"a'],
    ['settings', JSON.stringify({ state, version: 1 })],
    ['unfinished-backup', 'file:///gone.zip'],
  ]);
  await restart();
  await answer('An unsaved ascent was lost', 'OK');
  await answer('The last backup was not finished', 'OK');
  await restart();
  expect([photoFiles(), Alert.alert.mock.calls]).toEqual([[fileUri], []]);
  await press(/^Mittelhorn.*9,661 ft/);
  await press('Log ascent');
  await find('button', 'Save');
});

test('soon after a start, a cache that is damaged where nothing has read is started afresh', async () => {
  await areaCache.write((sql) =>
    sql.exec('CREATE TABLE extra (a); INSERT INTO extra VALUES (zeroblob(9000))'),
  );
  await areaCache.close();
  const bytes = readFileSync(fileOf('area-cache.db'));
  writeFileSync(fileOf('area-cache.db'), bytes.fill(255, bytes.length - 8192));
  const extra = () =>
    areaCache.read((sql) => sql.all("SELECT 1 FROM sqlite_schema WHERE name = 'extra'"));
  await restart();
  await pass(3000);
  await waitFor(async () => expect(await extra()).toEqual([]));
});
