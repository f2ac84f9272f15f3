import { liveMessageSchema, MINUTE_MS } from '@field-repair/core';
import { consoleMessageSchema } from '@field-repair/core/console';
import type * as z from 'zod';
import type { Api } from '../http/api.ts';
import { Refusal } from '../refusal.ts';

/** A client sends only its token and heartbeats. */
export const SOCKET_MESSAGE_BYTES = 4096;

const notASocket = new Refusal('invalid', {
  errors: [{ path: 'upgrade', cause: 'must be "websocket"' }],
});

export function liveRoutes(api: Api): void {
  function socketRoute(
    path: `/${string}`,
    audience: 'technician' | 'console',
    reply: z.ZodType,
  ): void {
    api.anyone(`GET ${path}`, {
      summary: `The ${audience} WebSocket. Send {"type":"auth","token":…} first`,
      reply,
      handle: () => Promise.resolve(notASocket),
      options: {
        wsHandler(socket, request) {
          // Finds a phone that vanished without closing.
          request.raw.socket.setKeepAlive(true, 2 * MINUTE_MS);
          const { onMessage, onClose } = api.app.live.connect(audience, {
            send: (text) => socket.send(text),
            close: (code) => socket.close(code),
          });
          socket.on('message', (data: Buffer) => void onMessage(data.toString()));
          socket.on('close', onClose);
        },
      },
    });
  }

  socketRoute('/live', 'technician', liveMessageSchema);
  socketRoute('/console/live', 'console', consoleMessageSchema);
}
