// Exports the iOS and Android bundles, which catches any import that only the web accepts.
import { execSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { environmentOf, ROOT } from './run.ts';

const PLATFORMS = ['ios', 'android'];
// Hermes's compiler is shipped for x64 only on Linux.
const bytecode = process.platform !== 'linux' || process.arch === 'x64';

const folder = mkdtempSync(join(tmpdir(), 'field-repair-phones-'));
try {
  const flags = PLATFORMS.map((platform) => `--platform ${platform}`);
  if (!bytecode) flags.push('--no-bytecode');
  execSync(`expo export ${flags.join(' ')} --output-dir "${folder}"`, {
    cwd: join(ROOT, 'apps/mobile'),
    env: environmentOf({ env: { CI: '1' } }),
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  for (const platform of PLATFORMS) {
    const scripts = join(folder, '_expo/static/js', platform);
    const bytes = readdirSync(scripts).map((name) => statSync(join(scripts, name)).size);
    const kilobytes = Math.round(bytes.reduce((sum, size) => sum + size) / 1000);
    console.log(`${platform}: ${kilobytes} KB of ${bytecode ? 'Hermes bytecode' : 'JavaScript'}`);
  }
} finally {
  rmSync(folder, { recursive: true, force: true });
}
