import { healthKit } from './healthkit';
import type { HealthStore } from './types';

export const healthStore: HealthStore | null = {
  source: healthKit,
  whenDenied:
    'No workouts could be read. Either permission was denied, or Health has no workouts yet. You can allow access in the Health app, under Sharing, Apps.',
};
