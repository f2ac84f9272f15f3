import { openOrder, signIn } from '../../acceptance/steps.ts';
import { Firm } from '../../support/firm.ts';
import { startServer } from '../../support/server-process.ts';
import { BrowserPhone } from '../phone/browser-phone.ts';
import { expect, test } from '../phone/fixtures.ts';
import { startMapProvider } from '../support/map-provider.ts';

test('with a map style the order shows its streets, and the outline when they cannot load', async ({
  page,
}) => {
  const provider = await startMapProvider();
  const server = await startServer({ MAP_STYLE_URL: provider.styleUrl });
  try {
    const firm = await Firm.add(server);
    const technician = await firm.hire();
    const order = await firm.assign(technician, { lat: 31.1937, lng: 121.4365 });
    const app = new BrowserPhone(page, server.url);
    await signIn(app, technician);
    await openOrder(app, order);
    const map = page.getByRole('group', { name: /^Map of/ });
    await expect(map.locator('canvas')).toBeVisible();
    await expect
      .poll(() => provider.asked)
      .toContain(`127.0.0.1:${provider.port}/16/54874/26786.jpg`);

    provider.stop();
    await page.reload();
    await expect(map.getByText('黄浦区')).toBeVisible();
    await expect(map.locator('canvas')).toHaveCount(0);
  } finally {
    await server.stop();
    provider.stop();
  }
});
