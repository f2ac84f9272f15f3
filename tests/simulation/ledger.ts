import type { Phone, Session } from '@field-repair/client';
import { SECOND_MS, type Step } from '@field-repair/core';
import type { Device } from './device.ts';
import type { Request } from './network.ts';
import type { World } from './world.ts';

/** A broken promise. Its kind says which check saw it. */
export class Violation extends Error {
  constructor(
    readonly kind: string,
    detail: unknown,
  ) {
    super(`${kind}: ${JSON.stringify(detail)}`);
  }
}

/** A tap that the app said was saved. */
export interface Tap {
  id: string;
  technician_id: string;
  device: Device;
  /** Absent for a change of duty. */
  order?: { id: string; step: Step; confirmed_version: number };
  true_time: number;
  clock_was_right: boolean;
}

const TIME_COLUMNS = { order_event: 'at', duty_change: 'at', unapplied_settlement: 'created_at' };

const PING_COLUMNS = `lat, accuracy_m, recorded_at,
  (select auth_user_id from technician where id = t.technician_id) as auth_user_id,
  (select on_duty from duty_change where technician_id = t.technician_id and at <= t.recorded_at
    order by at desc, id desc limit 1) as on_duty_then`;

/** What a request did to the tables, read from outside the server. */
export interface Effect {
  table: keyof typeof TIME_COLUMNS;
  at: number;
}

/** A slow reply can leave the phone's idea of the time this far out. */
export const CLOCK_ERROR_MS = 20 * SECOND_MS;

function subjectOf({ headers }: Request): string | undefined {
  const claims = headers.authorization?.split('.')[1];
  return claims && JSON.parse(Buffer.from(claims, 'base64url').toString()).sub;
}

/** Watches a run from outside: what people did, and what each request changed. */
export class Ledger {
  readonly taps: Tap[] = [];
  readonly effects = new Map<string, Effect[]>();
  readonly violations: Violation[] = [];
  /** The auth user who made each action, by its id. */
  private readonly authors = new Map<string, string>();
  /** The auth user who was on duty at each fix, by its unique latitude. */
  private readonly fixes = new Map<number, string | null>();
  private readonly storedFixes = new Set<number>();
  private readonly positionTimes = new Map<string, string>();
  private readonly lastRows = new Map<string, number>();

  constructor(private readonly world: World) {
    world.server.around = (request, handle) => this.observe(request, handle);
  }

  private flag(kind: string, detail: unknown) {
    this.violations.push(new Violation(kind, detail));
  }

  watch(device: Device) {
    device.locate = () => {
      const { session } = device;
      const lat = 31 + this.fixes.size / 1e6;
      const onDuty = session?.duty.getState().on_duty;
      this.fixes.set(lat, onDuty ? session!.me.getState().technician.auth_user_id : null);
      return { lat, lng: 121.4, accuracy_m: this.world.dice.chance(0.1) ? 900 : 15 };
    };
    device.onLaunch = (phone: Phone) =>
      phone.state.subscribe(({ session }, before) => {
        if (session && session !== before.session) this.watchScreen(session);
      });
  }

  private watchScreen(session: Session) {
    const { id, auth_user_id } = session.me.getState().technician;
    const look = () => {
      for (const order of session.orders.getState().all) {
        if (order.technician_id !== id) this.flag("saw another person's order", order.number);
      }
      for (const action of session.outbox.getState().actions) {
        const author = this.authors.get(action.id) ?? auth_user_id;
        this.authors.set(action.id, author);
        if (author !== auth_user_id) this.flag("saw another person's work", action.id);
      }
    };
    look();
    session.orders.subscribe(({ all }, before) => {
      look();
      for (const { id, confirmed } of all) {
        const held = before.byId.get(id)?.confirmed.version ?? 0;
        if (confirmed.version < held) this.flag('an order went back to an older version', id);
      }
    });
    session.outbox.subscribe(look);
  }

  /** Runs a tap, and writes it down if the app says that it was saved. */
  async record(device: Device, tap: () => Promise<{ ok: boolean } | undefined>) {
    const session = device.session!;
    const known = new Set(this.authors.keys());
    const true_time = this.world.time.now();
    const clock_was_right = Math.abs(session.now() - true_time) < CLOCK_ERROR_MS;
    if (!(await tap())?.ok) return;
    const item = session.outbox.getState().actions.find(({ id }) => !known.has(id));
    if (!item) return this.flag('a saved tap is not in the outbox', true_time);
    const order =
      item.kind === 'duty'
        ? undefined
        : {
            id: item.order_id,
            step: item.body,
            // A bill handed straight to dispatch is stopped for a change that was already seen.
            confirmed_version:
              item.kind === 'unapplied'
                ? 0
                : session.orders.getState().byId.get(item.order_id)!.confirmed.version,
          };
    const technician_id = session.me.getState().technician.id;
    this.taps.push({ id: item.id, technician_id, device, order, true_time, clock_was_right });
  }

  private async observe<T>(request: Request, handle: () => Promise<T>): Promise<T> {
    const actionId = request.headers['idempotency-key'];
    if (actionId) await this.newEffects();
    const reply = await handle();
    if (actionId) {
      if (this.authors.get(actionId) !== subjectOf(request)) {
        this.flag("sent another person's work", actionId);
      }
      const effects = [...(this.effects.get(actionId) ?? []), ...(await this.newEffects())];
      this.effects.set(actionId, effects);
      if (effects.length > 1) this.flag('an action was applied twice', { actionId, effects });
    }
    if (request.url.endsWith('/pings')) await this.checkNewPings();
    return reply;
  }

  private async newRows(table: string, columns: string) {
    const text = `select rowid as row, ${columns} from ${table} t where rowid > ? order by rowid`;
    const rows = await this.world.server.query(text, this.lastRows.get(table) ?? 0);
    if (rows.length > 0) this.lastRows.set(table, rows.at(-1).row);
    return rows;
  }

  private async newEffects() {
    const effects: Effect[] = [];
    for (const [table, time] of Object.entries(TIME_COLUMNS)) {
      const rows = await this.newRows(table, `${time} as at`);
      effects.push(...rows.map(({ at }) => ({ table, at: Date.parse(at) }) as Effect));
    }
    return effects;
  }

  private async checkNewPings() {
    for (const ping of await this.newRows('location_ping', PING_COLUMNS)) {
      if (this.storedFixes.has(ping.lat)) this.flag('a ping was stored twice', ping);
      this.storedFixes.add(ping.lat);
      const taker = this.fixes.get(ping.lat);
      if (taker === null || !ping.on_duty_then) this.flag('a ping was recorded off duty', ping);
      else if (taker !== ping.auth_user_id) this.flag("sent another person's ping", ping);
      if (ping.accuracy_m > 200) this.flag('an inaccurate ping was stored', ping);
    }
    const positions = await this.world.server.query('select * from technician_position');
    for (const { technician_id, recorded_at } of positions) {
      if (recorded_at < (this.positionTimes.get(technician_id) ?? '')) {
        this.flag('a position moved back in time', technician_id);
      }
      this.positionTimes.set(technician_id, recorded_at);
    }
  }
}
