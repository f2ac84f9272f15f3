import { CLOSE_UNAUTHORIZED, HEARTBEAT_MS, SECOND_MS, type LiveRequest } from '@field-repair/core';
import {
  CONSOLE_PATH,
  consoleMessageSchema,
  type ConsoleMessage,
} from '@field-repair/core/console';
import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { ConsoleClient } from './client.ts';
import { POSITIONS_KEY, type Positions } from './queries.ts';

const LONGEST_RETRY_MS = 15 * SECOND_MS;

/** Keeps a socket open until the returned function is called. */
function subscribe(
  api: ConsoleClient,
  onMessage: (message: ConsoleMessage) => void,
  onDown: () => void,
): () => void {
  let failures = 0;
  let stop: () => void;

  function connect(): void {
    const socket = new WebSocket(`${location.origin.replace('http', 'ws')}${CONSOLE_PATH}/live`);
    const send = (request: LiveRequest): void => socket.send(JSON.stringify(request));
    let answered = false;
    // A dead connection can stay "open" for minutes; only an unanswered heartbeat shows it.
    const heartbeat = setInterval(() => {
      if (!answered) return retry();
      answered = false;
      send({ type: 'heartbeat' });
    }, HEARTBEAT_MS);
    stop = () => {
      clearInterval(heartbeat);
      socket.onclose = socket.onmessage = null;
      socket.close();
    };
    socket.onopen = () => send({ type: 'auth', token: api.key });
    socket.onclose = ({ code }) => (code === CLOSE_UNAUTHORIZED ? api.onKeyRefused() : retry());
    socket.onmessage = ({ data }: MessageEvent<string>) => {
      answered = true;
      failures = 0;
      const message = consoleMessageSchema.safeParse(JSON.parse(data));
      if (message.success) onMessage(message.data);
    };
  }

  function retry(): void {
    stop();
    onDown();
    const timer = setTimeout(connect, Math.min(LONGEST_RETRY_MS, 2 ** failures++ * SECOND_MS));
    stop = () => clearTimeout(timer);
  }

  connect();
  return () => stop();
}

/** Refetches what is on screen: at once, then at most once a second however much is changing. */
function refresher(queries: QueryClient): () => Promise<void> {
  let stale = false;
  let running = false;
  return async () => {
    stale = true;
    if (running) return;
    running = true;
    while (stale) {
      // A fetch already under way may have been answered before the change.
      stale = queries.isFetching() > 0;
      const pause = new Promise((resolve) => setTimeout(resolve, SECOND_MS));
      await Promise.all([queries.invalidateQueries({}, { cancelRefetch: false }), pause]);
    }
    running = false;
  };
}

/** Positions go straight into the cache; anything else is a hint to fetch. False while cut off. */
export function useLive(api: ConsoleClient): boolean | null {
  const queries = useQueryClient();
  const [isLive, setLive] = useState<boolean | null>(null);
  useEffect(() => {
    const refresh = refresher(queries);
    const onMessage = (message: ConsoleMessage): void => {
      setLive(true);
      if (message.type === 'positions') {
        queries.setQueryData<Positions>(POSITIONS_KEY, (known) => {
          const positions = { ...known };
          for (const { technician_id: id, ...position } of message.positions) {
            if (position.recorded_at > (positions[id]?.recorded_at ?? '')) positions[id] = position;
          }
          return positions;
        });
      } else if (message.type !== 'heartbeat') void refresh();
    };
    return subscribe(api, onMessage, () => setLive(false));
  }, [api, queries]);
  return isLive;
}
