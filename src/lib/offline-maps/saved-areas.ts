import type { CellRange } from '@/domain/geo/grid';
import {
  nameOfHighest,
  packsToKeep,
  type AreaWithPacks,
  type SavedArea,
} from '@/domain/offline/saved-area';
import { titleOfArea } from '@/domain/offline/words';
import { readPeaks } from '../area-cache/read-peaks';
import { mapStore } from './map-store';
import { forgetSavedArea, forgetSavedAreas, readSavedAreas } from './records';

const byTitle = (a: SavedArea, b: SavedArea): number =>
  titleOfArea(a).localeCompare(titleOfArea(b));

/** Every area with what the device holds of it. Packs that are expired or no area's are deleted. */
export async function inspectSavedAreas(): Promise<AreaWithPacks[]> {
  if (!mapStore.isAvailable()) return [];
  // Packs first: a record is written before its pack, so a new pack is never taken for a stray.
  const packs = await mapStore.list();
  const areas = await readSavedAreas();
  const wanted = packsToKeep(areas, Date.now());
  for (const id of [...packs.keys()].filter((id) => !wanted.includes(id))) {
    await mapStore.remove(id);
    packs.delete(id);
  }
  return areas.sort(byTitle).map((area) => ({
    area,
    held: area.map ? packs.get(area.map.id) : undefined,
    nextHeld: area.nextMap ? packs.get(area.nextMap.id) : undefined,
  }));
}

export async function deleteSavedArea(id: string): Promise<void> {
  await forgetSavedArea(id);
  await inspectSavedAreas();
}

export async function deleteSavedAreas(): Promise<void> {
  await forgetSavedAreas();
  if (mapStore.isAvailable()) await mapStore.removeAll();
}

/** Areas may share tiles, and each counts those in its own size. */
export async function readOfflineMapBytes(): Promise<number> {
  const areas = await inspectSavedAreas();
  const counted = areas.reduce(
    (sum, { held, nextHeld }) => sum + (held?.bytes ?? 0) + (nextHeld?.bytes ?? 0),
    0,
  );
  const ranges = areas.flatMap(({ area, held, nextHeld }) =>
    [held, nextHeld].flatMap((pack) => (pack ? [area.range] : [])),
  );
  const apart = ranges.reduce((sum, range) => sum + mapStore.estimateBytes([range]), 0);
  return counted && Math.round((counted * mapStore.estimateBytes(ranges)) / apart);
}

/** Ground whose peaks and paths "Clear searched areas" must leave. */
export const readRangesToKeep = async (): Promise<CellRange[]> =>
  (await readSavedAreas()).map(({ range }) => range);

export const readNameFor = async (range: CellRange): Promise<string | null> =>
  nameOfHighest(await readPeaks({ ...range, step: 1 }));
