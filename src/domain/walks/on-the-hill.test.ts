import { degreeSize } from '../geo/geo';
import { measureLine } from '../geo/line';
import { CAUTION } from '../trails/traits';
import { restOfOuting, statusOf } from './bar-words';
import { following, NO_DAY } from './day';
import { daylightOf } from './daylight';
import { advance, progressFrom } from './progress';

const { east, north } = degreeSize(46);
const at = (x, y = 0, accuracyM = 10) => ({ lat: 46 + y / north, lon: 8 + x / east, accuracyM });
const leg = (to, lengthM, grade, flags = 0) => ({
  to,
  lengthM,
  traits: { kind: 'path', grade, flags, notes: null },
});

const WALK = {
  subject: { kind: 'peak', key: 'horn', name: 'Horn', elevationM: null, ...at(4000) },
  startKind: 'parking',
  line: measureLine([at(0), at(1000), at(3000), at(4000)]),
  legs: [leg(1, 1000, 2), leg(1, 0, 2, CAUTION.ford), leg(2, 2000, 2), leg(3, 1000, 4)],
  lengthM: 4000,
  shortM: 0,
  profile: [
    { atM: 0, heightM: 1000 },
    { atM: 4000, heightM: 2200 },
  ],
};

const after = (fixes, walk = WALK) =>
  fixes.reduce((last, fix) => advance(last, walk, fix), progressFrom(null));
function told(fixes, walk = WALK) {
  const { words, ahead } = statusOf(walk, after(fixes, walk), true, 'metric');
  return [...words, ahead ?? []].flat().join(' · ');
}

describe('the bar', () => {
  test.each([
    ['before the way is reached', [at(-500)], /^4 km · 1,200 m up · 7:20 h there and back$/],
    [
      'on the way up',
      [at(0), at(500)],
      /^3.5 km to the top · 1,050 m up · .* · Stream crossing in 500 m$/,
    ],
    ['past the ford', [at(2000)], /^2 km to the top .* T4 in (990 m|1 km)$/],
    ['at the top', [at(3000), at(3990)], /^You are at the top/],
    [
      'on the way down',
      [at(3990), at(2000)],
      /^2 km to the start · 600 m down .* Stream crossing in (990 m|1 km)$/,
    ],
    ['after turning back', [at(2000), at(1800)], /^1.8 km to the start/],
    ['back at the start', [at(3990), at(500), at(5)], /^Back at the start$/],
    ['130 m off', [at(2000), at(2000, 130)], /^130 m off your way · it lies to the S$/],
    ['90 m off, coming from the way', [at(2000), at(2000, 90)], /to the top/],
    [
      '90 m off, coming from farther',
      [at(2000), at(2000, 130), at(2000, 90)],
      /^90 m off your way/,
    ],
    ['on the way again', [at(2000), at(2000, 130), at(2500, 20)], /^1.5 km to the top/],
    ['off by no more than the fix’s error', [at(2000), at(2000, 130, 90)], /^Position uncertain$/],
  ])('%s', (_, fixes, words) => {
    expect(told(fixes)).toMatch(words);
  });

  test('where the path ends short of the top', () => {
    expect(told([at(4000)], { ...WALK, shortM: 60 })).toMatch(
      /^The path ends here, 60 m short of the top/,
    );
  });

  test('does not jump to the next switchback for a fix that falls nearer to it', () => {
    const line = measureLine([at(0), at(300), at(300, 25), at(0, 25)]);
    const walk = { ...WALK, line, lengthM: 625 };
    expect(after([at(0), at(20), at(40), at(60, 22), at(80, 20)], walk).atM).toBeLessThan(100);
  });
});

test('an outing is over back at the start or, from a second summit, at the end of the way home', () => {
  const rest = (fixes, ...home) => {
    const { arrival, minutes } = restOfOuting(WALK, after(fixes), ...home);
    return [arrival, Math.round(minutes / 5) * 5];
  };
  expect(rest([])).toEqual(['Back', 445]);
  expect(rest([at(2000)])).toEqual(['Back', 310]);
  expect(rest([at(4000), at(2000)])).toEqual(['Back', 85]);
  expect(rest([], { climb: { minutes: 30 } })).toEqual(['Back', 300]);
  expect(rest([], { climb: null })).toEqual(['There', 270]);
});

test('a walk from here keeps the day’s start, but not that of another day or valley', () => {
  const fromHere = (x) => ({
    ...WALK,
    startKind: 'here',
    line: measureLine([at(x), at(x + 500)]),
    lengthM: 500,
  });
  const day = following(NO_DAY, WALK, 0);
  const HOUR = 3_600_000;
  const startAfter = (...change) => following(...change).start.name;
  expect(startAfter(day, fromHere(4000), 30 * HOUR)).toBe('The car');
  expect(startAfter({ ...day, followed: null }, fromHere(4000), HOUR)).toBe('The car');
  expect(startAfter({ ...day, followed: null }, fromHere(4000), 20 * HOUR)).toBe('The start');
  expect(startAfter(day, fromHere(9000), 20 * HOUR)).toBe('The start');
  expect(startAfter(day, fromHere(50_000), HOUR)).toBe('The start');
  expect(following(day, fromHere(3500), 0).outings).toMatchObject([
    { distanceM: 8000, gainM: 1200 },
  ]);
});

describe('daylight', () => {
  // Where the sun is highest at noon by this machine's clock, whatever its time zone.
  function told({ month = 2, hour = 9, lat = 0, hoursEast = 0, minutes, isThere = false }) {
    const now = new Date(2027, month, 20, hour);
    const place = { lat, lon: -now.getTimezoneOffset() / 4 + 15 * hoursEast };
    const user = isThere ? place : null;
    const { words, isAfterDark } = daylightOf({ place, user, now: +now, minutes, arrival: 'Back' });
    return `${words}${isAfterDark ? '!' : ''}`;
  }

  test.each([
    [{ minutes: 300 }, /^Back 14:00 · sunset 18:1\d$/],
    [{ minutes: 600 }, /^Back 19:00, after dark · sunset 18:1\d!$/],
    [{ hour: 20, minutes: 300 }, /^Back 01:00 tomorrow, after dark/],
    [{ hour: 2, minutes: 120 }, /^Back 04:00, after dark/],
    [{ minutes: null }, /^Sunset 18:1\d$/],
    [{ minutes: 3000 }, /^More than a day’s walk/],
    [{ month: 5, lat: 78, hour: 20, minutes: 300 }, /^Back 01:00 tomorrow · the sun does not set$/],
    [{ month: 11, lat: 78, minutes: 120 }, /^Back 11:00, after dark · the sun does not rise!$/],
    [{ hoursEast: 6, minutes: 300 }, /^12:0\d h of daylight there today$/],
    [{ hoursEast: 6, minutes: 800 }, /daylight there today · this walk ends after dark!$/],
    [{ hoursEast: -3, minutes: 300, isThere: true }, /^Back 14:00 · sunset 21:1\d$/],
  ])('%j', (outing, words) => {
    expect(told(outing)).toMatch(words);
  });
});
