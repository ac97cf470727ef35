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
  /** Given for data that can be fetched again. Without it, a damaged file is left as it is. */
  recovery?: {
    /** A query for the rows whose values cannot be read. */
    damagedRows: string;
    /** Mends or drops such values. */
    repair: (sql: Sql) => Promise<void>;
    /** Called when a file that SQLite itself cannot read has been started afresh. */
    onErased: () => void;
  };
}

/** For a task to throw when what it read does not add up. */
export class DamagedError extends Error {}

/** SQLite does not look inside a value, so damage there first shows as JSON that does not parse. */
export function parseStored(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch (error) {
    throw new DamagedError(messageOf(error));
  }
}

const isValueDamaged = (error: unknown): boolean =>
  error instanceof DamagedError || /\bmalformed JSON\b/.test(messageOf(error));

const CORRUPT = 'database disk image is malformed';
const isFileDamaged = (error: unknown): boolean =>
  [CORRUPT, 'file is not a database', 'malformed database schema'].some((words) =>
    messageOf(error).includes(words),
  );

export const isDamaged = (error: unknown): boolean => isValueDamaged(error) || isFileDamaged(error);

const shrink = (open: SQLiteDatabase, task: (sql: Sql) => Promise<void>): Promise<void> =>
  evenOnFullDisk(open, async () => {
    await inTransaction(open, task);
    await open.execAsync('VACUUM');
  });

async function checkIntegrity({ name, recovery }: DatabaseOptions): Promise<void> {
  const second = await connect(name);
  try {
    const sql = sqlOn(second);
    const [found] = await sql.all<{ integrity_check: string }>('PRAGMA integrity_check(1)');
    if (found!.integrity_check !== 'ok') throw new Error(CORRUPT);
    const damaged = recovery ? await sql.all(recovery.damagedRows) : [];
    if (damaged.length > 0) throw new DamagedError('Rows cannot be read');
  } finally {
    await second.closeAsync();
  }
}

/** One connection behind a queue: a query that ran beside a transaction would become part of it. */
export function createDatabase(options: DatabaseOptions): Database {
  const { name, recovery } = options;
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

  async function recover(error: unknown): Promise<void> {
    if (recovery && (isFileDamaged(error) || error instanceof NewerFormatError)) {
      await erase();
      recovery.onErased();
    } else if (recovery && connection && isValueDamaged(error)) {
      await inTransaction(connection, recovery.repair).catch((failure: unknown) => {
        if (!isFileDamaged(failure)) throw failure;
        return recover(failure);
      });
    } else throw connection && !isDamaged(error) ? error : options.explainOpenFailure(error);
  }

  function connected<T>(task: (open: SQLiteDatabase) => Promise<T>): Promise<T> {
    const attempt = async (): Promise<T> =>
      task((connection ??= await openAndMigrate(name, options)));
    return queue(() => attempt().catch((error: unknown) => recover(error).then(attempt)));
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
        await checkIntegrity(options).catch((error: unknown) => queue(() => recover(error)));
      }),
    close: () => changeOrCheck(() => queue(close)),
  };
}
