import Mapbox from '@rnmapbox/maps';
import { NativeEventEmitter, NativeModules, type NativeModule } from 'react-native';
import type { Box } from '@/domain/geo/geo';
import { TOP_ZOOM } from '@/domain/offline/mapbox-sources';
import { prepareMapbox } from '../device/mapbox';
import { messageOf } from '../problems';
import { createQueue } from '../sqlite/connection';

const NO_QUOTA = 1e12;

export interface Counts {
  requiredResourceCount: number;
  completedResourceCount: number;
  completedResourceSize: number;
}

export interface Region extends Counts {
  name: string;
}

export interface RegionOrder {
  name: string;
  styleURL: string;
  tilesets: string[];
  box: Box;
  minZoom: number;
}

interface OfflineModule extends NativeModule {
  createPack(options: Mapbox.OfflineCreatePackOptions): Promise<unknown>;
  getPacks(): Promise<(Counts & { metadata: string })[]>;
  pausePackDownload(name: string): Promise<void>;
  deletePack(name: string): Promise<void>;
  resetDatabase(): Promise<void>;
}

// The library's offlineManager hides the counts, goes on listing packs that are gone, stops
// listening at a "complete" of 0 of 0, and cannot resume with the terrain on Android.
const native = NativeModules.RNMBXOfflineModule as OfflineModule;
const { OfflineCallbackName } = NativeModules.RNMBXModule as {
  OfflineCallbackName: Record<'Progress' | 'Error', string>;
};

// A listing fails as a whole if a region vanishes meanwhile, so listing and deleting take turns.
const enqueue = createQueue();

export async function listRegions(): Promise<Region[]> {
  await prepareMapbox();
  // iOS says that a region is deleted before it is gone.
  const regions = await enqueue(() => native.getPacks().catch(() => native.getPacks()));
  return regions.map((region) => ({
    ...region,
    name: (JSON.parse(region.metadata) as { name: string }).name,
  }));
}

/** Resolves when the download starts. For a name in use, only what it lacks is fetched. */
export async function loadRegion({ box, ...order }: RegionOrder): Promise<void> {
  await native.createPack(
    new Mapbox.OfflineCreatePackOptions({
      ...order,
      maxZoom: TOP_ZOOM,
      bounds: [
        [box.east, box.north],
        [box.west, box.south],
      ],
    }),
  );
}

/** It is refused only when there is nothing to stop. */
export const stopRegion = (name: string): Promise<void> =>
  native.pausePackDownload(name).catch(() => undefined);

/** Does nothing for a region that has not been listed or loaded since the app started. */
export const deleteRegion = (name: string): Promise<void> =>
  enqueue(() => native.deletePack(name)).catch((error: unknown) => {
    if (!/already been deleted/.test(messageOf(error))) throw error;
  });

/** The style packs go too. */
export async function deleteAllRegions(): Promise<void> {
  await prepareMapbox();
  await enqueue(() => native.resetDatabase());
}

/** Mapbox keeps the tiles of a deleted region until a quota pushes them out. It spares those in use. */
export async function freeUnusedTiles(): Promise<void> {
  await prepareMapbox();
  const store = await Mapbox.TileStore.shared();
  await store.setOption('disk-quota', 'Maps', 0);
  // The store also caches the tiles that are browsed, and would go on refusing those.
  await store.setOption('disk-quota', 'Maps', NO_QUOTA);
}

export function watchRegions(
  onProgress: (progress: Region & { state: string }) => void,
  onError: (error: { name: string; message: string }) => void,
): void {
  const events = new NativeEventEmitter(native);
  events.addListener(OfflineCallbackName.Progress, ({ payload }: { payload: never }) =>
    onProgress(payload),
  );
  events.addListener(OfflineCallbackName.Error, ({ payload }: { payload: never }) =>
    onError(payload),
  );
}
