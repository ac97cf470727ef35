import type { OsmElement } from '../stand-in';
import { curveThrough, placeAt, xyOf } from './grid';
import type { Landform } from './landform';
import { nameOf } from './names';
import type { Line, Network } from './network';

type Tags = Record<string, string>;
type Way = Extract<OsmElement, { geometry: unknown }>;

/** The height up to which each grade holds. */
const GRADES: [number, string][] = [
  [1800, 'hiking'],
  [2450, 'mountain_hiking'],
  [2850, 'demanding_mountain_hiking'],
  [Infinity, 'alpine_hiking'],
];
const ROUTE_CROSSINGS = 4;
const WAYS_PER_STOP = 12;

function waysideTags(index: number): Tags {
  const choices: Tags[] = [
    { natural: 'spring', name: nameOf('spring', index) },
    { amenity: 'shelter', name: nameOf('shelter', index) },
    { amenity: 'drinking_water' },
    { ford: 'stepping_stones' },
    { place: 'locality', name: nameOf('locality', index) },
  ];
  return choices[index % choices.length]!;
}

interface Stretch {
  cells: Line;
  /** The lines that run along it, by index. */
  lines: number[];
}

/** Cuts lines wherever they meet, part or change grade, and keeps what they share once. */
function stretchesOf(lines: Line[], gradeAt: (cell: number) => string): Stretch[] {
  const neighbours = new Map<number, Set<number>>();
  for (const line of lines) {
    line.forEach((cell, i) => {
      // An end counts as a neighbour of its own, so that a line passing there is cut too.
      const around = [line[i - 1] ?? -1, line[i + 1] ?? -1];
      neighbours.set(cell, new Set([...(neighbours.get(cell) ?? []), ...around]));
    });
  }
  const isCut = (cell: number): boolean => {
    const around = [...neighbours.get(cell)!];
    return (
      around.length !== 2 || around.some((other) => other < 0 || gradeAt(other) < gradeAt(cell))
    );
  };
  const stretches = new Map<string, Stretch>();
  lines.forEach((line, index) => {
    const cuts = line.flatMap((cell, i) => (isCut(cell) ? i : []));
    cuts.slice(1).forEach((end, i) => {
      const cells = line.slice(cuts[i], end + 1);
      const key = String([...cells].sort());
      stretches.set(key, { cells, lines: [...(stretches.get(key)?.lines ?? []), index] });
    });
  });
  return [...stretches.values()];
}

/** From a car park on over one pass after another, always the highest that leads somewhere new. */
function chainOf(highestFirst: Line[], visited: number[]): Line[] {
  for (const line of highestFirst) {
    const ends = [line[0]!, line.at(-1)!];
    const onward = ends.find((end) => !visited.includes(end));
    if (onward === undefined || !ends.includes(visited.at(-1)!)) continue;
    return [line, ...chainOf(highestFirst, [...visited, onward])];
  }
  return [];
}

/** The island as OpenStreetMap would hold it. */
export function elementsOf({ height, peaks }: Landform, network: Network): OsmElement[] {
  const { crossings, descents, ridges, carParks, huts, villages } = network;
  let lastId = 0;
  const node = (cell: number, tags?: Tags): OsmElement => ({
    type: 'node',
    id: ++lastId,
    ...placeAt(xyOf(cell)),
    tags,
  });
  const ele = (cell: number): string => String(Math.round(height[cell]!));
  const peakName = (rank: number): string | undefined =>
    rank > 20 && rank % 9 === 1 ? undefined : nameOf('peak', rank);
  const peakNodes = peaks.map((cell, rank) => {
    const name = peakName(rank);
    return node(cell, {
      natural: rank % 40 === 17 ? 'volcano' : 'peak',
      ...(name && { name }),
      ele: ele(cell),
    });
  });

  const gradeAt = (cell: number): string => GRADES.find(([top]) => height[cell]! < top)![1];
  const overPasses = crossings.map(({ line }) => line);
  const lines = [...overPasses, ...descents, ...ridges];
  /** A stretch takes its tags from the first line along it. Most lines have no name, and some no grade. */
  const tagsOf = ({ cells, lines: [first] }: Stretch): Tags => {
    const rank = peaks.indexOf(lines[first!]![0]!);
    const isRidge = first! >= lines.length - ridges.length;
    const name = !isRidge && rank % 4 === 0 && peakName(rank);
    return {
      highway: 'path',
      ...(name && { name: `${name} Trail` }),
      ...((rank < 12 || first! % 3 !== 0) && { sac_scale: gradeAt(cells[cells.length >> 1]!) }),
      ...(isRidge && first! % 2 === 0 && { trail_visibility: 'bad' }),
    };
  };
  const stretches = stretchesOf(lines, gradeAt);
  const ways = stretches.map((stretch): Way => ({
    type: 'way',
    id: ++lastId,
    tags: tagsOf(stretch),
    geometry: curveThrough(stretch.cells).map(placeAt),
  }));

  const chain = chainOf(overPasses, overPasses[0]!.slice(0, 1)).slice(0, ROUTE_CROSSINGS);
  const route: OsmElement = {
    type: 'relation',
    id: ++lastId,
    tags: { type: 'route', route: 'hiking', name: 'Tall Tale High Route', ref: 'TT 1' },
    members: ways
      .filter((_, i) => stretches[i]!.lines.some((line) => chain.includes(lines[line]!)))
      .map(({ id }) => ({ type: 'way', ref: id, role: '' })),
  };

  const midway = ({ geometry }: Way, tags: Tags): OsmElement => ({
    type: 'node',
    id: ++lastId,
    ...geometry[geometry.length >> 1]!,
    tags,
  });
  const passes = [...new Set(crossings.map(({ pass }) => pass))];
  return [
    ...peakNodes,
    ...ways,
    route,
    ...carParks.flatMap((cell) => [node(cell), node(cell, { amenity: 'parking' })]),
    ...huts
      .filter((_, i) => i % 2 === 0)
      .map((cell, i) =>
        node(cell, { tourism: 'alpine_hut', name: nameOf('hut', i), ele: ele(cell) }),
      ),
    ...passes.map((cell, i) =>
      node(cell, { mountain_pass: 'yes', name: nameOf('pass', i), ele: ele(cell) }),
    ),
    ...villages.map((cell, i) => node(cell, { place: 'village', name: nameOf('village', i) })),
    ...ways.filter((_, i) => i % WAYS_PER_STOP === 0).map((way, i) => midway(way, waysideTags(i))),
    // The last way runs along a ridge, so no peak loses its way down.
    midway(ways.at(-1)!, { barrier: 'gate', locked: 'yes', access: 'private' }),
  ];
}
