// One missing tile, retried, stays under this; a screenful that fails does not.
const FAILURES = 4;
const WITHIN_MS = 5000;

export interface TileSignal {
  recentFailures: number[];
  failing: boolean;
}

export const TILES_FINE: TileSignal = { recentFailures: [], failing: false };

export function afterTileFailure(signal: TileSignal, now: number): TileSignal {
  const recentFailures = [...signal.recentFailures, now]
    .filter((moment) => now - moment <= WITHIN_MS)
    .slice(-FAILURES);
  return { recentFailures, failing: signal.failing || recentFailures.length === FAILURES };
}
