import { test as base } from '@playwright/test';
import { Firm, type Hired } from '../../support/firm.ts';
import { startServer, type ServerProcess } from '../../support/server-process.ts';

export { expect } from '@playwright/test';

interface PerWorker {
  server: ServerProcess;
  /** Shared by a worker's tests. Each has a technician of its own, so they do not meet. */
  firm: Firm;
}

interface PerTest {
  technician: Hired;
  /** For a test that changes or reads something of the whole company. */
  ownFirm: Firm;
}

export const test = base.extend<PerTest, PerWorker>({
  server: [
    async ({}, use) => {
      const server = await startServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  firm: [async ({ server }, use) => use(await Firm.add(server)), { scope: 'worker' }],
  ownFirm: async ({ server }, use) => use(await Firm.add(server)),
  technician: async ({ firm }, use) => use(await firm.hire()),
  baseURL: async ({ server }, use) => use(server.url),
});
