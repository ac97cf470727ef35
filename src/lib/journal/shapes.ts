// What stored JSON must look like. A draft, the settings and a backup are checked when read.
import { z } from 'zod';
import { isDay } from '@/domain/quantities/day';

// The range of a JavaScript Date.
export const momentShape = z.number().min(-8.64e15).max(8.64e15);

export const dayShape = z.string().refine(isDay);

const latitude = z.number().min(-90).max(90);
const longitude = z.number().min(-180).max(180);
export const latLonShape = z.object({ lat: latitude, lon: longitude });

const amount = z.number().min(0).nullable();

export const figuresShape = z.object({
  durationMin: z.int().min(0).nullable(),
  distanceM: amount,
  gainM: amount,
});

/** A photo's id names its file, so no id can hold a dot or a slash. */
export const idShape = z.string().regex(/^[\w-]{1,64}$/);

export const photoShape = z.object({
  id: idShape,
  width: z.int().positive(),
  height: z.int().positive(),
  takenAt: momentShape.nullable(),
});

export const workoutShape = z.object({
  workoutId: z.string(),
  start: momentShape,
  end: momentShape,
  durationMin: z.number().min(0),
  distanceM: amount,
  activeKcal: amount,
  hrAvg: amount,
  hrMax: amount,
  route: z.array(z.tuple([latitude, longitude, momentShape])),
  heartRate: z.array(z.tuple([momentShape, z.number()])),
});
