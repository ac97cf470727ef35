import { distanceM, type LatLon } from '../geo/geo';

/** Where the phone says that it is. */
export interface Fix extends LatLon {
  at: number;
  accuracyM: number | null;
  altitudeM: number | null;
}

const OLD_AFTER_MS = 120_000;
const ROUGH_OVER_M = 100;
// Fixes come each second, and each one that is kept redraws the list.
const WORTH_KEEPING = { metres: 10, ms: 30_000, degrees: 4 };

// A fix dated ahead was made before the clock was set back, and its true age is unknown.
export const isOld = (fix: Fix, now: number): boolean => Math.abs(now - fix.at) > OLD_AFTER_MS;

/** Both systems say "granted" for an approximate position, which can be kilometres off. */
export const isRough = ({ accuracyM }: Fix): boolean => (accuracyM ?? 0) > ROUGH_OVER_M;

/** Good enough to say where on a path someone is. */
export const isGood = (fix: Fix | null, now: number): fix is Fix =>
  fix !== null && !isOld(fix, now) && !isRough(fix);

/** Fixes count in the order that they arrive, whatever the clock did between them. */
export const isWorthKeeping = (fix: Fix, last: Fix | null): boolean =>
  !last ||
  Math.abs(fix.at - last.at) > WORTH_KEEPING.ms ||
  isRough(fix) !== isRough(last) ||
  distanceM(fix, last) > WORTH_KEEPING.metres;

/** A compass trembles many times a second. */
export const isNewHeading = (heading: number | null, last: number | null): boolean =>
  heading === null || last === null
    ? heading !== last
    : Math.abs(((heading - last + 540) % 360) - 180) >= WORTH_KEEPING.degrees;
