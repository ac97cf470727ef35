import type { SearchKind } from '@/domain/geo/coverage';
import type { Box } from '@/domain/geo/geo';
import { isOutOfSpace } from '../problems';
import { SearchFailure, type FailureReason } from './failure';
import { IDENTITY } from './identity';
import { queryFor, TIME_LIMIT_S } from './queries';
import { textOf } from './text-of';
import { untilAborted } from './until-aborted';

const MAX_REPLY_BYTES = 40_000_000;

/** Answers a box with the text of an Overpass reply. */
export type OverpassSource = (box: Box, kind: SearchKind, signal: AbortSignal) => Promise<string>;

function reasonForStatus(status: number): FailureReason {
  if (status === 429 || status === 406) return 'rateLimited';
  return status >= 500 ? 'busy' : 'refused';
}

// Not `response.text()`, which cannot stop at a size: a city's reply would fill the memory.
async function readBody(response: Response, signal: AbortSignal): Promise<string> {
  if (Number(response.headers.get('content-length')) > MAX_REPLY_BYTES) {
    throw new SearchFailure('tooMuch');
  }
  const reader = response.body?.getReader();
  let bytes = 0;
  return textOf(async () => {
    // On iOS a read never settles if the connection dropped before it.
    const chunk = reader && (await untilAborted(reader.read(), signal)).value;
    bytes += chunk?.byteLength ?? 0;
    if (bytes > MAX_REPLY_BYTES) throw new SearchFailure('tooMuch');
    return chunk;
  });
}

interface Options {
  timeoutMs?: number;
  /** Told the date that a reply carries. */
  onServerTime?: (time: number) => void;
}

/** One POST for each call, with no retry. The time limit covers the body. */
export const overpassAt =
  (url: string, { timeoutMs = TIME_LIMIT_S * 1000, onServerTime }: Options = {}): OverpassSource =>
  async (box, kind, signal) => {
    const request = new AbortController();
    const stop = (): void => request.abort();
    const timer = setTimeout(stop, timeoutMs);
    signal.addEventListener('abort', stop);
    if (signal.aborted) stop();
    let response: Response | undefined;
    try {
      response = await fetch(url, {
        method: 'POST',
        headers: { 'Content-Type': 'application/x-www-form-urlencoded', ...IDENTITY },
        body: `data=${encodeURIComponent(queryFor(box, kind))}`,
        credentials: 'omit',
        signal: request.signal,
      });
      const serverTime = Date.parse(response.headers.get('date') ?? '');
      if (serverTime > 0) onServerTime?.(serverTime);
      if (!response.ok) throw new SearchFailure(reasonForStatus(response.status));
      return await readBody(response, request.signal);
    } catch (error) {
      if (error instanceof SearchFailure || signal.aborted) throw error;
      // Expo's fetch names an abort "FetchError", so the signal is the only sure sign.
      if (request.signal.aborted) throw new SearchFailure('slow');
      if (isOutOfSpace(error)) throw new SearchFailure('outOfSpace');
      throw new SearchFailure(response ? 'cutShort' : 'unreachable');
    } finally {
      clearTimeout(timer);
      signal.removeEventListener('abort', stop);
      // Drops the rest of a refused reply.
      stop();
    }
  };
