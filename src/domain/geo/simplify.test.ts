import * as fc from 'fast-check';
import { EQUATOR_DEGREE_M } from './geo';
import { distanceToLineM } from './nearest';
import { simplify } from './simplify';

const simplified = (pairs, tolerance) => simplify(pairs, 0, 1, tolerance).slice(2);

test('a nearly straight line keeps its ends, and a hairpin its tip', () => {
  expect(simplified([0, 0, 10, 1, 20, -1, 30, 0], 4)).toEqual([0, 0, 30, 0]);
  expect(simplified([0, 0, 100, 1, 40, 2], 4)).toEqual([0, 0, 100, 1, 40, 2]);
  expect(simplified([0, 0, 50, 50, 0, 0], 4)).toEqual([0, 0, 50, 50, 0, 0]);
});

test('no point ends up farther from the line than the tolerance', () => {
  const step = fc.tuple(fc.integer({ min: -4, max: 12 }), fc.integer({ min: -6, max: 6 }));
  // On the equator, in units of a metre.
  const inDegrees = (metres) => metres / EQUATOR_DEGREE_M;
  fc.assert(
    fc.property(fc.array(step, { minLength: 1, maxLength: 80, size: 'max' }), (steps) => {
      const points = [[0, 0]];
      for (const [x, y] of steps) points.push([points.at(-1)[0] + x, points.at(-1)[1] + y]);
      const line = Float64Array.from(simplified(points.flat(), 6), inDegrees);
      return points.every(
        ([x, y]) => distanceToLineM({ lon: inDegrees(x), lat: inDegrees(y) }, line) <= 6,
      );
    }),
  );
});
