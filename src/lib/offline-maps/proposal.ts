import type { CellRange } from '@/domain/geo/grid';
import { estimatePathBytes, piecesToFetch } from '@/domain/offline/pieces';
import { isShortOfSpace } from '@/domain/offline/saved-area';
import { formatBytes } from '@/domain/quantities/format';
import { readSearchedAreas } from '../area-cache/searched-areas';
import { isOnMobileData } from '../device/connection';
import { mapStore } from './map-store';
import { readNameFor } from './saved-areas';

/** What a hiker should know before a download starts. */
export interface Proposal {
  range: CellRange;
  name: string | null;
  bytes: number;
  warnings: string[];
}

export async function propose(range: CellRange): Promise<Proposal> {
  const pieces = piecesToFetch({ range, halvings: 0 }, await readSearchedAreas(), Date.now());
  const bytes = mapStore.estimateBytes([range]) + estimatePathBytes(pieces);
  const freeBytes = await mapStore.freeBytes();
  const warnings = [
    (await isOnMobileData()) && 'You are on mobile data, not Wi-Fi.',
    isShortOfSpace(bytes, freeBytes) &&
      `You are short of space: ${formatBytes(freeBytes)} is free.`,
  ].filter((warning) => warning !== false);
  return { range, name: await readNameFor(range), bytes, warnings };
}
