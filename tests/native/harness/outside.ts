import type { Untyped } from './untyped.ts';

/** Node's own parts, from outside the sandbox that the app runs in. */
export const { outside } = globalThis as Untyped;

export const pause = (ms: number) => new Promise((resolve) => outside.setTimeout(resolve, ms));

const PATIENCE_MS = 30_000;

/** Retries until `check` stops throwing, in real time whatever the phone's clock does. */
export async function eventually<T>(check: () => T | Promise<T>): Promise<T> {
  const giveUpAt = process.uptime() * 1000 + PATIENCE_MS;
  // Ever less often, since a query walks the whole screen.
  for (let gap = 10; ; gap = Math.min(gap * 1.5, 200)) {
    try {
      return await check();
    } catch (error) {
      if (process.uptime() * 1000 > giveUpAt) throw error;
      await pause(gap);
    }
  }
}

export function setGlobals(values: Record<string, unknown>) {
  for (const [name, value] of Object.entries(values)) {
    Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
  }
}

/** Node's fetch, with JSON parsed inside the sandbox, where assertions compare prototypes. */
export async function fetchFromHere(url: string, init?: RequestInit) {
  const reply = await outside.fetch(url, init);
  return Object.assign(reply, { json: async () => JSON.parse(await reply.text()) });
}
