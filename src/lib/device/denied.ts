import { openSettings } from 'expo-linking';
import { ask } from './ask';

/** Explains a denied permission and offers the place where it can be granted. */
export async function explainDenied(title: string, message: string): Promise<void> {
  if (await ask({ title, message, confirm: 'Open settings', cancel: 'Not now' })) {
    await openSettings();
  }
}
