import {
  formatDistance,
  formatHoursAndMinutes,
  formatHeight,
  formatAveragePace,
} from '../quantities/format';
import type { AscentFigures } from './records';
import type { Units } from '../quantities/units';

/** Minutes per kilometre. */
export const paceOf = ({ durationMin, distanceM }: AscentFigures): number | null =>
  durationMin !== null && distanceM ? durationMin / (distanceM / 1000) : null;

/** Those with the lowest pace or, where fewer than two have a pace, the shortest time. */
export function fastestOf<T extends AscentFigures>(ascents: T[]): Set<T> {
  const measure =
    ascents.filter((ascent) => paceOf(ascent) !== null).length > 1
      ? paceOf
      : (ascent: AscentFigures) => ascent.durationMin;
  const values = ascents.flatMap((ascent) => measure(ascent) ?? []);
  if (values.length < 2) return new Set();
  const best = values.reduce((a, b) => Math.min(a, b));
  return new Set(ascents.filter((ascent) => measure(ascent) === best));
}

export const labelledFigures = (
  ascent: AscentFigures,
  units: Units,
): [label: string, figure: string][] => [
  ['Duration', formatHoursAndMinutes(ascent.durationMin)],
  ['Distance', formatDistance(ascent.distanceM, units)],
  ['Gain', formatHeight(ascent.gainM, units)],
  ['Pace', formatAveragePace(paceOf(ascent), units)],
];
