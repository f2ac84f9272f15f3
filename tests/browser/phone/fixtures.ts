import type { Scene } from '../../acceptance/checks.ts';
import { expect, test as base } from '../support/fixtures.ts';
import { BrowserPhone } from './browser-phone.ts';

export { expect };

/** A test that wants the real map calls `page.unroute` with this. */
export const MAP_LIBRARY = '**/maplibre/*.mjs*';

export const test = base.extend<{ app: BrowserPhone; scene: Scene & { app: BrowserPhone } }>({
  // Installing costs seconds, so only tests that restart with no network allow it.
  serviceWorkers: 'block',
  app: async ({ page }, use) => {
    const uncaught: Error[] = [];
    page.on('pageerror', (error) => uncaught.push(error));
    // With no graphics card each map costs a second. Left loading, it shows its bare pin.
    await page.route(MAP_LIBRARY, () => undefined);
    await use(new BrowserPhone(page));
    expect(uncaught).toEqual([]);
  },
  scene: ({ app, firm, technician }, use) => use({ app, firm, technician }),
});
