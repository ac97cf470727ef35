import { drawContours, drawPortrait, drawSkyline } from './drawings';

const NEIGHBOURS = Array.from({ length: 300 }, (_, at) => `osm-${26_862_000 + at}`);
const outlineOf = (seed) =>
  [
    ...drawPortrait(seed)
      .body.split('A')[0]
      .matchAll(/(\d+) (\d+)/g),
  ].map((it) => [+it[1], +it[2]]);

test.each([drawPortrait, drawSkyline, (seed) => drawContours(seed, 5)])(
  'a summit keeps its drawing, which no neighbour shares (%#)',
  (draw) => {
    const drawAll = () => NEIGHBOURS.map((seed) => JSON.stringify(draw(seed)));
    expect(drawAll()).toEqual(drawAll());
    expect(new Set(drawAll()).size).toBe(NEIGHBOURS.length);
  },
);

test('peaks with consecutive ids differ visibly, and each stays within its disc', () => {
  const outlines = NEIGHBOURS.map(outlineOf);
  const apart = (a, b) =>
    Math.max(...a.map(([x, y], at) => Math.hypot(x - b[at][0], y - b[at][1])));
  const alike = outlines.slice(1).filter((outline, at) => apart(outline, outlines[at]) < 40);
  expect(alike.length).toBeLessThan(NEIGHBOURS.length / 20);
  expect(outlines.flat().filter(([x, y]) => Math.hypot(x - 200, y - 200) > 201)).toEqual([]);
});
