import { peak } from '@test/records';
import { statureAmong } from './stature';

const KM = 1 / 111.2;
const at = (kmNorth, elevationM, more = {}) =>
  peak({ lat: 46.5 + kmNorth * KM, elevationM, ...more });
const statures = (peaks, step) => peaks.map(statureAmong(peaks, step));

test('the highest for kilometres around is major, however low', () => {
  const peaks = [at(0, 3000), at(-2, 2990), at(3, 2000), at(30, 400), at(31, null)];
  expect(statures(peaks)).toEqual(['major', 'usual', 'usual', 'major', 'usual']);
});

test('prominence makes a peak major beside a higher one, or minor', () => {
  const peaks = [at(0, 3000), ...[300, 299, 29].map((prominenceM) => at(2, 2900, { prominenceM }))];
  expect(statures(peaks)).toEqual(['major', 'major', 'usual', 'minor']);
});

test('a nameless bump is minor, even alone', () => {
  expect(statures([at(0, 3000, { name: 'Unnamed peak' })])).toEqual(['minor']);
});

test('from far away, a major peak tops more ground', () => {
  const peaks = [at(0, 3000), at(20, 2900)];
  expect([statures(peaks), statures(peaks, 16)]).toEqual([
    ['major', 'major'],
    ['major', 'usual'],
  ]);
});
