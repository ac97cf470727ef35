import type { SearchKind } from '@/domain/geo/coverage';
import { boxOf, type CellRange } from '@/domain/geo/grid';
import { decodeReply } from '../overpass/decode';
import { SearchFailure } from '../overpass/failure';
import type { OverpassSource } from '../overpass/request';
import { isOutOfSpace } from '../problems';
import { storeArea } from './store-area';

/** Overpass → decode and clean → one transaction. Unless cancelled, it fails with a SearchFailure. */
export async function fetchArea(
  overpass: OverpassSource,
  range: CellRange,
  kind: SearchKind,
  signal: AbortSignal,
): Promise<void> {
  const found = await overpass(boxOf(range), kind, signal).then(decodeReply);
  try {
    await storeArea(
      { ...range, kind, searchedAt: Date.now(), hasObstacles: kind === 'close' },
      found,
      signal,
    );
  } catch (error) {
    if (error instanceof SearchFailure) throw error;
    throw new SearchFailure(isOutOfSpace(error) ? 'outOfSpace' : 'notSaved');
  }
}
