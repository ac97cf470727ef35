import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { NativeModules } from 'react-native';
import { finishWipe, wipe } from '@/hooks/app/wipe';
import { areaCache } from '@/lib/area-cache/database';
import { journal } from '@/lib/journal/database';
import {
  act,
  answer,
  endApp,
  find,
  fireEvent,
  launch,
  openTab,
  pass,
  press,
  screen,
  searchValley,
  type,
  waitFor,
} from '@test/phone/app';
import { files } from '@test/phone/file-system';
import { drive, everything, logAscent, photoFiles, switchToNewPhone } from '@test/phone/journal';
import { camera } from '@test/phone/photos';
import { photo, snapshot } from '@test/records';
import { disk } from '@tools/node-twins/disk';

const logWholeAscent = () =>
  logAscent({ notes: 'edelweiss', photos: [photo('p'), photo('q')], workout: snapshot('w') });

/** The files in which the notes or a photo can still be read. */
const readable = () =>
  readdirSync(disk.folder, { recursive: true }).filter((name) => {
    const path = join(disk.folder, name);
    return (
      statSync(path).isFile() && /edelweiss|picture|"width"/.test(readFileSync(path, 'latin1'))
    );
  });

async function deleteAllData() {
  await press('Delete all data');
  expect(await find('button', 'Delete all data')).toBeDisabled();
  await type('Type DELETE to confirm', 'DELETE ');
  await press('Delete all data');
  await screen.findByText('All data was deleted.');
}

test('a journal with photos and a workout moves to a new phone through one file', async () => {
  await logWholeAscent();
  const whole = await everything();
  await launch('/settings');
  await screen.findByText(/It is not encrypted/);
  files.folder = null;
  await press('Save backup');
  files.folder = drive.folder;
  const save = await find('button', 'Save backup');
  await act(async () => {
    fireEvent.press(save);
    fireEvent.press(save);
  });
  await screen.findByText('Backup saved, with 1 summit, 1 ascent and 2 photos.');
  expect(drive.files()).toEqual([expect.stringMatching(/summit-journal-[\d-]+\.zip$/)]);
  [files.picked] = drive.files();
  await endApp();
  await launch('/settings');
  await screen.findByText(/^Last backup: .* \(today\)$/);
  await endApp();

  await switchToNewPhone();
  await AsyncStorage.clear();
  await launch('/summits');
  await screen.findByText(/No summits yet/);
  await openTab('Settings');
  await screen.findByText('No backup has been saved from this device.');
  await press('Restore backup');
  await screen.findByText('Backup restored. Added 1 summit, 1 ascent and 2 photos.');
  expect([await everything(), drive.files()]).toEqual([whole, [files.picked]]);
  await openTab('Summits');
  await find('button', /^Mittelhorn/);
  await openTab('Settings');
  expect(screen.queryByText(/Backup restored/)).toBeNull();

  writeFileSync(files.picked, readFileSync(files.picked).subarray(0, 500));
  await press('Restore backup');
  expect(await answer('Nothing was restored', 'OK')).toMatch('cut short');
});

test('a backup shows its progress, and a cancelled one does not count', async () => {
  await logWholeAscent();
  await launch('/settings');
  await find('button', 'Save backup');
  let release;
  void journal.read(() => new Promise((resolve) => (release = resolve)));
  await press('Save backup');
  await find('progressbar', 'Saving backup');
  await pass(500);
  await press('Cancel');
  release();
  await screen.findByText('Cancelled. No backup was saved.');
  expect(drive.files()).toEqual([]);
  expect(screen.getByText('No backup has been saved from this device.')).toBeOnTheScreen();
});

test('with no byte free, the cache is cleared and all data is deleted, to the last setting and tile', async () => {
  await logWholeAscent();
  await searchValley();
  await openTab('Settings');
  await press('Imperial', 'radio');
  camera.picture(10, 10);
  const searched = () => areaCache.read((sql) => sql.all('SELECT 1 FROM searched_areas'));
  disk.leaveFree(0);
  await press('Clear searched areas');
  await answer('Clear searched areas?', 'Clear');
  await waitFor(async () => expect(await searched()).toEqual([]));

  disk.leaveFree(0);
  await deleteAllData();
  expect(await find('radio', 'Metric')).toBeChecked();
  await pass(10_000);
  expect(screen.queryByText('All data was deleted.')).toBeNull();
  await openTab('Map');
  await pass(1000);
  expect([readable(), await AsyncStorage.getAllKeys()]).toEqual([[], []]);
  expect(NativeModules.RNMBXModule.clearData).toHaveBeenCalledTimes(1);
});

test('damaged files are deleted too, and a wipe that was killed is finished at the next start', async () => {
  await logWholeAscent();
  await journal.close();
  for (const name of ['journal.db', 'area-cache.db'])
    writeFileSync(join(disk.folder, name), 'edelweiss'.repeat(99));
  await launch('/settings');
  files.picked = resolve('test/fixtures/format-2/backup.zip');
  await press('Restore backup');
  await answer('Set the damaged journal aside?', 'Cancel');
  await screen.findByText('Cancelled. Nothing was restored.');
  await press('Restore backup');
  await answer('Set the damaged journal aside?', 'Set aside and restore');
  await screen.findByText(/Added 3 summits.* was set aside/);
  await act(() => journal.close());
  writeFileSync(join(disk.folder, 'journal.db'), 'edelweiss'.repeat(99));
  await deleteAllData();
  expect(readable()).toEqual([]);
  await endApp();

  await logWholeAscent();
  disk.killAfter(1);
  await expect(wipe()).rejects.toThrow('killed');
  disk.killAfter(Infinity);
  await launch('/summits');
  await screen.findByText(/No summits yet/);
  expect(readable()).toEqual([]);
});

test('wherever a wipe is killed it is finished, and then never touches a new journal', async () => {
  for (let changes = 1, wasKilled = true; wasKilled; changes++) {
    await logWholeAscent();
    await AsyncStorage.setItem('ascent-draft', 'edelweiss');
    camera.picture(10, 10);
    disk.killAfter(changes);
    await wipe().catch(() => {});
    wasKilled = disk.wasKilled();
    disk.killAfter(Infinity);
    await finishWipe();
    expect([readable(), await AsyncStorage.getAllKeys()]).toEqual([[], []]);
  }
  await logWholeAscent();
  await finishWipe();
  expect(photoFiles()).toHaveLength(2);
});
