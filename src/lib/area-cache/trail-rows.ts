import type { NearTrail, TrailPart } from '@/domain/map/nearby';
import type { Trail } from '@/domain/trails/trails';
import { DamagedError, type Sql, type SqlValue } from '../sqlite/database';
import { linesIn, selectBlobs } from './blobs';

type TrailFacts = [
  id: number,
  key: string,
  name: string,
  ref: string | null,
  routeId: number | null,
  lengthM: number,
  isPartial: number,
  bounds: [south: number, west: number, north: number, east: number],
  parts: Trail['parts'],
  cells: number[],
];

export interface TrailRow {
  id: number;
  trail: Trail;
  cells: number[];
}

function toRow(facts: TrailFacts): TrailRow {
  const [id, key, name, ref, routeId, lengthM, isPartial, edges, parts, cells] = facts;
  const trail = {
    key,
    name,
    ref,
    isRoute: routeId !== null,
    lengthM,
    isPartial: isPartial === 1,
    bounds: { south: edges[0], west: edges[1], north: edges[2], east: edges[3] },
    parts,
  };
  return { id, trail, cells };
}

export async function selectTrails(
  sql: Sql,
  from: string,
  params: SqlValue[],
): Promise<TrailRow[]> {
  const [row] = await sql.all<{ facts: string }>(
    `SELECT json_group_array(json_array(trails.id, trails.key, trails.name, ref, route_id,
              trails.length_m, is_partial, json_array(south, west, north, east), json(traits),
              json(trails.cells))) AS facts
     FROM ${from}`,
    params,
  );
  return (JSON.parse(row!.facts) as TrailFacts[]).map(toRow);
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
