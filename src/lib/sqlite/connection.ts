import { openDatabaseAsync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';

export type SqlValue = string | number | null | Uint8Array;

export interface Sql {
  all<Row>(source: string, params?: SqlValue[]): Promise<Row[]>;
  run(source: string, params?: SqlValue[]): Promise<void>;
  /** Several statements, without parameters. */
  exec(script: string): Promise<void>;
}

/** A script or code. Either runs in one transaction, with foreign keys off. */
export type Migration = string | ((sql: Sql) => Promise<void>);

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

// The browser's SQLite fails when two files are opened at once.
const oneOpeningAtATime = createQueue();

export const connect = (name: string): Promise<SQLiteDatabase> =>
  oneOpeningAtATime(() => openDatabaseAsync(name, { useNewConnection: true }));

export async function openAndMigrate(
  name: string,
  migrations: Migration[],
): Promise<SQLiteDatabase> {
  const connection = await connect(name);
  try {
    const [found] = await sqlOn(connection).all<{ user_version: number }>('PRAGMA user_version');
    let version = found!.user_version;
    if (version > migrations.length) throw new NewerFormatError(`${name} has format ${version}`);
    for (const migration of migrations.slice(version)) {
      await inTransaction(connection, async (sql) => {
        await (typeof migration === 'string' ? sql.exec(migration) : migration(sql));
        await sql.exec(`PRAGMA user_version = ${++version}`);
      });
    }
    await connection.execAsync('PRAGMA foreign_keys = ON');
    return connection;
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
}
