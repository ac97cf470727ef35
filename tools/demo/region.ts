import { existsSync, readFileSync } from 'node:fs';
import { basename, join, resolve } from 'node:path';
import { OPENING_ZOOM, type MapPlace } from '@/domain/map/camera';
import { messageOf } from '@/lib/problems';
import { heightAt, madeUpElements, RANGE_CENTRE } from './made-up-range';
import type { OsmElement } from './stand-in';
import { terrainTile } from './terrain-tile';

/** What the demo serves. */
export interface Region {
  label: string;
  opening: MapPlace;
  elements: OsmElement[];
  terrain: { maxzoom: number; credit: string };
  tile: (z: number, x: number, y: number) => Buffer;
}

const FLAT = terrainTile(0, 0, 0, () => 0);

export function madeUpRegion(): Region {
  const drawn = new Map<string, Buffer>();
  return {
    label: 'Demo · made-up mountains',
    opening: { ...RANGE_CENTRE, zoom: OPENING_ZOOM },
    elements: madeUpElements,
    terrain: { maxzoom: 12, credit: '' },
    tile(z, x, y) {
      const key = `${z}/${x}/${y}`;
      if (!drawn.has(key)) drawn.set(key, terrainTile(z, x, y, heightAt));
      return drawn.get(key)!;
    },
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

/** DIR/overpass.json and DIR/terrain/{z}/{x}/{y}.png. Ground without a tile is flat. */
export function regionIn(folder: string): Region {
  const replyPath = join(folder, 'overpass.json');
  const { elements } = readJson<{ elements?: OsmElement[] }>(replyPath);
  const places = (Array.isArray(elements) ? elements : []).flatMap((element) =>
    element.type === 'node' ? element : (element.geometry?.[0] ?? []),
  );
  if (!elements || places.length === 0)
    throw new Error(`${replyPath} holds no Overpass nodes or ways.`);
  const about = join(folder, 'terrain', 'tiles.json');
  const { maxzoom = 12, attribution = '' } = existsSync(about)
    ? readJson<{ maxzoom?: number; attribution?: string }>(about)
    : {};
  return {
    label: `Demo · ${basename(resolve(folder))}`,
    opening: {
      lat: median(places.map(({ lat }) => lat)),
      lon: median(places.map(({ lon }) => lon)),
      zoom: OPENING_ZOOM,
    },
    elements,
    terrain: { maxzoom, credit: attribution },
    tile(z, x, y) {
      const path = join(folder, 'terrain', `${z}/${x}/${y}.png`);
      return existsSync(path) ? readFileSync(path) : FLAT;
    },
  };
}
