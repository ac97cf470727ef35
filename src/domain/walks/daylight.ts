import { differenceInCalendarDays, format } from 'date-fns';
import { getTimes } from 'suncalc';
import { distanceM, type LatLon } from '../geo/geo';
import { formatHoursAndMinutes } from '../quantities/format';

const MINUTE_MS = 60_000;
const SAME_CLOCK_M = 200_000;
// How far a time zone's clocks, summer time included, are usually ahead of the sun.
const AHEAD_OF_SUN_HOURS = { least: -1, most: 2.75 };
// Nobody walks longer without a night's rest.
const LONGEST_DAY_MINUTES = 20 * 60;

/** Whether the phone's clock can be taken for the clock at a place. */
function sharesClock(place: LatLon, user: LatLon | null, now: number): boolean {
  if (user) return distanceM(user, place) <= SAME_CLOCK_M;
  const ahead = -new Date(now).getTimezoneOffset() / 60 - place.lon / 15;
  return ahead >= AHEAD_OF_SUN_HOURS.least && ahead <= AHEAD_OF_SUN_HOURS.most;
}

interface Outing {
  place: LatLon;
  user: LatLon | null;
  now: number;
  /** Null where the time is not known. */
  minutes: number | null;
  /** "Back" or "There". */
  arrival: string;
}

/** When an outing that goes on now would end, beside today's sunset there. */
export function daylightOf({ place, user, now, minutes, arrival }: Outing): {
  words: string;
  hasArrival?: true;
  isAfterDark: boolean;
} {
  const { sunrise, sunset, alwaysUp } = getTimes(new Date(now), place.lat, place.lon);
  const polar = alwaysUp ? 'the sun does not set' : 'the sun does not rise';
  const sentence = (...parts: string[]): string =>
    parts.join(' · ').replace(/^./, (first) => first.toUpperCase());
  if (!sharesClock(place, user, now)) {
    const lightMinutes = sunrise && sunset ? (+sunset - +sunrise) / MINUTE_MS : null;
    const light = lightMinutes ? `${formatHoursAndMinutes(lightMinutes)} of daylight` : polar;
    const isAfterDark = !alwaysUp && (minutes ?? 0) > (lightMinutes ?? 0);
    const verdict = isAfterDark ? ['this walk ends after dark'] : [];
    return { words: sentence(`${light} there today`, ...verdict), isAfterDark };
  }
  const sun = sunset ? `sunset ${format(sunset, 'HH:mm')}` : polar;
  if (minutes === null) return { words: sentence(sun), isAfterDark: false };
  if (minutes > LONGEST_DAY_MINUTES) {
    return { words: sentence('more than a day’s walk', sun), isAfterDark: false };
  }
  const end = now + minutes * MINUTE_MS;
  const isAfterDark = sunrise && sunset ? end < +sunrise || end > +sunset : !alwaysUp;
  const day = differenceInCalendarDays(end, now) > 0 ? ' tomorrow' : '';
  const back = `${arrival} ${format(end, 'HH:mm')}${day}${isAfterDark ? ', after dark' : ''}`;
  return { words: sentence(back, sun), hasArrival: true, isAfterDark };
}
