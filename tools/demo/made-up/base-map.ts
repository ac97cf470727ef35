import { contours } from 'd3-contour';
import type { Feature, Geometry, Position } from 'geojson';
import { seededRandom } from '../../random';
import {
  blurred,
  CELL_M,
  CELLS,
  curveThrough,
  fieldOf,
  placeAt,
  SIDE,
  traceBack,
  xyOf,
  type Field,
} from './grid';
import { patches, type Landform } from './landform';
import { nameOf } from './names';
import type { Line, Network } from './network';

const TREE_LINE_M = 1950;
const SNOW_LINE_M = 2560;
const STREAM_KM2 = 0.45;
const RIVER_KM2 = 10;
const WORLD = [
  [-180, -85],
  [180, -85],
  [180, 85],
  [-180, 85],
  [-180, -85],
];

function positionAt(xy: Position): Position {
  const { lat, lon } = placeAt(xy);
  return [lon, lat];
}

const feature = (
  layer: string,
  geometry: Geometry,
  fields: Feature['properties'] = {},
): Feature => ({
  type: 'Feature',
  geometry,
  properties: { layer, ...fields },
});
const point = (cell: number): Geometry => ({ type: 'Point', coordinates: positionAt(xyOf(cell)) });
const curve = (line: Line): Geometry => ({
  type: 'LineString',
  coordinates: curveThrough(line).map(positionAt),
});
const road = (line: Line, kind: string, type = kind, structure = 'none'): Feature =>
  feature('road', curve(line), { class: kind, type, structure });

/** The polygons in which a field is above 0. */
const above = (field: Field): Position[][][] =>
  contours()
    .size([SIDE, SIDE])
    .contour(Array.from(field), 0)
    .coordinates.map((rings) =>
      rings.map((ring) => ring.map(([x, y]) => positionAt([x! - 0.5, y! - 0.5]))),
    );
const areas = (layer: string, field: Field, fields?: Feature['properties']): Feature[] =>
  above(field).map((coordinates) => feature(layer, { type: 'Polygon', coordinates }, fields));

function landCover({ height }: Landform, { roads }: Network): Feature[] {
  const [broad, fine] = [patches(1300), patches(380)];
  const steep = blurred(
    fieldOf(
      (cell) =>
        Math.hypot(
          height[cell + 1]! - height[cell - 1]!,
          height[cell + SIDE]! - height[cell - SIDE]!,
        ) /
          (2 * CELL_M) || 0,
    ),
  );
  const paved = new Set(roads.flat());
  const meadow = blurred(blurred(blurred(blurred(fieldOf((cell) => (paved.has(cell) ? 9 : 0))))));
  const ragged = height.map((metres, cell) => metres + 220 * broad[cell]! + 110 * fine[cell]!);
  const wood = ragged.map((metres, cell) =>
    Math.min(
      (TREE_LINE_M - metres) / 300,
      (metres - 260) / 300,
      0.5 + broad[cell]! * 0.6 + fine[cell]! * 0.25 - meadow[cell]!,
      height[cell]! / 50 - 1,
    ),
  );
  // Ice lies where the ground is high and not too steep to hold it.
  const ice = height.map(
    (metres, cell) => (metres - SNOW_LINE_M) / 420 + 0.45 - steep[cell]! + 0.25 * broad[cell]!,
  );
  return [
    ...areas('landcover', wood, { class: 'wood' }),
    ...areas(
      'landcover',
      ragged.map((metres) => 260 - Math.abs(metres - TREE_LINE_M - 200)),
      { class: 'grass' },
    ),
    ...areas(
      'landuse',
      ragged.map((metres, cell) => Math.min(0.3, (metres - 2350) / 900) + steep[cell]! - 0.65),
      { class: 'rock' },
    ),
    ...areas('landuse', ice, { class: 'glacier' }),
  ];
}

function waters({ height, drainage, catchment, wetness, lakes }: Landform): Feature[] {
  const traced = new Set<number>();
  const streams = CELLS.filter((cell) => catchment[cell]! > STREAM_KM2)
    .sort((a, b) => height[b]! - height[a]!)
    .map((cell) => traceBack(drainage, cell, traced))
    .filter((line) => line.length > 4);
  const coasts = above(height).map(([outline]) => outline!);
  return [
    ...streams.flatMap((line) => {
      const river = line.slice(0, -1).findIndex((cell) => catchment[cell]! > RIVER_KM2);
      const stream = feature('waterway', curve(line), { class: 'stream' });
      return river < 0
        ? stream
        : [stream, feature('waterway', curve(line.slice(river)), { class: 'river' })];
    }),
    feature('water', { type: 'Polygon', coordinates: [WORLD, ...coasts] }),
    ...areas('water', wetness),
    ...lakes.map((cell, i) =>
      feature('natural_label', point(cell), { class: 'water', name: nameOf('lake', i) }),
    ),
  ];
}

function village(cell: number, index: number): Feature[] {
  const random = seededRandom(cell);
  const [x, y] = xyOf(cell);
  const houses = Array.from({ length: 26 }, () => {
    const [away, toward, facing] = [0.5 + 2.6 * random() ** 2, 7 * random(), 7 * random()];
    const corners = [0, 1.2, 3.14, 4.34, 0].map((angle) => [
      x + away * Math.cos(toward) + 0.2 * Math.cos(facing + angle),
      y + away * Math.sin(toward) + 0.2 * Math.sin(facing + angle),
    ]);
    return [corners.map(positionAt)];
  });
  return [
    feature('building', { type: 'MultiPolygon', coordinates: houses }),
    feature('place_label', point(cell), {
      class: 'settlement',
      type: 'village',
      name: nameOf('village', index),
      symbolrank: 13,
    }),
  ];
}

/** The island as Mapbox's tiles would hold it. */
export function baseMapOf(land: Landform, network: Network): Feature[] {
  const { roads, crossings, villages } = network;
  return [
    ...landCover(land, network),
    ...waters(land),
    ...roads.map((line) => road(line, 'secondary')),
    ...crossings.map(({ line }) => road(line, 'path', 'hiking')),
    ...villages.flatMap(village),
    // Mapbox's tiles hold these too, and the style must leave them out.
    ...villages.flatMap((cell) => [
      road([cell + 12 * SIDE + 5, cell], 'path', 'piste'),
      road([cell, cell + 20], 'primary', 'primary', 'tunnel'),
    ]),
  ];
}
