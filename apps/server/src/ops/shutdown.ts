import { SECOND_MS } from '@field-repair/core';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context.ts';

/** Inside the 10 seconds that Docker waits before it kills. */
const FINISH_WITHIN_MS = 8 * SECOND_MS;
const GIVE_UP_AFTER_MS = 9.5 * SECOND_MS;
const SOCKET_GOODBYE_MS = SECOND_MS;
const LOOK_EVERY_MS = 50;

/** Takes no new connection, answers the requests under way, and then closes the database. */
export async function shutDown(app: FastifyInstance, { clock, database }: Context): Promise<void> {
  const startedAt = clock.now();
  let cancel = clock.after(LOOK_EVERY_MS, hurry);
  function hurry(): void {
    const waited = clock.now() - startedAt;
    // A connection whose reply has just gone out would otherwise be kept alive.
    app.server.closeIdleConnections();
    if (waited >= SOCKET_GOODBYE_MS) app.websocketServer.clients.forEach((ws) => ws.terminate());
    if (waited >= FINISH_WITHIN_MS) app.server.closeAllConnections();
    cancel = clock.after(LOOK_EVERY_MS, hurry);
  }
  await app.close().finally(() => cancel());
  await database.close();
}

export function shutDownOnSignal(app: FastifyInstance, context: Context): void {
  const { clock, log } = context;
  let isStopping = false;
  function stop(signal: string): void {
    // Under npm, one Ctrl-C arrives twice.
    if (isStopping) return;
    isStopping = true;
    log.info({ signal }, 'stopping');
    // Whatever was acknowledged is committed, so leaving a hung database behind loses nothing.
    clock.after(GIVE_UP_AFTER_MS, () => process.exit(1));
    shutDown(app, context).catch((err: unknown) => log.error({ err }, 'the stop was not clean'));
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stop);
}
