import { cutName, tidyName } from '@/domain/names/names';
import {
  CAUTION,
  GRADES,
  type CautionName,
  type WayKind,
  type WayTraits,
} from '@/domain/trails/traits';
import { tagText, type Tags } from './tag-names';

const KIND_BY_HIGHWAY = new Map<unknown, WayKind>([
  ...(['path', 'footway', 'steps', 'bridleway', 'cycleway', 'track', 'service'] as const).map(
    (kind) => [kind, kind] as const,
  ),
  ['via_ferrata', 'ferrata'],
  ['pedestrian', 'footway'],
  ['corridor', 'footway'],
]);
const ROAD = /^(?:motorway|trunk|primary|secondary|tertiary|unclassified|residential|living_|road)/;
const CAR_ACCESS = ['access', 'vehicle', 'motor_vehicle', 'motorcar'];
const NO_CARS = /^(?:no|private|permit|forestry|agricultural)/;

function kindOf(tags: Tags): WayKind {
  const kind = KIND_BY_HIGHWAY.get(tags.highway);
  if (kind) return kind;
  if (!ROAD.test(tagText(tags.highway))) return 'path';
  const isBarred = CAR_ACCESS.some((key) => NO_CARS.test(tagText(tags[key])));
  return tags.highway === 'unclassified' && isBarred ? 'lane' : 'road';
}

/** A tag may hold several values, in any case. */
const valuesOf = (tag: string): string[] =>
  tag
    .toLowerCase()
    .split(/[;,/+-]/)
    .map((value) => value.trim().replaceAll(' ', '_'));

const UNTIDY = /[^a-z_]/;
const oneOf =
  (...values: string[]) =>
  (tag: unknown): boolean =>
    typeof tag === 'string' &&
    (values.includes(tag) ||
      (UNTIDY.test(tag) && valuesOf(tag).some((value) => values.includes(value))));

const isNo = oneOf('no', 'none', 'false');
const isShut = oneOf('no', 'private', 'military', 'closed');
const isPermit = oneOf('permit', 'license', 'licence');
const isOpen = oneOf('yes', 'designated', 'permissive', 'destination', 'official');
const isYes = oneOf('yes', 'designated', 'permissive');
const isMilitary = oneOf('military');
const isFaint = oneOf('bad', 'very_bad', 'horrible', 'no', 'none');
const isOneWay = oneOf('yes', '1', '-1', 'true');
const isDesignated = oneOf('designated');

const GRADE_BY_TAG = new Map<string, number>(
  GRADES.flatMap(([tag], grade) => [[tag, grade] as const, [`t${grade}`, grade] as const]),
);

function hardestGrade(tag: unknown): number | null {
  if (typeof tag !== 'string') return null;
  let hardest = GRADE_BY_TAG.get(tag) ?? -1;
  if (hardest >= 0) return hardest;
  for (const value of valuesOf(tag)) hardest = Math.max(hardest, GRADE_BY_TAG.get(value) ?? -1);
  return hardest < 0 ? null : hardest;
}

type Raise = (name: CautionName, wording?: string) => void;
type Rule = (raise: Raise, value: string, tags: Tags) => void;

const spelled = (value: string): string => value.replaceAll('_', ' ').replace(/ *; */g, ', ');

/** Any value but "no" raises the caution. */
const marks =
  (name: CautionName, word?: (value: string) => string): Rule =>
  (raise, value) => {
    if (!isNo(value)) raise(name, value === 'yes' ? undefined : word?.(value));
  };

const readAccess: Rule = (raise, value) => {
  if (isMilitary(value)) raise('military');
  if (isShut(value)) raise('closed');
  else if (isPermit(value)) raise('permit');
  else if (value === 'discouraged') raise('hazard', 'walking is discouraged');
};

// Clauses are `value @ condition`, with semicolons between them and maybe within brackets.
const CLAUSE = /([^;@]+)@\s*(?:\(((?:[^()]|\([^()]*\))*)\)|([^;]*))/g;
const FOR_VEHICLES = /^(?:weight|length|width|height|axleload|wheels)\b/;

const readConditions: Rule = (raise, value, tags) => {
  const clauses = [...value.matchAll(CLAUSE)];
  // Wording that breaks the syntax still says that the way is not always open.
  if (clauses.length === 0) raise('closedAtTimes', value);
  for (const [, access, bracketed, bare] of clauses) {
    const when = (bracketed ?? bare!).trim();
    if (FOR_VEHICLES.test(when)) continue;
    if (isShut(access)) raise('closedAtTimes', when);
    else if (isPermit(access)) raise('permit', when);
    else if (access!.trim() === 'discouraged') raise('closedAtTimes', `discouraged ${when}`);
    else if (isYes(access) && isShut(tags.foot ?? tags.access)) raise('closed', `except ${when}`);
    else if (isYes(access)) raise('closedAtTimes', `open ${when}`);
  }
};

const readOpenTimes: Rule = (raise, value) => {
  if (value === '24/7' || isNo(value)) return;
  const saysWhenShut = /\b(?:off|closed)\b/.test(value);
  if (value === 'yes') raise('closedAtTimes', 'seasonal');
  else raise('closedAtTimes', saysWhenShut ? value : `open ${spelled(value)}`);
};

const readHighway: Rule = (raise, value) => {
  if (value === 'via_ferrata') raise('ferrata');
  else if (value === 'ladder') raise('aided');
  else if (value === 'construction' || value === 'proposed') raise('closed', 'not built yet');
  else if (/^(?:abandoned|disused|razed|no)$/.test(value)) raise('abandoned');
};

// Road signs for drivers, which say nothing to a walker.
const TRAFFIC_HAZARD = /^(?:curves?|turns?|bump|dip|children|school_zone|cyclists|pedestrians)$/;

const readHazards: Rule = (raise, value) => {
  for (const hazard of value.split(/ *; */)) {
    if (hazard === 'shooting_range' || hazard === 'unexploded_ordnance') raise('military');
    if (!TRAFFIC_HAZARD.test(hazard)) marks('hazard', spelled)(raise, hazard, {});
  }
};

const readLifecycle: Rule = (raise, value, tags) => {
  // A path may well run along a road or railway that was given up.
  if (value === tags.highway || KIND_BY_HIGHWAY.get(value) === 'path') raise('abandoned');
};

const climbing = (scale: string): Rule => marks('climbing', (grade) => `${scale} ${grade}`);

const RULES = new Map<string, Rule>([
  ['foot', readAccess],
  [
    'access',
    (raise, value, tags) => {
      if (isMilitary(value)) raise('military');
      if (!isOpen(tags.foot) && !isPermit(tags.foot)) readAccess(raise, value, tags);
    },
  ],
  ['foot:conditional', readConditions],
  ['access:conditional', readConditions],
  ['seasonal', readOpenTimes],
  ['opening_hours', readOpenTimes],
  ['permit', marks('permit')],
  ['military', marks('military', spelled)],
  ['landuse', (raise, value) => isMilitary(value) && raise('military')],
  ['via_ferrata_scale', marks('ferrata', (grade) => `grade ${grade}`)],
  ['via_ferrata', marks('ferrata')],
  ['ladder', marks('aided')],
  ['rungs', marks('aided')],
  ['safety_rope', marks('aided')],
  ['safety_rope:left', marks('aided')],
  ['safety_rope:right', marks('aided')],
  ['assisted_trail', marks('aided')],
  ['climbing:grade:uiaa', climbing('UIAA')],
  ['climbing:grade:uiaa:max', climbing('UIAA')],
  ['uiaa_scale', climbing('UIAA')],
  ['climbing:grade:french', climbing('French')],
  ['climbing:grade:norwegian', climbing('Norwegian')],
  ['climbing:grade:polish', climbing('Polish')],
  ['climbing:grade:saxon', climbing('Saxon')],
  ['climbing:grade:yds_class', climbing('YDS')],
  ['climbing', marks('climbing')],
  ['scramble', marks('climbing', (grade) => `scramble ${grade}`)],
  ['hazard', readHazards],
  ['obstacle', readHazards],
  ['flood_prone', marks('hazard', () => 'flooding')],
  ['abandoned', marks('abandoned')],
  ['disused', marks('abandoned')],
  ['abandoned:highway', readLifecycle],
  ['disused:highway', readLifecycle],
  ['trail_visibility', (raise, value) => isFaint(value) && raise('faint')],
  ['overgrown', marks('faint')],
  ['ford', marks('ford')],
  [
    'oneway',
    (raise, value, tags) => {
      const isForBikes =
        isDesignated(tags.bicycle) || 'mtb:scale' in tags || 'mtb:scale:imba' in tags;
      if (isOneWay(value) && isForBikes && !isOpen(tags.foot) && !ROAD.test(tagText(tags.highway)))
        raise('bikeRun');
    },
  ],
]);

export function readWayTraits(tags: Tags): WayTraits {
  const traits: WayTraits = {
    kind: kindOf(tags),
    grade: hardestGrade(tags.sac_scale),
    flags: 0,
    notes: null,
  };
  const raise: Raise = (name, wording) => {
    traits.flags |= CAUTION[name];
    if (!wording) return;
    const note = `${name}=${cutName(tidyName(wording))}`;
    traits.notes = traits.notes ? `${traits.notes}\n${note}` : note;
  };
  if (tags.highway !== traits.kind) readHighway(raise, tagText(tags.highway), tags);
  for (const key in tags) RULES.get(key)?.(raise, tagText(tags[key]), tags);
  return traits;
}
