import { coverageOf, unsearchedGround, type Coverage, type SearchedArea } from '../geo/coverage';
import { overlaps, type CellRange } from '../geo/grid';
import { byHeight } from '../peaks/elevation';
import type { CachedPeak } from '../peaks/peaks';

export const DAY_MS = 24 * 3600 * 1000;
/** Mapbox's terms let a device keep its tiles this long. */
const MAP_KEPT_MS = 30 * DAY_MS;
const WARNING_MS = 7 * DAY_MS;

/** One download of an area's terrain, base map and glyphs. */
export interface MapPack {
  id: string;
  startedAt: number;
}

/** What the hiker asked for. It never tells what the device still holds. */
export interface SavedArea {
  id: string;
  name: string | null;
  range: CellRange;
  /** The last download that finished. */
  map: MapPack | null;
  /** The one under way or broken off. It takes the place of `map` only once it is whole. */
  nextMap: MapPack | null;
  /** How often a piece has been too much for Overpass. */
  halvings: number;
}

/** What the device says about a pack. */
export interface HeldPack {
  isWhole: boolean;
  bytes: number;
}

export interface AreaWithPacks {
  area: SavedArea;
  held: HeldPack | undefined;
  nextHeld: HeldPack | undefined;
}

export interface AreaState {
  area: SavedArea;
  paths: Coverage['extent'];
  map: 'whole' | 'unfinished' | 'expired' | 'lost';
  isReady: boolean;
  /** Of the map alone: peaks and paths are among the searched areas. */
  bytes: number;
}

export const keptUntil = (pack: MapPack): number => pack.startedAt + MAP_KEPT_MS;

// One way only: a clock that falls back after a flat battery must not cost a hiker the map.
export const hasExpired = (pack: MapPack, now: number): boolean => now > keptUntil(pack);

export const expiresSoon = (pack: MapPack, now: number): boolean =>
  hasExpired(pack, now + WARNING_MS);

export const packsToKeep = (areas: SavedArea[], now: number): string[] =>
  areas
    .flatMap(({ map, nextMap }) => [map, nextMap])
    .flatMap((pack) => (pack && !hasExpired(pack, now) ? [pack.id] : []));

function mapStateOf({ area, held }: AreaWithPacks, now: number): AreaState['map'] {
  if (area.map && held?.isWhole && !hasExpired(area.map, now)) return 'whole';
  if (!area.map || area.nextMap) return 'unfinished';
  return hasExpired(area.map, now) ? 'expired' : 'lost';
}

export function areaStateOf(
  found: AreaWithPacks,
  searched: SearchedArea[],
  now: number,
): AreaState {
  const { area, held, nextHeld } = found;
  const paths = coverageOf(area.range, searched, now, 'close').extent;
  const map = mapStateOf(found, now);
  const bytes = (held?.bytes ?? 0) + (nextHeld?.bytes ?? 0);
  return { area, paths, map, isReady: paths === 'whole' && map === 'whole', bytes };
}

export type OfflineCover = 'ready' | 'part' | 'none';

/** How much of a range lies in ready areas, which may cover it between them. */
export function offlineCoverOf(range: CellRange, states: AreaState[]): OfflineCover {
  const ready = states
    .filter(({ area, isReady }) => isReady && overlaps(area.range, range))
    .map(({ area }) => area.range);
  if (ready.length === 0) return 'none';
  return unsearchedGround(ready).some((gap) => overlaps(gap, range)) ? 'part' : 'ready';
}

export const nameOfHighest = (peaks: CachedPeak[]): string | null =>
  peaks.filter(({ name }) => name !== null).sort(byHeight)[0]?.name ?? null;

// The guess may be low, and a phone with no room at all cannot even save an ascent.
export const isShortOfSpace = (neededBytes: number, freeBytes: number): boolean =>
  freeBytes < 2 * neededBytes + 100e6;

/** Areas over a range that are not ready, or soon will not be. */
export const areasToMind = (range: CellRange, states: AreaState[], now: number): AreaState[] =>
  states.filter(
    ({ area, isReady }) => overlaps(area.range, range) && (!isReady || expiresSoon(area.map!, now)),
  );
