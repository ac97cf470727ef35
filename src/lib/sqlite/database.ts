import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { messageOf } from '../problems';

export type SqlValue = string | number | null | Uint8Array;

export interface Sql {
  all<Row>(source: string, params?: SqlValue[]): Promise<Row[]>;
  run(source: string, params?: SqlValue[]): Promise<void>;
}

export interface Database {
  read<T>(task: (sql: Sql) => Promise<T>): Promise<T>;
  /** Runs the task in one transaction. */
  write<T>(task: (sql: Sql) => Promise<T>): Promise<T>;
  /** Empties the tables and the file, where deleted rows stay until VACUUM. An unreadable file goes whole. */
  erase(tables: string[]): Promise<void>;
  bytes(): Promise<number>;
  close(): Promise<void>;
}

interface DatabaseOptions {
  name: string;
  /** Migration N takes the file from version N − 1 to N. Released ones are never edited. */
  migrations: string[];
  explainOpenFailure: (error: unknown) => Error;
  /** Given for data that can be fetched again: an unreadable file is then started afresh. */
  onRebuilt?: () => void;
}

export class NewerFormatError extends Error {}

export const isDamaged = (error: unknown): boolean =>
  /not a database|disk image is malformed|malformed database schema/i.test(messageOf(error));

function createQueue(): <T>(task: () => Promise<T>) => Promise<T> {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}

// The browser's SQLite fails when two files are opened at once.
const oneOpeningAtATime = createQueue();

async function inTransaction<T>(connection: SQLiteDatabase, task: () => Promise<T>): Promise<T> {
  await connection.execAsync('BEGIN');
  try {
    const result = await task();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and a second refusal would hide the cause.
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function openAndMigrate({ name, migrations }: DatabaseOptions): Promise<SQLiteDatabase> {
  const connection = await openDatabaseAsync(name);
  try {
    const [found] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version');
    const version = found!.user_version;
    if (version > migrations.length) throw new NewerFormatError(`${name} has format ${version}`);
    for (let next = version + 1; next <= migrations.length; next++) {
      await inTransaction(connection, () =>
        connection.execAsync(`${migrations[next - 1]}; PRAGMA user_version = ${next}`),
      );
    }
    await connection.execAsync('PRAGMA foreign_keys = ON');
    return connection;
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
}

const sqlOn = (connection: SQLiteDatabase): Sql => ({
  all: (source, params = []) => connection.getAllAsync(source, params),
  run: async (source, params = []) => void (await connection.runAsync(source, params)),
});

/** One connection behind a queue: a query that ran beside a transaction would become part of it. */
export function createDatabase(options: DatabaseOptions): Database {
  const queue = createQueue();
  let connection: SQLiteDatabase | null = null;

  async function close(): Promise<void> {
    const closing = connection;
    connection = null;
    await closing?.closeAsync();
  }

  function connected<T>(
    task: (open: SQLiteDatabase) => Promise<T>,
    mayStartAfresh = options.onRebuilt !== undefined,
  ): Promise<T> {
    const attempt = async (): Promise<T> =>
      task((connection ??= await oneOpeningAtATime(() => openAndMigrate(options))));
    return queue(async () => {
      try {
        return await attempt();
      } catch (error) {
        if (!mayStartAfresh || !(isDamaged(error) || error instanceof NewerFormatError)) {
          throw connection && !isDamaged(error) ? error : options.explainOpenFailure(error);
        }
        await close();
        await deleteDatabaseAsync(options.name);
        options.onRebuilt?.();
        return attempt();
      }
    });
  }

  return {
    read: (task) => connected((open) => task(sqlOn(open))),
    write: (task) => connected((open) => inTransaction(open, () => task(sqlOn(open)))),
    erase: (tables) =>
      connected(async (open) => {
        const deletes = tables.map((table) => `DELETE FROM ${table}`).join(';');
        await inTransaction(open, () => open.execAsync(deletes));
        await open.execAsync('VACUUM');
      }, true),
    bytes: () =>
      connected(async (open) => {
        const [size] = await open.getAllAsync<{ bytes: number }>(
          'SELECT page_count * page_size AS bytes FROM pragma_page_count, pragma_page_size',
        );
        return size!.bytes;
      }),
    close: () => queue(close),
  };
}
