import { boxHolds, distanceM, type LatLon } from '../geo/geo';
import { boxOf, type CellRange } from '../geo/grid';
import { byHeight } from '../peaks/elevation';
import type { Peak } from '../peaks/peaks';
import type { Frame } from './frame';
import { byMetres, listTrails, type MeasuredTrail, type NearTrail } from './nearby';
import type { Selection } from './selection';

/** One row of the sheet. */
export type Row = Extract<Selection, { kind: 'peak' | 'place' | 'trail' }> & {
  /** The name that matched what was typed, if that is not the one shown. */
  otherName?: string | null;
};

export type PeakOrder = 'nearest' | 'highest';

function within(range: CellRange, peaks: Peak[]): Peak[] {
  const box = boxOf(range);
  return peaks.filter((peak) => boxHolds(box, peak));
}

/** The frame's peaks, each once, from what was read for its two windows. */
export function peaksOfFrame(frame: Frame, inView: Peak[], aroundUser: Peak[]): Peak[] {
  const listed = within(frame.peaks.range, inView);
  if (!frame.aroundUser) return listed;
  const keys = new Set(listed.map(({ key }) => key));
  return listed.concat(
    within(frame.aroundUser.range, aroundUser).filter(({ key }) => !keys.has(key)),
  );
}

export function peakRows(peaks: Peak[], origin: LatLon, order: PeakOrder): Row[] {
  const measured = peaks.map((item) => ({ item, metres: distanceM(origin, item) })).sort(byMetres);
  if (order === 'highest') measured.sort((a, b) => byHeight(a.item, b.item));
  return measured.map(({ item }) => ({ kind: 'peak', peak: item }));
}

export const trailRow = ({ item, place }: MeasuredTrail): Row => ({
  kind: 'trail',
  trail: item,
  at: place,
});

export const trailRows = ({ trails, origin }: Frame, read: NearTrail[]): Row[] =>
  trails ? listTrails(read, trails.range, origin).map(trailRow) : [];
