import { PNG } from 'pngjs';
import { RADIANS, type LatLon } from '@/domain/geo/geo';

const SIZE = 256;

/** A PNG in Terrarium's encoding: metres = red × 256 + green + blue / 256 − 32768. */
export function terrainTile(
  z: number,
  x: number,
  y: number,
  heightAt: (place: LatLon) => number,
): Buffer {
  const png = new PNG({ width: SIZE, height: SIZE });
  const pixels = SIZE * 2 ** z;
  for (let row = 0; row < SIZE; row++) {
    const lat =
      Math.atan(Math.sinh(Math.PI * (1 - (2 * (y * SIZE + row + 0.5)) / pixels))) / RADIANS;
    for (let column = 0; column < SIZE; column++) {
      const lon = ((x * SIZE + column + 0.5) / pixels) * 360 - 180;
      const coded = Math.round((heightAt({ lat, lon }) + 32768) * 256);
      png.data.writeUInt32BE(coded * 256 + 255, 4 * (row * SIZE + column));
    }
  }
  return PNG.sync.write(png, { deflateLevel: 1, filterType: 1 });
}
