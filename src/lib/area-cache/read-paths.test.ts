import { cpSync } from 'node:fs';
import { coverageOf } from '@/domain/geo/coverage';
import { cellsIn } from '@/domain/geo/grid';
import { difficultyOf } from '@/domain/trails/difficulty';
import { CAUTION, USE } from '@/domain/trails/traits';
import { cacheFile, networkIn, range, search, searchClose, storeRegion, VALLEY } from '@test/cache';
import { junction, node, place, route, valley, way } from '@test/osm';
import { describeWithShared, sharedText } from '@test/shared-data';
import { eraseAreaCache } from './erase';
import { fetchArea } from './fetch-area';
import { readDrawnPlaces } from './places';
import { readPeaks } from './read-peaks';
import { readSearchedAreas } from './searched-areas';

const LINE = [
  [46.45, 8],
  [46.5, 8],
  [46.55, 8],
];
const path = way(1, 'Hornweg', LINE);
const ford = place(10, 46.45, 8, { ford: 'yes' });
const gate = place(11, 46.55, 8, { barrier: 'gate', locked: 'yes' });
const obstacles = async () => (await networkIn(VALLEY)).obstacles;

test('obstacles are replaced by a close search, left by a wide one, and erased with their ground', async () => {
  await searchClose([path, ford, gate, place(12, 46.5, 8, { barrier: 'gate' })]);
  await search([path]);
  expect(await obstacles()).toEqual([
    { lat: 46.45, lon: 8, flags: CAUTION.ford, notes: null },
    { lat: 46.55, lon: 8, flags: CAUTION.closed | USE.carsBarred, notes: 'closed=locked gate' },
  ]);
  await eraseAreaCache({ keep: [range(46.52, 7.9, 46.6, 8.1)] });
  expect(await obstacles()).toMatchObject([{ lat: 46.55 }]);
  await searchClose([path, ford]);
  expect(await obstacles()).toMatchObject([{ lat: 46.45 }]);
});

test('a node that comes several times is one of each thing, and a junction only if it came as one', async () => {
  await searchClose([
    path,
    ford,
    junction(20, 46.5, 8),
    place(20, 46.5, 8, { mountain_pass: 'yes', barrier: 'bollard' }),
    node(21, 46.55, 8, { hazard: 'cliff', place: 'locality' }),
  ]);
  expect(await networkIn(VALLEY)).toMatchObject({
    roadJunctions: [{ lat: 46.5 }],
    places: [{ kind: 'pass' }],
    obstacles: [{ flags: CAUTION.ford }, { flags: USE.carsBarred }, { flags: CAUTION.hazard }],
  });
  expect(await readPeaks({ ...VALLEY, step: 1 })).toHaveLength(1);
});

test.each([
  [{ amenity: 'shelter' }, 'shelter'],
  [{ amenity: 'shelter', tourism: 'wilderness_hut' }, 'hut'],
  [{ amenity: 'drinking_water' }, 'water'],
  [{ natural: 'spring', drinking_water: 'yes' }, 'water'],
  [{ natural: 'spring' }, 'spring'],
  [{ natural: 'spring', amenity: 'drinking_water', drinking_water: 'no' }, 'spring'],
  [{ amenity: 'drinking_water', drinking_water: 'no' }, undefined],
  [{ amenity: 'drinking_water', access: 'private' }, undefined],
  [{ amenity: 'parking', access: 'private', barrier: 'gate' }, undefined],
  [{ place: 'locality', name: 'Boden' }, 'locality'],
  [{ place: 'locality' }, undefined],
])('a node tagged %j is a place of the kind %s', async (tags, kind) => {
  await searchClose([path, place(1, 46.5, 8, tags)]);
  const { places } = await networkIn(VALLEY);
  expect(places[0]?.kind).toBe(kind);
  const drawn = await readDrawnPlaces({ full: cellsIn(VALLEY), medium: [], coarse: [] });
  expect(drawn).toEqual(kind === 'locality' ? [] : places);
});

describe('a route’s grade', () => {
  const difficulty = async () => difficultyOf((await networkIn(VALLEY)).ways[0].traits);

  test.each([
    [{}, [{ sac_scale: 'mountain_hiking' }], 'T2'],
    [{}, [{ cai_scale: 'EE', ref: '1' }, { cai_scale: 'T' }], 'T3'],
    [{}, [{ cai_scale: 'E' }, { cai_scale: 'EEA' }], 'ferrata'],
    [{}, [{ via_ferrata_scale: '2', name: 'Steig' }], 'ferrata'],
    [{ sac_scale: 'alpine_hiking' }, [{ sac_scale: 'hiking' }], 'T4'],
    [{ sac_scale: 'hiking' }, [{ cai_scale: 'EEA' }], 'T1'],
    [{ scramble: '1' }, [{ cai_scale: 'T' }], 'climbing'],
    [{ ladder: 'yes' }, [{ cai_scale: 'T' }], 'unknown'],
    [{ highway: 'track' }, [{ cai_scale: 'EEA' }], 'T1'],
  ])(
    'makes a way tagged %j, on the routes %j, %s, also after a wide search',
    async (tags, routes, expected) => {
      const elements = [way(1, 'Hornweg', LINE, tags), ...routes.map((it, i) => route(i, [1], it))];
      await searchClose(elements);
      expect(await difficulty()).toBe(expected);
      await search(elements);
      expect(await difficulty()).toBe(expected);
    },
  );

  test('gives way to a grade that the path gains, which is not kept once it is gone', async () => {
    await searchClose([path, route(1, [1], { cai_scale: 'EE' })]);
    await search([way(1, 'Hornweg', LINE, { sac_scale: 'hiking' })]);
    expect(await difficulty()).toBe('T1');
    await search([path]);
    expect(await difficulty()).toBe('unknown');
  });
});

test.each([
  { state: 'proposed' },
  { status: 'planned' },
  { disused: 'yes' },
  { 'abandoned:route': 'hiking' },
])('a route tagged %j names and grades nothing', async (tags) => {
  await searchClose([path, route(1, [1], { name: 'Someday', cai_scale: 'T', ...tags })]);
  expect(await networkIn(VALLEY)).toMatchObject({
    routes: [],
    ways: [{ traits: { grade: null } }],
  });
});

test('close ground of format 2 can be walked, and is due until it is searched again', async () => {
  cpSync('test/fixtures/format-2/area-cache.db', cacheFile());
  const old = (await readSearchedAreas()).find(({ kind }) => kind === 'close');
  const coverage = async () => coverageOf(old, await readSearchedAreas(), old.searchedAt, 'close');
  expect((await networkIn(old)).ways).toHaveLength(4);
  const { extent, toFetch } = await coverage();
  expect([extent, old]).toMatchObject(['whole', { ...toFetch, hasObstacles: false }]);
  await search(valley(), toFetch, 'close', { acceptsLoss: true });
  expect(coverageOf(old, await readSearchedAreas(), Date.now(), 'close').toFetch).toBeNull();
});

describeWithShared('the real engine’s replies', () => {
  test.each([
    ['glacier', [0, CAUTION.glacier], []],
    ['scramble', [0, CAUTION.climbing], []],
    ['route-graded-ferrata', [0, CAUTION.ferrata | USE.gradedByRoute], []],
    ['locked-gate', [0, 0], [CAUTION.closed | USE.carsBarred]],
    ['ford-node', [0], [CAUTION.ford]],
    ['descent-only', [0, USE.forwardOnly], []],
    ['one-way-track', [0], []],
    ['informal-shortcut', [0, CAUTION.informal], []],
    ['tunnel', [0, USE.offTerrain, 0], []],
    ['customers-road', [0, USE.carsBarred, 0], []],
    ['car-park-behind-closed-road', [USE.carsBarred, 0], []],
  ])('flag the ways and nodes of %s', async (name, ofWays, ofNodes) => {
    const box = range(46.4, 7.85, 46.6, 8.15);
    const reply = sharedText(`route-cases/${name}.json`);
    await fetchArea(async () => reply, box, 'close', new AbortController().signal);
    const network = await networkIn(box);
    expect(network.ways.map(({ traits }) => traits.flags)).toEqual(ofWays);
    expect(network.obstacles.map(({ flags }) => flags)).toEqual(ofNodes);
  });

  test('bring Andorra’s fords, and every obstacle is a point of a way', async () => {
    const { cells, expected } = await storeRegion('andorra-full', 'close');
    const network = await networkIn(cells);
    const points = new Set(
      network.ways.flatMap(({ points }) => [...points].map((lon, i) => `${lon} ${points[i + 1]}`)),
    );
    expect(network.obstacles.filter(({ flags }) => flags & CAUTION.ford)).toHaveLength(213);
    expect(network.obstacles.filter(({ lat, lon }) => !points.has(`${lon} ${lat}`))).toEqual([]);
    expect(network.roadJunctions).toHaveLength(expected.roadJunctions);
  });
});
