import * as z from 'zod';
import { paidMethodSchema, paymentChannelSchema, paymentMethodSchema } from './payment.ts';
import { idSchema, timeSchema } from './scalars.ts';
import { settlementSchema } from './settlement.ts';
import { noteKindSchema } from './step.ts';

export const orderStatusSchema = z.enum([
  'assigned',
  'accepted',
  'in_progress',
  'settled',
  'declined',
  'cancelled',
]);
export type OrderStatus = z.infer<typeof orderStatusSchema>;

export const orderSchema = z.object({
  id: idSchema,
  company_id: idSchema,
  number: z.string(),
  technician_id: idSchema.nullable(),
  customer_name: z.string(),
  customer_phone: z.string(),
  address: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  place_approximate: z.boolean().describe("The point is a district's centre, not the door"),
  fault: z.string(),
  appointment_at: timeSchema,
  status: orderStatusSchema,
  estimated_done_at: timeSchema.nullable(),
  decline_reason: z.string().nullable(),
  cancel_reason: z.string().nullable(),
  open_note: z
    .object({ kind: noteKindSchema, text: z.string(), at: timeSchema })
    .nullable()
    .describe("The technician's latest word to dispatch, until dispatch marks it read"),
  created_at: timeSchema,
  assigned_at: timeSchema.nullable(),
  accepted_at: timeSchema.nullable(),
  started_at: timeSchema.nullable(),
  settled_at: timeSchema.nullable(),
  cancelled_at: timeSchema.nullable(),
  total_cents: z.int().nullable().describe('The bill, after any correction'),
  payment_method: paymentMethodSchema.nullable(),
  payment_channel: paymentChannelSchema.nullable(),
  collected_at: timeSchema.nullable().describe('When an unpaid bill was paid after all'),
  collected_by: z.enum(['technician', 'dispatch']).nullable().describe('Who took that money'),
  collected_method: paidMethodSchema.nullable(),
  collected_channel: paymentChannelSchema.nullable(),
  needs_follow_up: z.boolean().describe('Another visit was asked for and is not yet booked'),
  follow_up_of: idSchema.nullable().describe('The order that this one continues'),
  updated_at: timeSchema,
  version: z.int(),
  last_action_id: idSchema.nullable().describe("The technician's latest applied action"),
  last_dispatch_version: z
    .int()
    .describe(
      'The version made by the latest change of dispatch that the technician should notice',
    ),
});
export type Order = z.infer<typeof orderSchema>;

export const eventTypeSchema = z.enum([
  'assign',
  'edit',
  'accept',
  'decline',
  'start',
  'estimate',
  'note',
  'note_read',
  'settle',
  'cancel',
  'collect',
  'correct',
  'follow_up',
]);
export type EventType = z.infer<typeof eventTypeSchema>;

export const orderEventSchema = z.object({
  id: z.int(),
  order_id: idSchema,
  technician_id: idSchema.nullable(),
  type: eventTypeSchema,
  payload: z.record(z.string(), z.unknown()),
  version: z.int().describe('The version of the order that this event made'),
  at: timeSchema,
  received_at: timeSchema,
});
export type OrderEvent = z.infer<typeof orderEventSchema>;

export const orderReplySchema = z.object({ order: orderSchema });

export const orderDetailSchema = z.object({
  order: orderSchema,
  events: z.array(orderEventSchema),
  settlement: settlementSchema.nullable(),
});
export type OrderDetail = z.infer<typeof orderDetailSchema>;
