import * as fc from 'fast-check';
import { boxHolds, placesOf } from './geo';
import { boxOf, cellAt, cutAtCells, holdsCell, rangeAround, rangeOfCells } from './grid';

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

const cellsAlong = (...pairs) => cutAtCells(Float64Array.from(pairs)).map(({ cell }) => cell);

test('a long step runs through the cells between its points, unless it is a mistake', () => {
  expect(cellsAlong(8.01, 46.51, 8.07, 46.51)).toEqual(
    [8.01, 8.03, 8.05, 8.07].map((lon) => cellAt(46.51, lon)),
  );
  expect(cellsAlong(8.01, 46.51, 0, 0)).toEqual([cellAt(46.51, 8.01), cellAt(0, 0)]);
});

test('a line cut at the cells keeps its length, and each piece lies in its cell', () => {
  const degrees = fc.integer({ min: -12, max: 12 }).map((n) => n / 200);
  const lengthOf = (points) =>
    placesOf(points).reduce(
      (sum, to, i, all) =>
        sum + (i && Math.hypot(to.lat - all[i - 1].lat, to.lon - all[i - 1].lon)),
      0,
    );
  fc.assert(
    fc.property(fc.array(fc.tuple(degrees, degrees), { minLength: 2 }), (pairs) => {
      const line = Float64Array.from(pairs.flat());
      const pieces = cutAtCells(line);
      expect(pieces.reduce((sum, { points }) => sum + lengthOf(points), 0)).toBeCloseTo(
        lengthOf(line),
        9,
      );
      expect(pieces.map(({ cell }) => cell)).toEqual(
        expect.arrayContaining(pairs.map(([lon, lat]) => cellAt(lat, lon))),
      );
      for (const { cell, points } of pieces) {
        const { south, west, north, east } = boxOf(rangeOfCells([cell]));
        const box = {
          south: south - 1e-9,
          west: west - 1e-9,
          north: north + 1e-9,
          east: east + 1e-9,
        };
        expect(placesOf(points).every((place) => boxHolds(box, place))).toBe(true);
      }
    }),
  );
});
