import * as fc from 'fast-check';
import { degreeSize, distanceM } from '../../geo/geo';
import { CAUTION } from '../traits';
import { findBestWays } from './best-ways';
import { effortOf } from './effort';
import { wayUpFeatures } from './features';
import { findWaysUp } from './find';
import { passesFilter } from './grades';
import {
  cautionsOfWay,
  gradeOfWay,
  titleOfWay,
  warningOf,
  wordsOfBestWay,
  wordsOfGround,
} from './words';

// South and west, where rounding toward zero goes the other way.
const ORIGIN = { lat: -33, lon: -70 };
const { east, north } = degreeSize(ORIGIN.lat);
/** Metres east and north of the peak. */
const at = (x, y) => ({ lat: ORIGIN.lat + y / north, lon: ORIGIN.lon + x / east });
const PEAK = at(0, 0);

const path = (corners, { name = null, routeIds = [], ...traits } = {}) => ({
  name,
  routeIds,
  traits: { kind: 'path', grade: 2, flags: 0, notes: null, ...traits },
  points: Float64Array.from(corners.flatMap(([x, y]) => [at(x, y).lon, at(x, y).lat])),
});
const place = (kind, name, x, y) => ({ key: name, kind, name, elevationM: null, ...at(x, y) });
const groundOf = (ways, junctions, rest = {}) => ({
  ways,
  roadJunctions: junctions.map(([x, y]) => at(x, y)),
  places: [],
  routes: [],
  ...rest,
});

function run(work) {
  for (let step = work.next(); ; step = work.next()) if (step.done) return step.value;
}
const find = (ground, isKnown = () => true) => run(findWaysUp(ground, PEAK, isKnown));
const lengths = (ground) => find(ground).ways.map((way) => Math.round(way.lengthM / 10) * 10);
const why = (ground) => wordsOfGround(find(ground), false, 'metric');

const TOP = [0, 0];
const ROAD = [3000, 0];
const direct = (traits) => path([TOP, ROAD], traits);
const roundabout = (side, traits) => path([TOP, [1500, side], ROAD], traits);

describe('which way is taken', () => {
  test.each([
    ['a closed way', { flags: CAUTION.closed }],
    ['a bike run', { flags: CAUTION.bikeRun }],
  ])('never %s, even when there is no other', (_, traits) => {
    expect(lengths(groundOf([direct(traits), roundabout(2000)], [ROAD]))).toEqual([5000]);
    expect(why(groundOf([direct(traits)], [ROAD]))).toMatch(/no open one joins it to a road/);
  });

  test.each([
    ['T4', { grade: 4 }, {}],
    ['faint', { flags: CAUTION.faint }, {}],
    ['ungraded', { grade: null }, {}],
    ['unmarked', {}, { routeIds: [1] }],
  ])('a somewhat longer path wins over one that is %s', (_, short, long) => {
    expect(lengths(groundOf([direct(short), roundabout(800, long)], [ROAD]))).toEqual([3400]);
  });

  test.each([
    [{ grade: 5 }, 'T5'],
    [{ grade: 6 }, 'T6'],
    [{ flags: CAUTION.ferrata }, 'Via ferrata'],
  ])('%j is offered only when nothing easier is mapped, and says so', (traits, words) => {
    const hard = path([TOP, [200, 0]], traits);
    const easy = path([TOP, [-20_000, 0]], { grade: 4 });
    const starts = [
      [200, 0],
      [-20_000, 0],
    ];
    expect(lengths(groundOf([hard, easy], starts))).toEqual([20_000]);
    const [way] = find(groundOf([hard], starts)).ways;
    expect(warningOf(way)).toBe(`${words}: no easier way found`);
    expect(wordsOfBestWay(way, 'metric')[0]).toBe(words);
  });

  test('paths that cross without a shared point do not join', () => {
    const across = (...middle) => path([[1000, -2000], ...middle, [1000, 2000]]);
    const fromTop = path([TOP, [1000, 0], [2000, 0]]);
    expect(lengths(groundOf([fromTop, across()], [[1000, 2000]]))).toEqual([]);
    expect(lengths(groundOf([fromTop, across([1000, 0])], [[1000, 2000]]))).toEqual([3000]);
  });
});

describe('the top', () => {
  test('a path that ends short says by how much, and what lies beyond', () => {
    const below = path([[60, 0], ROAD]);
    const cautions = (ways, units) => cautionsOfWay(find(groundOf(ways, [ROAD])).ways[0], units);
    expect(cautions([below], 'imperial')).toEqual(['Ends 197 ft short of the top']);
    expect(cautions([below, path([TOP, [60, 0]], { grade: 6 })], 'metric')).toEqual([
      'Ends 60 m short of the top (beyond: T6)',
    ]);
  });

  test('the last hard metres are walked, and not left out to give an easier grade', () => {
    const last = path([TOP, [40, 40], [80, 0]], { grade: 4, flags: CAUTION.faint });
    const [way] = find(groundOf([last, path([[80, 0], ROAD])], [ROAD])).ways;
    expect([gradeOfWay(way), way.shortM]).toEqual(['T4', 0]);
  });

  test('a long step over the top ends at the top', () => {
    const [way] = find(groundOf([path([[-250, 5], [250, 5], ROAD])], [ROAD])).ways;
    expect(way.lengthM).toBeCloseTo(3000, -1);
    expect(distanceM(way.line.at(-1), PEAK)).toBeCloseTo(5, 0);
  });

  test('a peak at a road has a way of no length', () => {
    const [way] = find(groundOf([direct()], [TOP])).ways;
    expect([way.lengthM, way.line.length, gradeOfWay(way)]).toEqual([0, 2, 'T2']);
  });

  test('with no path in reach, it says how near one comes', () => {
    expect(why(groundOf([path([[340, 0], ROAD])], [ROAD]))).toBe(
      'No mapped path reaches this peak. The nearest is 340 m away.',
    );
    expect(why(groundOf([], []))).toBe('No mapped path reaches this peak.');
  });
});

describe('starts', () => {
  const spokes = (...ends) => ends.map((end) => path([TOP, end]));

  test('at most three, best first, well apart, and none twice as far as the best', () => {
    const ends = [
      [3000, 0],
      [3000, 900],
      [0, 4000],
      [-3500, 0],
      [0, -5000],
    ];
    expect(lengths(groundOf(spokes(...ends), ends))).toEqual([3000, 3500, 4000]);
    const far = [ROAD, [-7000, 0]];
    expect(lengths(groundOf(spokes(...far), far))).toEqual([3000]);
  });

  test('a start further down the same path is no other way', () => {
    expect(lengths(groundOf([path([TOP, ROAD, [5000, 0]])], [ROAD, [5000, 0]]))).toEqual([3000]);
  });

  test('a car park just past the road wins, and each start is named or located', () => {
    const ways = [path([TOP, ROAD, [3100, 0]]), ...spokes([3000, 1800], [-3850, 0])];
    const places = [
      place('parking', 'Customers', 3100, 20),
      place('village', 'Lo Valdés', 3000, 900),
    ];
    const found = find(groundOf(ways, [ROAD, [3000, 1800], [-3850, 0]], { places })).ways;
    expect(found.map((way) => [way.startKind, titleOfWay(way, 'metric')])).toEqual([
      ['parking', 'From Lo Valdés'],
      ['road', 'From the road 0.9 km N of Lo Valdés'],
      ['road', 'From the road 6.9 km W of Lo Valdés'],
    ]);
  });

  test('a path that leaves the known ground is told apart from one that ends', () => {
    const isKnown = ({ lon }) => lon < at(2000, 0).lon;
    const found = find(groundOf([direct()], []), isKnown);
    expect(found.exit).toEqual({ place: at(...ROAD), mayBeBest: true });
    expect(wordsOfGround(found, true, 'metric')).toMatch(/^The path leaves the searched ground/);
    const near = [-500, 0];
    expect(
      find(groundOf([path([TOP, [2010, 0]]), ...spokes(near)], [near]), isKnown).exit,
    ).toMatchObject({
      mayBeBest: false,
    });
  });
});

describe('what a way tells', () => {
  const twoLegs = (upper, lower, split = 1000, rest = {}) =>
    find(groundOf([path([TOP, [split, 0]], upper), path([[split, 0], ROAD], lower)], [ROAD], rest))
      .ways[0];

  test('its hardest grade, ungraded share, cautions, routes, huts and lines', () => {
    const way = twoLegs(
      { grade: 3, flags: CAUTION.aided, routeIds: [1, 2], name: 'Cresta' },
      { grade: null, flags: CAUTION.closedAtTimes, notes: 'closedAtTimes=Dec–Apr', routeIds: [1] },
      1000,
      {
        routes: [
          { osmId: 1, name: 'Stage 4', ref: 'GR 11' },
          { osmId: 2, name: 'Stage 5', ref: 'GR11' },
        ],
        places: [place('hut', 'Refugio', 500, 80), place('hut', 'Elsewhere', 500, 400)],
      },
    );
    expect(wordsOfBestWay(way, 'imperial')).toEqual([
      'T3',
      '1.9 mi',
      '67% ungraded',
      'Closed at times in part: Dec–Apr',
      'Ladders or ropes',
    ]);
    expect(way.follows).toEqual([
      { name: 'GR 11', metres: expect.closeTo(3000, 0) },
      { name: 'Cresta', metres: expect.closeTo(1000, 0) },
    ]);
    expect(way.huts).toEqual([{ name: 'Refugio', atM: expect.closeTo(2500, 0) }]);
    expect(wayUpFeatures([way], way).features.map(({ properties }) => properties)).toEqual([
      { grade: -1, chosen: true },
      { grade: 3, chosen: true },
      { chosen: true },
    ]);
  });

  test.each([
    [{ grade: 1 }, { grade: 1 }, 1000, ['any', 1, 2, 3, 4]],
    [{ grade: 1 }, { grade: null }, 2990, ['any', 2, 3, 4]],
    [{ grade: 1 }, { grade: null }, 1000, ['any']],
    [{ grade: null }, { grade: null }, 1000, ['any']],
    [{ grade: 3 }, { grade: 1 }, 1000, ['any', 3, 4]],
    [{ grade: 1, flags: CAUTION.aided | CAUTION.faint }, { grade: 1 }, 1000, ['any', 3, 4]],
    [{ grade: 2, flags: CAUTION.ferrata }, { grade: 1 }, 1000, ['any']],
  ])('%j above %j from %d m passes the filters %j', (upper, lower, split, passed) => {
    const way = twoLegs(upper, lower, split);
    expect(['any', 1, 2, 3, 4].filter((filter) => passesFilter(way, filter))).toEqual(passed);
  });
});

test('on random networks it agrees with a plain shortest path, and walks only open ways', () => {
  const corner = fc.tuple(fc.integer({ min: -2, max: 2 }), fc.integer({ min: -2, max: 2 }));
  const step = fc.tuple(fc.integer({ min: -1, max: 1 }), fc.integer({ min: -1, max: 1 }));
  const traits = fc.record({
    grade: fc.constantFrom(null, null, 1, 2, 2, 3, 4, 5, 6),
    flags: fc.constantFrom(
      0,
      0,
      0,
      CAUTION.closed,
      CAUTION.bikeRun,
      CAUTION.ferrata,
      CAUTION.faint,
    ),
  });
  const scaled = ([x, y]) => [x * 400, y * 400];
  const line = fc.tuple(corner, fc.array(step, { minLength: 1, maxLength: 6 }), traits);
  const wander = ([first, steps, own]) => {
    const corners = [first];
    for (const [dx, dy] of steps) corners.push([corners.at(-1)[0] + dx, corners.at(-1)[1] + dy]);
    return path(corners.map(scaled), own);
  };
  const idOf = ({ lat, lon }) => `${lat},${lon}`;
  const stepsOf = (way) =>
    Array.from({ length: way.points.length / 2 - 1 }, (_, i) => {
      const [from, to] = [i, i + 1].map((n) => ({
        lon: way.points[2 * n],
        lat: way.points[2 * n + 1],
      }));
      const metres = Math.hypot((to.lon - from.lon) * east, (to.lat - from.lat) * north);
      return [
        [from, to],
        [to, from],
      ].map(([a, b]) => ({ a: idOf(a), b: idOf(b), metres, way }));
    }).flat();
  const isOpen = ({ traits: { flags } }) => !(flags & (CAUTION.closed | CAUTION.bikeRun));
  const TIERS = [
    ({ grade, flags }) => (grade ?? 0) < 5 && !(flags & CAUTION.ferrata),
    ({ grade, flags }) => grade !== 6 && !(flags & CAUTION.ferrata),
    () => true,
  ];
  function bellmanFord(steps, junctions) {
    const costs = { [idOf(PEAK)]: 0 };
    for (let round = 0; round < 60; round++) {
      for (const { a, b, metres, way } of steps) {
        costs[b] = Math.min(costs[b] ?? Infinity, (costs[a] ?? Infinity) + metres * effortOf(way));
      }
    }
    return Math.min(...junctions.map((junction) => costs[idOf(junction)] ?? Infinity));
  }
  const costOf = ({ legs }) =>
    legs.reduce((sum, leg) => sum + leg.metres * effortOf(path([], leg.traits)), 0);

  let answered = 0;
  const property = fc.property(
    fc.array(line, { minLength: 8, maxLength: 30, size: 'max' }),
    fc.array(
      corner.filter(([x, y]) => x !== 0 || y !== 0),
      { minLength: 1, maxLength: 4 },
    ),
    (lines, junctions) => {
      const ground = groundOf(lines.map(wander), junctions.map(scaled));
      const steps = ground.ways.filter(isOpen).flatMap(stepsOf);
      const cheapest = TIERS.map((allows) =>
        bellmanFord(
          steps.filter(({ way }) => allows(way.traits)),
          ground.roadJunctions,
        ),
      ).find(Number.isFinite);
      const { ways } = find(ground);
      const listed = run(findBestWays(ground, [PEAK])).best.get(PEAK);
      expect([ways.length > 0, listed !== undefined]).toEqual(
        Array(2).fill(cheapest !== undefined),
      );
      if (cheapest === undefined) return;
      answered++;
      for (const way of [ways[0], listed]) expect(costOf(way) / cheapest).toBeCloseTo(1, 3);
      for (const way of ways) {
        expect(ground.roadJunctions.map(idOf)).toContain(idOf(way.line[0]));
        expect(idOf(way.line.at(-1))).toBe(idOf(PEAK));
        way.line.slice(1).forEach((to, i) => {
          const leg = way.legs.find((each) => each.to > i);
          const isIt = ({ a, b, way: mapped }) =>
            a === idOf(way.line[i]) && b === idOf(to) && mapped.traits === leg.traits;
          expect(steps.some(isIt)).toBe(true);
        });
      }
    },
  );
  fc.assert(property, { seed: 14, numRuns: 200 });
  expect(answered).toBeGreaterThan(100);
});
