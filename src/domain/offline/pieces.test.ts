import * as fc from 'fast-check';
import { boxAround, distanceM } from '../geo/geo';
import { boxOf, holdsRange, overlaps, rangeAround } from '../geo/grid';
import { piecesToFetch, rangeToSave } from './pieces';
import { DAY_MS } from './saved-area';

const NOW = Date.UTC(2026, 6, 1);
const cells = ({ bottom, top, left, right }) => (top - bottom) * (right - left);
const searched = (range, daysAgo, kind = 'close') => ({
  ...range,
  kind,
  hasObstacles: kind === 'close',
  searchedAt: NOW - daysAgo * DAY_MS,
});

function squareKm(range) {
  const { south, west, north, east } = boxOf(range);
  const lat = (south + north) / 2;
  const width = distanceM({ lat, lon: west }, { lat, lon: east });
  return (width * distanceM({ lat: south, lon: west }, { lat: north, lon: west })) / 1e6;
}

const anyArea = fc
  .record({
    lat: fc.integer({ min: -80, max: 80 }),
    lon: fc.integer({ min: -180, max: 180 }),
    reachM: fc.integer({ min: 100, max: 22_500 }),
    halvings: fc.nat(6),
  })
  .map(({ reachM, halvings, ...at }) => ({ range: rangeAround(boxAround(at, reachM)), halvings }));
const ALPS = { range: rangeAround(boxAround({ lat: 46.5, lon: 8 }, 22_500)), halvings: 0 };

test('the pieces cover an area exactly once, and none passes 450 km²', () => {
  fc.assert(
    fc.property(anyArea, (area) => {
      const pieces = piecesToFetch(area, [], NOW);
      expect(pieces.reduce((sum, piece) => sum + cells(piece), 0)).toBe(cells(area.range));
      expect(pieces.every((piece) => holdsRange(area.range, piece))).toBe(true);
      expect(pieces.some((a) => pieces.some((b) => a !== b && overlaps(a, b)))).toBe(false);
      // The sphere here is up to 1 % off the ellipsoid.
      expect(Math.max(...pieces.map(squareKm))).toBeLessThan(455);
    }),
    { numRuns: 60 },
  );
});

test('a download that broke off goes on with the very pieces that were left', () => {
  fc.assert(
    fc.property(anyArea, fc.nat(8), (area, done) => {
      const pieces = piecesToFetch(area, [], NOW);
      const stored = pieces.slice(0, done).map((piece) => searched(piece, 0));
      expect(piecesToFetch(area, stored, NOW)).toEqual(pieces.slice(done));
    }),
    { numRuns: 40 },
  );
});

test('the largest area takes at most six requests, and twice as many after each halving', () => {
  const counts = [0, 1, 2].map((halvings) => piecesToFetch({ ...ALPS, halvings }, [], NOW).length);
  expect(counts[0]).toBeLessThanOrEqual(6);
  expect(counts).toEqual([1, 2, 4].map((times) => times * counts[0]));
});

test.each([
  ['a close search of last week', searched(ALPS.range, 7), false, false],
  ['a wide search of today', searched(ALPS.range, 0, 'wide'), false, true],
  ['a close search of 31 days ago', searched(ALPS.range, 31), false, true],
  ['a close search of last week, in an update', searched(ALPS.range, 7), true, true],
  ['a close search of this morning, in an update', searched(ALPS.range, 0.3), true, false],
  [
    'a close search of today that asked for no gates',
    { ...searched(ALPS.range, 0), hasObstacles: false },
    true,
    true,
  ],
])('ground with %s', (_, search, isUpdate, isFetched) => {
  expect(piecesToFetch(ALPS, [search], NOW, isUpdate)).toEqual(
    isFetched ? piecesToFetch(ALPS, [], NOW) : [],
  );
});

test('a new area takes in one that it mostly covers, up to 50 km', () => {
  const rows = (south, north) => rangeAround({ south, north, west: 1.4, east: 1.6 });
  const saved = [rows(42.5, 42.7), rows(42.7, 42.9)];
  expect(rangeToSave(rows(42.52, 42.72), saved)).toEqual(rows(42.5, 42.72));
  expect(rangeToSave(rows(42.6, 43), [rows(42.5, 42.9)])).toEqual(rows(42.6, 43));
});
