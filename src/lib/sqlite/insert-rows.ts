import type { Sql, SqlValue } from './database';

// Each call crosses to native code and back, so rows go in batches.
const ROWS_PER_CALL = 500;

/** `statement` has `VALUES ?` where the rows belong. */
export async function insertRows<T>(
  sql: Sql,
  statement: string,
  items: T[],
  toRow: (item: T, index: number) => SqlValue[],
): Promise<void> {
  for (let start = 0; start < items.length; start += ROWS_PER_CALL) {
    const rows = items.slice(start, start + ROWS_PER_CALL).map((item, i) => toRow(item, start + i));
    const marks = `(${rows[0]!.map(() => '?').join()})`;
    const values = `VALUES ${new Array<string>(rows.length).fill(marks).join()}`;
    await sql.run(statement.replace('VALUES ?', values), ([] as SqlValue[]).concat(...rows));
  }
}
