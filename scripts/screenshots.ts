// Regenerates docs/screenshots from the demo. The app and the desk must be built first.
import { execFileSync } from 'node:child_process';

// The pictures are taken with the browser tests' own steps, which the type checker does not cover.
execFileSync(process.execPath, ['--import', 'tsx', 'tests/browser/phone/manual-pictures.ts'], {
  stdio: 'inherit',
});
