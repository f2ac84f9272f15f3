import { idSchema, problemSchema } from '@field-repair/core';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteOptions } from 'fastify';
import * as z from 'zod';
import type { Pace } from '../limits/pace.ts';
import { callerAt, type RateLimit } from '../limits/rate.ts';
import { Refusal } from '../refusal.ts';
import { sendRefusal } from './problems.ts';

/** A reply that is not an object to serialise. */
export class Content {
  constructor(
    readonly body: string | Buffer | NodeJS.ReadableStream | undefined,
    readonly headers: Record<string, string>,
    readonly status = 200,
  ) {}
}

interface Call<Caller, Params, Query, Body> {
  caller: Caller;
  params: Params;
  query: Query;
  body: Body;
  /** The Idempotency-Key, on a route that is an `action`. */
  actionId: string | undefined;
  request: FastifyRequest;
}

interface Route<Caller, Params, Query, Body, Reply> {
  summary: string;
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** Types and documents the reply. Without it or `produces`, the route answers 204. */
  reply?: z.ZodType<Reply>;
  status?: 201;
  consumes?: string;
  produces?: string;
  /** Takes an Idempotency-Key. */
  action?: true;
  options?: Pick<RouteOptions, 'bodyLimit' | 'compress' | 'wsHandler'>;
  handle: (call: Call<Caller, Params, Query, Body>) => Promise<NoInfer<Reply> | Content | Refusal>;
}

/** Adds a route, such as `'POST /duty'`, whose callers have all been let in. */
export type AddRoute<Caller> = <Params, Query, Body, Reply = void>(
  address: `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`,
  route: Route<Caller, Params, Query, Body, Reply>,
) => void;

export interface Audience<Caller> {
  prefix: string;
  tag: string;
  guard?: {
    scheme: string;
    admit: (bearer: string) => Promise<Caller | Refusal>;
    limit: (caller: Caller) => Refusal | undefined;
  };
  /** Counts, by address, the calls that no guard lets in. */
  strangers: RateLimit;
  /** For callers who can come by the thousand. */
  pace?: Pace;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Set before the body is read, on every route that has a guard. */
    caller: unknown;
  }
}

export const idParams = z.object({ id: idSchema });

const KEY_HEADER = 'idempotency-key';
const keyHeaderSchema = z.looseObject({
  [KEY_HEADER]: idSchema.optional().describe('A repeat with the same key gets the first reply'),
});
const binary = z.string().meta({ format: 'binary' });
const problemReply = {
  description: 'A refusal',
  content: { 'application/problem+json': { schema: problemSchema } },
};

export function bearerOf({ headers }: FastifyRequest): string {
  return /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';
}

/** What the handler returns. Returning `reply` itself would have each request watch for its own end. */
function payloadOf(reply: FastifyReply, status: number, result: unknown): unknown {
  if (result instanceof Refusal) return sendRefusal(reply, result);
  if (!(result instanceof Content)) {
    reply.code(status);
    return result;
  }
  reply.code(result.status).headers(result.headers);
  return result.body;
}

export function routesFor<Caller>(
  app: FastifyInstance,
  { prefix, tag, guard, strangers, pace }: Audience<Caller>,
): AddRoute<Caller> {
  const letIn = (request: FastifyRequest, reply: FastifyReply, done: (e?: Error) => void): void => {
    const refuseOrGoOn = (refusal: Refusal | undefined): void =>
      refusal ? void sendRefusal(reply, refusal) : done();
    if (!guard) return refuseOrGoOn(strangers(callerAt(request.ip)));
    guard.admit(bearerOf(request)).then((caller) => {
      if (caller instanceof Refusal) return refuseOrGoOn(strangers(callerAt(request.ip)) ?? caller);
      request.caller = caller;
      refuseOrGoOn(guard.limit(caller));
    }, done);
  };
  const onRequest: typeof letIn = pace
    ? (request, reply, done) => pace(() => letIn(request, reply, done))
    : letIn;

  return (address, route) => {
    const [method = '', path = ''] = address.split(' ');
    const { params, query, body, produces, consumes } = route;
    const status = route.status ?? (route.reply || produces ? 200 : 204);
    const success = produces ? { content: { [produces]: { schema: binary } } } : route.reply;
    app.route({
      method,
      url: prefix + path,
      ...route.options,
      schema: {
        summary: route.summary,
        tags: [tag],
        security: guard ? [{ [guard.scheme]: [] }] : [],
        ...(params && { params }),
        ...(query && { querystring: query }),
        ...(body && { body }),
        ...(consumes && { consumes: [consumes] }),
        ...(route.action && { headers: keyHeaderSchema }),
        response: { [status]: success ?? z.undefined().describe('Done'), default: problemReply },
      },
      onRequest,
      async handler(request, reply) {
        const { caller, params, query, body } = request;
        const actionId = route.action && request.headers[KEY_HEADER];
        const call = { caller, params, query, body, actionId, request };
        if (method === 'GET') reply.header('cache-control', 'no-store');
        const result = await route.handle(call as Parameters<typeof route.handle>[0]);
        return payloadOf(reply, status, result);
      },
    });
  };
}
