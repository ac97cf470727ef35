import { once } from 'node:events';
import { createServer } from 'node:http';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { boxInRequest, interpret, kindOfRequest } from '@tools/demo/interpreter';
import { createStandIn } from '@tools/demo/stand-in';

/** A real HTTP server around the stand-in. Set `respond` to answer in any other way. */
export async function startOverpass(elements = [], closeElements = undefined) {
  const overpass = {
    standIn: createStandIn(elements, closeElements),
    requests: [],
    respond: null,
    clockAheadMs: 0,
  };
  const server = createServer(async (request, response) => {
    const body = await text(request);
    overpass.requests.push({
      method: request.method,
      headers: request.headers,
      body,
      box: boxInRequest(body),
      kind: kindOfRequest(body),
    });
    // Node's own Date header would not follow a test's pretend time.
    response.setHeader('Date', new Date(Date.now() + overpass.clockAheadMs).toUTCString());
    if (overpass.respond) overpass.respond(response);
    else await interpret(overpass.standIn, Readable.from([body]), response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  overpass.url = `http://127.0.0.1:${server.address().port}/api/interpreter`;
  overpass.close = () => server.close().closeAllConnections();
  return overpass;
}
