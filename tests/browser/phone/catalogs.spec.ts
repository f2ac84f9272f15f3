import { join } from 'node:path';
import { getCatalogs } from '@lingui/cli/api';
import { getConfig } from '@lingui/conf';
import { expect, test } from '@playwright/test';
import { ROOT } from '../../support/server-process.ts';

const placeholders = (text = '') => [...new Set(text.match(/(?<=\{)[a-z]\w*(?=[,}])/gi))].sort();

test('both catalogs hold every message of the screens, and the Chinese is complete', async () => {
  const config = getConfig({ configPath: join(ROOT, 'apps/mobile/lingui.config.js') });
  const [catalog] = await getCatalogs(config);
  const used = (await catalog.collect())!;
  const { en, 'zh-CN': chinese } = await catalog.readAll();
  const texts = (messages: typeof used) =>
    Object.values(messages)
      .map(({ message }) => message)
      .sort();

  expect(texts(used).length).toBeGreaterThan(0);
  expect(texts(en), 'run `npx lingui extract --clean` in apps/mobile').toEqual(texts(used));
  expect(texts(chinese)).toEqual(texts(used));
  const untranslated = Object.values(chinese).filter(
    ({ message, translation = '' }) =>
      !/\p{Script=Han}/u.test(translation) ||
      placeholders(translation).join() !== placeholders(message).join(),
  );
  expect(untranslated.map(({ message }) => message)).toEqual([]);
});
