import { checkSummit, summitAsText } from './summit-form';

const place = (lat, lon) => checkSummit({ name: 'Hill', elevationM: '', lat, lon }, null, 'metric');

test('editing in feet leaves untouched fields exactly as stored', () => {
  const stored = { name: 'Hill', elevationM: 1000.123, lat: 0, lon: -70.123456789 };
  expect(checkSummit(summitAsText(stored, 'imperial'), stored, 'imperial').values).toEqual(stored);
});

test('a manual summit names each field that is wrong', () => {
  expect(
    checkSummit({ name: ' ', elevationM: '8901', lat: '-32 S', lon: '181' }, null, 'metric').errors,
  ).toEqual({
    name: 'Give the summit a name.',
    elevationM: 'Elevation must be between −500 and 8,900 m.',
    lat: 'Latitude takes a minus sign or a letter, not both.',
    lon: 'Longitude must be between −180 and 180.',
  });
});

test('an elevation with a misplaced mark gets a message', () => {
  expect(
    checkSummit({ name: 'Hill', elevationM: '2,96', lat: '1', lon: '1' }, null, 'metric').errors,
  ).toEqual({
    elevationM: '“2,96” is not clear. Type 2960 m or 3 m.',
  });
});

test.each([
  '46.55, -7.85',
  '46.55,-7.85',
  '46,55 -7,85',
  '46,55; -7,85',
  '46.55000° N, 7.85000° W',
  '46°33′N 7°51′W',
  'N 46° 33.000 W 007° 51.000',
  '46 33 00 N / 7 51 00 W',
])('%j, pasted whole into either field or both, gives the place', (pair) => {
  for (const { values } of [place(pair, ''), place(' ', pair), place(pair, pair)]) {
    expect([values.lat, values.lon]).toEqual([expect.closeTo(46.55, 9), expect.closeTo(-7.85, 9)]);
  }
});

test('one coordinate is never taken for two, and a pair never overrides the other field', () => {
  expect(Object.keys(place('46 33.516', '').errors)).toEqual(['lon']);
  expect(Object.keys(place('46, 55', '').errors)).toEqual(['lon']);
  expect(Object.keys(place('46 55', '').errors)).toEqual(['lat', 'lon']);
  expect(Object.keys(place('46.55, 7.85', '9').errors)).toEqual(['lat']);
});
