import * as fc from 'fast-check';
import { distanceM } from '@/domain/geo/geo';
import {
  distanceToRangesM,
  LIST_REACH_M,
  measurePoint,
  measureTrail,
  nearestFirst,
  unsearchedAround,
} from '@/domain/map/nearby';
import { nextStep, startSession } from '@/domain/map/session';
import { range, searchClose, storeRegion } from '@test/cache';
import { node, place, way } from '@test/osm';
import { describeWithShared } from '@test/shared-data';
import { seededRandom } from '@tools/random';
import { readNearestPeaks, readNearestPlaces, readNearestTrails } from './read-nearest';

const SCREEN = { width: 390, height: 784, freeHeight: 300, lift: 140 };
const HERE = { lat: 46.5, lon: 8 };
const LISTS = {
  peaks: [readNearestPeaks, measurePoint],
  trails: [readNearestTrails, measureTrail],
  places: [readNearestPlaces, measurePoint],
};
const fixAt = ({ lat, lon }) => ({ type: 'fix', fix: { lat, lon, at: 0, accuracyM: 5 }, now: 0 });
const frameAfter = (events) =>
  events.reduce((session, event) => nextStep(session, event).session, startSession(SCREEN, HERE))
    .frame;

async function listed(what, { anchor, origin }, count) {
  const [read, measure] = LISTS[what];
  return nearestFirst(await read({ anchor, count }), origin, measure).slice(0, count);
}
const namesOf = (rows) => rows.map(({ item }) => item.name ?? item.kind);

test('for any position and camera, each list equals a brute-force one', async () => {
  const random = seededRandom(23);
  // Crowded in the middle and thin at the edges, so that every ring of the search is needed.
  const off = () => Math.round(7e3 * (2 * random() - 1) ** 3) / 1e4;
  const scatter = () => Array.from({ length: 300 }, () => ({ lat: 46.5 + off(), lon: 8 + off() }));
  const all = { peaks: scatter(), trails: scatter(), places: scatter() };
  await searchClose(
    [
      ...all.peaks.map(({ lat, lon }, i) => node(i + 1, lat, lon, { name: `Peak ${i}` })),
      ...all.trails.map(({ lat, lon }, i) =>
        way(i + 1, `Trail ${i}`, [
          [lat, lon],
          [lat + 0.03, lon],
        ]),
      ),
      ...all.places.map(({ lat, lon }, i) => place(i + 1000, lat, lon, { natural: 'spring' })),
    ],
    range(45.7, 7.2, 47.3, 8.8),
  );
  const real = (min, max) =>
    fc.integer({ min: Math.round(min * 1e4), max: Math.round(max * 1e4) }).map((n) => n / 1e4);
  const within = (degrees) =>
    fc.record({ lat: real(-degrees, degrees), lon: real(-degrees, degrees) });
  const plus = (from, by) => ({ lat: from.lat + by.lat, lon: from.lon + by.lon });
  const position = fc.oneof(within(0.05), within(1.2)).map((by) => plus(HERE, by));
  const angles = fc.record({ zoom: real(3, 18), bearing: real(0, 360), pitch: real(0, 75) });
  await fc.assert(
    fc.asyncProperty(
      position,
      within(0.005),
      within(0.5),
      angles,
      async (start, step, pan, angle) => {
        const user = plus(start, step);
        const camera = { ...plus(user, pan), ...angle };
        const frame = frameAfter([fixAt(start), { type: 'rested', camera }, fixAt(user)]);
        const { origin } = frame;
        if (distanceM(user, camera) < 49_000) expect(distanceM(origin, user)).toBeLessThan(11);
        for (const [what, things] of Object.entries(all)) {
          const length = what === 'trails' ? 0.03 : 0;
          const expected = things
            .map(({ lat, lon }) =>
              distanceM(origin, { lat: Math.min(lat + length, Math.max(lat, origin.lat)), lon }),
            )
            .filter((metres) => metres <= LIST_REACH_M)
            .sort((a, b) => a - b)
            .slice(0, 20);
          const rows = await listed(what, frame, 20);
          expect(rows.map(({ metres }) => metres)).toEqual(
            expected.map((it) => expect.closeTo(it, 0)),
          );
        }
      },
    ),
  );
});

test('scraps of trail and localities take no place in the lists', async () => {
  const eastward = (id, name, lat, degrees) =>
    way(id, name, [
      [lat, 8],
      [lat, 8 + degrees],
    ]);
  await searchClose([
    ...[1, 2, 3].map((id) => eastward(id, `Scrap ${id}`, 46.5 + id / 1000, 0.001)),
    eastward(9, 'Walk', 46.58, 0.02),
    place(1, 46.5, 8, { place: 'locality', name: 'Boden' }),
    place(2, 46.53, 8, { amenity: 'shelter' }),
    place(3, 46.52, 8, { natural: 'spring' }),
    place(4, 46.51, 8, { amenity: 'drinking_water' }),
  ]);
  expect(namesOf(await listed('trails', frameAfter([]), 2))).toEqual(['Walk']);
  expect(namesOf(await listed('places', frameAfter([]), 3))).toEqual([
    'water',
    'spring',
    'shelter',
  ]);
});

test('the searched area ends at the nearest place that no search has covered', () => {
  const edgeM = (...areas) => Math.round(distanceToRangesM(HERE, unsearchedAround(HERE, areas)));
  const west = range(46.4, 7.8, 46.6, 8.02);
  expect([edgeM(), edgeM(west), edgeM(west, range(46.4, 8.02, 46.6, 8.2))]).toEqual([
    0, 1531, 11_120,
  ]);
});

describeWithShared('on Andorra', () => {
  test('a hiker who has walked out of view is told of the peak next to them', async () => {
    await storeRegion('andorra-full', 'close');
    const car = { lat: 42.5795, lon: 1.479 };
    const frame = frameAfter([
      fixAt(car),
      { type: 'went', to: { ...car, zoom: 16 } },
      fixAt({ ...car, lon: 1.456 }),
    ]);
    expect(namesOf(await listed('peaks', frame, 1))).toEqual(['Cap de les Canales de Ribanelles']);
  });
});
