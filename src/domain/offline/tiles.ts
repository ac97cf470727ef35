import { mercatorY } from '../map/camera';
import { clamp } from '../geo/geo';
import { boxOf, type CellRange } from '../geo/grid';

export interface Tile {
  z: number;
  x: number;
  y: number;
}

/** The map tiles of one zoom that a range touches. */
export function tilesOver(range: CellRange, z: number): Tile[] {
  const { south, west, north, east } = boxOf(range);
  const across = 2 ** z;
  const index = (share: number): number => clamp(Math.floor(share * across), 0, across - 1);
  const tiles: Tile[] = [];
  for (let y = index(0.5 - mercatorY(north)); y <= index(0.5 - mercatorY(south)); y++) {
    for (let x = index(0.5 + west / 360); x <= index(0.5 + east / 360); x++) {
      tiles.push({ z, x, y });
    }
  }
  return tiles;
}

/** How many tiles of one zoom the ranges touch between them. */
export const countTilesOver = (ranges: CellRange[], z: number): number =>
  new Set(ranges.flatMap((range) => tilesOver(range, z)).map(({ x, y }) => `${x}/${y}`)).size;
