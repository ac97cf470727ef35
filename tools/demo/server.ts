import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import sirv from 'sirv';
import { TOP_ZOOM } from '@/domain/offline/mapbox-sources';
import type { DemoSetup } from '@/lib/demo/types';
import { baseTiles } from './base-tiles';
import { WEB_BUILD } from './build';
import { interpret } from './interpreter';
import type { Region } from './region';
import { createStandIn, type StandIn } from './stand-in';

export interface Demo {
  url: string;
  standIn: StandIn;
  close: () => void;
}

const INTERPRETER = '/api/interpreter';
const TILE_PATH = /^\/terrain\/(1?\d)\/(\d{1,6})\/(\d{1,6})\.(png|pbf)$/;

function pageFor({ label, opening, terrain }: Region): string {
  const setup: DemoSetup = {
    label,
    opening,
    overpassUrl: INTERPRETER,
    tiles: {
      terrain: {
        tiles: '/terrain/{z}/{x}/{y}.png',
        maxzoom: terrain.maxzoom,
        encoding: 'terrarium',
      },
      base: { tiles: '/terrain/{z}/{x}/{y}.pbf', maxzoom: TOP_ZOOM },
      credit: terrain.credit,
    },
  };
  const json = JSON.stringify(setup).replaceAll('<', '\\u003c');
  return readFileSync(join(WEB_BUILD, 'index.html'), 'utf8').replace(
    '</head>',
    () => `<script id="demo-setup" type="application/json">${json}</script></head>`,
  );
}

/** Serves the web build, map tiles and a stand-in Overpass, to this machine only. */
export async function startDemo(region: Region, port = 0): Promise<Demo> {
  const standIn = createStandIn(region.elements, region.closeElements);
  const base = baseTiles(region.base, region.tile, region.terrain.maxzoom);
  const files = sirv(WEB_BUILD, { extensions: [], dev: true });
  const server = createServer((request, response) => {
    if (request.method === 'POST' && request.url === INTERPRETER) {
      return void interpret(standIn, request, response).catch(() => response.destroy());
    }
    const [, z, x, y, format] = TILE_PATH.exec(request.url ?? '') ?? [];
    if (format) {
      const [tiles, type] =
        format === 'png' ? [region.tile, 'image/png'] : [base, 'application/x-protobuf'];
      const tile = tiles(Number(z), Number(x), Number(y));
      return void response.writeHead(200, { 'Content-Type': type }).end(tile);
    }
    files(
      request,
      response,
      () =>
        void response
          .writeHead(200, { 'Content-Type': 'text/html; charset=utf-8' })
          .end(pageFor(region)),
    );
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://localhost:${(server.address() as AddressInfo).port}`,
    standIn,
    close: () => server.close().closeAllConnections(),
  };
}
