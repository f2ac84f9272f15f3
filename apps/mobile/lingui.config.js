const { formatter } = require('@lingui/format-po');

module.exports = {
  sourceLocale: 'en',
  locales: ['en', 'zh-CN'],
  orderBy: 'message',
  format: formatter({ origins: false, printPlaceholdersInComments: false }),
  catalogs: [
    {
      path: '<rootDir>/src/locales/{locale}',
      include: ['<rootDir>/src/features', '<rootDir>/src/ui'],
      exclude: ['**/*.test.*'],
    },
  ],
};
