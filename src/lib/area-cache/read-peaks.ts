import type { CacheWindow } from '@/domain/map/windows';
import type { LatLon } from '@/domain/geo/geo';
import { cellAt, cellsNear, COLUMNS, holdsCell } from '@/domain/geo/grid';
import { PAIRING_REACH_M } from '@/domain/peaks/pairing';
import type { CachedPeak } from '@/domain/peaks/peaks';
import type { SqlValue } from '../sqlite/database';
import { LIST } from '../sqlite/list';
import { BLOCK, HEIGHT } from './block-tops';
import { areaCache } from './database';
import { inRange, rangeParams } from './in-range';

export const PEAK_COLUMNS =
  'peaks.id AS osmId, name, elevation_m AS elevationM, prominence_m AS prominenceM, lat, lon, letters';

const selectPeaks = (from: string, params: SqlValue[]): Promise<CachedPeak[]> =>
  areaCache.read((sql) => sql.all(`SELECT ${PEAK_COLUMNS} FROM ${from}`, params));

// A phone binds every number as a real, which would stop the division from rounding down.
const stepOf = (cell: string, step: number): string =>
  `${cell} / ${COLUMNS * step} * ${COLUMNS} + ${cell} % ${COLUMNS} / ${step}`;

function readHighest(window: CacheWindow): Promise<CachedPeak[]> {
  const { step, bottom, top, left, right } = window;
  const [tops, params] =
    step < BLOCK
      ? [
          `SELECT peaks.id AS peak_id, max(${HEIGHT}) FROM ${inRange('peaks')}
           GROUP BY ${stepOf('cell', step)}`,
          rangeParams(window),
        ]
      : [
          `SELECT peak_id, max(height) FROM block_tops
           WHERE block >= ? AND block < ? AND block % ${COLUMNS} BETWEEN ? AND ?
           GROUP BY ${stepOf('block', step)}`,
          [bottom * COLUMNS, top * COLUMNS, left, right - 1],
        ];
  return selectPeaks(`(${tops}) CROSS JOIN peaks ON peaks.id = peak_id`, params);
}

export async function readPeaks(window: CacheWindow): Promise<CachedPeak[]> {
  const near = window.step === 1 ? window : window.near;
  if (!near) return readHighest(window);
  const every = await selectPeaks(inRange('peaks'), rangeParams(near));
  if (near === window) return every;
  const highest = await readHighest(window);
  return every.concat(highest.filter(({ lat, lon }) => !holdsCell(near, cellAt(lat, lon))));
}

export const readPeaksInCells = (cells: number[]): Promise<CachedPeak[]> =>
  selectPeaks(`peaks WHERE cell IN ${LIST}`, [JSON.stringify(cells)]);

/** All that pairing needs to know about some summits: their own nodes, and the peaks near them. */
export function readPeaksAround(
  summits: (LatLon & { osmId: string | number | null })[],
): Promise<CachedPeak[]> {
  const ids = summits.flatMap(({ osmId }) => (osmId === null ? [] : Number(osmId)));
  // Twice the reach, so that a summit that could claim one of their twins finds its own node too.
  const cells = new Set(summits.flatMap((summit) => cellsNear(summit, 2 * PAIRING_REACH_M)));
  return selectPeaks(`peaks WHERE id IN ${LIST} OR cell IN ${LIST}`, [
    JSON.stringify(ids),
    JSON.stringify([...cells]),
  ]);
}

/** The peak first, and then its surroundings, so that it is not taken for a saved neighbour. */
export async function readPeakById(osmId: number): Promise<CachedPeak[]> {
  const [peak] = await selectPeaks('peaks WHERE id = ?', [osmId]);
  if (!peak) return [];
  return [peak, ...(await readPeaksAround([peak])).filter((other) => other.osmId !== osmId)];
}
