import { COLUMNS, holdsCell, overlaps, ROWS, type CellRange } from './grid';

export interface SearchedArea extends CellRange {
  searchedAt: number;
}

const DUE_AFTER_MS = 30 * 24 * 3600 * 1000;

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

export function coverageOf(box: CellRange, areas: SearchedArea[], now: number): Coverage {
  const near = areas
    .filter((area) => overlaps(area, box))
    .sort((a, b) => b.searchedAt - a.searchedAt);
  const toFetch = { bottom: ROWS, left: COLUMNS, top: 0, right: 0 };
  let oldest = Infinity;
  let missing = false;
  for (let row = box.bottom; row < box.top; row++) {
    for (let column = box.left; column < box.right; column++) {
      const latest = near.find((area) => holdsCell(area, row * COLUMNS + column));
      if (latest) oldest = Math.min(oldest, latest.searchedAt);
      else missing = true;
      if (latest && !isDue(latest.searchedAt, now)) continue;
      toFetch.bottom = Math.min(toFetch.bottom, row);
      toFetch.left = Math.min(toFetch.left, column);
      toFetch.top = row + 1;
      toFetch.right = Math.max(toFetch.right, column + 1);
    }
  }
  return {
    extent: near.length === 0 ? 'none' : missing ? 'part' : 'whole',
    oldest: near.length === 0 ? null : oldest,
    toFetch: toFetch.top === 0 ? null : toFetch,
  };
}

export const leavesSearchedGround = (cells: number[], areas: SearchedArea[]): boolean =>
  cells.some((cell) => !areas.some((area) => holdsCell(area, cell)));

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
