import { differenceInCalendarDays, format } from 'date-fns';
import { startOfDay, type Day } from './day';
import type { LatLon } from '../geo/geo';
import { distanceUnit, heightUnit, type Units } from './units';

const UNKNOWN = '–';

// Intl.NumberFormat crosses into native code on a phone, which thousands of map labels would feel.
export function formatNumber(value: number, decimals = 0): string {
  const scale = 10 ** decimals;
  const rounded = Math.round(Math.abs(value) * scale) / scale;
  const digits =
    rounded < 1000 ? String(rounded) : String(rounded).replace(/\B(?<!\.\d*)(?=(\d{3})+\b)/g, ',');
  return value < 0 && rounded > 0 ? `−${digits}` : digits;
}

const orUnknown =
  <Rest extends unknown[]>(show: (value: number, ...rest: Rest) => string) =>
  (value: number | null, ...rest: Rest): string =>
    value === null ? UNKNOWN : show(value, ...rest);

export const formatHeight = orUnknown((metres, units: Units) => {
  const { perMetre, symbol } = heightUnit[units];
  return `${formatNumber(metres * perMetre)} ${symbol}`;
});

export const formatElevation = (metres: number | null, units: Units): string =>
  metres === null ? 'Height unknown' : formatHeight(metres, units);

export const formatDistance = orUnknown((metres, units: Units, decimals: number = 2) => {
  const { perMetre, symbol } = distanceUnit[units];
  return `${formatNumber(metres * perMetre, decimals)} ${symbol}`;
});

/** A distance on the map: metres or feet when short, and coarser the longer it gets. */
export function formatSpan(metres: number, units: Units): string {
  if (metres < (units === 'metric' ? 999.5 : 304.6)) return formatHeight(metres, units);
  return formatDistance(metres, units, metres < 100_000 ? 1 : 0);
}

/** Finer than a span: rounding costs a mile or a kilometre at most 0.5 %. */
export const formatTrailLength = (metres: number, units: Units): string =>
  metres * distanceUnit[units].perMetre < 1
    ? formatHeight(metres, units)
    : formatDistance(metres, units);

export const formatClock = (minutes: number): string =>
  `${formatNumber(Math.floor(minutes / 60))}:${String(minutes % 60).padStart(2, '0')}`;

export const formatHoursAndMinutes = orUnknown(
  (minutes) => `${formatClock(Math.round(minutes))} h`,
);

export const formatAveragePace = orUnknown((minutesPerKm, units: Units) => {
  const { perMetre, symbol } = distanceUnit[units];
  return `${formatNumber(minutesPerKm / (1000 * perMetre), 1)} min/${symbol}`;
});

export const formatEnergy = orUnknown((kcal) => `${formatNumber(kcal)} kcal`);
export const formatPulse = orUnknown((bpm) => `${formatNumber(bpm)} bpm`);

export const formatCount = (count: number, noun: string): string =>
  `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;

export const formatBytes = (bytes: number): string =>
  bytes < 999_500 ? `${formatNumber(bytes / 1e3)} kB` : `${formatNumber(bytes / 1e6, 1)} MB`;

export const formatCoordinates = ({ lat, lon }: LatLon): string =>
  `${Math.abs(lat).toFixed(5)}° ${lat < 0 ? 'S' : 'N'}, ${Math.abs(lon).toFixed(5)}° ${lon < 0 ? 'W' : 'E'}`;

const COMPASS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];
export const formatCompass = (heading: number): string => COMPASS[Math.round(heading / 45) % 8]!;
export const formatHeading = (heading: number): string => `${Math.round(heading) % 360}°`;

export const formatDay = (day: Day): string => format(startOfDay(day), 'd MMM yyyy');
export const formatMoment = (moment: number): string => format(moment, 'EEE d MMM, HH:mm');

export function formatAge(moment: number, now: number): string {
  const days = differenceInCalendarDays(now, moment);
  return days <= 0 ? 'today' : `${formatCount(days, 'day')} ago`;
}
