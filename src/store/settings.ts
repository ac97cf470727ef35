import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { MapPlace } from '@/domain/map/camera';
import type { ListSort, SortDir } from '@/domain/journal/summit-list';
import type { Units } from '@/domain/quantities/units';

export interface Settings {
  units: Units;
  healthEnabled: boolean;
  listSort: ListSort;
  sortDir: SortDir;
  lastMapCenter: MapPlace | null;
}

const DEFAULTS: Settings = {
  units: 'metric',
  healthEnabled: false,
  listSort: 'height',
  sortDir: 'desc',
  lastMapCenter: null,
};

export const useSettings = create<Settings>()(
  persist(() => DEFAULTS, {
    name: 'settings',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export const changeSettings = (change: Partial<Settings>): void =>
  void useSettings.setState(change);

/** Unreadable settings leave the defaults in place. */
export const loadSettings = async (): Promise<void> => useSettings.persist.rehydrate();

export async function eraseSettings(): Promise<void> {
  changeSettings(DEFAULTS);
  await AsyncStorage.removeItem('settings');
}
