import type { Untyped } from './untyped.ts';

export default async function stop() {
  await (globalThis as Untyped).server.stop();
}
