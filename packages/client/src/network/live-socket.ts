import {
  API_PATH,
  CLOSE_UNAUTHORIZED,
  HEARTBEAT_MS,
  liveMessageSchema,
  SECOND_MS,
  type LiveMessage,
  type LiveRequest,
} from '@field-repair/core';
import type { Cancel, Ports, Socket } from '../ports.ts';
import type { Api } from './api.ts';
import { backoffMs } from './backoff.ts';
import { parseJson } from './reply.ts';
import { TIMEOUT_MS } from './transport.ts';

export interface LiveSocket {
  /** Connects now, or checks that a connection which looks open is alive. */
  wake(): void;
  isReady(): boolean;
  close(): void;
}

const PROBE_MS = 4 * SECOND_MS;

/** Keeps a socket open. A dead one stays "open" on a phone, so silence is what ends it. */
export function createLiveSocket(
  ports: Ports,
  server: string,
  api: Api,
  onMessage: (message: LiveMessage) => void,
): LiveSocket {
  const url = `${server.replace(/^http/, 'ws')}${API_PATH}/live`;
  let socket: Socket | null = null;
  let ready = false;
  let closed = false;
  let failures = 0;
  /** Rises whenever a connection is given up, which silences all that it still does. */
  let generation = 0;
  let cancelTimer: Cancel = () => undefined;

  function next(ms: number, run: () => void): void {
    cancelTimer();
    cancelTimer = ports.clock.after(ms, run);
  }

  function send(request: LiveRequest): void {
    socket?.send(JSON.stringify(request));
  }

  function disconnect(): void {
    generation += 1;
    cancelTimer();
    socket?.close();
    socket = null;
    ready = false;
  }

  function retry(): void {
    disconnect();
    failures += 1;
    next(backoffMs(failures, ports.chance), connect);
  }

  function probe(patienceMs: number): void {
    next(patienceMs, retry);
    send({ type: 'heartbeat' });
  }

  function receive(text: string): void {
    const message = liveMessageSchema.safeParse(parseJson(text)).data;
    if (!message) return;
    ready = true;
    failures = 0;
    next(HEARTBEAT_MS, () => probe(TIMEOUT_MS));
    onMessage(message);
  }

  function open(token: string): void {
    const mine = generation;
    next(TIMEOUT_MS, retry);
    socket = ports.socket(url, {
      onOpen() {
        if (mine === generation) send({ type: 'auth', token });
      },
      onMessage(text) {
        if (mine === generation) receive(text);
      },
      onClose(code) {
        if (mine !== generation) return;
        // The refresh that follows tells an expired token from an ended sign-in.
        if (code === CLOSE_UNAUTHORIZED) api.discard(token);
        retry();
      },
    });
  }

  function connect(): void {
    disconnect();
    const mine = generation;
    api
      .accessToken()
      .then((token) => {
        if (mine !== generation) return;
        if (token.ok) open(token.value);
        else retry();
      })
      .catch(ports.reportError);
  }

  return {
    isReady: () => ready,
    wake() {
      if (closed) return;
      failures = 0;
      if (ready) probe(PROBE_MS);
      else connect();
    },
    close() {
      closed = true;
      disconnect();
    },
  };
}
