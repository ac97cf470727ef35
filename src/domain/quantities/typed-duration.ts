import type { Checked } from './checked';
import { formatClock } from './format';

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

export function readMinutes(tidy: string): Checked<number> {
  const text = tidy.replace(/(\D) | (?=\D)/g, '$1');
  const [, hours, minutes = '0', seconds = '0'] = CLOCK.exec(text) ?? WORDED.exec(text) ?? [];
  if (hours !== undefined) {
    if (Number(minutes) > 59) return { error: 'Minutes go up to 59, as in 3:59.' };
    return { value: Math.round(Number(hours) * 60 + Number(minutes) + Number(seconds) / 60) };
  }
  const [, onlyMinutes] = MINUTES_ONLY.exec(text) ?? [];
  if (onlyMinutes !== undefined) return { value: Number(onlyMinutes) };
  const [, whole, decimals, unit] = DECIMAL_HOURS.exec(text) ?? [];
  if (decimals !== undefined) {
    const value = Math.round(Number(`${whole}.${decimals}`) * 60);
    if (!couldBeMinutes(decimals, unit !== undefined)) return { value };
    const asClock = `${Number(whole)}:${decimals.padEnd(2, '0')}`;
    return {
      error: `“${tidy}” could mean ${asClock} or ${formatClock(value)}. Type it with a colon.`,
    };
  }
  if (/^0+$/.test(text)) return { value: 0 };
  if (/^\d{1,4}$/.test(text)) {
    return { error: `“${text}” could mean hours or minutes. Type ${text} h or ${text} min.` };
  }
  return { error: 'Duration must be hours and minutes, such as 3:30.' };
}
