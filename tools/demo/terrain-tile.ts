import { PNG } from 'pngjs';
import { RADIANS, type LatLon } from '@/domain/geo/geo';

export const TERRAIN_PX = 256;
// Terrarium's encoding: metres = red × 256 + green + blue / 256 − 32768.
const OFFSET_M = 32768;

export function terrainTile(
  z: number,
  x: number,
  y: number,
  heightAt: (place: LatLon) => number,
): Buffer {
  const png = new PNG({ width: TERRAIN_PX, height: TERRAIN_PX });
  const pixels = TERRAIN_PX * 2 ** z;
  for (let row = 0; row < TERRAIN_PX; row++) {
    const lat =
      Math.atan(Math.sinh(Math.PI * (1 - (2 * (y * TERRAIN_PX + row + 0.5)) / pixels))) / RADIANS;
    for (let column = 0; column < TERRAIN_PX; column++) {
      const lon = ((x * TERRAIN_PX + column + 0.5) / pixels) * 360 - 180;
      const coded = Math.round((heightAt({ lat, lon }) + OFFSET_M) * 256);
      png.data.writeUInt32BE(coded * 256 + 255, 4 * (row * TERRAIN_PX + column));
    }
  }
  return PNG.sync.write(png, { deflateLevel: 1, filterType: 1 });
}

/** A tile's heights in metres, row by row from the north-west. */
export function heightsIn(tile: Buffer): Float32Array {
  const { data } = PNG.sync.read(tile);
  return new Float32Array(data.length / 4).map(
    (_, i) => data.readUIntBE(4 * i, 3) / 256 - OFFSET_M,
  );
}
