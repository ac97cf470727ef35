import { distanceM, type LatLon } from '../geo/geo';

const DOUBLE_M = 3;
// A reply is in order of place, so a double is among the last few of its name.
const MAX_NAMESAKES = 16;

interface PeakNode extends LatLon {
  osmId: number;
  name: string | null;
  otherNames: string[];
  elevationM: number | null;
  prominenceM: number | null;
}

/** The older node, with whatever only the newer one knows. */
function merged<Node extends PeakNode>(a: Node, b: Node): Node {
  const [older, newer] = a.osmId < b.osmId ? [a, b] : [b, a];
  return {
    ...older,
    otherNames: [...new Set([...older.otherNames, ...newer.otherNames])],
    elevationM: older.elevationM ?? newer.elevationM,
    prominenceM: older.prominenceM ?? newer.prominenceM,
  };
}

/** Two nodes of one name within 3 m are one peak that was mapped twice. */
export function mergeDoubles<Node extends PeakNode>(nodes: Node[]): Node[] {
  const peaks: Node[] = [];
  const indexesByName = new Map<string | null, number[]>();
  for (let i = 0; i < nodes.length; i++) {
    const node = nodes[i]!;
    const namesakes = indexesByName.get(node.name);
    const double = namesakes?.find((at) => distanceM(node, peaks[at]!) <= DOUBLE_M);
    if (double !== undefined) {
      peaks[double] = merged(peaks[double]!, node);
      continue;
    }
    const at = peaks.push(node) - 1;
    if (namesakes && namesakes.push(at) > MAX_NAMESAKES) namesakes.shift();
    else if (!namesakes && node.name !== null) indexesByName.set(node.name, [at]);
  }
  return peaks;
}
