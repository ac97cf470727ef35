import { readFileSync } from 'node:fs';
import { PNG } from 'pngjs';
import { areaKm2 } from '@/domain/geo/coverage';
import { distanceM, positionKey } from '@/domain/geo/geo';
import { walkBetween } from '@/domain/trails/ways-up/profile';
import { gradeOfWay, titleOfWay, wordsOfGround } from '@/domain/trails/ways-up/words';
import { range, search, storeRegion } from '@test/cache';
import { junction, node, route, way } from '@test/osm';
import { describeWithShared, SHARED, sharedJson } from '@test/shared-data';
import { areaCache } from '../area-cache/database';
import { readProfiles } from './heights';
import { learnBestWays } from './read-best-ways';
import { readWaysUp } from './read-ways-up';

const { signal } = new AbortController();
const PEAK = { lat: 46.5, lon: 8 };
const wordsOf = ({ found, toSearch }) => wordsOfGround(found, toSearch !== null, 'metric');

async function bestWays(peaks) {
  const known = new Map();
  await learnBestWays(peaks, known, signal);
  return peaks.map((peak) => known.get(positionKey(peak)));
}

/** A path due north from the peak to a road, in ways of 0.01°. */
function approach(count) {
  const lat = (i) => Number((46.5 + i / 100).toFixed(2));
  const ways = Array.from({ length: count }, (_, i) =>
    way(i + 1, null, [
      [lat(i), 8],
      [lat(i + 1), 8],
    ]),
  );
  const elements = [
    node(1, 46.5, 8),
    ...ways,
    route(9, [1], { ref: 'E5' }),
    junction(2, lat(count), 8),
  ];
  return (cells, kind = 'close') => search(elements, cells, kind);
}

test('a remote peak goes from not searched, by searching on, to its way', async () => {
  const fetchIn = approach(12);
  await fetchIn(range(46.3, 7.8, 46.7, 8.2), 'wide');
  const first = await readWaysUp(PEAK);
  expect(wordsOf(first)).toMatch(/not searched yet/);
  expect(Math.sqrt(areaKm2(first.toSearch))).toBeCloseTo(18, -0.5);
  expect(await bestWays([PEAK])).toEqual([undefined]);

  await fetchIn(first.toSearch);
  const second = await readWaysUp(PEAK);
  expect(wordsOf(second)).toMatch(/^The path leaves the searched ground/);
  expect(await bestWays([PEAK])).toEqual([null]);

  await fetchIn(second.toSearch);
  const third = await readWaysUp(PEAK);
  const lengthM = expect.closeTo(13_340, -2);
  expect(third).toMatchObject({
    found: { ways: [{ lengthM, follows: [{ name: 'E5' }] }] },
    toSearch: null,
  });
  expect(await bestWays([PEAK])).toMatchObject([{ lengthM }]);
});

test('heights gather over several views, and are there after a restart with no map', async () => {
  await approach(2)(range(46.4, 7.9, 46.6, 8.1));
  const { ways } = (await readWaysUp(PEAK)).found;
  const climbSeeing = async (isInView) => {
    const heightsAt = async (places) =>
      places.map(({ lat }) => (isInView(lat) ? 2000 - (lat - 46.5) * 30_000 : null));
    const [profile] = await readProfiles(ways, 2040, isInView && { heightsAt, mayCorrect: true });
    return walkBetween(profile, 0, ways[0].lengthM).climb?.upM;
  };
  expect(await climbSeeing((lat) => lat < 46.51)).toBeUndefined();
  expect(await climbSeeing((lat) => lat >= 46.51)).toBeCloseTo(640);
  await areaCache.close();
  expect(await climbSeeing(null)).toBeCloseTo(640);
});

describeWithShared('ways up in Andorra', () => {
  const tiles = new Map();
  function terrainAt({ lat, lon }) {
    const pixel = (x, y) => {
      const file = `${SHARED}/andorra-2025/terrain/12/${x >> 8}/${y >> 8}.png`;
      if (!tiles.has(file)) tiles.set(file, PNG.sync.read(readFileSync(file)).data);
      const [r, g, b] = tiles.get(file).subarray(4 * ((y & 255) * 256 + (x & 255)));
      return r * 256 + g + b / 256 - 32_768;
    };
    const x = ((lon + 180) / 360) * 2 ** 20 - 0.5;
    const y = (0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI)) * 2 ** 20 - 0.5;
    const row = (dy) =>
      pixel(Math.floor(x), Math.floor(y) + dy) * (1 - (x % 1)) +
      pixel(Math.floor(x) + 1, Math.floor(y) + dy) * (x % 1);
    return row(0) * (1 - (y % 1)) + row(1) * (y % 1);
  }
  const terrain = { heightsAt: async (places) => places.map(terrainAt), mayCorrect: true };

  test('the named peaks have their ways, and the list agrees with each card', async () => {
    const { expected } = await storeRegion('andorra-2025', 'close');
    const peaks = sharedJson('andorra-2025/paths.json').elements.filter(
      ({ tags }) => tags?.natural === 'peak' && tags.name,
    );
    const answers = new Map();
    for (const peak of peaks) answers.set(peak, await readWaysUp(peak));
    const bests = peaks.map((peak) => answers.get(peak).found.ways[0]);

    expect(bests.filter(Boolean).length).toBeGreaterThanOrEqual(expected.namedPeaksWithAWayUp);
    expect((await bestWays(peaks)).map((listed) => listed && listed.lengthM)).toEqual(
      bests.map((best) => (best ? expect.closeTo(best.lengthM, -1.5) : null)),
    );
    for (const name of expected.noPathWithin100m) {
      const answer = answers.get(peaks.find(({ tags }) => tags.name === name));
      expect(wordsOf(answer)).toMatch(/^No mapped path reaches this peak/);
    }
    for (const {
      id,
      ways: [first],
    } of expected.waysUp) {
      const peak = peaks.find((each) => each.id === id);
      const offered = answers
        .get(peak)
        .found.ways.find(({ line }) => distanceM(line[0], first) < 500);
      const [profile] = await readProfiles([offered], Number(peak.tags.ele), terrain);
      const { lengthM, climb } = walkBetween(profile, 0, offered.lengthM);
      expect(Math.abs(lengthM / first.metres - 1)).toBeLessThan(0.05);
      expect(Math.abs(climb.upM / first.gainM - 1)).toBeLessThan(0.08);
      expect(gradeOfWay(offered)).toBe(first.hardest ?? 'Ungraded');
    }
    const [comapedrosa] = expected.waysUp;
    const { ways } = answers.get(peaks.find(({ id }) => id === comapedrosa.id)).found;
    expect(ways.map((each) => titleOfWay(each, 'metric'))).toEqual(
      comapedrosa.ways.map(({ from }) => `From ${from}`),
    );
  });
});
