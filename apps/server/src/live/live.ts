import { CLOSE_UNAUTHORIZED, liveRequestSchema, type LiveRequest } from '@field-repair/core';
import type { Access } from '../auth/access-cache.ts';
import type { Context } from '../context.ts';
import type { Pace } from '../limits/pace.ts';
import { perMinute } from '../limits/rate.ts';
import { serverLimits } from '../limits/server-limits.ts';
import { Refusal } from '../refusal.ts';
import { createBroadcast } from './broadcast.ts';
import { CLOSE_RECONNECT, Seats, type Peer, type Seat } from './seats.ts';
import { createWatch } from './watch.ts';

const CLOSE_GOING_AWAY = 1001;
/** Not `CLOSE_UNAUTHORIZED`, which would send a slow phone off to refresh a good token. */
const CLOSE_BROKE_PROTOCOL = 1008;

/** The server's side of a socket. The transport calls these, and they never throw. */
export interface Connection {
  onMessage: (text: string) => Promise<void>;
  onClose: () => void;
}

export interface Live {
  connect: (audience: 'technician' | 'console', peer: Peer) => Connection;
  /** Resolves once all that was announced so far has been sent. */
  idle: () => Promise<void>;
  close: () => Promise<void>;
}

function readRequest(text: string): LiveRequest | undefined {
  try {
    return liveRequestSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

export function createLive(context: Context, access: Access, pace: Pace): Live {
  const { clock, database, log } = context;
  const seats = new Seats();
  const broadcast = createBroadcast(context, seats);
  const watch = createWatch(context, seats);
  const closers = new Set<Peer['close']>();
  // Counted under the peer itself, a closed socket would stay in memory until the minute's end.
  const limitMessages = perMinute<symbol>(clock, serverLimits.socketMessagesPerMinute);

  const unsubscribe = database.changes.subscribe((change) => {
    if (change.kind === 'gap') {
      for (const seat of seats.all) seat.close(CLOSE_RECONNECT);
    } else if (change.kind === 'access') {
      const id = change.caller_id;
      watch.recheck([...seats.of('technician', id), ...seats.of('desks', id)]);
    } else broadcast.send(change);
  });

  function connect(audience: 'technician' | 'console', peer: Peer): Connection {
    const name = Symbol();
    let seat: Seat | undefined;
    let hasAsked = false;
    const cancelDeadline = clock.after(serverLimits.socketSignInMs, () =>
      close(CLOSE_BROKE_PROTOCOL),
    );
    closers.add(close);

    function onClose(): void {
      closers.delete(close);
      cancelDeadline();
      if (seat) seats.remove(seat);
    }

    function close(code: number): void {
      if (!closers.has(close)) return;
      onClose();
      peer.close(code);
    }

    async function authenticate(token: string): Promise<void> {
      hasAsked = true;
      cancelDeadline();
      await new Promise<void>(pace);
      if (!closers.has(close)) return;
      const caller = await access[audience](token);
      if (caller instanceof Refusal) return close(CLOSE_UNAUTHORIZED);
      if (!closers.has(close)) return;
      seat = { caller, send: peer.send, close };
      seats.add(seat);
      seats.oldestOverLimit(seat)?.close(CLOSE_BROKE_PROTOCOL);
      watch.start();
      peer.send('{"type":"ready"}');
    }

    async function onMessage(text: string): Promise<void> {
      if (!closers.has(close)) return;
      if (limitMessages(name)) return close(CLOSE_BROKE_PROTOCOL);
      const request = readRequest(text);
      if (request?.type === 'heartbeat' && hasAsked) return seat?.send('{"type":"heartbeat"}');
      if (request?.type !== 'auth' || hasAsked) return close(CLOSE_BROKE_PROTOCOL);
      await authenticate(request.token).catch((err: unknown) => {
        log.warn({ err }, 'a socket could not be signed in');
        close(CLOSE_RECONNECT);
      });
    }

    return { onMessage, onClose };
  }

  const idle = (): Promise<void> => watch.idle().then(broadcast.idle);
  return {
    connect,
    idle,
    close() {
      unsubscribe();
      watch.stop();
      for (const close of closers) close(CLOSE_GOING_AWAY);
      return idle();
    },
  };
}
