// The backup file, as docs/backup.md describes it. What was released must stay readable.
import { z } from 'zod';
import {
  dayShape,
  figuresShape,
  idShape,
  latLonShape,
  momentShape,
  photoShape,
} from '../journal/shapes';

export const APP = 'hiking-summit-journal';
export const FORMAT = 2;
export const RECORDS_FILE = 'journal.json';

// A file in the zip is read whole, so one that claims to be larger is refused unread.
export const MAX_RECORDS_BYTES = 100e6;
export const MAX_PHOTO_BYTES = 50e6;
export const MAX_WORKOUT_BYTES = 2e6;

const edits = { id: idShape, createdAt: momentShape, updatedAt: momentShape };

export const markShape = z.object({ app: z.literal(APP), format: z.int().min(FORMAT) });

/** Each record is checked by itself, so that the screen can draw between them. */
export const recordsShape = z.object({
  summits: z.array(z.unknown()),
  ascents: z.array(z.unknown()),
});

export const summitShape = latLonShape
  .extend({
    ...edits,
    osmId: z
      .string()
      .regex(/^-?\d+$/)
      .nullable(),
    name: z.string().min(1),
    elevationM: z.number().nullable(),
    isFavourite: z.boolean(),
    source: z.enum(['osm', 'manual']),
  })
  .refine(({ osmId, source }) => (osmId === null) === (source === 'manual'), {
    path: ['source'],
  });

export const ascentShape = figuresShape.extend({
  ...edits,
  summitId: idShape,
  date: dayShape,
  notes: z.string(),
  photos: z.array(photoShape.extend({ file: z.string().nullable() })),
  workout: z.object({ id: z.string(), file: z.string() }).nullable(),
});

export type BackedUpAscent = z.infer<typeof ascentShape>;
