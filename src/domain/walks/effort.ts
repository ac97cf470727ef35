import { ANY_CAUTION, CAUTION, type CautionName } from '../trails/traits';
import type { CachedWay } from '../trails/trails';

export type MappedWay = Pick<CachedWay, 'name' | 'traits' | 'routeIds' | 'points' | 'lengthM'>;

// What a metre counts as. The factors of a way multiply.
const BY_GRADE = [1, 1, 1, 1.15, 3, 6, 9];
// A path that nobody graded is not taken for easy.
const UNGRADED_PATH = 1.16;
const UNMARKED = 1.3;
const BY_CAUTION = Object.entries({
  ferrata: 8,
  climbing: 6,
  glacier: 4,
  military: 4,
  abandoned: 3,
  informal: 2,
  faint: 2,
  hazard: 1.5,
  aided: 1.5,
  permit: 1.5,
  closedAtTimes: 1.2,
  ford: 1.1,
}).map(([name, factor]) => ({ bit: CAUTION[name as CautionName], factor }));

/** What a metre of a way counts as when routes are compared. */
export function effortOf({ traits: { kind, grade, flags }, name, routeIds }: MappedWay): number {
  let effort = grade !== null ? BY_GRADE[grade]! : kind === 'path' ? UNGRADED_PATH : 1;
  if (name === null && routeIds.length === 0) effort *= UNMARKED;
  if (flags & ANY_CAUTION)
    for (const { bit, factor } of BY_CAUTION) if (flags & bit) effort *= factor;
  return effort;
}
