// The fixtures were written by released versions. They are never written again: add a folder.
import { restore } from '@test/backup';
import { cpSync } from 'node:fs';
import { resolve } from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { loadSettings, useSettings } from '@/store/settings';
import { everything } from '@test/phone/journal';
import { peak, photo, snapshot } from '@test/records';
import { disk } from '@tools/node-twins/disk';
import { getAscent } from './ascents';
import { loadDraft } from './draft';
import { listLoose, unknownPhotoFiles } from './loose-photos';
import { listSavedSummits } from './summits';

const fixture = (format, name) => resolve(`test/fixtures/format-${format}/${name}`);
const installJournal = (format) =>
  cpSync(fixture(format, 'journal.db'), `${disk.folder}/journal.db`);

async function expectWholeJournal() {
  expect(await listSavedSummits()).toMatchObject([
    {
      osmId: '1',
      name: 'Mittelhorn',
      elevationM: 2944.8,
      lat: 46.5,
      lon: 8,
      isFavourite: false,
      ascentCount: 1,
    },
    { osmId: '5000000000', name: '富士山', isFavourite: true, ascentCount: 0 },
    {
      summitId: 'manual',
      osmId: null,
      name: 'Cerro Ñandú',
      elevationM: null,
      lat: -32.65,
      lon: -70.01,
      ascentCount: 1,
    },
  ]);
  expect(await getAscent('full')).toMatchObject({
    date: '2024-07-14',
    durationMin: 210,
    distanceM: 12_000,
    gainM: 1100,
    notes: 'Föhn on top.\n"Best yet" 🏔',
    photos: [photo('second'), { ...photo('first'), takenAt: 1_720_950_000_000 }],
    workoutId: 'w1',
    workout: snapshot('w1'),
  });
  expect(await getAscent('bare')).toMatchObject({
    summitId: 'manual',
    date: '1999-12-31',
    durationMin: null,
    distanceM: null,
    gainM: null,
    notes: '',
    photos: [],
    workout: null,
  });
}

test.each([1, 3])('a journal in format %i opens whole', async (format) => {
  installJournal(format);
  await expectWholeJournal();
});

test('a journal in format 2 opens whole', async () => {
  installJournal(2);
  await expectWholeJournal();
  expect([await listLoose(), await unknownPhotoFiles(['spared.jpg'])]).toEqual([['loose.jpg'], []]);
});

test.each([2, 3])('a backup in format %i restores whole', async (format) => {
  await restore({ path: fixture(format, 'backup.zip') });
  await expectWholeJournal();
  expect((await everything()).files).toEqual({
    'first.jpg': 'picture first.jpg',
    'second.jpg': 'picture second.jpg',
  });
});

test.each([
  [1, null, { photos: [], workout: null }],
  [2, 1_721_030_400_000, { photos: [photo('loose')], workout: snapshot('w2') }],
  [3, 1_721_030_400_000, { photos: [photo('loose')], workout: snapshot('w2') }],
])('settings and a draft in format %i open whole', async (format, lastBackupAt, attached) => {
  for (const [key, value] of Object.entries(require(fixture(format, 'async-storage.json')))) {
    await AsyncStorage.setItem(key, JSON.stringify(value));
  }
  await loadSettings();
  expect(useSettings.getState()).toMatchObject({
    units: 'imperial',
    listSort: 'name',
    sortDir: 'asc',
    lastMapCenter: { lat: 46.5, lon: 8, zoom: 12 },
    lastBackupAt,
  });
  expect(await loadDraft()).toMatchObject({
    summit: peak(),
    text: { date: '2024-07-14', durationMin: '3h30', gainM: '3,609', notes: 'Half written' },
    ...attached,
  });
});
