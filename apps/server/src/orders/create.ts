import { localDate, toIso, type Order } from '@field-repair/core';
import type { NewOrder } from '@field-repair/core/console';
import type { CompanyScope, Context } from '../context.ts';
import type { Tx } from '../db/database.ts';
import { preparedInsert } from '../db/prepared.ts';
import { refuseField, type Refusal } from '../refusal.ts';
import { techniciansOf } from '../technicians/queries.ts';
import { rowOf, searchRowOf } from './order-row.ts';
import { NOWHERE, placeFrom } from './place.ts';
import { inScope } from './queries.ts';
import { insertSearchRow, raiseStamps, recordEvent } from './save.ts';

/** What an order holds before its technician has done anything. */
export const UNTOUCHED = {
  status: 'assigned',
  estimated_done_at: null,
  decline_reason: null,
  open_note: null,
  accepted_at: null,
  started_at: null,
} as const satisfies Partial<Order>;

/** The fields that every order starts with. */
export const NEW_ORDER = {
  ...UNTOUCHED,
  cancel_reason: null,
  settled_at: null,
  cancelled_at: null,
  total_cents: null,
  payment_method: null,
  payment_channel: null,
  collected_at: null,
  collected_by: null,
  collected_method: null,
  collected_channel: null,
  needs_follow_up: false,
  version: 1,
  last_action_id: null,
  last_dispatch_version: 1,
} as const satisfies Partial<Order>;

const insertOrder = preparedInsert('work_order');

export async function checkAssignee(
  { db }: Tx,
  scope: CompanyScope,
  id: string | null | undefined,
): Promise<Refusal | null> {
  if (!id) return null;
  const technician = await techniciansOf(db, scope).where('id', '=', id).executeTakeFirst();
  if (!technician) return refuseField('technician_id', 'is not of this company', 'not_found');
  return technician.active ? null : refuseField('technician_id', 'is deactivated');
}

export async function checkNumber(
  { db }: Tx,
  scope: CompanyScope,
  number: string | undefined,
): Promise<Refusal | null> {
  if (number === undefined) return null;
  const holder = await db
    .selectFrom('work_order')
    .select('id')
    .where(inScope(scope))
    .where('number', '=', number)
    .executeTakeFirst();
  return holder ? refuseField('number', 'belongs to another order', 'already_exists') : null;
}

/** The company's day and a count within it, such as 270301-007: short enough to say on the phone. */
async function nextNumber(tx: Tx, scope: CompanyScope, now: number): Promise<string> {
  const date = localDate(now, scope.timezone);
  for (;;) {
    const { last_number } = await tx.db
      .insertInto('order_counter')
      .values({ company_id: scope.company_id, date, last_number: 1 })
      .onConflict((row) =>
        row
          .columns(['company_id', 'date'])
          .doUpdateSet((eb) => ({ last_number: eb('order_counter.last_number', '+', 1) })),
      )
      .returning('last_number')
      .executeTakeFirstOrThrow();
    const number = `${date.slice(2).replaceAll('-', '')}-${String(last_number).padStart(3, '0')}`;
    // A console may have given this number to an order itself.
    if (!(await checkNumber(tx, scope, number))) return number;
  }
}

export async function createOrder(
  { ids, clock }: Context,
  tx: Tx,
  scope: CompanyScope,
  fields: NewOrder,
  follow_up_of: string | null = null,
): Promise<{ order: Order } | Refusal> {
  const place = placeFrom(fields, NOWHERE);
  const { customer_name, customer_phone, address, fault, appointment_at } = fields;
  const { technician_id = null } = fields;
  const refusal =
    (await checkAssignee(tx, scope, technician_id)) ??
    (await checkNumber(tx, scope, fields.number));
  if (refusal) return refusal;

  const number = fields.number ?? (await nextNumber(tx, scope, clock.now()));
  const now = toIso(clock.now());
  const order: Order = {
    id: ids.uuid(),
    company_id: scope.company_id,
    number,
    technician_id,
    customer_name,
    customer_phone,
    address,
    ...place,
    fault,
    appointment_at,
    ...NEW_ORDER,
    created_at: now,
    assigned_at: technician_id && now,
    follow_up_of,
    updated_at: now,
  };
  const marks = { assigned_version: 1, last_step_at: now };
  const row = rowOf({ order, marks }, scope.timezone);
  await insertOrder(tx.db, row);
  await insertSearchRow(tx.db, searchRowOf(row));
  await recordEvent(tx, order, order, {
    type: 'assign',
    payload: { technician_id, by: 'dispatch' },
  });
  await raiseStamps(tx, order);
  return { order };
}
