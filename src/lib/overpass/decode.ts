import type { LatLon } from '@/domain/geo/geo';
import { mergeDoubles } from '@/domain/peaks/doubles';
import { mapInSlices } from '@/domain/slices';
import { difficultyOf } from '@/domain/trails/difficulty';
import { withRouteGrade } from '@/domain/trails/route-grade';
import type { Obstacle } from '@/domain/trails/trails';
import {
  isObject,
  readObstacle,
  readPeak,
  readPlace,
  readPoint,
  readRoute,
  readWay,
  type FoundPeak,
  type FoundPlace,
  type FoundRoute,
  type FoundWay,
  type GradedRoute,
} from './elements';
import { SearchFailure } from './failure';
import { tagText } from './tag-names';

export interface FoundArea {
  peaks: FoundPeak[];
  ways: FoundWay[];
  routes: FoundRoute[];
  /** Where a walkable way meets a road open to cars. */
  roadJunctions: LatLon[];
  obstacles: Obstacle[];
  places: FoundPlace[];
  /** When the server last took in OpenStreetMap's changes, if it says. */
  dataAt: number | null;
}

const MAX_STRAY_MISTAKES = 3;
const ISO_DAY = /^\d{4}-\d\d-\d\d/;
// A reply this short is cleaned in less time than one pause for the screen takes.
const SHORT_REPLY = 1_000_000;

interface Reply {
  elements: unknown[];
  dataAt: number | null;
}

function parseReply(text: string): Reply {
  let reply: unknown;
  try {
    // Android's decoder leaves a byte order mark in.
    reply = JSON.parse(text.startsWith('\ufeff') ? text.slice(1) : text);
  } catch {
    if (/^\s*(?:\{|$)/.test(text)) throw new SearchFailure('cutShort');
    throw new SearchFailure(text.includes('runtime error') ? 'busy' : 'notOverpass');
  }
  if (!isObject(reply) || !Array.isArray(reply.elements)) throw new SearchFailure('notOverpass');
  // A query that fails part way still comes as HTTP 200, with what it had found so far.
  const remark = typeof reply.remark === 'string' ? reply.remark : '';
  if (/out of memory/i.test(remark)) throw new SearchFailure('tooMuch');
  if (/timed out/i.test(remark)) throw new SearchFailure('timedOut');
  if (/error/i.test(remark)) throw new SearchFailure('busy');
  const stamp = isObject(reply.osm3s) ? tagText(reply.osm3s.timestamp_osm_base) : '';
  return { elements: reply.elements, dataAt: (ISO_DAY.test(stamp) && Date.parse(stamp)) || null };
}

/** Elements of which none is usable would pass for empty ground, and wipe what is cached there. */
function isStrayMistakes(unusable: unknown[]): boolean {
  const isOsm = (element: unknown): boolean =>
    isObject(element) && (element.type === 'node' || element.type === 'way');
  return unusable.length <= MAX_STRAY_MISTAKES && unusable.every(isOsm);
}

function keep<T>(list: T[], item: T | null): void {
  if (item) list.push(item);
}

function cleanInto(area: FoundArea, routes: GradedRoute[], element: unknown): void {
  if (!isObject(element)) return;
  const { type, tags } = element;
  if (!isObject(tags)) {
    if (type === 'node') keep(area.roadJunctions, readPoint(element));
  } else if (type === 'way') {
    if (element.center) keep(area.places, readPlace(element, tags));
    else keep(area.ways, readWay(element, tags));
  } else if (type === 'node') {
    // It comes once for each part of the query that finds it, and is stored once.
    keep(area.obstacles, readObstacle(element, tags));
    const peak = readPeak(element, tags);
    if (peak) area.peaks.push(peak);
    else keep(area.places, readPlace(element, tags));
  } else if (type === 'relation') {
    keep(routes, readRoute(element, tags));
  }
}

async function gradeByRoutes(ways: FoundWay[], routes: GradedRoute[]): Promise<void> {
  const graded = routes.filter(({ traits }) => difficultyOf(traits) !== 'unknown');
  if (graded.length === 0) return;
  const byId = new Map<number, FoundWay>();
  await mapInSlices(ways, (way) => byId.set(way.osmId, way));
  await mapInSlices(graded, ({ wayIds, traits }) => {
    for (const id of wayIds) {
      const way = byId.get(id);
      if (way) way.traits = withRouteGrade(way.traits, traits);
    }
  });
}

const isNamed = (route: GradedRoute): route is GradedRoute & FoundRoute => route.name !== null;

async function cleanAll({ elements, dataAt }: Reply, isShort: boolean): Promise<FoundArea> {
  const area: FoundArea = {
    peaks: [],
    ways: [],
    routes: [],
    roadJunctions: [],
    obstacles: [],
    places: [],
    dataAt,
  };
  const routes: GradedRoute[] = [];
  const mayBeEmpty = isStrayMistakes(elements);
  const clean = (element: unknown, index: number): void => {
    cleanInto(area, routes, element);
    // The parsed points are most of a search's memory, so each way's are let go at once.
    elements[index] = null;
  };
  if (isShort) elements.forEach(clean);
  else await mapInSlices(elements, clean);
  const isEmpty = area.peaks.length + area.ways.length + area.places.length === 0;
  if (isEmpty && !mayBeEmpty) throw new SearchFailure('notOverpass');
  await gradeByRoutes(area.ways, routes);
  return { ...area, peaks: mergeDoubles(area.peaks), routes: routes.filter(isNamed) };
}

/** Turns a reply to either search into typed values, skipping malformed elements. */
export const decodeReply = async (text: string): Promise<FoundArea> =>
  cleanAll(parseReply(text), text.length < SHORT_REPLY);
