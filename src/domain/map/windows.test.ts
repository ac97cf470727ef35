import * as fc from 'fast-check';
import { cellAt, holdsRange, rangeAround } from '../geo/grid';
import { groundInView, isTooWideToSearch, searchBox } from './camera';
import { windowsForMap } from './windows';

const real = (min, max) => fc.integer({ min: min * 1e4, max: max * 1e4 }).map((n) => n / 1e4);
const anyView = fc.record({
  lat: real(-85, 85),
  lon: real(-540, 540),
  zoom: real(0, 18),
  bearing: real(-360, 360),
  pitch: real(0, 80),
  width: fc.integer({ min: 200, max: 1400 }),
  height: fc.integer({ min: 200, max: 1400 }),
});
const view = { lat: 46.5, lon: 8, zoom: 11, bearing: 0, pitch: 45, width: 390, height: 784 };
const cellsOf = ({ full, medium, coarse }) => [...full, ...medium, ...coarse];
const after = (first, next) =>
  windowsForMap({ ...view, ...next }, windowsForMap({ ...view, ...first }));

test('the peaks’ window holds the view, and every peak that could be searched for', () => {
  fc.assert(
    fc.property(anyView, real(-1, 1), (next, zoomed) => {
      const { peaks } = after({ ...next, zoom: next.zoom + zoomed }, next);
      const every = peaks.step === 1 ? peaks : peaks.near;
      expect(holdsRange(peaks, rangeAround(groundInView(next)))).toBe(true);
      expect(isTooWideToSearch(next) || holdsRange(every, searchBox(next))).toBe(true);
    }),
  );
});

test('the paths’ window holds the ground under each corner of the opening view, at any bearing', () => {
  fc.assert(
    fc.property(
      real(11, 18),
      real(0, 360),
      real(0, 45),
      real(-0.01, 0.01),
      (zoom, bearing, pitch, pan) => {
        const next = { ...view, lat: view.lat + pan, zoom, bearing, pitch };
        const cells = cellsOf(after({ zoom, bearing }, next).paths);
        const { south, north, west, east } = groundInView(next);
        const rows = cells.map((cell) => Math.floor(cell / 18000));
        const columns = cells.map((cell) => cell % 18000);
        const reached = {
          bottom: Math.min(...rows),
          top: Math.max(...rows) + 1,
          left: Math.min(...columns),
          right: Math.max(...columns) + 1,
        };
        expect(holdsRange(reached, rangeAround({ south, north, west, east }))).toBe(true);
      },
    ),
  );
});

test('the paths’ window is bounded toward the horizon, with less detail farther off', () => {
  fc.assert(
    fc.property(real(10.6, 18), real(0, 360), real(0, 80), (zoom, bearing, pitch) => {
      const { paths } = windowsForMap({ ...view, zoom, bearing, pitch });
      return cellsOf(paths).length < 600 && paths.full.length <= 20;
    }),
  );
  const { paths } = windowsForMap({ ...view, zoom: 14, pitch: 75 });
  const detailAt = (lat) =>
    ['full', 'medium', 'coarse'].find((it) => paths[it].includes(cellAt(lat, 8)));
  expect([46.4, 46.5, 46.55, 46.7, 47].map(detailAt)).toEqual([
    undefined,
    'full',
    'medium',
    'coarse',
    undefined,
  ]);
});

test('windows stay the same objects through a small pan, but not into a finer zoom', () => {
  const before = windowsForMap(view);
  const panned = windowsForMap({ ...view, lat: 46.51, lon: 8.015 }, before);
  expect([panned.peaks === before.peaks, panned.paths === before.paths]).toEqual([true, true]);
  expect(after({ zoom: 13.4, pitch: 0 }, { zoom: 14, pitch: 0 }).paths.full).toContain(
    cellAt(46.5, 8),
  );
});

test('paths are drawn from zoom 11, and stay when it drifts under that, also on a fresh start', () => {
  expect(
    [11, 10.96, 10.7, 10.5].map((zoom) => windowsForMap({ ...view, zoom }).paths !== null),
  ).toEqual([true, true, true, false]);
});

test('far out, peaks thin with each zoom level, but not for a drift', () => {
  expect([9, 8.95, 7].map((zoom) => windowsForMap({ ...view, zoom }).peaks.step)).toEqual([
    2, 4, 8,
  ]);
  expect([8.95, 8.9].map((zoom) => after({ zoom: 9 }, { zoom }).peaks.step)).toEqual([2, 4]);
});
