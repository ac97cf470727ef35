import { filterByName, keysOf } from '../names/name-search';
import { foldName } from '../names/names';
import type { Peak } from '../peaks/peaks';

export type SummitFilter = 'all' | 'favourites' | 'climbed';
export type ListSort = 'height' | 'name' | 'count';
export type SortDir = 'asc' | 'desc';

const FILTERS: Record<SummitFilter, (summit: Peak) => boolean> = {
  all: () => true,
  favourites: (summit) => summit.isFavourite,
  climbed: (summit) => summit.ascentCount > 0,
};

/** The direction that a sort starts in. */
export const USUAL_DIRECTION: Record<ListSort, SortDir> = {
  height: 'desc',
  name: 'asc',
  count: 'desc',
};

const padNumber = (digits: string): string => digits.padStart(9, '0');

// The first spelling alone, so that "Pic" sorts before "Pic Negre"; padded, so that 2 sorts before 10.
const sortName = (summit: Peak): string =>
  keysOf(summit).words.split(' |', 1)[0]!.replace(/\d+/g, padNumber);

const SORT_VALUES: Record<ListSort, (summit: Peak, name: string) => number | string | null> = {
  height: (summit) => summit.elevationM,
  name: (_, name) => name,
  count: (summit) => summit.ascentCount,
};

const compare = (a: number | string, b: number | string): number => (a < b ? -1 : a > b ? 1 : 0);

export interface SummitListing {
  filter: SummitFilter;
  search: string;
  listSort: ListSort;
  sortDir: SortDir;
}

/** "Mont Blanc" finds "Pic Blanc" only where no name holds both words. */
function searchSummits(summits: Peak[], search: string): Peak[] {
  const found = filterByName(summits, search);
  const words = foldName(search).split(' ');
  const closest = found.filter((it) => words.every((word) => keysOf(it).letters.includes(word)));
  return closest.length > 0 ? closest : found;
}

/** Unknown heights come last in both directions; ties go by name. */
export function listSummits(summits: Peak[], listing: SummitListing): Peak[] {
  const direction = listing.sortDir === 'asc' ? 1 : -1;
  return searchSummits(summits, listing.search)
    .filter(FILTERS[listing.filter])
    .map((summit) => {
      const name = sortName(summit);
      return { summit, name, value: SORT_VALUES[listing.listSort](summit, name) };
    })
    .sort(
      (a, b) =>
        (a.value === null || b.value === null
          ? Number(a.value === null) - Number(b.value === null)
          : direction * compare(a.value, b.value)) || compare(a.name, b.name),
    )
    .map(({ summit }) => summit);
}
