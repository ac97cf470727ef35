import { coverageOf } from '@/domain/geo/coverage';
import { distanceM, placesOf } from '@/domain/geo/geo';
import { cutAtCells, holdsCell } from '@/domain/geo/grid';
import { CAUTION, USE } from '@/domain/trails/traits';
import { cachedIn, range, search, searchClose, wayUpM, wholeCache } from '@test/cache';
import { junction, node, place, route, way } from '@test/osm';
import { describeWithShared, sharedJson } from '@test/shared-data';
import { createStandIn } from '@tools/demo/stand-in';
import { eraseAreaCache } from './erase';
import { fetchArea } from './fetch-area';
import { readPathAt } from './read-path-at';
import { readTrail } from './read-trails';
import { readSearchedAreas } from './searched-areas';

const WEST = range(46.4, 7.9, 46.6, 8);
const EAST = range(46.4, 8, 46.6, 8.1);
const BOTH = range(46.4, 7.9, 46.6, 8.1);
const PEAK = node(1, 46.5, 7.95, { name: 'Horn' });
const CLOSED = { access: 'no' };
const M_PER_DEGREE = 76_760;

/** A way along latitude 46.5, but for points given as [lat, lon]. */
const path = (id, name, points, tags) =>
  way(
    id,
    name,
    points.map((point) => (Array.isArray(point) ? point : [46.5, point])),
    tags,
  );
const road = (lon, lat = 46.5) => junction(9, lat, lon);
const about = (degrees) => expect.closeTo(degrees * M_PER_DEGREE, -2);
const dueIn = async (cells, kind = 'close') =>
  coverageOf(cells, await readSearchedAreas(), Date.now(), kind).toFetch;
const trails = async () => (await cachedIn()).trails.map(({ name, lengthM }) => [name, lengthM]);

describe('a search next door', () => {
  test('leaves a way that was split, the far half keeping its id', async () => {
    await searchClose([PEAK, road(7.97), path(1, null, [7.95, 7.97, 7.99, 8.03])], WEST);
    await searchClose([path(2, null, [7.95, 7.97, 7.99]), path(1, null, [7.99, 8.03])], EAST);
    expect([await wayUpM(PEAK), await dueIn(BOTH)]).toEqual([about(0.02), null]);
  });

  test('leaves a fork and a road junction that moved 1 cm', async () => {
    const mapped = (lat) => [
      PEAK,
      path(1, null, [7.95, [lat, 7.97]]),
      path(2, null, [[lat, 7.97], [lat, 7.99], 8.03]),
      road(7.99, lat),
    ];
    await searchClose(mapped(46.5), WEST);
    await searchClose(mapped(46.5000001), EAST);
    expect([await wayUpM(PEAK), await dueIn(BOTH)]).toEqual([about(0.04), null]);
  });

  test('joins ways that met on the very edge', async () => {
    const mapped = (lat) => [
      PEAK,
      path(1, null, [7.95, [lat, 8]]),
      path(2, null, [[lat, 8], 8.03]),
      road(8.03),
    ];
    await searchClose(mapped(46.5), BOTH);
    await searchClose(mapped(46.50001), EAST);
    expect(await wayUpM(PEAK)).toEqual(about(0.08));
  });

  test.each([
    ['out of the box', 8.0001, 7.9999],
    ['into the box', 7.9999, 8.001],
  ])('leaves a start whose car park moved %s, also after clearing', async (_, from, to) => {
    const mapped = (lon) => [
      PEAK,
      node(2, 46.5, 8.05),
      path(1, null, [7.95, 7.9998]),
      road(7.99, 46.505),
      place(5, 46.5, lon, { amenity: 'parking' }),
    ];
    await searchClose(mapped(from), BOTH);
    await searchClose(mapped(to), EAST);
    await eraseAreaCache({ keep: [WEST] });
    expect(await wayUpM(PEAK)).toEqual(about(0.05));
    await searchClose(mapped(to), BOTH);
    expect((await wholeCache()).places).toMatchObject([{ key: 'place-n5', lon: to }]);
  });

  test('keeps a peak, a gate and a road junction that moved out of it, until their own search', async () => {
    const mapped = (lon) => [
      PEAK,
      node(2, 46.55, lon),
      node(3, 46.5, 8.05),
      path(1, null, [7.95, lon]),
      road(lon),
      place(7, 46.5, lon, { ford: 'yes' }),
    ];
    await searchClose(mapped(8.0001), BOTH);
    await search(mapped(7.9999), EAST, 'close', { acceptsLoss: true });
    expect(await wayUpM(PEAK)).toEqual(about(0.05));
    const at = (lon) => ({ peaks: [{}, { lon }, {}], junctions: [{ lon }], obstacles: [{ lon }] });
    expect(await wholeCache()).toMatchObject(at(8.0001));
    await searchClose(mapped(7.9999), await dueIn(BOTH));
    expect(await wholeCache()).toMatchObject(at(7.9999));
  });

  test('counts a merged way once', async () => {
    await searchClose([path(1, 'Weg', [7.95, 7.99]), path(2, 'Weg', [7.99, 8.03])], WEST);
    await searchClose([path(2, 'Weg', [7.95, 7.99, 8.03])], EAST);
    expect(await trails()).toEqual([['Weg', about(0.08)]]);
  });

  test('counts a way once that was split between the two, where nobody has searched', async () => {
    await searchClose([path(1, 'Weg', [7.95, 8.03, 8.07])], WEST);
    await searchClose(
      [path(1, 'Weg', [7.95, 8.03]), path(2, 'Weg', [8.03, 8.07])],
      range(46.4, 8.06, 46.6, 8.1),
    );
    expect(await trails()).toEqual([['Weg', about(0.12)]]);
  });

  test('takes a route that was made anew for the same one', async () => {
    const ways = [path(1, null, [7.91, 7.95]), path(2, null, [7.95, 8.03])];
    await searchClose([...ways, route(1, [1, 2], { name: 'Round' })], WEST);
    await searchClose([...ways, route(2, [1, 2], { name: 'Round' })], EAST);
    expect(await trails()).toEqual([['Round', about(0.12)]]);
  });

  test('does not take the parts of one way for the missing ways of its route', async () => {
    const mapped = (tags) => [
      path(1, null, [7.95, 8.03], tags),
      route(1, [1, 2], { name: 'Round' }),
    ];
    await searchClose(mapped({}), WEST);
    await searchClose(mapped({ sac_scale: 'hiking' }), EAST);
    expect(await cachedIn()).toMatchObject({ ways: [{}, {}], trails: [{ isPartial: true }] });
  });

  test('renames only its own part of a way, and calls the other due', async () => {
    await search([path(1, 'Old', [7.95, 8.03])], BOTH);
    await search([path(1, 'New', [7.95, 8.03])], EAST);
    for (const [lon, name] of [
      [7.96, 'Old'],
      [8.02, 'New'],
    ]) {
      const tapped = await readPathAt({ lat: 46.5, lon }, 10);
      expect([tapped.trails, await readTrail(tapped.trails[0].key)]).toMatchObject([
        [{ name }],
        { name },
      ]);
    }
    expect(await dueIn(BOTH, 'wide')).toEqual(range(46.48, 7.94, 46.52, 8));
  });

  test.each([
    ['on the same line', 8.01],
    ['on an earlier line', [46.505, 8.01]],
  ])('with older data does not reopen a closed path %s', async (_, bend) => {
    async function searchDated(dataAt, cells, ...ways) {
      const standIn = Object.assign(createStandIn([PEAK, road(8.03), ...ways]), { dataAt });
      await fetchArea(standIn.answer, cells, 'close', new AbortController().signal);
    }
    await searchDated('2025-06-01', WEST, path(1, null, [7.95, 8.01, 8.03], CLOSED));
    await searchDated('2024-04-27', EAST, path(1, null, [7.95, bend, 8.03]));
    expect(await wayUpM(PEAK)).toBeNull();
    expect((await cachedIn(range(46.4, 7.9, 46.6, 7.98))).ways).toMatchObject([
      { traits: { flags: CAUTION.closed | USE.carsBarred } },
    ]);
  });

  test.each([
    ['10 m', 46.5101],
    ['300 m', 46.5127],
  ])(
    'joins a path that now crosses %s away, and the due search leaves no trace of that',
    async (_, lat) => {
      const mapped = (at) => [
        PEAK,
        road(8.03),
        path(1, 'Weg', [7.95, [46.51, 7.99], [at, 8.001], 8.03]),
      ];
      const length = async () => (await trails()).reduce((sum, [, metres]) => sum + metres, 0);
      await searchClose(mapped(lat), BOTH);
      const trueM = await length();
      await searchClose(mapped(46.51), BOTH);
      for (let times = 0; times < 2; times++) {
        await searchClose(mapped(lat), EAST);
        expect([await wayUpM(PEAK), await length()]).toEqual([
          expect.closeTo(trueM, -2.3),
          expect.closeTo(trueM, -2.3),
        ]);
        expect(await dueIn(BOTH)).toEqual(range(46.48, 7.94, 46.52, 8));
      }
      await searchClose(mapped(lat), await dueIn(BOTH));
      expect([await trails(), await dueIn(BOTH)]).toEqual([
        [['Weg', expect.closeTo(trueM, 0)]],
        null,
      ]);
    },
  );
});

describe('a wide search over close ground', () => {
  const saved = [PEAK, road(7.99), path(1, 'Weg', [7.95, 7.96, 7.97, 7.99])];
  beforeEach(() => searchClose(saved, WEST));

  test('keeps the half of a split way that has no name', async () => {
    await search([PEAK, path(2, null, [7.95, 7.96, 7.97]), path(1, 'Weg', [7.97, 7.99])], BOTH);
    expect([await wayUpM(PEAK), await trails()]).toEqual([about(0.04), [['Weg', about(0.02)]]]);
    expect([await dueIn(WEST), await dueIn(BOTH, 'wide')]).toEqual([expect.anything(), null]);
  });

  test.each([
    ['on its line', [7.95, 7.96, 7.97, 7.99]],
    [
      '5 m off, with other points',
      [
        [46.50005, 7.95],
        [46.50005, 7.98],
        [46.50005, 7.99],
      ],
    ],
    ['far off between its ends', [7.95, [46.505, 7.97], 7.99]],
  ])('closes a path that was redrawn %s under a new id', async (_, points) => {
    await search([PEAK, path(2, 'Weg', points, CLOSED)], BOTH);
    expect([await wayUpM(PEAK), await trails()]).toEqual([null, [['Weg', about(0.04)]]]);
  });

  test('adds a new path beside an old one, and does not mix them up', async () => {
    await search([...saved, path(2, 'Steig', [7.95, [46.5001, 7.97], 7.99], CLOSED)], BOTH);
    expect([await wayUpM(PEAK), await trails()]).toEqual([
      about(0.04),
      [
        ['Weg', about(0.04)],
        ['Steig', about(0.04)],
      ],
    ]);
  });
});

describeWithShared('Andorra in 2021 and 2025', () => {
  async function metresByWay(cells) {
    const metres = {};
    for (const { osmId, points } of (await cachedIn(cells)).ways) {
      for (const piece of cutAtCells(points).filter(({ cell }) => holdsCell(cells, cell))) {
        const length = placesOf(piece.points).reduce(
          (sum, at, i, all) => sum + distanceM(all[i - 1] ?? at, at),
          0,
        );
        metres[osmId] = (metres[osmId] ?? 0) + length;
      }
    }
    return metres;
  }

  test.each([42.5, 42.52, 42.54, 42.56, 42.58, 42.6])(
    'no way north of %d° gets shorter by a search to its south',
    async (edge) => {
      const north = range(edge, 1.46, 42.66, 1.7);
      await search(sharedJson('andorra/overpass.json').elements, north);
      const before = await metresByWay(north);
      await search(
        sharedJson('andorra-full/overpass.json').elements,
        range(42.42, 1.46, edge, 1.7),
      );
      const after = await metresByWay(north);
      expect(Object.keys(before).length).toBeGreaterThan(5);
      expect(Object.keys(before).filter((id) => (after[id] ?? 0) < before[id] - 0.1)).toEqual([]);
    },
  );
});
