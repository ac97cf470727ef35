import { difficultyOf } from './difficulty';
import { CAUTION, USE, type WayTraits } from './traits';

const BEYOND_HIKING = CAUTION.ferrata | CAUTION.climbing | CAUTION.glacier;
const THEIR_NOTES = /^(?:ferrata|climbing|glacier)=.*/gm;
// The scale has no ladders or ropes below T3.
const EASIEST_AIDED = 3;

/** A path of unknown difficulty takes that of its hardest route. A road on a hard route stays a road. */
export function withRouteGrade(way: WayTraits, route: WayTraits): WayTraits {
  if (!(way.flags & USE.gradedByRoute) && difficultyOf(way) !== 'unknown') return way;
  const hardest = Math.max(way.grade ?? -1, route.grade ?? -1);
  const grade = hardest < (way.flags & CAUTION.aided ? EASIEST_AIDED : 0) ? null : hardest;
  const flags = route.flags & BEYOND_HIKING;
  if (grade === null && flags === 0) return way;
  const notes = new Set([
    ...(way.notes?.split('\n') ?? []),
    ...(route.notes?.match(THEIR_NOTES) ?? []),
  ]);
  return {
    kind: way.kind,
    grade,
    flags: way.flags | flags | USE.gradedByRoute,
    notes: [...notes].join('\n') || null,
  };
}
