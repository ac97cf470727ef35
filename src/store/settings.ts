import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { MAX_ZOOM, type MapPlace } from '@/domain/map/camera';
import type { ListSort, SortDir } from '@/domain/journal/summit-list';
import type { Units } from '@/domain/quantities/units';
import { latLonShape, momentShape } from '@/domain/journal/records';

export interface Settings {
  units: Units;
  healthEnabled: boolean;
  listSort: ListSort;
  sortDir: SortDir;
  lastMapCenter: MapPlace | null;
  lastBackupAt: number | null;
}

// Each setting falls back by itself, so that one bad value costs no other.
const SHAPE: z.ZodType<Settings> = z.object({
  units: z.enum(['metric', 'imperial']).catch('metric'),
  healthEnabled: z.boolean().catch(false),
  listSort: z.enum(['height', 'name', 'count']).catch('height'),
  sortDir: z.enum(['asc', 'desc']).catch('desc'),
  lastMapCenter: latLonShape
    .extend({ zoom: z.number().min(0).max(MAX_ZOOM) })
    .nullable()
    .catch(null),
  lastBackupAt: momentShape.nullable().catch(null),
});

const DEFAULTS = SHAPE.parse({});

export const useSettings = create<Settings>()(
  persist(() => DEFAULTS, {
    name: 'settings',
    version: 2,
    storage: createJSONStorage(() => AsyncStorage),
    migrate: (stored) => stored,
    merge: (stored) => SHAPE.safeParse(stored).data ?? DEFAULTS,
    skipHydration: true,
  }),
);

/** On a full disk the change holds until the app ends. */
export const changeSettings = (change: Partial<Settings>): void =>
  void Promise.resolve(useSettings.setState(change)).catch(() => undefined);

/** Unreadable settings leave the defaults in place. */
export const loadSettings = async (): Promise<void> => useSettings.persist.rehydrate();

export const resetSettings = (): void => changeSettings(DEFAULTS);
