import * as fc from 'fast-check';
import { readCoordinate } from './fields';

test.each([
  '-32,65',
  '−32.650',
  '32.65 S',
  's 32,65°',
  "32°39'S",
  '32° 39′ 0″ S',
  '- 32.65',
  '32.65 south',
  '32.65º S',
  '32.65˚S',
  'S 32° 39.000',
  "S32°39.000'",
  'S 32 39.000',
  '32 39 00 S',
  '32 39 S',
  '32:39:00S',
  '-32 39 0',
  "32°39'00 S",
  "32°39'00''S",
  '32°39‘00“S',
  '32°39’00’’ S',
  "32o39'S",
  '32°39′ S.',
  '-32.65,',
  '32d39m00sS',
  `32d39'00"S`,
  '32 deg 39\' 0.00" S',
  "32°39'.0 S",
  'Lat: -32.65',
  '32-39.0S',
])('%j is a latitude', (typed) => {
  expect(readCoordinate(typed, 'lat').value).toBeCloseTo(-32.65, 6);
});

test.each([
  ['3°42’14”W', -(3 + 42 / 60 + 14 / 3600)],
  ['E 007° 50.112’', 7 + 50.112 / 60],
  ['W003 42,5', -(3 + 42.5 / 60)],
  ['-0°30′', -0.5],
  ['3,7º', 3.7],
  ['7d50m06sE', 7.835],
])('%j is the longitude %d', (typed, degrees) => {
  expect(readCoordinate(typed, 'lon').value).toBeCloseTo(degrees, 9);
});

const TWO_SIDES = 'O is west in some languages and east in others. Type E or W.';
test.each([
  ['3,7 O', 'lon', TWO_SIDES],
  ['3.7o', 'lon', TWO_SIDES],
  ['O 3°42′', 'lon', TWO_SIDES],
  ['3°42’14”O', 'lon', TWO_SIDES],
  ['7.8 E', 'lat', 'Latitude takes N or S, not E.'],
  ['N 46.5', 'lon', 'Longitude takes E or W, not N.'],
  ['-32 S', 'lat', 'Latitude takes a minus sign or a letter, not both.'],
  ['46°61′', 'lat', 'Minutes and seconds must be under 60.'],
  ['32d39m00S', 'lat', 'Latitude must be in degrees, such as 46.5586.'],
  ['46 33', 'lat', 'Latitude must be in degrees, such as 46.5586.'],
  ['46.5°30′', 'lat', 'Latitude must be in degrees, such as 46.5586.'],
  ['46°30″', 'lat', 'Latitude must be in degrees, such as 46.5586.'],
  ['N 46 S', 'lat', 'Latitude must be in degrees, such as 46.5586.'],
  ['00050.112 E', 'lon', 'Longitude must be in degrees, such as 7.8352.'],
  ['90°00′01″', 'lat', 'Latitude must be between −90 and 90.'],
])('%j as a %s gets a message', (typed, axis, error) => {
  expect(readCoordinate(typed, axis)).toEqual({ error });
});

test('any text gives degrees within range or a message', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(..."0139.,:-' dmsow°") }), (typed) => {
      const { error, value } = readCoordinate(typed, 'lon');
      return error !== undefined || Math.abs(value) <= 180;
    }),
    { numRuns: 2000 },
  );
});
