import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { chromiumLaunchOptions } from '../../../scripts/programs.ts';
import { Firm, TINY_JPEG } from '../../support/firm.ts';
import { startServer } from '../../support/server-process.ts';
import { expect, test } from '../support/fixtures.ts';
import { openDesk } from './steps.ts';

// To Chromium these names are plain HTTP on a LAN, while they lead to loopback.
const launch = chromiumLaunchOptions();
const asLan = ['--host-resolver-rules=MAP *.test 127.0.0.1', '--no-proxy-server'];
test.use({ launchOptions: { ...launch, args: [...launch.args, ...asLan] } });
const onLan = (url: string) => url.replace('127.0.0.1', 'firm.test');

async function violationsOn(page) {
  const violations: string[] = [];
  await page.exposeFunction('violated', (directive) => violations.push(directive));
  await page.addInitScript(
    "addEventListener('securitypolicyviolation', (event) => violated(event.effectiveDirective))",
  );
  return violations;
}

test('over plain HTTP the desk draws a street map whose tiles are on a third host', async ({
  page,
}) => {
  const asked: string[] = [];
  const provider = createServer((request, reply) => {
    asked.push(request.headers.host);
    const tiles = [`http://tiles.test:${port}/{z}/{x}/{y}.jpg`];
    const sources = { streets: { type: 'raster', tiles, tileSize: 256 } };
    const style = { version: 8, sources, layers: [{ id: 's', type: 'raster', source: 'streets' }] };
    reply.setHeader('access-control-allow-origin', '*');
    reply.end(request.url === '/style.json' ? JSON.stringify(style) : TINY_JPEG);
  }).listen(0, '127.0.0.1');
  await once(provider, 'listening');
  const { port } = provider.address() as AddressInfo;
  const server = await startServer({ MAP_STYLE_URL: `http://styles.test:${port}/style.json` });
  try {
    const violations = await violationsOn(page);
    await openDesk(page, { url: onLan(server.url), key: (await Firm.add(server)).key });
    await expect.poll(() => asked).toContain(`tiles.test:${port}`);
    await expect(page.locator('.map [aria-busy=false]')).toBeVisible();
    expect(violations).toEqual([]);
  } finally {
    await server.stop();
    provider.close().closeAllConnections();
  }
});

test('the API reference works under its policy, which stops a script put into the page', async ({
  page,
  server,
}) => {
  const violations = await violationsOn(page);
  await page.goto(`${onLan(server.url)}/api/v1/docs`);
  await page.getByText('/healthz', { exact: true }).click();
  await page.getByRole('button', { name: 'Try it out' }).click();
  await page.getByRole('button', { name: 'Execute' }).click();
  await expect(page.locator('.live-responses-table')).toContainText('server-time');
  expect(violations).toEqual([]);

  await page.evaluate(`document.body.insertAdjacentHTML('beforeend', '<img src=x onerror=ran=1>')`);
  await expect.poll(() => violations).toEqual(['script-src-attr']);
});
