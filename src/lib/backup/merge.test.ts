import { backupOfOtherPhone, NOTHING_MISSING, restore, restoreAndTell, save } from '@test/backup';
import { search } from '@test/cache';
import { node } from '@test/osm';
import { everything, logAscent, switchToNewPhone } from '@test/phone/journal';
import { peak, photo, snapshot } from '@test/records';
import { checkDraft, startDraft } from '@/domain/journal/ascent-form';
import { deleteAscent, getAscent } from '../journal/ascents';
import { completeSummits } from '../journal/complete-summits';
import { getSummit, listSavedSummits, setFavourite, upsertManualSummit } from '../journal/summits';
import { unlinkWorkout } from '../journal/workouts';

const ASCENT = 'Mittelhorn, 14 Jul 2024';
const BLANC = { name: 'Mont Blanc', elevationM: 4806, lat: 45.8326, lon: 6.8652 };

test('notes written here and a photo added there later both survive', async () => {
  await logAscent();
  const backup = await backupOfOtherPhone(() => logAscent({ photos: [photo('p')] }));
  jest.spyOn(Date, 'now').mockReturnValueOnce(0);
  await logAscent({ notes: 'Föhn' });
  expect(await restoreAndTell(backup)).toEqual(['Backup restored. Added 1 photo.']);
  expect(await getAscent('a1')).toMatchObject({ notes: 'Föhn', photos: [photo('p')] });
});

test('cleared notes and figures and an unlinked workout come back', async () => {
  const whole = { notes: 'Föhn', gainM: 0, workout: snapshot('w') };
  await logAscent(whole);
  const backup = await save();
  await logAscent({ ...whole, notes: '', gainM: null });
  await unlinkWorkout('a1');
  expect(await restoreAndTell(backup)).toEqual([
    'Backup restored. Updated 1 ascent.',
    `${ASCENT}: added gain 0 m, notes and a workout.`,
  ]);
  expect(await getAscent('a1')).toMatchObject(whole);
  expect(await restoreAndTell(backup)).toEqual([NOTHING_MISSING]);
});

test('a name, a height and a star that changed there stay as they are here, and are told', async () => {
  await upsertManualSummit('m', BLANC);
  await logAscent();
  await setFavourite(peak(), true);
  const backup = await backupOfOtherPhone(async () => {
    await upsertManualSummit('m', { ...BLANC, name: 'Monte Bianco', elevationM: 4810 });
    await setFavourite(peak(), false);
  });
  const before = await everything();
  expect(await restoreAndTell(backup)).toEqual([
    'Backup restored. Nothing was added.',
    'Mont Blanc: kept what this device has. The backup has the name “Monte Bianco” and elevation 4,810 m.',
    'Mittelhorn: kept what this device has. The backup has no star.',
  ]);
  expect(await everything()).toEqual(before);
});

test('an ascent keeps its summit, date and figures, and the backup’s are told in the user’s units', async () => {
  await logAscent();
  const summit = peak({ osmId: '2', name: 'Other' });
  const backup = await backupOfOtherPhone(() =>
    logAscent({ summit, date: '2024-07-15', durationMin: 90, distanceM: 1609.34, gainM: 1000 }),
  );
  const before = await everything();
  expect(await restoreAndTell(backup, 'imperial')).toEqual([
    'Backup restored. Nothing was added.',
    `${ASCENT}: kept what this device has. The backup has the summit “Other”, the date 15 Jul 2024, duration 1:30 h, distance 1 mi and gain 3,281 ft.`,
  ]);
  expect(await everything()).toEqual(before);
});

test('a star given here and a height that a search found there both survive', async () => {
  await logAscent({ summit: peak({ elevationM: null }) });
  const backup = await backupOfOtherPhone(async () => {
    await search([node(1, 46.5, 8, { name: 'Mittelhorn', ele: '2945' })]);
    await completeSummits();
  });
  await setFavourite(peak(), true);
  expect(await restoreAndTell(backup)).toEqual([
    'Backup restored. Updated 1 summit.',
    'Mittelhorn: kept what this device has. The backup has no star.',
    'Mittelhorn: added elevation 2,945 m.',
  ]);
  expect(await getSummit('peak-1')).toMatchObject({ isFavourite: true, elevationM: 2945 });
});

test('a workout that was left out is restored once no other ascent holds it', async () => {
  await logAscent({ workout: snapshot('w') });
  const backup = await save();
  await switchToNewPhone();
  await logAscent({ id: 'holder', date: '2024-07-15', workout: snapshot('w') });
  const leftOut = `${ASCENT}: left out its workout, which is linked to Mittelhorn, 15 Jul 2024.`;
  expect(await restoreAndTell(backup)).toEqual(['Backup restored. Added 1 ascent.', leftOut]);
  expect(await restoreAndTell(backup)).toEqual(['Backup restored. Nothing was added.', leftOut]);
  await deleteAscent(await getAscent('holder'));
  expect(await restoreAndTell(backup)).toContain(`${ASCENT}: added a workout.`);
  expect((await getAscent('a1')).workout).toEqual(snapshot('w'));
});

test('a workout takes the route that it lacks, and is not replaced by another', async () => {
  await logAscent({ workout: snapshot('w') });
  const backup = await save();
  await logAscent({ workout: { ...snapshot('w'), route: [], activeKcal: 900 } });
  await restore(backup);
  expect((await getAscent('a1')).workout).toEqual({ ...snapshot('w'), activeKcal: 900 });
  await logAscent({ workout: snapshot('other') });
  expect((await restoreAndTell(backup))[1]).toMatch(/has the workout of \w+ 1\d Jul.*3:25 h/);
  expect((await getAscent('a1')).workoutId).toBe('other');
});

test('two summits that were merged stay one after a rename, on either phone and on the next', async () => {
  await upsertManualSummit('theirs', BLANC);
  const theirs = await save();
  await switchToNewPhone();
  await upsertManualSummit('ours', { ...BLANC, name: 'mont blanc' });
  await restore(theirs);
  await upsertManualSummit('ours', { ...BLANC, name: 'The big one', lat: 45.9 });
  await restore(theirs);
  expect(await listSavedSummits()).toMatchObject([{ name: 'The big one' }]);
  const ours = await save();
  for (const [first, second] of [
    [ours, theirs],
    [theirs, ours],
  ]) {
    await switchToNewPhone();
    await restore(first);
    await restore(second);
    expect(await listSavedSummits()).toHaveLength(1);
  }
});

test('a summit saved on both phones stays one, with its star and both ascents', async () => {
  const hill = { name: 'Käseberg', elevationM: 900, lat: 47, lon: 9 };
  await setFavourite(peak(), true);
  await logAscent({ id: 'there' });
  await upsertManualSummit('theirs', hill);
  await upsertManualSummit('far', { ...hill, lat: 47.01 });
  await setFavourite(peak({ osmId: '7', name: 'Turm' }), true);
  const backup = await save();
  await switchToNewPhone();
  await logAscent({ id: 'here', summit: peak({ name: 'Unnamed peak' }) });
  await upsertManualSummit('ours', { ...hill, name: 'kaseberg', elevationM: null, lat: 47.0005 });
  await setFavourite(peak({ osmId: '8', name: 'Turm' }), true);

  expect(await restoreAndTell(backup)).toEqual([
    'Backup restored. Added 2 summits and 1 ascent. Updated 2 summits.',
    'kaseberg: kept what this device has. The backup has the name “Käseberg” and latitude 47°.',
    'Mittelhorn: added the name “Mittelhorn” and a star.',
    'kaseberg: added elevation 900 m.',
  ]);
  expect(await listSavedSummits()).toMatchObject([
    { osmId: '1', name: 'Mittelhorn', isFavourite: true, ascentCount: 2 },
    { summitId: 'ours', name: 'kaseberg', elevationM: 900 },
    { osmId: '8' },
    { summitId: 'far' },
    { osmId: '7' },
  ]);
});

test.each([
  ['Windy.', 'Saw ibex.', 'Windy.\n\nSaw ibex.'],
  ['Windy.', 'Windy. Saw ibex.', 'Windy. Saw ibex.'],
  ['Early start. Windy.', 'Windy.', 'Early start. Windy.'],
  ['No snow', 'snow', 'No snow\n\nsnow'],
  ['Day 12', 'Day 1', 'Day 12\n\nDay 1'],
  ['Both\n\nMine', 'Both\n\nTheirs', 'Both\n\nMine\n\nTheirs'],
  ['Mine\n\nTheirs', 'Theirs\n\nMine', 'Mine\n\nTheirs'],
])('the notes %j and %j both survive, once', async (here, theirs, both) => {
  await logAscent({ notes: theirs });
  const backup = await save();
  await logAscent({ notes: here });
  await restore(backup);
  expect(await restoreAndTell(backup)).toEqual([NOTHING_MISSING]);
  expect((await getAscent('a1')).notes).toBe(both);
});

test('notes that are too long together stay whole, are told, and block no other edit', async () => {
  const [mine, theirs] = ['m'.repeat(3000), 't'.repeat(3000)];
  await logAscent({ notes: theirs });
  const backup = await save();
  await logAscent({ notes: mine });
  expect(await restoreAndTell(backup)).toContain(
    `${ASCENT}: added notes (kept whole, but over 5,000 characters, so an edit must shorten them).`,
  );
  const draft = startDraft(await getAscent('a1'), peak(), 'metric');
  expect(checkDraft(draft, '2025-01-01').values.notes).toBe(`${mine}\n\n${theirs}`);
});
