import { dutyBodySchema, technicianReplySchema } from '@field-repair/core';
import type { Context } from '../context.ts';
import type { Api } from '../http/api.ts';
import { setDuty } from './duty.ts';

export function dutyRoutes(api: Api, context: Context): void {
  api.technician('POST /duty', {
    summary: 'Go on or off duty',
    action: true,
    body: dutyBodySchema,
    reply: technicianReplySchema,
    handle: ({ caller, body, actionId }) => setDuty(context, caller, body, actionId),
  });
}
