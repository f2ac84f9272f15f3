import { existsSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import type { Services } from '@field-repair/core';
import { isSupportedCountry, type CountryCode } from 'libphonenumber-js/max';
import * as z from 'zod';

/** The folder of the installed package or the checkout, whether this runs built or from source. */
export function packageRoot(folder: string = import.meta.dirname): string {
  const found = ['package.json', 'LICENSE'].every((name) => existsSync(join(folder, name)));
  return found || dirname(folder) === folder ? folder : packageRoot(dirname(folder));
}

const folder = (byDefault: string): z.ZodType<string> =>
  z
    .string()
    .overwrite((path) => resolve(path))
    .prefault(byDefault);
const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' });
const PORT_ERROR = 'must be a whole number from 0 to 65535';

/** Every setting, by its environment name. Each is also a flag: DATA_DIR is --data-dir. */
export const settingsSchema = z.object({
  HOST: z.string().default('127.0.0.1').describe('the address to listen on (127.0.0.1)'),
  PORT: z.coerce
    .number(PORT_ERROR)
    .int(PORT_ERROR)
    .min(0, PORT_ERROR)
    .max(65_535, PORT_ERROR)
    .default(4100)
    .describe('the port to listen on; 0 takes any free one (4100)'),
  DATA_DIR: folder('data').describe('where the embedded database and the photos are kept'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(?:ql)?:\/\//, 'must start with postgres://')
    .optional()
    .describe('PostgreSQL, in place of the embedded database'),
  PHONE_REGION: z
    .custom<CountryCode>(
      (region) => typeof region === 'string' && isSupportedCountry(region),
      'must be a two-letter country code, such as CN',
    )
    .default('CN')
    .describe('the country of phone numbers written without a country code (CN)'),
  MAP_STYLE_URL: webAddress.optional().describe('a MapLibre style for the street map'),
  MIXPANEL_TOKEN: z.string().optional().describe('turns on usage events from the app'),
  MIXPANEL_URL: webAddress.default('https://api.mixpanel.com').describe('where those events go'),
  WEB_DIR: folder(join(packageRoot(), 'dist/web')).describe('the built app, served at /'),
  DESK_DIR: folder(join(packageRoot(), 'dist/desk')).describe('the built desk, served at /desk'),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('warn')
    .describe('debug, info, warn, error or silent (warn)'),
});
export type Settings = z.infer<typeof settingsSchema>;

/** An empty value counts as unset. Throws an error that names every bad setting. */
export function readSettings(given: Record<string, string | undefined>): Settings {
  const set = Object.entries(given).filter(([, value]) => value?.trim());
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(set));
  if (data) return data;
  throw new Error(
    error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('\n'),
  );
}

export function servicesOf(settings: Settings): Services {
  const token = settings.MIXPANEL_TOKEN;
  return {
    map_style_url: settings.MAP_STYLE_URL ?? null,
    mixpanel: token ? { token, url: settings.MIXPANEL_URL } : null,
  };
}
