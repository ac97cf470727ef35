import { CAUTION, type CautionName, type WayTraits } from '../traits';
import type { MappedWay } from './network';

// What a metre counts as. The factors of a way multiply.
const BY_GRADE = [1, 1, 1, 1.15, 3, 6, 9];
// A path that nobody graded is not taken for easy. A track or road can be driven.
const UNGRADED_PATH = 1.15;
const UNMARKED = 1.3;
const BY_CAUTION = Object.entries({
  closed: Infinity,
  bikeRun: Infinity,
  glacier: 8,
  ferrata: 8,
  climbing: 6,
  military: 4,
  abandoned: 3,
  informal: 2,
  faint: 2,
  hazard: 1.5,
  aided: 1.5,
  permit: 1.5,
  closedAtTimes: 1.2,
  ford: 1.1,
} satisfies Record<CautionName, number>) as [CautionName, number][];

/** Infinite for a way that is never walked. */
export function effortOf({ traits: { kind, grade, flags }, name, routeIds }: MappedWay): number {
  let effort = grade !== null ? BY_GRADE[grade]! : kind === 'path' ? UNGRADED_PATH : 1;
  if (name === null && routeIds.length === 0) effort *= UNMARKED;
  if (flags === 0) return effort;
  for (const [caution, factor] of BY_CAUTION) if (flags & CAUTION[caution]) effort *= factor;
  return effort;
}

/** No saving in length makes up for a step in severity: each is tried only if the one before fails. */
export const SEVERITIES = [0, 1, 2];

export function severityOf({ grade, flags }: Pick<WayTraits, 'grade' | 'flags'>): number {
  if (grade === 6 || flags & (CAUTION.ferrata | CAUTION.climbing)) return 2;
  return grade === 5 ? 1 : 0;
}
