import { readFileSync } from 'node:fs';
import { PNG } from 'pngjs';
import { SHARED } from './shared-data';

const tiles = new Map();

function pixel(x, y) {
  const file = `${SHARED}/andorra-full/terrain/12/${x >> 8}/${y >> 8}.png`;
  if (!tiles.has(file)) tiles.set(file, PNG.sync.read(readFileSync(file)).data);
  const [r, g, b] = tiles.get(file).subarray(4 * ((y & 255) * 256 + (x & 255)));
  return r * 256 + g + b / 256 - 32_768;
}

function heightAt({ lat, lon }) {
  const x = ((lon + 180) / 360) * 2 ** 20 - 0.5;
  const y = (0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI)) * 2 ** 20 - 0.5;
  const row = (dy) =>
    pixel(Math.floor(x), Math.floor(y) + dy) * (1 - (x % 1)) +
    pixel(Math.floor(x) + 1, Math.floor(y) + dy) * (x % 1);
  return row(0) * (1 - (y % 1)) + row(1) * (y % 1);
}

/** What a map that shows all of Andorra would answer. */
export const andorranHeights = async (places) => places.map(heightAt);
