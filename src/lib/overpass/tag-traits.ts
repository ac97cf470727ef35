import { CAUTION, GRADES, USE, type WayKind, type WayTraits } from '@/domain/trails/traits';
import { BARRIER_RULES, NODE_RULES, readCautions, WAY_RULES } from './tag-cautions';
import { tagText, type Tags } from './tag-names';
import { isOpen, isPublic, isSet, deniesAccess, oneOf, valuesOf } from './tag-values';

const KIND_BY_HIGHWAY = new Map<unknown, WayKind>([
  ...(['path', 'footway', 'steps', 'bridleway', 'cycleway', 'track', 'service'] as const).map(
    (kind) => [kind, kind] as const,
  ),
  ['via_ferrata', 'ferrata'],
  ['pedestrian', 'footway'],
  ['corridor', 'footway'],
]);
const ROAD = /^(?:motorway|trunk|primary|secondary|tertiary|unclassified|residential|living_|road)/;
const NO_CARS =
  /^(?:no|private|permit|forestry|agricultural|delivery|customers|military|residents|emergency)/;

/** The narrowest key has the last word. */
const carAccessOf = (tags: Tags): unknown =>
  tags.motorcar ?? tags.motor_vehicle ?? tags.vehicle ?? tags.access;

const barsCars = (access: unknown): boolean => typeof access === 'string' && NO_CARS.test(access);

function kindOf(tags: Tags): WayKind {
  const kind = KIND_BY_HIGHWAY.get(tags.highway);
  if (kind) return kind;
  if (!ROAD.test(tagText(tags.highway))) return 'path';
  return barsCars(carAccessOf(tags)) ? 'lane' : 'road';
}

const isTooRough = oneOf('horrible', 'very_horrible', 'impassable');

function carFlagsOf(tags: Tags, kind: WayKind): number {
  const access = carAccessOf(tags);
  if (barsCars(access)) return USE.carsBarred;
  if (kind === 'road') return USE.carsAllowed;
  if (kind !== 'service' && kind !== 'track') return 0;
  if (tags['4wd_only'] === 'yes' || isTooRough(tags.smoothness)) return USE.carsBarred;
  return kind === 'service' || isPublic(access) ? USE.carsAllowed : 0;
}

const GRADE_BY_TAG = new Map<string, number>(
  GRADES.flatMap((tag, grade) => [[tag, grade] as const, [`t${grade}`, grade] as const]),
);

// The Italian Alpine Club's scale. Its next step, EEA, is a via ferrata.
const GRADE_BY_CAI = new Map(Object.entries({ t: 1, e: 2, ee: 3 }));

function hardestGrade(tag: unknown, scale: Map<string, number>): number | null {
  if (typeof tag !== 'string') return null;
  const hardest = scale.get(tag) ?? Math.max(...valuesOf(tag).map((it) => scale.get(it) ?? -1));
  return hardest < 0 ? null : hardest;
}

const isForward = oneOf('yes', '1', 'true');
const isDesignated = oneOf('designated');
const FOR_CARS = new Set<WayKind>(['track', 'service', 'lane', 'road']);
const NEEDS_HANDS = CAUTION.ferrata | CAUTION.climbing | CAUTION.aided;

function directionOf(oneway: unknown): number {
  if (oneway === '-1' || oneway === 'reverse') return USE.backwardOnly;
  return isForward(oneway) ? USE.forwardOnly : 0;
}

/** A plain `oneway` is about whatever rides on the way, and about walkers only if nothing does. */
function isForWalkersOnly(tags: Tags, { kind, grade, flags }: WayTraits): boolean {
  if (flags & NEEDS_HANDS) return true;
  const riders = [
    tags.bicycle,
    tags.mtb,
    tags['mtb:scale'],
    tags['mtb:scale:imba'],
    tags.horse,
    tags['piste:type'],
  ];
  if (riders.some((tag) => isSet(tag) && tag !== 'dismount')) return false;
  if (kind === 'steps' || tags.highway === 'footway') return true;
  return kind === 'path' && (grade !== null || 'bicycle' in tags || isDesignated(tags.foot));
}

function oneWayFlagsOf(tags: Tags, traits: WayTraits): number {
  const noBackward = deniesAccess(tags['foot:backward']);
  if (deniesAccess(tags['foot:forward'])) return noBackward ? CAUTION.closed : USE.backwardOnly;
  if (noBackward) return USE.forwardOnly;
  const forWalkers = tags['oneway:foot'] ?? tags['foot:oneway'];
  if (forWalkers) return directionOf(forWalkers);
  return tags.oneway && isForWalkersOnly(tags, traits) ? directionOf(tags.oneway) : 0;
}

function isBikeRun(tags: Tags, kind: WayKind): boolean {
  if (!tags.oneway || !directionOf(tags.oneway) || FOR_CARS.has(kind) || isOpen(tags.foot))
    return false;
  return isDesignated(tags.bicycle) || 'mtb:scale' in tags || 'mtb:scale:imba' in tags;
}

export function readWayTraits(tags: Tags): WayTraits {
  const kind = kindOf(tags);
  const grade =
    hardestGrade(tags.sac_scale, GRADE_BY_TAG) ?? hardestGrade(tags.cai_scale, GRADE_BY_CAI);
  const { flags, notes } = readCautions(tags, WAY_RULES);
  const traits = { kind, grade, flags, notes };
  traits.flags |= carFlagsOf(tags, kind) | oneWayFlagsOf(tags, traits);
  if (isBikeRun(tags, kind)) traits.flags |= CAUTION.bikeRun;
  if (isSet(tags.tunnel) || isSet(tags.bridge)) traits.flags |= USE.offTerrain;
  return traits;
}

// Cars pass these unless their tags say otherwise. Any other barrier is there to stop them.
const OPENS_FOR_CARS =
  /^(?:(?:lift_|swing_|sliding_|bump_|hampshire_)?gate|toll_booth|border_control|checkpoint|cattle_grid|entrance|height_restrictor|sally_port|kerb|yes)$/;

/** What a node means to those who follow a way through it. */
export function readNodeTraits(tags: Tags): Pick<WayTraits, 'flags' | 'notes'> {
  // The opening hours of a hut, or the season of a ford, do not close the path.
  if (!isSet(tags.barrier)) return readCautions(tags, NODE_RULES);
  const traits = readCautions(tags, BARRIER_RULES);
  const access = carAccessOf(tags);
  const isPassable =
    isPublic(tags.motorcar ?? tags.motor_vehicle) || OPENS_FOR_CARS.test(tagText(tags.barrier));
  if (barsCars(access) || isSet(tags.locked) || !isPassable) traits.flags |= USE.carsBarred;
  return traits;
}
