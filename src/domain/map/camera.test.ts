import * as fc from 'fast-check';
import { windowsForList, windowsForMap } from './windows';
import { groundInView, isTooWideToSearch, searchBox, zoomToSearch } from './camera';
import { boxHolds, degreeSize, distanceM, headingTo } from '../geo/geo';
import { boxOf, cellAt, cellsAlong, holdsCell, holdsRange, rangeAround } from '../geo/grid';
import { readMapLink } from './link';
import { afterTileFailure, TILES_FINE } from './tile-health';

const real = (min, max) => fc.integer({ min: min * 1e4, max: max * 1e4 }).map((n) => n / 1e4);
const anyView = fc.record({
  lat: real(-90, 90),
  lon: real(-540, 540),
  zoom: real(0, 18),
  bearing: real(-360, 360),
  pitch: real(0, 60),
  width: fc.integer({ min: 200, max: 1400 }),
  height: fc.integer({ min: 200, max: 1400 }),
});
const view = { lat: 46.5, lon: 8, zoom: 11, bearing: 0, pitch: 45, width: 390, height: 784 };

describe('the search box', () => {
  test('is valid, on whole cells and within 50 × 50 km for any camera', () => {
    fc.assert(
      fc.property(anyView, (any) => {
        const { south, west, north, east } = boxOf(searchBox(any));
        expect(-90 <= south && south < north && north <= 90).toBe(true);
        expect(-180 <= west && west < east && east <= 180).toBe(true);
        for (const edge of [south, west, north, east])
          expect(String(edge)).toMatch(/^-?\d+(\.\d[02468]?)?$/);
        const widest = south < 0 && north > 0 ? 0 : Math.min(Math.abs(south), Math.abs(north));
        expect((east - west) * degreeSize(widest).east).toBeLessThanOrEqual(50_000);
        expect((north - south) * degreeSize(north).north).toBeLessThanOrEqual(50_000);
      }),
      { numRuns: 3000 },
    );
  });

  test('holds the centre of the map', () => {
    fc.assert(
      fc.property(anyView, real(-180, 180), (any, lon) =>
        boxHolds(boxOf(searchBox({ ...any, lon })), { ...any, lon }),
      ),
    );
  });

  test('reaches farther ahead than behind on a tilted map, whichever way it faces', () => {
    const north = groundInView(view);
    const east = groundInView({ ...view, bearing: 90 });
    expect((north.north - 46.5) / (46.5 - north.south)).toBeCloseTo(2, 1);
    expect((east.east - 8) / (8 - east.west)).toBeCloseTo(2, 1);
  });

  test('is clipped at the antimeridian', () => {
    expect(boxOf(searchBox({ ...view, lon: 179.99 })).east).toBe(180);
    expect(boxOf(searchBox({ ...view, lon: 180.01 })).west).toBe(-180);
  });
});

test('only zoom, never tilt, blocks a search', () => {
  expect(isTooWideToSearch({ ...view, zoom: 9.8, pitch: 60 })).toBe(false);
  expect(isTooWideToSearch({ ...view, zoom: 9.7, pitch: 0 })).toBe(true);
  expect(isTooWideToSearch({ ...view, zoom: zoomToSearch({ ...view, zoom: 3 }) })).toBe(false);
});

describe('windows on the cache', () => {
  test('always hold the ground in view and the listed box', () => {
    fc.assert(
      fc.property(anyView, anyView, (first, next) => {
        const map = windowsForMap(next, windowsForMap(first));
        const list = windowsForList(next, map);
        return (
          holdsRange(map.peaks, rangeAround(groundInView(next))) &&
          holdsRange(list.peaks, list.listed)
        );
      }),
    );
  });

  test('stay the same objects through a small pan', () => {
    const before = windowsForMap(view);
    const after = windowsForMap({ ...view, lat: 46.51, lon: 8.015 }, before);
    expect(after.peaks).toBe(before.peaks);
    expect(after.trails).toBe(before.trails);
  });

  test('keep their trails and peaks when a pan over terrain drifts just under a zoom level', () => {
    const after = (from, zoom) =>
      windowsForMap({ ...view, zoom }, windowsForMap({ ...view, zoom: from }));
    expect(
      [after(11, 10.95), after(11, 10.9), after(10, 10.95)].map(({ trails }) => trails !== null),
    ).toEqual([true, false, false]);
    expect(
      [after(10, 9.95), after(10, 9.9), after(9, 9.95), after(9, 10)].map(
        ({ peaks }) => peaks.step,
      ),
    ).toEqual([1, 2, 2, 1]);
  });

  test('have trails from zoom 11 and every peak from zoom 10', () => {
    expect(windowsForMap({ ...view, zoom: 10.99 }).trails).toBeNull();
    expect(windowsForMap(view).trails).not.toBeNull();
    expect([10, 9.99, 7].map((zoom) => windowsForMap({ ...view, zoom }).peaks.step)).toEqual([
      1, 2, 8,
    ]);
  });
});

test('cells are half open, at every edge', () => {
  for (let step = -4500; step < 4500; step += 7) {
    const lat = step / 50;
    const cells = rangeAround({ south: lat, north: (step + 1) / 50, west: 1.44, east: 1.46 });
    expect([
      cells.top - cells.bottom,
      holdsCell(cells, cellAt(lat, 1.44)),
      holdsCell(cells, cellAt(lat, 1.46)),
    ]).toEqual([1, true, false]);
  }
});

test('a long step runs through the cells between its points', () => {
  expect(cellsAlong(Float64Array.of(8.01, 46.51, 8.07, 46.51)).sort()).toEqual(
    [8.01, 8.03, 8.05, 8.07].map((lon) => cellAt(46.51, lon)),
  );
});

test('distance and heading from Mont Blanc to the Matterhorn', () => {
  const [from, to] = [
    { lat: 45.8326, lon: 6.8652 },
    { lat: 45.9764, lon: 7.6586 },
  ];
  expect(distanceM(from, to) / 1000).toBeCloseTo(63.4, 0);
  expect(headingTo(from, to)).toBeCloseTo(75, 0);
});

test('a link gives a place, or the reason why not', () => {
  expect(readMapLink({})).toBeNull();
  expect(readMapLink({ lat: '42,59', lon: ' 1.44', zoom: '99' })).toEqual({
    place: { lat: 42.59, lon: 1.44, zoom: 18 },
  });
  expect(readMapLink({ lat: '0', lon: '0' })).toEqual({ place: { lat: 0, lon: 0, zoom: 11 } });
  expect(readMapLink({ lat: '91', lon: '1' })).toEqual({
    error: 'Latitude must be between −90 and 90.',
  });
  expect(readMapLink({ lat: '42' })).toEqual({ error: expect.stringContaining('Longitude') });
});

test('a screenful of failed tiles is no signal; one tile that is retried is not', () => {
  expect([0, 10, 20, 30].reduce(afterTileFailure, TILES_FINE).failing).toBe(true);
  expect([0, 1000, 3000, 7000, 15_000].reduce(afterTileFailure, TILES_FINE).failing).toBe(false);
});
