import type { LatLon } from '../geo/geo';
import { formatHeight } from '../quantities/format';
import type { Units } from '../quantities/units';

export const PLACE_WORDS = {
  hut: 'Hut',
  pass: 'Pass',
  parking: 'Car park',
  trailhead: 'Trailhead',
  village: 'Village or town',
  shelter: 'Shelter',
  spring: 'Spring',
  water: 'Drinking water',
  locality: 'Locality',
} as const;

export type PlaceKind = keyof typeof PLACE_WORDS;

/** Somewhere a walk starts, rests or crosses. */
export interface Place extends LatLon {
  /** `place-n12` for OpenStreetMap's node 12, and `place-w12` for its way 12. */
  key: string;
  kind: PlaceKind;
  name: string | null;
  elevationM: number | null;
}

/** Most car parks have no name. */
export const titleOfPlace = ({ name, kind }: Place): string => name ?? PLACE_WORDS[kind];

/** What there is to say under its title. */
export const factsOfPlace = ({ name, kind, elevationM }: Place, units: Units): string[] =>
  [
    name !== null && PLACE_WORDS[kind],
    elevationM !== null && formatHeight(elevationM, units),
    kind === 'spring' && 'Not mapped as drinkable',
  ].filter((fact) => fact !== false);
