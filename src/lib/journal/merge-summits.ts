import { distanceM } from '@/domain/geo/geo';
import { groupBy } from '@/domain/group-by';
import type { Summit } from '@/domain/journal/records';
import { foldName } from '@/domain/names/names';
import { mapInSlices } from '@/domain/slices';
import type { Sql } from '../sqlite/database';
import { insertRows } from '../sqlite/insert-rows';
import { selectAllSummits } from './all-records';

const SAME_SUMMIT_M = 100;

/** Two OpenStreetMap nodes stay apart, as rock towers of one name stand close together. */
const isTypedTwin = (a: Summit, b: Summit): boolean =>
  (a.osmId === null || b.osmId === null) && distanceM(a, b) <= SAME_SUMMIT_M;

/** The summit here that each incoming one stands for, if any. */
function findTwins(here: Summit[], incoming: Summit[]): Promise<(Summit | undefined)[]> {
  const byId = new Map(here.map((summit) => [summit.id, summit]));
  const byOsmId = groupBy(here, ({ osmId }) => osmId);
  const sameRecord = ({ id, osmId }: Summit): Summit | undefined =>
    (osmId === null ? undefined : byOsmId.get(osmId)?.[0]) ?? byId.get(id);
  const taken = new Set(incoming.map(sameRecord));
  const byName = groupBy(
    here.filter((summit) => !taken.has(summit)),
    ({ name }) => foldName(name),
  );
  return mapInSlices(incoming, (summit) => {
    const twin =
      sameRecord(summit) ??
      byName.get(foldName(summit.name))?.find((it) => !taken.has(it) && isTypedTwin(it, summit));
    taken.add(twin);
    return twin;
  });
}

function merged(here: Summit, incoming: Summit): Summit {
  const isLater = incoming.updatedAt > here.updatedAt;
  const { id, osmId, source, createdAt } = here;
  if (id === incoming.id) return isLater ? { ...incoming, osmId, source } : here;
  // Saved on each phone by itself, so neither ever took the other's star or height away.
  const [winner, loser] = isLater ? [incoming, here] : [here, incoming];
  const isFavourite = here.isFavourite || incoming.isFavourite;
  const elevationM = winner.elevationM ?? loser.elevationM;
  return { ...winner, id, osmId, source, createdAt, isFavourite, elevationM };
}

/** Gives the id that each incoming summit has here, and how many are new. */
export async function mergeSummits(
  sql: Sql,
  incoming: Summit[],
): Promise<{ idsHere: Map<string, string>; added: string[] }> {
  const twins = await findTwins(await selectAllSummits(sql), incoming);
  const summits = incoming.map((summit, i) => (twins[i] ? merged(twins[i], summit) : summit));
  await insertRows(
    sql,
    `INSERT INTO summits (id, osm_id, name, elevation_m, lat, lon, is_favourite, source, created_at, updated_at)
     VALUES ? ON CONFLICT (id) DO UPDATE SET name = excluded.name, elevation_m = excluded.elevation_m,
       lat = excluded.lat, lon = excluded.lon, is_favourite = excluded.is_favourite,
       updated_at = excluded.updated_at`,
    summits,
    (it) => [
      it.id,
      it.osmId,
      it.name,
      it.elevationM,
      it.lat,
      it.lon,
      +it.isFavourite,
      it.source,
      it.createdAt,
      it.updatedAt,
    ],
  );
  return {
    idsHere: new Map(incoming.map(({ id }, i) => [id, summits[i]!.id])),
    added: incoming.filter((_, i) => !twins[i]).map(({ id }) => id),
  };
}
