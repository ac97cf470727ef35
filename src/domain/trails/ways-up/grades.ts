import { CAUTION } from '../traits';
import { severityOf } from './effort';
import type { WayUp, WayUpOutline } from './way-up';

export function hardestOf({ legs }: WayUpOutline): number | null {
  const hardest = legs.reduce((grade, { traits }) => Math.max(grade, traits.grade ?? -1), -1);
  return hardest < 0 ? null : hardest;
}

export function ungradedShareOf({ legs, lengthM }: WayUpOutline): number {
  const metres = legs.reduce((sum, leg) => sum + (leg.traits.grade === null ? leg.metres : 0), 0);
  return metres / lengthM || 0;
}

/** A part of a way's line that has one grade. */
interface GradedPart {
  from: number;
  to: number;
  grade: number | null;
}

export function partsByGrade({ legs }: WayUp): GradedPart[] {
  const parts: GradedPart[] = [];
  for (const { traits, to } of legs) {
    const last = parts[parts.length - 1];
    if (last?.grade === traits.grade) last.to = to;
    else parts.push({ from: last?.to ?? 0, to, grade: traits.grade });
  }
  return parts;
}

/** Narrows the Peaks list to those with any way up, or with one of at most T1 to T4. */
export type PathFilter = 'any' | 1 | 2 | 3 | 4;

// Ungraded ground may be of any difficulty, so the easier the limit, the less of it passes.
const MOST_UNGRADED = { 1: 0, 2: 0.5, 3: 0.5, 4: 0.5 };

export function passesFilter(way: WayUpOutline | undefined, filter: PathFilter): boolean {
  if (!way || filter === 'any') return way !== undefined;
  return (
    (hardestOf(way) ?? Infinity) <= filter &&
    ungradedShareOf(way) <= MOST_UNGRADED[filter] &&
    // Ladders and ropes make a path demanding, whatever its grade says.
    way.legs.every(
      ({ traits }) => severityOf(traits) === 0 && (filter >= 3 || !(traits.flags & CAUTION.aided)),
    )
  );
}
