// expo-sqlite's interface on better-sqlite3 and real files, for tests and the benchmark.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { messageOf } from '@/lib/problems';

export const sqliteTwin = {
  folder: '',
  /** Every call passes through this, so that it can be counted, timed or made to fail. */
  around: <T>(_source: string, call: () => T): T => call(),
  useNewFolder(): void {
    if (this.folder) rmSync(this.folder, { recursive: true, force: true });
    this.folder = mkdtempSync(join(tmpdir(), 'summit-journal-'));
  },
};

async function call<T>(source: string, run: () => T): Promise<T> {
  try {
    return sqliteTwin.around(source, run);
  } catch (error) {
    // better-sqlite3's own errors are no instances of Jest's Error.
    throw new Error(messageOf(error));
  }
}

// better-sqlite3 takes ?1, ?2 as names.
const bound = (source: string, params: unknown[]): unknown =>
  /\?\d/.test(source) ? Object.fromEntries(params.map((value, i) => [i + 1, value])) : params;

export async function openDatabaseAsync(name: string): Promise<object> {
  const database = new Sqlite(join(sqliteTwin.folder, name));
  // As on a phone.
  database.pragma('foreign_keys = OFF');
  return {
    execAsync: (source: string) => call(source, () => void database.exec(source)),
    runAsync: (source: string, params: unknown[] = []) =>
      call(source, () => database.prepare(source).run(bound(source, params))),
    getAllAsync: (source: string, params: unknown[] = []) =>
      call(source, () => database.prepare(source).all(bound(source, params))),
    closeAsync: async () => void database.close(),
  };
}

export const deleteDatabaseAsync = async (name: string): Promise<void> =>
  rmSync(join(sqliteTwin.folder, name));
