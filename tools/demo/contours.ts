import { contours } from 'd3-contour';
import type { LegacyFeature } from 'geojson-vt';
import { clamp } from '@/domain/geo/geo';
import { between } from './between';
import { TERRAIN_PX } from './terrain-tile';
import type { Tiles } from './tile-cache';

/** Metres between contours at each zoom, as in Terrain v2. */
const INTERVALS: Partial<Record<number, number>> = {
  9: 500,
  10: 200,
  11: 100,
  12: 50,
  13: 20,
  14: 10,
};
const EXTENT = 4096;
const CELLS = 128;
// A polygon's cut edge must lie outside its tile, or it would be drawn as a contour.
const MARGIN = 3;
const SIDE = CELLS + 2 * MARGIN;

/** Heights over a tile and its margin, interpolated from the terrain tiles of zoom `from`. */
function sample(
  heights: Tiles<Float32Array>,
  from: number,
  z: number,
  x: number,
  y: number,
): number[] {
  const pixelOf = (tile: number, cell: number): number =>
    clamp(
      (tile + (cell - MARGIN + 0.5) / CELLS) * TERRAIN_PX * 2 ** (from - z) - 0.5,
      0,
      TERRAIN_PX * 2 ** from - 2,
    );
  let [held, heldX, heldY]: [Float32Array, number, number] = [new Float32Array(), -1, -1];
  const at = (column: number, row: number): number => {
    const [tileX, tileY] = [Math.floor(column / TERRAIN_PX), Math.floor(row / TERRAIN_PX)];
    if (tileX !== heldX || tileY !== heldY)
      [held, heldX, heldY] = [heights(from, tileX, tileY), tileX, tileY];
    return held[(row % TERRAIN_PX) * TERRAIN_PX + (column % TERRAIN_PX)]!;
  };
  return Array.from({ length: SIDE * SIDE }, (_, i) =>
    between(at, pixelOf(x, i % SIDE), pixelOf(y, Math.floor(i / SIDE))),
  );
}

/** The `contour` layer of Terrain v2: for each height from the tile's lowest up, the ground above it. */
export function contourFeatures(
  heights: Tiles<Float32Array>,
  terrainZoom: number,
  z: number,
  x: number,
  y: number,
): LegacyFeature[] {
  const interval = INTERVALS[z];
  if (!interval) return [];
  const grid = sample(heights, Math.min(z, terrainZoom), z, x, y);
  const [lowest, highest] = [Math.min(...grid), Math.max(...grid)].map((height) =>
    Math.floor(height / interval),
  ) as [number, number];
  const toTile = (cell: number): number => Math.round(((cell - MARGIN) * EXTENT) / CELLS);
  const tracer = contours().size([SIDE, SIDE]);
  return Array.from({ length: highest - lowest + 1 }, (_, step): LegacyFeature => {
    const level = lowest + step;
    return {
      type: 3,
      tags: { ele: level * interval, index: [10, 5, 2, 1].find((nth) => level % nth === 0) },
      // Vector tiles wind their rings the other way.
      geometry: tracer
        .contour(grid, level * interval)
        .coordinates.flat()
        .map((ring) => ring.reverse().map(([column, row]) => [toTile(column!), toTile(row!)])),
    };
  });
}
