import { rangeAround } from '@/domain/geo/grid';
import { peaksInBox, showCached } from '@/domain/peaks/peaks';
import { cachedIn } from '@test/cache';
import { describeWithShared, REGIONS, sharedJson, sharedText } from '@test/shared-data';
import { listSavedSummits, setFavourite } from '../journal/summits';
import { fetchArea } from './fetch-area';

async function load(region) {
  const expected = sharedJson(`${region}/expected.json`);
  const cells = rangeAround(expected.box);
  await fetchArea(
    async () => sharedText(`${region}/overpass.json`),
    cells,
    new AbortController().signal,
  );
  return { expected, ...(await cachedIn(cells)) };
}

describeWithShared('real regions', () => {
  test.each(REGIONS)('%s has its counts, heights and lengths', async (region) => {
    const { expected, peaks, trails } = await load(region);
    const ways = trails.flatMap((trail) => trail.ways);
    expect([peaks.length, ways.length, trails.length]).toEqual([
      expected.peaks,
      expected.namedPaths,
      expected.trails,
    ]);
    expect(peaks.filter(({ elevationM }) => elevationM === null)).toHaveLength(
      expected.peaksWithoutEle,
    );
    for (const { id, name, metres } of expected.highestFive) {
      expect(peaks.find(({ osmId }) => osmId === id)).toMatchObject({ name, elevationM: metres });
    }
    for (const { id, metres } of expected.longestWays) {
      expect(Math.abs(ways.find(({ osmId }) => osmId === id).lengthM / metres - 1)).toBeLessThan(
        0.0005,
      );
    }
    for (const { wayIds, metres } of expected.multiWayTrails) {
      const trail = trails.find(({ id }) => id === Math.min(...wayIds));
      expect(trail.ways.map(({ osmId }) => osmId)).toEqual(wayIds);
      expect(Math.abs(trail.lengthM / metres - 1)).toBeLessThan(0.0005);
    }
  });

  test('Andorra has 21 one-way bike runs and no closed way', async () => {
    const ways = (await load('andorra')).trails.flatMap((trail) => trail.ways);
    expect([
      ways.filter((way) => way.bikeRun).length,
      ways.filter((way) => way.closed).length,
    ]).toEqual([21, 0]);
  });

  test('Pic de la Serrera, saved in 2013, is one marker when it returns under a new id', async () => {
    const isSerrera = ({ name }) => name === 'Pic de la Serrera';
    await setFavourite(showCached((await load('andorra-2013')).peaks, []).find(isSerrera), true);
    const { expected, peaks } = await load('andorra');
    const shown = peaksInBox(expected.box, peaks, await listSavedSummits());
    expect(peaks.find(isSerrera).osmId).toBe(366540873);
    expect(shown).toHaveLength(expected.peaks);
    expect(shown.filter(isSerrera)).toMatchObject([{ osmId: '45161233', isFavourite: true }]);
  });
});
