import { isSearchedBy, type SearchedArea } from '../geo/coverage';
import { boxHolds, insetBox, type LatLon } from '../geo/geo';
import { boxOf, cellAt, holdsCell, overlaps } from '../geo/grid';
import { groupBy } from '../group-by';
import { mapInSlices } from '../slices';
import type { StoredWay } from '../trails/trails';
import { cellsOfWay, compareWays, withRoutesOf } from './compare';
import { findCounterparts, lineKeyOf } from './counterparts';
import { joinDates } from './join-dates';
import { cutAtBox, keep, keptParts, MOVED_M, wayOf, type Step } from './steps';

export interface WayChanges {
  removed: StoredWay[];
  added: StoredWay[];
  /** Where the reply shows that ground which it does not replace is out of date. */
  doubts: LatLon[];
}

/** Gives old steps the names and traits of their counterparts, and says where the lines differ. */
function retag(steps: Step[], counterparts: Map<Step, Step>): LatLon[] {
  return steps.flatMap((step) => {
    const other = counterparts.get(step);
    if (other) step.way = withRoutesOf(other.way, step.way);
    else if (step.way.isNamedPath)
      step.way = { ...step.way, name: null, otherNames: [], isNamedPath: false };
    return other && lineKeyOf(other) === lineKeyOf(step) ? [] : step.from;
  });
}

/** Where both dates have a piece of path, the old line stays. Gives the old steps' counterparts. */
async function dropDoubles(oldRuns: Step[][], newRuns: Step[][]): Promise<Map<Step, Step>> {
  const counterparts = new Map<Step, Step>();
  for (const isInside of [true, false]) {
    const isOnSide = ([step]: Step[]): boolean => step!.isKept && step!.isInside === isInside;
    const [old, fresh] = [oldRuns.filter(isOnSide), newRuns.filter(isOnSide)];
    const ofNew = await findCounterparts(fresh, old.flat());
    const ofOld = await findCounterparts(old, fresh.flat());
    const chosenBy = groupBy([...ofNew.keys()], (step) => ofNew.get(step)!.way);
    for (const [step, oldStep] of ofNew) {
      step.isKept = false;
      if (step.way.name === oldStep.way.name) counterparts.set(oldStep, step);
    }
    // At a fork or a crossing, the nearest step may be another path's.
    for (const [oldStep, step] of ofOld) {
      const isMutual =
        step.way.name === oldStep.way.name ||
        chosenBy.get(oldStep.way)?.some(({ way }) => way === step.way);
      if (isMutual) counterparts.set(oldStep, step);
    }
  }
  return counterparts;
}

/**
 * What a reply changes of the ways that are stored in and around its area. It decides inside its
 * box, and where its ways run on through ground that none of the `earlier` searches has covered.
 */
export async function mergeWays(
  area: SearchedArea,
  earlier: SearchedArea[],
  { stored, brought, isOlder }: { stored: StoredWay[]; brought: StoredWay[]; isOlder: boolean },
): Promise<WayChanges> {
  const { untouched, removed, added, old, fresh } = await compareWays(
    area,
    earlier,
    stored,
    brought,
  );
  const box = boxOf(area);
  const cut = await mapInSlices(old.concat(fresh), (way) => cutAtBox(way, box));
  const [oldRuns, newRuns] = [cut.slice(0, old.length).flat(), cut.slice(old.length).flat()];

  const isSearched = isSearchedBy(earlier, 'wide');
  const isClose = isSearchedBy(earlier, 'close');
  const isUpToReply = (run: Step[]): boolean =>
    run[0]!.isInside ||
    !cellsOfWay(wayOf(run))
      .filter((cell) => !holdsCell(area, cell))
      .some(run[0]!.way.isNamedPath ? isSearched : isClose);
  const toRetag: Step[][] = [];
  await mapInSlices(newRuns, (run) => isUpToReply(run) && keep(run));
  await mapInSlices(oldRuns, (run) => {
    if (!isUpToReply(run)) keep(run);
    // Unnamed paths and road junctions hang on a close search's lines, and a wide reply has none.
    else if (area.kind === 'wide' && run[0]!.way.isClose) toRetag.push(run);
  });
  toRetag.forEach(keep);
  const redrawn = retag(toRetag.flat(), await dropDoubles(oldRuns, newRuns));

  const inner = insetBox(box, MOVED_M);
  // The search that a doubt has asked for settles it, or the two sides would doubt each other for ever.
  const wasDoubted = isSearchedBy(
    earlier.filter((it) => it.isOutdated && overlaps(it, area)),
    area.kind,
  );
  const mayHaveMovedOut = (place: LatLon): boolean =>
    boxHolds(box, place) && !boxHolds(inner, place) && !wasDoubted(cellAt(place.lat, place.lon));
  const { links, doubts } = await joinDates(
    oldRuns,
    newRuns,
    isOlder ? null : untouched,
    mayHaveMovedOut,
  );

  const parts = await mapInSlices(old.concat(fresh), (way, i) => keptParts(way, cut[i]!.flat()));
  await mapInSlices(parts.flat().concat(links), (way) => {
    // A later close search may join its own lines to this one.
    way.isClose ||= cellsOfWay(way).every(isClose);
    added.push(way);
  });
  return { removed: removed.concat(old), added, doubts: doubts.concat(redrawn) };
}
