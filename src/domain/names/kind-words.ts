import type { PlaceKind } from '../places/places';

// As `foldName` spells them, in the singular.
const KIND_WORDS: [words: string, kinds: PlaceKind[]][] = [
  ['water|water source', ['water', 'spring']],
  ['drinking water|drinkable water|potable water|tap|fountain', ['water']],
  // A spring that is mapped as drinkable is stored as drinking water.
  ['spring|source', ['spring', 'water']],
  ['shelter|refuge|bivouac|bivy|bothy|lean to', ['shelter', 'hut']],
  ['hut|mountain hut|alpine hut|cabin', ['hut']],
  ['parking|parking lot|car park|carpark', ['parking']],
  ['trailhead|trail head', ['trailhead']],
  ['pass|mountain pass|saddle', ['pass']],
  ['village|town', ['village']],
];
const PATTERNS = KIND_WORDS.map(
  ([words, kinds]) => [new RegExp(`^(${words})(e?s)?$`), kinds] as const,
);

/** The kinds of place that a folded phrase asks for, named or not. */
export const placeKindsNamedBy = (phrase: string): PlaceKind[] =>
  PATTERNS.find(([pattern]) => pattern.test(phrase))?.[1] ?? [];
