import { positionKey, degreeSize } from '../../geo/geo';
import { measureLine } from './line';
import { heightsToKeep, profileOf, progressAlong, samplesOf, walkBetween } from './profile';
import { wordsOfProgress, wordsOfWalk } from './words';

const { east, north } = degreeSize(46);
const at = (x, y = 0) => ({ lat: 46 + y / north, lon: 8 + x / east });
const lineOf = (metres) => measureLine([at(0), at(0), at(metres / 3), at(metres)]);

function profileAlong(line, terrain, peakM = null) {
  const samples = samplesOf(line);
  const heights = new Map(samples.map((sample) => [positionKey(sample), terrain(sample.atM)]));
  return profileOf(samples, heights, peakM);
}

test.each([
  // The climb takes 4:38 and the distance 1:44.
  [
    6900,
    1390,
    ['6.9 km', '1,390 m up', 'about 5:30 h'],
    ['6.9 km', '1,390 m down', 'about 3:40 h'],
  ],
  // Here the distance is the longer: 3:00 and half of 1:00.
  [12_000, 300, ['12 km', '300 m up', 'about 3:30 h'], ['12 km', '300 m down', 'about 3:20 h']],
])('%d m with a rise of %d m is timed by DIN 33466', (metres, rise, up, down) => {
  const profile = profileAlong(lineOf(metres), (atM) => 1500 + (rise * atM) / metres);
  expect(wordsOfWalk(walkBetween(profile, 0, metres), 'metric')).toEqual(up);
  expect(wordsOfWalk(walkBetween(profile, metres, 0), 'metric', 'down')).toEqual(down);
});

test('a dip is climbed again, and the top has the height of the peak unless that is absurd', () => {
  const terrain = (atM) => (Math.round(atM) === 500 ? -50 : 0);
  const climb = (peakM) => walkBetween(profileAlong(lineOf(1000), terrain, peakM), 0, 1000).climb;
  expect(climb(40)).toMatchObject({ upM: expect.closeTo(90), downM: expect.closeTo(50) });
  expect(climb(2900).upM).toBeCloseTo(50);
});

test('one missing height leaves climb and time unknown', () => {
  const profile = profileAlong(lineOf(1000), (atM) => (Math.round(atM) === 300 ? undefined : atM));
  expect(wordsOfWalk(walkBetween(profile, 0, 1000), 'imperial')).toEqual([
    '0.6 mi',
    'climb and time unknown',
  ]);
});

test('kept heights stay, unless the map now tells quite others', () => {
  const known = new Map([
    [1, 2000],
    [2, 2100],
  ]);
  expect(
    heightsToKeep(known, [
      [1, 2010],
      [3, 2200],
    ]),
  ).toEqual([[3, 2200]]);
  expect(
    heightsToKeep(known, [
      [1, 2010],
      [2, 2300],
    ]),
  ).toEqual([
    [1, 2010],
    [2, 2300],
  ]);
});

test('what remains is told to someone on the way, and to nobody else', () => {
  const line = lineOf(4000);
  const profile = profileAlong(line, (atM) => atM * 0.3);
  expect(wordsOfProgress(progressAlong(line, profile, at(1000, 40)), 'imperial')).toEqual([
    ['To the top', ['1.9 mi', '2,950 ft up', 'about 3:20 h']],
    ['Back to the start', ['0.6 mi', '980 ft down', 'about 0:45 h']],
  ]);
  const told = (x) =>
    wordsOfProgress(progressAlong(line, profile, at(x)), 'metric').map(([to]) => to);
  expect([told(-30), told(3990)]).toEqual([['To the top'], ['Back to the start']]);
  expect(progressAlong(line, profile, at(1000, 120))).toBeNull();
});
