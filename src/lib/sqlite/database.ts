import { deleteDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { messageOf } from '../problems';
import {
  connect,
  createQueue,
  evenOnFullDisk,
  inTransaction,
  NewerFormatError,
  openAndMigrate,
  sqlOn,
  type Schema,
  type Sql,
} from './connection';

export type { Migration, Sql, SqlValue } from './connection';

export interface Database {
  read<T>(task: (sql: Sql) => Promise<T>): Promise<T>;
  /** Runs the task in one transaction. */
  write<T>(task: (sql: Sql) => Promise<T>): Promise<T>;
  /** Runs a task that deletes rows, and gives their space back. It works on a full disk. */
  shrink(task: (sql: Sql) => Promise<void>): Promise<void>;
  /** Deletes the file, which needs no free space and leaves nothing readable. */
  erase(): Promise<void>;
  /** Reads the whole file, for damage that drops rows without an error. Reads go on meanwhile. */
  check(): Promise<void>;
  bytes(): Promise<number>;
  close(): Promise<void>;
}

interface DatabaseOptions extends Schema {
  name: string;
  explainOpenFailure: (error: unknown) => Error;
  /** Given for data that can be fetched again: an unreadable file is then started afresh. */
  onRebuilt?: () => void;
}

/** For a task to throw when what it read does not add up. */
export class DamagedError extends Error {}

/** SQLite does not look inside a value, so damage there first shows as JSON that does not parse. */
export const isDamaged = (error: unknown): boolean =>
  error instanceof DamagedError ||
  error instanceof SyntaxError ||
  /not a database|malformed/i.test(messageOf(error));

const shrink = (open: SQLiteDatabase, task: (sql: Sql) => Promise<void>): Promise<void> =>
  evenOnFullDisk(open, async () => {
    await inTransaction(open, task);
    await open.execAsync('VACUUM');
  });

async function checkIntegrity(name: string): Promise<void> {
  const second = await connect(name);
  const [found] = await sqlOn(second)
    .all<{ integrity_check: string }>('PRAGMA integrity_check(1)')
    .finally(() => second.closeAsync());
  if (found!.integrity_check !== 'ok') throw new DamagedError(found!.integrity_check);
}

/** One connection behind a queue: a query that ran beside a transaction would become part of it. */
export function createDatabase(options: DatabaseOptions): Database {
  const { name, onRebuilt } = options;
  const queue = createQueue();
  // A check holds a read lock, which would make a change fail, so they take turns outside the queue.
  const changeOrCheck = createQueue();
  let connection: SQLiteDatabase | null = null;

  async function close(): Promise<void> {
    const closing = connection;
    connection = null;
    await closing?.closeAsync();
  }

  async function erase(): Promise<void> {
    await close();
    await deleteDatabaseAsync(name).catch((error: unknown) => {
      if (!/not found/i.test(messageOf(error))) throw error;
    });
  }

  async function rebuildOrExplain(error: unknown): Promise<void> {
    if (!onRebuilt || !(isDamaged(error) || error instanceof NewerFormatError)) {
      throw connection && !isDamaged(error) ? error : options.explainOpenFailure(error);
    }
    await erase();
    onRebuilt();
  }

  function connected<T>(task: (open: SQLiteDatabase) => Promise<T>): Promise<T> {
    const attempt = async (): Promise<T> =>
      task((connection ??= await openAndMigrate(name, options)));
    return queue(() => attempt().catch((error: unknown) => rebuildOrExplain(error).then(attempt)));
  }

  const read: Database['read'] = (task) => connected((open) => task(sqlOn(open)));

  async function bytes(): Promise<number> {
    const [size] = await read((sql) =>
      sql.all<{ bytes: number }>(
        'SELECT page_count * page_size AS bytes FROM pragma_page_count, pragma_page_size',
      ),
    );
    return size!.bytes;
  }

  return {
    read,
    bytes,
    write: (task) => changeOrCheck(() => connected((open) => inTransaction(open, task))),
    shrink: (task) => changeOrCheck(() => connected((open) => shrink(open, task))),
    erase: () => changeOrCheck(() => queue(erase)),
    check: () =>
      changeOrCheck(async () => {
        await connected(async () => undefined);
        await checkIntegrity(name).catch((error: unknown) => queue(() => rebuildOrExplain(error)));
      }),
    close: () => changeOrCheck(() => queue(close)),
  };
}
