// expo-sqlite's interface on better-sqlite3 and real files, for tests and the benchmark.
import { existsSync, mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { messageOf } from '@/lib/problems';
import { disk } from './disk';

export let defaultDatabaseDirectory = '';

export const sqliteTwin = {
  get folder(): string {
    return disk.folder;
  },
  set folder(folder: string) {
    defaultDatabaseDirectory = disk.folder = folder;
  },
  /** Whether a commit waits for the disk, as on a phone. Only a power cut could tell. */
  waitsForDisk: true,
  /** Every call passes through this, so that it can be counted, timed or made to fail. */
  around: <T>(_source: string, call: () => T): T => call(),
  useNewFolder(): void {
    if (disk.folder) rmSync(disk.folder, { recursive: true, force: true });
    defaultDatabaseDirectory = disk.folder = mkdtempSync(join(tmpdir(), 'summit-journal-'));
    disk.leaveFree(Infinity);
    disk.killAfter(Infinity);
  },
};

/** The file, its rollback journal and VACUUM's working copy all have to fit. */
function withinFreeSpace<T>(database: Sqlite.Database, source: string, run: () => T): T {
  const free = disk.free();
  if (free === Infinity) return run();
  const setting = (name: string): unknown => database.pragma(name, { simple: true });
  const size = statSync(database.name).size;
  const overflows = (): boolean =>
    source === 'VACUUM'
      ? free < size && (setting('temp_store') !== 2 || setting('journal_mode') !== 'memory')
      : source === 'COMMIT' && Number(setting('page_count')) * 4096 - size > free;
  const result = overflows() ? null : { value: run() };
  if (result && disk.free() >= 0) return result.value;
  if (database.inTransaction) database.exec('ROLLBACK');
  throw new Error('database or disk is full');
}

// better-sqlite3 takes ?1, ?2 as names.
const bound = (source: string, params: unknown[]): unknown =>
  /\?\d/.test(source) ? Object.fromEntries(params.map((value, i) => [i + 1, value])) : params;

export async function openDatabaseAsync(name: string): Promise<object> {
  const database = new Sqlite(join(disk.folder, name), { timeout: 0 });
  // As on a phone.
  database.pragma('foreign_keys = OFF');
  database.pragma('cache_size = -2000');
  if (!sqliteTwin.waitsForDisk) database.pragma('synchronous = OFF');

  async function call<T>(source: string, run: () => T): Promise<T> {
    try {
      if (source === 'COMMIT' || source === 'VACUUM') disk.change();
      return sqliteTwin.around(source, () => withinFreeSpace(database, source, run));
    } catch (error) {
      // better-sqlite3's own errors are no instances of Jest's Error.
      throw new Error(messageOf(error));
    }
  }

  function execute(source: string, params: unknown[]): unknown {
    const statement = database.prepare(source);
    return statement[statement.reader ? 'all' : 'run'](bound(source, params));
  }

  return {
    execAsync: (source: string) => call(source, () => void database.exec(source)),
    async prepareAsync(source: string) {
      let hasFailed = true;
      return {
        async executeAsync(params: unknown[]) {
          const rows = await call(source, () => execute(source, params));
          hasFailed = false;
          return { getAllAsync: async () => rows };
        },
        async finalizeAsync() {
          if (hasFailed) throw new Error('Error finalizing statement');
        },
      };
    },
    closeAsync: async () => void database.close(),
  };
}

export async function deleteDatabaseAsync(name: string): Promise<void> {
  disk.change();
  const path = join(disk.folder, name);
  if (!existsSync(path)) throw new Error(`Database '${path}' not found`);
  rmSync(path);
}
