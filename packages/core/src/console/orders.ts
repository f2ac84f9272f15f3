import * as z from 'zod';
import { limits } from '../limits.ts';
import { textSchema } from '../text.ts';
import { orderSchema, orderStatusSchema, type Order } from '../wire/order.ts';
import { collectionSchema } from '../wire/payment.ts';
import { idSchema, latSchema, lngSchema, timeInputSchema, versionSchema } from '../wire/scalars.ts';
import { consoleLimits, cursorSchema, nextCursorSchema, pageSizeSchema } from './query.ts';

export const crsSchema = z.enum(['wgs84', 'gcj02', 'bd09']);
export type Crs = z.infer<typeof crsSchema>;

const orderFields = z.object({
  customer_name: textSchema(consoleLimits.name),
  customer_phone: textSchema(consoleLimits.phone),
  address: textSchema(consoleLimits.address),
  fault: textSchema(consoleLimits.fault),
  appointment_at: timeInputSchema,
  number: textSchema(consoleLimits.orderNumber).optional().describe('Made up when left out'),
  technician_id: idSchema.nullish().describe('With none, the order waits for dispatch'),
  lat: latSchema.nullish(),
  lng: lngSchema.nullish(),
  crs: crsSchema.optional().describe('Of `lat` and `lng`; wgs84 by default'),
  place_approximate: z.boolean().optional().describe('False by default when a point is given'),
});

function refuseHalfAPoint(
  { lat, lng }: { lat?: number | null; lng?: number | null },
  context: z.RefinementCtx,
): void {
  if (typeof lat === typeof lng) return;
  const path = [typeof lat === 'number' ? 'lng' : 'lat'];
  context.addIssue({ code: 'custom', message: '`lat` and `lng` go together', path });
}

const conditional = {
  expected_version: versionSchema.optional().describe('Refuses if the order has moved on'),
};

/** POST /orders. */
export const newOrderSchema = orderFields.superRefine(refuseHalfAPoint);
export type NewOrder = z.infer<typeof newOrderSchema>;

/** PATCH /orders/{id}. A new address with no new point clears the old point. */
export const orderPatchSchema = orderFields
  .partial()
  .extend(conditional)
  .superRefine(refuseHalfAPoint);
export type OrderPatch = z.infer<typeof orderPatchSchema>;

/** POST /orders/{id}/assign. Null takes the order back. */
export const assignBodySchema = z.object({ technician_id: idSchema.nullable(), ...conditional });

/** POST /orders/{id}/cancel. */
export const cancelBodySchema = z.object({
  reason: textSchema(limits.reason, { required: false }).nullish(),
  ...conditional,
});

/** POST /orders/{id}/collect: an unpaid bill was paid. */
export const collectBodySchema = collectionSchema.safeExtend(conditional);

/** POST /orders/{id}/correct: the settled amount was mistyped. */
export const correctBodySchema = z.object({
  total_cents: z
    .int()
    .min(0)
    .max(limits.items * limits.quantity * limits.unitPriceCents),
  reason: textSchema(limits.reason),
  ...conditional,
});

/** POST /orders/{id}/note-read and POST /orders/{id}/follow-up/dismiss. */
export const acknowledgeBodySchema = z.object(conditional);

/** POST /orders/{id}/follow-up: books another visit to a settled order's customer. */
export const followUpBodySchema = z.object({
  appointment_at: timeInputSchema,
  technician_id: idSchema.nullish().describe('With none, the new order waits for dispatch'),
  fault: orderFields.shape.fault.optional().describe("The first order's by default"),
  ...conditional,
});
export type FollowUp = z.infer<typeof followUpBodySchema>;

export const followUpReplySchema = z.object({
  order: orderSchema.describe('The order that was followed up'),
  follow_up: orderSchema.describe('The new order'),
});

/** What `view=open` lists: work not yet ended, and whatever still waits for dispatch. */
export function isOpen(order: Pick<Order, 'status' | 'open_note' | 'needs_follow_up'>): boolean {
  const ended = order.status === 'settled' || order.status === 'cancelled';
  return !ended || order.open_note !== null || order.needs_follow_up;
}

/** GET /orders, newest first. The filters combine. */
export const ordersQuerySchema = z.object({
  view: z
    .enum(['open', 'outstanding'])
    .optional()
    .describe('`open`: not ended, or waiting for dispatch. `outstanding`: billed and still owed'),
  status: orderStatusSchema.optional(),
  technician_id: idSchema.optional(),
  q: textSchema(limits.search, { required: false })
    .optional()
    .describe('Number, customer name, phone or address'),
  limit: pageSizeSchema(100),
  cursor: cursorSchema,
});
export type OrdersQuery = z.infer<typeof ordersQuerySchema>;

export const ordersPageSchema = z.object({
  orders: z.array(orderSchema),
  next_cursor: nextCursorSchema,
});
export type OrdersPage = z.infer<typeof ordersPageSchema>;
