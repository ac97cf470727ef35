import type { CellRange } from '@/domain/geo/grid';
import { TOP_ZOOM } from '@/domain/offline/mapbox-sources';
import type { HeldPack } from '@/domain/offline/saved-area';
import { tilesOver } from '@/domain/offline/tiles';
import { Problem } from '../problems';
import { createQueue } from '../sqlite/connection';
import { webTiles } from '../web-tiles';
import { CAUSES } from './failure';
import type { MapStore } from './types';

// Each pack is a cache of its own, so deleting one cannot take a tile from another.
const PREFIX = 'saved-map ';
// The mean of the demo's tiles over Andorra.
const TILE_BYTES = 70_000;
const AT_ONCE = 4;
const TILE_TIMEOUT_MS = 60_000;

interface Pack {
  id: string;
  range: CellRange;
}

const tileUrls = (range: CellRange): string[] =>
  (webTiles ? [webTiles.terrain, webTiles.base] : []).flatMap(({ tiles, maxzoom }) =>
    Array.from({ length: Math.min(maxzoom, TOP_ZOOM) + 1 }, (_, z) => tilesOver(range, z))
      .flat()
      .map((tile) => tiles.replace(/{([zxy])}/g, (_, axis: 'z' | 'x' | 'y') => String(tile[axis])))
      .map((url) => new URL(url, location.href).href),
  );

const storedPacks = async (): Promise<(Pack & { name: string })[]> =>
  (await caches.keys())
    .filter((name) => name.startsWith(PREFIX))
    .map((name) => ({ ...(JSON.parse(name.slice(PREFIX.length)) as Pack), name }));

async function lacking(cache: Cache, range: CellRange): Promise<string[]> {
  const held = new Set((await cache.keys()).map(({ url }) => url));
  return tileUrls(range).filter((url) => !held.has(url));
}

async function inspect(cache: Cache, range: CellRange): Promise<HeldPack> {
  const tiles = await cache.matchAll();
  return {
    isWhole: (await lacking(cache, range)).length === 0,
    bytes: tiles.reduce((sum, { headers }) => sum + Number(headers.get('content-length')), 0),
  };
}

async function listPacks(): Promise<Map<string, HeldPack>> {
  const packs = new Map<string, HeldPack>();
  for (const { id, range, name } of await storedPacks()) {
    packs.set(id, await inspect(await caches.open(name), range));
  }
  return packs;
}

async function fetchTile(url: string, stop: AbortSignal): Promise<Response> {
  const signal = AbortSignal.any([stop, AbortSignal.timeout(TILE_TIMEOUT_MS)]);
  const stalled = (): never => {
    throw new Problem(CAUSES.stalled);
  };
  const reply = await fetch(url, { signal, cache: 'no-store' }).catch(stalled);
  // Mapbox has no terrain for the open sea, and says so with a 404.
  if (!reply.ok && reply.status !== 404) throw new Error(`the server answered ${reply.status}.`);
  if (reply.headers.get('content-type')?.startsWith('text/html')) {
    throw new Error('a web page came in its place. This network may want you to sign in.');
  }
  const body = await reply.arrayBuffer().catch(stalled);
  const headers = { 'content-length': String(body.byteLength) };
  return new Response(body, { status: reply.ok ? 200 : 404, headers });
}

async function removeWhere(isDoomed: (pack: Pack) => boolean): Promise<void> {
  for (const { name } of (await storedPacks()).filter(isDoomed)) await caches.delete(name);
}

// Opening a cache creates it, so a listing beside a removal would bring the pack back, empty.
const enqueue = createQueue();

export const mapStore: MapStore = {
  isAvailable: () => webTiles !== null,

  estimateBytes: (ranges) => TILE_BYTES * ranges.flatMap(tileUrls).length,

  async freeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },

  list: () => enqueue(listPacks),

  async download(id, range, { signal, onProgress }) {
    // Asks the browser not to drop its storage when space runs low. It may refuse.
    void navigator.storage.persist();
    const cache = await caches.open(PREFIX + JSON.stringify({ id, range }));
    const waiting = await lacking(cache, range);
    const total = tileUrls(range).length;
    let done = total - waiting.length;
    const failed = new AbortController();
    const stop = AbortSignal.any([signal, failed.signal]);
    const work = async (): Promise<void> => {
      for (let url; (url = waiting.shift());) {
        await cache.put(url, await fetchTile(url, stop));
        onProgress(++done / total);
      }
    };
    await Promise.all(Array.from({ length: AT_ONCE }, () => work().catch((e) => failed.abort(e))));
    if (failed.signal.aborted) throw failed.signal.reason;
  },

  remove: (id) => enqueue(() => removeWhere((pack) => pack.id === id)),

  removeAll: () => enqueue(() => removeWhere(() => true)),

  // A browser drops its storage without a word.
  onLoss: () => undefined,
};
