import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished } from 'vitest';
import type { Context } from '../../../apps/server/src/context.ts';
import { jpeg } from '../../../apps/server/src/testing/jpeg.ts';
import { callerOf, type Firm } from '../../support/firm.ts';

const TECHNICIANS = 4;

/**
 * Technicians who work without a pause: jobs with photos, and pings beside them. As a phone does,
 * each repeats a call under the same key until it is answered, and never again after that.
 */
export class BusyFirm {
  /** Calls go to each in turn. */
  origins: string[];
  acknowledged = 0;
  /** Calls that were cut off, or answered 503. */
  interrupted = 0;
  unavailable = 0;
  readonly settled = new Map<string, Buffer[]>();
  private readonly pings = new Set<string>();
  private readonly workers: Promise<void>[] = [];
  private fault: unknown;
  private isWorking = true;
  private calls = 0;

  private constructor(private readonly firm: Firm) {
    this.origins = [firm.url];
  }

  static async start(firm: Firm) {
    const busy = new BusyFirm(firm);
    onTestFinished(() => void (busy.fault ??= new Error('The test has ended')));
    for (let count = 0; count < TECHNICIANS; count++) {
      const { id, account, password } = await firm.hire();
      const signIn = callerOf(`${firm.url}/api/v1`)('POST', '/auth/sign-in', { account, password });
      const token = (await signIn).access_token;
      await busy.send(token, 'POST /duty', { on_duty: true });
      let pingedAt = 0;
      busy.repeat(() => busy.doJob(id, token));
      busy.repeat(() => busy.ping(id, token, (pingedAt = Math.max(pingedAt + 1, Date.now()))));
    }
    return busy;
  }

  /** Resolves once `measure` has grown by that much. */
  async gains(amount: number, measure = () => this.acknowledged) {
    for (const target = measure() + amount; measure() < target; await sleep(2)) {
      if (this.fault) throw this.fault;
    }
  }

  finishesJobs(count: number) {
    return this.gains(count, () => this.settled.size);
  }

  /** Lets each job under way end, then compares the store with all that was acknowledged. */
  async expectNothingLost(store: Context) {
    this.isWorking = false;
    await Promise.all(this.workers);
    if (this.fault) throw this.fault;
    const { db } = store.database;

    const pings = await db.selectFrom('location_ping').selectAll().execute();
    expect(pings.map((ping) => `${ping.technician_id} ${ping.recorded_at}`).sort()).toEqual(
      [...this.pings].sort(),
    );
    const events = await db.selectFrom('order_event').selectAll().orderBy('version').execute();
    expect(
      events.map((event) => `${event.order_id} ${event.version} ${event.type}`).sort(),
    ).toEqual(
      [...this.settled.keys()]
        .flatMap((id) => ['1 assign', '2 accept', '3 start', '4 settle'].map((at) => `${id} ${at}`))
        .sort(),
    );
    const rows = await db.selectFrom('settlement_photo').select('storage_path').execute();
    expect(rows).toHaveLength([...this.settled.values()].flat().length);
    for (const { storage_path } of rows) {
      const [, orderId, n] = storage_path.split(/[/.]/);
      expect(await store.photos.get(storage_path)).toEqual(this.settled.get(orderId)[n - 1]);
    }
  }

  private repeat(work: () => Promise<void>) {
    const loop = async () => {
      while (this.isWorking) await work();
    };
    this.workers.push(loop().catch((error) => void (this.fault ??= error)));
  }

  private async doJob(technician_id: string, token: string) {
    const soon = new Date(Date.now() + 3_600_000).toISOString();
    const customer = { customer_name: '李秀英', customer_phone: '13900139000', address: '上海' };
    const fields = { ...customer, fault: '不制冷', appointment_at: soon, technician_id };
    const { id } = (await this.send(this.firm.key, 'POST /console/orders', fields)).order;
    const step = (expected_version, type, payload) =>
      this.send(token, `POST /orders/${id}/transition`, { expected_version, type, payload });
    await step(1, 'accept', { estimated_done_at: soon });
    await step(2, 'start', {});
    const photos = [await jpeg(this.calls), await jpeg(this.calls + 1)];
    const photo_ids = photos.map(() => randomUUID());
    for (const [index, photo] of photos.entries()) {
      await this.send(token, `PUT /orders/${id}/photos/${photo_ids[index]}`, photo);
    }
    // A lost upload would be refused here as `photo_missing`, which ends the test.
    const items = [{ desc: '检修', qty: 1, unit_price_cents: 10_000 }];
    const bill = { expected_version: 3, items, payment_method: 'cash', photo_ids };
    await this.send(token, `POST /orders/${id}/settlement`, bill);
    this.settled.set(id, photos);
  }

  private async ping(technicianId: string, token: string, time: number) {
    const recorded_at = new Date(time).toISOString();
    const pings = [{ lat: 31.2, lng: 121.4, accuracy_m: 10, recorded_at }];
    await this.send(token, 'POST /pings', { pings });
    this.pings.add(`${technicianId} ${recorded_at}`);
    // Under a technician's rate limit.
    await sleep(50);
  }

  private async send(token: string, address: string, body: object) {
    const [method, path] = address.split(' ');
    const isPhoto = Buffer.isBuffer(body);
    const headers = {
      authorization: `Bearer ${token}`,
      'content-type': isPhoto ? 'image/jpeg' : 'application/json',
      'idempotency-key': randomUUID(),
    };
    const request = { method, headers, body: isPhoto ? body : JSON.stringify(body) };
    for (let tries = 0; !this.fault; tries++, await sleep(100)) {
      const origin = this.origins[this.calls++ % this.origins.length];
      const answer = await fetch(`${origin}/api/v1${path}`, request)
        .then(async (reply) => ({ reply, body: await reply.json() }))
        .catch(() => null);
      if (answer?.reply.ok) {
        this.acknowledged += 1;
        return answer.body;
      }
      if (tries === 0) this.interrupted += 1;
      if (!answer) continue;
      expect(answer.body, address).toMatchObject({ status: 503, code: 'unavailable' });
      expect(Number(answer.reply.headers.get('retry-after'))).toBeGreaterThan(0);
      this.unavailable += 1;
    }
    throw this.fault;
  }
}

export async function expectNoPhotoRowWithoutItsFile({ database: { db }, photos }: Context) {
  for (const table of ['staged_photo', 'settlement_photo', 'unapplied_photo'] as const) {
    const rows = await db.selectFrom(table).select(['storage_path', 'bytes']).execute();
    for (const { storage_path, bytes } of rows) {
      expect((await photos.get(storage_path))?.length, storage_path).toBe(bytes);
    }
  }
}
