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

// The first spelling alone, so that "Pic" sorts before "Pic Negre".
const sortName = (summit: Peak): string => keysOf(summit).words.split(' |', 1)[0]!;

const SORT_VALUES: Record<ListSort, (summit: Peak) => number | string | null> = {
  height: (summit) => summit.elevationM,
  name: sortName,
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
    .map((summit) => ({ summit, value: SORT_VALUES[listing.listSort](summit) }))
    .sort(
      (a, b) =>
        (a.value === null || b.value === null
          ? Number(a.value === null) - Number(b.value === null)
          : direction * compare(a.value, b.value)) ||
        compare(keysOf(a.summit).words, keysOf(b.summit).words),
    )
    .map(({ summit }) => summit);
}
