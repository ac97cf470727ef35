import { cachedIn, search, VALLEY } from '@test/cache';
import { startOverpass } from '@test/http';
import { node, valley } from '@test/osm';
import { describeWithShared, sharedJson, sharedText } from '@test/shared-data';
import { createStandIn } from '@tools/demo/stand-in';
import { fetchArea } from '../area-cache/fetch-area';
import { readSearchedAreas } from '../area-cache/searched-areas';
import { overpassAt } from './request';

let overpass;
beforeEach(async () => (overpass = await startOverpass(valley())));
afterEach(() => overpass.close());

const ask = (signal = new AbortController().signal, timeoutMs = undefined, kind = 'wide') =>
  fetchArea(overpassAt(overpass.url, { timeoutMs }), VALLEY, kind, signal);
const askClose = () => ask(undefined, undefined, 'close');
const answer = (status, body) => (response) => response.writeHead(status).end(body);

async function expectNothingLost(respond, reason, timeoutMs = undefined) {
  await search(valley(), { ...VALLEY, top: VALLEY.top - 1 });
  const before = [await cachedIn(), await readSearchedAreas()];
  overpass.respond = respond;
  await expect(ask(undefined, timeoutMs)).rejects.toMatchObject({ reason });
  expect([await cachedIn(), await readSearchedAreas()]).toEqual(before);
  expect(overpass.requests).toHaveLength(1);
}

test('one POST holds the box and nothing else', async () => {
  await ask();
  const [{ method, body, headers }, ...others] = overpass.requests;
  expect([method, others]).toEqual(['POST', []]);
  expect([...new URLSearchParams(body)]).toEqual([
    [
      'data',
      '[out:json][timeout:20][maxsize:134217728][bbox:46.4,7.9,46.6,8.1];\n(node["natural"="peak"];node["natural"="volcano"];);out qt;\nway["highway"="path"]["name"];out tags geom qt;',
    ],
  ]);
  expect(headers['user-agent']).toMatch(/^HikingSummitJournal\/[\d.]+$/);
  expect((await cachedIn()).peaks).toHaveLength(4);
});

test('the publisher’s contact goes into the User-Agent, in characters that a header can hold', () => {
  process.env.EXPO_PUBLIC_OVERPASS_CONTACT = ' (jörg@example.org)\n';
  jest.isolateModules(() => {
    expect(require('./identity').IDENTITY['User-Agent']).toMatch(/\d \(j%C3%B6rg@example\.org\)$/);
  });
  delete process.env.EXPO_PUBLIC_OVERPASS_CONTACT;
});

test.each([
  ['tooMuch', true],
  ['timedOut', true],
  ['busy', false],
  ['rateLimited', false],
])(
  'after a close search fails as %s, that a wide one may work is %s',
  async (reason, isTooHeavy) => {
    overpass.standIn.closeFailure = reason;
    const failure = await askClose().catch((error) => error);
    expect([failure.reason, failure.isTooHeavy]).toEqual([reason, isTooHeavy]);
    await ask();
    expect(overpass.requests.map(({ kind }) => kind)).toEqual(['close', 'wide']);
  },
);

const remarked = (remark, elements) =>
  JSON.stringify({ elements, remark: `runtime error: ${remark}` });

test.each([
  ['a timeout remark', answer(200, remarked('Query timed out', [])), 'timedOut'],
  [
    'a timeout remark with elements',
    answer(200, remarked('Query timed out', [node(9, 46.5, 8)])),
    'timedOut',
  ],
  ['an out-of-memory remark', answer(200, remarked('Query ran out of memory', [])), 'tooMuch'],
  ['a hotel’s login page', answer(200, '<html>Welcome</html>'), 'notOverpass'],
  ['other JSON', answer(200, '{"ok":true}'), 'notOverpass'],
  ['JSON null', answer(200, 'null'), 'notOverpass'],
  [
    'elements that are not OpenStreetMap’s',
    answer(200, '{"elements":[{"type":"button"}]}'),
    'notOverpass',
  ],
  [
    'elements of which none can be read',
    answer(200, JSON.stringify({ elements: valley().map((it) => ({ ...it, id: `${it.id}` })) })),
    'notOverpass',
  ],
  ['no body', answer(204, ''), 'cutShort'],
  ['400', answer(400, ''), 'refused'],
  ['406', answer(406, ''), 'rateLimited'],
  ['429', answer(429, ''), 'rateLimited'],
  ['504', answer(504, ''), 'busy'],
  ['JSON that stops half way', answer(200, '{"elements":[{"type":'), 'cutShort'],
  [
    'a dropped connection',
    (response) => response.write('{"elements":[', () => response.destroy()),
    'cutShort',
  ],
  ['a connection dropped before the headers', (response) => response.destroy(), 'unreachable'],
  [
    'over 40 MB announced',
    (response) => response.writeHead(200, { 'Content-Length': 40_000_001 }).write('{'),
    'tooMuch',
  ],
  ['over 40 MB unannounced', (response) => response.write(' '.repeat(40_000_001)), 'tooMuch'],
])('%s loses nothing and marks nothing', (_, respond, reason) =>
  expectNothingLost(respond, reason),
);

test('a server that never answers times out', () => expectNothingLost(() => {}, 'slow', 500));

test('the time limit covers a body that trickles', () =>
  expectNothingLost(
    (response) => {
      const drip = setInterval(() => response.write(' '), 20);
      response.on('close', () => clearInterval(drip));
    },
    'slow',
    500,
  ));

test('a read that never settles, as on iOS after a dropped connection, ends at the time limit', async () => {
  const deaf = new Response(new ReadableStream());
  const fetching = jest.spyOn(globalThis, 'fetch').mockResolvedValue(deaf);
  await expect(ask(undefined, 50)).rejects.toMatchObject({ reason: 'slow' });
  fetching.mockRestore();
});

test('a letter split between two chunks stays whole', async () => {
  const bytes = Buffer.from(JSON.stringify({ elements: [node(1, 46.5, 8, { name: '富士山' })] }));
  const middle = bytes.indexOf('富') + 1;
  overpass.respond = (response) =>
    response.write(bytes.subarray(0, middle), () =>
      setTimeout(() => response.end(bytes.subarray(middle)), 20),
    );
  await ask();
  expect((await cachedIn()).peaks[0].name).toBe('富士山');
});

test('cancelling closes the connection and stores nothing', async () => {
  const cancel = new AbortController();
  const closed = new Promise((resolve) => {
    overpass.respond = (response) => {
      response.on('close', resolve);
      cancel.abort();
    };
  });
  await expect(ask(cancel.signal)).rejects.not.toHaveProperty('reason');
  await closed;
  expect(await readSearchedAreas()).toEqual([]);
});

describeWithShared('the real engine', () => {
  test('ran the very query that a close search sends', async () => {
    await askClose();
    const ran = sharedText('andorra-full/paths.overpassql').trim();
    expect([...new URLSearchParams(overpass.requests[0].body)]).toEqual([
      ['data', ran.replaceAll('BOX', '46.4,7.9,46.6,8.1')],
    ]);
  });

  test.each([
    ['wide', 'overpass'],
    ['close', 'paths'],
  ])('answers a %s search as the stand-in does', async (kind, file) => {
    const standIn = createStandIn(sharedJson('andorra-full/paths.json').elements);
    const reply = await standIn.answer(sharedJson('andorra-full/expected.json').box, kind);
    const idsIn = ({ elements }) => elements.map(({ type, id }) => type + id).sort();
    expect(idsIn(JSON.parse(reply))).toEqual(idsIn(sharedJson(`andorra-full/${file}.json`)));
  });

  test.each([
    ['duplicate-query.html', 200, 'busy'],
    ['out-of-memory-partial.json', 200, 'tooMuch'],
    ['timeout-empty.json', 200, 'timedOut'],
    ['timeout-partial.json', 200, 'timedOut'],
    ['rate-limited-429.html', 429, 'rateLimited'],
    ['syntax-error-400.html', 400, 'refused'],
    ['too-busy-504.html', 504, 'busy'],
  ])('fails with %s', (file, status, reason) =>
    expectNothingLost(answer(status, sharedText(`failures/${file}`)), reason),
  );
});
