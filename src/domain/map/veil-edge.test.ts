import { unsearchedGround } from '../geo/coverage';
import { rangeAround } from '../geo/grid';
import { edgeOf } from './veil-edge';

const area = (south, west, north, east) => rangeAround({ south, west, north, east });
const lengthAround = (...areas) =>
  edgeOf(unsearchedGround(areas)).reduce(
    (sum, [[west, south], [east, north]]) => sum + (east - west) + (north - south),
    0,
  );

test('the edge runs around searched ground, and never across it or across the veil', () => {
  expect(lengthAround()).toBe(0);
  expect(
    edgeOf(unsearchedGround([area(46, 8, 47, 10)]))
      .map(String)
      .sort(),
  ).toEqual(['10,46,10,47', '8,46,10,46', '8,46,8,47', '8,47,10,47']);
  expect(lengthAround(area(46, 8, 47, 9), area(46, 9, 47, 10))).toBe(6);
  expect(lengthAround(area(46, 8, 48, 10), area(47, 9, 49, 11))).toBe(12);
  expect(lengthAround(area(46, 8, 47, 9), area(40, 20, 50, 21))).toBe(26);
});
