import { defineProject } from 'vitest/config';
import { serverTests } from './vitest.sqlite.config.ts';

export default defineProject({
  test: {
    ...serverTests,
    name: 'server-postgres',
    // These touch no database, or bring their own.
    exclude: ['**/*.any-db.test.ts'],
    globalSetup: 'src/testing/postgres-setup.ts',
  },
});
