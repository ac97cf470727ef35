import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import { correctedTime, type ClockCheck } from '@/domain/offline/clock';

const STORED = z.object({ check: z.object({ phoneTime: z.number(), serverTime: z.number() }) });

/** The last comparison of the phone's clock with the date in a server's reply. */
export const clock = createStore(
  persist((): { check: ClockCheck | null } => ({ check: null }), {
    name: 'clock-check',
    storage: createJSONStorage(() => AsyncStorage),
    merge: (stored, current) => STORED.safeParse(stored).data ?? current,
    skipHydration: true,
  }),
);

/** On a full disk the check holds until the app ends. */
export function noteServerTime(serverTime: number): void {
  const check = { phoneTime: Date.now(), serverTime };
  Promise.resolve(clock.setState({ check })).catch(() => undefined);
}

export const correctedNow = (): number => correctedTime(Date.now(), clock.getState().check);
