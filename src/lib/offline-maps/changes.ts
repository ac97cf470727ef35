import { hasExpired, withCheckedDates, type SavedArea } from '@/domain/offline/saved-area';
import { clock, correctedNow } from '../device/clock';
import { createQueue } from '../sqlite/connection';
import { mapStore } from './map-store';
import { deleteAllRecords, deleteRecord, readRecords, writeRecord } from './records';

// Each change reads before it writes, so none may run beside another.
const enqueue = createQueue();

/** Changes the stored area, or stores this one if it is new. */
export const changeSavedArea = (
  area: SavedArea,
  change: (stored: SavedArea) => Partial<SavedArea>,
): Promise<SavedArea> =>
  enqueue(async () => {
    const stored = (await readRecords()).areas.find(({ id }) => id === area.id) ?? area;
    const changed = { ...stored, ...change(stored) };
    await writeRecord(changed);
    await removePacks(packIdsOf(stored).filter((id) => !packIdsOf(changed).includes(id)));
    return changed;
  });

const packIdsOf = ({ map, nextMap }: SavedArea): string[] =>
  [map, nextMap].flatMap((pack) => pack?.id ?? []);

async function removePacks(ids: string[]): Promise<void> {
  for (const id of ids) await mapStore.remove(id);
}

/** Left over when the app ended part way. Any of them may be a damaged area's, and then all stay. */
async function removeStrayPacks(): Promise<void> {
  const { areas, damagedIds } = await readRecords();
  if (damagedIds.length > 0) return;
  const named = areas.flatMap(packIdsOf);
  await removePacks([...(await mapStore.list()).keys()].filter((id) => !named.includes(id)));
}

export const deleteSavedArea = (id: string): Promise<void> =>
  enqueue(async () => {
    const { areas } = await readRecords();
    await deleteRecord(id);
    await removePacks(areas.filter((area) => area.id === id).flatMap(packIdsOf));
    await removeStrayPacks();
  });

export const deleteSavedAreas = (): Promise<void> =>
  enqueue(async () => {
    await deleteAllRecords();
    if (mapStore.isAvailable()) await mapStore.removeAll();
  });

/** Mends records and their dates, and removes expired maps. Gives the areas that just lost theirs. */
export const tidySavedAreas = (): Promise<SavedArea[]> =>
  enqueue(async () => {
    const { areas, toRewrite } = await readRecords();
    const expired: SavedArea[] = [];
    for (const stored of areas) {
      const area = withCheckedDates(stored, clock.getState().check, Date.now());
      if (area.nextMap && hasExpired(area.nextMap, correctedNow())) {
        await mapStore.remove(area.nextMap.id);
        area.nextMap = null;
      }
      if (area.map && !area.map.phoneTimeAtRemoval && hasExpired(area.map, correctedNow())) {
        await mapStore.remove(area.map.id);
        area.map = { ...area.map, phoneTimeAtRemoval: Date.now() };
        expired.push(area);
      }
      const isChanged = JSON.stringify(area) !== JSON.stringify(stored);
      // On a full disk it is all done again next time, and the hiker is still told.
      if (isChanged || toRewrite.includes(stored)) await writeRecord(area).catch(() => undefined);
    }
    await removeStrayPacks();
    return expired;
  });
