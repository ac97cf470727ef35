// The pretend phone's storage, which the SQLite twin and the file stand-ins share.
import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

export const bytesIn = (folder: string): number =>
  readdirSync(folder, { withFileTypes: true }).reduce((sum, entry) => {
    const path = join(folder, entry.name);
    return sum + (entry.isDirectory() ? bytesIn(path) : statSync(path).size);
  }, 0);

let capacity = Infinity;
let changesLeft = Infinity;

export const disk = {
  folder: '',
  free: (): number => (capacity === Infinity ? capacity : capacity - bytesIn(disk.folder)),
  /** What is deleted afterwards becomes free again. */
  leaveFree(bytes: number): void {
    capacity = bytes === Infinity ? bytes : bytesIn(disk.folder) + bytes;
  },
  /** After so many more changes none gets through, tidying up included, as when the app is killed. */
  killAfter(changes: number): void {
    changesLeft = changes;
  },
  wasKilled: (): boolean => changesLeft < 0,
  /** Called before each change to what is stored. */
  change(addedBytes = 0): void {
    if (--changesLeft < 0) throw new Error('The app was killed');
    if (addedBytes > 0 && addedBytes > disk.free()) throw new Error('No space left on device');
  },
};
