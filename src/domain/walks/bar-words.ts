import { formatCompass, formatSpan } from '../quantities/format';
import type { Units } from '../quantities/units';
import { figuresOf, minutesOf, type Figures } from './profile';
import { endReached, nextWarning, type Progress } from './progress';
import type { Walk } from './walk';
import {
  wordsOfOuting,
  formatRoughly,
  formatRoughSpan,
  formatWalkTime,
  wordsOfShortfall,
} from './words';

export interface WalkStatus {
  state: 'notJoined' | 'uncertain' | 'off' | 'on';
  /** Where one is, and what remains. */
  words: string[];
  /** The next thing to beware of. */
  ahead: string | null;
}

const endWords = ({ subject }: Walk): string => (subject.kind === 'peak' ? 'the top' : 'the end');

function briefly({ lengthM, climb }: Figures, units: Units): string[] {
  if (!climb) return [formatSpan(lengthM, units)];
  const { upM, downM, minutes } = climb;
  const vertical = `${formatRoughly(Math.max(upM, downM), units)} ${upM < downM ? 'down' : 'up'}`;
  return [formatSpan(lengthM, units), vertical, formatWalkTime(minutes)];
}

function inBrief(walk: Walk, units: Units): string[] {
  const figures = briefly(figuresOf(walk), units);
  return walk.subject.kind === 'peak'
    ? [...figures.slice(0, 2), wordsOfOuting(walk, units)]
    : figures;
}

function remaining(walk: Walk, atM: number, isReturning: boolean, units: Units): string[] {
  const reached = endReached(walk, atM);
  const shortfall = wordsOfShortfall(walk, units);
  // A way from here began somewhere on the hill, which is not the start of the day.
  const start = walk.startKind === 'here' ? 'where this way began' : 'the start';
  if (reached === 'start' && isReturning) return [`Back at ${start}`];
  if (reached === 'end') {
    if (shortfall) return [`The path ends here, ${shortfall}`];
    const isPlace = walk.subject.kind !== 'peak' && walk.subject.kind !== 'trail';
    return [isPlace ? 'You have arrived' : `You are at ${endWords(walk)}`];
  }
  const [length, ...rest] = briefly(figuresOf(walk, atM, isReturning ? 0 : walk.lengthM), units);
  return [`${length} to ${isReturning ? start : endWords(walk)}`, ...rest];
}

/** What the bar and the card say of a followed walk. `hasGoodFix` is null with no fix at all. */
export function statusOf(
  walk: Walk,
  { atM, off, isUncertain, isReturning }: Progress,
  hasGoodFix: boolean | null,
  units: Units,
): WalkStatus {
  if (hasGoodFix === false || (atM !== null && (!hasGoodFix || isUncertain))) {
    return { state: 'uncertain', words: ['Position uncertain'], ahead: null };
  }
  if (off && (atM !== null || walk.startKind === 'here')) {
    const far = `${formatRoughSpan(off.metres, units)} ${atM === null ? 'to the path' : 'off your way'}`;
    const words = [far, `it lies to the ${formatCompass(off.heading)}`];
    return { state: atM === null ? 'notJoined' : 'off', words, ahead: null };
  }
  if (atM === null) return { state: 'notJoined', words: inBrief(walk, units), ahead: null };
  const next = nextWarning(walk, atM, isReturning);
  const when = next && (next.inM < 5 ? 'here' : `in ${formatRoughSpan(next.inM, units)}`);
  return {
    state: 'on',
    words: remaining(walk, atM, isReturning, units),
    ahead: next && `${next.words} ${when}`,
  };
}

/**
 * How long until an outing is over, for someone who goes on from a point of a walk. From a peak
 * that is back at its start or, on a day that began elsewhere, at the end of `wayHome`. Where that
 * way or its time is not known, it tells of the walk's own end.
 */
export function restOfOuting(
  walk: Walk,
  { atM, isReturning }: Pick<Progress, 'atM' | 'isReturning'>,
  wayHome?: Figures | null,
): { arrival: 'Back' | 'There'; minutes: number | null } {
  const fromM = atM ?? 0;
  const reached = endReached(walk, fromM);
  if (isReturning && reached !== 'end') {
    const minutes = reached ? null : minutesOf(figuresOf(walk, fromM, 0));
    return { arrival: wayHome === undefined ? 'Back' : 'There', minutes };
  }
  const onward = figuresOf(walk, fromM);
  const back = wayHome === undefined ? figuresOf(walk, walk.lengthM, 0) : wayHome;
  if (walk.subject.kind === 'peak' && back?.climb)
    return { arrival: 'Back', minutes: minutesOf(onward, back) };
  return { arrival: 'There', minutes: reached === 'end' ? null : minutesOf(onward) };
}
