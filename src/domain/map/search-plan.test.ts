import * as fc from 'fast-check';
import { areaKm2 } from '../geo/coverage';
import { boxAround } from '../geo/geo';
import { holdsRange, rangeAround } from '../geo/grid';
import { rangeInSight } from './ground-words';
import { planSearch } from './search-plan';
import { startSession } from './session';

const real = (min, max) => fc.integer({ min: min * 1e4, max: max * 1e4 }).map((n) => n / 1e4);
const { view: opening } = startSession({ width: 390, height: 784 }, { lat: 42.58, lon: 1.479 });

test.each([
  ['turned by 20°', { bearing: 20 }, 'close'],
  ['tilted at zoom 11', { zoom: 11, pitch: 60 }, 'close'],
  ['at zoom 10.2', { zoom: 10.2, pitch: 0 }, 'wide'],
])('the opening view, %s, keeps the search of its zoom', (_, change, kind) => {
  expect(planSearch({ ...opening, ...change }).kind).toBe(kind);
});

test('any press brings a day’s walk, and its kind does not depend on turn or tilt', () => {
  const camera = fc.record({
    lat: real(-80, 80),
    lon: real(-180, 180),
    zoom: real(9.5, 18),
    bearing: real(0, 360),
    pitch: real(0, 75),
  });
  fc.assert(
    fc.property(camera, (any) => {
      const { box, kind } = planSearch({ ...opening, ...any });
      expect(kind).toBe(planSearch({ ...opening, ...any, bearing: 0, pitch: 0 }).kind);
      expect(holdsRange(box, rangeAround(boxAround(any, 6000)))).toBe(true);
      // Otherwise the sheet would go on asking for a search that fetches nothing.
      expect(holdsRange(box, rangeInSight({ ...opening, ...any }))).toBe(true);
      expect(areaKm2(box)).toBeLessThanOrEqual(kind === 'close' ? 450 : 2500);
    }),
    { numRuns: 1000 },
  );
});
