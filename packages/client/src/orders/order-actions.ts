import {
  applyStep,
  stepSchema,
  toIso,
  type Fault,
  type Order,
  type SettlementInput,
  type Step,
} from '@field-repair/core';
import type { Context } from '../context.ts';
import { atEndOf, stepsOf } from '../outbox/outbox-item.ts';
import type { StoredPhoto } from '../ports.ts';
import type { NOT_SAVED } from '../stored/local-data.ts';
import type { Draft } from './draft.ts';
import { withQueuedSteps } from './order-views.ts';

type WithoutTap<S> = S extends Step ? Pick<S, 'type' | 'payload'> : never;
export type Transition = Exclude<WithoutTap<Step>, { type: 'settle' }>;

export type Saved = { ok: true } | typeof NOT_SAVED;

export type TapResult =
  | Saved
  // The order is no longer at that stage: a second tap, or dispatch changed it.
  | { ok: false; code: 'illegal_transition' }
  // Forms check their fields first, so only an estimate that has run out has a `fault` to show.
  | { ok: false; code: 'invalid'; fault?: Fault };

/** Each resolves once it is on disk and shown. None waits for the network. */
export interface OrderActions {
  takeStep(orderId: string, transition: Transition): Promise<TapResult>;
  settle(
    orderId: string,
    bill: Omit<SettlementInput, 'photo_ids'>,
    photos: readonly StoredPhoto[],
  ): Promise<TapResult>;
  draftOf(orderId: string): Draft | undefined;
  /** A photo that the previous draft held and this one does not is deleted. */
  saveDraft(orderId: string, draft: Draft): Promise<Saved>;
}

const ILLEGAL = { ok: false, code: 'illegal_transition' } as const;

/** Tells whether the address or appointment changed, with no address left in the outbox. */
export function visitChecksum({ address, appointment_at }: Order): number {
  let sum = 0;
  for (const character of appointment_at + address) {
    sum = (Math.imul(sum, 0x01000193) + (character.codePointAt(0) ?? 0)) | 0;
  }
  return sum;
}

export function createOrderActions({ ports, clock, local, track }: Context): OrderActions {
  async function tap(
    order_id: string,
    intent: WithoutTap<Step>,
    photos: StoredPhoto[] = [],
  ): Promise<TapResult> {
    const offset = clock.offset();
    const stamp = { id: ports.chance.uuid(), occurred_at: toIso(clock.now()) };
    const body = stepSchema.safeParse({ ...intent, ...stamp }).data;
    if (!body) return { ok: false, code: 'invalid' };

    const result = await local.commit((edit): TapResult => {
      const confirmed = edit.data.order.get(order_id);
      if (!confirmed) return ILLEGAL;
      const seen = withQueuedSteps(confirmed, stepsOf(edit.data.outbox, order_id));
      // A step behind one that cannot apply would be stopped with it.
      if (seen.version !== confirmed.version + seen.queued.length) return ILLEGAL;
      const applied = applyStep(seen, body);
      if (!applied.ok) return applied;
      edit.put('outbox', body.id, {
        kind: 'step',
        ...atEndOf(edit.data.outbox, body.id, offset),
        body,
        order_id,
        order_number: seen.number,
        photos,
        uploaded: [],
        expected_version: seen.version,
        seen: { status: seen.status, visit: visitChecksum(seen) },
      });
      return { ok: true };
    });
    if (result.ok && (body.type === 'accept' || body.type === 'settle')) {
      track(`order_${body.type}`, { order_id });
    }
    return result;
  }

  return {
    takeStep: (orderId, transition) => tap(orderId, transition),
    settle(orderId, bill, photos) {
      const payload = { ...bill, photo_ids: photos.map(({ id }) => id) };
      return tap(orderId, { type: 'settle', payload }, [...photos]);
    },
    draftOf: (orderId) => local.current().draft.get(orderId),
    saveDraft: (orderId, draft) =>
      local.commit((edit) => {
        // A form's last save can come after its settlement was confirmed and its photos deleted.
        const settled = edit.data.order.get(orderId)?.status === 'settled';
        if (!settled) edit.put('draft', orderId, draft);
        return { ok: true } as const;
      }),
  };
}
