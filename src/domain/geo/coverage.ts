import { degreeSize } from './geo';
import {
  boxOf,
  cellsIn,
  COLUMNS,
  holdsCell,
  overlaps,
  rangeOfCells,
  ROWS,
  sharedRange,
  type CellRange,
} from './grid';

/** A wide search brings peaks and named paths. A close one adds every other way, routes and places. */
export type SearchKind = 'wide' | 'close';

export interface SearchedArea extends CellRange {
  kind: SearchKind;
  searchedAt: number;
  /** Its gates and fords are known, which only a close search since format 3 asks for. */
  hasObstacles: boolean;
  /** A later reply disagreed with it, so it is due whatever its age. */
  isOutdated?: boolean;
}

const LARGEST_CLOSE_KM2 = 450;
const DUE_AFTER_MS = 30 * 24 * 3600 * 1000;

export function areaKm2(range: CellRange): number {
  const { south, west, north, east } = boxOf(range);
  const degree = degreeSize((south + north) / 2);
  return ((north - south) * degree.north * (east - west) * degree.east) / 1e6;
}

export const searchKindFor = (range: CellRange): SearchKind =>
  areaKm2(range) > LARGEST_CLOSE_KM2 ? 'wide' : 'close';

export interface Coverage {
  extent: 'none' | 'part' | 'whole';
  /** When the least recently searched of the covered cells was searched. */
  oldest: number | null;
  /** The box around the cells that are missing or due. */
  toFetch: CellRange | null;
}

// A search dated far ahead was made under a wrong clock, and its true age is unknown.
export const isDue = (searchedAt: number, now: number): boolean =>
  Math.abs(now - searchedAt) > DUE_AFTER_MS;

const answering = (range: CellRange, areas: SearchedArea[], kind: SearchKind): SearchedArea[] =>
  areas.filter((area) => overlaps(area, range) && (kind === 'wide' || area.kind === 'close'));

/** What searches have brought of all that a search of this kind would bring. */
export function coverageOf(
  box: CellRange,
  areas: SearchedArea[],
  now: number,
  kind: SearchKind,
): Coverage {
  // The last to be written speaks for a cell: the latest of those that are not due, if any.
  const inOrder = answering(box, areas, kind).sort(
    (a, b) => +isDue(b.searchedAt, now) - +isDue(a.searchedAt, now) || a.searchedAt - b.searchedAt,
  );
  if (inOrder.length === 0) {
    const { bottom, left, top, right } = box;
    return { extent: 'none', oldest: null, toFetch: { bottom, left, top, right } };
  }
  const width = box.right - box.left;
  const times = new Float64Array(width * (box.top - box.bottom)).fill(Infinity);
  for (const area of inOrder) {
    const { bottom, left, top, right } = sharedRange(area, box);
    for (let row = bottom; row < top; row++) {
      const start = (row - box.bottom) * width - box.left;
      times.fill(area.searchedAt, start + left, start + right);
    }
  }
  const cells = cellsIn(box);
  const hasOldFormat = kind === 'close' && inOrder.some((area) => !area.hasObstacles);
  const unchecked = new Set(hasOldFormat ? cellsWithoutObstacles(cells, inOrder) : []);
  const outdated = new Set(
    inOrder.filter((it) => it.isOutdated && it.kind === kind).flatMap(cellsIn),
  );
  const wanted = cells.filter(
    (cell, i) => isDue(times[i]!, now) || unchecked.has(cell) || outdated.has(cell),
  );
  return {
    extent: times.includes(Infinity) ? 'part' : 'whole',
    oldest: times.reduce((oldest, time) => Math.min(oldest, time)),
    toFetch: wanted.length > 0 ? rangeOfCells(wanted) : null,
  };
}

/** Gives a test of whether these areas hold all that a search of this kind would bring of a cell. */
export function isSearchedBy(areas: SearchedArea[], kind: SearchKind): (cell: number) => boolean {
  const ofKind = areas.filter((area) => kind === 'wide' || area.kind === 'close');
  const byRow = new Map<number, SearchedArea[]>();
  return (cell) => {
    const row = Math.floor(cell / COLUMNS);
    let crossing = byRow.get(row);
    if (!crossing) {
      byRow.set(row, (crossing = ofKind.filter(({ bottom, top }) => bottom <= row && row < top)));
    }
    return crossing.some((area) => holdsCell(area, cell));
  };
}

export function unsearchedCells(
  cells: number[],
  areas: SearchedArea[],
  kind: SearchKind,
): number[] {
  const isSearched = isSearchedBy(answering(rangeOfCells(cells), areas, kind), kind);
  return cells.filter((cell) => !isSearched(cell));
}

/** Those whose gates and fords are not known, unsearched ones among them. */
export function cellsWithoutObstacles(cells: number[], areas: SearchedArea[]): number[] {
  const checked = areas.filter((area) => area.hasObstacles);
  return unsearchedCells(cells, checked, 'close');
}

export const leavesSearchedGround = (
  cells: number[],
  areas: SearchedArea[],
  kind: SearchKind = 'wide',
): boolean => unsearchedCells(cells, areas, kind).length > 0;

/** The rest of the earth, as rectangles that do not overlap. */
export function unsearchedGround(areas: CellRange[]): CellRange[] {
  const edges = [...new Set([0, ROWS, ...areas.flatMap((area) => [area.bottom, area.top])])];
  edges.sort((a, b) => a - b);
  const waiting = [...areas].sort((a, b) => b.bottom - a.bottom);
  const gaps: CellRange[] = [];
  let crossing: CellRange[] = [];
  let below = new Map<number, CellRange>();
  for (let i = 0; i < edges.length - 1; i++) {
    const bottom = edges[i]!;
    const top = edges[i + 1]!;
    crossing = crossing.filter((area) => area.top > bottom);
    while (waiting[waiting.length - 1]?.bottom === bottom) crossing.push(waiting.pop()!);
    crossing.sort((a, b) => a.left - b.left);
    const band = new Map<number, CellRange>();
    let left = 0;
    for (let next = 0; next <= crossing.length; next++) {
      const right = crossing[next]?.left ?? COLUMNS;
      if (right > left) {
        // Stretching an equal gap upward keeps the count in step with the number of areas.
        let gap = below.get(left);
        if (gap?.right === right) gap.top = top;
        else gaps.push((gap = { bottom, left, top, right }));
        band.set(left, gap);
      }
      left = Math.max(left, crossing[next]?.right ?? COLUMNS);
    }
    below = band;
  }
  return gaps;
}

const MOST_GAPS = 2500;

/**
 * The ground to draw a veil on. Thousands of separate areas are in view only from so far out that
 * each is a speck, and then the earliest of them stay veiled.
 */
export function groundToVeil(areas: CellRange[]): CellRange[] {
  const gaps = unsearchedGround(areas);
  if (gaps.length <= MOST_GAPS) return gaps;
  return groundToVeil(areas.slice(-Math.ceil((0.8 * areas.length * MOST_GAPS) / gaps.length)));
}
