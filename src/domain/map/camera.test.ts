import * as fc from 'fast-check';
import { groundInView, isTooWideToSearch, metresPerPoint, searchBox } from './camera';
import { boxHolds, degreeSize } from '../geo/geo';
import { boxOf } from '../geo/grid';

const real = (min, max) => fc.integer({ min: min * 1e4, max: max * 1e4 }).map((n) => n / 1e4);
const anyView = fc.record({
  lat: real(-90, 90),
  lon: real(-540, 540),
  zoom: real(0, 18),
  bearing: real(-360, 360),
  pitch: real(0, 75),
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

test('only zoom, never tilt, blocks a search or widens its box', () => {
  expect(isTooWideToSearch({ ...view, zoom: 9.8, pitch: 75 })).toBe(false);
  expect(isTooWideToSearch({ ...view, zoom: 9.7, pitch: 0 })).toBe(true);
  expect(searchBox({ ...view, zoom: 12, pitch: 75 })).toEqual(searchBox({ ...view, zoom: 12 }));
});

test('the ground in view ends before the horizon', () => {
  const kmAhead = (reachM) =>
    (groundInView({ ...view, zoom: 14, pitch: 75 }, reachM).north - 46.5) * 111.2;
  expect([Math.round(kmAhead(0)), Math.round(kmAhead(30_000))]).toEqual([8, 30]);
});

test('a point covers more ground toward the top of a tilted view', () => {
  expect(metresPerPoint(view, 392)).toBeCloseTo(26.3, 1);
  expect(metresPerPoint(view, 0) / metresPerPoint(view, 784)).toBeCloseTo(2, 1);
});
