import { holdsRange, type CellRange } from '@/domain/geo/grid';
import { estimatePathBytes, piecesToFetch, rangeToSave } from '@/domain/offline/pieces';
import { isShortOfSpace } from '@/domain/offline/saved-area';
import { titleOfArea } from '@/domain/offline/words';
import { formatBytes } from '@/domain/quantities/format';
import { readSearchedAreas } from '../area-cache/searched-areas';
import { isOnMobileData } from '../device/connection';
import { mapStore } from './map-store';
import { readRecords } from './records';
import { readNameFor } from './saved-areas';

/** What a hiker should know before a download starts. */
export interface Proposal {
  range: CellRange;
  name: string | null;
  bytes: number;
  /** The titles of the saved areas that it covers. */
  replaces: string[];
  warnings: string[];
}

export async function propose(asked: CellRange): Promise<Proposal> {
  const { areas } = await readRecords();
  const saved = areas.map((area) => area.range);
  const range = rangeToSave(asked, saved);
  const replaces = areas.filter((area) => holdsRange(range, area.range)).map(titleOfArea);
  const pieces = piecesToFetch({ range, halvings: 0 }, await readSearchedAreas(), Date.now());
  const bytes = mapStore.estimateBytes([range]) + estimatePathBytes(pieces);
  const freeBytes = await mapStore.freeBytes();
  const warnings = [
    (await isOnMobileData()) && 'You are on mobile data, not Wi-Fi.',
    isShortOfSpace(bytes, freeBytes) &&
      `You are short of space: ${formatBytes(freeBytes)} is free.`,
  ].filter((warning) => warning !== false);
  return { range, name: await readNameFor(range), bytes, replaces, warnings };
}
