import { NOTHING_MISSING, restore, restoreAndTell, save } from '@test/backup';
import * as fc from 'fast-check';
import { everything, logAscent, switchToNewPhone } from '@test/phone/journal';
import { peak, photo } from '@test/records';
import { deleteAscent, getAscent } from '../journal/ascents';
import { getSummit, setFavourite, upsertManualSummit } from '../journal/summits';
import { unlinkWorkout } from '../journal/workouts';
import { deletePhotoFiles } from '../photos/store';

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
const typedSummit = fc.record({
  id: fc.constantFrom('m1', 'm2', 'm3'),
  name: fc.constantFrom('Mont Blanc', 'mont blanc', 'Hill'),
  elevationM: place.elevationM,
  lat: fc.constantFrom(45, 45.0001),
  lon: fc.constant(7),
});
const edit = fc.oneof(
  { weight: 4, arbitrary: fc.record({ log: logged }) },
  fc.record({ star: summit, isFavourite: fc.boolean() }),
  fc.record({ typed: typedSummit }),
  fc.record({
    clear: fc.constantFrom({ notes: '' }, { gainM: null }, { photos: [] }),
    of: ascentId,
  }),
  fc.record({ remove: ascentId }),
  fc.record({ unlink: ascentId }),
);
const edits = fc.array(edit, { maxLength: 8 });

async function apply(list) {
  for (const { log, star, isFavourite, remove, unlink, typed, clear, of } of list) {
    if (typed) await upsertManualSummit(typed.id, typed);
    const full = clear && (await getAscent(of));
    if (full)
      await deletePhotoFiles(
        await logAscent({ ...full, ...clear, summit: await getSummit(full.summitId) }),
      );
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

const BOOKKEEPING = ['created_at', 'updated_at', 'merged_keys', 'sort_index'];
const isEmpty = (column, value) =>
  [null, '', '[]'].includes(value) || (column === 'is_favourite' && value === 0);

/** What `journal` lacks of all that `source` holds. */
function lacking(journal, source, ignored = []) {
  function summitFor(id) {
    const theirs = source.summits.find((it) => it.id === id);
    const merged = (it) => it.merged_keys?.split(' ') ?? [];
    return (
      journal.summits.find((it) => it.id === id || (it.osm_id && it.osm_id === theirs.osm_id)) ??
      journal.summits.find((it) =>
        merged(it).includes(theirs.osm_id ? `peak-${theirs.osm_id}` : id),
      )
    );
  }
  const rowFor = {
    summits: ({ id }) => summitFor(id),
    ascents: ({ id }) => journal.ascents.find((it) => it.id === id),
    photos: ({ id }) => journal.photos.find((it) => it.id === id),
    workouts: ({ ascent_id }) => journal.workouts.find((it) => it.ascent_id === ascent_id),
  };
  const isHeld = (column, value, held) =>
    column === 'notes'
      ? held?.includes(value)
      : held === (column === 'summit_id' ? (summitFor(value)?.id ?? value) : value);
  return Object.entries(rowFor).flatMap(([table, find]) =>
    source[table].flatMap((row) =>
      Object.entries(row)
        .filter(([column]) => ![...BOOKKEEPING, ...ignored].includes(column))
        .filter(
          ([column, value]) =>
            !isEmpty(column, value) && !isHeld(column, value, find(row)?.[column]),
        )
        .map(([column]) => ({ table, column, held: find(row)?.[column] })),
    ),
  );
}

const visible = (journal) =>
  JSON.stringify(journal, (key, value) => (BOOKKEEPING.includes(key) ? undefined : value));

test('between any two phones and clocks, nothing is lost, twice equals once, and the result is true', async () => {
  const summaries = new Set();
  const skew = fc.constantFrom(-1e9, 0, 1e9);
  await fc.assert(
    fc.asyncProperty(edits, edits, edits, skew, async (shared, onA, onB, skewOfB) => {
      await switchToNewPhone();
      await apply(shared);
      const common = await save();
      await apply(onA);
      const a = { rows: await everything(), backup: await save() };
      await switchToNewPhone();
      await restore(common);
      clock += skewOfB;
      await apply(onB);
      const b = { rows: await everything(), backup: await save() };

      async function restoreInto({ rows: ours }, { rows: theirs, backup }) {
        const [summary, ...details] = await restoreAndTell(backup);
        const once = await everything();
        expect(lacking(once, ours)).toEqual([]);
        expect(once.files).toEqual({ ...theirs.files, ...ours.files });
        expect(once.photos.map((it) => it.file_uri)).toEqual(Object.keys(once.files));

        // Ids differ between phones, and only this test gives one photo two times.
        const notTaken = lacking(once, theirs, ['id', 'osm_id', 'source', 'taken_at']);
        for (const { table, column, held } of notTaken) {
          expect(table).not.toBe('photos');
          expect(column).not.toBe('notes');
          if (table !== 'workouts') expect(isEmpty(column, held)).toBe(false);
          expect(details.join()).toMatch(
            table === 'workouts' ? /(the|its) workout/ : 'The backup has',
          );
        }
        const hasChanged = visible(once) !== visible(ours);
        expect(/Added|Updated/.test(summary)).toBe(hasChanged);
        if (summary === NOTHING_MISSING) expect(notTaken).toEqual([]);
        summaries.add(summary.split(' ')[2]);

        expect((await restoreAndTell(backup))[0]).not.toMatch(/Added|Updated|Repaired/);
        expect(await everything()).toEqual(once);
      }
      await restoreInto(b, a);
      await switchToNewPhone();
      await restore(a.backup);
      // On a new phone the journal comes back the same, timestamps included.
      expect(await everything()).toEqual(a.rows);
      await restoreInto(a, b);
    }),
    { numRuns: 30 },
  );
  expect([...summaries].sort()).toEqual(['Added', 'It', 'Nothing', 'Updated']);
});
