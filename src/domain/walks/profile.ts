import type { LatLon } from '../geo/geo';
import { pointAt, stepAt, type Milestone } from '../geo/line';
import { USE } from '../trails/traits';
import { AT_THE_TOP_M } from './verdict';
import type { Profile, Walk } from './walk';

// A walk crosses these lines about every 100 m. Closer samples add the terrain's noise to the climb.
const GRID_DEGREES = { lat: 0.0012, lon: 0.0016 };
const FORMAT_2_STEP_M = 100;
// From here the climb is within 5 % of what the finest terrain gives.
export const LEAST_TERRAIN_ZOOM = 10;
// Terrain rounds a summit off by some 40 m. A peak's height that is much farther off is a mistake.
const ROUNDED_TOP = { heightM: 100, lengthM: 300 };

// DIN 33466, in metres an hour.
const [UP_SPEED, DOWN_SPEED, LEVEL_SPEED] = [300, 500, 4000];

/** Where a walk crosses a fixed grid, so that all walks on one path share their heights. */
function gridCrossings({ line }: Walk): number[] {
  const crossings: number[] = [];
  for (const axis of ['lat', 'lon'] as const) {
    for (let i = 1; i < line.length; i++) {
      const from = line[i - 1]![axis] / GRID_DEGREES[axis];
      const to = line[i]![axis] / GRID_DEGREES[axis];
      for (let at = Math.ceil(Math.min(from, to)); at < from || at < to; at++) {
        const fromM = line[i - 1]!.atM;
        crossings.push(fromM + ((line[i]!.atM - fromM) * (at - from)) / (to - from));
      }
    }
  }
  return crossings;
}

/** Where format 2 kept heights. They serve on paths that have not been searched since. */
const stepsFromTheTop = ({ lengthM }: Walk): number[] =>
  Array.from(
    { length: Math.ceil(lengthM / FORMAT_2_STEP_M) },
    (_, i) => lengthM - i * FORMAT_2_STEP_M,
  );

/** Where a walk needs the terrain's height. A tunnel or a bridge needs it at its two ends alone. */
function samplesOf(walk: Walk, spacing = gridCrossings): Milestone[] {
  const { line, legs, lengthM } = walk;
  const offTerrain: [fromM: number, toM: number][] = [];
  legs.forEach(({ traits, to }, i) => {
    if (!(traits.flags & USE.offTerrain)) return;
    const fromM = line[legs[i - 1]?.to ?? 0]!.atM;
    const last = offTerrain[offTerrain.length - 1];
    if (last?.[1] === fromM) last[1] = line[to]!.atM;
    else offTerrain.push([fromM, line[to]!.atM]);
  });
  const distances = new Set([0, lengthM]);
  for (const atM of spacing(walk)) {
    const ends = offTerrain.find(([fromM, toM]) => fromM < atM && atM < toM);
    for (const each of ends ?? [atM]) distances.add(each);
  }
  return [...distances].sort((a, b) => a - b).map((atM) => pointAt(line, atM));
}

export function placesToMeasure(walk: Walk): LatLon[] {
  const village = walk.startLandmark?.village;
  return [...samplesOf(walk), ...(village ? [village] : [])];
}

/** Every place whose kept height may serve a walk. */
export const placesToLookUp = (walk: Walk): LatLon[] => [
  ...placesToMeasure(walk),
  ...(walk.isUnchecked ? samplesOf(walk, stepsFromTheTop) : []),
];

export type HeightOf = (place: LatLon) => number | undefined;

/** Null while any height is missing, since a climb from some of them would be too low. */
function profileOf(walk: Walk, samples: Milestone[], heightOf: HeightOf): Profile | null {
  const { subject, startKind, shortM, lengthM } = walk;
  const heights = samples.map(heightOf);
  // Someone on a known walk stands between two of its samples, and may have no terrain to ask.
  if (startKind === 'here') heights[0] ??= heights[1];
  if (heights.includes(undefined)) return null;
  const lackingM = (subject.elevationM ?? NaN) - heights[heights.length - 1]!;
  const isOnTop =
    subject.kind === 'peak' && shortM <= AT_THE_TOP_M && Math.abs(lackingM) <= ROUNDED_TOP.heightM;
  return samples.map(({ atM }, i) => {
    const nearness = Math.max(0, 1 - (lengthM - atM) / ROUNDED_TOP.lengthM);
    return { atM, heightM: heights[i]! + (isOnTop ? lackingM * nearness : 0) };
  });
}

/** A walk with what some heights tell of it. A profile that it has stays until there is another. */
export function withHeights(walk: Walk, heightOf: HeightOf): Walk {
  const profile =
    profileOf(walk, samplesOf(walk), heightOf) ??
    (walk.isUnchecked && profileOf(walk, samplesOf(walk, stepsFromTheTop), heightOf));
  if (!profile) return walk;
  const start = walk.startLandmark;
  const villageM = start?.village && heightOf(start.village);
  if (!start || villageM === undefined) return { ...walk, profile };
  return { ...walk, profile, startLandmark: { ...start, aboveM: profile[0]!.heightM - villageM } };
}

export function heightAt(profile: Profile, atM: number): number {
  const { from, to, share } = stepAt(profile, atM);
  return from.heightM + share * (to.heightM - from.heightM);
}

/** Without heights, all but the length is unknown: a time never comes from distance alone. */
export interface Figures {
  lengthM: number;
  climb: { upM: number; downM: number; minutes: number } | null;
}

function walkingMinutes(lengthM: number, upM: number, downM: number): number {
  const vertical = upM / UP_SPEED + downM / DOWN_SPEED;
  const level = lengthM / LEVEL_SPEED;
  return 60 * (Math.max(vertical, level) + Math.min(vertical, level) / 2);
}

/** For the part between two distances along a walk, in either direction; by default, all of it. */
export function figuresOf(walk: Walk, fromM = 0, toM = walk.lengthM): Figures {
  const { profile } = walk;
  const [near, far] = [Math.min(fromM, toM), Math.max(fromM, toM)];
  const lengthM = far - near;
  if (!profile) return { lengthM, climb: null };
  let [upM, downM] = [0, 0];
  for (let i = 1; i < profile.length; i++) {
    const low = profile[i - 1]!;
    const high = profile[i]!;
    const share = (Math.min(far, high.atM) - Math.max(near, low.atM)) / (high.atM - low.atM);
    const rise = share > 0 ? share * (high.heightM - low.heightM) * Math.sign(toM - fromM) : 0;
    if (rise > 0) upM += rise;
    else downM -= rise;
  }
  return { lengthM, climb: { upM, downM, minutes: walkingMinutes(lengthM, upM, downM) } };
}

/** The time of parts that are walked one after another, or null if one of them has none. */
export const minutesOf = (...parts: Figures[]): number | null =>
  parts.every(({ climb }) => climb)
    ? parts.reduce((sum, { climb }) => sum + climb!.minutes, 0)
    : null;

export const minutesThereAndBack = (walk: Walk): number | null =>
  minutesOf(figuresOf(walk), figuresOf(walk, walk.lengthM, 0));

// Over a shorter stretch the terrain's noise would pass for a slope.
export const STEEP_STRETCH_M = 200;

/** The greatest rise or fall in any `STEEP_STRETCH_M` of a profile, and where that begins. */
export function steepestOf(profile: Profile): { atM: number; riseM: number } | undefined {
  const lengthM = profile[profile.length - 1]!.atM;
  return profile
    .filter(({ atM }) => atM + STEEP_STRETCH_M <= lengthM + 1)
    .map(({ atM, heightM }) => ({ atM, riseM: heightAt(profile, atM + STEEP_STRETCH_M) - heightM }))
    .sort((a, b) => Math.abs(b.riseM) - Math.abs(a.riseM))[0];
}
