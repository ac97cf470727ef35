import { distanceM } from '@/domain/geo/geo';
import { CAUTION } from '@/domain/trails/traits';
import { cachedIn, range, search, wayUpM } from '@test/cache';
import { junction, node, place, route, way } from '@test/osm';
import { seededRandom } from '@tools/random';

const GROUND = range(46.48, 7.98, 46.54, 8.04);
// A road junction that crosses an edge, a dip of 1 cm over one, and paths that cross beside one.
const RARE_CASES = [106, 182, 165, 156, 198];
const SEEDS = Array.from({ length: 20 }, (_, i) => i + 1).concat(RARE_CASES);

/** A tree of paths from one start to three peaks, so that any break costs a peak its way. */
function createMap(random) {
  const below = (count) => Math.floor(random() * count);
  const pick = (items) => items[below(items.length)];
  const round = (degrees) => Math.round(degrees * 1e7) / 1e7;
  // Many points lie on a cell's edge or within metres of it.
  const degrees = (from) =>
    round(
      random() < 0.7
        ? from + 0.002 + 0.056 * random()
        : from + pick([0.02, 0.04]) + pick([0, 2e-7, 1e-4]) * (random() - 0.5),
    );
  const point = () => ({ lat: degrees(46.48), lon: degrees(7.98) });
  /** Winds from a point through three more, in steps of some 200 m. */
  function pathFrom(first) {
    const points = [first];
    for (const to of [point(), point(), point()]) {
      const from = points.at(-1);
      const count = Math.ceil(distanceM(from, to) / 200);
      const at = (i, axis) =>
        round(from[axis] + ((to[axis] - from[axis]) * i) / count + 8e-4 * (random() - 0.5));
      for (let i = 1; i < count; i++) points.push({ lat: at(i, 'lat'), lon: at(i, 'lon') });
      points.push(to);
    }
    return points;
  }
  const anyName = () => pick(['A', 'B', null]);

  let lastId = 0;
  const start = point();
  const roadside = { lat: round(start.lat + 0.0015), lon: start.lon };
  const isCarPark = random() < 0.5;
  const ways = [];
  const peaks = [];
  for (let i = 0; i < 3; i++) {
    const fork = i === 0 ? start : pick(pick(ways).points.slice(1));
    const points = pathFrom(fork);
    ways.push({ id: ++lastId, name: anyName(), points });
    peaks.push(points.at(-1));
  }
  const spur = { id: ++lastId, name: 'Spur', points: pathFrom(pick(pick(ways).points)) };

  const edits = {
    split(one) {
      if (one.points.length < 3) return;
      const at = 1 + below(one.points.length - 2);
      ways.push({ id: ++lastId, name: pick([one.name, null]), points: one.points.slice(at) });
      one.points = one.points.slice(0, at + 1);
    },
    merge(one) {
      const next = ways.find((other) => other !== one && other.points[0] === one.points.at(-1));
      if (next) one.points.push(...ways.splice(ways.indexOf(next), 1)[0].points.slice(1));
    },
    move(one) {
      const far = pick([2e-7, 1e-4]);
      for (const moved of pick([one.points, [pick(one.points)]])) {
        moved.lat = round(moved.lat + far * (random() - 0.5));
        moved.lon = round(moved.lon + far * (random() - 0.5));
      }
    },
    renumber: (one) => (pick([one, spur]).id = ++lastId),
    reverse: (one) => one.points.reverse(),
    close: () => (spur.tags = { access: 'no' }),
  };

  const lengthOf = ({ points }) =>
    points.reduce((sum, at, i) => sum + distanceM(points[i - 1] ?? at, at), 0);
  return {
    peaks,
    spur,
    edit: () => pick(Object.values(edits))(pick(ways)),
    lengthM: () => [...ways, spur].reduce((sum, one) => sum + lengthOf(one), 0),
    closedM: () => (spur.tags ? lengthOf(spur) : 0),
    elements: () => [
      ...peaks.map(({ lat, lon }, i) => node(i + 1, lat, lon, { name: `Peak ${i}` })),
      ...[...ways, spur].map(({ id, name, points, tags }) =>
        way(
          id,
          name,
          points.map(({ lat, lon }) => [lat, lon]),
          tags,
        ),
      ),
      route(
        1,
        ways.map(({ id }) => id),
        { name: 'Round' },
      ),
      // A car park is a start only near a road.
      junction(8, roadside.lat, roadside.lon),
      isCarPark
        ? place(9, start.lat, start.lon, { amenity: 'parking' })
        : junction(9, start.lat, start.lon),
    ],
    anyBox() {
      const [bottom, left] = [GROUND.bottom + below(3), GROUND.left + below(3)];
      return {
        bottom,
        left,
        top: bottom + 1 + below(GROUND.top - bottom),
        right: left + 1 + below(GROUND.right - left),
      };
    },
    anyKind: () => pick(['close', 'wide']),
  };
}

const sumOf = (ways) => ways.reduce((sum, { lengthM }) => sum + lengthM, 0);

test.each(SEEDS)(
  'map %d, edited between searches, loses no way up and counts no length twice',
  async (seed) => {
    const map = createMap(seededRandom(seed));
    await search(map.elements(), GROUND, 'close');
    // A peak right beside the start has no walk.
    const reached = [];
    for (const peak of map.peaks) if (await wayUpM(peak)) reached.push(peak);
    expect(reached.length).toBeGreaterThan(1);
    for (let round = 0; round < 5; round++) {
      for (let i = 0; i < 3; i++) map.edit();
      const [box, kind] = round < 4 ? [map.anyBox(), map.anyKind()] : [GROUND, 'wide'];
      await search(map.elements(), box, kind, { acceptsLoss: true });
      const { ways } = await cachedIn(GROUND);
      for (const peak of reached)
        expect([round, await wayUpM(peak)]).toEqual([round, expect.any(Number)]);
      expect(Math.abs(sumOf(ways) / map.lengthM() - 1)).toBeLessThan(0.02);
    }
    const closed = (await cachedIn(GROUND)).ways.filter(
      ({ traits }) => traits.flags & CAUTION.closed,
    );
    expect(sumOf(closed)).toBeGreaterThanOrEqual(0.98 * map.closedM());
  },
);
