import { restore, save } from '@test/backup';
import { rmSync } from 'node:fs';
import * as fc from 'fast-check';
import {
  everything,
  logAscent,
  photoFiles,
  storePhotoFile,
  switchToNewPhone,
} from '@test/phone/journal';
import { peak, photo, snapshot } from '@test/records';
import { deleteAscent, getAscent } from '../journal/ascents';
import { journal } from '../journal/database';
import { getSummit, listSavedSummits, setFavourite, upsertManualSummit } from '../journal/summits';
import { unlinkWorkout } from '../journal/workouts';
import { photoFolder } from '../photos/files';
import { deletePhotoFiles } from '../photos/store';
import { describeRestored, describeSaved } from './wording';

let clock;
beforeEach(() => {
  clock = 1_720_000_000_000;
  jest.spyOn(Date, 'now').mockImplementation(() => (clock += 1000));
});

// Adding 0 turns −0 into 0, as SQLite does.
const between = (min, max) => fc.double({ min, max, noNaN: true }).map((value) => value + 0);
const maybe = (arbitrary) => fc.option(arbitrary, { freq: 3 });
const words = fc.string({ unit: 'grapheme', minLength: 1 });
const moment = fc.integer({ min: 0, max: 2e12 });
const place = {
  name: words,
  elevationM: maybe(between(-500, 8900)),
  lat: between(-90, 90),
  lon: between(-180, 180),
};
const summit = fc.oneof(
  fc.record({ ...place, osmId: fc.constantFrom('1', '2', '5000000000') }).map(peak),
  fc
    .record({ ...place, summitId: fc.constantFrom('m1', 'm2'), osmId: fc.constant(null) })
    .map(peak),
);
const ascentId = fc.constantFrom('a1', 'a2', 'a3', 'a4');
const workout = fc.record({
  workoutId: fc.constantFrom('w1', 'w2', 'w/3'),
  start: moment,
  end: moment,
  durationMin: fc.nat(9000),
  distanceM: maybe(between(0, 3e5)),
  activeKcal: maybe(between(0, 9000)),
  hrAvg: maybe(between(30, 220)),
  hrMax: maybe(between(30, 220)),
  route: fc.array(fc.tuple(place.lat, place.lon, moment)),
  heartRate: fc.array(fc.tuple(moment, fc.nat(220))),
});
const logged = fc.record({
  id: ascentId,
  summit,
  date: fc.constantFrom('1999-12-31', '2024-02-29'),
  durationMin: maybe(fc.integer({ min: 1, max: 4320 })),
  distanceM: maybe(between(0, 2e5)),
  gainM: maybe(between(0, 9000)),
  notes: fc.oneof(words, fc.constantFrom('', '"\\\r\n\ufeff')),
  photos: fc.shuffledSubarray([1, 2, 3]),
  takenAt: maybe(moment),
  workout: maybe(workout),
});
const edit = fc.oneof(
  { weight: 4, arbitrary: fc.record({ log: logged }) },
  fc.record({ star: summit, isFavourite: fc.boolean() }),
  fc.record({ remove: ascentId }),
  fc.record({ unlink: ascentId }),
);
const edits = fc.array(edit, { maxLength: 8 });

async function apply(list) {
  for (const { log, star, isFavourite, remove, unlink } of list) {
    if (star) await setFavourite(star, isFavourite);
    if (unlink) await unlinkWorkout(unlink);
    const found = remove && (await getAscent(remove));
    if (found) await deletePhotoFiles(await deleteAscent(found));
    if (!log) continue;
    const photos = log.photos.map((n) => ({ ...photo(`${log.id}-${n}`), takenAt: log.takenAt }));
    const { workouts } = await everything();
    const isTaken = workouts.some(
      (it) => it.workout_id === log.workout?.workoutId && it.ascent_id !== log.id,
    );
    await deletePhotoFiles(
      await logAscent({ ...log, photos, workout: isTaken ? null : log.workout }),
    );
  }
}

test(
  'any journal comes back the same, workouts and timestamps included',
  () =>
    fc.assert(
      fc.asyncProperty(edits, async (list) => {
        await switchToNewPhone();
        await apply(list);
        const before = await everything();
        const backup = await save();
        await switchToNewPhone();
        await restore(backup);
        expect(await everything()).toEqual(before);
      }),
      { numRuns: 40 },
    ),
  60_000,
);

test(
  'between any two phones, the later edit wins, nothing is deleted, and twice equals once',
  () =>
    fc.assert(
      fc.asyncProperty(
        edits,
        edits,
        edits,
        fc.boolean(),
        async (shared, there, here, isThereLater) => {
          await switchToNewPhone();
          await apply(shared);
          const common = await save();
          await apply(there);
          const [theirs, backup] = [await everything(), await save()];
          await switchToNewPhone();
          await restore(common);
          if (isThereLater) clock -= 100_500;
          await apply(here);
          const ours = await everything();

          await restore(backup);
          const once = await everything();
          const all = [...ours.ascents, ...theirs.ascents].sort(
            (a, b) => b.updated_at - a.updated_at,
          );
          for (const { id } of all) {
            const { notes, gain_m, updated_at } = all.find((it) => it.id === id);
            expect(once.ascents.find((it) => it.id === id)).toMatchObject({
              notes,
              gain_m,
              updated_at,
            });
          }
          expect(once.files).toEqual({ ...theirs.files, ...ours.files });
          expect(once.photos.map((it) => it.file_uri)).toEqual(Object.keys(once.files));
          await restore(backup);
          expect(await everything()).toEqual(once);
        },
      ),
      { numRuns: 40 },
    ),
  60_000,
);

test('a summit saved on both phones stays one, with its star and both ascents', async () => {
  const hill = { name: 'Käseberg', elevationM: 900, lat: 47, lon: 9 };
  await setFavourite(peak(), true);
  await logAscent({ id: 'there' });
  await upsertManualSummit('theirs', hill);
  await upsertManualSummit('far', { ...hill, lat: 47.01 });
  await setFavourite(peak({ osmId: '7', name: 'Turm' }), true);
  const backup = await save();
  await switchToNewPhone();
  await logAscent({ id: 'here' });
  await upsertManualSummit('ours', { ...hill, name: 'kaseberg', elevationM: null, lat: 47.0005 });
  await setFavourite(peak({ osmId: '8', name: 'Turm' }), true);

  expect(describeRestored(await restore(backup))).toBe(
    'Backup restored. Added 2 summits and 1 ascent.',
  );
  expect(await listSavedSummits()).toMatchObject([
    { osmId: '1', isFavourite: true, ascentCount: 2 },
    { summitId: 'ours', name: 'kaseberg', elevationM: 900 },
    { osmId: '8' },
    { summitId: 'far' },
    { osmId: '7' },
  ]);
  expect(describeRestored(await restore(backup))).toMatch('nothing that was missing');
});

test('an edit made after a backup wins over it, even if the clock was wrong', async () => {
  await upsertManualSummit('m', { name: 'Old', elevationM: null, lat: 0, lon: 0 });
  await setFavourite(peak(), true);
  await logAscent({ notes: 'old' });
  await logAscent({ id: 'a2', workout: snapshot('w') });
  const backup = await save();
  clock = 0;
  await upsertManualSummit('m', { name: 'New', elevationM: null, lat: 0, lon: 0 });
  await setFavourite(peak(), false);
  await logAscent({ notes: 'new' });
  await unlinkWorkout('a2');
  const edited = await everything();
  await restore(backup);
  expect(await everything()).toEqual(edited);
});

test('an ascent keeps the photos of both sides, and a workout stays with one ascent', async () => {
  await logAscent({ photos: [photo('p'), photo('q')], workout: snapshot('moved') });
  const first = await save();
  await deletePhotoFiles(await logAscent({ photos: [photo('r'), photo('q')] }));
  await logAscent({ id: 'a2', workout: snapshot('moved') });
  await logAscent({ id: 'a3', workout: snapshot('held') });
  const second = await save();
  await switchToNewPhone();
  await restore(first);
  await logAscent({ id: 'holder', workout: snapshot('held') });

  expect(describeRestored(await restore(second))).toBe(
    'Backup restored. Added 2 ascents and 1 photo. Updated 1 ascent. Left out 1 workout that another ascent here is linked to.',
  );
  expect((await getAscent('a1')).photos).toEqual([photo('r'), photo('q'), photo('p')]);
  expect((await everything()).workouts).toMatchObject([
    { workout_id: 'held', ascent_id: 'holder' },
    { workout_id: 'moved', ascent_id: 'a2' },
  ]);
});

test('a missing photo file costs only itself, and an earlier backup brings it back', async () => {
  await logAscent({ photos: [photo('p'), photo('q')] });
  const [whole, earlier] = [await everything(), await save()];
  rmSync(`${photoFolder().path}/p.jpg`);
  const lacking = await save();
  expect(describeSaved(lacking)).toBe(
    'Backup saved, with 1 summit, 1 ascent and 1 photo. It lacks 1 photo that could not be read.',
  );
  await switchToNewPhone();
  await restore(lacking);
  expect(await everything()).toEqual({ ...whole, files: { 'q.jpg': 'picture q.jpg' } });
  await restore(earlier);
  expect(await everything()).toEqual(whole);
});

test('after the journal is lost, its photos are taken up again and newer ones are kept', async () => {
  await logAscent({ photos: [photo('p')] });
  const backup = await save();
  storePhotoFile('newer.jpg');
  await journal.erase();
  expect(await restore(backup)).toMatchObject({ ascentsAdded: 1, photosAdded: 0 });
  expect([(await getSummit('peak-1')).ascentCount, photoFiles()]).toEqual([
    1,
    ['newer.jpg', 'p.jpg'],
  ]);
});
