import * as fc from 'fast-check';
import { areaKm2 } from '@/domain/geo/coverage';
import { distanceM } from '@/domain/geo/geo';
import { effortOf } from '@/domain/walks/effort';
import { walkFeatures } from '@/domain/walks/features';
import { narrowPeaks, NO_FILTER } from '@/domain/walks/filter';
import { GRADE_LIMITS, passesLimit, verdictOf } from '@/domain/walks/verdict';
import { whatIsMissing } from '@/domain/walks/ways-up';
import { badgeOf, remarksOn, summaryOf, titleOfWalk, warningOf } from '@/domain/walks/words';
import { search } from '@test/cache';
import { route } from '@test/osm';
import { AROUND, at, path, PEAK, peakAt, roadside, spot, storeMountain, T } from '@test/walks';
import { areaCache } from '../area-cache/database';
import { readWayTraits } from '../overpass/tag-traits';
import { readBestWalks } from './read-best-walks';
import { readWaysUp } from './read-ways-up';

const ROAD = roadside(3000, 0);
const PARKING = { amenity: 'parking' };
const FERRATA = { highway: 'via_ferrata', ...T(1) };
const direct = (tags) => path('0,0 3000,0', tags);
const lengthOf = (walk) => Math.round(walk.lengthM / 10) * 10;

/** A card's walks, having checked that the list gives its first. */
async function card(elements, limit = null) {
  await areaCache.erase();
  await storeMountain(elements);
  const found = await readWaysUp(PEAK, limit);
  expect((await readBestWalks([PEAK], limit))[0]?.line).toEqual(found.walks[0]?.line);
  return found;
}
const lengths = async (...question) => (await card(...question)).walks.map(lengthOf);
const best = async (elements) => (await card(elements)).walks[0];
const why = async (elements) => whatIsMissing(await card(elements), 'metric');
const twoLegs = (upper, lower, splitM) =>
  best([path(`0,0 ${splitM},0`, upper), path(`${splitM},0 3000,0`, lower), ROAD]);

describe('the verdict', () => {
  test.each([
    [T(1), T(1), 1000, 'T1', [1, 2, 3, 4]],
    [T(2), { highway: 'track' }, 500, 'T2', [2, 3, 4]],
    [{}, T(2), 190, 'T2', [2, 3, 4]],
    [{}, T(2), 210, 'Difficulty unknown', []],
    [{}, T(3), 210, 'T3 or harder', []],
    [T(1), {}, 1600, 'T1', [1, 2, 3, 4]],
    [T(1), {}, 1400, 'Difficulty unknown', []],
    [T(6), T(1), 12, 'T6', []],
    [FERRATA, T(1), 300, 'Via ferrata', []],
    [{ ...T(1), ladder: 'yes' }, T(1), 300, 'T1 · Ladders or ropes', [3, 4]],
    [{ ...T(1), access: 'military', foot: 'yes' }, T(1), 300, 'T1 · Military ground', []],
    [{ ...T(1), abandoned: 'yes' }, T(1), 300, 'T1 · Abandoned', []],
    [{ ...T(1), hazard: 'rockfall' }, T(1), 300, 'T1 · Hazard', []],
  ])(
    '%j above %j for the last %d m reads %j and passes %j',
    async (upper, lower, splitM, badge, limits) => {
      const walk = await twoLegs(upper, lower, splitM);
      const verdict = verdictOf(walk);
      expect([badgeOf(verdict), walk.shortM]).toEqual([badge, 0]);
      expect(summaryOf(walk, 'metric')).toMatch(`${badge} · 3 km to the top · 6 km there and back`);
      expect(GRADE_LIMITS.filter((limit) => passesLimit(verdict, limit))).toEqual(limits);
    },
  );

  test('a limit is a search within it, and the card leads with what it finds', async () => {
    const others = [path('0,0 -9000,0', T(2)), roadside(-9000, 0), ROAD];
    expect(await lengths([direct(T(3)), ...others])).toEqual([3000]);
    expect(await lengths([direct(T(3)), ...others], 2)).toEqual([9000, 3000]);
    const ungradedTop = [path('0,0 300,0', {}), path('300,0 3000,0'), ROAD];
    const ungradedFoot = [path('0,0 -4000,0'), path('-4000,0 -7000,0', {}), roadside(-7000, 0)];
    expect(await lengths([...ungradedTop, ...ungradedFoot], 2)).toEqual([7000, 3000]);
  });

  test('under a limit, peaks of unknown difficulty are counted apart, and hours go by distance', async () => {
    const walks = new Map([
      ['easy', await twoLegs(T(2), T(2), 500)],
      ['unknown', await twoLegs({}, T(2), 500)],
      ['harder', await twoLegs({}, T(3), 500)],
    ]);
    const narrow = (filter) => {
      const peaks = [...walks.keys(), 'pathless'].map((key) => ({ key }));
      const { shown, unknown } = narrowPeaks(peaks, walks, { ...NO_FILTER, ...filter });
      return [shown, unknown].map((some) => some.map(({ key }) => key).join());
    };
    expect(narrow({ grade: 2 })).toEqual(['easy', 'unknown']);
    expect(narrow({ grade: 2, showsUnknown: true })).toEqual(['unknown', 'unknown']);
    expect(narrow({ hours: 5 })).toEqual(['easy,unknown,harder', '']);
    expect(narrow({ hours: 3 })).toEqual(['', '']);
  });
});

describe('which way is taken', () => {
  test.each([{ foot: 'no' }, { oneway: 'yes', 'mtb:scale': '2' }, { 'oneway:foot': 'yes' }])(
    'never one tagged %j, even when there is no other',
    async (tags) => {
      expect(await lengths([direct(tags), path('0,0 1500,2000 3000,0'), ROAD])).toEqual([5000]);
      expect(await why([direct(tags), ROAD])).toMatch(/no open one joins it to a road/);
    },
  );

  test.each([
    T(4),
    {},
    { ...T(2), trail_visibility: 'bad' },
    { ...T(2), access: 'military', foot: 'yes' },
  ])('a somewhat longer path wins over one tagged %j', async (tags) => {
    expect(await lengths([direct(tags), path('0,0 1500,800 3000,0'), ROAD])).toEqual([3400]);
  });

  test.each([
    [T(5), 'T5'],
    [T(6), 'T6'],
    [FERRATA, 'Via ferrata'],
  ])('%j is offered only when nothing easier is mapped, and says so', async (tags, words) => {
    const hard = [path('0,0 2000,0', tags), roadside(2000, 0)];
    const easy = [path('0,0 -6000,0'), path('-6000,0 -20000,0'), roadside(-20_000, 0)];
    expect(await lengths([...hard, ...easy])).toEqual([20_000]);
    const walk = await best(hard);
    expect(warningOf(walk, verdictOf(walk))).toBe(`${words}: no easier way found`);
  });
});

describe('the top', () => {
  test.each([
    [20, [], 'T2', ['Ends 70 ft short of the top']],
    [60, [], 'Difficulty unknown', ['Ends 200 ft short of the top']],
    [60, [path('0,0 -500,0', T(5))], 'T5 or harder', ['Ends 200 ft short of the top']],
    [
      60,
      [path('0,0 40,0 60,0'), spot(40, 0, { barrier: 'gate', locked: 'yes' })],
      'Difficulty unknown · The top is closed',
      ['Ends 200 ft short of the top'],
    ],
  ])('a path that ends %d m short (case %#)', async (shortM, nearer, badge, remarks) => {
    const walk = await best([path(`${shortM},0 3000,0`), ROAD, ...nearer]);
    const verdict = verdictOf(walk);
    expect([badgeOf(verdict), remarksOn(walk, verdict, 'imperial')]).toEqual([badge, remarks]);
  });

  test('a long step over the top ends at the top, and a harder ridge beyond does not count', async () => {
    const walk = await best([path('-200,5 200,5 3000,0'), ROAD]);
    expect([lengthOf(walk), Math.round(distanceM(walk.line.at(-1), PEAK))]).toEqual([3000, 5]);
    const ridge = [path('4,0 3000,0'), path('4,0 0,0 -900,0', T(4)), ROAD];
    expect(verdictOf(await best(ridge)).label).toBe('T2');
  });

  test('with no path in reach, it says how near one comes', async () => {
    expect(await why([path('340,0 3000,0'), ROAD])).toBe(
      'No mapped path reaches this peak. The nearest is 340 m away.',
    );
    expect(await why([])).toBe('No mapped path reaches this peak.');
  });
});

describe('starts', () => {
  const spokes = (...ends) =>
    ends.flatMap((end) => [path(`0,0 ${end}`), roadside(...end.split(',').map(Number))]);

  test('at most three, best first, well apart, and none twice as far as the best', async () => {
    expect(await lengths(spokes('3000,0', '3000,900', '0,4000', '-3500,0', '0,-5000'))).toEqual([
      3000, 3500, 4000,
    ]);
    expect(await lengths(spokes('3000,0', '-7500,0'))).toEqual([3000]);
    expect(await lengths([path('0,0 3000,0 5000,0'), ROAD, roadside(5000, 0)])).toEqual([3000]);
  });

  test.each([
    [PARKING, 'parking'],
    [{ highway: 'trailhead' }, 'trailhead'],
  ])(
    '%j a kilometre past the roadside wins, and each start is named or located',
    async (tags, kind) => {
      const { walks } = await card([
        ...spokes('3000,0', '4000,1800', '-4500,0'),
        path('3000,0 4000,0'),
        spot(4000, 20, tags),
        spot(4000, 900, { place: 'village', name: 'Lo Valdés' }),
      ]);
      expect(walks.map((walk) => [walk.startKind, titleOfWalk(walk, 'metric')])).toEqual([
        [kind, 'From Lo Valdés'],
        ['road', 'From the roadside 0.9 km N of Lo Valdés'],
        ['road', 'From the roadside'],
      ]);
    },
  );

  test.each([
    [{ highway: 'service' }, 4000, [], 500],
    [{ highway: 'track' }, 1500, [], 500],
    [{ highway: 'track' }, 4000, [], 4000],
    [{ highway: 'track', motor_vehicle: 'yes' }, 4000, [], 500],
    [{ highway: 'service', motor_vehicle: 'private' }, 1500, [], 1500],
    [{ highway: 'service' }, 1500, [spot(1000, 0, { barrier: 'bollard' })], 1500],
  ])(
    'a car park up a way tagged %j, from a road %d m off (case %#)',
    async (tags, roadM, more, lengthM) => {
      const drive = path(`500,0 1000,0 ${roadM},0`, tags);
      const elements = [
        path('0,0 500,0'),
        spot(500, 10, PARKING),
        drive,
        roadside(roadM, 0),
        ...more,
      ];
      expect(await lengths(elements)).toEqual([lengthM]);
    },
  );

  test('a road over the top hides no trail, and gives no walk of no length', async () => {
    expect(await lengths([direct(), ROAD, roadside(0, 0), spot(0, 5, PARKING)])).toEqual([3000]);
    expect(await why([direct(), roadside(0, 0)])).toBe('A road leads right to the top.');
  });
});

test('a walk tells its cautions, routes, huts and lines', async () => {
  const upper = path('0,0 1000,0', { ...T(3), name: 'Cresta' });
  const lower = path('1000,0 2000,0 3000,0', {
    highway: 'track',
    'access:conditional': 'no @ (Dec-Apr)',
  });
  const walk = await best([
    ...[upper, lower, ROAD, spot(2000, 0, { ford: 'yes' })],
    route(1, [upper.id, lower.id], { name: 'Stage 4', ref: 'GR 11' }),
    route(2, [upper.id], { name: 'Stage 5', ref: 'GR11' }),
    spot(500, 80, { tourism: 'alpine_hut', name: 'Refugio' }),
    spot(500, 400, { tourism: 'alpine_hut', name: 'Elsewhere' }),
  ]);
  expect(verdictOf(walk).cautions).toEqual(['Closed at times in part: Dec-Apr', 'Stream crossing']);
  expect(walk.follows).toEqual([
    { name: 'GR 11', metres: expect.closeTo(3000, 0) },
    { name: 'Cresta', metres: expect.closeTo(1000, 0) },
  ]);
  expect(walk.sights).toEqual([{ kind: 'hut', name: 'Refugio', atM: expect.closeTo(2500, -1.5) }]);
  expect(walkFeatures([walk], walk).features.map(({ properties }) => properties)).toEqual([
    { difficulty: 'T1', chosen: true },
    { difficulty: 'T3', chosen: true },
    { chosen: true },
  ]);
});

test('a remote peak goes from not searched, by searching further, to its way', async () => {
  const legs = Array.from({ length: 13 }, (_, i) => path(`0,${i * 1000} 0,${(i + 1) * 1000}`));
  const elements = [...legs, roadside(0, 13_000)];
  await search(elements, AROUND, 'wide');
  const first = await readWaysUp(PEAK);
  expect(whatIsMissing(first, 'metric')).toMatch(/not searched yet/);
  expect(Math.sqrt(areaKm2(first.toSearch))).toBeCloseTo(18, -0.5);

  await storeMountain(elements, first.toSearch);
  const second = await readWaysUp(PEAK);
  expect(whatIsMissing(second, 'metric')).toMatch(/^No road or car park in the searched area/);
  expect(await readBestWalks([PEAK])).toEqual([]);

  await storeMountain(elements, second.toSearch);
  const lengthM = expect.closeTo(13_000, -2);
  expect(await readWaysUp(PEAK)).toMatchObject({ walks: [{ lengthM }], toSearch: null });
  expect(await readBestWalks([PEAK])).toMatchObject([{ lengthM }]);
});

test('a way up on paths of format 2 says that its gates are not checked, and offers a search', async () => {
  await storeMountain([direct(), ROAD]);
  await areaCache.write((sql) => sql.run('UPDATE searched_areas SET has_obstacles = 0'));
  const found = await readWaysUp(PEAK);
  expect(verdictOf(found.walks[0]).cautions).toContain('Gates and crossings are not checked');
  expect(found.toSearch).not.toBeNull();
});

test('on random networks no walk passes a limit that a part exceeds, and each row is on its card', async () => {
  const TAGS = [
    ...[1, 2, 2, 2, 3, 4].map((grade) => [T(grade), grade]),
    [{}, 0],
    [{ ...T(1), hazard: 'ice' }, 5],
    [T(5), 6],
    [FERRATA, 7],
    [{ foot: 'no' }, 8],
  ];
  const number = (most) => fc.integer({ min: -most, max: most });
  const corner = fc.tuple(number(3), number(3));
  // Uneven, so that no two routes cost the same.
  const scaled = ([x, y]) => [
    x * 1500 + Math.round(300 * Math.sin(x * 7 + y * y)),
    y * 1500 + Math.round(300 * Math.sin(y * 5 + x * x)),
  ];
  const line = fc.tuple(
    corner,
    fc.array(fc.tuple(number(1), number(1)), { minLength: 1, maxLength: 5 }),
    fc.constantFrom(...TAGS),
  );
  const idOf = ({ lat, lon }) => `${lat},${lon}`;
  const effortFor = (traits) => effortOf({ traits, name: null, routeIds: [] });

  function cheapest(steps, peak, roads) {
    const costs = new Map([[idOf(peak), 0]]);
    for (let hasChanged = true; hasChanged;) {
      hasChanged = false;
      for (const { from, to, cost } of steps) {
        const total = costs.get(from) + cost;
        if (total < (costs.get(to) ?? Infinity)) hasChanged = Boolean(costs.set(to, total));
      }
    }
    return Math.min(...roads.map((road) => costs.get(idOf(road)) ?? Infinity));
  }

  const answered = { any: 0, limited: 0 };
  const property = fc.asyncProperty(
    fc.array(line, { minLength: 25, maxLength: 45 }),
    fc.uniqueArray(corner, { minLength: 7, maxLength: 7, selector: String }),
    fc.constantFrom(...GRADE_LIMITS),
    async (lines, corners, limit) => {
      const steps = [];
      const ways = lines.map(([first, moves, [tags, level]]) => {
        const own = [first];
        for (const [dx, dy] of moves) own.push([own.at(-1)[0] + (dx || +!dy), own.at(-1)[1] + dy]);
        own.map(scaled).reduce((a, b) => {
          const cost =
            Math.hypot(a[0] - b[0], a[1] - b[1]) *
            effortFor(readWayTraits({ highway: 'path', ...tags }));
          const [from, to] = [idOf(at(...a)), idOf(at(...b))];
          steps.push({ from, to, cost, level }, { from: to, to: from, cost, level });
          return b;
        });
        return path(own.map(scaled).join(' '), tags);
      });
      const roads = corners.slice(0, 3).map((each) => roadside(...scaled(each)));
      const peaks = corners
        .slice(3)
        .map((each, i) => peakAt(...scaled(each), `peak-${i}`))
        .filter((peak) => steps.some(({ from }) => from === idOf(peak)));
      await areaCache.erase();
      await storeMountain([...ways, ...roads]);

      for (const each of [null, limit]) {
        const rows = await readBestWalks(peaks, each);
        for (const peak of peaks) {
          const listed = rows.find(({ subject }) => subject === peak);
          const [first] = (await readWaysUp(peak, each)).walks;
          expect(listed?.line).toEqual(first?.line);
          const row =
            listed && (!each || passesLimit(verdictOf(listed), each)) ? listed : undefined;
          if (row) answered[each ? 'limited' : 'any']++;
          if (first?.shortM > 0) continue;
          if (each) {
            expect(Boolean(first && passesLimit(verdictOf(first), each))).toBe(Boolean(row));
            row?.line.reduce((a, b) => {
              const isIt = ({ from, to, level }) =>
                from === idOf(a) && to === idOf(b) && level <= each;
              expect(steps.some(isIt)).toBe(true);
              return b;
            });
          } else {
            const least = [5, 6, 7]
              .map((most) =>
                cheapest(
                  steps.filter(({ level }) => level <= most),
                  peak,
                  roads,
                ),
              )
              .find(Number.isFinite);
            const cost = first?.legs.reduce(
              (sum, leg) => sum + leg.lengthM * effortFor(leg.traits),
              0,
            );
            expect(cost && cost / least).toEqual(least && expect.closeTo(1, 2));
          }
        }
      }
    },
  );
  await fc.assert(property, { seed: 14, numRuns: 50 });
  expect(answered.any).toBeGreaterThan(80);
  expect(answered.limited).toBeGreaterThan(20);
});
