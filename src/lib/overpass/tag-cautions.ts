import { cutName, tidyName } from '@/domain/names/names';
import { CAUTION, type CautionName, type WayTraits } from '@/domain/trails/traits';
import { tagText, type Tags } from './tag-names';
import { isNo, isOpen, isPermit, isPublic, isSet, deniesAccess, oneOf } from './tag-values';

const isMilitary = oneOf('military');
const isFaint = oneOf('bad', 'very_bad', 'horrible', 'no', 'none');
const isIce = oneOf('ice', 'glacier', 'firn', 'snow');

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
  if (deniesAccess(value)) raise('closed');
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
    if (deniesAccess(access)) raise('closedAtTimes', when);
    else if (isPermit(access)) raise('permit', when);
    else if (access!.trim() === 'discouraged') raise('closedAtTimes', `discouraged ${when}`);
    else if (isPublic(access) && deniesAccess(tags.foot ?? tags.access))
      raise('closed', `except ${when}`);
    else if (isPublic(access)) raise('closedAtTimes', `open ${when}`);
  }
};

const readOpenTimes: Rule = (raise, value) => {
  if (value === '24/7' || isNo(value)) return;
  const saysWhenShut = /\b(?:off|closed)\b/.test(value);
  if (value === 'yes') raise('closedAtTimes', 'seasonal');
  else raise('closedAtTimes', saysWhenShut ? value : `open ${spelled(value)}`);
};

/** For the keys that say what sort of path it is. */
const readSort: Rule = (raise, value) => {
  if (value === 'via_ferrata') raise('ferrata');
  else if (value === 'ladder') raise('aided');
  else if (value === 'scramble') raise('climbing', 'scramble');
  else if (value === 'climbing' || value === 'ford' || value === 'glacier') raise(value);
  else if (value === 'desire' || value === 'social_path') raise('informal');
};

const GIVEN_UP = new Set(['abandoned', 'disused', 'razed', 'no']);

const readHighway: Rule = (raise, value, tags) => {
  if (value === 'construction' || value === 'proposed') raise('closed', 'not built yet');
  else if (GIVEN_UP.has(value)) raise('abandoned');
  else readSort(raise, value, tags);
};

const readSurface: Rule = (raise, value, tags) => {
  if (!isIce(value)) return;
  const isForWinter =
    tags.seasonal === 'winter' || [tags['piste:type'], tags.winter_road, tags.ice_road].some(isSet);
  if (isForWinter) raise('hazard', spelled(value));
  else raise('glacier', value === 'snow' ? 'mapped as snow' : undefined);
};

// Road signs for drivers, which say nothing to a walker.
const TRAFFIC_HAZARD =
  /^(?:curves?|turns?|bump|dip|children|school_zone|cyclists|pedestrians|animal_crossing|dangerous_junction)$/;

const readHazards: Rule = (raise, value) => {
  for (const hazard of value.split(/ *; */)) {
    if (hazard === 'shooting_range' || hazard === 'unexploded_ordnance') raise('military');
    if (/^(?:crevasses?|glacier)$/.test(hazard)) raise('glacier');
    if (!TRAFFIC_HAZARD.test(hazard)) marks('hazard', spelled)(raise, hazard, {});
  }
};

const readLifecycle: Rule = (raise, value, tags) => {
  // A path may well run along a road or railway that was given up.
  if (value === tags.highway || value === 'path') raise('abandoned');
};

const climbing = (scale: string): Rule => marks('climbing', (grade) => `${scale} ${grade}`);

const ACCESS_RULES: [string, Rule][] = [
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
];

export const NODE_RULES = new Map<string, Rule>([
  ['highway', readSort],
  ['ford', marks('ford')],
  ['ladder', (raise, value, tags) => !isNo(value) && tags.barrier !== 'stile' && raise('aided')],
  ['hazard', readHazards],
]);

const isSolid = oneOf('wall', 'retaining_wall', 'city_wall', 'fence', 'wire_fence', 'hedge');
// Locked or not, a walker steps over, under or round these.
const isForCars = oneOf('lift_gate', 'swing_gate', 'bollard', 'chain', 'rope', 'bar', 'block');

const readBarrier: Rule = (raise, value, tags) => {
  const access = tags.foot ?? tags.access;
  if (isForCars(value) || isOpen(tags.foot) || isPermit(access)) return;
  if (isSet(tags.stile) || isSet(tags.ladder)) return;
  const lockedWhen = tagText(tags['locked:conditional']).replace(/^yes *@ */, '');
  if (lockedWhen) raise('closedAtTimes', `locked ${lockedWhen.replace(/^no *@/, 'except')}`);
  else if (isSet(tags.locked)) raise('closed', 'locked gate');
  else if (isSolid(value) && !isOpen(access) && !tags.entrance) raise('closed', spelled(value));
};

export const BARRIER_RULES = new Map([...NODE_RULES, ...ACCESS_RULES, ['barrier', readBarrier]]);

export const WAY_RULES = new Map<string, Rule>([
  ...NODE_RULES,
  ...ACCESS_RULES,
  ['highway', readHighway],
  ['path', readSort],
  ['sport', readSort],
  ['natural', readSort],
  ['surface', readSurface],
  ['glacier', marks('glacier')],
  ['informal', marks('informal')],
  ['unofficial', marks('informal')],
  ['social_path', marks('informal')],
  ['military', marks('military', spelled)],
  ['landuse', (raise, value) => isMilitary(value) && raise('military')],
  ['via_ferrata_scale', marks('ferrata', (grade) => `grade ${grade}`)],
  ['cai_scale', (raise, value) => /EEA/i.test(value) && raise('ferrata', `CAI ${value}`)],
  ['via_ferrata', marks('ferrata')],
  ['rungs', marks('aided')],
  ['safety_rope', marks('aided')],
  ['safety_rope:left', marks('aided')],
  ['safety_rope:right', marks('aided')],
  ['assisted_trail', marks('aided')],
  ['climbing:grade:uiaa', climbing('UIAA')],
  ['climbing:grade:uiaa:max', climbing('UIAA')],
  ['climbing:grade:uiaa:mean', climbing('UIAA')],
  ['uiaa_scale', climbing('UIAA')],
  ['climbing:grade:french', climbing('French')],
  ['climbing:grade:norwegian', climbing('Norwegian')],
  ['climbing:grade:polish', climbing('Polish')],
  ['climbing:grade:saxon', climbing('Saxon')],
  ['climbing:grade:yds_class', climbing('YDS')],
  ['climbing', marks('climbing')],
  ['scramble', marks('climbing', (grade) => `scramble ${grade}`)],
  ['obstacle', readHazards],
  ['flood_prone', marks('hazard', () => 'flooding')],
  ['abandoned', marks('abandoned')],
  ['disused', marks('abandoned')],
  ['abandoned:highway', readLifecycle],
  ['disused:highway', readLifecycle],
  ['trail_visibility', (raise, value) => isFaint(value) && raise('faint')],
  ['overgrown', marks('faint')],
]);

type Cautions = Pick<WayTraits, 'flags' | 'notes'>;

export function readCautions(tags: Tags, rules: Map<string, Rule>): Cautions {
  const found: Cautions = { flags: 0, notes: null };
  const raise: Raise = (name, wording) => {
    found.flags |= CAUTION[name];
    if (!wording) return;
    const note = `${name}=${cutName(tidyName(wording))}`;
    found.notes = found.notes ? `${found.notes}\n${note}` : note;
  };
  for (const key in tags) rules.get(key)?.(raise, tagText(tags[key]), tags);
  return found;
}
