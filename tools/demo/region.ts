import { existsSync, readFileSync } from 'node:fs';
import { basename, join, resolve } from 'node:path';
import type { Feature } from 'geojson';
import type { Destination } from '@/domain/map/camera';
import { messageOf } from '@/lib/problems';
import { OPENING } from './made-up/grid';
import { makeUpRange } from './made-up/range';
import type { OsmElement } from './stand-in';
import { terrainTile } from './terrain-tile';
import { cached, type Tiles } from './tile-cache';

/** What the demo serves. */
export interface Region {
  label: string;
  opening: Destination;
  elements: OsmElement[];
  /** What close searches are answered from, where that is not `elements`. */
  closeElements?: OsmElement[];
  /** The base map, but for its contours. */
  base: Feature[];
  terrain: { maxzoom: number; credit: string };
  tile: Tiles;
}

const FLAT = terrainTile(0, 0, 0, () => 0);

/** Level ground with no base map, for tests. */
export const flatRegion = (opening: Destination, elements: OsmElement[]): Region => ({
  label: 'Demo · flat ground',
  opening,
  elements,
  base: [],
  terrain: { maxzoom: 12, credit: '' },
  tile: () => FLAT,
});

export function madeUpRegion(): Region {
  const { heightAt, elements, base } = makeUpRange();
  return {
    label: 'Demo · made-up mountains',
    opening: OPENING,
    elements,
    terrain: { maxzoom: 12, credit: '' },
    base,
    tile: cached((z, x, y) => terrainTile(z, x, y, heightAt)),
  };
}

const median = (values: number[]): number => values.sort((a, b) => a - b)[values.length >> 1]!;

function readJson<T>(path: string): T {
  try {
    return JSON.parse(new TextDecoder().decode(readFileSync(path))) as T;
  } catch (error) {
    throw new Error(`${path} could not be read as JSON: ${messageOf(error)}`);
  }
}

const readIfThere = <T>(path: string): Partial<T> => (existsSync(path) ? readJson<T>(path) : {});

/** A folder's overpass.json and, where it has them, paths.json, base.geojson and terrain/{z}/{x}/{y}.png. */
export function regionIn(folder: string): Region {
  const replyPath = join(folder, 'overpass.json');
  const { elements } = readJson<{ elements?: OsmElement[] }>(replyPath);
  const places = (Array.isArray(elements) ? elements : []).flatMap((element) =>
    element.type === 'node' ? element : 'geometry' in element ? element.geometry.slice(0, 1) : [],
  );
  if (!elements || places.length === 0)
    throw new Error(`${replyPath} holds no Overpass nodes or ways.`);
  const { maxzoom = 12, attribution = '' } = readIfThere<{ maxzoom: number; attribution: string }>(
    join(folder, 'terrain', 'tiles.json'),
  );
  return {
    label: `Demo · ${basename(resolve(folder))}`,
    opening: {
      lat: median(places.map(({ lat }) => lat)),
      lon: median(places.map(({ lon }) => lon)),
    },
    elements,
    closeElements: readIfThere<{ elements: OsmElement[] }>(join(folder, 'paths.json')).elements,
    base: readIfThere<{ features: Feature[] }>(join(folder, 'base.geojson')).features ?? [],
    terrain: { maxzoom, credit: attribution },
    tile(z, x, y) {
      const path = join(folder, 'terrain', `${z}/${x}/${y}.png`);
      return existsSync(path) ? readFileSync(path) : FLAT;
    },
  };
}
