import { fileURLToPath } from 'node:url';
import { getCatalogs } from '@lingui/cli/api';
import { getConfig } from '@lingui/conf';
import { expect, test } from 'vitest';

const configPath = fileURLToPath(new URL('../../lingui.config.js', import.meta.url));
const placeholders = (text) => text.match(/{\w+}/g)?.sort() ?? [];

test('every message in the code has a translation with the same placeholders', async () => {
  const [catalog] = await getCatalogs(getConfig({ configPath }));
  const inCode = Object.entries(await catalog.collect());
  expect(inCode.length).toBeGreaterThan(200);
  for (const [locale, messages] of Object.entries(await catalog.readAll())) {
    for (const [id, { message }] of inCode) {
      const translation = messages[id]?.translation;
      expect(translation, `${locale}: ${message}`).toBeTruthy();
      expect(placeholders(translation), `${locale}: ${message}`).toEqual(placeholders(message));
    }
  }
});
