import AsyncStorage from '@react-native-async-storage/async-storage';
import type { AscentDraft } from '@/domain/journal/ascent-form';

const KEY = 'ascent-draft';

/** The editor's unsaved work, if the app was ended while it was open. */
export async function loadDraft(): Promise<AscentDraft | null> {
  return JSON.parse((await AsyncStorage.getItem(KEY)) ?? 'null') as AscentDraft | null;
}

export const storeDraft = (draft: AscentDraft): Promise<void> =>
  AsyncStorage.setItem(KEY, JSON.stringify(draft));

export const forgetDraft = (): Promise<void> => AsyncStorage.removeItem(KEY);
