import { differenceInCalendarDays, subDays } from 'date-fns';
import { dayOf } from '../quantities/day';
import {
  formatBytes,
  formatCount,
  formatDay,
  formatDistance,
  formatNumber,
} from '../quantities/format';
import { distanceUnit, type Units } from '../quantities/units';
import type { CellRange } from '../geo/grid';
import { sidesOf } from './pieces';
import { expiresSoon, keptUntil, type AreaState, type MapPack, type SavedArea } from './saved-area';

export const titleOfArea = ({ name }: Pick<SavedArea, 'name'>): string => name ?? 'Unnamed area';

export function formatSides(range: CellRange, units: Units): string {
  const { widthM, heightM } = sidesOf(range);
  const width = formatNumber(widthM * distanceUnit[units].perMetre);
  return `${width} × ${formatDistance(heightM, units, 0)}`;
}

/** Two digits at most, since it is a guess. */
export const formatRoughBytes = (bytes: number): string =>
  `about ${formatBytes(Math.max(1e6, Math.round(Number(bytes.toPrecision(2)) / 1e6) * 1e6))}`;

const dayWords = (moment: Date | number): string => formatDay(dayOf(moment));

const lastWholeDay = (pack: MapPack): Date => subDays(keptUntil(pack), 1);

export const describeDates = (pack: MapPack): string =>
  `Saved ${dayWords(pack.startedAt)}, map kept until ${dayWords(lastWholeDay(pack))}.`;

const PATHS = {
  whole: null,
  part: 'Some peaks and paths are missing.',
  none: 'Peaks and paths are missing.',
};

const MAP = {
  whole: null,
  unfinished: 'Terrain and base map are missing.',
  lost: 'Terrain and base map are no longer on this device.',
};

export const NOTHING_FOUND = 'The map server found no peaks or paths in this area.';

export function describeExpiry({ phoneTimeAtRemoval: time }: MapPack): string {
  const removal = time ? `, and were removed when this phone’s date was ${dayWords(time)}` : '';
  return `Terrain and base map may be kept for 30 days${removal}.`;
}

export const describeMissing = ({ area, paths, map }: AreaState): string =>
  map === 'expired'
    ? `Map expired. ${describeExpiry(area.map!)} ${PATHS[paths] ?? 'Peaks and paths still work.'}`
    : ['Not ready.', PATHS[paths], MAP[map]].filter(Boolean).join(' ');

/** In a few words, for an area that is not ready or soon will not be. */
export function describeNeed({ area, map, isReady }: AreaState, now: number): string {
  if (!isReady) return map === 'expired' ? 'Map expired' : 'Not ready';
  const days = differenceInCalendarDays(lastWholeDay(area.map!), now);
  return `Map expires ${days > 0 ? `in ${formatCount(days, 'day')}` : 'today'}`;
}

export function nextStepOf({ area, isReady, map }: AreaState, now: number): string {
  if (map === 'expired' || (isReady && expiresSoon(area.map!, now))) return 'Renew';
  if (isReady) return area.nextMap ? 'Resume update' : 'Update';
  return map === 'lost' ? 'Repair' : 'Resume';
}
