import { distanceM, type LatLon } from '../geo/geo';
import {
  formatCompass,
  formatCount,
  formatDistance,
  formatHeight,
  formatHoursAndMinutes,
  formatSpan,
} from '../quantities/format';
import { heightUnit, type Units } from '../quantities/units';
import {
  figuresOf,
  minutesThereAndBack,
  STEEP_STRETCH_M,
  steepestOf,
  type Figures,
} from './profile';
import type { LeftOver } from './trail-route';
import { AT_THE_TOP_M, verdictOf, type Verdict } from './verdict';
import type { Landmark, StartKind, Walk } from './walk';

const ON_THE_PATH_M = 15;

const START_WORDS: Record<StartKind, string> = {
  parking: 'a car park',
  trailhead: 'a trailhead',
  road: 'the roadside',
  path: 'a point',
  here: 'here',
};

// Whoever parks in the village instead has a good half hour more to climb.
const FAR_ABOVE_M = 180;

function nameOfEnd(kind: StartKind, landmark: Landmark | null, units: Units): string {
  if (!landmark || kind === 'here') return START_WORDS[kind];
  const { name, metres, heading, isNamesake, aboveM = 0 } = landmark;
  if (aboveM > FAR_ABOVE_M)
    return `${START_WORDS[kind]} ${formatRoughly(aboveM, units)} above ${name}`;
  if (isNamesake) return name;
  return `${START_WORDS[kind]} ${formatDistance(metres, units, 1)} ${formatCompass(heading)} of ${name}`;
}

export const isLoop = ({ line }: Walk): boolean =>
  line[0]!.lat === line[line.length - 1]!.lat && line[0]!.lon === line[line.length - 1]!.lon;

/** "Arinsal", or "a car park 2.5 km E of Juberri". */
export const nameOfStart = (walk: Walk, units: Units): string =>
  nameOfEnd(walk.startKind, walk.startLandmark, units);

export const nameOfFinish = ({ subject, endLandmark }: Walk, units: Units): string =>
  subject.kind === 'trail' ? nameOfEnd('path', endLandmark, units) : subject.name;

export function titleOfWalk(walk: Walk, units: Units): string {
  const from = `From ${nameOfStart(walk, units)}`;
  if (walk.subject.kind !== 'trail') return from;
  if (isLoop(walk)) return `${from}, as a loop`;
  return walk.startLandmark ? `${from} to ${nameOfFinish(walk, units)}` : 'From end to end';
}

/** To ten metres or feet, which is all that the terrain or a fix can tell. */
export function formatRoughly(metres: number, units: Units): string {
  const { perMetre } = heightUnit[units];
  return formatHeight((Math.round((metres * perMetre) / 10) * 10) / perMetre, units);
}

export const formatRoughSpan = (metres: number, units: Units): string =>
  metres * heightUnit[units].perMetre < 995
    ? formatRoughly(metres, units)
    : formatSpan(metres, units);

export function formatWalkTime(minutes: number): string {
  const step = minutes < 120 ? 5 : 10;
  return formatHoursAndMinutes(Math.max(step, Math.round(minutes / step) * step));
}

export function wordsOfFigures(
  { lengthM, climb }: Figures,
  units: Units,
  which: ('up' | 'down')[],
): string[] {
  if (!climb) return [formatSpan(lengthM, units)];
  return [
    formatSpan(lengthM, units),
    ...which.map((way) => `${formatRoughly(climb[`${way}M`], units)} ${way}`),
    `about ${formatWalkTime(climb.minutes)}`,
  ];
}

/** A time where heights are known, and otherwise a distance. */
export function wordsOfOuting(walk: Walk, units: Units): string {
  const minutes = minutesThereAndBack(walk);
  const length = minutes === null ? formatSpan(2 * walk.lengthM, units) : formatWalkTime(minutes);
  return `${length} there and back`;
}

/** The figures of a walk's row. */
export function figuresInWords(walk: Walk, units: Units, isLoading = false): string[] {
  const isWayUp = walk.subject.kind === 'peak' && walk.startKind !== 'here';
  const missing = isLoading ? 'loading heights…' : 'climb and time unknown';
  return [
    ...wordsOfFigures(figuresOf(walk), units, isWayUp ? ['up'] : ['up', 'down']),
    ...(walk.profile ? [] : [missing]),
    ...(isLoop(walk) ? [] : [wordsOfOuting(walk, units)]),
  ];
}

/** "Car park at 1,580 m", or how far off the path someone stands. */
export function wordsOfStart(
  { startKind, profile, line }: Walk,
  here: LatLon | null,
  units: Units,
): string | null {
  if (startKind === 'path') return null;
  if (startKind === 'here') {
    if (!here) return null;
    const gapM = distanceM(here, line[0]!);
    return gapM < ON_THE_PATH_M
      ? 'You are on the path'
      : `You are ${formatRoughSpan(gapM, units)} off the path`;
  }
  const height = profile ? `, ${formatRoughly(profile[0]!.heightM, units)} high` : '';
  return `Starts at ${START_WORDS[startKind]}${height}`;
}

export const badgeOf = ({ label, alert }: Verdict): string =>
  alert ? `${label} · ${alert}` : label;

/** Said before all else of a glacier, a via ferrata, a climb, T5 or T6. */
export function warningOf({ subject }: Walk, { severe }: Verdict): string | null {
  if (severe.length === 0) return null;
  return severe.join(', ') + (subject.kind === 'trail' ? ' on the way' : ': no easier way found');
}

export function wordsOfShortfall({ subject, shortM }: Walk, units: Units): string | null {
  const goal = subject.kind === 'peak' ? 'the top' : 'it';
  return shortM > AT_THE_TOP_M ? `${formatRoughly(shortM, units)} short of ${goal}` : null;
}

// Less is a stile or a doorstep that nobody thought to grade.
const WORTH_TELLING_M = 20;

/** All that a walk's badge and figures leave unsaid. */
export function remarksOn(walk: Walk, verdict: Verdict, units: Units): string[] {
  const { cautions, ungradedM, alert } = verdict;
  const shortfall = wordsOfShortfall(walk, units);
  const isPartly = ungradedM > WORTH_TELLING_M && ungradedM < walk.lengthM - WORTH_TELLING_M;
  return [
    ...cautions.filter((caution) => caution !== alert),
    ...(shortfall ? [`Ends ${shortfall}`] : []),
    ...(isPartly ? [`${formatRoughSpan(ungradedM, units)} has no grade`] : []),
  ];
}

/** For a row of the Peaks list: "T2 · 3:10 h to the top · 5:20 h there and back · Stream crossing". */
export function summaryOf(walk: Walk, units: Units): string {
  const verdict = verdictOf(walk);
  const { lengthM, climb } = figuresOf(walk);
  const up = climb ? formatWalkTime(climb.minutes) : formatSpan(lengthM, units);
  const worstCaution = verdict.alert ? [] : verdict.cautions.slice(0, 1);
  return [badgeOf(verdict), `${up} to the top`, wordsOfOuting(walk, units), ...worstCaution].join(
    ' · ',
  );
}

/** A fact of the terrain, for a walk that has no grade to go by. */
export function wordsOfSteepest({ profile }: Walk, units: Units): string | null {
  const steepest = profile && steepestOf(profile);
  if (!steepest) return null;
  const { riseM, atM } = steepest;
  const rise = `${formatRoughly(Math.abs(riseM), units)} ${riseM < 0 ? 'down' : 'up'}`;
  return `${rise} in ${formatRoughly(STEEP_STRETCH_M, units)}, after ${formatRoughSpan(atM, units)}`;
}

export function wordsOfLeftOver(
  { branchesM, pieces, piecesM }: LeftOver,
  units: Units,
): string | null {
  const parts = [
    ...(branchesM > WORTH_TELLING_M ? [`${formatSpan(branchesM, units)} of side branches`] : []),
    ...(pieces > 0
      ? [`${formatSpan(piecesM, units)} in ${formatCount(pieces, 'piece')} beyond a gap in the map`]
      : []),
  ];
  return parts.length > 0 ? `This is the main line. It leaves out ${parts.join(' and ')}.` : null;
}
