import type { Box } from '../geo/geo';
import { SIMPLE_PER_DEGREE, type CutWay } from './lines';
import type { Trail } from './trails';

/** All that is kept of a trail's ways, so that lists and cards need not read them. */
export class TrailSums {
  lengthM = 0;
  readonly wayIds: number[] = [];
  readonly parts: Trail['parts'] = [];
  /** Its simplified lines, by cell. */
  readonly lines = new Map<number, { coarse: number[][]; medium: number[][] }>();
  private readonly edges = [Infinity, Infinity, -Infinity, -Infinity];

  add({ way, pieces }: CutWay): void {
    const { kind, grade, flags, notes } = way.traits;
    const alike = this.parts.find(
      ({ traits: it }) =>
        it.kind === kind && it.grade === grade && it.flags === flags && it.notes === notes,
    );
    if (alike) alike.lengthM += way.lengthM;
    else this.parts.push({ traits: way.traits, lengthM: way.lengthM });
    this.lengthM += way.lengthM;
    this.wayIds.push(way.id);
    for (let i = 0; i < pieces.length; i++) {
      const { cell, coarse, medium } = pieces[i]!;
      this.widenTo(coarse);
      const part = this.lines.get(cell);
      if (part) {
        part.coarse.push(coarse);
        part.medium.push(medium);
      } else this.lines.set(cell, { coarse: [coarse], medium: [medium] });
    }
  }

  private widenTo(line: number[]): void {
    const { edges } = this;
    for (let i = 2; i < line.length; i++) {
      const axis = i & 1;
      if (line[i]! < edges[axis]!) edges[axis] = line[i]!;
      if (line[i]! > edges[axis + 2]!) edges[axis + 2] = line[i]!;
    }
  }

  bounds(): Box {
    const edge = (index: number): number => this.edges[index]! / SIMPLE_PER_DEGREE;
    return { west: edge(0), south: edge(1), east: edge(2), north: edge(3) };
  }
}
