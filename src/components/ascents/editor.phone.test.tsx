import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  act,
  find,
  fireEvent,
  launch,
  markerStates,
  press,
  screen,
  searchValley,
  tapMap,
  type,
  waitFor,
} from '@test/phone/app';
import { openEditor, pickDate, saved } from '@test/phone/editor';

test('from the card, today’s ascent takes two taps, a double tap makes one, and the marker turns green', async () => {
  await searchValley();
  await tapMap(46.5, 8);
  await press('Log ascent');
  const save = await find('button', 'Save');
  await act(async () => [save, save].forEach((button) => fireEvent.press(button)));
  expect(await saved()).toMatchObject({
    date: new Date().toLocaleDateString('sv'),
    durationMin: null,
  });
  await waitFor(() => expect(markerStates().Mittelhorn).toBe('climbed'));
});

test('the date field gives the local day, and tomorrow is refused with all that was typed kept', async () => {
  await openEditor();
  await type('Notes', 'kept');
  await pickDate(new Date(Date.now() + 86_400_000 * 1.1));
  await press('Save');
  await screen.findByText('The date cannot be in the future.');
  await pickDate(new Date(2023, 11, 31, 23, 59));
  await press('Save');
  expect(await saved()).toMatchObject({ date: '2023-12-31', notes: 'kept' });
});

test('settings and a draft stored in format 1 open whole', async () => {
  await AsyncStorage.multiSet(
    Object.entries(require('@test/fixtures/format-1/async-storage.json')).map(([key, value]) => [
      key,
      JSON.stringify(value),
    ]),
  );
  await launch('/summits');
  await press('Save');
  expect(await saved()).toMatchObject({
    date: '2024-07-14',
    durationMin: 210,
    gainM: 1100.023,
    notes: 'Half written',
  });
  await find('button', /Gain 3,609 ft/);
});
