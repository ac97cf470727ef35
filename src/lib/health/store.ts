// The browser's. Phones take store.ios.ts or store.android.ts, so the canned workouts never reach one.
import { demo } from '../demo/demo';
import { ask } from '../device/ask';
import { cannedWorkouts, localHealthSource } from './local';
import type { HealthStore } from './types';

const near = demo?.opening;

export const healthStore: HealthStore | null = near
  ? {
      source: localHealthSource(
        () => cannedWorkouts(near),
        () =>
          ask({
            title: 'Demo health store',
            message: 'Let this app read the made-up workouts?',
            confirm: 'Allow',
            cancel: 'Deny',
          }),
      ),
      whenDenied: 'Permission to read workouts was denied. Turn the switch on to be asked again.',
    }
  : null;
