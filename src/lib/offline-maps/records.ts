import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import type { SavedArea } from '@/domain/offline/saved-area';

// A key for each area, so that no write has to read first, and damage to one spares the others.
const PREFIX = 'saved-area/';

const pack = z.object({ id: z.string(), startedAt: z.number() }).nullable();
const record = z.object({
  id: z.string(),
  name: z.string().nullable(),
  range: z.object({ bottom: z.int(), left: z.int(), top: z.int(), right: z.int() }),
  map: pack,
  nextMap: pack,
  halvings: z.int(),
});

const storedKeys = async (): Promise<string[]> =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));

function parse(text: string | null): SavedArea[] {
  try {
    return [record.parse(JSON.parse(text ?? ''))];
  } catch {
    return [];
  }
}

export const readSavedAreas = async (): Promise<SavedArea[]> =>
  (await AsyncStorage.multiGet(await storedKeys())).flatMap(([, text]) => parse(text));

export const writeSavedArea = (area: SavedArea): Promise<void> =>
  AsyncStorage.setItem(PREFIX + area.id, JSON.stringify(area));

export const forgetSavedArea = (id: string): Promise<void> => AsyncStorage.removeItem(PREFIX + id);

export const forgetSavedAreas = async (): Promise<void> =>
  AsyncStorage.multiRemove(await storedKeys());
