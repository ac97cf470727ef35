import { coverageOf, unsearchedGround, type Coverage, type SearchedArea } from '../geo/coverage';
import { overlaps, type CellRange } from '../geo/grid';
import { byHeight } from '../peaks/elevation';
import type { CachedPeak } from '../peaks/peaks';
import { clockErrorOf, isRecent, type ClockCheck } from './clock';

export const DAY_MS = 24 * 3600 * 1000;
/** Mapbox's terms let a device keep its tiles this long. */
const MAP_KEPT_MS = 30 * DAY_MS;
const WARNING_MS = 10 * DAY_MS;

/** One download of an area's terrain, base map and glyphs. */
export interface MapPack {
  id: string;
  /** When its oldest tile was asked for, by the corrected clock. */
  startedAt: number;
  phoneTimeAtStart?: number;
  /** A server has told the time since, and `startedAt` is final. */
  isDateChecked?: boolean;
  /** Set once it has expired and been removed. */
  phoneTimeAtRemoval?: number;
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
export const hasExpired = (pack: MapPack, now: number): boolean =>
  !!pack.phoneTimeAtRemoval || now > keptUntil(pack);

export const expiresSoon = (pack: MapPack, now: number): boolean =>
  hasExpired(pack, now + WARNING_MS);

/**
 * Dates the area's maps by a server's clock, if one has just told the time. The phone's was either
 * right when a map was saved, or as wrong as it is now; the later date that is not ahead wins.
 */
export function withCheckedDates(
  area: SavedArea,
  check: ClockCheck | null,
  phoneTime: number,
): SavedArea {
  function checked(pack: MapPack | null): MapPack | null {
    if (!pack || pack.isDateChecked || !check || !isRecent(check, phoneTime)) return pack;
    const now = phoneTime - clockErrorOf(check);
    const ifWrong = (pack.phoneTimeAtStart ?? pack.startedAt) - clockErrorOf(check);
    const past = [pack.startedAt, ifWrong].filter((time) => time <= now);
    return { ...pack, startedAt: past.length > 0 ? Math.max(...past) : now, isDateChecked: true };
  }
  return { ...area, map: checked(area.map), nextMap: checked(area.nextMap) };
}

function mapStateOf({ area, held }: AreaWithPacks, now: number): AreaState['map'] {
  if (area.map && hasExpired(area.map, now)) return 'expired';
  if (held?.isWhole) return 'whole';
  return !area.map || area.nextMap ? 'unfinished' : 'lost';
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

/** How much of a range lies in ready areas, which may cover it between them. */
export function offlineCoverOf(range: CellRange, states: AreaState[]): Coverage['extent'] {
  const ready = states
    .filter(({ area, isReady }) => isReady && overlaps(area.range, range))
    .map(({ area }) => area.range);
  if (ready.length === 0) return 'none';
  return unsearchedGround(ready).some((gap) => overlaps(gap, range)) ? 'part' : 'whole';
}

export const nameOfHighest = (peaks: CachedPeak[]): string | null =>
  peaks.filter(({ name }) => name !== null).sort(byHeight)[0]?.name ?? null;

// The guess may be low, and a phone with no room at all cannot even save an ascent.
export const isShortOfSpace = (neededBytes: number, freeBytes: number): boolean =>
  freeBytes < 2 * neededBytes + 100e6;

/**
 * The one area to remind the hiker of: one in sight that would fail them, or else, wherever it
 * lies, the map that expires next, or one that expired in the last ten days.
 */
export function areaNeedingAttention(
  inSight: CellRange,
  states: AreaState[],
  now: number,
  dismissedIds: string[],
): AreaState | undefined {
  const endOf = ({ area }: AreaState): number => (area.map ? keptUntil(area.map) : 0);
  const open = states.filter(({ area }) => !dismissedIds.includes(area.id));
  const isCovered = offlineCoverOf(inSight, states) === 'whole';
  const nearItsEnd = open.filter((state) => Math.abs(endOf(state) - now) < WARNING_MS);
  return (
    open.find(({ area, isReady }) => !isReady && !isCovered && overlaps(area.range, inSight)) ??
    nearItsEnd.filter(({ isReady }) => isReady).sort((a, b) => endOf(a) - endOf(b))[0] ??
    nearItsEnd.find(({ map }) => map === 'expired' && !isCovered)
  );
}
