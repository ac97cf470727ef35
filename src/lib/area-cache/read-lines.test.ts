import { distanceM, placesOf } from '@/domain/geo/geo';
import { distanceToLineM } from '@/domain/geo/nearest';
import { windowsForMap } from '@/domain/map/windows';
import { TRAIL_NAME_ZOOM } from '@/domain/trails/labels';
import { searchClose } from '@test/cache';
import { route, way } from '@test/osm';
import { readPathLines, readTrailLabels, readTrailLines } from './read-lines';

const windowAt = (zoom, pitch = 0) =>
  windowsForMap({ lat: 46.5, lon: 8, zoom, bearing: 0, pitch, width: 390, height: 784 }).paths;
const linesOf = ({ features }) => features.flatMap(({ geometry }) => geometry.coordinates);
const BENDS = Array.from({ length: 400 }, (_, i) => [
  +(46.495 + i / 4e4).toFixed(7),
  +(8 + Math.sin(i / 9) / 3000).toFixed(7),
]);

test('many ways make one feature for each line and class', async () => {
  const at = (id, name, tags) =>
    way(
      id,
      name,
      [
        [46.501, 8 + id / 1000],
        [46.505, 8],
      ],
      tags,
    );
  await searchClose([
    at(1, null),
    at(2, null),
    at(3, null, { sac_scale: 'hiking' }),
    at(4, 'A'),
    at(5, 'B'),
    at(6, null, { highway: 'track' }),
    at(7, null, { highway: 'residential' }),
    route(1, [5, 7], { ref: 'GR' }),
  ]);
  for (const zoom of [11, 13, 15]) {
    const { features } = await readPathLines(windowAt(zoom));
    expect(
      features.map(({ properties, geometry }) => [
        properties.line,
        properties.wayClass,
        geometry.coordinates.length,
      ]),
    ).toEqual([
      ['T1', 'path', 1],
      ['unknown', 'route', 1],
      ['unknown', 'named', 1],
      ['unknown', 'path', 2],
      ['track', 'route', 1],
      ['track', 'track', 1],
    ]);
  }
});

test.each([
  [11, 30, 50],
  [13, 5.5, 80],
  [14, 0.1, 440],
])(
  'at zoom %d a path is within %d m of its true line, in under %d points',
  async (zoom, metres, count) => {
    await searchClose([way(1, 'Bends', BENDS)]);
    const drawn = await readPathLines(windowAt(zoom));
    const lines = linesOf(drawn).map((line) => Float64Array.from(line.flat()));
    const offsets = BENDS.map(([lat, lon]) =>
      Math.min(...lines.map((line) => distanceToLineM({ lat, lon }, line))),
    );
    expect(Math.max(...offsets)).toBeLessThan(metres);
    expect(lines.flatMap(placesOf).length).toBeLessThan(count);
    expect(linesOf(await readTrailLines('way-1', windowAt(zoom))).sort()).toEqual(
      linesOf(drawn).sort(),
    );
  },
);

test('a chosen trail is drawn whole and alone, also from far out', async () => {
  await searchClose([
    way(1, 'A', [
      [46.5, 8],
      [46.59, 8],
    ]),
    way(2, 'B', [
      [46.5, 8],
      [46.5, 8.01],
    ]),
  ]);
  for (const window of [windowAt(6), windowAt(16)]) {
    const lengths = linesOf(await readTrailLines('way-1', window)).map((line) =>
      distanceM(...placesOf(line.flat())),
    );
    expect(lengths.reduce((sum, metres) => sum + metres)).toBeCloseTo(10_008, -1);
  }
});

test('a label runs along the whole trail, across ways and cells, and from afar only refs are read', async () => {
  const between = (id, name, ...lons) =>
    way(
      id,
      name,
      lons.map((lon) => [46.501, lon]),
    );
  await searchClose([
    between(1, 'Camí "Ral"', 8.001, 7.999),
    between(2, 'Camí "Ral"', 8.003, 8.001),
    between(3, 'Camí "Ral"', 7.997, 7.999),
    route(1, [1], { name: 'Stage 1', ref: 'GR 11' }),
    route(2, [2], { name: 'Stage 2', ref: 'GR 11' }),
    route(3, [3], { name: 'Lakes Tour' }),
  ]);
  const spansAt = async (zoom) =>
    Object.fromEntries(
      (await readTrailLabels(windowAt(zoom))).features
        .filter(({ geometry }) => geometry.type !== 'Point')
        .map(({ properties, geometry }) => [
          Object.entries(properties).join(),
          geometry.coordinates.map((line) => [line[0][0], line.at(-1)[0]].sort()),
        ]),
    );
  const refs = { 'ref,GR 11': [[7.999, 8.003]] };
  expect(await spansAt(11)).toEqual(refs);
  for (const zoom of [TRAIL_NAME_ZOOM, 15]) {
    expect(await spansAt(zoom)).toEqual({
      ...refs,
      'name,Camí "Ral"': [[7.997, 8.003]],
      'name,Lakes Tour': [[7.997, 7.999]],
    });
  }
});

test('where there is too much to draw, tracks go first, and then far paths', async () => {
  const zigzag = (id, lat, lon, highway) =>
    way(
      id,
      null,
      Array.from({ length: 500 }, (_, i) => [lat + (i % 2) / 100, lon + i / 5e4]),
      { highway },
    );
  const ways = Array.from({ length: 300 }, (_, i) =>
    zigzag(
      i + 1,
      46.405 + 0.02 * Math.floor(i / 30),
      7.905 + 0.02 * (Math.floor(i / 3) % 10),
      i % 3 ? 'path' : 'track',
    ),
  );
  await searchClose([
    ...ways,
    route(
      1,
      ways.map(({ id }) => id).filter((id) => id % 3 === 0),
      { ref: 'GR' },
    ),
  ]);
  const drawn = await readPathLines(windowAt(11, 45));
  const [routes, paths, tracks] = drawn.features.map(({ geometry }) => geometry.coordinates);
  expect(JSON.stringify(drawn).length).toBeLessThan(1.1e6);
  expect([routes.length > paths.length, tracks]).toEqual([true, undefined]);
  const metresOff = (lines) =>
    lines.map(([[lon, lat]]) => distanceM({ lat, lon }, { lat: 46.5, lon: 8 }));
  expect(Math.min(...metresOff(paths))).toBeLessThan(1500);
  expect(Math.max(...metresOff(paths))).toBeLessThan(Math.max(...metresOff(routes)));
});
