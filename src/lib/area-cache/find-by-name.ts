import { distanceM, RADIANS, type LatLon } from '@/domain/geo/geo';
import { keysOf, matchRank, type NameKeys, type NameQuery } from '@/domain/names/name-search';
import { roughDistanceM } from '@/domain/map/nearby';
import { showCached, type CachedPeak, type Peak } from '@/domain/peaks/peaks';
import type { Trail } from '@/domain/trails/trails';
import { areaCache } from './database';
import { PEAK_COLUMNS } from './read-peaks';
import { readTrailsOfWays } from './read-ways';

const PEAK_MATCH_LIMIT = 100;
const TRAIL_MATCH_LIMIT = 30;
// Enough ways that one trail of very many does not crowd out the others.
const MAX_WAYS = 5000;
const WAYS_PER_READ = 40;

export interface Matches<T> {
  items: T[];
  hasMore: boolean;
}

interface Ranked {
  rank: number;
}

/** The rows that match, by the query's tiers and then by nearness on a flat map. */
async function selectMatches<Row>(
  select: string,
  from: string,
  { letters, tiers }: NameQuery,
  origin: LatLon,
  limit: number,
): Promise<(Row & Ranked)[]> {
  const rank = tiers.map(([key], tier) => `WHEN instr(${key}, ?${tier + 5}) THEN ${tier}`);
  // The short way round the earth.
  const east = `(lon - ?3 ${origin.lon < 0 ? '- 360 * (lon > ?3 + 180)' : '+ 360 * (lon < ?3 - 180)'})`;
  const holding = (key: keyof NameKeys, text: string): Promise<(Row & Ranked)[]> =>
    areaCache.read((sql) =>
      sql.all(
        `SELECT ${select}, CASE ${rank.join(' ')} ELSE ${tiers.length} END AS rank
         FROM ${from} WHERE instr(${key}, ?1)
         ORDER BY rank, (lat - ?2) * (lat - ?2) + ${east} * ${east} * ?4 LIMIT ${limit}`,
        [
          text,
          origin.lat,
          origin.lon,
          Math.cos(origin.lat * RADIANS) ** 2,
          ...tiers.map((tier) => tier[1]),
        ],
      ),
    );
  // One letter is in nearly every name. If enough words start with it, the rest need no ranking.
  const starting = letters.length === 1 ? await holding(...tiers[tiers.length - 1]!) : [];
  return starting.length === limit ? starting : holding('letters', letters);
}

function bestFirst<T>(ranks: Map<T, number>, metresTo: (item: T) => number, limit: number): T[] {
  return [...ranks]
    .map(([item, rank]) => ({ item, rank, metres: metresTo(item) }))
    .sort((a, b) => a.rank - b.rank || a.metres - b.metres)
    .slice(0, limit)
    .map(({ item }) => item);
}

/** Cached peaks and saved summits together; a pair is found by either one's names. */
export async function findPeaks(
  query: NameQuery,
  origin: LatLon,
  saved: Peak[],
): Promise<Matches<Peak>> {
  const rows = await selectMatches<CachedPeak>(
    PEAK_COLUMNS,
    'peaks',
    query,
    origin,
    PEAK_MATCH_LIMIT + 1,
  );
  const ranks = new Map(showCached(rows, saved).map((peak, i) => [peak, rows[i]!.rank]));
  for (const summit of saved) {
    const rank = matchRank(keysOf(summit), query);
    if (rank !== null) ranks.set(summit, Math.min(rank, ranks.get(summit) ?? rank));
  }
  return {
    items: bestFirst(ranks, (peak) => distanceM(origin, peak), PEAK_MATCH_LIMIT),
    hasMore: ranks.size > PEAK_MATCH_LIMIT,
  };
}

export async function findTrails(query: NameQuery, origin: LatLon): Promise<Matches<Trail>> {
  const ranks = new Map<Trail, number>();
  const seen = new Set<number>();
  const matchWays = (limit: number): Promise<({ id: number } & Ranked)[]> =>
    selectMatches<{ id: number }>('id', 'ways INDEXED BY way_names', query, origin, limit);

  async function takeTrails(ways: ({ id: number } & Ranked)[]): Promise<void> {
    let waiting = ways.filter(({ id }) => !seen.has(id));
    while (waiting.length > 0 && ranks.size <= TRAIL_MATCH_LIMIT) {
      const batch = waiting.slice(0, WAYS_PER_READ);
      for (const trail of await readTrailsOfWays(batch.map(({ id }) => id))) {
        const members = new Set(trail.ways.map((way) => way.osmId));
        ranks.set(trail, batch.find(({ id }) => members.has(id))!.rank);
        members.forEach((id) => seen.add(id));
      }
      waiting = waiting.slice(WAYS_PER_READ).filter(({ id }) => !seen.has(id));
    }
  }

  // A short sorted list is much cheaper than a long one, and nearly always enough.
  let cutOff = true;
  for (const limit of [10 * TRAIL_MATCH_LIMIT, MAX_WAYS]) {
    if (!cutOff || ranks.size > TRAIL_MATCH_LIMIT) break;
    const ways = await matchWays(limit);
    cutOff = ways.length === limit;
    await takeTrails(ways);
  }
  return {
    items: bestFirst(ranks, (trail) => roughDistanceM(origin, trail), TRAIL_MATCH_LIMIT),
    hasMore: cutOff || ranks.size > TRAIL_MATCH_LIMIT,
  };
}
