import { getAscent, upsertAscent } from '@/lib/journal/ascents';
import {
  answer,
  drawn,
  endApp,
  find,
  fireEvent,
  launch,
  layOutMaps,
  press,
  screen,
  untilGone,
  waitFor,
} from '@test/phone/app';
import { pickDate, saved } from '@test/phone/editor';
import { health, hike } from '@test/phone/health';
import { ascent, snapshot } from '@test/records';

const MORNING = new Date(2024, 6, 14, 8).getTime();
const toggle = () => screen.findByLabelText('Health connection');

async function connectAndEdit() {
  await launch('/settings');
  fireEvent(await toggle(), 'valueChange', true);
  await waitFor(() =>
    expect(require('@/store/settings').useSettings.getState().healthEnabled).toBe(true),
  );
  await endApp();
  await launch('/log-ascent?ascent=a1');
  await press('Link workout');
}

beforeEach(async () => {
  health.workouts = [hike(MORNING)];
  await upsertAscent(ascent());
});

test.each([
  [
    '9. Health denied: the toggle returns to off and a message is shown',
    { allows: false },
    /denied/,
  ],
  ['with no health store the toggle says so', { available: false }, /no health store/],
])('%s', async (_, state, message) => {
  Object.assign(health, state);
  await launch('/settings');
  fireEvent(await toggle(), 'valueChange', true);
  expect(await answer('The health connection is off', 'OK')).toMatch(message);
  await waitFor(async () => {
    const { on, value } = (await toggle()).props;
    expect(on ?? value).toBe(false);
  });
});

test('"Link workout" shows only when the connection is on', async () => {
  await launch('/log-ascent?ascent=a1');
  await find('button', 'Save');
  expect(screen.queryByText('Link workout')).toBeNull();
});

test('10. Workout link: the card shows route, distance, heart-rate chart and active energy, also once access is revoked', async () => {
  await connectAndEdit();
  await press('Sun 14 Jul, 08:00, 3:00 h · 9.5 km, Route available');
  await answer('Copy duration and distance?', 'Copy');
  await press('Save');
  await find('heading', 'Ascents');
  expect(await getAscent('a1')).toMatchObject({ durationMin: 180, distanceM: 9500, gainM: 1100 });

  health.revoke();
  await endApp();
  await launch('/ascent/a1');
  await find('img', 'Heart rate (bpm): average 130 bpm, maximum 170 bpm');
  expect(screen.getByLabelText('Active energy: 820 kcal')).toBeOnTheScreen();
  expect(screen.getAllByLabelText('Distance: 9.5 km')).toHaveLength(2);
  await layOutMaps();
  expect(drawn('route')[0].geometry.coordinates).toEqual([
    [8.01, 46.48],
    [8.004, 46.49],
    [8, 46.5],
  ]);

  await press('Unlink workout');
  await answer('Unlink this workout?', 'Unlink');
  await untilGone('Linked workout');
  expect((await getAscent('a1')).workout).toBeNull();
});

test('the picker spans a local day either side, and one linked elsewhere cannot be picked', async () => {
  const at = (day, hour, minute) => hike(new Date(2024, 6, day, hour, minute).getTime());
  health.workouts.push(at(12, 20, 0), at(13, 0, 0), at(15, 23, 59), at(16, 4, 0));
  await upsertAscent(ascent({ id: 'a2', workout: snapshot(`hike-${MORNING}`) }));
  await connectAndEdit();
  expect(await find('button', /^Sun 14 Jul.*Linked to another ascent/)).toBeDisabled();
  expect(screen.getAllByText(/Jul, /).map(({ props }) => props.children)).toEqual([
    'Sat 13 Jul, 00:00',
    'Sun 14 Jul, 08:00',
    'Mon 15 Jul, 23:59',
  ]);
});

test.each([
  ['Unlink', null],
  ['Keep linked', snapshot('w')],
])('moving an ascent away from its workout asks, and "%s" is followed', async (choice, workout) => {
  await upsertAscent(ascent({ workout: snapshot('w') }));
  await launch('/log-ascent?ascent=a1');
  await pickDate(new Date(2023, 6, 14));
  await press('Save');
  expect(await answer('Unlink the workout?', choice)).toMatch(
    /Jul 2024, and this ascent is dated 14 Jul 2023/,
  );
  expect(await saved()).toMatchObject({ date: '2023-07-14', workout });
});
