import type { CellRange } from '@/domain/geo/grid';
import type { HeldPack } from '@/domain/offline/saved-area';

/** Where terrain, base map and glyphs are kept: Mapbox's packs on a phone, caches in a browser. */
export interface MapStore {
  /** False in a build that has no map to save. */
  isAvailable(): boolean;
  /** Roughly what the maps of these ranges take together. */
  estimateBytes(ranges: CellRange[]): number;
  freeBytes(): Promise<number>;
  /** Every pack on the device, whole or not, by id. */
  list(): Promise<Map<string, HeldPack>>;
  /** Fetches what the pack lacks, and resolves once the device says that it is whole. */
  download(id: string, range: CellRange, options: PackOptions): Promise<void>;
  /** Spares what other packs need. */
  remove(id: string): Promise<void>;
  removeAll(): Promise<void>;
  /** Tells of a pack that was found wanting after its download had ended. */
  onLoss(listener: () => void): void;
}

export interface PackOptions {
  /** A finished map is on the device, and with it the style and glyphs that all maps share. */
  hasEarlierMap: boolean;
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress: (share: number) => void;
}
