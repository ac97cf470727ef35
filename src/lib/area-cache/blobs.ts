import { mapInSlices } from '@/domain/slices';
import { areWellFormed, type PackedLines } from '@/domain/trails/lines';
import { DamagedError, parseStored, type Sql, type SqlValue } from '../sqlite/database';

const ROWS_PER_CALL = 2500;
// The offset stops SQLite from merging the two queries, which would parse a row again for each column.
const PARSED_ROWS = '(SELECT jsonb(value) AS value FROM json_each(?1) LIMIT -1 OFFSET 0)';

/** A row's plain columns, and then each of its blobs as the runs of numbers that it is made of. */
export type BlobRow = [facts: unknown[], ...blobs: ArrayLike<number>[][]];

/**
 * Inserts many rows as one text and one blob. Each bound value costs a phone a conversion in
 * JavaScript and another in native code, and SQLite takes these two apart off the thread.
 */
export async function insertBlobs<T>(
  sql: Sql,
  table: string,
  Numbers: Int32ArrayConstructor | Float64ArrayConstructor,
  items: T[],
  toRow: (item: T, index: number) => BlobRow,
): Promise<void> {
  const size = Numbers.BYTES_PER_ELEMENT;
  for (let start = 0; start < items.length; start += ROWS_PER_CALL) {
    const runs: ArrayLike<number>[] = [];
    let count = 0;
    let columns = '';
    const rows = await mapInSlices(items.slice(start, start + ROWS_PER_CALL), (item, index) => {
      const row = toRow(item, start + index);
      const facts = row[0];
      columns ||= columnsOf(facts.length, row.length - 1);
      for (let i = 1; i < row.length; i++) {
        const blob = row[i] as ArrayLike<number>[];
        const from = count;
        for (let run = 0; run < blob.length; run++) {
          runs.push(blob[run]!);
          count += blob[run]!.length;
        }
        facts.push(from * size + 1, (count - from) * size);
      }
      return facts;
    });
    const numbers = new Numbers(count);
    for (let i = 0, at = 0; i < runs.length; at += runs[i++]!.length) numbers.set(runs[i]!, at);
    // Without blobs the statement has no second parameter.
    const blob = count > 0 ? [new Uint8Array(numbers.buffer)] : [];
    await sql.run(`INSERT INTO ${table} SELECT ${columns} FROM ${PARSED_ROWS}`, [
      JSON.stringify(rows),
      ...blob,
    ]);
  }
}

const fact = (index: number): string => `json_extract(value, '$[${index}]')`;

const columnsOf = (facts: number, blobs: number): string =>
  Array.from({ length: facts + blobs }, (_, i) =>
    i < facts ? fact(i) : `substr(?2, ${fact(2 * i - facts)}, ${fact(2 * i - facts + 1)})`,
  ).join();

/**
 * The `facts`, which are numbers or JSON, and the `blob` of many rows, fetched as one row. That is one crossing from native
 * code, and the browser's SQLite hands out blobs as views of memory that its next row overwrites.
 */
export async function selectBlobs<Facts extends unknown[], Item>(
  sql: Sql,
  { facts, blob, from }: { facts: string[]; blob: string; from: string },
  params: SqlValue[],
  toItem: (facts: Facts, buffer: ArrayBuffer, offset: number, bytes: number) => Item,
): Promise<Item[]> {
  const [row] = await sql.all<{ facts: string | null; blobs: Uint8Array | null }>(
    `SELECT '[[' || group_concat(${[...facts, `length(${blob})`].join(` || ',' || `)}, '],[') || ']]' AS facts,
            CAST(group_concat(${blob}, '') AS BLOB) AS blobs
     FROM ${from}`,
    params,
  );
  // A copy, since numbers must start on a multiple of their size.
  const { buffer } = new Uint8Array(row!.blobs ?? []);
  let offset = 0;
  return (parseStored(row!.facts ?? '[]') as Facts[]).map((one) => {
    const bytes = one[one.length - 1] as number;
    if (bytes % 8 !== 0 || offset + bytes > buffer.byteLength)
      throw new DamagedError('A blob is cut short');
    offset += bytes;
    return toItem(one, buffer, offset - bytes, bytes);
  });
}

export function linesIn(buffer: ArrayBuffer, offset: number, bytes: number): PackedLines {
  const lines = new Int32Array(buffer, offset, bytes / Int32Array.BYTES_PER_ELEMENT);
  if (!areWellFormed(lines)) throw new DamagedError('Lines do not add up');
  return lines;
}
