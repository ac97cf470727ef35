import type { PackedLines } from '@/domain/trails/lines';
import { DamagedError, type Sql, type SqlValue } from '../sqlite/database';

export const blobOfLines = (lines: number[]): Uint8Array =>
  new Uint8Array(new Int32Array(lines).buffer);

/**
 * The `facts` and the `blob` of many rows, fetched as one row. That is one crossing from native
 * code, and the browser's SQLite hands out blobs as views of memory that its next row overwrites.
 */
export async function selectBlobs<Facts extends unknown[], Item>(
  sql: Sql,
  { facts, blob, from }: { facts: string; blob: string; from: string },
  params: SqlValue[],
  toItem: (facts: Facts, buffer: ArrayBuffer, offset: number, bytes: number) => Item,
): Promise<Item[]> {
  const [row] = await sql.all<{ facts: string; blobs: Uint8Array | null }>(
    `SELECT json_group_array(json_array(${facts}, length(${blob}))) AS facts,
            CAST(group_concat(${blob}, '') AS BLOB) AS blobs
     FROM ${from}`,
    params,
  );
  // A copy, since numbers must start on a multiple of their size.
  const { buffer } = new Uint8Array(row!.blobs ?? []);
  let offset = 0;
  return (JSON.parse(row!.facts) as Facts[]).map((one) => {
    const bytes = one[one.length - 1] as number;
    if (bytes % 8 !== 0 || offset + bytes > buffer.byteLength) throw new DamagedError();
    offset += bytes;
    return toItem(one, buffer, offset - bytes, bytes);
  });
}

export const linesIn = (buffer: ArrayBuffer, offset: number, bytes: number): PackedLines =>
  new Int32Array(buffer, offset, bytes / Int32Array.BYTES_PER_ELEMENT);
