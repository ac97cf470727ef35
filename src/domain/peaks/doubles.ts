import { distanceM, EQUATOR_DEGREE_M, type LatLon } from '../geo/geo';
import { groupBy } from '../group-by';

const DOUBLE_M = 3;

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

function findDouble(node: PeakNode, peaks: PeakNode[], first: number): number {
  const south = node.lat - DOUBLE_M / EQUATOR_DEGREE_M;
  for (let at = peaks.length - 1; at >= first && peaks[at]!.lat >= south; at--) {
    if (distanceM(node, peaks[at]!) <= DOUBLE_M) return at;
  }
  return -1;
}

/** Two nodes of one name within 3 m are one peak that was mapped twice. */
export function mergeDoubles<Node extends PeakNode>(nodes: Node[]): Node[] {
  const peaks: Node[] = [];
  for (const [name, namesakes] of groupBy(nodes, (node) => node.name)) {
    const first = peaks.length;
    // From south to north, so that only the last few can be near enough.
    if (name !== null && namesakes.length > 1) namesakes.sort((a, b) => a.lat - b.lat);
    for (const node of namesakes) {
      const twin = name === null ? -1 : findDouble(node, peaks, first);
      if (twin < 0) peaks.push(node);
      else peaks[twin] = merged(peaks[twin]!, node);
    }
  }
  return peaks;
}
