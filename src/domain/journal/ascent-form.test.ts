import * as fc from 'fast-check';
import { ascent, peak, snapshot } from '@test/records';
import { checkDraft, startDraft, withWorkoutFigures } from './ascent-form';

const TODAY = '2025-06-15';
function check(text, units = 'metric') {
  const draft = startDraft({ id: 'new', date: TODAY }, peak(), units);
  return checkDraft({ ...draft, text: { ...draft.text, ...text } }, TODAY);
}

test('only summit and date are required, and an empty field is unknown', () => {
  expect(check({ gainM: '  ' }).values).toMatchObject({
    date: TODAY,
    durationMin: null,
    distanceM: null,
    gainM: null,
  });
  expect(checkDraft(startDraft({ id: 'new', date: TODAY }, null, 'metric'), TODAY).errors).toEqual({
    summit: 'Choose a summit.',
  });
});

test.each([
  [
    'distanceM',
    [
      '12,5',
      '12.5',
      ' 12.5 ',
      '12,50',
      '12,500',
      '12.5 KM',
      '12, 5',
      '12500 m',
      '12,500 m',
      '١٢٫٥',
    ],
    12_500,
  ],
  ['distanceM', ['0', '0,0', '0 m'], 0],
  ['distanceM', ['800 m', '0,8', '.8 km'], 800],
  ['gainM', ['45.5', '45,5 m'], 45.5],
  ['durationMin', ['.5 h', ',5h', '0.5', '.5', '½ h', '0,50 h'], 30],
  ['durationMin', ['3.3 h', '3,3 hours'], 198],
  ['durationMin', ['3,25 h', '3¼ h', '3.250 h'], 195],
  ['durationMin', ['3.75', '3.75 h'], 225],
  [
    'gainM',
    ['1100', '1,100', '1 100', '1\u00a0100', "1'100", '1100m', '+1100', '1.100,0', '1,100.0'],
    1100,
  ],
  [
    'durationMin',
    [
      '3:30',
      '3h30',
      '3 h 30 min',
      '03:30',
      '3 : 30',
      '3H30',
      '3.5',
      '3,5 h',
      '210 min',
      '3:29:45',
      '3:30 h',
      '3,50 h',
      '3.50h',
      '3½ h',
      '3 ½ hours',
      '3 1/2 h',
      '3h 29m 50s',
      '3 hours, 30 minutes',
    ],
    210,
  ],
])('%s takes %j', (field, typings, value) => {
  for (const typed of typings)
    expect([typed, check({ [field]: typed }).values?.[field]]).toEqual([typed, value]);
});

test.each([
  ['gainM', '1.100', 'metric', '“1.100” is not clear. Type 1100 m or 1 m.'],
  ['gainM', '1,10', 'metric', '“1,10” is not clear. Type 1100 m or 1 m.'],
  ['gainM', '1.1', 'metric', '“1.1” is not clear. Type 1100 m or 1 m.'],
  ['gainM', '1,1000', 'metric', '“1,1000” is not clear. Type 1100 m or 1 m.'],
  ['gainM', '11,00', 'metric', '“11,00” is not clear. Type 1100 m or 11 m.'],
  ['gainM', '10,5', 'imperial', '“10,5” is not clear. Type 10500 ft or 11 ft.'],
  ['distanceM', '7.8 m', 'imperial', '“7.8 m” is not clear. Type 7.8 mi or 7.8 km.'],
  ['distanceM', '8M', 'metric', '“8m” is not clear. Type 8 mi or 8 km.'],
  ['durationMin', '3.3', 'metric', '“3.3” is not clear. Type 3:30 or 3:18.'],
  ['durationMin', '3,50', 'metric', '“3,50” is not clear. Type 3:50 or 3:30.'],
  ['durationMin', '3.45 h', 'metric', '“3.45 h” is not clear. Type 3:45 or 3:27.'],
  ['durationMin', '.45', 'metric', '“.45” is not clear. Type 0:45 or 0:27.'],
  ['gainM', '9,500', 'metric', 'Elevation gain must be between 0 and 9,000 m.'],
  ['gainM', '-1', 'metric', 'Elevation gain must be between 0 and 9,000 m.'],
  ['gainM', '29529', 'imperial', 'Elevation gain must be between 0 and 29,528 ft.'],
  ['distanceM', '125', 'imperial', 'Distance must be between 0 and 124.27 mi.'],
  ['distanceM', 'far', 'metric', 'Distance must be a number, such as 12.5.'],
  ['distanceM', '1 2', 'metric', 'Distance must be a number, such as 12.5.'],
  ['durationMin', '3.30', 'metric', '“3.30” is not clear. Type 3:30 or 3:18.'],
  ['durationMin', '45', 'metric', '“45” is not clear. Type 45 h or 45 min.'],
  ['durationMin', '330', 'metric', '“330” is not clear. Type 3:30 or 330 min.'],
  ['durationMin', '90', 'metric', '“90” is not clear. Type 90 min.'],
  ['durationMin', '9999', 'metric', 'Duration must be between 1 minute and 72 hours.'],
  ['gainM', '9.500', 'metric', '“9.500” is not clear. Type 10 m.'],
  ['durationMin', '3:75', 'metric', 'Minutes go up to 59, as in 3:59.'],
  ['durationMin', '3 30', 'metric', 'Duration must be hours and minutes, such as 3:30.'],
  ['durationMin', '0:00', 'metric', 'Duration must be between 1 minute and 72 hours.'],
  ['durationMin', '72:01', 'metric', 'Duration must be between 1 minute and 72 hours.'],
  ['date', '2025-06-16', 'metric', 'The date cannot be in the future.'],
  ['date', '2025-02-30', 'metric', 'Choose the date of the ascent.'],
])('%s refuses %j in %s', (field, typed, units, message) => {
  expect(check({ [field]: typed }, units).errors).toEqual({ [field]: message });
});

test('whatever the advice names is taken when it is typed', () => {
  let choices = 0;
  fc.assert(
    fc.property(
      fc.constantFrom('gainM', 'distanceM', 'durationMin'),
      fc.stringMatching(/^[0-9]{1,3}([.,][0-9]{1,3})?( m| ft| h)?$/),
      fc.constantFrom('metric', 'imperial'),
      (field, typed, units) => {
        const advice = check({ [field]: typed }, units).errors?.[field].match(/Type (.*)\.$/);
        for (const choice of advice?.[1].split(' or ') ?? []) {
          choices++;
          expect(check({ [field]: choice }, units).values?.[field]).toEqual(expect.any(Number));
        }
      },
    ),
    { numRuns: 3000 },
  );
  expect(choices).toBeGreaterThan(300);
});

test('the limits themselves are allowed, in either unit', () => {
  expect(
    check({ gainM: '29,528', distanceM: '124.27', durationMin: '72:00' }, 'imperial').values,
  ).toMatchObject({ gainM: 9000, durationMin: 4320 });
  expect(check({ notes: '🏔'.repeat(5000) }).values.notes).toHaveLength(10_000);
  expect(check({ notes: 'x'.repeat(5001) }).errors.notes).toBe(
    'Notes can have up to 5,000 characters; this has 5,001.',
  );
});

test('editing in feet leaves untouched fields exactly as stored', () => {
  fc.assert(
    fc.property(
      fc.double({ min: 0, max: 9000, noNaN: true }),
      fc.double({ min: 0, max: 2e5, noNaN: true }),
      (gainM, distanceM) => {
        const draft = startDraft(
          { ...ascent({ gainM, distanceM }), summitId: 's' },
          peak(),
          'imperial',
        );
        expect(checkDraft(draft, TODAY).values).toMatchObject({ gainM, distanceM });
      },
    ),
  );
});

test('a workout without a distance does not wipe the typed one', () => {
  const draft = startDraft({ ...ascent(), summitId: 's' }, peak(), 'metric');
  expect(withWorkoutFigures(draft, snapshot('w')).text).toMatchObject({
    durationMin: '3:25',
    distanceM: '12.04',
  });
  expect(withWorkoutFigures(draft, { ...snapshot('w'), distanceM: null }).text.distanceM).toBe(
    '12',
  );
});

test('copying a workout stores its distance exactly, in either unit', () => {
  fc.assert(
    fc.property(
      fc.double({ min: 1, max: 2e5, noNaN: true }),
      fc.constantFrom('metric', 'imperial'),
      (distanceM, units) => {
        const draft = startDraft({ ...ascent(), summitId: 's' }, peak(), units);
        const copied = withWorkoutFigures(draft, { ...snapshot('w'), distanceM });
        expect(checkDraft(copied, TODAY).values.distanceM).toBe(distanceM);
      },
    ),
    { examples: [[12_400, 'imperial']] },
  );
});

test('figures copied from a workout are held to the limits', () => {
  const draft = startDraft({ id: 'new', date: TODAY }, peak(), 'metric');
  const endless = { ...snapshot('w'), durationMin: 5000, distanceM: 250_000 };
  expect(Object.keys(checkDraft(withWorkoutFigures(draft, endless), TODAY).errors)).toEqual([
    'durationMin',
    'distanceM',
  ]);
});

test('any text gives a finite value or a message', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom(..."0139.,:-' hms½") }),
      fc.constantFrom('durationMin', 'distanceM', 'gainM'),
      (typed, field) => {
        const { errors, values } = check({ [field]: typed });
        return errors ? errors[field].length > 0 : Number.isFinite(values[field] ?? 0);
      },
    ),
    { numRuns: 2000 },
  );
});
