import { openDatabaseAsync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';
import { isOutOfSpace } from '../problems';

export type SqlValue = string | number | null | Uint8Array;

export interface Sql {
  all<Row>(source: string, params?: SqlValue[]): Promise<Row[]>;
  run(source: string, params?: SqlValue[]): Promise<void>;
  /** Several statements, without parameters. */
  exec(script: string): Promise<void>;
}

/** A script or code. Either runs in one transaction, with foreign keys off. */
export type Migration = string | ((sql: Sql) => Promise<void>);

export interface Schema {
  /** Migration N takes the file from version N − 1 to N. Released ones are never edited. */
  migrations: Migration[];
  /** Runs in the last migration's transaction, on today's tables. */
  afterMigrating?: (sql: Sql) => Promise<void>;
}

export class NewerFormatError extends Error {}

export function createQueue(): <T>(task: () => Promise<T>) => Promise<T> {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}

export function sqlOn(connection: SQLiteDatabase): Sql {
  // Finalising a failed statement fails too. In the library's own shortcuts that second error
  // replaces the first, and in a browser it names no cause.
  async function prepared<T>(source: string, run: (it: SQLiteStatement) => Promise<T>): Promise<T> {
    const statement = await connection.prepareAsync(source);
    return run(statement).finally(() => statement.finalizeAsync().catch(() => undefined));
  }
  return {
    all: <Row>(source: string, params: SqlValue[] = []) =>
      prepared(source, async (it) => (await it.executeAsync<Row>(params)).getAllAsync()),
    run: (source, params = []) =>
      prepared(source, async (it) => void (await it.executeAsync(params))),
    exec: (script) => connection.execAsync(script),
  };
}

export async function inTransaction<T>(
  connection: SQLiteDatabase,
  task: (sql: Sql) => Promise<T>,
): Promise<T> {
  await connection.execAsync('BEGIN');
  try {
    const result = await task(sqlOn(connection));
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and a second refusal would hide the cause.
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** SQLite's working copies need room. In memory they are not safe from a crash, so that comes second. */
export async function evenOnFullDisk(
  connection: SQLiteDatabase,
  work: () => Promise<void>,
): Promise<void> {
  try {
    await work();
  } catch (error) {
    if (!isOutOfSpace(error)) throw error;
    await connection.execAsync('PRAGMA journal_mode = MEMORY; PRAGMA temp_store = MEMORY');
    await work().finally(() =>
      connection.execAsync('PRAGMA journal_mode = DELETE; PRAGMA temp_store = DEFAULT'),
    );
  }
}

async function migrate(
  connection: SQLiteDatabase,
  { migrations, afterMigrating }: Schema,
  from: number,
): Promise<void> {
  for (const [version, migration] of [...migrations.entries()].slice(from)) {
    const step = (): Promise<void> =>
      inTransaction(connection, async (sql) => {
        await (typeof migration === 'string' ? sql.exec(migration) : migration(sql));
        if (version === migrations.length - 1) await afterMigrating?.(sql);
        await sql.exec(`PRAGMA user_version = ${version + 1}`);
      });
    // A new file has nothing to lose, and must fit in the room that erasing the old one gave.
    await (from === 0 ? evenOnFullDisk(connection, step) : step());
  }
}

// The browser's SQLite fails when two files are opened at once.
const oneOpeningAtATime = createQueue();

export const connect = (name: string): Promise<SQLiteDatabase> =>
  oneOpeningAtATime(() => openDatabaseAsync(name, { useNewConnection: true }));

export async function openAndMigrate(name: string, schema: Schema): Promise<SQLiteDatabase> {
  const connection = await connect(name);
  try {
    const [found] = await sqlOn(connection).all<{ user_version: number }>('PRAGMA user_version');
    const version = found!.user_version;
    if (version > schema.migrations.length)
      throw new NewerFormatError(`${name} has format ${version}`);
    await migrate(connection, schema, version);
    await connection.execAsync('PRAGMA foreign_keys = ON');
    return connection;
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
}
