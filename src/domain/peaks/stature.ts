import { cellAt, COLUMNS } from '../geo/grid';
import { isNamed, type Peak } from './peaks';

export type Stature = 'major' | 'usual' | 'minor';

const MAJOR_PROMINENCE_M = 300;
const MINOR_PROMINENCE_M = 30;
/** In cells, so a major peak is the highest for 3 to 9 km on every side. */
const BLOCK = 2;

/**
 * How large each of the peaks should look among the others. `step` is their window's: where only
 * the highest of each block of cells was read, the ground that a major peak tops grows with it.
 */
export function statureAmong(peaks: Peak[], step = 1): (peak: Peak) => Stature {
  const size = Math.max(BLOCK, step);
  const blockOf = ({ lat, lon }: Peak): number => {
    const cell = cellAt(lat, lon);
    return Math.floor(cell / COLUMNS / size) * COLUMNS + Math.floor((cell % COLUMNS) / size);
  };
  const tops = new Map<number, number>();
  for (const peak of peaks) {
    if (peak.elevationM === null) continue;
    const block = blockOf(peak);
    if (peak.elevationM > (tops.get(block) ?? -Infinity)) tops.set(block, peak.elevationM);
  }

  function topsItsGround(peak: Peak): boolean {
    const height = peak.elevationM;
    const block = blockOf(peak);
    if (height === null || height < (tops.get(block) ?? height)) return false;
    return [block - COLUMNS, block, block + COLUMNS].every((row) =>
      [row - 1, row, row + 1].every((near) => height >= (tops.get(near) ?? height)),
    );
  }

  return (peak) => {
    if (!isNamed(peak)) return 'minor';
    const { prominenceM } = peak;
    if (prominenceM !== undefined && prominenceM < MINOR_PROMINENCE_M) return 'minor';
    return (prominenceM ?? 0) >= MAJOR_PROMINENCE_M || topsItsGround(peak) ? 'major' : 'usual';
  };
}
