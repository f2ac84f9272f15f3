import {
  idSchema,
  limits,
  photoSizeSchema,
  settledReplySchema,
  settlementBodySchema,
  unappliedBodySchema,
  unappliedReplySchema,
} from '@field-repair/core';
import * as z from 'zod';
import type { Context } from '../context.ts';
import type { Api } from '../http/api.ts';
import { idParams } from '../http/routes.ts';
import { Refusal } from '../refusal.ts';
import { JPEG, photoParams, settlementPhoto } from './photo-files.ts';
import { settle } from './settle.ts';
import { stagePhoto } from './staging.ts';
import { sendUnapplied } from './unapplied.ts';

export function technicianSettlementRoutes(api: Api, context: Context): void {
  api.app.addContentTypeParser(JPEG, { parseAs: 'buffer' }, (request, bytes, done) =>
    request.routeOptions.schema?.consumes?.includes(JPEG)
      ? done(null, bytes)
      : done(Object.assign(new Error('Not JSON'), { statusCode: 415 })),
  );

  api.technician('PUT /orders/:id/photos/:photo_id', {
    summary: 'Upload a photo for a settlement; safe to repeat',
    params: idParams.extend({ photo_id: idSchema }),
    consumes: JPEG,
    body: z.unknown().meta({ type: 'string', format: 'binary' }),
    options: { bodyLimit: limits.photoBytes },
    reply: photoSizeSchema,
    handle: async ({ caller, params, body }) =>
      Buffer.isBuffer(body)
        ? stagePhoto(context, caller, { order_id: params.id, id: params.photo_id }, body)
        : new Refusal('unsupported_type', { detail: `Send the photo's bytes as ${JPEG}` }),
  });

  api.technician('POST /orders/:id/settlement', {
    summary: 'Settle an order with photos uploaded before',
    action: true,
    params: idParams,
    body: settlementBodySchema,
    reply: settledReplySchema,
    handle: ({ caller, params, body, actionId }) =>
      settle(context, caller, params.id, body, actionId),
  });

  api.technician('POST /orders/:id/unapplied-settlement', {
    summary: 'Hand dispatch a bill whose order had moved on',
    action: true,
    params: idParams,
    body: unappliedBodySchema,
    reply: unappliedReplySchema,
    handle: ({ caller, params, body, actionId }) =>
      sendUnapplied(context, caller, params.id, body, actionId),
  });

  api.technician('GET /orders/:id/settlement/photos/:n', {
    summary: 'A settlement photo, as uploaded',
    params: photoParams,
    produces: JPEG,
    handle: ({ caller, params }) => settlementPhoto(context, caller, params),
  });
}
