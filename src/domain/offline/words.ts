import { dayOf } from '../quantities/day';
import { formatBytes, formatDay, formatDistance, formatNumber } from '../quantities/format';
import { distanceUnit, type Units } from '../quantities/units';
import type { CellRange } from '../geo/grid';
import { sidesOf } from './pieces';
import { keptUntil, type AreaState, type MapPack, type SavedArea } from './saved-area';

export const titleOfArea = ({ name }: Pick<SavedArea, 'name'>): string => name ?? 'Unnamed area';

export function formatSides(range: CellRange, units: Units): string {
  const { widthM, heightM } = sidesOf(range);
  const width = formatNumber(widthM * distanceUnit[units].perMetre);
  return `${width} × ${formatDistance(heightM, units, 0)}`;
}

/** Two digits at most, since it is a guess. */
export const formatRoughBytes = (bytes: number): string =>
  `about ${formatBytes(Math.max(1e6, Math.round(Number(bytes.toPrecision(2)) / 1e6) * 1e6))}`;

const dayWords = (moment: number): string => formatDay(dayOf(moment));

export const describeDates = (pack: MapPack): string =>
  `Saved ${dayWords(pack.startedAt)}, map kept until ${dayWords(keptUntil(pack))}.`;

const PATHS = {
  whole: null,
  part: 'Some peaks and paths are missing.',
  none: 'Peaks and paths are missing.',
};

const MAP = {
  whole: null,
  unfinished: 'Terrain and base map are missing.',
  lost: 'Terrain and base map are no longer on this device.',
  expired: 'Terrain and base map were removed: Mapbox allows keeping them for 30 days.',
};

export const describeMissing = ({ paths, map }: AreaState): string =>
  [PATHS[paths], MAP[map]].filter(Boolean).join(' ');
