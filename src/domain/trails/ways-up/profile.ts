import { positionKey, type LatLon } from '../../geo/geo';
import { locateOn, sampleLine, type Milestone } from './line';

// Closer samples add the terrain's noise to the climb.
const SAMPLE_EVERY_M = 100;
// From here the climb is within 5 % of what the finest terrain gives.
export const LEAST_TERRAIN_ZOOM = 10;
// Terrain lies some 40 m under a summit. A peak's height that is this far from it is a mistake.
const PLAUSIBLE_TOP_M = 300;

// DIN 33466, in metres an hour.
const [UP_SPEED, DOWN_SPEED, LEVEL_SPEED] = [300, 500, 4000];

/** Heights along a way, from its start. */
export type Profile = { atM: number; heightM: number }[];

export const samplesOf = (line: Milestone[]): Milestone[] => sampleLine(line, SAMPLE_EVERY_M);

// Terrain of the detail that is asked for differs by less from one zoom to the next.
const COARSE_M = 75;

/**
 * Which of the map's answers to keep. A known height stays, so that figures do not shift with the
 * zoom, unless the answers are far off: then the map knew less when it was first asked.
 */
export function heightsToKeep(
  known: ReadonlyMap<number, number>,
  answers: [spot: number, metres: number][],
): [spot: number, metres: number][] {
  const wasCoarse = answers.some(
    ([spot, metres]) => Math.abs((known.get(spot) ?? metres) - metres) > COARSE_M,
  );
  return wasCoarse ? answers : answers.filter(([spot]) => !known.has(spot));
}

/** Null while any height is missing, since a climb from some of them would be too low. */
export function profileOf(
  samples: Milestone[],
  heights: ReadonlyMap<number, number>,
  peakM: number | null,
): Profile | null {
  const profile: Profile = [];
  for (const sample of samples) {
    const heightM = heights.get(positionKey(sample));
    if (heightM === undefined) return null;
    profile.push({ atM: sample.atM, heightM });
  }
  const top = profile[profile.length - 1]!;
  if (peakM !== null && Math.abs(peakM - top.heightM) <= PLAUSIBLE_TOP_M) top.heightM = peakM;
  return profile;
}

export function heightAt(profile: Profile, atM: number): number {
  const next = profile.findIndex((sample) => sample.atM > atM);
  if (next < 1) return profile[next < 0 ? profile.length - 1 : 0]!.heightM;
  const [from, to] = [profile[next - 1]!, profile[next]!];
  return from.heightM + ((to.heightM - from.heightM) * (atM - from.atM)) / (to.atM - from.atM);
}

/** A walk's figures. Without heights, all but its length are unknown. */
export interface Walk {
  lengthM: number;
  climb: { upM: number; downM: number; minutes: number } | null;
}

function walkingMinutes(lengthM: number, upM: number, downM: number): number {
  const vertical = upM / UP_SPEED + downM / DOWN_SPEED;
  const level = lengthM / LEVEL_SPEED;
  return 60 * (Math.max(vertical, level) + Math.min(vertical, level) / 2);
}

/** The walk between two distances along a way, in either direction. */
export function walkBetween(profile: Profile | null, fromM: number, toM: number): Walk {
  const [near, far] = [Math.min(fromM, toM), Math.max(fromM, toM)];
  const lengthM = far - near;
  if (!profile) return { lengthM, climb: null };
  let [upM, downM] = [0, 0];
  for (let i = 1; i < profile.length; i++) {
    const [low, high] = [profile[i - 1]!, profile[i]!];
    const share = (Math.min(far, high.atM) - Math.max(near, low.atM)) / (high.atM - low.atM);
    const rise = share > 0 ? share * (high.heightM - low.heightM) * Math.sign(toM - fromM) : 0;
    if (rise > 0) upM += rise;
    else downM -= rise;
  }
  return { lengthM, climb: { upM, downM, minutes: walkingMinutes(lengthM, upM, downM) } };
}

// A path's mapping and a fix under trees or cliffs are each good to some tens of metres.
const ON_THE_WAY_M = 75;

export interface Progress {
  atM: number;
  toTop: Walk;
  toStart: Walk;
}

/** What remains in each direction, for someone who is on the way. */
export function progressAlong(
  line: Milestone[],
  profile: Profile | null,
  place: LatLon,
): Progress | null {
  const { atM, offM } = locateOn(line, place);
  if (offM > ON_THE_WAY_M) return null;
  const toTop = walkBetween(profile, atM, line[line.length - 1]!.atM);
  return { atM, toTop, toStart: walkBetween(profile, atM, 0) };
}
