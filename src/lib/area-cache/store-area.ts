import type { SearchedArea } from '@/domain/geo/coverage';
import { cellsNear } from '@/domain/geo/grid';
import { mapInSlices } from '@/domain/slices';
import type { FoundArea } from '../overpass/decode';
import { SearchFailure } from '../overpass/failure';
import type { Sql } from '../sqlite/database';
import { holdsNewerData, markOutdated, markSearched, selectAreas } from './area-rows';
import { DoubtedReply, findLoss } from './check-reply';
import { areaCache } from './database';
import { keepPointsAcrossEdge, snapToNewWays } from './edge-points';
import { replacePeaks, replacePlaces } from './store-points';
import { dropEmptyRoutes } from './store-routes';
import { planWays, replaceWays } from './store-ways';

async function replaceArea(
  sql: Sql,
  area: SearchedArea,
  earlier: SearchedArea[],
  found: FoundArea,
): Promise<void> {
  const changes = await planWays(sql, area, earlier, found);
  const doubted = await mapInSlices(changes.doubts, (place) => cellsNear(place, 1));
  await markOutdated(
    sql,
    doubted.flat().concat(await keepPointsAcrossEdge(sql, area, earlier, found)),
  );
  await markSearched(sql, area, found.dataAt);
  await replacePeaks(sql, area, found.peaks);
  if (area.kind === 'close') await replacePlaces(sql, area, found);
  await replaceWays(sql, area, changes);
  if (area.kind === 'close') await snapToNewWays(sql, area);
  await dropEmptyRoutes(sql);
}

/** Replaces what a search of this kind brings of an area and marks it as searched, all or nothing. */
export const storeArea = (
  area: SearchedArea,
  found: FoundArea,
  signal: AbortSignal,
  acceptsLoss: boolean,
): Promise<void> =>
  areaCache.write(async (sql) => {
    // In SQLite's usual 2 MB, the indexes of a large cache would be written out many times over.
    await sql.exec('PRAGMA cache_size = -8000');
    if (await holdsNewerData(sql, area, found.dataAt)) throw new SearchFailure('olderData');
    const earlier = await selectAreas(sql);
    const loss = await findLoss(sql, area, earlier, () => replaceArea(sql, area, earlier, found));
    if (loss && !acceptsLoss) throw new DoubtedReply(loss);
    if (signal.aborted) throw new Error('The search was cancelled');
  });
