// The journal's records, and the shapes that they are checked against when they are read from JSON.
// Moments are milliseconds since 1970, and quantities are metric.
import { z } from 'zod';
import { isDay } from '../quantities/day';

export const MAX_PHOTOS = 20;
// The range of a JavaScript Date.
const MAX_MOMENT = 8.64e15;

const isWithin = (value: unknown, limit: number): boolean =>
  typeof value === 'number' && Math.abs(value) <= limit;
const within = (limit: number): z.ZodNumber => z.number().min(-limit).max(limit);
const amount = z.number().min(0).nullable();

export const momentShape = within(MAX_MOMENT);
export const latLonShape = z.object({ lat: within(90), lon: within(180) });
/** A photo's id names its file, so no id can hold a dot or a slash. */
export const idShape = z.string().regex(/^[\w-]{1,64}$/);

const identity = { id: idShape, createdAt: momentShape, updatedAt: momentShape };

export const summitShape = latLonShape.extend({
  ...identity,
  osmId: z
    .string()
    .regex(/^-?\d+$/)
    .nullable(),
  name: z.string().min(1),
  elevationM: z.number().nullable(),
  isFavourite: z.boolean(),
  source: z.enum(['osm', 'manual']),
  /** The keys, between spaces, of the summits that a restore has merged into this one. */
  mergedKeys: z.string().nullable().default(null),
});
export type Summit = z.infer<typeof summitShape>;

export const ascentValuesShape = z.object({
  date: z.string().refine(isDay),
  durationMin: z.int().min(0).nullable(),
  distanceM: amount,
  gainM: amount,
  notes: z.string(),
});
export type AscentValues = z.infer<typeof ascentValuesShape>;
export type AscentFigures = Omit<AscentValues, 'date' | 'notes'>;

export const ascentShape = ascentValuesShape.extend({ ...identity, summitId: idShape });
export type Ascent = z.infer<typeof ascentShape> & { workoutId: string | null };

export const photoShape = z.object({
  id: idShape,
  width: z.int().positive(),
  height: z.int().positive(),
  takenAt: momentShape.nullable(),
});
/** `fileUri` is relative to the photo folder, since the iOS sandbox moves between app updates. */
export type Photo = z.infer<typeof photoShape> & { fileUri: string };

export const photoFileName = (photoId: string): string => `${photoId}.jpg`;

export type RoutePoint = [lat: number, lon: number, t: number];
export type PulsePoint = [t: number, bpm: number];

/** Drops impossible points. A tuple shape for each of thousands would hold the thread. */
const pointsWithin = <Point extends number[]>(...limits: Point): z.ZodType<Point[]> =>
  z
    .custom<unknown[]>(Array.isArray)
    .transform((points) =>
      points.filter(
        (it): it is Point => Array.isArray(it) && limits.every((max, i) => isWithin(it[i], max)),
      ),
    );

/** Health stores pass on whatever an app wrote, and one bad reading must not cost the workout. */
export const workoutShape = z.object({
  workoutId: z.string(),
  start: momentShape,
  end: momentShape,
  /** Time spent moving, where the health store tells it apart from pauses. */
  durationMin: z.number().min(0).catch(0),
  distanceM: amount.catch(null),
  activeKcal: amount.catch(null),
  hrAvg: amount.catch(null),
  hrMax: amount.catch(null),
  route: pointsWithin<RoutePoint>(90, 180, MAX_MOMENT),
  heartRate: pointsWithin<PulsePoint>(MAX_MOMENT, Number.MAX_VALUE),
});
export type WorkoutSnapshot = z.infer<typeof workoutShape>;

export interface WholeAscent extends Ascent {
  photos: Photo[];
  /** Null although there is a `workoutId` if the snapshot is damaged. */
  workout: WorkoutSnapshot | null;
}
