import { isDay, type Day } from '../journal/day';
import { formatClock, formatNumber } from './format';
import { MAX_NAME_LENGTH, tidyName } from '../names/names';
import { readNumber, tidyTyping } from './typed-number';
import { isShortUnit, splitUnit, type LengthUnit } from './units';

/** A field's value, or the message to show beside it. */
export type Checked<T> = { value: T } | { error: string };

export type FieldErrors<T> = Partial<Record<keyof T, string>>;
export type CheckedForm<T> = { values: T } | { errors: FieldErrors<T> };

export function checkForm<T extends object>(fields: {
  [Name in keyof T]: Checked<T[Name]>;
}): CheckedForm<T> {
  const entries = Object.entries<Checked<unknown>>(fields);
  const errors = entries.flatMap(([name, field]) =>
    'error' in field ? [[name, field.error]] : [],
  );
  if (errors.length > 0) return { errors: Object.fromEntries(errors) as FieldErrors<T> };
  const values = entries.flatMap(([name, field]) =>
    'value' in field ? [[name, field.value]] : [],
  );
  return { values: Object.fromEntries(values) as T };
}

/** Gives a field's stored value while its text is as it was first shown, which may be rounded. */
export const keepUntouched =
  <T>(stored: T | null, shown: Record<keyof T, string>, text: Record<keyof T, string>) =>
  <Name extends keyof T>(name: Name): { value: T[Name] } | undefined =>
    stored && text[name].trim() === shown[name] ? { value: stored[name] } : undefined;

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
  if (reading.kind === 'ambiguous') {
    const [whole, small] = reading.readings;
    return {
      error: `“${number}” could mean ${whole} or ${Number(small.toFixed(2))} ${unit.symbol}. Type it without the dot.`,
    };
  }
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

const HOURS = 'h(?:ours?|rs?)?';
const MINUTES = "(?:m(?:in(?:ute)?s?)?|')";
const CLOCK = new RegExp(`^(\\d+):(\\d\\d)(?::([0-5]\\d))?(?:${HOURS})?$`);
const WORDED = new RegExp(`^(\\d+)${HOURS}(?:(\\d+)${MINUTES}?)?$`);
const MINUTES_ONLY = new RegExp(`^(\\d+)${MINUTES}$`);
const DECIMAL_HOURS = new RegExp(`^(\\d+)[.,](\\d\\d?)(?:${HOURS})?$`);

function readMinutes(tidy: string): Checked<number> {
  const text = tidy.replace(/(\D) | (?=\D)/g, '$1');
  const [, hours, minutes = '0', seconds = '0'] = CLOCK.exec(text) ?? WORDED.exec(text) ?? [];
  if (hours !== undefined) {
    if (Number(minutes) > 59) return { error: 'Minutes go up to 59, as in 3:59.' };
    return { value: Math.round(Number(hours) * 60 + Number(minutes) + Number(seconds) / 60) };
  }
  const [, onlyMinutes] = MINUTES_ONLY.exec(text) ?? [];
  if (onlyMinutes !== undefined) return { value: Number(onlyMinutes) };
  const [, whole, part] = DECIMAL_HOURS.exec(text) ?? [];
  if (whole !== undefined && part !== undefined) {
    const value = Math.round(Number(`${whole}.${part}`) * 60);
    const couldBeMinutes = part.length === 2 && Number(part) > 0 && Number(part) < 60;
    if (!couldBeMinutes) return { value };
    return {
      error: `“${tidy}” could mean ${whole}:${part} or ${formatClock(value)}. Type it with a colon.`,
    };
  }
  if (/^0+$/.test(text)) return { value: 0 };
  if (/^\d{1,4}$/.test(text)) {
    return { error: `“${text}” could mean hours or minutes. Type ${text} h or ${text} min.` };
  }
  return { error: 'Duration must be hours and minutes, such as 3:30.' };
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
  lat: { label: 'Latitude', limit: 90, sides: 'ns', example: '46.5586' },
  lon: { label: 'Longitude', limit: 180, sides: 'ew', example: '7.8352' },
};
const DEGREES_AND_MINUTES =
  /^(-?)(\d+) ?[°o] ?(\d+(?:[.,]\d+)?) ?'(?: ?(\d+(?:[.,]\d+)?) ?(?:"|''))?$/;

function readDegrees(text: string): number | null {
  const read = (part = '0'): number | null => {
    const reading = readNumber(part, 0);
    return reading.kind === 'number' ? reading.value : null;
  };
  const [, sign, degrees, minutePart, secondPart] = DEGREES_AND_MINUTES.exec(text) ?? [];
  if (degrees === undefined) return read(text.replace(/ ?[°o]$/, ''));
  const [minutes, seconds] = [read(minutePart), read(secondPart)];
  if (minutes === null || seconds === null || minutes >= 60 || seconds >= 60) return null;
  return (sign ? -1 : 1) * (Number(degrees) + minutes / 60 + seconds / 3600);
}

/** Degrees from "-33,45", "33.45° S" or "33°27′ S". */
export function readCoordinate(text: string, axis: keyof typeof AXES): Checked<number> {
  const { label, limit, sides, example } = AXES[axis];
  const tidy = tidyTyping(text.slice(0, MAX_TYPED));
  const sidePattern = new RegExp(`^[${sides}] ?| ?[${sides}]$`);
  const side = sidePattern.exec(tidy)?.[0].trim();
  const degrees = readDegrees(tidy.replace(sidePattern, ''));
  if (degrees === null) return { error: `${label} must be in degrees, such as ${example}.` };
  if (side && degrees < 0) return { error: `${label} takes a minus sign or a letter, not both.` };
  if (Math.abs(degrees) > limit) {
    return { error: `${label} must be between −${limit} and ${limit}.` };
  }
  return { value: side === sides[1] ? -degrees : degrees };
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
