// The fixtures were written by released versions. They are never written again: add a folder.
import { cpSync } from 'node:fs';
import { photo, snapshot } from '@test/records';
import { sqliteTwin } from '@tools/node-twins/expo-sqlite';
import { getAscent } from './ascents';
import { listSavedSummits } from './summits';

beforeEach(() => cpSync('test/fixtures/format-1', sqliteTwin.folder, { recursive: true }));

test('a journal in format 1 opens whole', async () => {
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
});
