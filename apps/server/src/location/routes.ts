import {
  dayBounds,
  limits,
  localDate,
  ownTrailSchema,
  pingSchema,
  pingsReplySchema,
  timeInputSchema,
  toIso,
} from '@field-repair/core';
import { trailQuerySchema, trailSchema } from '@field-repair/core/console';
import * as z from 'zod';
import type { Context } from '../context.ts';
import type { Api } from '../http/api.ts';
import { pageOf, readCursor } from '../http/paging.ts';
import { idParams } from '../http/routes.ts';
import { notFound, Refusal } from '../refusal.ts';
import { techniciansOf } from '../technicians/queries.ts';
import { createIntake } from './intake.ts';
import { trailOf } from './queries.ts';

/** A day of driving at a ping every 100 m stays under this. */
const OWN_TRAIL_PINGS = 20_000;

// Each ping is judged alone, so that a malformed one does not fail its batch.
const { $schema, ...pingShape } = z.toJSONSchema(pingSchema, { io: 'input' });
const pingsBodySchema = z.object({
  pings: z.array(z.unknown().meta(pingShape as z.GlobalMeta)).max(limits.pingBatch),
});

export function locationRoutes(api: Api, context: Context): void {
  const { db } = context.database;
  const intake = createIntake(context);
  api.app.addHook('onClose', intake.close);

  api.technician('POST /pings', {
    summary: 'Upload positions; safe to repeat',
    body: pingsBodySchema,
    reply: pingsReplySchema,
    options: { compress: false },
    handle: ({ caller, body }) => intake.take(caller, body.pings),
  });

  api.technician('GET /trail', {
    summary: "The caller's own pings today",
    reply: ownTrailSchema,
    async handle({ caller: { technician_id, timezone } }) {
      const { from, to } = dayBounds(localDate(context.clock.now(), timezone), timezone);
      const today = { from: toIso(from), to: toIso(to), limit: OWN_TRAIL_PINGS };
      return { pings: await trailOf(db, technician_id, today) };
    },
  });

  api.console('GET /technicians/:id/trail', {
    summary: "A technician's pings, oldest first",
    params: idParams,
    query: trailQuerySchema,
    reply: trailSchema,
    async handle({ caller, params: { id }, query }) {
      if (!(await techniciansOf(db, caller).where('id', '=', id).executeTakeFirst()))
        return notFound;
      const after = readCursor(query.cursor, z.tuple([timeInputSchema]));
      if (after instanceof Refusal) return after;
      const from = after ? toIso(Date.parse(after[0]) + 1) : query.from;
      const found = await trailOf(db, id, { from, to: query.to, limit: query.limit + 1 });
      const { rows, next_cursor } = pageOf(found, query.limit, (ping) => [ping.recorded_at]);
      return { pings: rows, next_cursor };
    },
  });
}
