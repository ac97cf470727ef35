import type { Feature, Position } from 'geojson';
import { groupBy } from '../group-by';
import { unpack, type PackedLines } from './lines';

export const TRAIL_NAME_ZOOM = 12.3;
const LONGEST_REF = 12;

/** A trail's lines in one cell. */
export interface NamedLines {
  name: string;
  ref: string | null;
  lines: PackedLines;
}

/** Lays lines end to end where they meet, since most ways are shorter than their name. */
function chain(lines: Position[][]): Position[][] {
  const ends = lines.flatMap((line) => [line[0]!, line.at(-1)!].map((end) => ({ line, end })));
  const keyOf = (end: Position): number => end[1]! * 2 ** 27 + end[0]!;
  const endsAt = groupBy(ends, ({ end }) => keyOf(end));
  const unused = new Set(lines);
  const extend = (line: Position[]): Position[] => {
    for (;;) {
      const next = endsAt.get(keyOf(line.at(-1)!))!.find((it) => unused.delete(it.line));
      if (!next) return line;
      line.push(...(next.end === next.line[0] ? next.line : next.line.reverse()).slice(1));
    }
  };
  return lines.flatMap((line) => (unused.delete(line) ? [extend(extend(line).reverse())] : []));
}

/** One feature for each text to be lettered: a route's ref, or else the trail's name. */
export function labelFeatures(parts: NamedLines[]): Feature[] {
  return [...groupBy(parts, ({ name, ref }) => ref ?? name).values()].map((same) => {
    const lines: Position[][] = [];
    for (const part of same) unpack(part.lines, (_, line) => lines.push(line));
    const { name, ref } = same[0]!;
    return {
      type: 'Feature',
      geometry: { type: 'MultiLineString', coordinates: chain(lines) },
      properties: ref !== null && ref.length <= LONGEST_REF ? { ref } : { name: ref ?? name },
    };
  });
}
