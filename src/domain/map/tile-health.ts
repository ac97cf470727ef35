// One missing tile, retried, stays under this; a screenful that fails does not.
const FAILURES = 4;
const WITHIN_MS = 5000;

/** One useless bar leaves requests hanging, not failing. This long with no answer is a stall. */
export const STALL_MS = 15_000;

export type TileNews = 'loaded' | 'failed' | 'stalled';

export interface TileHealth {
  recentFailures: number[];
  failing: boolean;
}

export const TILES_FINE: TileHealth = { recentFailures: [], failing: false };

export function nextTileHealth(health: TileHealth, news: TileNews, now: number): TileHealth {
  if (news === 'loaded') return TILES_FINE;
  if (news === 'stalled') return { ...health, failing: true };
  const recentFailures = [...health.recentFailures, now]
    .filter((moment) => Math.abs(now - moment) <= WITHIN_MS)
    .slice(-FAILURES);
  return { recentFailures, failing: health.failing || recentFailures.length === FAILURES };
}
