import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ascent, peak, photo, snapshot } from '@test/records';
import { sqliteTwin } from '@tools/node-twins/expo-sqlite';
import { deleteAscent, getAscent, hasOtherAscentOn, listAscents, upsertAscent } from './ascents';
import { journal } from './database';
import { readSums } from './statistics';
import {
  deleteSummit,
  getSummit,
  listSavedSummits,
  setFavourite,
  upsertManualSummit,
} from './summits';
import { unlinkWorkout } from './workouts';

const file = () => join(sqliteTwin.folder, 'journal.db');
const rowCounts = () =>
  journal.read(async (sql) => {
    const counts = [];
    for (const table of ['summits', 'ascents', 'photos', 'workouts'])
      counts.push((await sql.all(`SELECT 1 FROM ${table}`)).length);
    return counts;
  });

test('an OpenStreetMap summit stays only while it is a favourite or climbed; a manual one stays', async () => {
  await upsertManualSummit('m', { name: 'Hill', elevationM: null, lat: 0, lon: 0 });
  await setFavourite(await getSummit('m'), false);
  await setFavourite(peak(), true);
  await upsertAscent(ascent());
  await setFavourite(peak(), false);
  expect(await getSummit('peak-1')).toMatchObject({ isFavourite: false, ascentCount: 1 });
  await deleteAscent(await getAscent('a1'));
  expect((await listSavedSummits()).map(({ key }) => key)).toEqual(['m']);
});

test('saving twice makes one ascent, and moving it drops the summit that it leaves', async () => {
  await Promise.all([upsertAscent(ascent()), upsertAscent(ascent())]);
  await upsertAscent(ascent({ summit: peak({ osmId: '2' }) }));
  expect(await listSavedSummits()).toMatchObject([{ osmId: '2', ascentCount: 1 }]);
});

test('editing a summit or an ascent keeps what hangs on it', async () => {
  const values = { name: 'Hill', elevationM: 5, lat: 1, lon: 2 };
  await upsertManualSummit('m', values);
  const whole = ascent({
    summit: await getSummit('m'),
    photos: [photo('p'), photo('q'), photo('r')],
    workout: snapshot('w'),
  });
  await upsertAscent(whole);
  await upsertManualSummit('m', { ...values, name: 'Knoll' });
  expect(await upsertAscent({ ...whole, photos: [photo('r'), photo('p')] })).toEqual(['q.jpg']);
  expect(await getAscent('a1')).toMatchObject({
    photos: [photo('r'), photo('p')],
    workoutId: 'w',
    workout: snapshot('w'),
  });
  expect((await getSummit('m')).name).toBe('Knoll');
});

test('deleting a summit cascades, and names the photo files', async () => {
  await upsertAscent(ascent({ photos: [photo('p'), photo('q')], workout: snapshot('w') }));
  await upsertAscent(ascent({ id: 'a2', summit: peak({ osmId: '2' }), photos: [photo('other')] }));
  expect(await deleteSummit((await getSummit('peak-1')).summitId)).toEqual(['p.jpg', 'q.jpg']);
  expect(await rowCounts()).toEqual([1, 1, 1, 0]);
});

test('a workout links to one ascent only, and a refused save changes nothing', async () => {
  await upsertAscent(ascent({ workout: snapshot('w') }));
  const second = ascent({ id: 'a2', summit: peak({ osmId: '2' }), workout: snapshot('w') });
  await expect(upsertAscent(second)).rejects.toThrow('linked to another ascent');
  expect(await rowCounts()).toEqual([1, 1, 0, 1]);
  await unlinkWorkout('a1');
  await upsertAscent(second);
  expect([(await getAscent('a1')).workout, (await getAscent('a2')).workoutId]).toEqual([null, 'w']);
});

test('a write beside a failing transaction is not rolled back with it', async () => {
  const failing = journal.write(async (sql) => {
    await sql.all('SELECT 1');
    throw new Error('no');
  });
  await Promise.allSettled([failing, setFavourite(peak(), true)]);
  expect(await listSavedSummits()).toHaveLength(1);
});

test('sums go by calendar month and leave unknown figures out', async () => {
  const high = peak({ osmId: '2', name: 'High', elevationM: 4000 });
  await upsertAscent(ascent({ date: '2023-12-31', summit: high }));
  await upsertAscent(ascent({ id: 'a2', date: '2024-01-01', gainM: null, distanceM: null }));
  await upsertAscent(ascent({ id: 'a3', date: '2024-01-31', gainM: null }));
  await setFavourite(peak({ osmId: '3', elevationM: 8000 }), true);
  expect(await readSums(2024)).toEqual({
    months: [
      { year: 2023, month: 12, ascents: 1, durationMin: 210, distanceM: 12_000, gainM: 1100 },
      { year: 2024, month: 1, ascents: 2, durationMin: 420, distanceM: 12_000, gainM: null },
    ],
    summitsClimbed: 1,
    highest: { name: 'Mittelhorn', elevationM: 2944.8 },
  });
  expect(await readSums('all')).toMatchObject({ summitsClimbed: 2, highest: { name: 'High' } });
  expect((await listAscents((await getSummit('peak-1')).summitId)).map(({ id }) => id)).toEqual([
    'a3',
    'a2',
  ]);
  expect([
    await hasOtherAscentOn('2024-01-01', 'a2'),
    await hasOtherAscentOn('2024-01-01', 'a3'),
  ]).toEqual([false, true]);
});

test('erasing takes the words out of the file too', async () => {
  await upsertAscent(
    ascent({ notes: 'edelweiss '.repeat(400), photos: [photo('p')], workout: snapshot('w') }),
  );
  expect(readFileSync(file()).includes('edelweiss')).toBe(true);
  await journal.erase();
  expect(await rowCounts()).toEqual([0, 0, 0, 0]);
  expect(readFileSync(file()).includes('edelweiss')).toBe(false);
});

test.each([
  ['newer version', (bytes) => bytes.writeUInt32BE(99, 60)],
  ['damaged', (bytes) => bytes.fill(7, 0, 100)],
])(
  'a journal that cannot be opened (%s) is left untouched until the user erases it',
  async (cause, spoil) => {
    await upsertAscent(ascent());
    await journal.close();
    const bytes = readFileSync(file());
    spoil(bytes);
    writeFileSync(file(), bytes);
    await expect(setFavourite(peak(), true)).rejects.toThrow(cause);
    expect(readFileSync(file()).equals(bytes)).toBe(true);
    await journal.erase();
    expect(await listSavedSummits()).toEqual([]);
  },
);
