import type { SearchKind } from '@/domain/geo/coverage';
import { boxOf, type CellRange } from '@/domain/geo/grid';
import { decodeReply } from '../overpass/decode';
import { SearchFailure } from '../overpass/failure';
import type { OverpassSource } from '../overpass/request';
import { isOutOfSpace } from '../problems';
import { storeArea } from './store-area';

/**
 * Overpass → decode and clean → one transaction. Unless cancelled, it fails with a SearchFailure.
 * `acceptsLoss` stores a reply that would otherwise fail as a DoubtedReply.
 */
export async function fetchArea(
  overpass: OverpassSource,
  range: CellRange,
  kind: SearchKind,
  signal: AbortSignal,
  { acceptsLoss = false }: { acceptsLoss?: boolean } = {},
): Promise<void> {
  const found = await overpass(boxOf(range), kind, signal).then(decodeReply);
  try {
    const area = { ...range, kind, searchedAt: Date.now(), hasObstacles: kind === 'close' };
    await storeArea(area, found, signal, acceptsLoss);
  } catch (error) {
    if (error instanceof SearchFailure) throw error;
    throw new SearchFailure(isOutOfSpace(error) ? 'outOfSpace' : 'notSaved');
  }
}
