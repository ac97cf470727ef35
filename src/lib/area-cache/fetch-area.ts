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
  signal: AbortSignal,
): Promise<void> {
  const found = await overpass(boxOf(range), signal).then(decodeReply);
  try {
    await storeArea({ ...range, searchedAt: Date.now() }, found, signal);
  } catch (error) {
    throw new SearchFailure(isOutOfSpace(error) ? 'outOfSpace' : 'notSaved');
  }
}
