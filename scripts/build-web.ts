import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const APP = fileURLToPath(new URL('../apps/mobile', import.meta.url));
const EXPO = createRequire(import.meta.url).resolve('expo/bin/cli');

export async function buildWeb(outDir: string): Promise<void> {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };
  const args = [EXPO, 'export', '--platform', 'web', '--output-dir', resolve(outDir)];
  await promisify(execFile)(process.execPath, args, { cwd: APP, env });
}

if (process.argv[1] === fileURLToPath(import.meta.url))
  await buildWeb(process.argv[2] ?? 'dist/app');
