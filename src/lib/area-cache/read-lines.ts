import type { FeatureCollection } from 'geojson';
import { cutAtCells } from '@/domain/geo/grid';
import { TRAIL_ZOOM, type PathWindow } from '@/domain/map/windows';
import { mapInSlices } from '@/domain/slices';
import { labelFeatures } from '@/domain/trails/labels';
import { LineDrawing, styleOf } from '@/domain/trails/lines';
import { WAY_CLASSES, type CachedWay } from '@/domain/trails/trails';
import type { Sql, SqlValue } from '../sqlite/database';
import { linesIn, selectBlobs } from './blobs';
import { areaCache } from './database';
import { selectWays, selectWaysIn, WAYS_IN_CELLS, waysOfTrails } from './way-rows';

/** What a view's paths may take, in bytes of packed lines. As GeoJSON it is under twice that. */
const VIEW_BYTES = 460_000;
/** A packed number takes four bytes, and one at full detail has a quarter more digits. */
const WHOLE_NUMBER_BYTES = 5;

/** Where not all fits, coarse tracks go first, and paths end nearer than trails and routes. */
const PRIORITY = `detail = 'coarse' AND way_class = ${WAY_CLASSES.indexOf('track')},
  (wanted.key + 1) * iif(way_class < ${WAY_CLASSES.indexOf('path')}, 1, 2)`;

/** Adds the ways' parts in these cells, and gives their size as packed lines. */
async function drawWhole(
  drawing: LineDrawing,
  ways: CachedWay[],
  cells: number[],
): Promise<number> {
  const wanted = new Set(cells);
  let bytes = 0;
  await mapInSlices(ways, (way) => {
    for (const { cell, points } of cutAtCells(way.points)) {
      if (!wanted.has(cell)) continue;
      drawing.addWhole(styleOf(way), points);
      bytes += points.length * WHOLE_NUMBER_BYTES;
    }
  });
  return bytes;
}

/** `from` gives rows of `lines`. */
async function drawStored(
  sql: Sql,
  drawing: LineDrawing,
  from: string,
  params: SqlValue[],
): Promise<FeatureCollection> {
  const rows = await selectBlobs(sql, { facts: [], blob: 'lines', from }, params, (_, ...where) =>
    linesIn(...where),
  );
  await mapInSlices(rows, (lines) => drawing.addPacked(lines));
  return drawing.features();
}

export const readPathLines = ({
  zoom,
  full,
  medium,
  coarse,
}: PathWindow): Promise<FeatureCollection> =>
  areaCache.read(async (sql) => {
    const drawing = new LineDrawing();
    // Farther out than paths are promised, there are more peaks to make room for.
    const room = VIEW_BYTES * Math.min(1, 2 ** (zoom - TRAIL_ZOOM));
    const used = await drawWhole(drawing, await selectWaysIn(sql, full), full);
    return drawStored(
      sql,
      drawing,
      `(SELECT cell_lines.rowid AS id, sum(length(lines)) OVER (
          ORDER BY ${PRIORITY} ROWS UNBOUNDED PRECEDING
        ) AS total
        FROM json_each(?1) AS wanted CROSS JOIN cell_lines
          ON cell = wanted.value AND detail = iif(wanted.key < ?2, 'medium', 'coarse')
       ) AS fitting CROSS JOIN cell_lines ON cell_lines.rowid = fitting.id WHERE total <= ?3`,
      [JSON.stringify([...medium, ...coarse]), medium.length, room - used],
    );
  });

/** What a view's labels may take, in bytes of packed lines. The nearest get it. */
const LABEL_BYTES = 20_000;
const LABELLED_CELLS = 60;

/** Lines to letter: every trail's where paths are drawn finely, and farther off only those with a ref. */
export const readTrailLabels = ({ full, medium, coarse }: PathWindow): Promise<FeatureCollection> =>
  areaCache.read(async (sql) => {
    const lines = 'iif(wanted.key < ?2, medium, coarse)';
    const parts = await selectBlobs(
      sql,
      {
        facts: ['json_quote(name)', 'json_quote(ref)'],
        blob: 'lines',
        from: `(SELECT name, ref, ${lines} AS lines,
                  sum(length(${lines})) OVER (ORDER BY wanted.key ROWS UNBOUNDED PRECEDING) AS total
                FROM json_each(?1) AS wanted CROSS JOIN trail_lines ON cell = wanted.value
                CROSS JOIN trails ON trails.id = trail WHERE wanted.key < ?3 OR ref NOT NULL
               ) WHERE total <= ${LABEL_BYTES}`,
      },
      [
        JSON.stringify([...full, ...medium, ...coarse].slice(0, LABELLED_CELLS)),
        full.length,
        full.length + medium.length,
      ],
      ([name, ref]: [string, string | null], ...where) => ({ name, ref, lines: linesIn(...where) }),
    );
    return { type: 'FeatureCollection', features: await labelFeatures(parts) };
  });

/** The whole of a trail: as fine as the paths under it in the window, and coarse beyond. */
export const readTrailLines = (
  key: string,
  window: PathWindow | null,
): Promise<FeatureCollection> =>
  areaCache.read(async (sql) => {
    const { full = [], medium = [] } = window ?? {};
    const drawing = new LineDrawing();
    const near = await selectWays(
      sql,
      `${WAYS_IN_CELLS} INTERSECT ${waysOfTrails('trails.key = ?')}`,
      [JSON.stringify(full), key],
    );
    await drawWhole(drawing, near, full);
    return drawStored(
      sql,
      drawing,
      `(SELECT iif(cell IN (SELECT value FROM json_each(?1)), medium, coarse) AS lines
        FROM trails CROSS JOIN trail_lines ON trail = trails.id
        WHERE trails.key = ?2 AND cell NOT IN (SELECT value FROM json_each(?3)))`,
      [JSON.stringify(medium), key, JSON.stringify(full)],
    );
  });
