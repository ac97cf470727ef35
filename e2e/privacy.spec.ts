import { cpSync, existsSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sirv from 'sirv';
import { queryFor } from '../src/lib/overpass/queries';
import { WEB_BUILD } from '../tools/demo/build';
import { expect, test } from './app';
import { tour } from './tour';

const MARKER = 'Xylophon';
const withoutBox = (query) => query.replaceAll(/(-?[\d.]+,){3}-?[\d.]+/g, '');
const CLOSE_QUERY = withoutBox(queryFor({ south: 0, west: 0, north: 1, east: 1 }, 'close'));

test('a full tour asks only for the app’s files, map tiles and one box', async ({
  page,
  context,
  app,
  demo,
}) => {
  const requests = [];
  context.on('request', (request) => requests.push(request));
  page.on('websocket', (socket) => requests.push(socket));
  await tour(page, app, MARKER, async () => {});

  const kindOf = (request) => {
    const { origin, pathname, search, protocol } = new URL(request.url());
    if (protocol === 'blob:') return 'file';
    if (origin !== demo.url || search !== '') return request.url();
    if (request.method() === 'POST') {
      const { data, ...rest } = request.postDataJSON();
      return pathname === '/api/interpreter' &&
        withoutBox(data) === CLOSE_QUERY &&
        Object.keys(rest).length === 0
        ? 'box'
        : request.postData();
    }
    if (/^\/terrain\/\d+\/\d+\/\d+\.(png|pbf)$/.test(pathname)) return 'tile';
    return existsSync(join(WEB_BUILD, decodeURIComponent(pathname))) ? 'file' : request.url();
  };
  expect(new Set(requests.map(kindOf))).toEqual(new Set(['file', 'tile', 'box']));
  const sent = requests.map((request) =>
    JSON.stringify([request.url(), request.headers(), request.postData()]),
  );
  expect(sent.filter((text) => text.toLowerCase().includes(MARKER.toLowerCase()))).toEqual([]);
});

test('the web build works copied elsewhere, with no demo and no health store', async ({
  page,
  app,
}) => {
  const folder = mkdtempSync(join(tmpdir(), 'summit-web-'));
  cpSync(WEB_BUILD, folder, { recursive: true });
  const server = createServer(sirv(folder, { single: true })).listen(0, '127.0.0.1');
  await new Promise((listening) => server.once('listening', listening));
  try {
    await page.setViewportSize({ width: 1200, height: 800 });
    await page.goto(`http://localhost:${server.address().port}/`);
    await expect(app.text('Nothing saved here yet')).toBeVisible();
    expect(await page.getByTestId('discover').boundingBox()).toMatchObject({ x: 385, width: 430 });
    await app.addSummit('Testhorn');
    await page.reload();
    await expect(app.named('heading', 'Testhorn')).toBeVisible();
    await app.press('Back');
    await app.tab('Settings');
    await app.named('switch', 'Health connection').click();
    await expect(page.getByRole('dialog')).toContainText('no health store');
  } finally {
    server.close().closeAllConnections();
    rmSync(folder, { recursive: true });
  }
});
