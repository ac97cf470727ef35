// One missing tile, retried, stays under this; a screenful that fails does not.
const FAILURES = 4;
const WITHIN_MS = 5000;

export interface TileHealth {
  recentFailures: number[];
  failing: boolean;
}

export const TILES_FINE: TileHealth = { recentFailures: [], failing: false };

export function afterTileFailure(health: TileHealth, now: number): TileHealth {
  const recentFailures = [...health.recentFailures, now]
    .filter((moment) => now - moment <= WITHIN_MS)
    .slice(-FAILURES);
  return { recentFailures, failing: health.failing || recentFailures.length === FAILURES };
}
