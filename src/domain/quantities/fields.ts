import { isDay, type Day } from './day';
import { unclear, type Checked } from './checked';
import { formatNumber } from './format';
import { MAX_NAME_LENGTH, tidyName } from '../names/names';
import { readAngle } from './typed-angle';
import { readMinutes } from './typed-duration';
import { readingsOf, tidyTyping } from './typed-number';
import { distanceUnit, isShortUnit, splitUnit, type LengthUnit } from './units';

/** The longest text that a number or name field reads. */
const MAX_TYPED = 1000;
export const MAX_NOTES = 5000;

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
  const [value, asGrouped] = readingsOf(number, isShortUnit(unit) ? 999_999 : 0);
  if (value === undefined) return unreadable;
  // The limits hold as the message prints them: 9,000 m is typed as 29,528 ft.
  const shown = (limit: number): number => Number(lengthAsTyped(limit, own));
  function fits(value: number, { perMetre }: LengthUnit): boolean {
    const metres = value / perMetre;
    const typed = metres * own.perMetre;
    return (
      (metres >= rule.min || typed >= shown(rule.min) - 1e-9) &&
      (metres <= rule.max || typed <= shown(rule.max) + 1e-9)
    );
  }
  if (!fits(value, unit)) {
    const [min, max] = [rule.min, rule.max].map((limit) => formatNumber(shown(limit), 2));
    return { error: `${rule.label} must be between ${min} and ${max} ${own.symbol}.` };
  }
  const isLoneM = !isShortUnit(own) && /\d ?m\.?$/.test(tidy) && !asGrouped;
  if (isLoneM && value > 0 && fits(value, distanceUnit.imperial))
    return unclear(tidy, [`${value} mi`, `${value} km`]);
  const thousands = isShortUnit(unit) && asThousands(number, value, rule.max * unit.perMetre);
  const whole = asGrouped ?? thousands;
  if (whole) {
    // In the field's own unit and rounded, since the small reading as typed would be unclear again.
    const spell = (it: number): string => `${lengthAsTyped(it / unit.perMetre, own)} ${own.symbol}`;
    return unclear(tidy, [whole, value].filter((it) => fits(it, unit)).map(spell));
  }
  const metres = value / unit.perMetre;
  return { value: Math.min(rule.max, Math.max(rule.min, Math.round(metres * 1000) / 1000)) };
}

export function readDuration(text: string): Checked<number | null> {
  const tidy = tidyTyping(text.slice(0, MAX_TYPED));
  return tidy === '' ? { value: null } : readMinutes(tidy);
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
