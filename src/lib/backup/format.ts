// The backup file, as docs/backup.md describes it. What was released must stay readable.
import { z } from 'zod';
import { ascentShape, photoShape, summitShape, type Summit } from '@/domain/journal/records';
import { keyOfSummit } from '@/domain/peaks/peaks';
import { mapInSlices } from '@/domain/slices';
import { ascentTitle, leftOutLine } from './wording';

export const APP = 'hiking-summit-journal';
export const FORMAT = 3;
export const RECORDS_FILE = 'journal.json';

// A file in the zip is read whole, so one that claims to be larger is refused unread.
export const MAX_RECORDS_BYTES = 100e6;
export const MAX_PHOTO_BYTES = 50e6;
export const MAX_WORKOUT_BYTES = 2e6;

const PHOTO = photoShape.extend({ file: z.string().nullable() });
const ASCENT = ascentShape.extend({
  photos: z.array(z.unknown()),
  workout: z.object({ id: z.string(), file: z.string() }).nullable(),
});

export type BackedUpAscent = Omit<z.infer<typeof ASCENT>, 'photos'> & {
  photos: z.infer<typeof PHOTO>[];
};

export interface Records {
  summits: Summit[];
  ascents: BackedUpAscent[];
  /** A line for the user about each thing that cannot be saved or restored. Later steps add theirs. */
  leftOut: string[];
  titleOf: (ascent: unknown) => string;
}

const textAt = (record: unknown, field: string): string =>
  String((record as Record<string, string> | null)?.[field] ?? '');

/** Saving and restoring both pass their records through this. A bad record costs only itself. */
export async function checkRecords(summits: unknown[], ascents: unknown[]): Promise<Records> {
  const leftOut: string[] = [];
  const seen = new Set<string>();
  function check<T extends { id: string; osmId?: string | null }>(
    shape: z.ZodType<T>,
    record: unknown,
    title: string,
    what: string,
  ): T[] {
    const { data, error } = shape.safeParse(record);
    const keys = data ? [data.id, keyOfSummit(data.id, data.osmId ?? null)] : [];
    if (data && !keys.some((key) => seen.has(what + key))) {
      for (const key of keys) seen.add(what + key);
      return [data];
    }
    const field = error?.issues[0]!.path.join('.') || 'record';
    leftOut.push(
      leftOutLine(title, what, data ? 'is listed twice' : `has a wrong or missing ${field}`),
    );
    return [];
  }

  const soundSummits = await mapInSlices(summits, (summit, i) =>
    check(summitShape, summit, textAt(summit, 'name') || `Summit ${i + 1}`, 'the summit'),
  );
  const names = new Map(soundSummits.flat().map(({ id, name }) => [id, name]));
  const titleOf = (ascent: unknown): string =>
    ascentTitle(names.get(textAt(ascent, 'summitId')), textAt(ascent, 'date'));
  const onKnownSummit = ASCENT.refine(({ summitId }) => names.has(summitId), { path: ['summit'] });
  const soundAscents = await mapInSlices(ascents, (record) => {
    const title = titleOf(record);
    return check(onKnownSummit, record, title, 'the ascent').map((ascent) => ({
      ...ascent,
      photos: ascent.photos.flatMap((photo) => check(PHOTO, photo, title, 'a photo')),
    }));
  });
  return { summits: soundSummits.flat(), ascents: soundAscents.flat(), leftOut, titleOf };
}
