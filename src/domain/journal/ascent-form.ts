import type { Day } from '../quantities/day';
import { checkForm, keepUntouched, type CheckedForm } from '../quantities/checked';
import {
  lengthAsTyped,
  readDuration,
  readLength,
  readNotes,
  readPastDay,
  type LengthRule,
} from '../quantities/fields';
import { formatClock } from '../quantities/format';
import type { Peak } from '../peaks/peaks';
import type { AscentValues, Photo, WholeAscent, WorkoutSnapshot } from './records';
import { distanceUnit, heightUnit, type Units } from '../quantities/units';

const DISTANCE: LengthRule = { label: 'Distance', min: 0, max: 200_000, example: '12.5' };
const GAIN: LengthRule = { label: 'Elevation gain', min: 0, max: 9000, example: '1100' };

export type AscentText = Record<keyof AscentValues, string>;

/** All that the editor holds. It is stored as it changes, so that it outlives the app. */
export interface AscentDraft {
  ascentId: string;
  isNew: boolean;
  summit: Peak | null;
  units: Units;
  /** The exact values behind the text, for the fields that stay untouched. */
  stored: AscentValues;
  text: AscentText;
  photos: Photo[];
  workout: WorkoutSnapshot | null;
}

const asText = (values: AscentValues, units: Units): AscentText => ({
  date: values.date,
  durationMin: values.durationMin === null ? '' : formatClock(values.durationMin),
  distanceM: lengthAsTyped(values.distanceM, distanceUnit[units]),
  gainM: lengthAsTyped(values.gainM, heightUnit[units]),
  notes: values.notes,
});

export function startDraft(
  from: WholeAscent | { id: string; date: Day },
  summit: Peak | null,
  units: Units,
): AscentDraft {
  const ascent = 'summitId' in from ? from : null;
  const stored = {
    date: from.date,
    durationMin: ascent?.durationMin ?? null,
    distanceM: ascent?.distanceM ?? null,
    gainM: ascent?.gainM ?? null,
    notes: ascent?.notes ?? '',
  };
  return {
    ascentId: from.id,
    isNew: ascent === null,
    summit,
    units,
    stored,
    text: asText(stored, units),
    photos: ascent?.photos ?? [],
    workout: ascent?.workout ?? null,
  };
}

/** Fills in the workout's figures. A distance within the limit stays exact behind its rounded text. */
export function withWorkoutFigures(draft: AscentDraft, workout: WorkoutSnapshot): AscentDraft {
  const { durationMin, distanceM } = asText({ ...draft.stored, ...workout }, draft.units);
  const isExact = workout.distanceM !== null && workout.distanceM <= DISTANCE.max;
  return {
    ...draft,
    stored: isExact ? { ...draft.stored, distanceM: workout.distanceM } : draft.stored,
    text: { ...draft.text, durationMin, distanceM: distanceM || draft.text.distanceM },
  };
}

export function checkDraft(
  { text, stored, units, summit }: AscentDraft,
  today: Day,
): CheckedForm<AscentValues & { summit: Peak }> {
  const untouched = keepUntouched(stored, asText(stored, units), text);
  return checkForm({
    summit: summit ? { value: summit } : { error: 'Choose a summit.' },
    date: untouched('date') ?? readPastDay(text.date, today),
    durationMin: untouched('durationMin') ?? readDuration(text.durationMin),
    distanceM: untouched('distanceM') ?? readLength(text.distanceM, DISTANCE, distanceUnit[units]),
    gainM: untouched('gainM') ?? readLength(text.gainM, GAIN, heightUnit[units]),
    notes: untouched('notes') ?? readNotes(text.notes),
  });
}

const fingerprint = ({ summit, text, photos, workout }: AscentDraft): string =>
  JSON.stringify([summit?.key, text, photos.map(({ id }) => id), workout?.workoutId]);

export const draftsDiffer = (a: AscentDraft, b: AscentDraft): boolean =>
  fingerprint(a) !== fingerprint(b);
