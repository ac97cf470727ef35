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
  listRegions,
  loadRegion,
  setDiskQuota,
  stopRegion,
  watchRegions,
  type Counts,
  type Region,
  type RegionOrder,
} from './mapbox-regions';
import type { MapStore, Watch } from './types';

// Mapbox's tile packs hang from a tile of zoom 6 (up to 10) or 11 (up to 14). The sizes are guesses.
const WIDE = { zoom: 6, bytes: 60e6 };
const CLOSE = { zoom: 11, bytes: 10e6 };
const STYLES_BYTES = 20e6;
const NO_QUOTA = 1e12;
const LOOK_EVERY_MS = 1000;
// Counted in looks, so that time spent in the background is not held against the download.
const LOOKS_UNTIL_STALLED = 180;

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

const sum = (regions: Counts[], count: keyof Counts): number =>
  regions.reduce((total, region) => total + region[count], 0);

const isWhole = (id: string, regions: Region[]): boolean =>
  regionNames(id).every((name) => regions.some((region) => region.name === name && hasAll(region)));

interface Loading {
  id: string;
  failure: Error | null;
  quietLooks: number;
}

let loading: Loading | null = null;
let isWatching = false;
let reportLoss = (): void => undefined;

function watchOnce(): void {
  if (isWatching) return;
  isWatching = true;
  watchRegions(
    (region) => {
      if (packOf(region.name) !== loading?.id) return;
      loading.quietLooks = 0;
      // A load in which some tiles failed ends as "complete" too.
      if (region.state === 'complete' && region.requiredResourceCount > 0 && !hasAll(region)) {
        loading.failure ??= new Problem(CAUSES.incomplete);
      }
    },
    ({ name, message }) => {
      // The echo of a stop, which may come after the next start.
      if (/cancel/i.test(message)) return;
      if (packOf(name) === loading?.id) loading.failure ??= new Error(message);
      // On iOS the style pack, with the glyphs, can fail after the tiles are complete.
      else void dropIfWhole(name).catch(console.error);
    },
  );
}

async function dropIfWhole(name: string): Promise<void> {
  if (!isWhole(packOf(name), await listRegions())) return;
  await deleteRegion(name);
  reportLoss();
}

const pause = (signal: AbortSignal): Promise<void> =>
  new Promise((resume) => {
    const end = (): void => {
      clearTimeout(timer);
      signal.removeEventListener('abort', end);
      resume();
    };
    const timer = setTimeout(end, LOOK_EVERY_MS);
    signal.addEventListener('abort', end);
  });

/** Asks the device, since a load that has nothing left to fetch sends no event at all. */
async function untilWhole(state: Loading, { signal, onProgress }: Watch): Promise<void> {
  while (!signal.aborted) {
    const regions = (await listRegions()).filter(({ name }) => packOf(name) === state.id);
    if (state.failure) throw state.failure;
    if (isWhole(state.id, regions)) return;
    if (++state.quietLooks > LOOKS_UNTIL_STALLED) throw new Problem(CAUSES.stalled);
    onProgress(
      sum(regions, 'completedResourceCount') / (sum(regions, 'requiredResourceCount') || 1),
    );
    await pause(signal);
  }
  throw new Error('Stopped');
}

// A quota of nothing would refuse the tiles of a running download.
const freeUnusedTiles = async (): Promise<void> => (loading ? undefined : setDiskQuota(0));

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
        { isWhole: isWhole(id, regions), bytes: sum(regions, 'completedResourceSize') },
      ]),
    );
  },

  async download(id, range, watch) {
    const state = (loading = { id, failure: null, quietLooks: 0 });
    try {
      await setDiskQuota(NO_QUOTA);
      watchOnce();
      for (const region of regionsFor(id, range)) await loadRegion(region);
      await untilWhole(state, watch);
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
    await freeUnusedTiles();
  },

  async removeAll() {
    await deleteAllRegions();
    await freeUnusedTiles();
  },

  onLoss(listener) {
    reportLoss = listener;
  },
};
