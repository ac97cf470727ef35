import type { LatLon } from '@/domain/geo/geo';
import { cellsNear } from '@/domain/geo/grid';
import { PAIRING_REACH_M } from '@/domain/peaks/pairing';
import type { CachedPeak } from '@/domain/peaks/peaks';
import { areaCache } from './database';
import { LIST } from './in-range';
import { PEAK_COLUMNS } from './read-peaks';

/** All that pairing needs to know about some summits: their own nodes, and the peaks near them. */
export function readPeaksAround(
  summits: (LatLon & { osmId: string | number | null })[],
): Promise<CachedPeak[]> {
  const ids = summits.flatMap(({ osmId }) => (osmId === null ? [] : Number(osmId)));
  // Twice the reach, so that a summit that could claim one of their twins finds its own node too.
  const cells = new Set(summits.flatMap((summit) => cellsNear(summit, 2 * PAIRING_REACH_M)));
  return areaCache.read((sql) =>
    sql.all(`SELECT ${PEAK_COLUMNS} FROM peaks WHERE id IN ${LIST} OR cell IN ${LIST}`, [
      JSON.stringify(ids),
      JSON.stringify([...cells]),
    ]),
  );
}
