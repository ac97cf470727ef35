import { selectionAsync } from 'expo-haptics';

/** A light tick. A phone without the motor just stays still. */
export const tick = (): void => void selectionAsync().catch(() => undefined);
