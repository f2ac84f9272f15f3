import { createHash } from 'node:crypto';
import type { OrderView } from '@field-repair/client';
import { canTake, HOUR_MS, MINUTE_MS, SECOND_MS, toIso, type Order } from '@field-repair/core';
import { PASSWORD, type Hired } from '../support/firm.ts';
import type { Device } from './device.ts';
import { Dice } from './dice.ts';
import { checkPhone, checkRecords } from './final-checks.ts';
import { Ledger, Violation } from './ledger.ts';
import { MORNING, World } from './world.ts';

const MOVES = 90;

/** One seeded day: people work while everything fails, then calm comes, then all must agree. */
class BadDay {
  private readonly ledger: Ledger;
  private readonly technicians: Hired[] = [];
  private readonly orders: Order[] = [];
  /** Everyone who may have left work on each phone. */
  private readonly users = new Map<Device, Set<Hired>>();
  private readonly dice: Dice;
  private words = 0;

  constructor(private readonly world: World) {
    this.ledger = new Ledger(world);
    this.dice = world.dice;
  }

  private word = () => `第${++this.words}条`;

  private async signIn(device: Device, technician: Hired) {
    this.users.get(device)!.add(technician);
    await this.world.signIn(device, technician);
  }

  private async step(device: Device, order: OrderView) {
    const { world, dice } = this;
    const can = (type, weight: number) => (canTake(order, type) ? weight : 0);
    const type = dice.weighted({
      accept: can('accept', 8),
      decline: can('decline', 1),
      start: can('start', 8),
      estimate: can('estimate', 2),
      note: can('note', 2),
      settle: can('settle', 8),
      collect: can('collect', 1),
    });
    const items = [{ desc: '检修', qty: 1.15, unit_price_cents: dice.between(1, 90_000) }];
    const payment_method = dice.pick(['cash', 'transfer', 'unpaid']);
    const bill = {
      items,
      payment_method,
      payment_channel: payment_method === 'transfer' ? dice.pick([null, 'wechat', 'alipay']) : null,
      signature: dice.chance(0.5) ? { strokes: [[1, 2, 300, dice.between(0, 600)]] } : null,
      notes: this.word(),
      needs_follow_up: dice.chance(0.3),
    };
    const payloads = {
      decline: { reason: this.word() },
      note: { kind: 'other', text: this.word() },
      collect: { payment_method: 'cash' },
    };
    await this.ledger.record(device, () =>
      type === 'settle'
        ? world.settle(device, order, dice.between(1, 3), bill)
        : world.tap(device, order, type, payloads[type]),
    );
  }

  private async work(device: Device) {
    const { world, dice } = this;
    if (!device.phone) await device.open();
    const { session, phone } = device;
    if (!phone) return;
    if (!session) {
      const own = this.technicians[world.devices.indexOf(device)]!;
      return this.signIn(device, dice.chance(0.6) ? own : dice.pick(this.technicians));
    }
    const { on_duty } = session.duty.getState();
    const move = dice.weighted({
      step: 20,
      duty: on_duty ? 2 : 5,
      refresh: 1,
      sign_out: 0.8,
      password: 0.3,
    });
    if (move === 'sign_out') await world.time.until(phone.signOut());
    if (move === 'password') void session.changePassword(PASSWORD, PASSWORD);
    if (move === 'refresh') void session.refresh();
    if (move === 'duty') {
      await this.ledger.record(device, () => world.time.until(session.setDuty(!on_duty)));
    }
    if (move !== 'step') return;
    const open = session.orders
      .getState()
      .all.filter((order) => ['accept', 'note', 'collect'].some((type) => canTake(order, type)));
    if (open.length > 0) await this.step(device, dice.pick(open));
  }

  /** Dispatch does not look first, so the server refuses some of this. */
  private async dispatch() {
    const { world, dice } = this;
    const order = `/orders/${dice.pick(this.orders).id}`;
    const technician = dice.pick(this.technicians);
    const person = `/technicians/${technician.id}`;
    const call = (method: string, path: string, body = {}) =>
      world.server.console(method, path, body);
    const moves = {
      create: async () => this.orders.push(await world.assign(technician)),
      fix_typo: () => call('PATCH', order, { fault: this.word() }),
      move_visit: () => call('PATCH', order, { address: `上海市${this.word()}` }),
      reassign: () => call('POST', `${order}/assign`, { technician_id: technician.id }),
      cancel: () => call('POST', `${order}/cancel`),
      read_note: () => call('POST', `${order}/note-read`),
      collect: () => call('POST', `${order}/collect`, { payment_method: 'transfer' }),
      correct: () =>
        call('POST', `${order}/correct`, { total_cents: dice.between(1, 9000), reason: '输错' }),
      async apply() {
        const [first] = (await world.dispatch('GET', '/unapplied-settlements')).settlements;
        if (first) await call('POST', `/unapplied-settlements/${first.id}/apply`);
      },
      follow_up: async () => {
        const { orders } = await world.dispatch('GET', '/orders?view=open');
        const first = orders.find(({ needs_follow_up }) => needs_follow_up);
        if (!first) return;
        const path = `/orders/${first.id}/follow-up`;
        if (dice.chance(0.3)) return call('POST', `${path}/dismiss`);
        const visit = {
          appointment_at: toIso(world.time.now() + HOUR_MS),
          technician_id: technician.id,
        };
        this.orders.push((await world.dispatch('POST', path, visit)).follow_up);
      },
      end_duty: () => call('PATCH', person, { on_duty: false }),
      reset_password: () => call('PATCH', person, { password: technician.password }),
      async suspend() {
        await call('PATCH', person, { active: false });
        await world.time.pass(dice.between(0, 30 * SECOND_MS));
        await call('PATCH', person, { active: true });
      },
    };
    const weights = { create: 8, fix_typo: 4, move_visit: 3, reassign: 3, cancel: 2, read_note: 2 };
    const rare = {
      collect: 2,
      correct: 2,
      apply: 1,
      follow_up: 2,
      end_duty: 1,
      reset_password: 0.5,
      suspend: 0.5,
    };
    await moves[dice.weighted({ ...weights, ...rare })]();
  }

  private async misfortune(device: Device) {
    const { world, dice } = this;
    const faults = {
      weather: () =>
        device.network.set(dice.weighted({ flaky: 5, offline: 3, portal: 1, good: 2 })),
      foreground: () => device.phone?.wake(),
      cut_socket: () => device.network.cutSockets({ silently: dice.chance(0.5) }),
      kill: () => device.kill(),
      kill_mid_write: () => (device.killAtWriteEdge = dice.between(1, 12)),
      set_clock: () => (device.skewMs = dice.pick([0, 1, -1, 60, -60, 180, -180]) * MINUTE_MS),
      fill_storage() {
        device.storageFull = true;
        world.time.after(dice.between(0, MINUTE_MS), () => (device.storageFull = false));
      },
      restart_server: () => world.server.restart(dice.between(0, 40 * SECOND_MS)),
      expire_tokens: () => world.time.pass(16 * MINUTE_MS),
    };
    const often = { weather: 10, foreground: 3, cut_socket: 2, kill: 2, kill_mid_write: 4 };
    const seldom = { set_clock: 2, fill_storage: 1, restart_server: 0.4, expire_tokens: 0.4 };
    await faults[dice.weighted({ ...often, ...seldom })]();
  }

  private async calm() {
    const { world } = this;
    for (const device of world.devices) {
      device.network.set('good');
      device.killAtWriteEdge = Infinity;
    }
    // Late requests land and storage is freed. Nobody touches a phone: it has to recover by itself.
    await world.time.pass(70 * SECOND_MS);
    for (const device of world.devices) if (!device.phone) await device.open();
    await world.time.pass(4 * MINUTE_MS);
    for (const device of world.devices) if (device.session) await checkPhone(world, device);

    const attention = [];
    for (const [device, users] of this.users) {
      for (const technician of users) {
        await world.time.until(device.phone!.signOut());
        await world.signIn(device, technician);
        await world.time.pass(20 * SECOND_MS);
        await checkPhone(world, device);
        attention.push(...device.session!.outbox.getState().attention);
      }
    }
    return attention;
  }

  async run() {
    const { world, dice, ledger } = this;
    for (let hired = 0; hired < 3; hired++) this.technicians.push(await world.hire());
    for (const technician of this.technicians.slice(0, 2)) {
      this.orders.push(await world.assign(technician), await world.assign(technician));
      const device = world.addDevice();
      device.skewMs = dice.pick([0, 0, 3 * HOUR_MS, -3 * HOUR_MS]);
      this.users.set(device, new Set());
      ledger.watch(device);
      await device.open();
      await this.signIn(device, technician);
      device.network.set(dice.pick(['good', 'flaky', 'flaky']));
    }
    for (let moves = 0; moves < MOVES && ledger.violations.length === 0; moves++) {
      const device = dice.pick(world.devices);
      const move = dice.weighted({ work: 11, dispatch: 4, misfortune: 5 });
      await this[move](device);
      await world.time.pass(dice.pick([0, 30, 300, 3000, 15_000]) * dice.fraction());
    }
    if (ledger.violations[0]) throw ledger.violations[0];
    const attention = await this.calm();
    if (ledger.violations[0]) throw ledger.violations[0];
    const [error] = world.devices.flatMap(({ errors }) => errors).concat(world.server.errors);
    if (error)
      throw new Violation('an unexpected error', error instanceof Error ? error.stack : error);
    const details = await checkRecords(world, ledger, this.orders, attention);
    const story = JSON.stringify([details, attention, toIso(world.time.now())]);
    return {
      taps: ledger.taps.length,
      stopped: attention.length,
      requests: world.devices.reduce((sum, { network }) => sum + network.sent.length, 0),
      fingerprint: createHash('sha256').update(story).digest('hex'),
    };
  }
}

/** Throws a `Violation` when a promise was broken. */
export async function runBadDay(seed: number) {
  // Every other day runs over midnight in the company's zone.
  const start = seed % 2 === 0 ? MORNING : MORNING + 15 * HOUR_MS - 3 * MINUTE_MS;
  const world = await World.create({ seed, start });
  try {
    return await new BadDay(world).run();
  } finally {
    await world.close();
  }
}
