import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import type { SavedArea } from '@/domain/offline/saved-area';

// Each area is written twice under keys of its own, so that damage to one text costs nothing.
const PREFIXES = ['saved-area/', 'copy-of-saved-area/'];
const keysOf = (id: string): string[] => PREFIXES.map((prefix) => prefix + id);

const pack = z.object({
  id: z.string(),
  startedAt: z.number(),
  phoneTimeAtStart: z.number().optional(),
  isDateChecked: z.boolean().optional(),
  phoneTimeAtRemoval: z.number().optional(),
});
const record = z.object({
  id: z.string(),
  name: z.string().nullable(),
  range: z.object({ bottom: z.int(), left: z.int(), top: z.int(), right: z.int() }),
  map: pack.nullable(),
  nextMap: pack.nullable(),
  halvings: z.int(),
});

const storedKeys = async (): Promise<string[]> =>
  (await AsyncStorage.getAllKeys()).filter((key) => PREFIXES.some((it) => key.startsWith(it)));

function parse(text: string | null): SavedArea[] {
  try {
    return [record.parse(JSON.parse(text ?? ''))];
  } catch {
    return [];
  }
}

export interface Records {
  areas: SavedArea[];
  /** Those of the areas that have only one good copy. */
  toRewrite: SavedArea[];
  /** Areas that have none. */
  damagedIds: string[];
}

export async function readRecords(): Promise<Records> {
  const texts = new Map(await AsyncStorage.multiGet(await storedKeys()));
  const records: Records = { areas: [], toRewrite: [], damagedIds: [] };
  // A key without a text was deleted between the two reads.
  const ids = [...texts].flatMap(([key, text]) => (text === null ? [] : key.split('/')[1]!));
  for (const id of new Set(ids)) {
    const [area, copy] = keysOf(id).flatMap((key) => parse(texts.get(key) ?? null));
    if (area) records.areas.push(area);
    else records.damagedIds.push(id);
    if (area && !copy) records.toRewrite.push(area);
  }
  return records;
}

export const writeRecord = (area: SavedArea): Promise<void> =>
  AsyncStorage.multiSet(keysOf(area.id).map((key) => [key, JSON.stringify(area)]));

export const deleteRecord = (id: string): Promise<void> => AsyncStorage.multiRemove(keysOf(id));

export const deleteAllRecords = async (): Promise<void> =>
  AsyncStorage.multiRemove(await storedKeys());
