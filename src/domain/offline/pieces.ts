import { areaKm2, coverageOf, searchKindFor, type SearchedArea } from '../geo/coverage';
import { clamp, degreeSize } from '../geo/geo';
import { boxOf, overlaps, rangeOfBoth, sharedRange, type CellRange } from '../geo/grid';
import { DAY_MS, type SavedArea } from './saved-area';

// A sixteenth of a close search. Less than that fails for want of signal, not for its size.
export const MOST_HALVINGS = 4;
const LONGEST_SIDE_M = 50_000;
// As measured on Andorra's close reply; ground near a city has several times more.
const PATH_BYTES_PER_KM2 = 6000;

export function sidesOf(range: CellRange): { widthM: number; heightM: number } {
  const { south, west, north, east } = boxOf(range);
  const degree = degreeSize((south + north) / 2);
  return { widthM: (east - west) * degree.east, heightM: (north - south) * degree.north };
}

/** Grows a range to take in each saved one that it mostly covers, so that a small pan makes no twin. */
export const rangeToSave = (asked: CellRange, saved: CellRange[]): CellRange =>
  saved
    .filter((old) => overlaps(old, asked) && areaKm2(sharedRange(old, asked)) > areaKm2(old) / 2)
    .reduce((range, old) => {
      const both = rangeOfBoth(range, old);
      return Math.max(...Object.values(sidesOf(both))) > LONGEST_SIDE_M ? range : both;
    }, asked);

/** About equal pieces, cut across the longer side; fewer if the cells run out. */
function split(range: CellRange, count: number): CellRange[] {
  const rows = range.top - range.bottom;
  const columns = range.right - range.left;
  if (count === 1 || rows * columns === 1) return [range];
  const { widthM, heightM } = sidesOf(range);
  const isUpright = columns === 1 || (rows > 1 && heightM > widthM);
  const [from, to] = isUpright ? (['bottom', 'top'] as const) : (['left', 'right'] as const);
  const first = Math.floor(count / 2);
  const cells = range[to] - range[from];
  const cut = range[from] + clamp(Math.round((cells * first) / count), 1, cells - 1);
  return [
    ...split({ ...range, [to]: cut }, first),
    ...split({ ...range, [from]: cut }, count - first),
  ];
}

function closePieces(range: CellRange): CellRange[] {
  for (let count = 1; ; count++) {
    const pieces = split(range, count);
    if (pieces.every((piece) => searchKindFor(piece) === 'close')) return pieces;
  }
}

/**
 * The close searches that an area still needs. The cuts do not depend on what is cached, so a
 * resumed download asks for nothing twice. An update takes only the last day's searches as fresh.
 */
export function piecesToFetch(
  { range, halvings }: Pick<SavedArea, 'range' | 'halvings'>,
  searched: SearchedArea[],
  now: number,
  isUpdate = false,
): CellRange[] {
  const usable = searched.filter(({ searchedAt }) => !isUpdate || now - searchedAt < DAY_MS);
  return closePieces(range)
    .flatMap((piece) => split(piece, 2 ** Math.min(halvings, MOST_HALVINGS)))
    .flatMap((piece) => coverageOf(piece, usable, now, 'close').toFetch ?? []);
}

export const estimatePathBytes = (pieces: CellRange[]): number =>
  pieces.reduce((sum, piece) => sum + areaKm2(piece) * PATH_BYTES_PER_KM2, 0);
