// Damage on this phone. Damage in the zip is in other-files.test.ts.
import { NOTHING_MISSING, onDrive, restore, restoreAndTell, save } from '@test/backup';
import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { takeSnapshot } from '@/domain/journal/workout';
import { files } from '@test/phone/file-system';
import {
  everything,
  logAscent,
  photoFiles,
  storePhotoFile,
  switchToNewPhone,
} from '@test/phone/journal';
import { photo, snapshot } from '@test/records';
import { disk } from '@tools/node-twins/disk';
import { getAscent } from '../journal/ascents';
import { journal } from '../journal/database';
import { photoFolder } from '../photos/files';
import { sweepStrayPhotos } from '../photos/sweep';
import { describeSaved } from './wording';

const ASCENT = 'Mittelhorn, 14 Jul 2024';
const run = (statement) => journal.write((sql) => sql.run(statement));

let whole, good;
beforeEach(async () => {
  await logAscent({ photos: [photo('p'), photo('q')], workout: snapshot('w') });
  [whole, good] = [await everything(), await save()];
});

test.each([`route = '[[46.4'`, `heart_rate = '7'`, `started_at = 'noon'`])(
  'a workout with %s costs only itself, and a good backup repairs it',
  async (damage) => {
    await run(`UPDATE workouts SET ${damage}`);
    expect(await getAscent('a1')).toMatchObject({ workoutId: 'w', workout: null });
    const lacking = await save();
    expect(describeSaved(lacking)).toEqual([
      'Backup saved, with 1 summit, 1 ascent and 2 photos.',
      `${ASCENT}: left out its workout, which is missing or damaged.`,
    ]);
    expect(await restoreAndTell(lacking)).toEqual([NOTHING_MISSING]);
    expect(await restoreAndTell(good)).toContain(`${ASCENT}: added a workout.`);
    expect((await everything()).workouts).toEqual(whole.workouts);
  },
);

test.each([
  ['missing', () => rmSync(`${photoFolder().path}/q.jpg`)],
  ['cut to 0 bytes', () => storePhotoFile('q.jpg', '')],
])('a photo that is %s costs only itself, and a good backup repairs it', async (_, damage) => {
  damage();
  const lacking = await save();
  const leftOut = `${ASCENT}: left out photo 2, which is missing or damaged.`;
  expect(describeSaved(lacking)).toEqual([
    'Backup saved, with 1 summit, 1 ascent and 1 photo.',
    leftOut,
  ]);
  expect(await restoreAndTell(good)).toEqual(['Backup restored. Repaired 1 photo.']);
  expect(await everything()).toEqual(whole);
  await switchToNewPhone();
  expect(await restoreAndTell(lacking)).toContain(leftOut);
  expect(await restoreAndTell(good)).toEqual(['Backup restored. Added 1 photo.']);
  expect(await everything()).toEqual(whole);
});

test('half a photo is repaired, and never replaces a whole one', async () => {
  storePhotoFile('p.jpg', 'pict');
  const withHalf = await save();
  await restore(good);
  await restore(withHalf);
  expect(await everything()).toEqual(whole);
});

test('a record that restoring would refuse is not saved in silence, and its photos are kept', async () => {
  await logAscent({ id: 'bad', date: '2020-01-01', gainM: -1, photos: [photo('r')] });
  const backup = await save();
  expect(describeSaved(backup)).toEqual([
    'Backup saved, with 1 summit, 1 ascent and 2 photos.',
    'Mittelhorn, 1 Jan 2020: left out the ascent, which has a wrong or missing gainM.',
  ]);
  expect(readFileSync(backup.path, 'latin1')).toMatch('photos-without-ascent/r.jpg');
  await switchToNewPhone();
  await restore(backup);
  expect(await everything()).toEqual(whole);
});

test('impossible readings never reach a snapshot, and those stored earlier cost only themselves', async () => {
  const sound = snapshot('w');
  const route = [...sound.route, [91, 8, sound.start], [46, 8, NaN]];
  const odd = { ...sound, durationMin: -5, distanceM: NaN, route };
  const cleaned = { ...sound, durationMin: 0, distanceM: null };
  expect(takeSnapshot(odd)).toEqual(cleaned);
  await logAscent({ workout: odd });
  const backup = await save();
  await switchToNewPhone();
  await restore(backup);
  expect((await getAscent('a1')).workout).toEqual(cleaned);
});

test.each([
  ['from its start', 0],
  ['at its end', -4096],
])(
  'a journal damaged %s is set aside, if the user agrees, and newer photos stay',
  async (_, at) => {
    await logAscent({ id: 'newer', photos: [photo('newer')] });
    await journal.close();
    const path = `${disk.folder}/journal.db`;
    const damaged = readFileSync(path);
    damaged.subarray(at).fill(7);
    writeFileSync(path, damaged);
    const agree = async () => {};
    await expect(restore(good)).rejects.toThrow('Declined');
    await expect(restore(onDrive('no zip'), undefined, agree)).rejects.toThrow('not a zip');
    expect(readFileSync(path).equals(damaged)).toBe(true);

    expect(await restore(good, undefined, agree)).toMatchObject({ wasJournalSetAside: true });
    await sweepStrayPhotos(null);
    expect(await everything()).toMatchObject(whole);
    expect(photoFiles()).toEqual(['newer.jpg', 'p.jpg', 'q.jpg']);
    const [aside] = readdirSync(`${disk.folder}/damaged`);
    expect(readFileSync(`${disk.folder}/damaged/${aside}`).equals(damaged)).toBe(true);
  },
);

test('a backup that a cloud drive hands over through a pipe restores', async () => {
  await switchToNewPhone();
  files.isPipe = true;
  await restore(good);
  expect(await everything()).toEqual(whole);
});

test('after the journal is lost, its photos are taken up again and newer ones are kept', async () => {
  storePhotoFile('newer.jpg');
  await journal.erase();
  await restore(good);
  expect(await everything()).toMatchObject(whole);
  expect(photoFiles()).toEqual(['newer.jpg', 'p.jpg', 'q.jpg']);
});
