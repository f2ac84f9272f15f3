import { Firm } from '../../support/firm.ts';
import { startServer } from '../../support/server-process.ts';

/** One server and company for the whole run. Each test hires a technician of its own. */
export default async function start() {
  // Never fetched: MapLibre is one of the faked modules.
  const server = await startServer({ MAP_STYLE_URL: 'https://maps.invalid/style.json' });
  Object.assign(globalThis, { server });
  const { url, company, key } = await Firm.add(server);
  process.env.NATIVE_TEST_FIRM = JSON.stringify({ url, company, key });
}
