import { boxHolds, type Box, type LatLon } from '@/domain/geo/geo';
import { SearchFailure, type FailureReason } from '@/lib/overpass/failure';
import type { OverpassSource } from '@/lib/overpass/request';

type Tags = Record<string, string>;

interface Member {
  type: string;
  ref: number;
  role: string;
}

/** An element as Overpass prints it. A node without tags is where a way meets a road. */
export type OsmElement = { id: number } & (
  | ({ type: 'node'; tags?: Tags } & LatLon)
  | { type: 'way'; tags: Tags; geometry: LatLon[] }
  | { type: 'way'; tags: Tags; center: LatLon }
  | { type: 'relation'; tags: Tags; members: Member[] }
);

function crosses(box: Box, from: LatLon, to: LatLon): boolean {
  let [enter, leave] = [0, 1];
  for (const [start, step, min, max] of [
    [from.lat, to.lat - from.lat, box.south, box.north],
    [from.lon, to.lon - from.lon, box.west, box.east],
  ] as const) {
    if (step === 0 && (start < min || start > max)) return false;
    if (step === 0) continue;
    const shares = [(min - start) / step, (max - start) / step];
    enter = Math.max(enter, Math.min(...shares));
    leave = Math.min(leave, Math.max(...shares));
  }
  return enter <= leave;
}

/** As on the real engine, a way comes back whole, even with no point inside the box. */
function touches(box: Box, element: OsmElement): boolean {
  if (box.west > box.east) {
    return touches({ ...box, east: 180 }, element) || touches({ ...box, west: -180 }, element);
  }
  if ('geometry' in element) {
    return element.geometry.some((point, i, all) => crosses(box, all[i - 1] ?? point, point));
  }
  if ('members' in element) return false;
  return boxHolds(box, 'center' in element ? element.center : element);
}

const isPeak = ({ type, tags }: OsmElement): boolean =>
  type === 'node' && (tags?.natural === 'peak' || tags?.natural === 'volcano');

const ROAD = /^(trunk|primary|secondary|tertiary|unclassified|residential|living_street)$/;
const NO_CARS = /^(no|private|permit|forestry|agricultural|delivery|customers)/;

function isWalkable({ tags = {} }: OsmElement): boolean {
  const { highway = '', foot = '' } = tags;
  if (highway === 'footway' || highway === 'service') return !(highway in tags);
  if (highway === 'cycleway') return /^(yes|designated|permissive)$/.test(foot);
  const cars = [tags.access, tags.vehicle, tags.motor_vehicle, tags.motorcar];
  return ROAD.test(highway)
    ? tags.tunnel !== 'yes' && cars.some((access) => NO_CARS.test(access ?? ''))
    : /^(path|track|steps|bridleway|via_ferrata|scramble|ladder)$/.test(highway);
}

const isObstacle = ({ tags = {} }: OsmElement): boolean =>
  ['ford', 'ladder', 'barrier', 'hazard'].some((key) => tags[key]) ||
  /^(ford|ladder)$/.test(tags.highway ?? '');

function isPlace({ type, tags = {} }: OsmElement): boolean {
  const { amenity, access = '', tourism = '', place = '' } = tags;
  const isNodeOrWay =
    (amenity === 'parking' && !/^(no|private)$/.test(access)) ||
    (amenity === 'shelter' && tags.shelter_type !== 'public_transport') ||
    tags.highway === 'trailhead' ||
    /^(alpine|wilderness)_hut$/.test(tourism);
  const isNodeOnly =
    tags.mountain_pass === 'yes' ||
    tags.natural === 'spring' ||
    amenity === 'drinking_water' ||
    /^(city|town|village|hamlet|locality)$/.test(place);
  return isNodeOrWay || (type === 'node' && isNodeOnly);
}

/** A recorded reply holds a node once for each part of the query that found it. */
const onceEach = (elements: OsmElement[]): OsmElement[] => [
  ...new Map(elements.map((element) => [element.type + element.id, element])).values(),
];

function nodesOn(ways: { geometry: LatLon[] }[], nodes: OsmElement[]): OsmElement[] {
  if (nodes.length === 0) return [];
  const keyOf = ({ lat, lon }: LatLon): string => `${lat},${lon}`;
  const points = new Set(ways.flatMap(({ geometry }) => geometry.map(keyOf)));
  return nodes.filter((node) => node.type === 'node' && points.has(keyOf(node)));
}

const wideReply = (inBox: OsmElement[]): OsmElement[] => [
  ...inBox.filter(isPeak),
  ...inBox.filter((way) => 'geometry' in way && way.tags.highway === 'path' && way.tags.name),
];

/** In the order of the close query: peaks, ways, routes, road junctions, obstacles, places. */
function closeReply(inBox: OsmElement[], all: OsmElement[]): OsmElement[] {
  const ways = inBox.filter((element) => 'geometry' in element);
  const ids = new Set(ways.map(({ id }) => id));
  const wayIdsOf = ({ members }: { members: Member[] }): number[] =>
    members.filter(({ type }) => type === 'way').map(({ ref }) => ref);
  const routes = all
    .filter((element) => 'members' in element)
    .filter((route) => wayIdsOf(route).some((id) => ids.has(id)));
  const followed = new Set(routes.flatMap(wayIdsOf));
  const walkable = ways.filter((way) => isWalkable(way) || followed.has(way.id));
  const points = inBox.filter((element) => !('geometry' in element));
  return [
    ...onceEach(inBox.filter(isPeak)),
    ...walkable,
    ...routes,
    ...points.filter(({ tags }) => !tags),
    ...onceEach(nodesOn(walkable, points.filter(isObstacle))),
    ...onceEach(points.filter(isPlace)),
  ];
}

/** Laid out as the real engine does, so that sizes and parsing costs compare. */
export function replyText(elements: OsmElement[], dataAt = ''): string {
  const point = ({ lat, lon }: LatLon): string =>
    `    { "lat": ${lat.toFixed(7)}, "lon": ${lon.toFixed(7)} }`;
  const print = (element: OsmElement): string =>
    'geometry' in element
      ? JSON.stringify({ ...element, geometry: 0 }, null, 2).replace(
          '"geometry": 0',
          `"geometry": [\n${element.geometry.map(point).join(',\n')}\n  ]`,
        )
      : JSON.stringify(element, null, 2);
  return `{
  "version": 0.6,
  "generator": "stand-in",
  "osm3s": { "timestamp_osm_base": "${dataAt}" },
  "elements": [\n\n${elements.map(print).join(',\n')}\n\n  ]\n}\n`;
}

/** Everything but `answer` can be changed between calls. */
export interface StandIn {
  answer: OverpassSource;
  elements: OsmElement[];
  /** What close searches choose from, where that is not `elements`. */
  closeElements?: OsmElement[];
  /** The reply's `timestamp_osm_base`, such as 2025-01-31T08:00:00Z. */
  dataAt: string;
  failure: FailureReason | null;
  /** Fails close searches only, as near a city. */
  closeFailure: FailureReason | null;
}

/** Overpass as a local function, which fails on demand. */
export function createStandIn(elements: OsmElement[], closeElements?: OsmElement[]): StandIn {
  const standIn: StandIn = {
    elements,
    closeElements,
    dataAt: '',
    failure: null,
    closeFailure: null,
    async answer(box, kind) {
      const isClose = kind === 'close';
      const failure = standIn.failure ?? (isClose && standIn.closeFailure);
      if (failure) throw new SearchFailure(failure);
      const all = (isClose && standIn.closeElements) || standIn.elements;
      const inBox = all.filter((element) => touches(box, element));
      return replyText(isClose ? closeReply(inBox, all) : wideReply(inBox), standIn.dataAt);
    },
  };
  return standIn;
}
