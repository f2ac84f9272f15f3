import * as z from 'zod';
import { faultMessages } from '../faults.ts';
import { limits } from '../limits.ts';
import { textSchema } from '../text.ts';
import { collectionSchema } from './payment.ts';
import { idSchema, timeInputSchema, timeSchema } from './scalars.ts';
import { settlementInputSchema } from './settlement.ts';

export const noteKindSchema = z.enum(['customer_not_home', 'waiting_for_parts', 'other']);
export type NoteKind = z.infer<typeof noteKindSchema>;

const estimateSchema = z.object({ estimated_done_at: timeInputSchema });

const noteSchema = z
  .object({ kind: noteKindSchema, text: textSchema(limits.notes, { required: false }).default('') })
  .refine(({ kind, text }) => kind !== 'other' || text !== '', {
    error: faultMessages.required,
    path: ['text'],
  });

function transition<Type extends string, Payload extends z.ZodType>(
  type: Type,
  payload: Payload,
): z.ZodObject<{ type: z.ZodLiteral<Type>; payload: Payload }> {
  return z.object({ type: z.literal(type), payload });
}

/** The steps that `POST /orders/{id}/transition` takes, each with the given further fields. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- the schema is the type
export function transitionsWith<Shape extends z.ZodRawShape>(shape: Shape) {
  return [
    transition('accept', estimateSchema).extend(shape),
    transition('decline', z.object({ reason: textSchema(limits.reason) })).extend(shape),
    transition('start', z.object({}).default({})).extend(shape),
    transition('estimate', estimateSchema).extend(shape),
    transition('note', noteSchema).extend(shape),
    transition('collect', collectionSchema).extend(shape),
  ] as const;
}

const tap = { id: idSchema, occurred_at: timeSchema };

/** One thing a technician did to an order. Its id is made at the tap and is its idempotency key. */
export const stepSchema = z.discriminatedUnion('type', [
  ...transitionsWith(tap),
  z.object({ type: z.literal('settle'), payload: settlementInputSchema, ...tap }),
]);
export type Step = z.infer<typeof stepSchema>;
export type StepType = Step['type'];
