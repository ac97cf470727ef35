import * as fc from 'fast-check';
import {
  cellsWithoutObstacles,
  coverageOf,
  groundToVeil,
  leavesSearchedGround,
  searchKindFor,
  unsearchedGround,
} from './coverage';
import { cellsIn, COLUMNS, overlaps, rangeAround, ROWS } from './grid';

const DAY = 86_400_000;
const NOW = 1000 * DAY;
const cells = (bottom, left, top, right) => ({ bottom, left, top, right });
const searched = (daysAgo, ...edges) => ({
  ...cells(...edges),
  kind: 'wide',
  searchedAt: NOW - daysAgo * DAY,
});
const close = (area) => ({ ...area, kind: 'close', hasObstacles: true });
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
  [
    'all of it under that clock, and again once it is right',
    [searched(-900, 0, 0, 30, 30), searched(1, 10, 10, 20, 20)],
    'whole',
    1,
    null,
  ],
])('after searching %s', (_, areas, extent, daysAgo, toFetch) => {
  const oldest = daysAgo === null ? null : NOW - daysAgo * DAY;
  expect(coverageOf(box, areas, NOW, 'wide')).toEqual({ extent, oldest, toFetch });
});

test('close ground whose gates and fords are not known is covered, and due for a close search', () => {
  const areas = [
    { ...close(searched(1, 10, 10, 20, 20)), hasObstacles: false },
    close(searched(2, 10, 10, 20, 16)),
    searched(0, 10, 10, 20, 20),
  ];
  expect(coverageOf(box, areas, NOW, 'close')).toMatchObject({
    extent: 'whole',
    toFetch: cells(10, 16, 20, 20),
  });
  expect(coverageOf(box, areas, NOW, 'wide').toFetch).toBeNull();
  expect(cellsWithoutObstacles(cellsIn(cells(10, 10, 20, 22)), areas)).toEqual(
    cellsIn(cells(10, 16, 20, 22)),
  );
});

test('close ground is covered for both kinds of search, and wide ground only for its own', () => {
  const areas = [searched(1, 0, 0, 30, 30), close(searched(5, 0, 0, 30, 16))];
  expect(coverageOf(box, areas, NOW, 'close')).toEqual({
    extent: 'part',
    oldest: NOW - 5 * DAY,
    toFetch: cells(10, 16, 20, 20),
  });
  expect(coverageOf(cells(10, 10, 20, 16), areas.slice(1), NOW, 'wide').toFetch).toBeNull();
  const leaves = (row, column, kind) =>
    leavesSearchedGround([5, row * COLUMNS + column], areas, kind);
  expect([
    leaves(29, 29, 'wide'),
    leaves(30, 29, 'wide'),
    leaves(29, 15, 'close'),
    leaves(29, 16, 'close'),
  ]).toEqual([false, true, false, true]);
});

test('a box of up to 450 km² gets the close search, at any latitude', () => {
  const kindOf = (south, degreesEast) =>
    searchKindFor(rangeAround({ south, north: south + 0.2, west: 0, east: degreesEast }));
  expect([kindOf(0, 0.18), kindOf(0, 0.2), kindOf(-70.2, 0.52), kindOf(-70.2, 0.56)]).toEqual([
    'close',
    'wide',
    'close',
    'wide',
  ]);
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
      const { toFetch } = coverageOf(box, areas, NOW, 'wide');
      const after = toFetch ? [...areas, { ...toFetch, kind: 'wide', searchedAt: NOW }] : areas;
      expect(coverageOf(box, after, NOW, 'wide')).toMatchObject({ extent: 'whole', toFetch: null });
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

test('thousands of specks make a bounded veil, which leaves the latest open', () => {
  const specks = Array.from({ length: 5000 }, (_, i) => cells(i, 3 * i, i + 1, 3 * i + 1));
  const veil = groundToVeil(specks);
  expect(veil.length).toBeLessThanOrEqual(2500);
  expect(veil.some((gap) => overlaps(gap, specks.at(-1)))).toBe(false);
  expect(groundToVeil(specks.slice(0, 1000))).toEqual(unsearchedGround(specks.slice(0, 1000)));
});
