import { formatter } from '@lingui/format-po';

export default {
  sourceLocale: 'en',
  locales: ['en', 'zh-CN'],
  orderBy: 'message',
  format: formatter({ origins: false, printPlaceholdersInComments: false }),
  catalogs: [
    {
      path: '<rootDir>/src/locales/{locale}',
      include: ['<rootDir>/src'],
      exclude: ['**/*.test.ts', '**/*.d.ts'],
    },
  ],
};
