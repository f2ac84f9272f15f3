import { once } from 'node:events';
import { onTestFinished, vi } from 'vitest';
import WebSocket from 'ws';

/** Waits for a condition, with patience for a busy machine. */
export const eventually = <T>(check: () => T) =>
  vi.waitFor(check, { timeout: 20_000, interval: 25 });

/** A real socket that has signed in. */
export async function signedInSocket(origin: string, token: string, path = '/api/v1/live') {
  const socket = new WebSocket(origin.replace('http', 'ws') + path);
  onTestFinished(() => socket.terminate());
  const messages = [];
  const closed = new Promise((resolve) => socket.on('close', resolve));
  socket.on('error', () => {}).on('message', (data) => messages.push(JSON.parse(`${data}`)));
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'auth', token }));
  await Promise.race([once(socket, 'message'), closed]);
  if (messages[0]?.type !== 'ready') throw new Error('The socket was not let in');
  const hasOrder = ({ id }) => messages.some(({ order }) => order?.id === id);
  return { socket, closed, hasOrder };
}
