import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { persist, type PersistStorage, type StorageValue } from 'zustand/middleware';
import { following, NO_DAY, type WalkingDay } from '@/domain/walks/day';
import { dayOfVersionOne, storedDay } from '@/domain/walks/stored-day';
import type { Walk } from '@/domain/walks/walk';

const storage: PersistStorage<unknown> = {
  async getItem(key) {
    const stored = JSON.parse(
      (await AsyncStorage.getItem(key)) ?? 'null',
    ) as StorageValue<unknown> | null;
    // Version 1 had its fields beside its number.
    return stored?.version === 1 ? { version: 1, state: stored } : stored;
  },
  setItem: (key, value) => AsyncStorage.setItem(key, JSON.stringify(value)),
  removeItem: (key) => AsyncStorage.removeItem(key),
};

/** One that is unreadable is not drawn, and stays as it is until another walk is followed. */
export const useWalkingDay = create<WalkingDay>()(
  persist(() => NO_DAY, {
    name: 'way-up',
    version: 2,
    storage,
    migrate: dayOfVersionOne,
    merge: (stored, current) => (stored ? storedDay.parse(stored) : current),
    skipHydration: true,
  }),
);

export const loadWalkingDay = async (): Promise<void> => useWalkingDay.persist.rehydrate();

/** It takes effect at once, and rejects if it could not be stored. */
export const changeDay = async (
  change: (day: WalkingDay) => Partial<WalkingDay>,
): Promise<void> => {
  await useWalkingDay.setState(change);
};

export const followWalk = (walk: Walk): Promise<void> =>
  changeDay((day) => following(day, walk, Date.now()));

export const closeWalk = (): Promise<void> =>
  changeDay(() => ({ followed: null, resume: null, activeAt: Date.now() }));
