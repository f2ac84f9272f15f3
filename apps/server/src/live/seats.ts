import type { ConsoleCaller, TechnicianCaller } from '../auth/access.ts';
import { serverLimits } from '../limits/server-limits.ts';

/** The transport's side of a socket. */
export interface Peer {
  send: (text: string) => void;
  close: (code: number) => void;
}

/** A socket that has signed in. */
export interface Seat<Caller = TechnicianCaller | ConsoleCaller> extends Peer {
  caller: Caller;
}

/** Tells the client to connect again, after which it fetches what it may have missed. */
export const CLOSE_RECONNECT = 1012;

const NOBODY: ReadonlySet<Seat> = new Set();

/** Who is connected to this process. */
export class Seats {
  readonly all = new Set<Seat>();
  readonly #rooms = new Map<string, Set<Seat>>();

  static #roomsOf({ caller }: Seat): string[] {
    return 'technician_id' in caller
      ? [`technician ${caller.technician_id}`, `phones ${caller.company_id}`]
      : [`desks ${caller.company_id}`, `key ${caller.key_id}`];
  }

  add(seat: Seat): void {
    this.all.add(seat);
    for (const name of Seats.#roomsOf(seat)) {
      this.#rooms.set(name, (this.#rooms.get(name) ?? new Set<Seat>()).add(seat));
    }
  }

  remove(seat: Seat): void {
    this.all.delete(seat);
    for (const name of Seats.#roomsOf(seat)) {
      const room = this.#rooms.get(name);
      if (room?.delete(seat) && room.size === 0) this.#rooms.delete(name);
    }
  }

  /** The socket that has to go, if this one's technician or key now has too many. */
  oldestOverLimit({ caller }: Seat): Seat | undefined {
    const [own, limit] =
      'technician_id' in caller
        ? [this.of('technician', caller.technician_id), serverLimits.technicianSockets]
        : [this.of('key', caller.key_id), serverLimits.keySockets];
    const [oldest] = own;
    return own.size > limit ? oldest : undefined;
  }

  /** The sockets of one technician or one key, or all of a company's phones or desks. */
  of(kind: 'technician' | 'key' | 'phones' | 'desks', id: string): ReadonlySet<Seat> {
    return this.#rooms.get(`${kind} ${id}`) ?? NOBODY;
  }
}
