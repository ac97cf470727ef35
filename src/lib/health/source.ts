// The browser's. Phones take source.ios.ts or source.android.ts, so the canned workouts never reach one.
import { demo } from '../demo/demo';
import { ask } from '../device/ask';
import { cannedWorkouts, localHealthSource } from './local';
import type { HealthSource } from './types';

const near = demo?.opening;

const askUser = (): Promise<boolean> =>
  ask({
    title: 'Demo health store',
    message: 'Let this app read the made-up workouts?',
    confirm: 'Allow',
    cancel: 'Deny',
  });

export const healthSource: HealthSource | undefined =
  near && localHealthSource(() => cannedWorkouts(near), askUser);
