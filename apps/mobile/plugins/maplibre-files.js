const { dirname, join } = require('node:path');

const dist = join(dirname(require.resolve('maplibre-gl/package.json')), 'dist');

/** The files of the browser's map library by the address that the app loads them from. */
exports.maplibreFiles = Object.fromEntries(
  ['maplibre-gl.mjs', 'maplibre-gl-worker.mjs', 'maplibre-gl.css'].map((name) => [
    `/maplibre/${name}`,
    join(dist, name),
  ]),
);
