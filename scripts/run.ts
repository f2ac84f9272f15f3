import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

export interface Task {
  name: string;
  /** For the shell, with the installed packages' programs on its PATH. */
  command: string;
  env?: Record<string, string>;
}

export function environmentOf({ env }: Pick<Task, 'env'>): NodeJS.ProcessEnv {
  const PATH = join(ROOT, 'node_modules/.bin') + delimiter + process.env.PATH;
  return { ...process.env, PATH, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env };
}

/**
 * Tasks run side by side, so each one's output is held back and printed whole: always, or only
 * when it fails. Progress goes to standard error, which leaves `npm pack --json` readable.
 */
export async function runTask(task: Task, show: 'always' | 'on failure'): Promise<boolean> {
  const startedAt = Date.now();
  console.error(`… ${task.name}`);
  const child = spawn(task.command, { cwd: ROOT, env: environmentOf(task), shell: true });
  child.stdin.end();
  const output: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk: Buffer) => output.push(chunk));
  }
  const [code] = (await once(child, 'close')) as [number | null];
  const passed = code === 0;
  if (show === 'always') process.stdout.write(Buffer.concat(output));
  else if (!passed) process.stderr.write(Buffer.concat(output));
  const seconds = Math.round((Date.now() - startedAt) / 1000);
  console.error(`${passed ? '✓' : '✗'} ${task.name} (${seconds} s)`);
  return passed;
}
