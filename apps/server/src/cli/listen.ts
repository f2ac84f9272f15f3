import type { AddressInfo } from 'node:net';
import type { Subject } from '../app.ts';
import type { Context } from '../context.ts';
import { shutDown, shutDownOnSignal } from '../ops/shutdown.ts';

/** Serves until SIGINT or SIGTERM, and then closes the database. Gives the address to open. */
export async function listen(context: Context, extra: Subject[] = []): Promise<string> {
  const { HOST, PORT } = context.settings;
  const { buildApp } = await import('../app.ts');
  const app = await buildApp(context, extra);
  try {
    // After an outage a whole fleet dials at once, and Node's own queue holds 511.
    await app.listen({ host: HOST, port: PORT, backlog: 16_384 });
  } catch (error) {
    await shutDown(app, context);
    const { code, syscall } = error as NodeJS.ErrnoException;
    if (!syscall) throw error;
    if (code !== 'EADDRINUSE') {
      throw new Error(`Cannot listen on HOST ${HOST} and PORT ${PORT} (${code}).`);
    }
    throw new Error(`Port ${PORT} is in use. Choose another with PORT or --port.`);
  }
  shutDownOnSignal(app, context);

  const { address, port } = app.server.address() as AddressInfo;
  const host = ['0.0.0.0', '::'].includes(address) ? '127.0.0.1' : address;
  return `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
}

export function addressLines(url: string): string {
  return [
    `Listening on ${url}`,
    `  Technician app  ${url}/`,
    `  Dispatch desk   ${url}/desk`,
    `  API reference   ${url}/api/v1/docs`,
  ].join('\n');
}
