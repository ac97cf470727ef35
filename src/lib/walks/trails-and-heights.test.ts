import { positionKey } from '@/domain/geo/geo';
import { pointAt } from '@/domain/geo/line';
import { figuresOf, heightAt } from '@/domain/walks/profile';
import { reversed } from '@/domain/walks/trail-route';
import { verdictOf } from '@/domain/walks/verdict';
import {
  figuresInWords,
  titleOfWalk,
  wordsOfLeftOver,
  wordsOfStart,
  wordsOfSteepest,
} from '@/domain/walks/words';
import { route } from '@test/osm';
import { at, path, PEAK, roadside, spot, storeMountain, T } from '@test/walks';
import { areaCache } from '../area-cache/database';
import { storeHeights } from '../area-cache/heights';
import { gatherHeights, readWithHeights } from './heights';
import { readWalkFrom } from './read-from-here';
import { readTrailWalk } from './read-trail-walk';
import { readWaysUp } from './read-ways-up';

const eastOf = ({ lon }) => (1000 * (lon - PEAK.lon)) / (at(1000).lon - PEAK.lon);
const slope = (x) => 2900 - 0.2 * x;
const look = (walks, heightOf, mayCorrect = true) =>
  gatherHeights(
    walks,
    async (places) => places.map((place) => heightOf(eastOf(place))),
    mayCorrect,
  );

describe('heights', () => {
  async function wayUp(elevationM = null, ...more) {
    await storeMountain([path('0,0 6900,0', {}), roadside(6900, 0), ...more]);
    return (await readWaysUp({ ...PEAK, elevationM })).walks;
  }
  const climbOf = async (walks) => figuresOf((await readWithHeights(walks))[0]).climb?.upM;

  test('gather over several views, give no time until all are known, and outlast a restart', async () => {
    const walks = await wayUp();
    await look(walks, (x) => (x < 3000 ? slope(x) : null));
    expect(figuresInWords((await readWithHeights(walks))[0], 'imperial')).toEqual([
      '4.3 mi',
      'climb and time unknown',
      '8.6 mi there and back',
    ]);
    await look(walks, (x) => (x < 3000 ? null : slope(x)));
    await areaCache.close();
    const [walk] = await readWithHeights(walks);
    // By DIN 33466: up, 4:36 for the climb and half of 1:44 for the distance; down, 2:46 and the same.
    expect(figuresInWords(walk, 'metric')).toEqual([
      '6.9 km',
      '1,380 m up',
      'about 5:30 h',
      '9:10 h there and back',
    ]);
  });

  test('of the way up serve the way down from anywhere on it', async () => {
    const walks = await wayUp();
    await look(walks, slope);
    const down = await readWalkFrom(at(1234), { ...PEAK, kind: 'parking', ...at(6900) });
    const { climb } = figuresOf((await readWithHeights([down]))[0]);
    expect(climb.downM).toBeCloseTo(1130, -1.8);
  });

  test('that format 2 kept still give a profile', async () => {
    const [walk] = await wayUp();
    const places = [
      walk.line[0],
      ...Array.from({ length: 70 }, (_, i) => pointAt(walk.line, walk.lengthM - 100 * i)),
    ];
    await storeHeights(places.map((place) => [positionKey(place), slope(eastOf(place))]));
    expect(await climbOf([{ ...walk, isUnchecked: true }])).toBeCloseTo(1380, 0);
  });

  test('stay as they are, unless a map with all its tiles tells quite others', async () => {
    const walks = await wayUp();
    await look(walks, slope);
    await look(walks, (x) => slope(1.02 * x));
    await look(walks, (x) => slope(x / 2), false);
    expect(await climbOf(walks)).toBeCloseTo(1380, 0);
    await look(walks, (x) => slope(x / 2));
    expect(await climbOf(walks)).toBeCloseTo(690, 0);
  });

  test.each([
    [2960, 1440],
    [3170, 1380],
  ])('end on a peak of %d m without a cliff', async (elevationM, upM) => {
    const walks = await wayUp(elevationM);
    await look(walks, slope);
    const [walk] = await readWithHeights(walks);
    expect(figuresOf(walk).climb.upM).toBeCloseTo(upM, 0);
    expect(heightAt(walk.profile, 6900) - heightAt(walk.profile, 6800)).toBeLessThan(41);
  });

  test('tell of a start far above its village, and of the steepest stretch', async () => {
    const walks = await wayUp(null, spot(7900, 0, { place: 'village', name: 'Baños' }));
    await look(walks, (x) => slope(x) - (x > 7000 ? 240 : 0) + (x < 950 ? 70 : 0));
    const [walk] = await readWithHeights(walks);
    expect(titleOfWalk(walk, 'metric')).toBe('From the roadside 440 m above Baños');
    expect(wordsOfStart(walk, null, 'metric')).toBe('Starts at the roadside, 1,520 m high');
    expect(wordsOfSteepest(walk, 'metric')).toMatch(/^110 m up in 200 m, after 5.[89] km/);
  });
});

describe('from here', () => {
  test('starts on the path beside the hiker, and not across the gap or on an easier one nearby', async () => {
    await storeMountain([path('0,0 1000,0 1300,0', T(5)), path('0,0 0,300 1100,300', T(1))]);
    const here = at(1100, 60);
    const walk = await readWalkFrom(here, PEAK);
    expect([Math.round(walk.lengthM), verdictOf(walk).label]).toEqual([1100, 'T5']);
    expect(titleOfWalk(walk, 'metric')).toBe('From here');
    expect(wordsOfStart(walk, here, 'metric')).toBe('You are 60 m off the path');
  });

  test('goes straight along one step, and far round when it must', async () => {
    await storeMountain([
      path('0,0 0,4000'),
      path('0,4000 0,9000 900,9000 900,4000'),
      path('900,4000 900,400 900,0'),
    ]);
    const spring = { ...PEAK, kind: 'spring', ...at(900, 250) };
    expect((await readWalkFrom(at(900, 150), spring)).lengthM).toBeCloseTo(100, 0);
    expect((await readWalkFrom(at(900, 0), PEAK)).lengthM).toBeCloseTo(18_900, -2);
  });

  test('is not offered far from any path, or from far away', async () => {
    await storeMountain([path('0,0 2000,0 20000,0')]);
    expect(await readWalkFrom(at(2000, 500), PEAK)).toBeNull();
    expect(await readWalkFrom(at(20_000, 0), PEAK)).toBeNull();
  });
});

describe('a trail', () => {
  async function trailOf(ways, ...more) {
    await storeMountain([
      ...ways,
      route(
        7,
        ways.map(({ id }) => id),
        { name: 'Sendero' },
      ),
      ...more,
    ]);
    const { walk, leftOver } = await readTrailWalk({ key: 'route-7', name: 'Sendero' });
    return {
      walk,
      lengthM: Math.round(walk.lengthM / 10) * 10,
      leftOver: wordsOfLeftOver(leftOver, 'metric'),
    };
  }

  test.each([
    ['a fork', ['0,0 1000,0 3000,0', '1000,0 1000,400'], 3000, /leaves out 400 m of side branches/],
    [
      'a variant',
      ['0,0 1000,0 2000,0 3000,0', '1000,0 1000,300 2000,300 2000,0'],
      3000,
      /1.6 km of side/,
    ],
    ['a wide gap', ['0,0 3000,0', '3200,0 4000,0'], 3000, /800 m in 1 piece beyond a gap/],
    [
      'a ring and a spur',
      ['0,0 1000,0 1000,1000', '1000,1000 0,1000 0,0', '0,0 -100,0'],
      4000,
      /100 m of side/,
    ],
    ['one closed way', ['0,0 1000,0 1000,1000 0,1000 0,0'], 4000, /null/],
  ])('with %s is walked along its main line', async (_, lines, lengthM, leftOver) => {
    const trail = await trailOf(lines.map((line) => path(line)));
    expect([trail.lengthM, String(trail.leftOver)]).toEqual([
      lengthM,
      expect.stringMatching(leftOver),
    ]);
  });

  test('that is a ring starts at a road', async () => {
    const { walk } = await trailOf(
      [path('0,0 1000,0 1000,1000'), path('1000,1000 0,1000 0,0')],
      roadside(0, 1000),
    );
    expect([walk.line[0], walk.line.at(-1)]).toMatchObject([at(0, 1000), at(0, 1000)]);
  });

  test('spans a narrow gap and says so, and reversed tells all from its other end', async () => {
    const { walk, lengthM } = await trailOf(
      [path('0,0 1000,0', { ...T(3), 'oneway:foot': 'yes' }), path('1020,0 2000,0 3000,0')],
      spot(-100, 0, { place: 'village', name: 'Alto' }),
      spot(3100, 0, { place: 'village', name: 'Bajo' }),
      spot(2500, 20, { natural: 'spring' }),
    );
    const back = reversed(walk);
    const told = (each) => [
      titleOfWalk(each, 'metric'),
      each.sights.map(({ name }) => name),
      verdictOf(each).cautions,
    ];
    expect(lengthM).toBe(3000);
    expect(told(walk)).toEqual([
      'From Alto to Bajo',
      ['Cerro', 'Spring'],
      ['Gap in the mapped path', 'One-way in part, so no way back'],
    ]);
    expect(told(back)).toEqual([
      'From Bajo to Alto',
      ['Spring', 'Cerro'],
      ['Goes against a one-way path', 'Gap in the mapped path'],
    ]);
    expect(back.legs.map(({ to }) => Math.round(back.line[to].atM))).toEqual([1980, 2000, 3000]);
  });
});
