import { distanceM, headingTo, type LatLon } from '../geo/geo';
import { formatCompass, formatCount, formatSpan } from '../quantities/format';
import type { Units } from '../quantities/units';
import { isOld, isRough, type Fix } from './fix';

const FAR_FROM_USER_M = 50_000;
const UNDERFOOT_M = 20;
const MINUTE_MS = 60_000;

/** Where distances and directions are measured from: the user's fix, or else the map's centre. */
export interface Origin extends LatLon {
  fix: Fix | null;
}

export function originFor(centre: LatLon, user: Fix | null): Origin {
  const fix = user && distanceM(user, centre) <= FAR_FROM_USER_M ? user : null;
  const { lat, lon } = fix ?? centre;
  return { lat, lon, fix };
}

/** A direction means nothing to a place that is nearer than the origin is certain. */
export const hasDirection = (origin: Origin, place: LatLon): boolean =>
  distanceM(origin, place) > Math.max(UNDERFOOT_M, origin.fix?.accuracyM ?? 0);

export function whereFrom(origin: Origin, place: LatLon, units: Units): string {
  const { fix } = origin;
  const metres = distanceM(origin, place);
  if (hasDirection(origin, place)) {
    const about = fix && isRough(fix) ? 'about ' : '';
    return `${about}${formatSpan(metres, units)} ${formatCompass(headingTo(origin, place))}`;
  }
  if (!fix) return 'at the centre';
  if (isRough(fix)) return `within about ${formatSpan(metres + fix.accuracyM!, units)}`;
  return metres > UNDERFOOT_M ? `about ${formatSpan(metres, units)}` : 'here';
}

export function ageOfFix({ at }: Fix, now: number): string {
  const minutes = Math.round((now - at) / MINUTE_MS);
  if (minutes < 0) return 'a while ago';
  if (minutes < 90) return `${minutes} min ago`;
  const hours = Math.round(minutes / 60);
  return hours < 48 ? `${hours} h ago` : `${formatCount(Math.round(hours / 24), 'day')} ago`;
}

/** Follows the word "from". */
export function nameOfOrigin({ fix }: Origin, now: number): string {
  if (!fix) return 'the map’s centre';
  if (isOld(fix, now)) return `where you were ${ageOfFix(fix, now)}`;
  return isRough(fix) ? 'your approximate position' : 'you';
}
