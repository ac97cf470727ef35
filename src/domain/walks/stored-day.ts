import { z } from 'zod';
import { PLACE_WORDS, type PlaceKind } from '../places/places';
import { WAY_WORDS, type WayKind } from '../trails/traits';
import { following, NO_DAY, type WalkingDay } from './day';
import { START_KINDS } from './walk';

const place = z.object({ lat: z.number(), lon: z.number() });
const traits = z.object({
  kind: z.enum(Object.keys(WAY_WORDS) as WayKind[]),
  grade: z.int().min(0).max(6).nullable(),
  flags: z.int(),
  notes: z.string().nullable(),
});
const kind = z.enum(['peak', 'trail', ...(Object.keys(PLACE_WORDS) as PlaceKind[])]);
const subject = place.extend({
  kind,
  key: z.string(),
  name: z.string(),
  elevationM: z.number().nullable(),
});
const landmark = z.object({
  name: z.string(),
  metres: z.number(),
  heading: z.number(),
  isNamesake: z.boolean(),
  village: place.optional(),
  aboveM: z.number().optional(),
});
const walk = z
  .object({
    subject,
    startKind: z.enum(START_KINDS),
    startLandmark: landmark.nullable(),
    endLandmark: landmark.nullable(),
    line: z.array(place.extend({ atM: z.number() })).min(2),
    legs: z.array(z.object({ traits, lengthM: z.number(), to: z.int().min(0) })).min(1),
    lengthM: z.number(),
    shortM: z.number(),
    nearerPath: traits.nullable(),
    isUnchecked: z.boolean(),
    follows: z.array(z.object({ name: z.string(), metres: z.number() })),
    sights: z.array(z.object({ kind, name: z.string(), atM: z.number() })),
    profile: z
      .array(z.object({ atM: z.number(), heightM: z.number() }))
      .min(1)
      .nullable(),
  })
  .refine(({ legs, line }) => legs.every(({ to }) => to < line.length));

export const storedDay: z.ZodType<WalkingDay> = z.object({
  followed: walk.nullable(),
  resume: z.object({ atM: z.number(), isReturning: z.boolean() }).nullable(),
  start: subject.nullable(),
  activeAt: z.number(),
  outings: z.array(
    z.object({
      peakKey: z.string(),
      distanceM: z.number(),
      gainM: z.number().nullable(),
      isFromHere: z.boolean(),
    }),
  ),
});

const fields = z.looseObject({});
const versionOne = z.object({
  peak: fields,
  way: z.looseObject({ legs: z.array(fields), huts: z.array(fields) }),
});

/** Version 1 held a way up and its peak, from before gates and fords were known. */
export function dayOfVersionOne(stored: unknown): WalkingDay {
  const { peak, way } = versionOne.parse(stored);
  const followed = walk.parse({
    ...way,
    subject: { ...peak, kind: 'peak' },
    startLandmark: way.landmark,
    endLandmark: null,
    legs: way.legs.map((leg) => ({ ...leg, lengthM: leg.metres })),
    nearerPath: way.beyond,
    isUnchecked: true,
    sights: way.huts.map((hut) => ({ ...hut, kind: 'hut' })),
    profile: null,
  });
  return following(NO_DAY, followed, 0);
}
