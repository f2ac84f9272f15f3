const { basename } = require('node:path');

// Does for jest what @lingui/metro-transformer does for the app's bundles.
exports.process = (source, path) => {
  const { createCompiledCatalog } = require('@lingui/cli/api');
  const { formatter } = require('@lingui/format-po');
  const entries = Object.entries(formatter().parse(source));
  const messages = Object.fromEntries(
    entries.map(([id, { translation, message }]) => [id, translation || message || id]),
  );
  const compiled = createCompiledCatalog(basename(path, '.po'), messages, { namespace: 'cjs' });
  return { code: compiled.source };
};
