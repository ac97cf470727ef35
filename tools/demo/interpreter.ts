import type { IncomingMessage, ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import type { SearchKind } from '@/domain/geo/coverage';
import type { Box } from '@/domain/geo/geo';
import { SearchFailure, type FailureReason } from '@/lib/overpass/failure';
import type { StandIn } from './stand-in';

const queryIn = (body: string): string => new URLSearchParams(body).get('data') ?? '';

export const kindOfRequest = (body: string): SearchKind =>
  queryIn(body).includes('rel["route"') ? 'close' : 'wide';

export function boxInRequest(body: string): Box | null {
  const edges = /\[bbox:([^\]]*)\]/.exec(queryIn(body))?.[1]?.split(',').map(Number) ?? [];
  const [south = NaN, west = NaN, north = NaN, east = NaN] = edges;
  const isValid =
    -90 <= south && south <= north && north <= 90 && Math.abs(west) <= 180 && Math.abs(east) <= 180;
  return isValid ? { south, west, north, east } : null;
}

// The real engine tells of these with HTTP 200.
const REMARKS: Partial<Record<FailureReason, string>> = {
  tooMuch: 'runtime error: Query run out of memory using about 128 MB of RAM.',
  timedOut: 'runtime error: Query timed out in "query" at line 3 after 21 seconds.',
};

/** The stand-in behind HTTP, as `POST /api/interpreter`. */
export async function interpret(
  standIn: StandIn,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const refuse = (status: number, error: string): void =>
    void response.writeHead(status, { 'Content-Type': 'text/html' }).end(`<p>Error: ${error}</p>`);
  const send = (reply: string): void =>
    void response.writeHead(200, { 'Content-Type': 'application/json' }).end(reply);
  const body = await text(request);
  const box = boxInRequest(body);
  if (!box) return refuse(400, 'parse error: the query needs a valid [bbox:S,W,N,E]');
  try {
    send(await standIn.answer(box, kindOfRequest(body), new AbortController().signal));
  } catch (error) {
    if (!(error instanceof SearchFailure)) throw error;
    const remark = REMARKS[error.reason];
    if (remark) send(JSON.stringify({ elements: [], remark }));
    else refuse(error.reason === 'rateLimited' ? 429 : 504, `runtime error: ${error.reason}`);
  }
}
