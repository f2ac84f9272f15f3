import { submitSignIn } from '../../acceptance/steps.ts';
import { BrowserPhone } from './browser-phone.ts';
import { test } from './fixtures.ts';

test("the page's policy lets it sign in to a server on another origin, socket included", async ({
  page,
  firm,
  technician,
}) => {
  const app = new BrowserPhone(page, firm.url.replace('127.0.0.1', 'localhost'));
  const isReady = page
    .waitForEvent('websocket', (socket) => socket.url().includes('127.0.0.1'))
    .then((socket) => socket.waitForEvent('framereceived'));
  await app.open(`/sign-in?server=${firm.url}`);
  await app.tap('button', 'Use this server');
  await submitSignIn(app, technician);
  await app.tap('button', 'Allow while using');
  await isReady;
  const order = await firm.assign(technician);
  await app.seesControl('button', new RegExp(order.number));
});
