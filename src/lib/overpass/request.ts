import type { Box } from '@/domain/geo/geo';
import { SearchFailure, type FailureReason } from './failure';
import { IDENTITY } from './identity';

const TIMEOUT_MS = 20_000;
const MAX_REPLY_BYTES = 40_000_000;

/** Answers a box with the text of an Overpass reply. */
export type OverpassSource = (box: Box, signal: AbortSignal) => Promise<string>;

const queryFor = ({ south, west, north, east }: Box): string =>
  `[out:json][timeout:${TIMEOUT_MS / 1000}][bbox:${south},${west},${north},${east}];` +
  '(node["natural"="peak"];node["natural"="volcano"];);out qt;' +
  'way["highway"="path"]["name"];out tags geom qt;';

function reasonForStatus(status: number): FailureReason {
  if (status === 429 || status === 406) return 'rateLimited';
  return status >= 500 ? 'busy' : 'refused';
}

// Not `response.text()`: it cannot stop at a size, and on Android it never settles on a cut body.
async function readBody(response: Response): Promise<string> {
  if (Number(response.headers.get('content-length')) > MAX_REPLY_BYTES) {
    throw new SearchFailure('tooMuch');
  }
  const reader = response.body?.getReader();
  const decoder = new TextDecoder();
  const parts: string[] = [];
  let bytes = 0;
  for (let chunk = await reader?.read(); chunk?.value; chunk = await reader?.read()) {
    bytes += chunk.value.byteLength;
    if (bytes > MAX_REPLY_BYTES) throw new SearchFailure('tooMuch');
    parts.push(decoder.decode(chunk.value, { stream: true }));
  }
  return parts.join('');
}

/** One POST for each call, with no retry. The time limit covers the body. */
export const overpassAt =
  (url: string, timeoutMs = TIMEOUT_MS): OverpassSource =>
  async (box, signal) => {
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
        body: `data=${encodeURIComponent(queryFor(box))}`,
        credentials: 'omit',
        signal: request.signal,
      });
      if (!response.ok) throw new SearchFailure(reasonForStatus(response.status));
      return await readBody(response);
    } catch (error) {
      if (error instanceof SearchFailure || signal.aborted) throw error;
      // Expo's fetch names an abort "FetchError", so the signal is the only sure sign.
      if (request.signal.aborted) throw new SearchFailure('slow');
      throw new SearchFailure(response ? 'cutShort' : 'unreachable');
    } finally {
      clearTimeout(timer);
      signal.removeEventListener('abort', stop);
      // Drops the rest of a refused reply.
      stop();
    }
  };
