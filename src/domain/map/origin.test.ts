import { nameOfOrigin, originFor, whereFrom } from './origin';

const MINUTE = 60_000;
const centre = { lat: 46.5, lon: 8 };
const north = (metres) => ({ lat: 46.5 + metres / 111_195, lon: 8 });
const standing = (accuracyM, at = 0) => originFor(centre, { ...centre, at, accuracyM });

test.each([
  [standing(5), 1000, '1 km N'],
  [standing(5), 0, 'here'],
  [standing(60), 40, 'about 40 m'],
  [standing(2000), 5000, 'about 5 km N'],
  [standing(2000), 1000, 'within about 3 km'],
  [originFor(centre, null), 1000, '1 km N'],
  [originFor(centre, null), 0, 'at the centre'],
])('%#: a distance is as exact as its origin', (origin, metres, words) => {
  expect(whereFrom(origin, north(metres), 'metric')).toBe(words);
});

test.each([
  [standing(5), MINUTE, 'you'],
  [standing(3000), 0, 'your approximate position'],
  [standing(5), 12 * MINUTE, 'where you were 12 min ago'],
  [standing(5), 300 * MINUTE, 'where you were 5 h ago'],
  [standing(5), -60 * MINUTE, 'where you were a while ago'],
  [originFor(north(51_000), standing(5).fix), 0, 'the map’s centre'],
])('%#: the origin is named for what it is', (origin, now, words) => {
  expect(nameOfOrigin(origin, now)).toBe(words);
});
