import { isDay, type Day } from './day';
import type { Checked } from './checked';
import { formatNumber } from './format';
import { MAX_NAME_LENGTH, tidyName } from '../names/names';
import { readAngle } from './typed-angle';
import { readMinutes } from './typed-duration';
import { readNumber, tidyTyping } from './typed-number';
import { distanceUnit, isShortUnit, splitUnit, type LengthUnit } from './units';

/** The longest text that a number or name field reads. */
const MAX_TYPED = 1000;
const MAX_NOTES = 5000;
const MAX_DURATION_MIN = 72 * 60;

export interface LengthRule {
  label: string;
  min: number;
  max: number;
  example: string;
}

const decimalsOf = (unit: LengthUnit): number => (isShortUnit(unit) ? 0 : 2);

export const lengthAsTyped = (metres: number | null, unit: LengthUnit): string =>
  metres === null ? '' : String(Number((metres * unit.perMetre).toFixed(decimalsOf(unit))));

/** What a small number of metres or feet was if its mark grouped thousands and a digit slipped. */
function asThousands(number: string, value: number, max: number): number | null {
  if (!/[.,]/.test(number) || value <= 0) return null;
  if (value * 1000 <= Math.max(9999, max)) return Math.round(value * 1000);
  return /^\d\d[.,]\d0$/.test(number) ? Math.round(value * 100) : null;
}

/** Metres from text in the user's unit, or in another unit that the text names. Empty is unknown. */
export function readLength(
  text: string,
  rule: LengthRule,
  own: LengthUnit,
): Checked<number | null> {
  const unreadable = { error: `${rule.label} must be a number, such as ${rule.example}.` };
  if (text.length > MAX_TYPED) return unreadable;
  const tidy = tidyTyping(text);
  if (tidy === '') return { value: null };
  const { number, unit = own } = splitUnit(tidy);
  const reading = readNumber(number, isShortUnit(unit) ? 999_999 : 0);
  if (reading.kind === 'unreadable') return unreadable;
  const either = (whole: number, small: number): { error: string } => ({
    error: `“${number}” could mean ${whole} or ${Number(small.toFixed(2))} ${unit.symbol}. Type it without the ${number.includes(',') ? 'comma' : 'dot'}.`,
  });
  if (reading.kind === 'ambiguous') return either(...reading.readings);
  const fitsAsMiles =
    reading.value > 0 && reading.value <= rule.max * distanceUnit.imperial.perMetre;
  if (!isShortUnit(own) && /\d ?m\.?$/.test(tidy) && fitsAsMiles) {
    return { error: `“${tidy}” could mean miles or metres. Type mi or km after it.` };
  }
  const thousands =
    isShortUnit(unit) && asThousands(number, reading.value, rule.max * unit.perMetre);
  if (thousands) return either(thousands, reading.value);
  const metres = reading.value / unit.perMetre;
  // The limits hold as the message prints them: 9,000 m is typed as 29,528 ft.
  const shown = (limit: number): number => Number(lengthAsTyped(limit, own));
  const typed = metres * own.perMetre;
  if (
    (metres < rule.min && typed < shown(rule.min) - 1e-9) ||
    (metres > rule.max && typed > shown(rule.max) + 1e-9)
  ) {
    const [min, max] = [rule.min, rule.max].map((limit) => formatNumber(shown(limit), 2));
    return { error: `${rule.label} must be between ${min} and ${max} ${own.symbol}.` };
  }
  return { value: Math.min(rule.max, Math.max(rule.min, Math.round(metres * 1000) / 1000)) };
}

export function readDuration(text: string): Checked<number | null> {
  const tidy = tidyTyping(text.slice(0, MAX_TYPED));
  if (tidy === '') return { value: null };
  const minutes = readMinutes(tidy);
  if ('value' in minutes && (minutes.value < 1 || minutes.value > MAX_DURATION_MIN)) {
    return { error: 'Duration must be between 1 minute and 72 hours.' };
  }
  return minutes;
}

const AXES = {
  lat: { label: 'Latitude', limit: 90, sides: ['N', 'S'], example: '46.5586' },
  lon: { label: 'Longitude', limit: 180, sides: ['E', 'W'], example: '7.8352' },
};

/** Degrees from "-33,45", "33.45° S", "33°27′ S" or "S 33 27.000". */
export function readCoordinate(text: string, axis: keyof typeof AXES): Checked<number> {
  const { label, limit, sides, example } = AXES[axis];
  const angle = text.length > MAX_TYPED ? null : readAngle(tidyTyping(text));
  if (!angle) return { error: `${label} must be in degrees, such as ${example}.` };
  const { hasMinus, minutes, seconds } = angle;
  const side = angle.side.toUpperCase();
  if (side === 'O' && axis === 'lon') {
    return { error: 'O is west in some languages and east in others. Type E or W.' };
  }
  if (side && !sides.includes(side))
    return { error: `${label} takes ${sides.join(' or ')}, not ${side}.` };
  if (side && hasMinus) return { error: `${label} takes a minus sign or a letter, not both.` };
  if (minutes >= 60 || seconds >= 60) return { error: 'Minutes and seconds must be under 60.' };
  const degrees = angle.degrees + minutes / 60 + seconds / 3600;
  if (degrees > limit) return { error: `${label} must be between −${limit} and ${limit}.` };
  return { value: hasMinus || side === sides[1] ? 0 - degrees : degrees };
}

// A comma between digits parts the two only where dots are the decimal marks.
const BETWEEN_COORDINATES = / ?[;/] ?|,? |,(?=\D|\d+\.)/g;

/** Latitude and longitude from one line, if it holds both and parts in one way alone. */
export function splitCoordinates(text: string): { lat: string; lon: string } | null {
  const tidy = text.length > MAX_TYPED ? '' : tidyTyping(text);
  if (readAngle(tidy) || /^[\d ]+$/.test(tidy)) return null;
  const pairs = [...tidy.matchAll(BETWEEN_COORDINATES)]
    .map(({ index, 0: gap }) => ({
      lat: tidy.slice(0, index),
      lon: tidy.slice(index + gap.length),
    }))
    .filter(
      ({ lat, lon }) =>
        'value' in readCoordinate(lat, 'lat') && 'value' in readCoordinate(lon, 'lon'),
    );
  return pairs.length === 1 ? pairs[0]! : null;
}

function withinLength(text: string, label: string, limit: number): Checked<string> {
  const length = text.length > limit ? Array.from(text).length : text.length;
  if (length <= limit) return { value: text };
  return {
    error: `${label} can have up to ${formatNumber(limit)} characters; this has ${formatNumber(length)}.`,
  };
}

export function readName(text: string): Checked<string> {
  const name = tidyName(text).normalize();
  if (name === '') return { error: 'Give the summit a name.' };
  return withinLength(name, 'A name', MAX_NAME_LENGTH);
}

// SQLite's text binding on a phone stops at a NUL, which would drop the rest of a pasted note.
export const readNotes = (text: string): Checked<string> =>
  withinLength(text.replaceAll('\0', '').trim(), 'Notes', MAX_NOTES);

export function readPastDay(text: string, today: Day): Checked<Day> {
  if (!isDay(text)) return { error: 'Choose the date of the ascent.' };
  if (text < '1900') return { error: 'The date must be in 1900 or later.' };
  return text > today ? { error: 'The date cannot be in the future.' } : { value: text };
}
