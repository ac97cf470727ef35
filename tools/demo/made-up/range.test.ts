import { groupBy } from '@/domain/group-by';
import { CAUTION } from '@/domain/trails/traits';
import { decodeReply } from '@/lib/overpass/decode';
import { createStandIn } from '../stand-in';
import { makeUpRange } from './range';

const { heightAt, elements, base } = makeUpRange();
const tagged = (key) => elements.filter(({ tags }) => tags?.[key]);
const ways = tagged('highway');
const peaks = tagged('natural').filter(({ tags }) => tags.ele);
const spot = ({ lat, lon }) => `${lat},${lon}`;

/** The points that these ways lead to from these starts. */
function reached(starts, along) {
  const ends = along.flatMap(({ geometry }) => [
    [geometry[0], geometry.at(-1)].map(spot),
    [geometry.at(-1), geometry[0]].map(spot),
  ]);
  const onward = groupBy(ends, ([from]) => from);
  const seen = new Set(starts.map(spot));
  for (const from of seen) onward.get(from)?.forEach(([, to]) => seen.add(to));
  return seen;
}

test('every peak sits on a summit of its own height', () => {
  expect(peaks.length).toBeGreaterThan(50);
  for (const { lat, lon, tags } of peaks) {
    const top = heightAt({ lat, lon });
    expect(Math.abs(top - Number(tags.ele))).toBeLessThan(0.6);
    for (const step of [-0.0005, 0.0005]) {
      expect(heightAt({ lat: lat + step, lon })).toBeLessThan(top);
      expect(heightAt({ lat, lon: lon + step })).toBeLessThan(top);
    }
  }
});

test('paths of several grades lead from the roads to every hut and to the highest peaks', () => {
  const junctions = elements.filter(({ tags }) => !tags);
  const onRoads = base
    .filter(({ properties }) => properties.class === 'secondary')
    .flatMap(({ geometry }) => geometry.coordinates.map(([lon, lat]) => spot({ lat, lon })));
  expect(onRoads).toEqual(expect.arrayContaining(tagged('amenity').slice(0, 3).map(spot)));
  const goals = [...tagged('tourism'), ...peaks.slice(0, 12)];
  expect([...reached(junctions, ways)]).toEqual(expect.arrayContaining(goals.map(spot)));
  expect(new Set(ways.map(({ tags }) => tags.sac_scale)).size).toBe(5);
  expect(ways.filter(({ tags }) => !tags.name).length).toBeGreaterThan(ways.length / 2);
});

test('a close search finds shelters, water, fords and one locked gate', async () => {
  const earth = { south: -90, west: -180, north: 90, east: 180 };
  const { places, obstacles } = await decodeReply(
    await createStandIn(elements).answer(earth, 'close'),
  );
  expect(places.map(({ kind }) => kind)).toEqual(
    expect.arrayContaining(['shelter', 'spring', 'water', 'locality']),
  );
  expect(obstacles.filter(({ flags }) => flags === CAUTION.ford).length).toBeGreaterThan(2);
  expect(obstacles.filter(({ flags }) => flags & CAUTION.closed)).toHaveLength(1);
});

test('the marked route is in one piece', () => {
  const [{ members }] = tagged('route');
  const along = ways.filter(({ id }) => members.some(({ ref }) => ref === id));
  expect(along.length).toBeGreaterThan(10);
  expect([...reached([along[0].geometry[0]], along)]).toEqual(
    expect.arrayContaining(along.map(({ geometry }) => spot(geometry[0]))),
  );
});
