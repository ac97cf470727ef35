import '@test/phone/storage';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { startDraft } from '@/domain/journal/ascent-form';
import { loadSettings, useSettings } from '@/store/settings';
import { ascent, peak, photo, snapshot } from '@test/records';
import { loadDraft, readStoredDraft, storeDraft } from './draft';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));

const draft = startDraft(
  ascent({ summitId: 's', photos: [photo('p')], workout: snapshot('w') }),
  peak(),
  'metric',
);
const draftWith = (change) => JSON.stringify({ ...draft, ...change });

test('a draft comes back as it was stored, and never with a date that no picker can show', async () => {
  await storeDraft(draft);
  expect(await loadDraft()).toEqual(draft);
  await storeDraft({ ...draft, text: { ...draft.text, date: '' } });
  expect(await loadDraft()).toEqual(draft);
});

test.each([
  ['cut short', draftWith().slice(0, -5)],
  ['empty', '{}'],
  ['null', 'null'],
  ['in unknown units', draftWith({ units: 'furlongs' })],
  ['without its notes', draftWith({ text: { ...draft.text, notes: undefined } })],
  ['from a newer app', draftWith({ version: 3 })],
])('a draft that is %s counts as none', async (_, stored) => {
  await AsyncStorage.setItem('ascent-draft', stored);
  expect([await readStoredDraft(), await loadDraft()]).toEqual(['unreadable', null]);
});

const stored = (state, version = 2) => JSON.stringify({ state, version });

test.each([
  ['{"state":{"uni', {}],
  ['null', {}],
  [stored([]), {}],
  [stored({ units: 'furlongs', listSort: 'colour', sortDir: 'asc' }), { sortDir: 'asc' }],
  [
    stored({
      lastMapCenter: { lat: 91, lon: 0, zoom: 5 },
      healthEnabled: 'yes',
      lastBackupAt: 1e99,
    }),
    {},
  ],
  [stored({ units: 'imperial', later: 1 }, 3), { units: 'imperial' }],
])('of the settings %s, what is sound is kept', async (text, kept) => {
  const defaults = useSettings.getInitialState();
  useSettings.setState(defaults);
  await AsyncStorage.setItem('settings', text);
  await loadSettings();
  expect(useSettings.getState()).toEqual({ ...defaults, ...kept });
});
