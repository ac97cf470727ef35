import { filterByName, keysOf } from '../names/name-search';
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

/** Unknown heights come last in both directions; ties go by name. */
export function listSummits(summits: Peak[], listing: SummitListing): Peak[] {
  const direction = listing.sortDir === 'asc' ? 1 : -1;
  return filterByName(summits.filter(FILTERS[listing.filter]), listing.search)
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
