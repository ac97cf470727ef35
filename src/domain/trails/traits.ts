export const WAY_WORDS = {
  path: 'Path',
  footway: 'Footway',
  steps: 'Steps',
  bridleway: 'Bridleway',
  ferrata: 'Via ferrata',
  cycleway: 'Cycleway',
  track: 'Track',
  service: 'Service road',
  lane: 'Road closed to cars',
  road: 'Road',
} as const;

export type WayKind = keyof typeof WAY_WORDS;

/** The bits of `flags`. They are stored, so a bit never changes its meaning. */
export const CAUTION = {
  closed: 1,
  ferrata: 2,
  faint: 4,
  bikeRun: 8,
  closedAtTimes: 16,
  permit: 32,
  military: 64,
  aided: 128,
  climbing: 256,
  hazard: 512,
  abandoned: 1024,
  ford: 2048,
  glacier: 4096,
  informal: 8192,
  /** Never mapped: a walk spans a narrow gap between the ways of a trail. */
  gap: 16384,
} as const;

/** More bits of `flags`, which matter to a route but warn of nothing. */
export const USE = {
  /** Walkers may go only in the order of its points. */
  forwardOnly: 1 << 20,
  backwardOnly: 1 << 21,
  /** A tunnel or a bridge, whose height is not the terrain's. */
  offTerrain: 1 << 22,
  /** Its tags let the public drive on it. */
  carsAllowed: 1 << 23,
  /** Its tags, or a barrier's, keep the public's cars out. */
  carsBarred: 1 << 24,
  /** It has no grade of its own, and took that of a route that follows it. */
  gradedByRoute: 1 << 25,
} as const;

export const ANY_CAUTION = (1 << 20) - 1;

export type CautionName = keyof typeof CAUTION;

/** What OpenStreetMap says about walking a way. */
export interface WayTraits {
  kind: WayKind;
  /** An index into `GRADES`: 1 to 6 are T1 to T6. */
  grade: number | null;
  flags: number;
  /** The mapped wording of cautions, one `name=wording` to a line. */
  notes: string | null;
}

/** The values of `sac_scale`. */
export const GRADES = [
  'strolling',
  'hiking',
  'mountain_hiking',
  'demanding_mountain_hiking',
  'alpine_hiking',
  'demanding_alpine_hiking',
  'difficult_alpine_hiking',
] as const;
