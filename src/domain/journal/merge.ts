// How a backup's record joins this phone's. No clock has a say: docs/backup.md gives the rules.
import { distanceM } from '../geo/geo';
import { groupBy } from '../group-by';
import { foldName } from '../names/names';
import { keyOfSummit, UNNAMED_PEAK } from '../peaks/peaks';
import { mapInSlices } from '../slices';
import type { Summit } from './records';

export interface MergedFields<T> {
  /** The values that the record here is to take. */
  taken: Partial<T>;
  /** The backup's values where the record here keeps its own. */
  differing: Partial<T>;
}

const isEmpty = (value: unknown): boolean =>
  value === null || value === UNNAMED_PEAK || (Array.isArray(value) && value.length === 0);

export const hasAny = (values: object): boolean => Object.keys(values).length > 0;

export function mergeFields<T, Field extends keyof T>(
  here: T,
  theirs: Pick<T, Field>,
  fields: readonly Field[],
): MergedFields<Pick<T, Field>> {
  const merged: MergedFields<Pick<T, Field>> = { taken: {}, differing: {} };
  for (const field of fields) {
    const value = theirs[field];
    if (isEmpty(value) || String(value) === String(here[field])) continue;
    const isLacking = isEmpty(here[field]) || here[field] === false;
    merged[isLacking ? 'taken' : 'differing'][field] = value;
  }
  return merged;
}

/** From the start of a sentence to the end of a word, so that "No snow" does not hold "snow". */
function holds(text: string, part: string): boolean {
  for (let at = text.indexOf(part); at >= 0; at = text.indexOf(part, at + 1)) {
    const startsSentence = /(^|\n|[.!?] )$/.test(text.slice(Math.max(0, at - 2), at));
    if (startsSentence && !/[\p{L}\p{N}]/u.test(text.charAt(at + part.length))) return true;
  }
  return false;
}

/** Adds the paragraphs that are not here yet, so that none doubles as backups go to and fro. */
export function mergeNotes(here: string, theirs: string): string {
  if (here === '' || holds(theirs, here)) return theirs;
  const lacking = theirs.split(/\n\s*\n/).filter((part) => part !== '' && !holds(here, part));
  return [here, ...lacking].join('\n\n');
}

const SAME_SUMMIT_M = 100;

const mergedKeysOf = (summit: Summit): string[] => summit.mergedKeys?.split(' ') ?? [];
const ownKeysOf = ({ id, osmId }: Summit): string[] => [keyOfSummit(id, osmId), id];

/** Two OpenStreetMap nodes stay apart, as rock towers of one name stand close together. */
const isSamePlace = (a: Summit, b: Summit): boolean =>
  (a.osmId === null || b.osmId === null) && distanceM(a, b) <= SAME_SUMMIT_M;

/**
 * The summit here that each of theirs stands for, if any. One that is found by name and place
 * comes with their key among its `mergedKeys`, so that it is found again after an edit.
 */
export async function matchSummits(
  here: Summit[],
  theirs: Summit[],
): Promise<(Summit | undefined)[]> {
  const byKey = new Map<string, Summit>();
  for (const keysOf of [ownKeysOf, mergedKeysOf])
    await mapInSlices(here, (it) => keysOf(it).map((key) => byKey.has(key) || byKey.set(key, it)));
  const matches = await mapInSlices(theirs, (summit) =>
    [...ownKeysOf(summit), ...mergedKeysOf(summit)].map((key) => byKey.get(key)).find(Boolean),
  );
  const matched = new Set(matches);
  const byName = groupBy(here, (summit) => !matched.has(summit) && foldName(summit.name));
  return mapInSlices(theirs, (summit, i) => {
    const key = keyOfSummit(summit.id, summit.osmId);
    const match =
      matches[i] ??
      byName.get(foldName(summit.name))?.find((it) => !matched.has(it) && isSamePlace(it, summit));
    matched.add(match);
    if (!match || matches[i]) return match;
    return { ...match, mergedKeys: [...mergedKeysOf(match), key].join(' ') };
  });
}
