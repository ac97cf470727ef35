import { EQUATOR_DEGREE_M, RADIANS, type Points } from './geo';

const spans: number[] = [];

/**
 * Douglas and Peucker's simplification, for every tolerance from `finestM` up in one go. Gives for
 * each point the tolerance in metres above which it is left out, at its longitude's index.
 */
export function weighPoints(points: Points, finestM: number): Float32Array {
  const weights = new Float32Array(points.length);
  let first = 0;
  let last = points.length - 2;
  weights[first] = weights[last] = Infinity;
  const squeeze = Math.cos(points[1]! * RADIANS);
  const finest = (finestM / EQUATOR_DEGREE_M) ** 2;
  for (;;) {
    const lon = points[first]!;
    const lat = points[first + 1]!;
    const dx = (points[last]! - lon) * squeeze;
    const dy = points[last + 1]! - lat;
    const length = dx * dx + dy * dy;
    let most = finest;
    let farthest = 0;
    for (let i = first + 2; i < last; i += 2) {
      const x = (points[i]! - lon) * squeeze;
      const y = points[i + 1]! - lat;
      const along = x * dx + y * dy;
      const fromFirst = x * x + y * y;
      const off =
        along <= 0
          ? fromFirst
          : fromFirst - (along < length ? (along * along) / length : 2 * along - length);
      if (off > most) {
        most = off;
        farthest = i;
      }
    }
    if (farthest > 0) {
      const metres = Math.sqrt(most) * EQUATOR_DEGREE_M;
      weights[farthest] = Math.min(metres, weights[first]!, weights[last]!);
      if (last - farthest > 2) spans.push(farthest, last);
      last = farthest;
    } else if (spans.length > 0) {
      last = spans.pop()!;
      first = spans.pop()!;
    } else {
      return weights;
    }
  }
}
