import type { Peak } from '../peaks/peaks';
import type { Place } from '../places/places';
import type { Measured, MeasuredTrail } from './nearby';
import type { Selection } from './selection';

/** One row of the sheet. */
export type Row = Extract<Selection, { kind: 'peak' | 'place' | 'trail' }> & {
  /** The name that matched what was typed, if that is not the one shown. */
  otherName?: string | null;
};

export type SheetTab = 'peaks' | 'trails' | 'places';

export interface Rows {
  rows: Row[];
  hasMore: boolean;
  /** Until then, having no rows does not mean that there are none. */
  isRead: boolean;
  isFiltered?: boolean;
  /** How many a grade limit cannot judge. */
  unknown?: number;
}

export const peakRow = ({ item }: Measured<Peak>): Row => ({ kind: 'peak', peak: item });

export const placeRow = ({ item }: Measured<Place>): Row => ({ kind: 'place', place: item });

export const trailRow = ({ item, place }: MeasuredTrail): Row => ({
  kind: 'trail',
  trail: item,
  at: place,
});
