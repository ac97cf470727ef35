import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { PNG } from 'pngjs';
import { sqliteTwin } from '../node-twins/expo-sqlite';
import { boxInRequest } from './interpreter';
import { heightAt, madeUpElements } from './made-up-range';
import { regionIn } from './region';
import { terrainTile } from './terrain-tile';

const peaks = madeUpElements.filter(({ type }) => type === 'node');

test('every made-up peak sits on a summit of its own height', () => {
  expect(peaks.length).toBeGreaterThan(100);
  for (const { lat, lon, tags } of peaks) {
    const top = heightAt({ lat, lon });
    expect(top).toBeCloseTo(Number(tags.ele), 0);
    for (const [north, east] of [
      [1, 0],
      [-1, 0],
      [0, 1],
      [0, -1],
    ]) {
      expect(heightAt({ lat: lat + north / 2000, lon: lon + east / 2000 })).toBeLessThan(top);
    }
  }
});

test('every made-up trail ends on its peak', () => {
  const upperWays = madeUpElements.filter(({ type, id }) => type === 'way' && id % 2 === 0);
  expect(upperWays.length).toBeGreaterThan(50);
  for (const { geometry, tags } of upperWays) {
    expect(peaks.find((peak) => `${peak.tags.name} Trail` === tags.name)).toMatchObject(
      geometry.at(-1),
    );
  }
});

test('tiles are in Terrarium’s encoding', () => {
  const [red, green, blue] = PNG.sync.read(terrainTile(0, 0, 0, () => 2944.5)).data;
  expect(red * 256 + green + blue / 256 - 32768).toBe(2944.5);
});

test.each(['[bbox:47,8,46,9]', '[bbox:46,8,47,181]', '[bbox:NaN,8,47,9]', 'node;out;'])(
  'the stand-in refuses %s',
  (query) => {
    expect(boxInRequest(`data=${encodeURIComponent(query)}`)).toBeNull();
  },
);

test('a folder without usable data is named in the message', () => {
  expect(() => regionIn(sqliteTwin.folder)).toThrow(/overpass.json could not be read/);
  writeFileSync(join(sqliteTwin.folder, 'overpass.json'), '{"elements":[]}');
  expect(() => regionIn(sqliteTwin.folder)).toThrow(/holds no Overpass nodes or ways/);
});
