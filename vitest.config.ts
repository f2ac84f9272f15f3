import { defineConfig } from 'vitest/config';

const patience = { testTimeout: 30_000, hookTimeout: 60_000 };

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'packages', include: ['packages/*/src/**/*.test.ts'], ...patience } },
      { test: { name: 'desk', include: ['apps/desk/src/**/*.test.ts'], ...patience } },
      { test: { name: 'simulation', include: ['tests/simulation/**/*.test.ts'], ...patience } },
      {
        test: {
          name: 'operations',
          include: ['tests/operations/**/*.test.ts'],
          globalSetup: 'tests/operations/support/services.ts',
          ...patience,
          isolate: false,
          // Each starts whole processes.
          testTimeout: 120_000,
        },
      },
      'apps/server/vitest.*.config.ts',
    ],
  },
});
