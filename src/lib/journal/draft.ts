import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import type { AscentDraft } from '@/domain/journal/ascent-form';
import { isDay } from '@/domain/quantities/day';
import {
  ascentValuesShape,
  idShape,
  latLonShape,
  photoFileName,
  photoShape,
  workoutShape,
} from '@/domain/journal/records';

const KEY = 'ascent-draft';
const VERSION = 2;

const DRAFT: z.ZodType<AscentDraft> = z
  .object({
    // Format 1 had no version.
    version: z.int().max(VERSION).optional(),
    ascentId: idShape,
    isNew: z.boolean(),
    summit: latLonShape
      .extend({
        key: z.string(),
        summitId: idShape.nullable(),
        osmId: z.string().nullable(),
        name: z.string(),
        elevationM: z.number().nullable(),
        isFavourite: z.boolean(),
        ascentCount: z.int(),
      })
      .nullable(),
    units: z.enum(['metric', 'imperial']),
    stored: ascentValuesShape,
    text: z.record(z.enum(['date', 'durationMin', 'distanceM', 'gainM', 'notes']), z.string()),
    photos: z.array(photoShape.transform((it) => ({ ...it, fileUri: photoFileName(it.id) }))),
    workout: workoutShape.nullable(),
  })
  // A phone's date picker can show nothing but a day.
  .transform(({ version: _, ...draft }) =>
    isDay(draft.text.date) ? draft : { ...draft, text: { ...draft.text, date: draft.stored.date } },
  );

export type StoredDraft = AscentDraft | 'unreadable' | null;

export async function readStoredDraft(): Promise<StoredDraft> {
  try {
    const stored = await AsyncStorage.getItem(KEY);
    return stored === null ? null : DRAFT.parse(JSON.parse(stored));
  } catch {
    return 'unreadable';
  }
}

/** The editor's unsaved work, if the app was ended while it was open. */
export async function loadDraft(): Promise<AscentDraft | null> {
  const draft = await readStoredDraft();
  return draft === 'unreadable' ? null : draft;
}

export const storeDraft = (draft: AscentDraft): Promise<void> =>
  AsyncStorage.setItem(KEY, JSON.stringify({ ...draft, version: VERSION }));

export const forgetDraft = (): Promise<void> => AsyncStorage.removeItem(KEY);
