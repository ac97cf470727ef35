import * as fc from 'fast-check';
import { coverageOf, unsearchedGround } from './coverage';
import { COLUMNS, overlaps, ROWS } from './grid';

const DAY = 86_400_000;
const NOW = 1000 * DAY;
const cells = (bottom, left, top, right) => ({ bottom, left, top, right });
const searched = (daysAgo, ...edges) => ({ ...cells(...edges), searchedAt: NOW - daysAgo * DAY });
const box = cells(10, 10, 20, 20);

test.each([
  ['nothing', [], 'none', null, box],
  ['a neighbour that only touches', [searched(1, 10, 20, 20, 30)], 'none', null, box],
  ['all of it, 30 days ago', [searched(30, 0, 0, 30, 30)], 'whole', 30, null],
  ['all of it, 31 days ago', [searched(31, 0, 0, 30, 30)], 'whole', 31, box],
  ['two halves', [searched(2, 10, 10, 15, 20), searched(5, 15, 10, 20, 20)], 'whole', 5, null],
  ['the west', [searched(1, 0, 0, 30, 16)], 'part', 1, cells(10, 16, 20, 20)],
  [
    'all long ago and the south lately',
    [searched(90, 0, 0, 30, 30), searched(1, 0, 0, 17, 30)],
    'whole',
    90,
    cells(17, 10, 20, 20),
  ],
  ['all of it under a clock set years ahead', [searched(-900, 0, 0, 30, 30)], 'whole', -900, box],
])('after searching %s', (_, areas, extent, daysAgo, toFetch) => {
  const oldest = daysAgo === null ? null : NOW - daysAgo * DAY;
  expect(coverageOf(box, areas, NOW)).toEqual({ extent, oldest, toFetch });
});

const small = (max) => fc.integer({ min: 1, max });
const anyAreas = fc.array(
  fc
    .tuple(small(60), small(25), small(25), small(12), small(12))
    .map(([days, row, column, rows, columns]) =>
      searched(days, row, column, row + rows, column + columns),
    ),
  { maxLength: 8 },
);

test('fetching what is missing leaves the whole box covered', () => {
  fc.assert(
    fc.property(anyAreas, (areas) => {
      const { toFetch } = coverageOf(box, areas, NOW);
      const after = toFetch ? [...areas, { ...toFetch, searchedAt: NOW }] : areas;
      expect(coverageOf(box, after, NOW)).toMatchObject({ extent: 'whole', toFetch: null });
    }),
  );
});

test('the veil lies once on every unsearched cell, and on no other', () => {
  fc.assert(
    fc.property(anyAreas, (areas) => {
      const veil = unsearchedGround(areas);
      const covered = new Set();
      for (const { bottom, left, top, right } of areas) {
        for (let row = bottom; row < top; row++)
          for (let column = left; column < right; column++) covered.add(row * COLUMNS + column);
      }
      const size = veil.reduce(
        (sum, gap) => sum + (gap.top - gap.bottom) * (gap.right - gap.left),
        0,
      );
      expect(size).toBe(ROWS * COLUMNS - covered.size);
      expect(
        veil.some((gap) =>
          [...areas, ...veil].some((other) => other !== gap && overlaps(gap, other)),
        ),
      ).toBe(false);
    }),
  );
});
