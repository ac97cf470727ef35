// What a save or a restore did, and the lines that tell it. The first line sums up the others.
import { hasAny, type MergedFields } from '@/domain/journal/merge';
import type { AscentValues, Summit, WorkoutSnapshot } from '@/domain/journal/records';
import { isDay } from '@/domain/quantities/day';
import { MAX_NOTES, readNotes } from '@/domain/quantities/fields';
import {
  formatCount,
  formatDay,
  formatDistance,
  formatHeight,
  formatHoursAndMinutes,
  formatMoment,
  formatNumber,
} from '@/domain/quantities/format';
import type { Units } from '@/domain/quantities/units';
import { mapInSlices } from '@/domain/slices';

type Counts = Record<'summit' | 'ascent' | 'photo', number>;

export interface Saved {
  saved: Counts;
  leftOut: string[];
}

interface Values extends Summit, AscentValues {
  summitName: string;
  workout: WorkoutSnapshot;
  otherWorkout: WorkoutSnapshot;
}

/** A summit or an ascent that both sides have. */
export type SharedRecord = MergedFields<Values> & { kind: 'summit' | 'ascent'; title: string };

export interface Restored {
  added: Counts;
  shared: SharedRecord[];
  photosRepaired: number;
  leftOut: string[];
  wasJournalSetAside?: boolean;
}

export const ascentTitle = (summitName: string | undefined, date: string): string =>
  `${summitName ?? 'Unknown summit'}, ${isDay(date) ? formatDay(date) : date}`;

export const leftOutLine = (title: string, what: string, why = 'is missing or damaged'): string =>
  `${title}: left out ${what}, which ${why}.`;

function joinWithAnd(parts: unknown[]): string {
  const given = parts.filter(Boolean);
  return [given.slice(0, -1).join(', '), given.at(-1)].filter(Boolean).join(' and ');
}

const listCounts = (counts: Partial<Counts>): string =>
  joinWithAnd(Object.entries(counts).map(([noun, count]) => count && formatCount(count, noun)));

const TOO_LONG = `kept whole, but over ${formatNumber(MAX_NOTES)} characters, so an edit must shorten them`;

const listValues = (it: Partial<Values>, units: Units): string =>
  joinWithAnd([
    it.name && `the name “${it.name}”`,
    it.elevationM !== undefined && `elevation ${formatHeight(it.elevationM, units)}`,
    it.lat !== undefined && `latitude ${formatNumber(it.lat, 6)}°`,
    it.lon !== undefined && `longitude ${formatNumber(it.lon, 6)}°`,
    it.isFavourite !== undefined && (it.isFavourite ? 'a star' : 'no star'),
    it.summitName && `the summit “${it.summitName}”`,
    it.date && `the date ${formatDay(it.date)}`,
    it.durationMin !== undefined && `duration ${formatHoursAndMinutes(it.durationMin)}`,
    it.distanceM !== undefined && `distance ${formatDistance(it.distanceM, units)}`,
    it.gainM !== undefined && `gain ${formatHeight(it.gainM, units)}`,
    it.notes && ('error' in readNotes(it.notes) ? `notes (${TOO_LONG})` : 'notes'),
    it.workout && 'a workout',
    it.otherWorkout &&
      `the workout of ${formatMoment(it.otherWorkout.start)} (${formatHoursAndMinutes(it.otherWorkout.durationMin)})`,
  ]);

export const describeSaved = ({ saved, leftOut }: Saved): string[] => [
  `Backup saved, with ${listCounts(saved) || 'an empty journal'}.`,
  ...leftOut,
];

export async function describeRestored(it: Restored, units: Units): Promise<string[]> {
  const updated = it.shared.filter(({ taken }) => hasAny(taken));
  const kept = await mapInSlices(
    it.shared.filter(({ differing }) => hasAny(differing)),
    ({ title, differing }) =>
      `${title}: kept what this device has. The backup has ${listValues(differing, units)}.`,
  );
  const taken = await mapInSlices(
    updated,
    ({ title, taken }) => `${title}: added ${listValues(taken, units)}.`,
  );
  const details = [...it.leftOut, ...kept, ...taken];
  const summit = updated.filter(({ kind }) => kind === 'summit').length;
  const changes = [
    listCounts(it.added) && `Added ${listCounts(it.added)}.`,
    updated.length > 0 && `Updated ${listCounts({ summit, ascent: updated.length - summit })}.`,
    it.photosRepaired > 0 && `Repaired ${formatCount(it.photosRepaired, 'photo')}.`,
    it.wasJournalSetAside && 'The damaged journal was set aside, and its photos were kept.',
  ].filter(Boolean);
  const none = details.length > 0 ? 'Nothing was added.' : 'It held nothing that was missing here.';
  return [`Backup restored. ${changes.join(' ') || none}`, ...details];
}
