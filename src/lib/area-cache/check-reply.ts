import type { SearchedArea } from '@/domain/geo/coverage';
import type { FoundArea } from '../overpass/decode';
import { SearchFailure } from '../overpass/failure';
import type { Sql } from '../sqlite/database';
import { newestDataIn } from './area-rows';
import { inRange, rangeParams } from './in-range';
import { askedFor } from './store-ways';
import { WAYS_IN_RANGE } from './way-rows';

// The servers behind one address take in changes some minutes apart.
const SERVERS_DIFFER_MS = 3600 * 1000;
const CLOCKS_DIFFER_MS = 24 * 3600 * 1000;
// Of a handful of things, most may really have been deleted.
const FEW = 4;

const losesMost = (held: number, brought: number): boolean =>
  brought < held / 2 && held - brought > FEW;

/** Fails for a reply that must not replace what is stored, as from a server of another region. */
export async function checkReply(sql: Sql, area: SearchedArea, found: FoundArea): Promise<void> {
  const params = rangeParams(area);
  const [held] = await sql.all<{ peaks: number; ways: number }>(
    `SELECT (SELECT count(*) FROM ${inRange('peaks')}) AS peaks,
            (SELECT count(*) FROM ways WHERE id IN (${WAYS_IN_RANGE}) AND ${askedFor(area)}) AS ways`,
    [...params, ...params],
  );
  const { peaks, ways } = held!;
  const losesAll = found.peaks.length + found.ways.length === 0 && peaks + ways > 0;
  if (losesAll || losesMost(peaks, found.peaks.length) || losesMost(ways, found.ways.length)) {
    throw new SearchFailure('removesMost');
  }
  if (found.dataAt === null) return;
  // A server with a wrong clock must not bar all later searches.
  const newest = await newestDataIn(sql, area, area.searchedAt + CLOCKS_DIFFER_MS);
  if (newest !== null && found.dataAt < newest - SERVERS_DIFFER_MS) {
    throw new SearchFailure('olderData');
  }
}
