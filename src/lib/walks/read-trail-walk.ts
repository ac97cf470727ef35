import type { Trail } from '@/domain/trails/trails';
import { routeOfTrail, type LeftOver } from '@/domain/walks/trail-route';
import type { Subject, Walk } from '@/domain/walks/walk';
import { readPathsOfTrail } from '../area-cache/read-paths';
import { readSearchedAreas } from '../area-cache/searched-areas';
import { describeRoutes } from './describe';

export interface TrailWalk {
  walk: Walk;
  leftOver: LeftOver;
}

/** A trail's main line. Null once the trail is no longer in the cache. */
export async function readTrailWalk({
  key,
  name,
}: Pick<Trail, 'key' | 'name'>): Promise<TrailWalk | null> {
  const paths = await readPathsOfTrail(key);
  const [lon, lat] = paths.ways[0]?.points ?? [];
  if (lon === undefined || lat === undefined) return null;
  const subject: Subject = { kind: 'trail', key, name, lat, lon, elevationM: null };
  const { route, leftOver } = await routeOfTrail(subject, paths);
  const [walk] = await describeRoutes([route], await readSearchedAreas());
  return { walk: walk!, leftOver };
}
