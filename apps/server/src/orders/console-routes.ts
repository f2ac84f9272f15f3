import { orderDetailSchema, orderReplySchema } from '@field-repair/core';
import {
  acknowledgeBodySchema,
  assignBodySchema,
  cancelBodySchema,
  collectBodySchema,
  correctBodySchema,
  followUpBodySchema,
  followUpReplySchema,
  newOrderSchema,
  orderPatchSchema,
  ordersPageSchema,
  ordersQuerySchema,
} from '@field-repair/core/console';
import type * as z from 'zod';
import type { Context } from '../context.ts';
import { onExpress } from '../db/database.ts';
import type { Api } from '../http/api.ts';
import { idParams } from '../http/routes.ts';
import { once } from '../once.ts';
import { notFound } from '../refusal.ts';
import { listOrders } from './console-list.ts';
import { createOrder } from './create.ts';
import * as commands from './dispatch.ts';
import { detailOf, findOrder } from './queries.ts';

export function consoleOrderRoutes(api: Api, context: Context): void {
  const { db } = context.database;
  const express = { ...context, database: onExpress(context.database) };

  api.console('POST /orders', {
    summary: 'Create an order',
    action: true,
    body: newOrderSchema,
    status: 201,
    reply: orderReplySchema,
    handle: ({ caller, body, actionId: id }) =>
      once(express, { caller_id: caller.company_id, id, identity: ['order', body] }, (tx) =>
        createOrder(express, tx, caller, body),
      ),
  });

  api.console('GET /orders', {
    summary: 'List and search orders, newest first',
    query: ordersQuerySchema,
    reply: ordersPageSchema,
    handle: ({ caller, query }) => listOrders(context.database, caller, query),
  });

  api.console('GET /orders/:id', {
    summary: 'An order, its events and its settlement',
    params: idParams,
    reply: orderDetailSchema,
    async handle({ caller, params }) {
      const found = await findOrder(db, caller, params.id);
      return found ? detailOf(db, found.order) : notFound;
    },
  });

  function command<Body extends { expected_version?: number }, Reply>(
    name: `${'POST' | 'PATCH'} /orders/:id${string}`,
    run: commands.Command<NoInfer<Body>, NoInfer<Reply>>,
    route: { summary: string; body: z.ZodType<Body>; reply: z.ZodType<Reply>; status?: 201 },
  ): void {
    api.console(name, {
      ...route,
      action: true,
      params: idParams,
      handle: ({ caller, params, body, actionId }) =>
        commands.dispatch(express, caller, { name, orderId: params.id, actionId }, run, body),
    });
  }

  const reply = orderReplySchema;
  command('PATCH /orders/:id', commands.edit, {
    summary: 'Edit an order that has not ended',
    body: orderPatchSchema,
    reply,
  });
  command('POST /orders/:id/assign', commands.assign, {
    summary: 'Assign or reassign an order, or take it back',
    body: assignBodySchema,
    reply,
  });
  command('POST /orders/:id/cancel', commands.cancel, {
    summary: 'Cancel an order that is not settled',
    body: cancelBodySchema,
    reply,
  });
  command('POST /orders/:id/collect', commands.collect, {
    summary: 'Mark an unpaid bill as collected today',
    body: collectBodySchema,
    reply,
  });
  command('POST /orders/:id/correct', commands.correct, {
    summary: 'Correct the total of a settled order',
    body: correctBodySchema,
    reply,
  });
  command('POST /orders/:id/note-read', commands.markNoteRead, {
    summary: "Mark the technician's note as read",
    body: acknowledgeBodySchema,
    reply,
  });
  command('POST /orders/:id/follow-up', commands.bookFollowUp, {
    summary: 'Book another visit, linked to a settled order',
    body: followUpBodySchema,
    status: 201,
    reply: followUpReplySchema,
  });
  command('POST /orders/:id/follow-up/dismiss', commands.dismissFollowUp, {
    summary: 'Clear "needs another visit" without booking one',
    body: acknowledgeBodySchema,
    reply,
  });
}
