import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';
import { WAY_WORDS, type WayKind } from '@/domain/trails/traits';
import type { WayUp } from '@/domain/trails/ways-up/way-up';

const KEY = 'way-up';
const VERSION = 1;

const place = { lat: z.number(), lon: z.number() };
const traits = z.object({
  kind: z.enum(Object.keys(WAY_WORDS) as WayKind[]),
  grade: z.int().min(0).max(6).nullable(),
  flags: z.int(),
  notes: z.string().nullable(),
});
const way = z
  .object({
    startKind: z.enum(['parking', 'trailhead', 'road']),
    landmark: z
      .object({
        name: z.string(),
        metres: z.number(),
        heading: z.number(),
        isNamesake: z.boolean(),
      })
      .nullable(),
    line: z.array(z.object({ ...place, atM: z.number() })).min(2),
    legs: z.array(z.object({ traits, metres: z.number(), to: z.int() })).min(1),
    lengthM: z.number(),
    shortM: z.number(),
    beyond: traits.nullable(),
    follows: z.array(z.object({ name: z.string(), metres: z.number() })),
    huts: z.array(z.object({ name: z.string(), atM: z.number() })),
  })
  .refine(({ legs, line }) =>
    legs.every(({ to }) => to > 0 && to < line.length),
  ) satisfies z.ZodType<WayUp>;
const peak = z.object({
  ...place,
  key: z.string(),
  osmId: z.string().nullable(),
  name: z.string(),
  elevationM: z.number().nullable(),
});
const stored = z.object({ version: z.literal(VERSION), peak, way });

/** A copy, so that nothing that happens to the cache takes it from someone who is walking it. */
export interface ChosenWay {
  peak: z.infer<typeof peak>;
  way: WayUp;
}

interface WaysDrawn {
  chosen: ChosenWay | null;
  /** The ways on the open card. */
  offered: WayUp[];
}

export const useWaysDrawn = create<WaysDrawn>(() => ({ chosen: null, offered: [] }));

export const offerWays = (offered: WayUp[]): void => useWaysDrawn.setState({ offered });

export async function chooseWay(top: ChosenWay['peak'], chosenWay: WayUp): Promise<void> {
  const chosen = { peak: peak.parse(top), way: chosenWay };
  useWaysDrawn.setState({ chosen });
  await AsyncStorage.setItem(KEY, JSON.stringify({ version: VERSION, ...chosen }));
}

export async function closeWay(): Promise<void> {
  useWaysDrawn.setState({ chosen: null });
  await AsyncStorage.removeItem(KEY);
}

/** Brings back the way that was drawn when the app last ended. One that is unreadable is not drawn. */
export async function loadChosenWay(): Promise<void> {
  const found = await AsyncStorage.getItem(KEY)
    .then((text) => (text === null ? null : stored.parse(JSON.parse(text))))
    .catch(() => null);
  if (!found) return;
  useWaysDrawn.setState(({ chosen }) => ({
    chosen: chosen ?? { peak: found.peak, way: found.way },
  }));
}
