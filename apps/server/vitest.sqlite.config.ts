import { defineProject } from 'vitest/config';

export const serverTests = {
  root: import.meta.dirname,
  include: ['src/**/*.test.ts'],
  testTimeout: 30_000,
  hookTimeout: 60_000,
  // Each file starts its own server on its own data, so files can share loaded modules.
  isolate: false,
};

export default defineProject({ test: { ...serverTests, name: 'server-sqlite' } });
