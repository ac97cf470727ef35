/** What OpenStreetMap says about walking a way. */
export interface WayTraits {
  /** An index into the grades below. */
  grade: number | null;
  ferrata: boolean;
  faint: boolean;
  closed: boolean;
  bikeRun: boolean;
}

const GRADES = [
  ['strolling', 'Easy stroll'],
  ['hiking', 'Easy hike (T1)'],
  ['mountain_hiking', 'Mountain hike (T2)'],
  ['demanding_mountain_hiking', 'Demanding mountain hike (T3)'],
  ['alpine_hiking', 'Alpine route (T4)'],
  ['demanding_alpine_hiking', 'Demanding alpine route (T5)'],
  ['difficult_alpine_hiking', 'Difficult alpine route (T6)'],
] as const;
const DEMANDING = 3;
const ALPINE = 4;

const GRADE_BY_TAG = new Map<string, number>(
  GRADES.flatMap(([tag], grade) => [[tag, grade] as const, [`t${grade}`, grade] as const]),
);
const FAINT = new Set(['bad', 'very_bad', 'horrible', 'no', 'none']);
const CLOSED = new Set(['no', 'private']);
const WALKING_ALLOWED = new Set(['yes', 'designated', 'permissive', 'destination', 'official']);
const ONE_WAY = new Set(['yes', '1', '-1', 'true']);
const DESIGNATED = new Set(['designated']);
const UNTIDY = /[^a-z_]/;

/** A tag may hold several values, in any case. */
function valuesOf(tag: string): string[] {
  return tag
    .toLowerCase()
    .split(/[;,/+-]/)
    .map((value) => value.trim().replaceAll(' ', '_'));
}

const says = (tag: unknown, values: Set<string>): boolean =>
  typeof tag === 'string' &&
  (values.has(tag) || (UNTIDY.test(tag) && valuesOf(tag).some((value) => values.has(value))));

function hardestGrade(tag: unknown): number | null {
  if (typeof tag !== 'string') return null;
  let hardest = GRADE_BY_TAG.get(tag) ?? -1;
  if (hardest >= 0) return hardest;
  for (const value of valuesOf(tag)) hardest = Math.max(hardest, GRADE_BY_TAG.get(value) ?? -1);
  return hardest < 0 ? null : hardest;
}

export function readWayTraits(tags: Record<string, unknown>): WayTraits {
  const mayWalk = says(tags.foot, WALKING_ALLOWED);
  return {
    grade: hardestGrade(tags.sac_scale),
    ferrata: tags.via_ferrata_scale !== undefined && tags.via_ferrata_scale !== 'no',
    faint: says(tags.trail_visibility, FAINT),
    closed: says(tags.foot, CLOSED) || (says(tags.access, CLOSED) && !mayWalk),
    bikeRun:
      says(tags.oneway, ONE_WAY) &&
      (says(tags.bicycle, DESIGNATED) || tags['mtb:scale'] !== undefined) &&
      !mayWalk,
  };
}

export type TrailLine = 'closed' | 'bikeRun' | 'alpine' | 'faint' | 'demanding' | 'walk';

interface Caution {
  applies: (way: WayTraits) => boolean;
  line: TrailLine;
  /** For a trail where it applies to every way, and to some. Grades have their own words. */
  words?: [all: string, some: string];
}

/** From traits to line and words. The first row that applies sets a way's line. */
const CAUTIONS: Caution[] = [
  {
    applies: (way) => way.closed,
    line: 'closed',
    words: ['Closed to walkers', 'Closed to walkers in part'],
  },
  {
    applies: (way) => way.bikeRun,
    line: 'bikeRun',
    words: ['One-way bike run', 'One-way bike run in part'],
  },
  {
    applies: (way) => way.ferrata,
    line: 'alpine',
    words: ['Via ferrata', 'Via ferrata in part'],
  },
  { applies: (way) => (way.grade ?? 0) >= ALPINE, line: 'alpine' },
  {
    applies: (way) => way.faint,
    line: 'faint',
    words: ['Hard to follow', 'Hard to follow in part'],
  },
  { applies: (way) => way.grade === DEMANDING, line: 'demanding' },
];

export const lineOf = (way: WayTraits): TrailLine =>
  CAUTIONS.find(({ applies }) => applies(way))?.line ?? 'walk';

export interface TrailDescription {
  difficulty: string;
  cautions: string[];
  /** The line of its most serious way. */
  line: TrailLine;
}

export function describeWays(ways: WayTraits[]): TrailDescription {
  const hardest = ways.reduce((grade, way) => Math.max(grade, way.grade ?? -1), -1);
  const found = CAUTIONS.filter(({ applies }) => ways.some(applies));
  const words = GRADES[hardest]?.[1];
  const ungraded = hardest < DEMANDING && ways.some((way) => way.grade === null);
  return {
    difficulty: words ? `${words}${ungraded ? ' where mapped' : ''}` : 'Difficulty not mapped',
    cautions: found.flatMap((row) => row.words?.[ways.every(row.applies) ? 0 : 1] ?? []),
    line: found[0]?.line ?? 'walk',
  };
}
