/** A new file, where the user chose to put it. */
export interface Destination {
  append(bytes: Uint8Array<ArrayBuffer>): void;
  finish(): Promise<void>;
  discard(): Promise<void>;
}

/** A file that the user chose. */
export interface Source {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

/** Hears how far the work has come. To cancel the work, it throws. */
export type OnProgress = (done: number, total: number) => void;
