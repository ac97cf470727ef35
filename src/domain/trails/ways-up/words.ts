import {
  formatCompass,
  formatDistance,
  formatHeight,
  formatHoursAndMinutes,
  formatNumber,
  formatSpan,
} from '../../quantities/format';
import { heightUnit, type Units } from '../../quantities/units';
import { describeWays } from '../description';
import { CAUTION, type WayTraits } from '../traits';
import { severityOf } from './effort';
import type { WaysUpFound } from './find';
import { hardestOf, ungradedShareOf } from './grades';
import type { Progress, Walk } from './profile';
import { AT_THE_TOP_M, type WayUp, type WayUpOutline } from './way-up';

export const START_WORDS = { parking: 'a car park', trailhead: 'a trailhead', road: 'the road' };

const nameOfGrade = (grade: number): string => (grade === 0 ? 'Stroll' : `T${grade}`);

/** "From Arinsal", or "From a car park 2.5 km E of Juberri". */
export function titleOfWay({ landmark, startKind }: WayUp, units: Units): string {
  const kind = START_WORDS[startKind];
  if (!landmark) return `From ${kind}`;
  const { name, metres, heading, isNamesake } = landmark;
  if (isNamesake) return `From ${name}`;
  return `From ${kind} ${formatDistance(metres, units, 1)} ${formatCompass(heading)} of ${name}`;
}

/** To ten metres or feet, which is all that the terrain can tell. */
export function formatClimb(metres: number, units: Units): string {
  const { perMetre } = heightUnit[units];
  return formatHeight((Math.round((metres * perMetre) / 10) * 10) / perMetre, units);
}

export function formatWalkTime(minutes: number): string {
  const step = minutes < 120 ? 5 : 10;
  return formatHoursAndMinutes(Math.max(step, Math.round(minutes / step) * step));
}

export function wordsOfWalk(
  { lengthM, climb }: Walk,
  units: Units,
  direction: 'up' | 'down' = 'up',
): string[] {
  const length = formatSpan(lengthM, units);
  if (!climb) return [length, 'climb and time unknown'];
  return [
    length,
    `${formatClimb(direction === 'up' ? climb.upM : climb.downM, units)} ${direction}`,
    `about ${formatWalkTime(climb.minutes)}`,
  ];
}

// A fix cannot tell this from being there.
const ARRIVED_M = 25;

export function wordsOfProgress(
  { toTop, toStart }: Progress,
  units: Units,
): [label: string, figures: string[]][] {
  const up: [string, string[]] = ['To the top', wordsOfWalk(toTop, units)];
  const down: [string, string[]] = ['Back to the start', wordsOfWalk(toStart, units, 'down')];
  if (toStart.lengthM < ARRIVED_M) return [up];
  return toTop.lengthM < ARRIVED_M ? [down] : [up, down];
}

function nameOfSeverity({ flags, grade }: WayTraits): string {
  if (flags & CAUTION.ferrata) return 'Via ferrata';
  return flags & CAUTION.climbing ? 'Climbing' : nameOfGrade(grade!);
}

const severeParts = ({ legs }: WayUpOutline): string[] => [
  ...new Set(legs.flatMap(({ traits }) => (severityOf(traits) > 0 ? nameOfSeverity(traits) : []))),
];

/** Said before all else of a via ferrata, a climb, T5 or T6. */
export function warningOf(way: WayUpOutline): string | null {
  const parts = severeParts(way).sort().reverse();
  return parts.length > 0 ? `${parts.join(', ')}: no easier way found` : null;
}

export function gradeOfWay(way: WayUpOutline): string {
  const hardest = hardestOf(way);
  return hardest === null ? 'Ungraded' : nameOfGrade(hardest);
}

/** For a way that is graded in part. It never rounds to none or all. */
function ungradedPart(way: WayUpOutline): string[] {
  const share = ungradedShareOf(way);
  if (share === 0 || hardestOf(way) === null) return [];
  return [`${formatNumber(Math.min(99, Math.max(1, share * 100)))}% ungraded`];
}

function shortfall({ shortM, beyond }: WayUpOutline, units: Units): string[] {
  if (shortM <= AT_THE_TOP_M) return [];
  const rest = beyond ? ` (beyond: ${nameOfSeverity(beyond)})` : '';
  return [`Ends ${formatHeight(shortM, units)} short of the top${rest}`];
}

/** All that a way's figures leave unsaid. */
export const cautionsOfWay = (way: WayUpOutline, units: Units): string[] => [
  ...ungradedPart(way),
  ...describeWays(way.legs.map(({ traits }) => traits)).cautions,
  ...shortfall(way, units),
];

/** For a row of the Peaks list: "T3 · 6.9 km · 21% ungraded". */
export function wordsOfBestWay(way: WayUpOutline, units: Units): string[] {
  const leading = new Set([...severeParts(way).filter((part) => !/^T\d/.test(part))]);
  const cautions = cautionsOfWay(way, units).filter(
    (caution) => ![...leading].some((part) => caution.startsWith(part)),
  );
  return [...leading, gradeOfWay(way), formatSpan(way.lengthM, units), ...cautions];
}

/** What stands between a peak and its ways, or more of them. `found` is null on unsearched ground. */
export function wordsOfGround(
  found: WaysUpFound | null,
  leavesGround: boolean,
  units: Units,
): string | null {
  if (!found) return 'The paths around this peak are not searched yet.';
  if (found.ways.length > 0) {
    return leavesGround
      ? 'Other paths leave the searched ground, so there may be more ways.'
      : null;
  }
  if (leavesGround) return 'The path leaves the searched ground before it comes to a start.';
  if (found.hasPath)
    return 'A path is mapped here, but no open one joins it to a road or car park.';
  const nearest = found.nearestM && ` The nearest is ${formatSpan(found.nearestM, units)} away.`;
  return `No mapped path reaches this peak.${nearest ?? ''}`;
}
