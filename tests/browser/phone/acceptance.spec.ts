import { acceptanceChecks } from '../../acceptance/checks.ts';
import { test } from './fixtures.ts';

for (const [name, check] of Object.entries(acceptanceChecks)) {
  test(name, async ({ page, scene }) => {
    await page.clock.install();
    await check(scene);
  });
}
