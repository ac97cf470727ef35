import { readingsOf, tidyTyping } from '../quantities/typed-number';
import { isShortUnit, METRE, splitUnit } from '../quantities/units';

export const ELEVATION_RANGE = { min: -500, max: 8900 };

const HIGHEST_IN_FEET = 29_999;
// What nearly every tag holds; three decimals are left to the careful reader.
const PLAIN = /^\d+(?:[.,]\d\d?)?$/;
const ABOVE_SEA =
  / ?(?:a\.? ?(?:m\.? ?)?s\.? ?l|s\.? ?n\.? ?m|s\.? ?l\.? ?m|ü\.? ?(?:m|a|nn|nhn)|n\.? ?(?:p\.? ?)?m|o\.? ?h|ö\.? ?h)\.?$/;

function readSpelling(tag: string): number | null {
  const first = tidyTyping(tag.split(/[;(]/, 1)[0]!).replace(ABOVE_SEA, '');
  const { number, unit = METRE } = splitUnit(first);
  const readings = readingsOf(number, HIGHEST_IN_FEET);
  return readings.length === 1 && isShortUnit(unit) ? readings[0]! / unit.perMetre : null;
}

/** Metres from an `ele` tag, or null where it is unreadable, ambiguous or out of range. */
export function readElevationTag(tag: string): number | null {
  const metres = PLAIN.test(tag) ? Number(tag.replace(',', '.')) : readSpelling(tag);
  return metres !== null && metres >= ELEVATION_RANGE.min && metres <= ELEVATION_RANGE.max
    ? metres
    : null;
}

/** Highest first; unknown heights last. */
export const byHeight = (
  a: { elevationM: number | null },
  b: { elevationM: number | null },
): number => (b.elevationM ?? ELEVATION_RANGE.min - 1) - (a.elevationM ?? ELEVATION_RANGE.min - 1);
