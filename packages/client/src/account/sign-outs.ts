import * as z from 'zod';
import { isFinal } from '../network/reply.ts';
import type { Transport } from '../network/transport.ts';
import type { Delivery } from '../outbox/delivery.ts';
import { createLanes } from '../outbox/lanes.ts';
import type { Ports } from '../ports.ts';
import { changeKeys, readKeys, type SignOut } from './keychain.ts';

/** Gives a function that sends the sign-outs the phone still holds, and goes on until they arrive. */
export function createSignOutSender(
  ports: Ports,
  transportTo: (server: string) => Promise<Transport>,
): () => Promise<void> {
  const waiting = new Map<string, SignOut>();

  async function deliver(token: string): Promise<Delivery | null> {
    const signOut = waiting.get(token);
    if (!signOut) return null;
    const { server, ...body } = signOut;
    const call = { method: 'POST', path: '/auth/sign-out', body, reply: z.unknown() } as const;
    const reply = await (await transportTo(server)).call(call);
    const alreadyOver = !reply.ok && ['unauthorized', 'account_not_active'].includes(reply.code);
    if (!reply.ok && !isFinal(reply) && !alreadyOver) return reply;
    await changeKeys(ports, ({ current, sign_outs }) => ({
      current,
      sign_outs: sign_outs.filter(({ refresh_token }) => refresh_token !== token),
    }));
    waiting.delete(token);
    return { ok: true };
  }

  const names = (): Set<string> => new Set(waiting.keys());
  const lanes = createLanes(ports, { names, deliver, onWait: () => Promise.resolve() });

  return async () => {
    for (const signOut of (await readKeys(ports)).sign_outs) {
      waiting.set(signOut.refresh_token, signOut);
    }
    await lanes.startRound();
  };
}
