import { fetchFromHere, outside, setGlobals } from '../harness/outside.ts';
import { firm } from '../harness/firm.ts';
import type { Device } from './device.ts';
import type { Untyped } from '../harness/untyped.ts';

export interface Traffic {
  /** Requests that have no whole reply yet. */
  inFlight: number;
  /** "401 POST /api/v1/pings", for each reply. */
  log: string[];
  openSockets: Set<Untyped>;
  /** A phone's socket often dies in its pocket, with nothing to show for it. */
  socketsDead: boolean;
}

/** The address that the app is built with. It stands for the test's own server. */
export const APP_SERVER = 'https://dispatch.test';

function resolve(url: string) {
  const { host, pathname, search } = new URL(url);
  if (host !== new URL(APP_SERVER).host) throw new Error(`The app called a stranger: ${host}`);
  return firm.url + pathname + search;
}

const never = () => new Promise<never>(() => undefined);

/** The real network, behind the device's airplane mode. A killed app hears no reply. */
export function connect(device: Device): Traffic {
  const traffic: Traffic = { inFlight: 0, log: [], openSockets: new Set(), socketsDead: false };
  let alive = true;

  async function fetch(url: string, init: RequestInit = {}) {
    // The test itself, acting as dispatch.
    if (url.startsWith(firm.url)) return fetchFromHere(url, init);
    if (!device.online) throw new TypeError('Network request failed');
    traffic.inFlight += 1;
    try {
      const reply = await outside.fetch(resolve(url), init);
      const body = await reply.arrayBuffer();
      traffic.log.push(`${reply.status} ${init.method ?? 'GET'} ${new URL(url).pathname}`);
      return alive ? new outside.Response(body.byteLength > 0 ? body : null, reply) : never();
    } catch (error) {
      if (alive) throw error;
      return never();
    } finally {
      traffic.inFlight -= 1;
    }
  }

  class WebSocket extends outside.WebSocket {
    constructor(url: string) {
      super(resolve(url).replace('http', 'ws'));
      this.on('error', () => undefined);
      this.on('close', () => traffic.openSockets.delete(this));
      traffic.openSockets.add(this);
      if (!device.online) this.terminate();
    }

    emit(event: string, ...details: unknown[]) {
      const unheard = event === 'message' && (traffic.socketsDead || !device.online);
      return alive && !unheard && super.emit(event, ...details);
    }
  }

  device.events.once('killed', () => {
    alive = false;
    for (const socket of traffic.openSockets) socket.terminate();
  });

  setGlobals({ fetch, WebSocket });
  return traffic;
}

export function expoNetwork(device: Device) {
  // In China, Android's own probe fails on a network that works.
  const state = () => ({
    isConnected: device.online,
    isInternetReachable: false,
    type: device.online ? 'CELLULAR' : 'NONE',
  });
  return {
    addNetworkStateListener: (listener: (state: unknown) => void) =>
      device.listen('network', () => listener(state())),
  };
}
