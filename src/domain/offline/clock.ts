const HOUR_MS = 3600 * 1000;

/** What the phone's clock and a server's showed at the same moment. */
export interface ClockCheck {
  phoneTime: number;
  serverTime: number;
}

export const clockErrorOf = (check: ClockCheck): number => check.phoneTime - check.serverTime;

export const isRecent = (check: ClockCheck, phoneTime: number): boolean =>
  Math.abs(phoneTime - check.phoneTime) < HOUR_MS;

/**
 * A clock that was wrong at the last check may still be, or may have been put right. It cannot be
 * much earlier than that check, and where both are possible the earlier wins, which deletes no map.
 */
export function correctedTime(phoneTime: number, check: ClockCheck | null): number {
  if (!check) return phoneTime;
  const possible = [phoneTime, phoneTime - clockErrorOf(check)].filter(
    (time) => time > check.serverTime - HOUR_MS,
  );
  return possible.length > 0 ? Math.min(...possible) : check.serverTime;
}
