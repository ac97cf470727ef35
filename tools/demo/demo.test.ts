import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { PNG } from 'pngjs';
import { sqliteTwin } from '../node-twins/expo-sqlite';
import { boxInRequest } from './interpreter';
import { regionIn } from './region';
import { terrainTile } from './terrain-tile';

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
