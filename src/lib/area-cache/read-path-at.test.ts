import { stretchLines } from '@/domain/trails/stretch';
import { searchClose } from '@test/cache';
import { junction, route, way } from '@test/osm';
import { readPathAt } from './read-path-at';

const north = (id, name, lats, tags) =>
  way(
    id,
    name,
    lats.map((lat) => [lat, 8.01]),
    tags,
  );
const tap = (lat) => readPathAt({ lat, lon: 8.0101 }, 20);
const endsOf = ({ stretch: { points } }) => [points[1], points.at(-1)].sort();

test('a path runs from junction to junction, through ways that only continue it', async () => {
  await searchClose([
    north(1, null, [46.41, 46.42, 46.43, 46.44]),
    north(2, null, [46.49, 46.47, 46.44]),
    north(3, null, [46.49, 46.5, 46.51, 46.52]),
    north(4, null, [46.52, 46.53], { sac_scale: 'hiking' }),
    way(5, null, [
      [46.42, 8],
      [46.42, 8.01],
    ]),
    way(6, null, [
      [46.45, 8],
      [46.45, 8.02],
    ]),
    junction(9, 46.5, 8.01),
  ]);
  expect((await Promise.all([46.415, 46.425, 46.505, 46.525].map(tap))).map(endsOf)).toEqual([
    [46.41, 46.42],
    [46.42, 46.5],
    [46.5, 46.52],
    [46.52, 46.53],
  ]);
  const { stretch, trails } = await tap(46.48);
  expect([stretch.lengthM, stretch.traits.kind, trails]).toEqual([
    expect.closeTo(8893, -1),
    'path',
    [],
  ]);
  expect(stretch.key).toBe((await tap(46.425)).stretch.key);
  expect(stretchLines(stretch).features).toMatchObject([
    { properties: { line: 'unknown', wayClass: 'path' } },
  ]);
  expect(await readPathAt({ lat: 46.48, lon: 8.011 }, 20)).toBeNull();
});

test('a ring of two ways is one stretch', async () => {
  await searchClose([
    north(1, null, [46.5, 46.51]),
    way(2, null, [
      [46.5, 8.01],
      [46.505, 8.02],
      [46.51, 8.01],
    ]),
  ]);
  expect((await tap(46.505)).stretch.lengthM).toBeCloseTo(3007, -1);
});

test('a way that several trails share offers each, routes first', async () => {
  await searchClose([
    north(1, 'Hornweg', [46.5, 46.51]),
    north(2, null, [46.51, 46.515]),
    route(7, [1], { name: 'High route' }),
    route(8, [1, 2], { ref: 'GR 8' }),
  ]);
  const namesAt = async (lat) => (await tap(lat)).trails.map(({ name }) => name);
  expect(await namesAt(46.505)).toEqual(['High route', 'GR 8', 'Hornweg']);
  expect(await namesAt(46.512)).toEqual(['GR 8']);
});
