import type { Scene } from '../../acceptance/checks.ts';
import { expect, test as base } from '../support/fixtures.ts';
import { BrowserPhone } from './browser-phone.ts';

export { expect };

export const test = base.extend<{ app: BrowserPhone; scene: Scene & { app: BrowserPhone } }>({
  // Installing costs seconds, so only tests that restart with no network allow it.
  serviceWorkers: 'block',
  app: async ({ page }, use) => {
    const uncaught: Error[] = [];
    page.on('pageerror', (error) => uncaught.push(error));
    await use(new BrowserPhone(page));
    expect(uncaught).toEqual([]);
  },
  scene: ({ app, firm, technician }, use) => use({ app, firm, technician }),
});
