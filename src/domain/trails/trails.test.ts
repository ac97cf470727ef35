import { rangeAround, cellsAlong } from '../geo/grid';
import { listTrails, peaksPassed, trailsPassing } from '../map/nearby';
import { describeWays, lineOf, readWayTraits } from './traits';
import { joinWays, placeOfTrail } from './trails';

const way = (osmId, name, lonLats, lengthM = 1000) => {
  const points = Float64Array.from(lonLats);
  return { osmId, name, points, lengthM, cells: cellsAlong(points) };
};

test('ways of one name join at any shared point; other names and far namesakes do not', () => {
  const trails = joinWays([
    way(5, 'A', [8.1, 46.1, 8.3, 46.3]),
    way(1, 'A', [8, 46, 8.1, 46.1, 8.2, 46.1]),
    way(2, 'A', [8.5, 46.5, 8.4, 46.4]),
    way(7, 'A', [8.3, 46.3, 8.4, 46.4]),
    way(3, 'B', [8, 46, 8.1, 46]),
    way(4, 'A', [8.0000001, 46, 8, 45.9]),
  ]);
  expect(trails.map(({ id, ways, lengthM }) => [id, ways.map((it) => it.osmId), lengthM])).toEqual([
    [1, [1, 2, 5, 7], 4000],
    [4, [4], 1000],
    [3, [3], 1000],
  ]);
});

test.each([
  [{}, 'walk', 'Difficulty not mapped', []],
  [{ sac_scale: 'constructor' }, 'walk', 'Difficulty not mapped', []],
  [{ sac_scale: 'mountain_hiking' }, 'walk', 'Mountain hike (T2)', []],
  [{ sac_scale: 'demanding_mountain_hiking' }, 'demanding', 'Demanding mountain hike (T3)', []],
  [{ sac_scale: 'hiking; Alpine hiking' }, 'alpine', 'Alpine route (T4)', []],
  [{ sac_scale: 'T5+' }, 'alpine', 'Demanding alpine route (T5)', []],
  [{ via_ferrata_scale: '2+', sac_scale: 'hiking' }, 'alpine', 'Easy hike (T1)', ['Via ferrata']],
  [{ trail_visibility: 'intermediate' }, 'walk', 'Difficulty not mapped', []],
  [{ trail_visibility: 'horrible' }, 'faint', 'Difficulty not mapped', ['Hard to follow']],
  [{ access: 'Private' }, 'closed', 'Difficulty not mapped', ['Closed to walkers']],
  [{ access: 'yes', foot: 'no' }, 'closed', 'Difficulty not mapped', ['Closed to walkers']],
  [{ access: 'no', foot: 'yes' }, 'walk', 'Difficulty not mapped', []],
  [{ access: 'no', foot: 'unknown' }, 'closed', 'Difficulty not mapped', ['Closed to walkers']],
  [
    { oneway: 'yes', bicycle: 'designated' },
    'bikeRun',
    'Difficulty not mapped',
    ['One-way bike run'],
  ],
  [{ oneway: 'Yes', 'mtb:scale': '2' }, 'bikeRun', 'Difficulty not mapped', ['One-way bike run']],
  [{ oneway: 'yes', 'mtb:scale': '2', foot: 'designated' }, 'walk', 'Difficulty not mapped', []],
  [{ 'mtb:scale': '2' }, 'walk', 'Difficulty not mapped', []],
])('%j', (tags, line, difficulty, cautions) => {
  const traits = readWayTraits(tags);
  expect(lineOf(traits)).toBe(line);
  expect(describeWays([traits])).toEqual({ line, difficulty, cautions });
});

test('a trail is as hard as its hardest way, and an ungraded part is never passed off as easy', () => {
  const describe = (...tags) => describeWays(tags.map(readWayTraits));
  expect(describe({ sac_scale: 'hiking' }, { sac_scale: 'alpine_hiking', foot: 'no' })).toEqual({
    line: 'closed',
    difficulty: 'Alpine route (T4)',
    cautions: ['Closed to walkers in part'],
  });
  expect(describe({ sac_scale: 'hiking' }, {}).difficulty).toBe('Easy hike (T1) where mapped');
});

test('a long trail is said to be where it comes nearest, not where its first way is', () => {
  const [trail] = joinWays([
    way(1, 'A', [8, 46, 8, 46.2]),
    way(2, 'A', [8, 46.2, 8, 46.3, 8, 46.5]),
  ]);
  expect(placeOfTrail(trail, { lat: 46.51, lon: 8 })).toEqual({ lat: 46.5, lon: 8 });
});

test('scraps come last in the list, however near', () => {
  const trails = joinWays([
    way(1, 'scrap', [8, 46.5, 8, 46.5005], 55),
    way(2, 'far', [8.1, 46.5, 8.1, 46.51]),
    way(3, 'near', [8.01, 46.5, 8.01, 46.51]),
  ]);
  const listed = listTrails(trails, rangeAround({ south: 46, west: 7, north: 47, east: 9 }), {
    lat: 46.5,
    lon: 8,
  });
  expect(listed.map(({ name }) => name)).toEqual(['near', 'far', 'scrap']);
});

test('a trail passes a peak within 250 m, measured to the line and not its points', () => {
  const [trail] = joinWays([way(1, 'A', [7.95, 46.499, 8.05, 46.499])]);
  const [near, far] = [
    { lat: 46.501, lon: 8 },
    { lat: 46.5014, lon: 8 },
  ];
  expect(trailsPassing(near, [trail])).toEqual([{ item: trail, metres: expect.closeTo(222.3, 0) }]);
  expect(trailsPassing(far, [trail])).toEqual([]);
  expect(peaksPassed(trail, [far, near]).map(({ item }) => item)).toEqual([near]);
});
