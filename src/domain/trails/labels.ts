import type { Feature, Geometry, Position } from 'geojson';
import { groupBy } from '../group-by';
import { mapInSlices } from '../slices';
import { unpack, type PackedLines } from './lines';

export const TRAIL_NAME_ZOOM = 12.3;
const LONGEST_REF = 12;

/** A trail's lines in one cell. */
export interface NamedLines {
  name: string;
  ref: string | null;
  lines: PackedLines;
}

const keyOf = (point: Position): number => point[1]! * 2 ** 27 + point[0]!;

/** Lays lines end to end where they meet, since most ways are shorter than their name. */
function chain(lines: Position[][]): Position[][] {
  const chains = new Set<Position[]>();
  const endingAt = new Map<number, Position[]>();
  for (let line of lines) {
    for (const joint of [keyOf(line[0]!), keyOf(line.at(-1)!)]) {
      const other = endingAt.get(joint);
      if (!other || !chains.delete(other)) continue;
      endingAt.delete(joint);
      if (keyOf(other[0]!) === joint) other.reverse();
      if (keyOf(line[0]!) !== joint) line.reverse();
      line = other.concat(line.slice(1));
    }
    chains.add(line);
    endingAt.set(keyOf(line[0]!), line).set(keyOf(line.at(-1)!), line);
  }
  return [...chains];
}

/** The lines of each text: a route's ref, or else the trail's name. A name also gets a point midway. */
export async function labelFeatures(parts: NamedLines[]): Promise<Feature[]> {
  const groups = [...groupBy(parts, ({ name, ref }) => ref ?? name).values()];
  const features = await mapInSlices(groups, (same) => {
    const pieces: Position[][] = [];
    for (const part of same) unpack(part.lines, (_, line) => pieces.push(line));
    const lines = chain(pieces);
    const longest = lines.reduce((most, line) => (line.length > most.length ? line : most), []);
    const { name, ref } = same[0]!;
    const properties = ref !== null && ref.length <= LONGEST_REF ? { ref } : { name: ref ?? name };
    const shapes: Geometry[] = [{ type: 'MultiLineString', coordinates: lines }];
    if (properties.name && longest.length > 2) {
      shapes.push({ type: 'Point', coordinates: longest[longest.length >> 1]! });
    }
    return shapes.map((geometry): Feature => ({ type: 'Feature', geometry, properties }));
  });
  return features.flat();
}
