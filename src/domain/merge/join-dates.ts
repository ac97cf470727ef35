import { distanceM, placesOf, type LatLon } from '../geo/geo';
import { mapInSlices } from '../slices';
import type { StoredWay } from '../trails/trails';
import { areAlike, indexSteps, keep, MOVED_M, pointKeysOf, pointsOf, wayOf } from './steps';
import type { Point, Step } from './steps';

// A shorter link is no guess: the map is not that exact.
const SAME_PLACE_M = 2;

/** What is kept so far of one date's steps. */
interface Kept {
  stepsAt: Map<number, Step[]>;
  stepsNear: (place: LatLon) => Step[];
  /** The points of the steps that are left out. */
  leftOut: Set<number>;
  /** Where a kept step meets one that is left out, so that the other date must go on from there. */
  cuts: Map<number, Point>;
}

async function keptOf(runs: Step[][]): Promise<Kept> {
  const steps = runs.flat();
  const stepsNear = await indexSteps(steps.filter((step) => step.isKept));
  const kept: Kept = { stepsNear, stepsAt: new Map(), leftOut: new Set(), cuts: new Map() };
  await mapInSlices(steps, (step) => {
    for (const point of [step.from, step.to]) {
      const { key } = point;
      if (!step.isKept) kept.leftOut.add(key);
      else if (!kept.stepsAt.get(key)?.push(step)) kept.stepsAt.set(key, [step]);
      if (kept.leftOut.has(key) && kept.stepsAt.has(key)) kept.cuts.set(key, point);
    }
  });
  return kept;
}

/** Where the other date goes on from a point: there, or else at a cut or a moved point nearby. */
function continuationOf(point: Point, own: Kept, other: Kept): Point | undefined {
  if (other.stepsAt.has(point.key)) return point;
  const near = other
    .stepsNear(point)
    .flatMap(({ from, to }) => [from, to])
    .filter((it) => distanceM(point, it) <= MOVED_M && !own.stepsAt.has(it.key))
    .sort((a, b) => distanceM(point, a) - distanceM(point, b));
  return near.find((it) => other.cuts.has(it.key)) ?? near.find((it) => !own.leftOut.has(it.key));
}

const deadEndsOf = (own: Kept, other: Kept): Set<number> =>
  new Set([...own.cuts].flatMap(([key, cut]) => (continuationOf(cut, own, other) ? [] : key)));

/** The line that it replaces stays until its own search, so this one adds to no trail's length. */
function keepAsDetour(steps: Step[]): void {
  for (const step of steps.filter(({ isKept }) => !isKept)) {
    step.way = { ...step.way, name: null, otherNames: [], routeIds: [] };
    step.isKept = true;
  }
}

/**
 * Makes the kept steps of two dates meet, by keeping more steps and by short links. `doubts` are
 * where the two do not agree. `untouched` are the other stored ways, or null to allow no detours.
 */
export async function joinDates(
  oldRuns: Step[][],
  newRuns: Step[][],
  untouched: StoredWay[] | null,
  mayHaveMovedOut: (place: LatLon) => boolean,
): Promise<{ links: StoredWay[]; doubts: LatLon[] }> {
  let fresh = await keptOf(newRuns);

  // A path that the reply lacks along the edge may have been moved just over it.
  const oldEnds = deadEndsOf(await keptOf(oldRuns), fresh);
  const doubts: LatLon[] = [];
  await mapInSlices(oldRuns, (run) => {
    const points = pointsOf(run);
    if (!points.some(({ key }) => oldEnds.has(key))) return;
    if (points.every(mayHaveMovedOut)) keep(run);
    doubts.push(...points);
  });
  const old = await keptOf(oldRuns);

  // A path that now leaves the box somewhere else is followed until it meets a stored one.
  const newEnds = deadEndsOf(fresh, old);
  let joined = new Set<number>();
  if (untouched && newEnds.size > 0) {
    joined = await pointKeysOf(untouched);
    const meets = (point: Point, i: number): boolean =>
      i > 0 &&
      (joined.has(point.key) || newEnds.has(point.key) || !!continuationOf(point, fresh, old));
    const stepsToMeet = (points: Point[]): number =>
      newEnds.has(points[0]!.key) ? Math.max(0, points.findIndex(meets)) : 0;
    await mapInSlices(newRuns, (run) => {
      keepAsDetour(run.slice(0, stepsToMeet(pointsOf(run))));
      keepAsDetour(run.slice(run.length - stepsToMeet(pointsOf(run).reverse())));
    });
    newEnds.forEach((key) => doubts.push(fresh.cuts.get(key)!));
    fresh = await keptOf(newRuns);
  }

  const links: StoredWay[] = [];
  function link(cut: Point, own: Kept, other: Kept): void {
    const next = continuationOf(cut, own, other);
    if (!next) return;
    const step = own.stepsAt.get(cut.key)![0]!;
    const goesOnAlike = other.stepsAt.get(next.key)!.some(({ way }) => areAlike(way, step.way));
    if (!goesOnAlike || distanceM(cut, next) > SAME_PLACE_M) {
      // The whole way, or each search would only move the doubt on by one cell.
      doubts.push(cut, ...placesOf(step.way.points));
    }
    if (next === cut || joined.has(cut.key)) return;
    joined.add(next.key);
    // In its way's direction, which may be the only one allowed.
    const [from, to] = step.to.key === cut.key ? [cut, next] : [next, cut];
    links.push(wayOf([{ ...step, from, to }]));
  }
  fresh.cuts.forEach((cut) => link(cut, fresh, old));
  old.cuts.forEach((cut) => link(cut, old, fresh));
  return { links, doubts };
}
