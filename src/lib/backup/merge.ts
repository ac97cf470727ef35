// Writes a backup's records into the journal. Each step reports the very values that it writes.
import { hasAny, matchSummits, mergeFields, mergeNotes } from '@/domain/journal/merge';
import { photoFileName, workoutShape } from '@/domain/journal/records';
import { yieldToScreen, mapInSlices } from '@/domain/slices';
import type { AllRecords } from '../journal/all-records';
import { writeAscents, type AscentRow } from '../journal/ascents';
import { insertPhotos, type PhotoRow } from '../journal/photos';
import { writeSummits } from '../journal/summits';
import { getSnapshot, replaceSnapshot } from '../journal/workouts';
import type { Sql } from '../sqlite/database';
import type { BackedUpAscent } from './format';
import type { OpenBackup } from './open';
import { ascentTitle, leftOutLine, type Restored, type SharedRecord } from './wording';

/** The photo files that can be shown, by name. */
export type PhotoFiles = Map<string, 'was here' | 'copied'>;

interface Merge {
  sql: Sql;
  here: AllRecords;
  backup: OpenBackup;
  files: PhotoFiles;
  result: Restored;
  step: () => void;
  titleHere: (ascent: AscentRow) => string;
}

const SUMMIT_FIELDS = ['name', 'elevationM', 'lat', 'lon', 'isFavourite'] as const;
const ASCENT_FIELDS = ['date', 'durationMin', 'distanceM', 'gainM'] as const;

/** Gives the id that each of the backup's summits has here. */
async function mergeSummits({ sql, here, backup, result }: Merge): Promise<Map<string, string>> {
  const matches = await matchSummits(here.summits, backup.summits);
  const known = new Set(here.ascents.map(({ id }) => id));
  const climbed = new Set(backup.ascents.map((it) => !known.has(it.id) && it.summitId));
  const before = new Set(here.summits);
  const summits = new Map(here.summits.map((it) => [it.id, it]));
  await mapInSlices(backup.summits, (theirs, i) => {
    const match = matches[i];
    if (match) {
      // Two of theirs may stand for one here, so the second meets what the first has filled in.
      const ours = { ...summits.get(match.id)!, mergedKeys: match.mergedKeys };
      const fields = mergeFields(ours, theirs, SUMMIT_FIELDS);
      const merged = { ...ours, ...fields.taken };
      if (hasAny(fields.taken) || !before.has(match)) summits.set(merged.id, merged);
      result.shared.push({ kind: 'summit', title: merged.name, ...fields });
    } else if (theirs.osmId === null || theirs.isFavourite || climbed.has(theirs.id)) {
      summits.set(theirs.id, theirs);
      result.added.summit++;
    }
  });
  const changed = [...summits.values()].filter((it) => !before.has(it));
  await writeSummits(sql, changed);
  return new Map(backup.summits.map(({ id }, i) => [id, matches[i]?.id ?? id]));
}

/** With their summits. Gives the report on each ascent that both sides have, by its id. */
async function mergeAscents(merge: Merge): Promise<Map<string, SharedRecord>> {
  const { sql, here, backup, result, titleHere } = merge;
  const summitIds = await mergeSummits(merge);
  const ascents = new Map(here.ascents.map((it) => [it.id, it]));
  const theirNames = new Map(backup.summits.map(({ id, name }) => [id, name]));
  const shared = new Map<string, SharedRecord>();
  const rows = await mapInSlices(backup.ascents, (theirs): AscentRow[] => {
    const summitId = summitIds.get(theirs.summitId)!;
    const ours = ascents.get(theirs.id);
    if (!ours) return [{ ...theirs, summitId }];
    const fields = mergeFields(ours, theirs, ASCENT_FIELDS);
    const report: SharedRecord = { kind: 'ascent', title: titleHere(ours), ...fields };
    const notes = mergeNotes(ours.notes, theirs.notes);
    if (notes !== ours.notes) report.taken.notes = notes;
    if (summitId !== ours.summitId) report.differing.summitName = theirNames.get(theirs.summitId);
    shared.set(ours.id, report);
    result.shared.push(report);
    return hasAny(report.taken) ? [{ ...ours, ...report.taken }] : [];
  });
  await writeAscents(sql, rows.flat());
  result.added.ascent = backup.ascents.length - shared.size;
  return shared;
}

async function mergeWorkouts(merge: Merge, shared: Map<string, SharedRecord>): Promise<void> {
  const { sql, here, backup, result, step, titleHere } = merge;
  const holders = new Map<string | null, AscentRow>(here.ascents.map((it) => [it.workoutId, it]));
  const linked = new Set(here.ascents.map((it) => it.workoutId !== null && it.id));
  const leaveOut = (ascent: BackedUpAscent, why?: string): unknown =>
    result.leftOut.push(leftOutLine(backup.titleOf(ascent), 'its workout', why));
  for (const ascent of backup.ascents.filter(({ workout }) => workout)) {
    step();
    const theirs = await backup.readWorkout(ascent.workout!.file).catch(() => null);
    const holder = theirs && holders.get(theirs.workoutId);
    const report = shared.get(ascent.id);
    if (!theirs) leaveOut(ascent);
    else if (holder?.id !== ascent.id && linked.has(ascent.id))
      report!.differing.otherWorkout = theirs;
    else if (holder && holder.id !== ascent.id)
      leaveOut(ascent, `is linked to ${titleHere(holder)}`);
    else {
      const ours = holder && (await getSnapshot(sql, ascent.id));
      await yieldToScreen();
      const fields = ours && mergeFields(ours, theirs, workoutShape.keyof().options);
      if (fields && hasAny(fields.differing)) report!.differing.otherWorkout = theirs;
      if (fields && !hasAny(fields.taken)) continue;
      const workout = { ...(ours ?? theirs), ...fields?.taken };
      await replaceSnapshot(sql, ascent.id, workout);
      holders.set(workout.workoutId, ascent);
      if (report) report.taken.workout = workout;
    }
  }
}

/** The backup's photos follow those that the ascent has here. */
async function mergePhotos({ sql, here, backup, files, result }: Merge): Promise<void> {
  const known = new Set<string>();
  const nextIndex = new Map<string, number>();
  await mapInSlices(here.photos, ({ id, ascentId, sortIndex }) => {
    known.add(id);
    nextIndex.set(ascentId, sortIndex + 1);
  });
  const rows: PhotoRow[] = [];
  await mapInSlices(backup.ascents, (ascent) => {
    let sortIndex = nextIndex.get(ascent.id) ?? 0;
    for (const [i, photo] of ascent.photos.entries()) {
      const fileUri = photoFileName(photo.id);
      if (!files.has(fileUri))
        result.leftOut.push(leftOutLine(backup.titleOf(ascent), `photo ${i + 1}`));
      else if (!known.has(photo.id))
        rows.push({ ...photo, fileUri, ascentId: ascent.id, sortIndex: sortIndex++ });
      else if (files.get(fileUri) === 'copied') result.photosRepaired++;
    }
  });
  await insertPhotos(sql, rows);
  result.added.photo = rows.length;
}

export async function mergeBackup(given: Omit<Merge, 'result' | 'titleHere'>): Promise<Restored> {
  const names = new Map(given.here.summits.map(({ id, name }) => [id, name]));
  const titleHere = (it: AscentRow): string => ascentTitle(names.get(it.summitId), it.date);
  const added = { summit: 0, ascent: 0, photo: 0 };
  const result: Restored = { added, shared: [], photosRepaired: 0, leftOut: given.backup.leftOut };
  const merge = { ...given, result, titleHere };
  await mergeWorkouts(merge, await mergeAscents(merge));
  await mergePhotos(merge);
  return result;
}
