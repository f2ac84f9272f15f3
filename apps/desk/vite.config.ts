import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import linguiMacro from '@lingui/babel-plugin-lingui-macro';
import { getConfig } from '@lingui/conf';
import { lingui } from '@lingui/vite-plugin';
import { defineConfig, type Plugin } from 'vite';

const here = (path: string): string => fileURLToPath(new URL(path, import.meta.url));
const configPath = here('lingui.config.js');
const linguiConfig = getConfig({ configPath });

/** Lingui's macros are a Babel plugin, and nothing else here needs Babel. */
const macros: Plugin = {
  name: 'lingui-macros',
  enforce: 'pre',
  transform: {
    filter: { id: /\/src\/.*\.tsx?$/, code: '@lingui/core/macro' },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        configFile: false,
        babelrc: false,
        sourceMaps: true,
        parserOpts: { plugins: filename.endsWith('x') ? ['typescript', 'jsx'] : ['typescript'] },
        plugins: [[linguiMacro, { linguiConfig }]],
      });
      return { code: result?.code ?? source, map: result?.map };
    },
  },
};

export default defineConfig({
  root: here('.'),
  base: '/desk/',
  plugins: [macros, lingui({ configPath, failOnCompileError: true })],
  worker: { format: 'es' },
  build: {
    outDir: here('../../dist/desk'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 1500,
    // Libraries' "use client" lines mean nothing in a page with no server rendering.
    rolldownOptions: { checks: { moduleLevelDirective: false } },
  },
  server: { proxy: { '/api': { target: 'http://127.0.0.1:4100', ws: true } } },
});
