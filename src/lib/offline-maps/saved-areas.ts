import { holdsRange, type CellRange } from '@/domain/geo/grid';
import {
  areaStateOf,
  nameOfHighest,
  type AreaState,
  type AreaWithPacks,
  type SavedArea,
} from '@/domain/offline/saved-area';
import { titleOfArea } from '@/domain/offline/words';
import { readPeaks } from '../area-cache/read-peaks';
import { readSearchedAreas } from '../area-cache/searched-areas';
import { correctedNow } from '../device/clock';
import { Problem } from '../problems';
import { CAUSES } from './failure';
import { mapStore } from './map-store';
import { readRecords } from './records';

const byTitle = (a: SavedArea, b: SavedArea): number =>
  titleOfArea(a).localeCompare(titleOfArea(b));

/** Every area with what the device holds of it. */
export async function inspectSavedAreas(): Promise<{
  areas: AreaWithPacks[];
  damagedIds: string[];
}> {
  if (!mapStore.isAvailable()) return { areas: [], damagedIds: [] };
  const { areas, damagedIds } = await readRecords();
  const packs = await mapStore.list();
  const withPacks = (area: SavedArea): AreaWithPacks => ({
    area,
    held: area.map ? packs.get(area.map.id) : undefined,
    nextHeld: area.nextMap ? packs.get(area.nextMap.id) : undefined,
  });
  return { areas: areas.sort(byTitle).map(withPacks), damagedIds };
}

export async function readAreaStates(): Promise<AreaState[]> {
  const [{ areas }, searched] = await Promise.all([inspectSavedAreas(), readSearchedAreas()]);
  return areas.map((found) => areaStateOf(found, searched, correctedNow()));
}

/** Areas may share tiles, and each counts those in its own size. */
export async function readOfflineMapBytes(): Promise<number> {
  const { areas } = await inspectSavedAreas();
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
export async function readRangesToKeep(): Promise<CellRange[]> {
  const { areas, damagedIds } = await readRecords();
  if (damagedIds.length > 0) throw new Problem(CAUSES.damaged);
  return areas.map(({ range }) => range);
}

/** The highest peak that no other area is named after, leaving aside areas that this one covers. */
export async function readNameFor(range: CellRange): Promise<string | null> {
  const others = (await readRecords()).areas.filter((area) => !holdsRange(range, area.range));
  const peaks = await readPeaks({ ...range, step: 1 });
  return nameOfHighest(peaks.filter((peak) => !others.some(({ name }) => name === peak.name)));
}
