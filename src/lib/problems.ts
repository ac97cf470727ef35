/** An error whose message is written for the hiker. */
export class Problem extends Error {}

export const messageOf = (error: unknown): string =>
  error instanceof Error ? error.message : String(error);

// In a browser, SQLite knows a write past the quota only as an I/O error.
export const isOutOfSpace = (error: unknown): boolean =>
  /disk is full|no space|enough space|out of space|ENOSPC|quota|disk I\/O error/i.test(
    messageOf(error),
  );

export const OUT_OF_SPACE = 'The phone is out of storage. Free some space and try again.';

export function explain(error: unknown): string {
  if (error instanceof Problem) return error.message;
  return isOutOfSpace(error) ? OUT_OF_SPACE : `Something went wrong: ${messageOf(error)}`;
}
