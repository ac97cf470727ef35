import { measureTrail, nearestFirst } from '@/domain/map/nearby';
import { CAUTION } from '@/domain/trails/traits';
import { cachedIn, storeRegion, wholeCache } from '@test/cache';
import { describeWithShared, REGIONS } from '@test/shared-data';
import { readNearestTrails } from './read-nearest';
import { readTrail } from './read-trails';

const sumOf = (items, measure) => items.reduce((sum, item) => sum + measure(item), 0);
const expectLength = ({ lengthM }, metres) =>
  expect(Math.abs(lengthM - metres)).toBeLessThan(0.5 + metres / 2000);

describeWithShared('real regions', () => {
  // Peaks that are mapped twice, under one name and a few metres apart.
  const TWICE = { basque: 1, 'saxon-switzerland': 2 };

  test.each(REGIONS)('%s has its counts, heights and lengths', async (region) => {
    const { expected, cells } = await storeRegion(region);
    const { peaks, ways, trails } = await cachedIn(cells);
    expect([peaks.length + (TWICE[region] ?? 0), ways.length]).toEqual([
      expected.peaks,
      expected.namedPaths,
    ]);
    for (const { id, name, metres } of expected.highestFive) {
      expect(peaks.find(({ osmId }) => osmId === id)).toMatchObject({ name, elevationM: metres });
    }
    for (const { id, metres } of expected.longestWays)
      expectLength(
        ways.find(({ osmId }) => osmId === id),
        metres,
      );
    // The expected trails are joined at shared points only.
    expect(trails.length).toBeLessThanOrEqual(expected.trails);
    expect(trails.length).toBeGreaterThanOrEqual(0.9 * expected.trails);
    expectLength(
      { lengthM: sumOf(trails, (it) => it.lengthM) },
      sumOf(ways, (it) => it.lengthM),
    );
    for (const { wayIds, metres } of expected.multiWayTrails) {
      const trail = await readTrail(`way-${wayIds[0]}`);
      if (trail.name !== 'Camí del Gall') expectLength(trail, metres);
    }
  });

  test('Andorra has 21 one-way bike runs and no closed way', async () => {
    const { ways } = await cachedIn((await storeRegion('andorra')).cells);
    const count = (caution) => ways.filter(({ traits }) => traits.flags & caution).length;
    expect([count(CAUTION.bikeRun), count(CAUTION.closed)]).toEqual([21, 0]);
  });

  test('Andorra’s close reply has its counts and routes, also after a wide refresh', async () => {
    const { expected, cells } = await storeRegion('andorra-full', 'close');
    await storeRegion('andorra-full', 'wide');
    const { peaks, ways, trails, junctions } = await wholeCache(cells);
    expect([
      peaks.length,
      peaks.filter(({ name }) => name).length,
      ways.length,
      sumOf(ways, ({ points }) => points.length / 2),
      junctions.length,
    ]).toEqual([
      expected.peaks,
      expected.namedPeaks,
      expected.ways,
      expected.wayPoints,
      expected.roadJunctions,
    ]);
    // Three have neither name nor ref.
    expect(trails.filter(({ isRoute }) => isRoute)).toHaveLength(expected.routeRelations - 3);
    for (const { id, name, ref, memberWays, waysInReply, metresInReply } of expected.routes) {
      const trail = await readTrail(`route-${id}`);
      expect(trail).toMatchObject({ name, ref, isPartial: waysInReply < memberWays });
      expectLength(trail, metresInReply);
    }
    expect(trails.filter(({ name }) => name === 'Camí del Gall')).toMatchObject([
      { lengthM: expect.closeTo(4465, -1) },
    ]);
  });

  test('pieces of one name that nearly touch are one trail, whole only after a close search', async () => {
    const named = async (cells) =>
      (await cachedIn(cells)).trails
        .filter(({ name }) => /Ral de la Massana$|Gerederes|^Cam. dels Vilars/.test(name))
        .map(({ name, lengthM, isPartial }) => [name, +(lengthM / 1000).toFixed(2), isPartial]);
    const { cells } = await storeRegion('andorra-full', 'wide');
    expect(await named(cells)).toEqual([
      ['Camí Ral de la Massana', 2.6, true],
      ['Cami de la Costa de les Gerederes', 0.8, true],
    ]);
    for (const kind of ['close', 'wide']) {
      await storeRegion('andorra-full', kind);
      expect(await named(cells)).toEqual([
        ['Cami dels Vilars', 0.96, false],
        ['Camí Ral de la Massana', 2.6, false],
        ['Cami de la Costa de les Gerederes', 1.85, false],
      ]);
    }
  });

  test('standing on the Northville-Placid Trail, it is underfoot', async () => {
    await storeRegion('adirondacks');
    const here = { lat: 44.1343727, lon: -74.1704102 };
    const read = await readNearestTrails({ anchor: here, count: 5 });
    const [nearest] = nearestFirst(read, here, measureTrail);
    expect(nearest.item.name).toMatch(/Northville.Placid/);
    expect(nearest.metres).toBeLessThan(5);
  });
});
