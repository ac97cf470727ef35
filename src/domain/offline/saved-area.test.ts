import { rangeAround } from '../geo/grid';
import {
  areaStateOf,
  areaNeedingAttention,
  DAY_MS,
  nameOfHighest,
  offlineCoverOf,
} from './saved-area';
import { countTilesOver, tilesOver } from './tiles';
import {
  describeDates,
  describeMissing,
  describeNeed,
  formatRoughBytes,
  formatSides,
} from './words';

const NOW = Date.UTC(2026, 6, 1);
const between = (west, east) => rangeAround({ south: 42.5, north: 42.6, west, east });
const RANGE = between(1.4, 1.6);
const pack = (daysAgo, id = 'map') => ({ id, startedAt: NOW - daysAgo * DAY_MS });
const search = (range, kind = 'close', daysAgo = 0) => ({
  ...range,
  kind,
  searchedAt: NOW - daysAgo * DAY_MS,
});
const WHOLE = { isWhole: true, bytes: 5 };

function stateOf({ range = RANGE, searches = [search(range)], held = WHOLE, ...record } = {}) {
  const area = { id: 'a', name: null, range, map: pack(1), nextMap: null, halvings: 0, ...record };
  return areaStateOf({ area, held: held ?? undefined, nextHeld: undefined }, searches, NOW);
}

test.each([
  ['every part is there', {}],
  ['its paths are due for a refresh', { searches: [search(RANGE, 'close', 400)] }],
  ['an update broke off', { nextMap: pack(0, 'next') }],
  ['the clock has fallen back by years', { map: pack(-9000) }],
])('an area is ready when %s', (_, change) => {
  expect(stateOf(change).isReady).toBe(true);
});

test.each([
  [{ searches: [] }, /^Not ready. Peaks and paths are missing.$/],
  [{ searches: [search(RANGE, 'wide')] }, /^Not ready. Peaks and paths are missing.$/],
  [{ searches: [search(between(1.4, 1.58))] }, /^Not ready. Some peaks and paths/],
  [{ map: null, held: null, searches: [] }, /paths are missing. Terrain and base map are missing/],
  [{ held: null }, /no longer on this device/],
  [{ held: { isWhole: false, bytes: 4 } }, /no longer on this device/],
  [{ map: pack(30.1) }, /^Map expired.*30 days. Peaks and paths still work/],
])('an area with %j is not ready, and says why', (change, words) => {
  expect(stateOf(change).isReady).toBe(false);
  expect(describeMissing(stateOf(change))).toMatch(words);
});

test('ground is ready only when ready areas cover all of it between them', () => {
  const [west, east] = [between(1.3, 1.5), between(1.5, 1.7)].map((range) => stateOf({ range }));
  const hollow = stateOf({ range: east.area.range, held: null });
  const oneCellShort = stateOf({ range: between(1.52, 1.7) });
  expect(offlineCoverOf(RANGE, [west, east])).toBe('whole');
  expect(offlineCoverOf(RANGE, [west, oneCellShort])).toBe('part');
  expect(offlineCoverOf(RANGE, [west, hollow])).toBe('part');
  expect(offlineCoverOf(between(1.5, 1.6), [west, hollow])).toBe('none');
});

test.each([
  ['11 days left', { map: pack(19) }, undefined, undefined],
  ['9 days left', { map: pack(21) }, 'Map expires in 8 days', 'Map expires in 8 days'],
  ['its last whole day', { map: pack(29) }, 'Map expires today', 'Map expires today'],
  ['an expired map', { map: pack(31), nextMap: pack(0) }, 'Map expired', 'Map expired'],
  ['a map of last year', { map: pack(300) }, 'Map expired', undefined],
  ['a lost map', { held: null }, 'Not ready', undefined],
])('the reminder for an area with %s, in sight and elsewhere', (_, change, ...words) => {
  const told = [RANGE, between(2, 2.1)]
    .map((inSight) => areaNeedingAttention(inSight, [stateOf(change)], NOW, []))
    .map((state) => state && describeNeed(state, NOW));
  expect(told).toEqual(words);
});

test('the map that expires next is told first, and nothing of an area that another covers', () => {
  const states = [{ held: null }, { map: pack(22) }, { id: 'b', map: pack(28) }].map(stateOf);
  expect(areaNeedingAttention(RANGE, states, NOW, [])).toBe(states[2]);
  expect(areaNeedingAttention(RANGE, states, NOW, ['b'])).toBe(states[1]);
});

test('the date shown is the last whole day', () => {
  const startedAt = new Date(2026, 5, 1, 7).getTime();
  expect(describeDates({ startedAt })).toBe('Saved 1 Jun 2026, map kept until 30 Jun 2026.');
});

test('the name is that of the highest peak that has one', () => {
  const peaks = [
    { name: 'Height unknown', elevationM: null },
    { name: 'Low', elevationM: 900 },
    { name: null, elevationM: 3000 },
    { name: 'High', elevationM: 2900 },
  ];
  expect(nameOfHighest(peaks)).toBe('High');
  expect(nameOfHighest([peaks[2]])).toBeNull();
});

test('tiles are numbered as every map numbers them, and stop at the edge of the world', () => {
  const zugspitze = rangeAround({ south: 47.421, north: 47.422, west: 10.985, east: 10.986 });
  expect(tilesOver(zugspitze, 10)).toEqual([{ z: 10, x: 543, y: 358 }]);
  const corner = rangeAround({ south: 86, north: 87, west: 179.9, east: 180 });
  expect(tilesOver(corner, 3)).toEqual([{ z: 3, x: 7, y: 0 }]);
  expect(countTilesOver([RANGE, RANGE, zugspitze], 6)).toBe(2);
});

test('sizes are told in the hiker’s units, and a guess looks like one', () => {
  expect(formatSides(RANGE, 'metric')).toBe('16 × 11 km');
  expect(formatSides(RANGE, 'imperial')).toBe('10 × 7 mi');
  expect([2e5, 4.44e6, 123.4e6].map(formatRoughBytes)).toEqual(
    ['1', '4', '120'].map((megabytes) => `about ${megabytes} MB`),
  );
});
