import { boxAround, distanceM, RADIANS, type LatLon } from '@/domain/geo/geo';
import { COLUMNS, rangeAround, type CellRange } from '@/domain/geo/grid';
import type { Measured } from '@/domain/map/nearby';
import {
  isMatch,
  keysOf,
  nameQuery,
  otherNameMatched,
  type NameQuery,
  type Tier,
} from '@/domain/names/name-search';
import { correctionsOf, halvesOf, mayHaveTypo } from '@/domain/names/typos';
import { peaksWithSavedState } from '@/domain/peaks/pairing';
import { isNamed, type CachedPeak, type Peak } from '@/domain/peaks/peaks';
import type { Place, PlaceKind } from '@/domain/places/places';
import type { Trail } from '@/domain/trails/trails';
import type { SqlValue } from '../sqlite/database';
import { areaCache } from './database';
import { PLACE_COLUMNS } from './places';
import { PEAK_COLUMNS, readPeaksAround } from './read-peaks';
import { measureTrails } from './read-trails';
import { splitNames } from './way-rows';

const PEAK_LIMIT = 100;
const TRAIL_LIMIT = 30;
const PLACE_LIMIT = 30;
// Looking for typos takes twice as long, so a very large cache is searched for them only nearby.
const TYPOS = { everywhereUpToPeaks: 20_000, reachM: 100_000 };
// Between equal matches. Trails are named after the rest, so come last.
const BY_PRIORITY = ['peaks', 'places', 'trails'] as const;

interface Ranked {
  /** The lowest is the closest match. */
  rank: number;
}

export interface Match<T> extends Measured<T>, Ranked {
  /** The name that matched, where that is not the one shown. */
  otherName: string | null;
}

export interface Matches<Item> {
  items: Item[];
  hasMore: boolean;
}

export interface NameMatches {
  peaks: Matches<Match<Peak>>;
  /** `place` is the trail's nearest point. */
  trails: Matches<Match<Trail> & { place: LatLon }>;
  places: Matches<Match<Place>>;
  /** Which of the three begins with the best match of all. */
  best: (typeof BY_PRIORITY)[number] | null;
  /** Nothing matched as typed, and these are a letter off. */
  allowsTypo: boolean;
}

interface Search {
  query: NameQuery;
  origin: LatLon;
  allowsTypo: boolean;
  /** The part of the cache to look in, if not all. */
  range?: CellRange;
  signal?: AbortSignal;
}

function isInRange(table: string, { bottom, top, left, right }: CellRange): string {
  const filed = table === 'trails' ? 'trail FROM trail_lines' : `rowid FROM ${table}`;
  return `rowid IN (SELECT ${filed} WHERE cell >= ${bottom * COLUMNS} AND cell < ${top * COLUMNS}
    AND cell % ${COLUMNS} BETWEEN ${left} AND ${right - 1})`;
}

/** The only ranking: by the query's tiers, then by nearness on a flat map. One over the limit tells of more. */
async function selectBest<Row>(
  { query, origin, allowsTypo, range, signal }: Search,
  columns: string,
  [from, ...fromParams]: [from: string, ...params: SqlValue[]],
  limit: number,
  kinds: PlaceKind[] = [],
): Promise<(Row & Ranked)[]> {
  function select(filter: Tier, tiers: Tier[]): Promise<(Row & Ranked)[]> {
    const params = [...fromParams];
    const bound = (value: SqlValue): string => `?${params.push(value)}`;
    function holdsText(key: string, text: string): string {
      if (!allowsTypo || text.length === 1) return `instr(${key}, ${bound(text)})`;
      const halves = halvesOf(text).map((half) => `instr(${key}, ${bound(half)})`);
      const meant = correctionsOf(text).map((each) => `${key} GLOB ${bound(`*${each}*`)}`);
      return `(${halves.join(' OR ')}) AND (${meant.join(' OR ')})`;
    }
    const holds = ([key, texts]: Tier): string =>
      texts.map((text) => holdsText(key, text)).join(' AND ');
    const ofKind = kinds.map((kind) => `kind = ${bound(kind)}`);
    const ranks = [
      ...ofKind.map((test) => `WHEN ${test} THEN -1`),
      ...tiers.map((tier, rank) => `WHEN ${holds(tier)} THEN ${rank}`),
    ];
    const wanted = [`(${[...ofKind, holds(filter)].join(' OR ')})`];
    if (range && from !== SAVED) wanted.push(isInRange(from, range));
    const north = `(lat - ${bound(origin.lat)})`;
    const lon = bound(origin.lon);
    // The short way round the earth.
    const wrap = origin.lon < 0 ? `- 360 * (lon > ${lon} + 180)` : `+ 360 * (lon < ${lon} - 180)`;
    const east = `(lon - ${lon} ${wrap})`;
    const squeeze = bound(Math.cos(origin.lat * RADIANS) ** 2);
    const rank = `CASE ${ranks.join(' ')} ELSE ${ranks.length} END`;
    // The inner query needs only the keys and places, which an index holds apart from the wide rows.
    const statement = `SELECT ${columns}, ${rank} AS rank FROM ${from} WHERE rowid IN (
      SELECT rowid FROM ${from} WHERE ${wanted.join(' AND ')}
      ORDER BY ${rank}, ${north} * ${north} + ${east} * ${east} * ${squeeze} LIMIT ${limit + 1})`;
    // A keystroke that was overtaken does not keep the database from the next one.
    return areaCache.read(async (sql) => (signal?.aborted ? [] : sql.all(statement, params)));
  }
  if (allowsTypo) return select(['letters', query.needed], query.typoTiers);
  // One letter is in nearly every name. If enough words start with it, the rest need no ranking.
  const { needed, tiers } = query;
  const isLetter = needed.join('').length === 1;
  const starting = isLetter ? await select(tiers.at(-1)!, tiers.slice(0, -1)) : [];
  return starting.length > limit ? starting : select(['letters', needed], tiers);
}

function bestOf<Item extends Match<unknown>>(matches: Item[], limit: number): Matches<Item> {
  matches.sort((a, b) => a.rank - b.rank || a.metres - b.metres);
  return { items: matches.slice(0, limit), hasMore: matches.length > limit };
}

const SAVED = `(SELECT key AS rowid, value ->> 0 AS letters, value ->> 1 AS words,
  value ->> 2 AS lat, value ->> 3 AS lon FROM json_each(?1))`;

async function rankSaved(search: Search, saved: Peak[]): Promise<[Peak, number][]> {
  const halves = halvesOf(search.query.needed[0]!);
  const matching = saved.filter((summit) =>
    search.allowsTypo
      ? halves.some((half) => keysOf(summit).letters.includes(half))
      : isMatch(keysOf(summit), search.query),
  );
  if (matching.length === 0) return [];
  const table = matching.map((summit) => {
    const { letters, words } = keysOf(summit);
    return [letters, words, summit.lat, summit.lon];
  });
  const rows = await selectBest<{ at: number }>(
    search,
    'rowid AS at',
    [SAVED, JSON.stringify(table)],
    PEAK_LIMIT,
  );
  return rows.map(({ at, rank }) => [matching[at]!, rank]);
}

async function showMatched(rows: CachedPeak[], saved: Peak[]): Promise<Peak[]> {
  const shown = peaksWithSavedState(rows, saved);
  const doubtful = shown.filter((peak, i) => peak.osmId !== String(rows[i]!.osmId));
  if (doubtful.length === 0) return shown;
  // A summit's own node may be in the cache and just not among the matches.
  const ids = new Set(rows.map(({ osmId }) => osmId));
  const around = (await readPeaksAround(doubtful)).filter(({ osmId }) => !ids.has(osmId));
  return peaksWithSavedState([...rows, ...around], saved);
}

/** Cached peaks and saved summits together. A pair is found once, by either one's names. */
async function findPeaks(search: Search, saved: Peak[]): Promise<NameMatches['peaks']> {
  const { query, origin } = search;
  const rows = await selectBest<CachedPeak & { others: string }>(
    search,
    `${PEAK_COLUMNS}, other_names AS others`,
    ['peaks'],
    PEAK_LIMIT,
  );
  const matches = new Map<Peak, Match<Peak>>();
  function add(item: Peak, rank: number, names: string[]): void {
    if (rank >= (matches.get(item)?.rank ?? Infinity)) return;
    const otherName = otherNameMatched(isNamed(item) ? item.name : null, names, query);
    matches.set(item, { item, rank, otherName, metres: distanceM(origin, item) });
  }
  for (const [summit, rank] of await rankSaved(search, saved)) add(summit, rank, []);
  const shown = await showMatched(rows, saved);
  rows.forEach(({ name, others, rank }, i) => {
    const peak = shown[i]!;
    add(
      peak,
      rank,
      name === null || name === peak.name ? splitNames(others) : [name, ...splitNames(others)],
    );
  });
  return bestOf([...matches.values()], PEAK_LIMIT);
}

async function findTrails(search: Search): Promise<NameMatches['trails']> {
  const rows = await selectBest<{ key: string; others: string }>(
    search,
    'key, other_names AS others',
    ['trails'],
    TRAIL_LIMIT,
  );
  const byKey = new Map(rows.map((row) => [row.key, row]));
  const measured = await measureTrails([...byKey.keys()], search.origin);
  const matches = measured.map((match) => {
    const { key, name, ref } = match.item;
    const { rank, others } = byKey.get(key)!;
    const names = ref === null ? splitNames(others) : [ref, ...splitNames(others)];
    return { ...match, rank, otherName: otherNameMatched(name, names, search.query) };
  });
  return bestOf(matches, TRAIL_LIMIT);
}

async function findPlaces(search: Search): Promise<NameMatches['places']> {
  const rows = await selectBest<Place & { others: string }>(
    search,
    `${PLACE_COLUMNS}, other_names AS others`,
    ['places'],
    PLACE_LIMIT,
    search.query.kinds,
  );
  const matches = rows.map(({ rank, others, ...item }) => ({
    item,
    rank,
    metres: distanceM(search.origin, item),
    otherName: otherNameMatched(item.name, splitNames(others), search.query),
  }));
  return bestOf(matches, PLACE_LIMIT);
}

async function findAll(search: Search, saved: Peak[]): Promise<NameMatches> {
  const found = {
    peaks: await findPeaks(search, saved),
    trails: await findTrails(search),
    places: await findPlaces(search),
  };
  if (search.signal?.aborted) throw new Error('The name search was overtaken');
  // Trails are named after where they lead, so one word that is not a whole name means that.
  function rankOf(kind: (typeof BY_PRIORITY)[number]): number {
    const { rank } = found[kind].items[0]!;
    return kind === 'trails' && rank > 0 && search.query.isOneWord ? Infinity : rank;
  }
  const [best = null] = BY_PRIORITY.filter((kind) => found[kind].items.length > 0).sort(
    (a, b) => rankOf(a) - rankOf(b),
  );
  return { ...found, best, allowsTypo: search.allowsTypo };
}

const NONE = { items: [], hasMore: false };

/** What the cache and the journal hold by a name: the closest matches first, then the nearest. */
export async function findByName(
  text: string,
  origin: LatLon,
  saved: Peak[],
  signal?: AbortSignal,
): Promise<NameMatches> {
  const query = nameQuery(text);
  if (!query) return { peaks: NONE, trails: NONE, places: NONE, best: null, allowsTypo: false };
  const exact = await findAll({ query, origin, allowsTypo: false, signal }, saved);
  if (exact.best || query.kinds.length > 0 || !mayHaveTypo(query.needed)) return exact;
  const [isLarge] = await areaCache.read((sql) =>
    sql.all(`SELECT 1 FROM peaks LIMIT 1 OFFSET ${TYPOS.everywhereUpToPeaks}`),
  );
  const range = isLarge ? rangeAround(boxAround(origin, TYPOS.reachM)) : undefined;
  return findAll({ query, origin, allowsTypo: true, range, signal }, saved);
}
