import { readTap } from './tap';

const hit = (key, pointsAway) => ({ key, pointsAway });

test.each([
  ['a marker under the finger beats a label', { markers: [hit('a', 6)], labelKeys: ['b'] }, 'a', 0],
  ['a label beats a marker beside it', { markers: [hit('a', 14)], labelKeys: ['b'] }, 'b', 0],
  ['a label beats a dot that it covers', { dots: [hit('a', 1)], labelKeys: ['b'] }, 'b', 0],
  ['of two markers the nearer wins', { markers: [hit('a', 9), hit('b', 3)] }, 'b', 0],
  ['a dot just missed beats any path', { dots: [hit('a', 8)], markers: [hit('b', 20)] }, 'a', 0],
  ['a marker farther off yields to a path underfoot', { markers: [hit('a', 20)] }, 'a', 5],
  ['out of reach there are only paths', { markers: [hit('a', 23)] }, undefined, 14],
])('%s', (_, found, key, pathReach) => {
  expect(readTap({ markers: [], dots: [], labelKeys: [], ...found })).toEqual({ key, pathReach });
});
