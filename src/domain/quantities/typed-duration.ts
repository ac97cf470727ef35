import { unclear, type Checked } from './checked';
import { formatClock } from './format';

const MAX_MINUTES = 72 * 60;
const OUT_OF_RANGE = { error: 'Duration must be between 1 minute and 72 hours.' };

const HOURS = 'h(?:ours?|rs?)?';
const MINUTES = "(?:m(?:in(?:ute)?s?)?|')";
const CLOCK = new RegExp(`^(\\d+):(\\d\\d)(?::([0-5]\\d))?(?:${HOURS})?$`);
const WORDED = new RegExp(`^(\\d+)${HOURS},?(?:(\\d+)(?:${MINUTES}(?:([0-5]?\\d)s(?:ec)?)?)?)?$`);
const MINUTES_ONLY = new RegExp(`^(\\d+)${MINUTES}$`);
const DECIMAL_HOURS = new RegExp(`^(\\d*)[.,](\\d+)(${HOURS})?$`);

/** Guidebooks print 3.30 for half past three, and watches 3.3 h for 3:18. */
function couldBeMinutes(decimals: string, hasUnit: boolean): boolean {
  if (decimals.length > 2 || decimals === '5') return false;
  if (hasUnit && (decimals.length === 1 || decimals === '25' || decimals === '50')) return false;
  const minutes = Number(decimals.padEnd(2, '0'));
  return minutes > 0 && minutes < 60;
}

const inRange = (value: number): Checked<number> =>
  value >= 1 && value <= MAX_MINUTES ? { value } : OUT_OF_RANGE;

function offerValid(typed: string, spellings: string[]): Checked<number> {
  const valid = spellings.filter((spelling) => 'value' in readMinutes(spelling));
  return valid.length > 0 ? unclear(typed, [...new Set(valid)]) : OUT_OF_RANGE;
}

export function readMinutes(tidy: string): Checked<number> {
  const text = tidy.replace(/(\D) | (?=\D)/g, '$1');
  const [, hours, minutes = '0', seconds = '0'] = CLOCK.exec(text) ?? WORDED.exec(text) ?? [];
  if (hours !== undefined) {
    if (Number(minutes) > 59) return { error: 'Minutes go up to 59, as in 3:59.' };
    return inRange(Math.round(Number(hours) * 60 + Number(minutes) + Number(seconds) / 60));
  }
  const [, onlyMinutes] = MINUTES_ONLY.exec(text) ?? [];
  if (onlyMinutes !== undefined) return inRange(Number(onlyMinutes));
  const [, whole, decimals, unit] = DECIMAL_HOURS.exec(text) ?? [];
  if (decimals !== undefined) {
    const value = Math.round(Number(`${whole}.${decimals}`) * 60);
    if (!couldBeMinutes(decimals, unit !== undefined)) return inRange(value);
    const asClock = `${Number(whole)}:${decimals.padEnd(2, '0')}`;
    return offerValid(tidy, [asClock, formatClock(value)]);
  }
  if (/^\d+$/.test(text))
    return offerValid(text, [text.replace(/\d?\d$/, ':$&'), `${text} h`, `${text} min`]);
  return { error: 'Duration must be hours and minutes, such as 3:30.' };
}
