import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { TINY_JPEG } from '../../support/firm.ts';

/** Serves a MapLibre style and its tiles on loopback. `asked` lists each request's host and path. */
export async function startMapProvider({ styleHost = '127.0.0.1', tileHost = '127.0.0.1' } = {}) {
  const asked: string[] = [];
  const provider = createServer((request, reply) => {
    asked.push(request.headers.host + request.url);
    const tiles = [`http://${tileHost}:${port}/{z}/{x}/{y}.jpg`];
    const sources = { streets: { type: 'raster', tiles, tileSize: 256 } };
    const style = { version: 8, sources, layers: [{ id: 's', type: 'raster', source: 'streets' }] };
    reply.setHeader('access-control-allow-origin', '*');
    reply.end(request.url === '/style.json' ? JSON.stringify(style) : TINY_JPEG);
  }).listen(0, '127.0.0.1');
  await once(provider, 'listening');
  const { port } = provider.address() as AddressInfo;
  return {
    asked,
    port,
    styleUrl: `http://${styleHost}:${port}/style.json`,
    stop: () => provider.close().closeAllConnections(),
  };
}
