import type { IncomingMessage, ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import type { Box } from '@/domain/geo/geo';
import type { StandIn } from './stand-in';

export function boxInRequest(body: string): Box | null {
  const query = new URLSearchParams(body).get('data') ?? '';
  const edges = /\[bbox:([^\]]*)\]/.exec(query)?.[1]?.split(',').map(Number) ?? [];
  const [south = NaN, west = NaN, north = NaN, east = NaN] = edges;
  const isValid =
    -90 <= south && south <= north && north <= 90 && Math.abs(west) <= 180 && Math.abs(east) <= 180;
  return isValid ? { south, west, north, east } : null;
}

/** The stand-in behind HTTP, as `POST /api/interpreter`. */
export async function interpret(
  standIn: StandIn,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const refuse = (status: number, error: string): void =>
    void response.writeHead(status, { 'Content-Type': 'text/html' }).end(`<p>Error: ${error}</p>`);
  const box = boxInRequest(await text(request));
  if (!box) return refuse(400, 'parse error: the query needs a valid [bbox:S,W,N,E]');
  try {
    const reply = await standIn.answer(box, new AbortController().signal);
    response.writeHead(200, { 'Content-Type': 'application/json' }).end(reply);
  } catch {
    refuse(standIn.failure === 'rateLimited' ? 429 : 504, `runtime error: ${standIn.failure}`);
  }
}
