import { Paths } from 'expo-file-system';
import { boxAround } from '@/domain/geo/geo';
import { boxOf, type CellRange } from '@/domain/geo/grid';
import { groupBy } from '@/domain/group-by';
import { TERRAIN_URL } from '@/domain/offline/mapbox-sources';
import { countTilesOver } from '@/domain/offline/tiles';
import { MAPBOX_TOKEN } from '../build-settings';
import { Problem } from '../problems';
import { CAUSES } from './failure';
import {
  deleteAllRegions,
  deleteRegion,
  freeUnusedTiles,
  listRegions,
  loadRegion,
  stopRegion,
  watchRegions,
  type Counts,
  type Region,
  type RegionOrder,
} from './mapbox-regions';
import type { MapStore, PackOptions } from './types';

// Mapbox's tile packs hang from a tile of zoom 6 (up to 10) or 11 (up to 14). The sizes are guesses.
const WIDE = { zoom: 6, bytes: 60e6 };
const CLOSE = { zoom: 11, bytes: 10e6 };
const STYLES_BYTES = 20e6;
const TICK_MS = 1000;
// Counted in ticks, so that time spent in the background is not held against the download.
const TICKS_UNTIL_STALLED = 180;
const QUIET_TICKS_PER_LISTING = 5;

const regionNames = (id: string): [string, string] => [`${id}/map`, `${id}/terrain-index`];
const packOf = (regionName: string): string => regionName.split('/')[0]!;

/**
 * Only a style pack keeps a source's TileJSON for a cold start. Outdoors has the base map's and the
 * fonts; Standard has the terrain's, and is asked for over one spot for that alone.
 */
function regionsFor(id: string, range: CellRange): RegionOrder[] {
  const [map, index] = regionNames(id);
  const box = boxOf(range);
  const middle = { lat: (box.south + box.north) / 2, lon: (box.west + box.east) / 2 };
  return [
    {
      name: index,
      styleURL: 'mapbox://styles/mapbox/standard',
      tilesets: [],
      box: boxAround(middle, 10),
      minZoom: CLOSE.zoom,
    },
    {
      name: map,
      styleURL: 'mapbox://styles/mapbox/outdoors-v12',
      tilesets: [TERRAIN_URL],
      box,
      minZoom: WIDE.zoom,
    },
  ];
}

// Mapbox calls 0 of 0 complete, as every region is until its tiles have been counted.
const hasAll = (region: Counts): boolean =>
  region.requiredResourceCount > 0 && region.completedResourceCount >= region.requiredResourceCount;

const bytesOf = (regions: Counts[]): number =>
  regions.reduce((total, region) => total + region.completedResourceSize, 0);

const isWhole = (id: string, regions: Region[]): boolean =>
  regionNames(id).every((name) => regions.some((region) => region.name === name && hasAll(region)));

interface Loading {
  id: string;
  failure: Error | null;
  share: number;
  /** A region has reported its end since the device was last asked. */
  hasEnded: boolean;
  quietTicks: number;
}

let loading: Loading | null = null;
/** Packs that found the styles on disk, and so lose nothing if loading them again fails. */
const withEarlierStyles = new Set<string>();
let isWatching = false;
let reportLoss = (): void => undefined;

function watchOnce(): void {
  if (isWatching) return;
  isWatching = true;
  watchRegions(
    (region) => {
      if (packOf(region.name) !== loading?.id) return;
      loading.quietTicks = 0;
      if (region.requiredResourceCount === 0) return;
      if (region.name === regionNames(loading.id)[0]) {
        loading.share = region.completedResourceCount / region.requiredResourceCount;
      }
      if (region.state !== 'complete') return;
      loading.hasEnded = true;
      // A load in which some tiles failed ends as "complete" too.
      if (!hasAll(region)) loading.failure ??= new Problem(CAUSES.incomplete);
    },
    ({ name, message }) => {
      // The echo of a stop, which may come after the next start.
      if (/cancel/i.test(message)) return;
      if (packOf(name) === loading?.id) loading.failure ??= new Error(message);
      // On iOS the style pack, with the glyphs, can fail after the tiles are complete.
      else if (!withEarlierStyles.has(packOf(name))) dropIfWhole(name).catch(console.error);
    },
  );
}

async function dropIfWhole(name: string): Promise<void> {
  if (!isWhole(packOf(name), await listRegions())) return;
  await deleteRegion(name);
  withEarlierStyles.clear();
  reportLoss();
}

const pause = (signal: AbortSignal): Promise<void> =>
  new Promise((resume) => {
    const end = (): void => {
      clearTimeout(timer);
      signal.removeEventListener('abort', end);
      resume();
    };
    const timer = setTimeout(end, TICK_MS);
    signal.addEventListener('abort', end);
  });

/**
 * Listing holds Android's UI thread, so it waits for a region's end, or for silence: a load that
 * has nothing left to fetch sends no event at all.
 */
async function untilWhole(state: Loading, { signal, onProgress }: PackOptions): Promise<void> {
  while (!signal.aborted) {
    if (++state.quietTicks > TICKS_UNTIL_STALLED) throw new Problem(CAUSES.stalled);
    const mayBeWhole = state.hasEnded || state.quietTicks % QUIET_TICKS_PER_LISTING === 0;
    state.hasEnded = false;
    const isDone = mayBeWhole && isWhole(state.id, await listRegions());
    if (state.failure) throw state.failure;
    if (isDone) return;
    onProgress(state.share);
    await pause(signal);
  }
  throw new Error('Stopped');
}

export const mapStore: MapStore = {
  isAvailable: () => MAPBOX_TOKEN !== '',

  estimateBytes: (ranges) =>
    [WIDE, CLOSE].reduce(
      (total, { zoom, bytes }) => total + bytes * countTilesOver(ranges, zoom),
      ranges.length > 0 ? STYLES_BYTES : 0,
    ),

  freeBytes: async () => Paths.availableDiskSpace,

  async list() {
    const packs = groupBy(await listRegions(), ({ name }) => packOf(name));
    return new Map(
      [...packs].map(([id, regions]) => [
        id,
        { isWhole: isWhole(id, regions), bytes: bytesOf(regions) },
      ]),
    );
  },

  async download(id, range, options) {
    const state = (loading = { id, failure: null, share: 0, hasEnded: false, quietTicks: 0 });
    if (options.hasEarlierMap) withEarlierStyles.add(id);
    try {
      watchOnce();
      for (const region of regionsFor(id, range)) await loadRegion(region);
      await untilWhole(state, options);
    } catch (error) {
      // Left alone, Mapbox would go on by itself when the signal came back.
      await Promise.all(regionNames(id).map(stopRegion));
      throw error;
    } finally {
      loading = null;
    }
  },

  async remove(id) {
    for (const { name } of await listRegions()) if (packOf(name) === id) await deleteRegion(name);
    // Freeing would refuse the tiles of a running download.
    if (!loading) await freeUnusedTiles();
  },

  async removeAll() {
    await deleteAllRegions();
    await freeUnusedTiles();
  },

  onLoss(listener) {
    reportLoss = listener;
  },
};
