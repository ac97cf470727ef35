import type { CacheWindow } from '@/domain/map/windows';
import { cellAt, COLUMNS, holdsCell } from '@/domain/geo/grid';
import type { CachedPeak } from '@/domain/peaks/peaks';
import type { SqlValue } from '../sqlite/database';
import { BLOCK, HEIGHT } from './block-tops';
import { areaCache } from './database';
import { inRange, LIST, rangeParams } from './in-range';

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

export const readPeakById = (osmId: number): Promise<CachedPeak[]> =>
  selectPeaks('peaks WHERE id = ?', [osmId]);
