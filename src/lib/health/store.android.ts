import { healthConnect } from './health-connect';
import type { HealthStore } from './types';

export const healthStore: HealthStore | null = {
  source: healthConnect,
  whenDenied:
    'Permission to read workouts was denied. You can allow it in Health Connect, under App permissions.',
};
