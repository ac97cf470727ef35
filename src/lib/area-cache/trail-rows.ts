import type { NearTrail, TrailPart } from '@/domain/map/nearby';
import type { Trail } from '@/domain/trails/trails';
import { DamagedError, parseStored, type Sql, type SqlValue } from '../sqlite/database';
import { linesIn, selectBlobs } from './blobs';

export interface TrailRow {
  id: number;
  trail: Trail;
  cells: number[];
}

const asBoolean = (condition: string): string => `json(iif(${condition}, 'true', 'false'))`;

export async function selectTrails(
  sql: Sql,
  from: string,
  params: SqlValue[],
): Promise<TrailRow[]> {
  const [found] = await sql.all<{ json: string }>(
    `SELECT json_group_array(json_object('id', trails.id, 'cells', json(trails.cells), 'trail', json_object(
       'key', trails.key, 'name', trails.name, 'ref', ref, 'lengthM', trails.length_m, 'parts', json(traits),
       'isRoute', ${asBoolean('route_id NOT NULL')}, 'isPartial', ${asBoolean('is_partial')},
       'bounds', json_object('south', south, 'west', west, 'north', north, 'east', east)
     ))) AS json FROM ${from}`,
    params,
  );
  return parseStored(found!.json) as TrailRow[];
}

/** The trails with their lines in the cells that `choose` picks of theirs, in that order. */
export async function withLines(
  sql: Sql,
  rows: TrailRow[],
  choose: (cells: number[]) => number[],
): Promise<NearTrail[]> {
  const chosen = rows.map(({ cells }) => choose(cells));
  const wanted = Object.fromEntries(rows.map(({ id }, i) => [id, chosen[i]]));
  const partsById = new Map(rows.map(({ id }) => [id, [] as TrailPart[]]));
  await selectBlobs(
    sql,
    {
      facts: ['trail', 'cell'],
      blob: 'medium',
      from: `json_each(?) AS wanted CROSS JOIN json_each(wanted.value) AS spot CROSS JOIN trail_lines
             ON trail = CAST(wanted.key AS INTEGER) AND cell = spot.value`,
    },
    [JSON.stringify(wanted)],
    (facts: [id: number, cell: number], buffer, offset, bytes) =>
      partsById.get(facts[0])!.push({ cell: facts[1], lines: linesIn(buffer, offset, bytes) }),
  );
  return rows.map(({ id, trail, cells }, i) => {
    const parts = partsById.get(id)!;
    if (parts.length < chosen[i]!.length) throw new DamagedError('Lines are missing');
    return { trail, cells, parts };
  });
}
